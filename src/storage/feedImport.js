import { ARTICLE_CAP } from '../config/limits';
import { DAY } from '../utils/time';
import { CONTENT_COLUMNS, IN_LIST, INSERT_ARTICLES, IS_DISPOSABLE, selectArticles, selectIds } from './articleRows';
import { inTransaction, withDatabase } from './database';
import { updateSourceRow } from './sources';

const ROWS_PER_STATEMENT = 250;
const PRUNED_MEMORY_MS = 30 * DAY;

// Two feeds may carry one story. The first keeps it for as long as it is enabled, so the two never take turns.
const isOpenTo = (sourceId) => `(articles.sourceId IS ${sourceId}
  OR NOT EXISTS (SELECT 1 FROM sources WHERE sources.id = articles.sourceId AND enabled))`;

/**
 * What is already known of these ids: a Map to the stored `{ sourceId, title, summary, updatedAt }`, or to null for
 * an article that this source may not write because it was pruned or belongs to another.
 */
export async function loadKnownStories(sourceId, ids) {
  const list = JSON.stringify(ids);
  const { known } = await withDatabase((db) =>
    db.getFirstAsync(
      `SELECT json_group_array(json_array(id, json(story))) AS known FROM (
         SELECT id, NULL AS story FROM pruned WHERE id ${IN_LIST}
         UNION ALL
         SELECT id, iif(${isOpenTo('?')},
           json_object('sourceId', sourceId, 'title', title, 'summary', summary, 'updatedAt', updatedAt), NULL)
         FROM articles WHERE id ${IN_LIST})`,
      [list, sourceId, list],
    ),
  );
  return new Map(JSON.parse(known));
}

async function upsert(db, articles) {
  const stored = [];
  for (let start = 0; start < articles.length; start += ROWS_PER_STATEMENT) {
    const batch = articles.slice(start, start + ROWS_PER_STATEMENT);
    await db.runAsync(
      `${INSERT_ARTICLES} WHERE true ON CONFLICT (id) DO UPDATE
       SET ${CONTENT_COLUMNS.map((column) => `${column} = excluded.${column}`)} WHERE ${isOpenTo('excluded.sourceId')}`,
      [JSON.stringify(batch)],
    );
    stored.push(...(await selectArticles(db, `WHERE id ${IN_LIST}`, [JSON.stringify(batch.map(({ id }) => id))])));
  }
  return stored;
}

/** Brings the total down to the cap, oldest read articles first, and remembers them so that they don't come back. */
async function prune(db, now) {
  const ids = await selectIds(
    db,
    `INSERT OR REPLACE INTO pruned (id, sourceId, prunedAt)
     SELECT id, sourceId, ? FROM articles WHERE ${IS_DISPOSABLE} ORDER BY read DESC, publishedAt
     LIMIT max(0, (SELECT count(*) FROM articles) - ${ARTICLE_CAP}) RETURNING id`,
    [now],
  );
  if (ids.length > 0) await db.runAsync(`DELETE FROM articles WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  return ids;
}

/**
 * Saves one fetch of a feed in one transaction, so that its ETag is never stored without its articles.
 * `listedIds` are all the stories that the feed holds now. Returns `{ stored, removedIds }`.
 */
export function importFeed({ source, sourceChanges, articles, listedIds, now }) {
  return inTransaction(async (db) => {
    const stillWanted = await updateSourceRow(db, source, sourceChanges);
    if (!stillWanted || articles.length === 0) return { stored: [], removedIds: [] };
    const stored = await upsert(db, articles);
    await db.runAsync(`DELETE FROM pruned WHERE sourceId = ? AND prunedAt < ? AND id NOT ${IN_LIST}`, [
      source.id,
      now - PRUNED_MEMORY_MS,
      JSON.stringify(listedIds),
    ]);
    return { stored, removedIds: await prune(db, now) };
  });
}
