// Looks a key up in the overlay and the generated tables together.
import { HAN_NAME_PAGES, HAN_NAME_STARTS } from '../data/generated/hanNames.js';
import { LATIN_NAME_PAGES } from '../data/generated/latinNames.js';
import { growingTrie } from './growingTrie.js';
import { WORD_JOINER } from './keys.js';
import { lazy, memoize } from './memoize.js';
import { hanOverlay, latinOverlay, ROLE } from './overlay.js';
import { findPlace, placesOfRow } from './places.js';
import { searchTable } from './sortedTable.js';

const ANY_START = { value: null, continues: true };
const PAIR_SLOTS = 2 ** 20;

function toEntry(key, rule, row) {
  const role = rule?.role ?? ROLE.name;
  const places = lazy(() => {
    if (!rule) return placesOfRow(row);
    const listed = rule.references.map(findPlace).filter(Boolean);
    return [...new Set(role === ROLE.name && row ? [...listed, ...placesOfRow(row)] : listed)];
  });
  const isListed = rule !== undefined && rule.references.length > 0;
  return { key, role, trust: rule?.trust ?? Number(row[0]), written: rule?.written ?? null, isListed, places };
}

/** Gives the key's entry as `value`, or null, and whether a longer key `continues` it. */
function search(key, pages, { rules, prefixes }, joiner) {
  const rule = rules.get(key);
  const row = searchTable(pages, key, joiner);
  return {
    value: rule || row.value ? toEntry(key, rule, row.value) : null,
    continues: row.continues || prefixes.has(key),
  };
}

export const lookUpLatin = memoize((key) => search(key, LATIN_NAME_PAGES, latinOverlay(), WORD_JOINER));

export const stepThroughHanNames = growingTrie((key) =>
  key.length === 1 ? ANY_START : search(key, HAN_NAME_PAGES, hanOverlay(), ''),
);

export const pairSlot = (first, second) => (first * 7919 + second) & (PAIR_SLOTS - 1);

/** 1 at the `pairSlot` of any two characters that start a Chinese key. Most of a text is passed over on this alone. */
export const hanNameStarts = lazy(() => {
  const slots = new Uint8Array(PAIR_SLOTS);
  for (const row of HAN_NAME_STARTS) {
    const first = row.charCodeAt(0);
    for (let at = 1; at < row.length; at++) slots[pairSlot(first, row.charCodeAt(at))] = 1;
  }
  for (const key of hanOverlay().rules.keys()) slots[pairSlot(key.charCodeAt(0), key.charCodeAt(1))] = 1;
  return slots;
});
