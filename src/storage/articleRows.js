// Articles cross to and from SQLite as one JSON text, which is several times faster than row by row.
import { selectJson } from './database';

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
/** Filling in a copy is much faster than growing an object one key at a time. */
const BLANK_ARTICLE = Object.fromEntries(COLUMNS.map((column) => [column, null]));

/** A condition on `articles`: neither favorited nor tagged. */
export const IS_DISPOSABLE = 'favorite = 0 AND id NOT IN (SELECT articleId FROM articleTags)';
/** Follows a column; takes a JSON array as its parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export const articlesAsJson = (articles) =>
  JSON.stringify(articles.map((article) => WRITTEN_COLUMNS.map((column) => article[column])));

/** Takes `articlesAsJson` as its parameter, and must be followed by a WHERE clause. */
export const INSERT_ARTICLES = `INSERT INTO articles (${WRITTEN_COLUMNS})
  SELECT ${WRITTEN_COLUMNS.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;

/** The articles that `clauses` select, as objects. */
export async function selectArticles(db, clauses, parameters = []) {
  const rows = await selectJson(db, `json_array(${COLUMNS})`, `SELECT * FROM articles ${clauses}`, parameters);
  return rows.map((values) => {
    const article = { ...BLANK_ARTICLE };
    for (let index = 0; index < values.length; index += 1) article[COLUMNS[index]] = values[index];
    article.read = Boolean(article.read);
    article.favorite = Boolean(article.favorite);
    return article;
  });
}
