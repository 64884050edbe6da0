import { articlesAsJson, IN_LIST, INSERT_ARTICLES, PLACEMENT_COLUMNS, selectArticles } from './articleRows';
import { inTransaction, withDatabase } from './database';

export const loadArticles = () => withDatabase((db) => selectArticles(db, ''));

/** A search result is not stored until it is marked, and a refresh may prune an article just as it is starred. */
const ensureStored = (db, articles) =>
  db.runAsync(`${INSERT_ARTICLES} WHERE true ON CONFLICT (id) DO NOTHING`, [articlesAsJson(articles)]);

/** Sets `mark`, which is 'read' or 'favorite'. */
export function saveMark(articles, mark, value) {
  return inTransaction(async (db) => {
    await ensureStored(db, articles);
    const ids = JSON.stringify(articles.map(({ id }) => id));
    await db.runAsync(`UPDATE articles SET ${mark} = ? WHERE id ${IN_LIST}`, [Number(value), ids]);
  });
}

export const loadArticleTags = () => withDatabase((db) => db.getAllAsync('SELECT articleId, tagId FROM articleTags'));

export function saveArticleTag(article, tagId, tagged) {
  return inTransaction(async (db) => {
    await ensureStored(db, [article]);
    const sql = tagged
      ? 'INSERT OR IGNORE INTO articleTags (articleId, tagId) VALUES (?, ?)'
      : 'DELETE FROM articleTags WHERE articleId = ? AND tagId = ?';
    await db.runAsync(sql, [article.id, tagId]);
  });
}

export const loadPlacedByOtherVersion = (version, limit) =>
  withDatabase((db) => selectArticles(db, 'WHERE placementVersion <> ? LIMIT ?', [version, limit]));

/** Saves new placements and returns those articles as stored. One that a refresh corrected meanwhile is left alone. */
export function savePlacements(placements) {
  return inTransaction(async (db) => {
    await db.runAsync(
      `UPDATE articles SET ${PLACEMENT_COLUMNS.map((column) => `${column} = value ->> '${column}'`)}
       FROM json_each(?) WHERE articles.id = value ->> 'id' AND placementVersion <> value ->> 'placementVersion'`,
      [JSON.stringify(placements)],
    );
    return selectArticles(db, `WHERE id ${IN_LIST}`, [JSON.stringify(placements.map(({ id }) => id))]);
  });
}

async function lastSequence(db) {
  const row = await db.getFirstAsync("SELECT seq FROM sqlite_sequence WHERE name = 'articles'");
  return row?.seq ?? 0;
}

/** A bookmark in the order of arrival: everything stored later has a higher sequence. */
export const loadLastSequence = () => withDatabase(lastSequence);

/** Unread feed articles that arrived after `sequence` or are among `ids`, newest first, and the next bookmark. */
export function loadUnreadArrivals(sequence, ids) {
  return withDatabase(async (db) => ({
    articles: await selectArticles(
      db,
      `WHERE (sequence > ? OR id ${IN_LIST}) AND read = 0 AND origin = 'rss' ORDER BY publishedAt DESC`,
      [sequence, JSON.stringify(ids)],
    ),
    sequence: await lastSequence(db),
  }));
}
