import { openDatabaseAsync } from 'expo-sqlite';
import { environment } from '../config/environment';
import { Failure } from '../utils/Failure';
import { createQueue } from '../utils/queue';
import { MIGRATIONS } from './migrations';

let connection;
const enqueue = createQueue();

async function transact(db, work) {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk has already rolled back, and that first error is the one to report.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function open() {
  const db = await openDatabaseAsync(`news-${environment.profile}.db`);
  // In a browser each page read or written is a slow file call, so pages are few and large.
  await db.execAsync('PRAGMA page_size = 65536; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
  await db.execAsync('PRAGMA foreign_keys = ON');
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new Failure('databaseTooNew');
  for (let from = version; from < MIGRATIONS.length; from += 1) {
    await transact(db, () => db.execAsync(`${MIGRATIONS[from]}; PRAGMA user_version = ${from + 1}`));
  }
  return db;
}

const reportAs = (code) => (error) => {
  throw error instanceof Failure ? error : new Failure(code, { reason: error.message });
};

/** Runs `work(db)` once all earlier work is done: there is one connection, and its transactions cannot overlap. */
export function withDatabase(work) {
  return enqueue(async () => {
    connection ??= await open().catch(reportAs('databaseOpen'));
    return work(connection).catch(reportAs('storage'));
  });
}

export const inTransaction = (work) => withDatabase((db) => transact(db, work));

/** The JSON `expression` for each row of `query`, all fetched as one text. */
export async function selectJson(db, expression, query, parameters) {
  const { rows } = await db.getFirstAsync(`SELECT json_group_array(${expression}) AS rows FROM (${query})`, parameters);
  return JSON.parse(rows);
}

/** Runs a statement that returns ids. */
export const selectIds = async (db, sql, parameters) => (await db.getAllAsync(sql, parameters)).map(({ id }) => id);

/** Sets the given columns of one row. Table and column names come from code, never from input. */
export function updateRow(db, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return db.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(changes), id]);
}
