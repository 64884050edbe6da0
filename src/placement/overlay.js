// The edited lists of src/data/placement, gathered under lookup keys. They overrule the generated tables.
import { ALIASES, SHARED_ALIASES, TOWN_QUALIFIERS } from '../data/placement/aliases.js';
import { CUED_NAMES, QUALIFIED_NAMES } from '../data/placement/doubtfulNames.js';
import { HINTS } from '../data/placement/hints.js';
import { NAMES } from '../data/placement/names.js';
import { NOT_PLACES } from '../data/placement/notPlaces.js';
import { hasHan } from '../utils/hanScript.js';
import { nameKey, WORD_JOINER } from './keys.js';
import { definitionsOf, listOf } from './lists.js';
import { lazy } from './memoize.js';
import { extraLines } from './places.js';
import { TRUST } from './trust.js';

/** What a match stands for. */
export const ROLE = {
  name: 'name',
  /** Counts only where the same field names no place outright. */
  alias: 'alias',
  /** An alias that several countries have, such as "Supreme Court": counts only where the text says whose. */
  sharedAlias: 'sharedAlias',
  /** Places nothing, but tells namesakes apart. */
  hint: 'hint',
  /** Hides the names inside it. */
  notPlace: 'notPlace',
};

function readRules(isHan) {
  const rules = new Map();
  const prefixes = new Set();
  const ruleFor = (written, role) => {
    const key = nameKey(written);
    if (rules.get(key)?.role !== role) rules.set(key, { role, written, references: [], trust: TRUST.sure });
    for (let end = key.length - 1; end > 0; end--) {
      if (isHan || key[end] === WORD_JOINER) prefixes.add(key.slice(0, end));
    }
    return rules.get(key);
  };
  const inScript = (names) => names.filter((name) => hasHan(name) === isHan);
  const define = (role, definitions) => {
    for (const { subject, items } of definitions) {
      for (const name of inScript(items)) ruleFor(name, role).references.push(subject);
    }
  };

  // A later list replaces what an earlier one says of the same name.
  define(ROLE.hint, definitionsOf(HINTS));
  define(ROLE.sharedAlias, definitionsOf(SHARED_ALIASES));
  define(ROLE.name, definitionsOf(NAMES));
  define(
    ROLE.name,
    Array.from(extraLines(), ([subject, { names }]) => ({ subject, items: names })),
  );
  define(ROLE.alias, definitionsOf(ALIASES));
  for (const name of inScript(listOf(CUED_NAMES))) ruleFor(name, ROLE.name).trust = TRUST.cued;
  for (const name of inScript(listOf(QUALIFIED_NAMES))) ruleFor(name, ROLE.name).trust = TRUST.qualified;
  for (const phrase of inScript(listOf(NOT_PLACES))) ruleFor(phrase, ROLE.notPlace);
  return { rules, prefixes };
}

export const latinOverlay = lazy(() => readRules(false));
export const hanOverlay = lazy(() => readRules(true));

/** References by abbreviation as written, such as "Miss." and "MS". */
export const townQualifiers = lazy(
  () => new Map(definitionsOf(TOWN_QUALIFIERS).flatMap(({ subject, items }) => items.map((item) => [item, subject]))),
);
