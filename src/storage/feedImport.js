import { ARTICLE_CAP } from '../config/limits';
import { DAY } from '../utils/time';
import {
  articlesAsJson,
  CONTENT_COLUMNS,
  IN_LIST,
  INSERT_ARTICLES,
  IS_DISPOSABLE,
  selectArticles,
} from './articleRows';
import { inTransaction, selectIds, selectJson, withDatabase } from './database';
import { recordOutcomes } from './sources';

/** Turning more than this into JSON, or back, would hold the screen. */
const ROWS_PER_STATEMENT = 1000;
const PRUNED_MEMORY_MS = 30 * DAY;

/**
 * What is already known of these ids: a Map to `{ isPruned }`, or to the stored
 * `{ sourceId, isSourceEnabled, title, summary, updatedAt }`.
 */
export async function loadKnownStories(ids) {
  if (ids.length === 0) return new Map();
  const list = JSON.stringify(ids);
  const known = await withDatabase((db) =>
    selectJson(
      db,
      'json_array(id, json(story))',
      `SELECT id, json_object('isPruned', 1) AS story FROM pruned WHERE id ${IN_LIST}
       UNION ALL
       SELECT articles.id, json_object('sourceId', sourceId, 'isSourceEnabled', enabled,
         'title', title, 'summary', summary, 'updatedAt', updatedAt)
       FROM articles LEFT JOIN sources ON sources.id = sourceId WHERE articles.id ${IN_LIST}`,
      [list, list],
    ),
  );
  return new Map(known);
}

async function upsert(db, articles) {
  const stored = [];
  for (let start = 0; start < articles.length; start += ROWS_PER_STATEMENT) {
    const batch = articles.slice(start, start + ROWS_PER_STATEMENT);
    await db.runAsync(
      `${INSERT_ARTICLES} WHERE true ON CONFLICT (id) DO UPDATE
       SET ${CONTENT_COLUMNS.map((column) => `${column} = excluded.${column}`)}`,
      [articlesAsJson(batch)],
    );
    stored.push(...(await selectArticles(db, `WHERE id ${IN_LIST}`, [JSON.stringify(batch.map(({ id }) => id))])));
  }
  return stored;
}

/** A pruned story is remembered for a month, and after that for as long as its feed still lists it. */
const forgetPruned = (db, imports, now) =>
  db.runAsync(`DELETE FROM pruned WHERE sourceId ${IN_LIST} AND prunedAt < ? AND id NOT ${IN_LIST}`, [
    JSON.stringify(imports.map(({ source }) => source.id)),
    now - PRUNED_MEMORY_MS,
    JSON.stringify(imports.flatMap(({ listedIds }) => listedIds)),
  ]);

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
 * Saves fetched feeds in one transaction, so that an ETag is never stored without its articles. Each is
 * `{ source, outcome, articles, listedIds }`, the last being all the stories that the feed holds now.
 * Pruning is the slow part, so it is left to the next import if `isFollowed()`. Returns `{ stored, removedIds }`.
 */
export function importFeeds(imports, { now, isFollowed }) {
  return inTransaction(async (db) => {
    const wantedIds = await recordOutcomes(db, imports);
    const withNews = imports.filter(({ source, articles }) => articles.length > 0 && wantedIds.includes(source.id));
    const stored = await upsert(
      db,
      withNews.flatMap(({ articles }) => articles),
    );
    if (withNews.length > 0) await forgetPruned(db, withNews, now);
    return { stored, removedIds: isFollowed() ? [] : await prune(db, now) };
  });
}
