// Readers for the text lists in src/data/placement. Blank lines and lines that start with # are skipped.
import { nameKey } from './keys.js';

export const linesOf = (text) => text.split('\n').filter((line) => line !== '' && line[0] !== '#');

export const itemsOf = (line) =>
  line
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

export const listOf = (text) => linesOf(text).flatMap(itemsOf);

export const keySetOf = (text) => new Set(listOf(text).map(nameKey));

/** Lines of the form "subject = item, item". */
export function definitionsOf(text) {
  return linesOf(text).map((line) => {
    const [subject, items] = line.split(' = ');
    return { subject, items: itemsOf(items) };
  });
}
