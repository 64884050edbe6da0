// The part of expo-sqlite's API that the app uses, over a real SQLite file.
const { device, fromNode } = globalThis;

export async function openDatabaseAsync() {
  const db = new fromNode.Database(device.databaseFile);
  device.connections.push(db);
  // A native call takes a turn of the event loop, which is where races happen.
  const call =
    (run) =>
    async (sql, parameters = []) => {
      await new Promise((resolve) => setImmediate(resolve));
      await device.beforeStatement(sql);
      // better-sqlite3 binds every number as a float, where expo-sqlite binds whole ones as integers.
      return run(
        sql,
        parameters.map((value) => (Number.isInteger(value) ? BigInt(value) : value)),
      );
    };
  return {
    execAsync: call((sql) => db.exec(sql)),
    runAsync: call((sql, parameters) => db.prepare(sql).run(...parameters)),
    getFirstAsync: call((sql, parameters) => db.prepare(sql).get(...parameters) ?? null),
    getAllAsync: call((sql, parameters) => db.prepare(sql).all(...parameters)),
  };
}
