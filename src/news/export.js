import Papa from 'papaparse';
import { placeNameOf } from '../i18n/describe';
import { isoDay } from '../i18n/times';
import { shareFile } from '../services/sharing';

const FIELDS = ['title', 'url', 'source', 'publishedAt', 'place', 'tags'];
/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet would run a cell that starts so. */
const FORMULA_START = /^[=+\-@\t\r]/;

const FORMATS = {
  json: { mimeType: 'application/json', write: (rows) => JSON.stringify(rows, null, 2) },
  csv: {
    mimeType: 'text/csv',
    write(rows) {
      const data = rows.map((row) => ({ ...row, tags: row.tags.join('; ') }));
      return BYTE_ORDER_MARK + Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA_START });
    },
  },
};

/** Hands the articles to the share sheet as a 'json' or 'csv' file. */
export function exportArticles(articles, { format, language, tagNamesOf }) {
  const rows = articles.map((article) => ({
    title: article.title,
    url: article.url,
    source: article.sourceName,
    publishedAt: new Date(article.publishedAt).toISOString(),
    place: placeNameOf(article, language),
    tags: tagNamesOf(article),
  }));
  const { mimeType, write } = FORMATS[format];
  return shareFile({ name: `news-${isoDay(Date.now())}.${format}`, mimeType, text: write(rows) });
}
