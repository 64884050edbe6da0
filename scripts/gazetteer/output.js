// Writes the modules in src/data/generated.
import { writeFileSync } from 'node:fs';

const ROWS_PER_PAGE = 20;
const HEADER = '// Written by `npm run gazetteer`: do not edit. Sources and licences are in docs/data-credits.md.\n';

// One accented letter makes V8 decode a whole file the slow way, which costs 40 ms for the places.
const escapeNonAscii = (text) =>
  text.replace(/[^\x00-\x7f]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** Writes one module that exports each of `constants`, with one array item on each line. */
export function writeModule(name, constants, { isAscii = false } = {}) {
  const source = (value) =>
    Array.isArray(value) ? `[\n${value.map((item) => JSON.stringify(item)).join(',\n')},\n]` : JSON.stringify(value);
  const body = Object.entries(constants).map(([constant, value]) => `export const ${constant} = ${source(value)};\n`);
  writeFileSync(
    new URL(`../../src/data/generated/${name}.js`, import.meta.url),
    HEADER + (isAscii ? escapeNonAscii(body.join('')) : body.join('')),
  );
}

export function inGroupsOf(size, items) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** Lays out a Map of strings as the pages that src/placement/sortedTable.js reads. */
export function tablePages(table) {
  const rows = [...table].map(([key, value]) => `${key}!${value}`).sort();
  return inGroupsOf(ROWS_PER_PAGE, rows).map((page) => `;${page.join(';')};`);
}
