// Some names change their meaning with the subject of the story, wherever in it the telling word is.
import { COUNTRY_SENSES, OTHER_SENSES } from '../data/placement/doubtfulNames.js';
import { hasHan, toSimplified } from '../utils/hanScript.js';
import { nameKey } from './keys.js';
import { definitionsOf } from './lists.js';
import { lazy } from './memoize.js';
import { NEEDS } from './mention.js';
import { ROLE } from './overlay.js';

// In a story about cooking, a nationality is a cuisine.
const COOKING = /\b[Rr]ecipes\b/;

function patternsByKey(list) {
  const pattern = (items) => {
    const alternatives = toSimplified(items.join('|')).replaceAll('.', '\\.');
    return new RegExp(hasHan(alternatives) ? alternatives : `\\b(?:${alternatives})s?(?!\\w)`, 'i');
  };
  return new Map(definitionsOf(list).map(({ subject, items }) => [nameKey(subject), pattern(items)]));
}

const otherSenses = lazy(() => patternsByKey(OTHER_SENSES));
const countrySenses = lazy(() => patternsByKey(COUNTRY_SENSES));

export const hasOtherSense = (mention) => otherSenses().has(mention.key);

/** Drops a name that the story shows to be a person ("Jordan" after "Michael Jordan") or a thing (a roast turkey). */
export function withoutOtherSenses(mentions, { title, summary }) {
  const people = mentions.filter((mention) => mention.needs === NEEDS.isPerson).map((mention) => mention.key);
  return mentions.filter((mention) => {
    if (people.includes(mention.key)) return false;
    if (mention.role === ROLE.alias && (COOKING.test(title) || COOKING.test(summary))) return false;
    return !otherSenses()
      .get(mention.key)
      ?.test(toSimplified(`${title} ${summary}`));
  });
}

/** Makes Georgia the country in a story about a parliament, unless the story also points to the state's country. */
export function preferCountrySenses(mentions, { title, summary }) {
  for (const mention of mentions) {
    if (!countrySenses().get(mention.key)?.test(`${title} ${summary}`)) continue;
    const pointsToRegion = (other) =>
      other.key !== mention.key &&
      other.needs === NEEDS.nothing &&
      other.places[0].country === mention.places[0].country;
    const countries = mention.places.filter((place) => place.kind === 'country');
    if (countries.length > 0 && !mentions.some(pointsToRegion)) mention.places = countries;
  }
  return mentions;
}
