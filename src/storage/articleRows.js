// Articles cross to and from SQLite as one JSON text, which is several times faster than row by row.

export const PLACEMENT_COLUMNS = [
  'confidence',
  'placeName',
  'placeNameZh',
  'country',
  'lat',
  'lng',
  'evidenceText',
  'evidenceField',
  'evidenceVia',
  'placementVersion',
];
/** What a feed may correct. The reader's marks and the article's place in time are not among them. */
export const CONTENT_COLUMNS = [
  'sourceId',
  'sourceName',
  'origin',
  'url',
  'title',
  'summary',
  'language',
  'updatedAt',
  ...PLACEMENT_COLUMNS,
];
const WRITTEN_COLUMNS = ['id', 'publishedAt', 'fetchedAt', 'read', 'favorite', ...CONTENT_COLUMNS];
const COLUMNS = ['sequence', ...WRITTEN_COLUMNS];

/** A condition on `articles`: neither favorited nor tagged. */
export const IS_DISPOSABLE = 'favorite = 0 AND id NOT IN (SELECT articleId FROM articleTags)';
/** Follows a column; takes a JSON array as its parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Takes a JSON array of articles as its parameter, and must be followed by a WHERE clause. */
export const INSERT_ARTICLES = `INSERT INTO articles (${WRITTEN_COLUMNS})
  SELECT ${WRITTEN_COLUMNS.map((column) => `value ->> '${column}'`)} FROM json_each(?)`;

/** The articles that `clauses` select, as objects. */
export async function selectArticles(db, clauses, parameters = []) {
  const { rows } = await db.getFirstAsync(
    `SELECT json_group_array(json_array(${COLUMNS})) AS rows FROM (SELECT * FROM articles ${clauses})`,
    parameters,
  );
  return JSON.parse(rows).map((values) => {
    const article = Object.fromEntries(COLUMNS.map((column, index) => [column, values[index]]));
    article.read = Boolean(article.read);
    article.favorite = Boolean(article.favorite);
    return article;
  });
}

/** Runs a statement that returns ids. */
export const selectIds = async (db, sql, parameters) => (await db.getAllAsync(sql, parameters)).map(({ id }) => id);
