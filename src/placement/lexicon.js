// Looks a key up in the overlay and the generated tables together.
import { HAN_NAME_PAGES, HAN_NAME_STARTS } from '../data/generated/hanNames.js';
import { LATIN_NAME_PAGES } from '../data/generated/latinNames.js';
import { WORD_JOINER } from './keys.js';
import { lazy, memoize } from './memoize.js';
import { hanOverlay, latinOverlay, ROLE } from './overlay.js';
import { findPlace, placesOfRow } from './places.js';
import { searchTable } from './sortedTable.js';

const NOTHING = { entry: null, continues: false };

function toEntry(key, rule, row) {
  const role = rule?.role ?? ROLE.name;
  const places = lazy(() => {
    const listed = rule ? rule.references.map(findPlace).filter(Boolean) : [];
    return [...new Set(role === ROLE.name && row ? [...listed, ...placesOfRow(row)] : listed)];
  });
  const isListed = rule !== undefined && rule.references.length > 0;
  return { key, role, trust: rule?.trust ?? Number(row[0]), written: rule?.written ?? null, isListed, places };
}

/** The lookup gives the key's `entry`, or null, and whether a longer key `continues` it. */
function lookUpIn(pages, overlay, joiner) {
  return memoize((key) => {
    const { rules, prefixes } = overlay();
    const rule = rules.get(key);
    const { value, continues } = searchTable(pages, key, joiner);
    if (!rule && !value && !continues && !prefixes.has(key)) return NOTHING;
    return { entry: rule || value ? toEntry(key, rule, value) : null, continues: continues || prefixes.has(key) };
  });
}

export const lookUpLatin = lookUpIn(LATIN_NAME_PAGES, latinOverlay, WORD_JOINER);
export const lookUpHan = lookUpIn(HAN_NAME_PAGES, hanOverlay, '');

/** For each character that starts a Chinese key, the characters that can come second. Saves most lookups. */
export const hanSecondCharacters = lazy(() => {
  const seconds = new Map();
  for (const row of HAN_NAME_STARTS) seconds.set(row[0], row.slice(1));
  for (const key of hanOverlay().rules.keys()) {
    const known = seconds.get(key[0]) ?? '';
    if (!known.includes(key[1])) seconds.set(key[0], known + key[1]);
  }
  return seconds;
});
