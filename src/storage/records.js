// What readers make: tags, filters, topics and alertRules. They are few and always read whole, so each is one JSON value.
import { withDatabase } from './database';

export async function loadRecords(table) {
  const rows = await withDatabase((db) => db.getAllAsync(`SELECT id, fields FROM ${table} ORDER BY rowid`));
  return rows.map(({ id, fields }) => ({ ...JSON.parse(fields), id }));
}

export const insertRecord = (table, { id, ...fields }) =>
  withDatabase((db) => db.runAsync(`INSERT INTO ${table} (id, fields) VALUES (?, ?)`, [id, JSON.stringify(fields)]));

/** Changes only the given fields, so that a background check and the reader's edit don't undo each other. */
export const patchRecord = (table, id, changes) =>
  withDatabase((db) =>
    db.runAsync(`UPDATE ${table} SET fields = json_patch(fields, ?) WHERE id = ?`, [JSON.stringify(changes), id]),
  );

export const deleteRecord = (table, id) => withDatabase((db) => db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]));
