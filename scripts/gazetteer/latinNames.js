// Decides how far each Latin-script name can be trusted to mean a place.
import { latinKey, WORD_JOINER } from '../../src/placement/keys.js';
import { TRUST } from '../../src/placement/trust.js';
import { ENGLISH_SPEAKING, FEDERATIONS, groupByKey, indexValue } from './places.js';

const PROMINENCE = { major: 7.3, large: 6.3, town: 4.9 };
const CLEAR_LEAD = 4;
const SMALL_REGION = 150000;
const FREQUENT_RANK = 30000;
// Another name of a place, such as "Lancaster" for a town that has since been renamed, ranks below its main name.
const SIDE_NAME_PENALTY = 1.2;

function keysOf({ latinNames }) {
  const spellings = latinNames.flatMap((name) => [name, name.replace(/['’‘ʻʼ`]/g, '')]);
  return spellings.map(latinKey).filter((key) => key.length >= 3);
}

function prominenceUnder(place, key) {
  const isMainName = [place.name, ...place.latinNames.slice(0, 3)].some((name) => latinKey(name) === key);
  return place.prominence - (isMainName ? 0 : SIDE_NAME_PENALTY);
}

export const groupByLatinName = (places) => groupByKey(places, keysOf, prominenceUnder);

function trustOfWord(key, place, prominence, { words, rareWords, givenNames, surnames }, usage) {
  const share = usage.placeShare(key);
  const isPerson = givenNames.has(key) || surnames.has(key);
  if (words.has(key) && place.kind === 'region') return TRUST.qualified;
  if (words.has(key)) return prominence >= PROMINENCE.large && share >= 0.25 ? TRUST.cued : TRUST.qualified;
  // Capitals such as Pyongyang are written of as governments, which hides from the vectors that they are places.
  if (prominence >= PROMINENCE.major && !isPerson && (share >= 0.05 || place.feature === 'PPLC')) return TRUST.sure;
  if (share === undefined) {
    if (key.length < 5 || isPerson || rareWords.has(key))
      return prominence >= PROMINENCE.town ? TRUST.cued : TRUST.qualified;
    return place.population >= 15000 || place.feature === 'PPLC' || ENGLISH_SPEAKING.has(place.country)
      ? TRUST.plain
      : TRUST.cued;
  }
  if (share < 0.2) {
    const isTakenByOthers = usage.rank(key) < FREQUENT_RANK || (share < 0.03 && isPerson);
    return prominence >= (isTakenByOthers ? PROMINENCE.large : PROMINENCE.town) ? TRUST.cued : TRUST.qualified;
  }
  if (prominence >= PROMINENCE.major && share >= 0.3) return TRUST.sure;
  if (isPerson || rareWords.has(key) || key.length < 5) {
    const isMostlyPlace =
      share >= 0.75 && prominence >= (givenNames.has(key) || key.length < 5 ? PROMINENCE.large : 5.6);
    return isMostlyPlace ? TRUST.plain : TRUST.cued;
  }
  if (prominence >= PROMINENCE.large && share >= 0.7) return TRUST.sure;
  return share >= (prominence >= PROMINENCE.town ? 0.4 : 0.7) ? TRUST.plain : TRUST.cued;
}

function trustOfPhrase(parts, place, prominence, { words, givenNames, surnames }) {
  const isOrdinary = parts.every((part) => words.has(part) || part.length < 3);
  const isPerson =
    givenNames.has(parts[0]) && !words.has(parts[0]) && surnames.has(parts.at(-1)) && !words.has(parts.at(-1));
  if (isOrdinary && place.kind === 'region' && !ENGLISH_SPEAKING.has(place.country)) return TRUST.qualified;
  if (prominence >= PROMINENCE.major) return TRUST.sure;
  if (isPerson) return prominence >= PROMINENCE.large ? TRUST.cued : TRUST.qualified;
  if (isOrdinary)
    return ENGLISH_SPEAKING.has(place.country) && prominence >= 5.6
      ? TRUST.plain
      : prominence >= PROMINENCE.town
        ? TRUST.cued
        : TRUST.qualified;
  return prominence >= PROMINENCE.large ? TRUST.sure : TRUST.plain;
}

export function latinNameTable(namesakes, vocabulary, usage) {
  const trustOf = (key, [place, runnerUp]) => {
    if (place.isCounty) return runnerUp?.population > place.population / CLEAR_LEAD ? TRUST.qualified : TRUST.plain;
    const isState = place.kind === 'region' && FEDERATIONS.has(place.country);
    if (place.kind === 'country' || (isState && latinKey(place.name) === key)) return TRUST.sure;
    const parts = key.split(WORD_JOINER);
    const prominence = prominenceUnder(place, key);
    const trust =
      parts.length === 1
        ? trustOfWord(key, place, prominence, vocabulary, usage)
        : trustOfPhrase(parts, place, prominence, vocabulary);
    const isMinorRegion = place.kind === 'region' && place.population < SMALL_REGION;
    return isMinorRegion ? Math.min(trust, TRUST.cued) : trust;
  };
  return new Map([...namesakes].map(([key, places]) => [key, indexValue(trustOf(key, places), places)]));
}
