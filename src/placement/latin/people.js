// Tells Paris Hilton and Michael Jordan from the places.
import { TRUST, WELL_KNOWN } from '../trust.js';
import { isPlaceNoun, isProperName, lists } from './surroundings.js';
import { usesOf } from './text.js';

const isLittleKnown = (entry) => !entry.isListed && entry.places()[0].prominence < WELL_KNOWN;

export function followsGivenName({ text, first, before, followsPlace }) {
  if (!before.isCapitalised || followsPlace) return false;
  // After a dot, only a middle initial: Michael B. Jordan.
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

function isFirstName({ text, entry, last, after, precedesPlace }) {
  const isOftenOne = lists().ALSO_FIRST_NAMES.has(entry.key);
  if (!isOftenOne && !usesOf(entry.key).given) return false;
  if (precedesPlace || !isProperName(text, after, last + 1) || isPlaceNoun(after)) return false;
  const { word, surname } = usesOf(after.key);
  return isOftenOne || entry.trust < TRUST.sure ? surname || (!word && after.text.length > 2) : surname && !word;
}

export function isPerson(around) {
  const { entry } = around;
  const canBeSurname =
    entry.trust < TRUST.sure ||
    isLittleKnown(entry) ||
    usesOf(entry.key).surname ||
    lists().ALSO_FIRST_NAMES.has(entry.key);
  return (canBeSurname && (followsTitle(around) || followsGivenName(around))) || isFirstName(around);
}

/** A weaker sign, for names that no list holds as a first name: "Tanga Sheri Moon". */
export function precedesPersonName({ text, entry, last, after, precedesPlace }) {
  if (!isLittleKnown(entry) || precedesPlace || !isProperName(text, after, last + 1)) return false;
  const { word, given, surname } = usesOf(after.key);
  return !word && (given || surname);
}
