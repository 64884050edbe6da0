// The edited lists of src/data/placement, gathered under lookup keys. They overrule the generated tables.
import { ALIASES, SHARED_ALIASES, TOWN_QUALIFIERS } from '../data/placement/aliases.js';
import { CUED_NAMES, PLAIN_NAMES, QUALIFIED_NAMES } from '../data/placement/doubtfulNames.js';
import { HINTS } from '../data/placement/hints.js';
import { NAMES } from '../data/placement/names.js';
import { NOT_PLACES } from '../data/placement/notPlaces.js';
import { hasHan, toSimplified } from '../utils/hanScript.js';
import { latinKey, WORD_JOINER } from './keys.js';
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
  const lowerCaseStarts = new Set();
  const ruleFor = (written, role) => {
    const key = isHan ? toSimplified(written) : latinKey(written);
    if (rules.get(key)?.role === role) return rules.get(key);
    if (isHan) {
      for (let end = 2; end < key.length; end++) prefixes.add(key.slice(0, end));
    } else {
      for (let end = key.indexOf(WORD_JOINER); end > 0; end = key.indexOf(WORD_JOINER, end + 1))
        prefixes.add(key.slice(0, end));
      if (written[0] >= 'a' && written[0] <= 'z') lowerCaseStarts.add(key.split(WORD_JOINER)[0]);
    }
    const rule = { role, written, references: [], trust: TRUST.sure };
    rules.set(key, rule);
    return rule;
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
  for (const name of inScript(listOf(PLAIN_NAMES))) ruleFor(name, ROLE.name).trust = TRUST.plain;
  for (const name of inScript(listOf(CUED_NAMES))) ruleFor(name, ROLE.name).trust = TRUST.cued;
  for (const name of inScript(listOf(QUALIFIED_NAMES))) ruleFor(name, ROLE.name).trust = TRUST.qualified;
  for (const phrase of inScript(listOf(NOT_PLACES))) ruleFor(phrase, ROLE.notPlace);
  return { rules, prefixes, lowerCaseStarts };
}

export const latinOverlay = lazy(() => readRules(false));
export const hanOverlay = lazy(() => readRules(true));

/** References by abbreviation as written, such as "Miss." and "MS". */
export const townQualifiers = lazy(
  () => new Map(definitionsOf(TOWN_QUALIFIERS).flatMap(({ subject, items }) => items.map((item) => [item, subject]))),
);
