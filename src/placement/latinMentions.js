// Judges each Latin-script match by the words around it: a place, perhaps a place, or something else.
import * as CONTEXT from '../data/placement/englishContext.js';
import { findLatinNames } from './latinNames.js';
import { detectLanguage, readLatinText, startsSentence, usesOf } from './latinText.js';
import { keySetOf } from './lists.js';
import { lazy } from './memoize.js';
import { createMention, NEEDS } from './mention.js';
import { ROLE, townQualifiers } from './overlay.js';
import { findPlace } from './places.js';
import { TRUST } from './trust.js';

const DROP = -1;
const NO_WORD = { text: '', key: '', isCapitalised: false, isLower: false, isAllCaps: false };
const ACCENTED = /[^\x00-\x7f]/;
const CITY_POPULATION = 15000;
const WELL_KNOWN = 7.6;
const STATE_ABBREVIATION = /^(?:(?:[A-Z][a-z]*\.){1,2}|[A-Z]{2}\b)/;

const lists = lazy(() => Object.fromEntries(Object.entries(CONTEXT).map(([name, text]) => [name, keySetOf(text)])));

/** The match with the words that touch it. Punctuation between them leaves NO_WORD. */
function surroundingsOf(text, matches, index) {
  const { entry, first, last } = matches[index];
  const { words, gaps } = text;
  const isPlaceWord = (match) => match && match.entry.role !== ROLE.hint && match.entry.trust >= TRUST.plain;
  const touchesBefore =
    first > 0 && (gaps[first] === ' ' || (gaps[first] === '. ' && words[first - 1].text.length < 5));
  const before = touchesBefore ? words[first - 1] : NO_WORD;
  return {
    text,
    entry,
    first,
    last,
    before,
    twoBefore: before !== NO_WORD && first > 1 ? words[first - 2] : NO_WORD,
    after: gaps[last + 1] === ' ' ? (words[last + 1] ?? NO_WORD) : NO_WORD,
    followsPlace: matches[index - 1]?.last === first - 1 && isPlaceWord(matches[index - 1]),
    precedesPlace: matches[index + 1]?.first === last + 1 && isPlaceWord(matches[index + 1]),
    isPossessive: words[last + 1]?.key === 's' && /^['’]$/.test(gaps[last + 1]),
  };
}

const isProperName = (text, word, at) =>
  word.isCapitalised &&
  (text.isAllCaps || !word.isAllCaps) &&
  !lists().PROPER_NOUNS.has(word.key) &&
  (!usesOf(word.key).word || (text.caseTells && !startsSentence(text, at)));

function followsGivenName({ text, first, before, followsPlace }) {
  if (!before.isCapitalised || followsPlace) return false;
  if (text.gaps[first] !== ' ') return before.text.length === 1 && text.gaps[first - 1] === ' ';
  const { given, word } = usesOf(before.key);
  if (!given || lists().PROPER_NOUNS.has(before.key)) return false;
  return isProperName(text, before, first - 1) || (word && text.caseTells && !lists().FUNCTION_WORDS.has(before.key));
}

function followsTitle({ before, twoBefore }) {
  const { HONORIFICS, OCCUPATIONS, NAME_PARTICLES } = lists();
  if (NAME_PARTICLES.has(before.key)) return twoBefore.isCapitalised;
  return OCCUPATIONS.has(before.key) || (before.isCapitalised && HONORIFICS.has(before.key));
}

function isPerson(around) {
  const { text, entry, last, after, precedesPlace } = around;
  const uses = usesOf(entry.key);
  const isFirstNameOften = lists().ALSO_FIRST_NAMES.has(entry.key);
  const isLittleKnown = !entry.isListed && entry.places()[0].prominence < WELL_KNOWN;
  const canBePerson = entry.trust < TRUST.sure || isLittleKnown || uses.surname || isFirstNameOften;
  if (canBePerson && (followsTitle(around) || followsGivenName(around))) return true;
  if (!(uses.given || isFirstNameOften) || precedesPlace || !isProperName(text, after, last + 1)) return false;
  if (lists().PLACE_NOUNS.has(after.key) || lists().LOCAL_NOUNS.has(after.key)) return false;
  const next = usesOf(after.key);
  const isUnknown = !next.word && after.text.length > 2;
  if (entry.trust < TRUST.sure || isFirstNameOften) return next.surname || isUnknown;
  return next.surname && !next.word;
}

/** Streets, outlets, teams, storms, ships and titles that borrow a place's name. */
function isBorrowed({ text, entry, before, twoBefore, after }) {
  const { NAME_ENDINGS, CAPITALISED_ENDINGS, NAME_OPENINGS, OPENINGS_WITH_OF } = lists();
  if (!after.isLower && NAME_ENDINGS.has(after.key)) return true;
  if (after.isCapitalised && text.caseTells && CAPITALISED_ENDINGS.has(after.key)) return true;
  if (before.key === 'of') return twoBefore.isCapitalised && OPENINGS_WITH_OF.has(twoBefore.key);
  return before.isCapitalised && NAME_OPENINGS.has(before.key) && (text.caseTells || usesOf(entry.key).given);
}

// EST and MAN are not towns, but a dateline or an excited headline may put a real one in capitals.
function isAcronym({ text, entry, first, last }) {
  if (text.isAllCaps || first < last || !text.words[first].isAllCaps || entry.written === text.words[first].text)
    return false;
  return entry.key.length < 5 && first > 0 && entry.trust < TRUST.sure;
}

function isInLongerName({ text, first, last, before, after, followsPlace, precedesPlace }) {
  const { PLACE_NOUNS, LOCAL_NOUNS, DIRECTIONS } = lists();
  const isPlaceNoun = PLACE_NOUNS.has(after.key) || LOCAL_NOUNS.has(after.key);
  if (!precedesPlace && !isPlaceNoun && isProperName(text, after, last + 1)) return true;
  return (
    !followsPlace && text.gaps[first] === ' ' && !DIRECTIONS.has(before.key) && isProperName(text, before, first - 1)
  );
}

function precedesPersonName({ text, entry, last, after, precedesPlace }) {
  if (entry.isListed || precedesPlace || entry.places()[0].prominence >= WELL_KNOWN) return false;
  if (!isProperName(text, after, last + 1)) return false;
  const { word, given, surname } = usesOf(after.key);
  return !word && (given || surname);
}

const isNamedAsSettlement = ({ before, twoBefore }) => before.key === 'of' && lists().SETTLEMENTS.has(twoBefore.key);

function hasCue(around, isWord) {
  const { entry, before, twoBefore, after, isPossessive } = around;
  const { LOCATIVES, STRIKING_VERBS, DISASTERS, DIRECTIONS, PLACE_NOUNS, LOCAL_NOUNS } = lists();
  if (PLACE_NOUNS.has(after.key) || (!isWord && LOCAL_NOUNS.has(after.key))) return true;
  if (isPossessive) return false;
  if (STRIKING_VERBS.has(before.key)) {
    const { given, surname } = usesOf(entry.key);
    return DISASTERS.has(twoBefore.key) || !(given || surname || isWord || entry.written);
  }
  return LOCATIVES.has(before.key) || (before.isLower && DIRECTIONS.has(before.key));
}

function needsOfName(around) {
  const { text, entry, first, last, after, isPossessive } = around;
  if (isPerson(around)) return NEEDS.isPerson;
  if (isBorrowed(around) || isAcronym(around)) return DROP;
  // Malé and Réunion are not the words that their keys spell.
  const isWord = text.words.slice(first, last + 1).every((word) => usesOf(word.key).word && !ACCENTED.test(word.text));
  const [likeliest] = entry.places();
  // "Madison County" is seldom where Madison is.
  if (after.key === 'county' && likeliest.country === 'US') return NEEDS.region;
  if (entry.key.endsWith('-county')) return entry.trust === TRUST.qualified ? NEEDS.region : NEEDS.nothing;
  if (
    entry.key.startsWith('st-') &&
    !entry.isListed &&
    likeliest.prominence < WELL_KNOWN &&
    (isPossessive || entry.key.endsWith('-s'))
  )
    return NEEDS.region;
  if (likeliest.kind === 'country' && after.key === 'river') return DROP;
  if (!text.hasCapital && (isWord || entry.trust < TRUST.sure)) return DROP;
  if (!text.isEnglish && likeliest.prominence < WELL_KNOWN) return NEEDS.qualifier;
  if (entry.trust === TRUST.sure) return precedesPersonName(around) ? NEEDS.region : NEEDS.nothing;
  if (isInLongerName(around)) return NEEDS.qualifier;

  const capitalTells = text.caseTells && (first < last || !startsSentence(text, first));
  if (isWord && !capitalTells) {
    const hasPlaceNoun = lists().PLACE_NOUNS.has(after.key) || (entry.isListed && lists().LOCAL_NOUNS.has(after.key));
    const isCued = entry.trust === TRUST.plain ? hasCue(around, false) : hasPlaceNoun;
    return isCued && entry.trust >= TRUST.cued
      ? NEEDS.nothing
      : isCued || first < last || entry.isListed
        ? NEEDS.region
        : NEEDS.qualifier;
  }
  const isSpeltAsPlace = entry.isListed && ACCENTED.test(text.words[first].text);
  if (entry.trust === TRUST.plain || isSpeltAsPlace || isNamedAsSettlement(around)) return NEEDS.nothing;
  const isCued = hasCue(around, isWord && first === last);
  const isStruck = lists().DISASTERS.has(around.twoBefore.key) && lists().STRIKING_VERBS.has(around.before.key);
  if (isStruck && !isPossessive && !isWord && !entry.written && likeliest.population >= CITY_POPULATION)
    return NEEDS.nothing;
  if (entry.trust === TRUST.qualified) return isCued ? NEEDS.region : NEEDS.qualifier;
  if (isCued || (isWord && first < last && likeliest.population >= CITY_POPULATION)) return NEEDS.nothing;
  const uses = usesOf(entry.key);
  return !entry.isListed && (isWord || uses.given || uses.surname) ? NEEDS.region : NEEDS.country;
}

function needsOfAlias(around) {
  const { text, entry, first, last, before, after } = around;
  const { LANGUAGE_VERBS, NOT_NATIONAL, BEFORE_PRONOUN, FUNCTION_WORDS } = lists();
  if (!text.isEnglish && !lists().INTERNATIONAL_ALIASES.has(entry.key)) return DROP;
  // An amount in US$ or US-Dollar can be paid anywhere.
  if (text.gaps[last + 1][0] === '$' || (!text.isEnglish && text.words[last + 1]?.key === 'dollar')) return DROP;
  if (text.isAllCaps && first === last && usesOf(entry.key).word) {
    if (entry.key !== 'us' || BEFORE_PRONOUN.has(before.key)) return DROP;
  }
  if (!text.hasCapital && usesOf(entry.key).word) return DROP;
  if (usesOf(entry.key).surname && followsGivenName(around)) return DROP;
  if (after.isCapitalised && text.caseTells && lists().NAME_ENDINGS.has(after.key)) return DROP;
  const following = /^[ -]$/.test(text.gaps[last + 1]) ? (text.words[last + 1] ?? NO_WORD) : NO_WORD;
  if (entry.written !== entry.written.toUpperCase() && NOT_NATIONAL.has(following.key)) return DROP;
  if (text.caseTells && after.isCapitalised && lists().LANDSCAPE_NOUNS.has(after.key)) return DROP;
  // An Indian-American is an American.
  if (/^americans?$/.test(following.key)) return DROP;
  if (lists().LANGUAGES.has(entry.key) && lists().LANGUAGE_NOUNS.has(following.key)) return DROP;
  const endsPhrase = following === NO_WORD || FUNCTION_WORDS.has(after.key);
  if (lists().LANGUAGES.has(entry.key) && endsPhrase && LANGUAGE_VERBS.has(before.key)) return DROP;
  return entry.role === ROLE.sharedAlias ? NEEDS.country : NEEDS.nothing;
}

function needsOf(around) {
  const { role } = around.entry;
  if (role === ROLE.notPlace || around.entry.places().length === 0) return DROP;
  if (role === ROLE.hint) return NEEDS.nothing;
  return role === ROLE.name ? needsOfName(around) : needsOfAlias(around);
}

/** A state's abbreviation after a comma and a proper name: "Tupelo, Miss." or "Austin, TX". */
function stateAt({ words, starts, isAllCaps }, source, at) {
  if (!words[at].isCapitalised || !words[at - 1].isCapitalised) return null;
  const written = STATE_ABBREVIATION.exec(source.slice(starts[at], starts[at] + 8))?.[0] ?? '';
  const reference = townQualifiers().get(written);
  const isDotted = written.endsWith('.');
  if (!reference || (isAllCaps && !isDotted)) return null;
  // Two capitals are as often something else ("Jones, MD"), so they only qualify a town.
  const role = isDotted ? ROLE.name : ROLE.hint;
  const entry = { key: written, role, trust: TRUST.sure, isListed: true, places: () => [findPlace(reference)] };
  return createMention(entry, starts[at], starts[at] + written.length);
}

/** "Iran-backed" is a nationality in all but form, and the Moscow of "Moscow says" is a government. */
function isFigurative({ text, entry, last, before, after, isPossessive }) {
  const { ATTRIBUTIVES, CAPITALS, GOVERNMENT_VERBS, BEFORE_GOVERNMENT, LOCATIVES } = lists();
  if (text.gaps[last + 1] === '-') return ATTRIBUTIVES.has(text.words[last + 1]?.key);
  if (!CAPITALS.has(entry.key) || LOCATIVES.has(before.key)) return false;
  return (
    GOVERNMENT_VERBS.has(after.key) || BEFORE_GOVERNMENT.has(before.key) || (isPossessive && entry.key === 'washington')
  );
}

function toMention(around, needs) {
  const { text, entry, first, last, before, twoBefore, after } = around;
  const isDotted = text.gaps[last + 1][0] === '.' && (entry.written?.endsWith('.') || text.gaps[last] === '.');
  const end = text.starts[last] + text.words[last].text.length + (isDotted ? 1 : 0);
  const mention = createMention(entry, text.starts[first], end, needs);
  mention.isFigurative = isFigurative(around);
  // With its accent, San José is in Costa Rica.
  if (mention.places.length > 1 && ACCENTED.test(text.words[last].text)) {
    const spelt = mention.places.find((place) => place.name.endsWith(text.words[last].text));
    if (spelt?.prominence >= WELL_KNOWN - 1) mention.places = [...new Set([spelt, ...mention.places])];
  }
  const { REGION_NOUNS } = lists();
  if (REGION_NOUNS.has(after.key) || (before.key === 'of' && REGION_NOUNS.has(twoBefore.key))) {
    const regions = mention.places.filter(
      (place) => place.kind === 'region' && place.country === mention.places[0].country,
    );
    if (regions.length > 0) mention.places = regions;
  }
  return mention;
}

export function findLatinMentions(source) {
  const text = readLatinText(source);
  const matches = findLatinNames(text);
  detectLanguage(text, matches);
  const mentions = [];
  for (let at = 1; at < text.words.length; at++) {
    const state = text.gaps[at] === ', ' && stateAt(text, source, at);
    if (state) mentions.push(state);
  }
  const stateStarts = mentions.map((state) => state.start);
  for (let index = 0; index < matches.length; index++) {
    const around = surroundingsOf(text, matches, index);
    const needs = stateStarts.includes(text.starts[around.first]) ? DROP : needsOf(around);
    if (needs !== DROP) mentions.push(toMention(around, needs));
  }
  return mentions;
}
