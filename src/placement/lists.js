// Readers for the text lists in src/data/placement. Blank lines and lines that start with # are skipped.
import { nameKey } from './keys.js';
import { memoize } from './memoize.js';

export const linesOf = (text) => text.split('\n').filter((line) => line !== '' && line[0] !== '#');

export const itemsOf = (line) => (line === '' ? [] : line.split(', '));

export const listOf = memoize((text) => itemsOf(linesOf(text).join(', ')));

export const keySetOf = (text) => new Set(listOf(text).map(nameKey));

/** Lines of the form "subject = item, item". */
export const definitionsOf = memoize((text) =>
  linesOf(text).map((line) => {
    const at = line.indexOf(' = ');
    return { subject: line.slice(0, at), items: itemsOf(line.slice(at + 3)) };
  }),
);
