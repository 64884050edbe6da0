// Stage three: choose the one place that each mention means, or none.
import { hasHan } from '../utils/hanScript.js';
import { NEEDS } from './mention.js';
import { ROLE } from './overlay.js';
import { distanceKm, holds } from './places.js';
import { TRUST } from './trust.js';

// Support is added to a place's prominence, where 1 stands for ten times as prominent.
const SUPPORT = {
  none: 0,
  hint: 0.8,
  country: 1.3,
  nearby: 2.2,
  region: 2.4,
  setting: 3.8,
  countryBeside: 4,
  regionBeside: 12,
};
const ENOUGH_FOR = {
  [NEEDS.nothing]: SUPPORT.none,
  [NEEDS.country]: SUPPORT.hint,
  [NEEDS.region]: SUPPORT.nearby,
  [NEEDS.qualifier]: SUPPORT.countryBeside,
};
const NEARBY_KM = 120;
const FIRST_CHOICE_LEAD = 0.2;
const SIZEABLE = 50000;
const TOSS_UP = 0.3;
const LITTLE_KNOWN = 6.6;
const CONTINUES_LIST = /^(?:,? (?:and|or) |, (?!Canada|Australia|US)[A-Z]|['’]s)/;
const SCENE_BEFORE = /\b(?:in|across|University of|(?:north|south|east|west){1,2}(?:ern)?|central|rural|upstate) $/i;
const SCENE_AFTER = /^(?:['’]s)? (?:town|city|community|county|police|state police|provincial|troopers|authorities)/i;
const HOLDER_AFTER = /^(?:, ?| \(|, in | in (?:\w+ern )?|（)$/;
const HOLDER_BEFORE =
  /^(?:['’]s (?:\w+ )?| (?:\w+ )?(?:city|town|village|port|state|province|region|resort) of |[省州县市的]?(?:[东西南北中]{1,2}部)?(?:城市|小镇|首府)?)$/;

const isCounty = (mention) => mention.key.endsWith('-county');

function isBeside(holder, mention, fields) {
  if (holder.field !== mention.field) return false;
  const text = fields[mention.field];
  if (holder.start >= mention.end)
    return holder.start - mention.end < 20 && HOLDER_AFTER.test(text.slice(mention.end, holder.start));
  return (
    holder.end <= mention.start &&
    mention.start - holder.end < 24 &&
    HOLDER_BEFORE.test(text.slice(holder.end, mention.start))
  );
}

// "The Texas town" or "in Texas" sets the scene, where "a Texas senator" may be anywhere.
function setsScene({ field, start, end }, fields) {
  return (
    SCENE_BEFORE.test(fields[field].slice(Math.max(0, start - 16), start)) ||
    SCENE_AFTER.test(fields[field].slice(end, end + 16))
  );
}

function supportFrom(witness, place, beside, fields) {
  let best = SUPPORT.none;
  // A witness may itself be shared ("Athens, Georgia"). Far from the name, only its likeliest sense counts.
  const isOpen = !witness.place && (witness.role === ROLE.hint || isCounty(witness));
  const senses = beside || isOpen ? witness.places : [witness.place ?? witness.places[0]];
  for (const other of senses) {
    if (other.country !== place.country || !other.country) continue;
    let support = witness.role === ROLE.hint ? SUPPORT.hint : SUPPORT.country;
    if (holds(other, place)) {
      if (other.kind !== 'country')
        support = beside
          ? SUPPORT.regionBeside
          : isOpen || setsScene(witness, fields)
            ? SUPPORT.setting
            : SUPPORT.region;
      else if (beside && (witness.role === ROLE.name || (witness.role === ROLE.alias && !hasHan(witness.key))))
        support = SUPPORT.countryBeside;
    } else if (other !== senses[0]) {
      if (!isOpen) continue;
    } else if (holds(place, other) && place.kind !== 'country') {
      support = SUPPORT.region;
    } else if (other.kind !== 'country' && distanceKm(other, place) < NEARBY_KM) {
      support = SUPPORT.nearby;
    }
    best = Math.max(best, support);
  }
  return best;
}

function choose(mention, witnesses, sameName, fields) {
  const needs = sameName.reduce((least, other) => Math.min(least, other.needs), NEEDS.qualifier);
  const isOnlyChoice = witnesses.length === 0 || (mention.places.length === 1 && mention.trust === TRUST.sure);
  if (isOnlyChoice && needs === NEEDS.nothing) return { place: mention.places[0], support: SUPPORT.none };
  const besides = witnesses.map((witness) => sameName.some((other) => isBeside(witness, other, fields)));
  // The first namesake is the one that news means, so it starts ahead even of a larger one.
  const lead = mention.places.reduce((most, place) => Math.max(most, place.prominence), 0) + FIRST_CHOICE_LEAD;
  const isOpen = mention.isListed && mention.places[0].kind !== 'country';
  let best = null;
  for (const place of mention.places) {
    let support = SUPPORT.none;
    for (let at = 0; at < witnesses.length; at++)
      support = Math.max(support, supportFrom(witnesses[at], place, besides[at], fields));
    const isFirst = place === mention.places[0];
    const prior = isFirst ? (isOpen ? lead : Math.max(place.prominence, lead - 1.5)) : place.prominence;
    if (support < ENOUGH_FOR[needs] || (best && prior + support <= best.score)) continue;
    best = { place, support, score: prior + support };
  }
  return best;
}

// With no support, a small town is a guess if another country has one as likely, or if the story names only other
// countries. No pin is better than that.
function isGuess(mention, { place, support }, witnesses) {
  if (support > SUPPORT.none || mention.isListed || mention.trust === TRUST.sure || place.prominence >= LITTLE_KNOWN)
    return false;
  const isRival = (other) => other.country !== place.country && other.prominence > place.prominence - TOSS_UP;
  return (
    mention.places.some(isRival) ||
    (place.population < SIZEABLE &&
      witnesses.some((witness) => witness.role !== ROLE.hint && witness.places[0].country))
  );
}

// "Belgrade, Minn." is not in Serbia, even though the gazetteer lacks it. "Paris, Texas and Ohio" is a list.
function placesElsewhere(witness, mention, place, fields) {
  if (witness.field !== mention.field || witness.start !== mention.end + 2 || place.kind !== 'city') return false;
  const text = fields[mention.field];
  const [region] = witness.places;
  if (
    text[mention.end] !== ',' ||
    (witness.role === ROLE.hint && place.prominence >= LITTLE_KNOWN) ||
    region.kind !== 'region' ||
    region.country === place.country
  )
    return false;
  if (witness.places.some((holder) => holds(holder, place))) return false;
  const isAddress =
    witness.role === ROLE.hint || witness.key.endsWith('.') || /\b(?:in|near|of) $/i.test(text.slice(0, mention.start));
  return isAddress && !CONTINUES_LIST.test(text.slice(witness.end));
}

/** Sets `place` on each mention that counts, and returns those. */
export function resolveNamesakes(mentions, fields) {
  const byKey = new Map();
  for (const mention of mentions) {
    if (byKey.has(mention.key)) byKey.get(mention.key).push(mention);
    else byKey.set(mention.key, [mention]);
  }
  const canWitness = (other) => other.needs === NEEDS.nothing || isCounty(other);
  // The best-trusted names go first, so that their choices guide the doubtful ones.
  const groups = [...byKey.values()].sort((a, b) => isCounty(a[0]) - isCounty(b[0]) || b[0].trust - a[0].trust);
  for (const sameName of groups) {
    const [mention] = sameName;
    if (mention.role === ROLE.hint) continue;
    const witnesses = mentions.filter((other) => other.key !== mention.key && (other.place || canWitness(other)));
    const choice = choose(mention, witnesses, sameName, fields);
    if (!choice || isGuess(mention, choice, witnesses)) continue;
    if (sameName.some((other) => witnesses.some((witness) => placesElsewhere(witness, other, choice.place, fields))))
      continue;
    for (const other of sameName) other.place = choice.place;
    settleHolders(sameName, witnesses, fields);
  }
  return mentions.filter((mention) => mention.place);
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
