// Writes the modules in src/data/generated.
import { writeFileSync } from 'node:fs';

const HEADER = '// Written by `npm run gazetteer`: do not edit. Sources and licences are in docs/data-credits.md.\n';

/** Writes one module that exports each of `constants`, with one array item on each line. */
export function writeModule(name, constants) {
  const source = (value) =>
    Array.isArray(value) ? `[\n${value.map((item) => JSON.stringify(item)).join(',\n')},\n]` : JSON.stringify(value);
  const body = Object.entries(constants).map(([constant, value]) => `export const ${constant} = ${source(value)};\n`);
  writeFileSync(new URL(`../../src/data/generated/${name}.js`, import.meta.url), HEADER + body.join(''));
}

export function inGroupsOf(size, items) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** Lays out a Map of strings as the pages that src/placement/sortedTable.js reads. */
export function tablePages(table) {
  const rows = [...table].map(([key, value]) => `${key}!${value}`).sort();
  return inGroupsOf(48, rows).map((page) => `;${page.join(';')};`);
}
