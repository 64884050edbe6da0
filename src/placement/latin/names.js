// Judges a name by the words around it: a place, perhaps a place, or something else.
import { isCountyKey } from '../keys.js';
import { NEEDS } from '../mention.js';
import { TRUST, WELL_KNOWN } from '../trust.js';
import { isPerson, precedesPersonName } from './people.js';
import { ACCENTED, isPlaceNoun, isProperName, lists } from './surroundings.js';
import { startsSentence, usesOf } from './text.js';

const CITY_POPULATION = 15000;
const LONGEST_ACRONYM = 4;

/** Streets, outlets, teams, storms, ships and titles that borrow a place's name. */
function isBorrowed({ text, entry, before, twoBefore, after }) {
  const { NAME_ENDINGS, CAPITALISED_ENDINGS, NAME_OPENINGS, OPENINGS_WITH_OF } = lists();
  if (!after.isLower && NAME_ENDINGS.has(after.key)) return true;
  if (after.isCapitalised && text.caseTells && CAPITALISED_ENDINGS.has(after.key)) return true;
  if (after.key === 'river' && entry.places()[0].kind === 'country') return true;
  if (before.key === 'of') return twoBefore.isCapitalised && OPENINGS_WITH_OF.has(twoBefore.key);
  return before.isCapitalised && NAME_OPENINGS.has(before.key) && (text.caseTells || usesOf(entry.key).given);
}

// EST and MAN are not towns, but a dateline or an excited headline may put a real one in capitals.
function isAcronym({ text, entry, first, last }) {
  const word = text.words[first];
  if (text.isAllCaps || first < last || !word.isAllCaps || entry.written === word.text) return false;
  return entry.key.length <= LONGEST_ACRONYM && first > 0 && entry.trust < TRUST.sure;
}

// St. John's is a school or a church far more often than a town.
const isSaintsName = ({ entry, isPossessive }) =>
  entry.key.startsWith('st-') &&
  (isPossessive || entry.key.endsWith('-s')) &&
  !entry.isListed &&
  entry.places()[0].prominence < WELL_KNOWN;

function isInLongerName({ text, first, last, before, after, followsPlace, precedesPlace }) {
  if (!precedesPlace && !isPlaceNoun(after) && isProperName(text, after, last + 1)) return true;
  if (followsPlace || text.gaps[first] !== ' ' || lists().DIRECTIONS.has(before.key)) return false;
  return isProperName(text, before, first - 1);
}

// Malé and Réunion are not the words that their keys spell.
const isOrdinaryWords = ({ text, first, last }) =>
  text.words.slice(first, last + 1).every((word) => usesOf(word.key).word && !ACCENTED.test(word.text));

const isStruckByDisaster = ({ before, twoBefore, isPossessive }) =>
  !isPossessive && lists().STRIKING_VERBS.has(before.key) && lists().DISASTERS.has(twoBefore.key);

function hasCue(around, isWord) {
  const { entry, before, after, isPossessive } = around;
  const { LOCATIVES, STRIKING_VERBS, DIRECTIONS, PLACE_NOUNS } = lists();
  if (isWord ? PLACE_NOUNS.has(after.key) : isPlaceNoun(after)) return true;
  if (isPossessive) return false;
  if (STRIKING_VERBS.has(before.key)) {
    const { given, surname } = usesOf(entry.key);
    return isStruckByDisaster(around) || !(given || surname || isWord || entry.written);
  }
  return LOCATIVES.has(before.key) || (before.isLower && DIRECTIONS.has(before.key));
}

/** An ordinary word whose capital proves nothing, in Title Case or at the start of a sentence: "Gains in Reading". */
function needsOfPossibleWord(around) {
  const { entry, first, last, after } = around;
  const hasPlaceNoun = entry.isListed ? isPlaceNoun(after) : lists().PLACE_NOUNS.has(after.key);
  const isCued = entry.trust === TRUST.plain ? hasCue(around, false) : hasPlaceNoun;
  if (isCued && entry.trust >= TRUST.cued) return NEEDS.nothing;
  return isCued || first < last || entry.isListed ? NEEDS.region : NEEDS.qualifier;
}

/** A proper name for certain, but perhaps a person's or a brand's. */
function needsOfProperName(around, isWord) {
  const { text, entry, first, last, before, twoBefore } = around;
  const isCity = entry.places()[0].population >= CITY_POPULATION;
  if (entry.written && ACCENTED.test(text.words[first].text)) return NEEDS.nothing;
  if (before.key === 'of' && lists().SETTLEMENTS.has(twoBefore.key)) return NEEDS.nothing;
  if (isCity && !isWord && !entry.written && isStruckByDisaster(around)) return NEEDS.nothing;

  const isCued = hasCue(around, isWord && first === last);
  if (entry.trust === TRUST.qualified) return isCued ? NEEDS.region : NEEDS.qualifier;
  if (isCued || (isWord && first < last && isCity)) return NEEDS.nothing;
  const { given, surname } = usesOf(entry.key);
  return !entry.isListed && (isWord || given || surname) ? NEEDS.region : NEEDS.country;
}

export function needsOfName(around) {
  const { text, entry, first, last, after } = around;
  const [likeliest] = entry.places();
  if (isPerson(around)) return NEEDS.isPerson;
  if (isBorrowed(around) || isAcronym(around)) return NEEDS.never;
  if (isCountyKey(entry.key)) return entry.trust === TRUST.qualified ? NEEDS.region : NEEDS.nothing;
  // A county is seldom where the town of its name is.
  if ((after.key === 'county' && likeliest.country === 'US') || isSaintsName(around)) return NEEDS.region;
  if (!text.hasCapital && (entry.trust < TRUST.sure || isOrdinaryWords(around))) return NEEDS.never;
  if (!text.isEnglish && likeliest.prominence < WELL_KNOWN) return NEEDS.qualifier;
  if (entry.trust === TRUST.sure) return precedesPersonName(around) ? NEEDS.region : NEEDS.nothing;
  if (isInLongerName(around)) return NEEDS.qualifier;

  const isWord = isOrdinaryWords(around);
  const capitalTells = text.caseTells && (first < last || !startsSentence(text, first));
  if (isWord && !capitalTells) return needsOfPossibleWord(around);
  return entry.trust === TRUST.plain ? NEEDS.nothing : needsOfProperName(around, isWord);
}
