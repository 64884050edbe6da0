// Chooses the one place that each mention means, or none.
import { isCountyKey } from './keys.js';
import { NEEDS } from './mention.js';
import { ROLE } from './overlay.js';
import { holds } from './places.js';
import { isBeside, SUPPORT, supportFrom } from './support.js';
import { TRUST } from './trust.js';

const ENOUGH_FOR = {
  [NEEDS.nothing]: SUPPORT.none,
  [NEEDS.country]: SUPPORT.hint,
  [NEEDS.region]: SUPPORT.nearby,
  [NEEDS.qualifier]: SUPPORT.countryBeside,
};
// In units of prominence.
const LISTED_LEAD = 0.2;
const FIRST_CHOICE_SLACK = 1.3;
const TOSS_UP = 0.3;
const LITTLE_KNOWN = 6.6;
const SMALL_TOWN_POPULATION = 50000;
const CONTINUES_LIST = /^(?:,? (?:and|or) |, (?!Canada|Australia|US)[A-Z]|['’]s)/;

/** The first namesake is the one that news means, so it starts near the largest or, if a list says so, ahead. */
function firstChoiceProminence({ places, isListed }) {
  const highest = places.reduce((most, place) => Math.max(most, place.prominence), 0);
  if (isListed && places[0].kind !== 'country') return highest + LISTED_LEAD;
  return Math.max(places[0].prominence, highest - FIRST_CHOICE_SLACK);
}

/** `sameName` is every mention of one name in the story. They all mean one place. */
function choose(sameName, witnesses, fields) {
  const { places, trust } = sameName[0];
  const needs = sameName.reduce((least, mention) => Math.min(least, mention.needs), NEEDS.qualifier);
  const isOnlyChoice = witnesses.length === 0 || (places.length === 1 && trust === TRUST.sure);
  if (isOnlyChoice && needs === NEEDS.nothing) return { place: places[0], support: SUPPORT.none };

  const besides = witnesses.map((witness) => sameName.some((mention) => isBeside(witness, mention, fields)));
  let best = null;
  for (const place of places) {
    let support = SUPPORT.none;
    for (let at = 0; at < witnesses.length; at++) {
      support = Math.max(support, supportFrom(witnesses[at], place, besides[at], fields));
    }
    const score = support + (place === places[0] ? firstChoiceProminence(sameName[0]) : place.prominence);
    if (support >= ENOUGH_FOR[needs] && (!best || score > best.score)) best = { place, support, score };
  }
  return best;
}

// With no support, a small town is a guess if another country has one as likely, or if the story names only other
// countries. No pin is better than that.
function isGuess(mention, { place, support }, witnesses) {
  const isTrusted = mention.isListed || mention.trust === TRUST.sure || place.prominence >= LITTLE_KNOWN;
  if (isTrusted || support > SUPPORT.none) return false;
  const isRival = (other) => other.country !== place.country && other.prominence > place.prominence - TOSS_UP;
  const namesCountry = (witness) => witness.role !== ROLE.hint && witness.places[0].country;
  return mention.places.some(isRival) || (place.population < SMALL_TOWN_POPULATION && witnesses.some(namesCountry));
}

// "Belgrade, Minn." is not in Serbia, even if the gazetteer lacks it. "Paris, Texas and Ohio" is a list.
function placesElsewhere(witness, mention, place, fields) {
  const text = fields[mention.field];
  const followsComma =
    witness.field === mention.field && witness.start === mention.end + 2 && text[mention.end] === ',';
  if (!followsComma || place.kind !== 'city') return false;
  const [region] = witness.places;
  if (region.kind !== 'region' || region.country === place.country) return false;
  if (witness.places.some((holder) => holds(holder, place)) || CONTINUES_LIST.test(text.slice(witness.end)))
    return false;
  if (witness.role === ROLE.hint) return place.prominence < LITTLE_KNOWN;
  return witness.key.endsWith('.') || /\b(?:in|near|of) $/i.test(text.slice(0, mention.start));
}

// In "Athens, Georgia" the town settles which Georgia it is.
function settleHolders(sameName, witnesses, fields) {
  for (const witness of witnesses) {
    if (witness.places.length === 1 || witness.role === ROLE.hint) continue;
    const holder = witness.places.find((place) => holds(place, sameName[0].place));
    if (!holder || !sameName.some((mention) => isBeside(witness, mention, fields))) continue;
    witness.places = [holder];
    witness.place = holder;
  }
}

/** The best-trusted names come first, so that their choices guide the doubtful ones. Counties wait for their towns. */
function groupByName(mentions) {
  const byKey = new Map();
  for (const mention of mentions) {
    if (byKey.has(mention.key)) byKey.get(mention.key).push(mention);
    else if (mention.role !== ROLE.hint) byKey.set(mention.key, [mention]);
  }
  return [...byKey.values()].sort((a, b) => isCountyKey(a[0].key) - isCountyKey(b[0].key) || b[0].trust - a[0].trust);
}

/** Sets `place` on each mention that counts, and returns those. */
export function resolveNamesakes(mentions, fields) {
  const canWitness = (other) => other.place || other.needs === NEEDS.nothing || isCountyKey(other.key);
  for (const sameName of groupByName(mentions)) {
    const witnesses = mentions.filter((other) => other.key !== sameName[0].key && canWitness(other));
    const choice = choose(sameName, witnesses, fields);
    if (!choice || isGuess(sameName[0], choice, witnesses)) continue;
    const isElsewhere = (mention) =>
      witnesses.some((witness) => placesElsewhere(witness, mention, choice.place, fields));
    if (sameName.some(isElsewhere)) continue;
    for (const mention of sameName) mention.place = choice.place;
    settleHolders(sameName, witnesses, fields);
  }
  return mentions.filter((mention) => mention.place);
}
