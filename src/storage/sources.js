import { IN_LIST, IS_DISPOSABLE, selectArticles } from './articleRows';
import { inTransaction, selectIds, updateRow, withDatabase } from './database';

const NEVER_FETCHED = { status: 'ok', failCount: 0, failure: null, etag: null, attemptedAt: null, waitMs: 0 };

export async function loadSources() {
  const rows = await withDatabase((db) => db.getAllAsync('SELECT * FROM sources ORDER BY rowid'));
  return rows.map((row) => ({ ...row, enabled: Boolean(row.enabled), failure: JSON.parse(row.failure) }));
}

/**
 * Records each `{ source, outcome }`, and returns the ids of those sources. One that was deleted or readdressed during
 * its fetch is left out.
 */
export function recordOutcomes(db, fetches) {
  const assignments = Object.keys(fetches[0].outcome).map((column) => `${column} = value ->> '${column}'`);
  return selectIds(
    db,
    `UPDATE sources SET ${assignments} FROM json_each(?)
     WHERE sources.id = value ->> 'id' AND url = value ->> 'url' RETURNING id`,
    [JSON.stringify(fetches.map(({ source: { id, url }, outcome }) => ({ ...outcome, id, url })))],
  );
}

export const saveFetchOutcome = (source, outcome) => withDatabase((db) => recordOutcomes(db, [{ source, outcome }]));

export const saveSourceEnabled = (id, enabled) =>
  withDatabase((db) => updateRow(db, 'sources', id, { enabled: Number(enabled) }));

async function upsert(db, { id, name, url, kind, language, enabled }) {
  const before = await db.getFirstAsync('SELECT url FROM sources WHERE id = ?', [id]);
  if (before) await updateRow(db, 'sources', id, { name, url, language, ...(before.url !== url && NEVER_FETCHED) });
  else {
    await db.runAsync('INSERT INTO sources (id, name, url, kind, language, enabled) VALUES (?, ?, ?, ?, ?, ?)', [
      id,
      name,
      url,
      kind,
      language,
      Number(enabled),
    ]);
  }
}

/** Adds or edits a source, and returns its articles, which carry its name. */
export function saveSource(source) {
  return inTransaction(async (db) => {
    await upsert(db, source);
    await db.runAsync('UPDATE articles SET sourceName = ? WHERE sourceId = ?', [source.name, source.id]);
    return selectArticles(db, 'WHERE sourceId = ?', [source.id]);
  });
}

/** Writes new or changed built-in sources and drops retired ones, whose articles stay. */
export function saveBuiltinSources(changed, retiredIds) {
  return inTransaction(async (db) => {
    for (const source of changed) await upsert(db, source);
    await db.runAsync(`DELETE FROM sources WHERE id ${IN_LIST}`, [JSON.stringify(retiredIds)]);
  });
}

/** Deletes a source and those of its articles that are neither favorited nor tagged. Returns their ids. */
export function deleteSource(id) {
  return inTransaction(async (db) => {
    await db.runAsync('DELETE FROM sources WHERE id = ?', [id]);
    await db.runAsync('DELETE FROM pruned WHERE sourceId = ?', [id]);
    return selectIds(db, `DELETE FROM articles WHERE sourceId = ? AND ${IS_DISPOSABLE} RETURNING id`, [id]);
  });
}
