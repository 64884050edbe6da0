// Finds the mentions in Latin-script text.
import { createMention, NEEDS } from '../mention.js';
import { ROLE, townQualifiers } from '../overlay.js';
import { findPlace } from '../places.js';
import { TRUST } from '../trust.js';
import { needsOfAlias } from './aliases.js';
import { findLatinNames } from './matches.js';
import { needsOfName } from './names.js';
import { ACCENTED, lists, surroundingsOf } from './surroundings.js';
import { markIfForeign, readLatinText } from './text.js';

const STATE_ABBREVIATION = /^(?:(?:[A-Z][a-z]*\.){1,2}|[A-Z]{2}\b)/;
const LONGEST_STATE_ABBREVIATION = 8;
const KNOWN_BY_ITS_ACCENT = 6.6;

function needsOf(around) {
  const { role } = around.entry;
  if (role === ROLE.notPlace || around.entry.places().length === 0) return NEEDS.never;
  if (role === ROLE.hint) return NEEDS.nothing;
  return role === ROLE.name ? needsOfName(around) : needsOfAlias(around);
}

/** A state's abbreviation after a comma and a proper name: "Tupelo, Miss." or "Austin, TX". */
function stateAt({ words, starts, isAllCaps }, source, at) {
  if (!words[at].isCapitalised || !words[at - 1].isCapitalised) return null;
  const written = STATE_ABBREVIATION.exec(source.slice(starts[at], starts[at] + LONGEST_STATE_ABBREVIATION))?.[0] ?? '';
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
  if (isPossessive) return entry.key === 'washington';
  return GOVERNMENT_VERBS.has(after.key) || BEFORE_GOVERNMENT.has(before.key);
}

/** With its accent, San José is in Costa Rica; with "region" after it, Kharkiv is not the city. */
function placesAsWritten({ text, entry, last, before, twoBefore, after }) {
  let places = entry.places();
  if (places.length === 1) return places;
  const word = text.words[last].text;
  const spelt = ACCENTED.test(word) && places.find((place) => place.kind === 'city' && place.name.endsWith(word));
  if (spelt?.prominence >= KNOWN_BY_ITS_ACCENT) places = [...new Set([spelt, ...places])];
  const { REGION_NOUNS } = lists();
  if (!REGION_NOUNS.has(after.key) && !(before.key === 'of' && REGION_NOUNS.has(twoBefore.key))) return places;
  const regions = places.filter((place) => place.kind === 'region' && place.country === places[0].country);
  return regions.length > 0 ? regions : places;
}

function toMention(around, needs) {
  const { text, entry, first, last } = around;
  const isDotted = text.gaps[last + 1][0] === '.' && (entry.written?.endsWith('.') || text.gaps[last] === '.');
  const end = text.starts[last] + text.words[last].text.length + (isDotted ? 1 : 0);
  const mention = createMention(entry, text.starts[first], end, needs);
  mention.isFigurative = isFigurative(around);
  mention.places = placesAsWritten(around);
  return mention;
}

export function findLatinMentions(source) {
  const text = readLatinText(source);
  const matches = findLatinNames(text);
  markIfForeign(text, matches);
  const mentions = [];
  for (let at = 1; at < text.words.length; at++) {
    const state = text.gaps[at] === ', ' && stateAt(text, source, at);
    if (state) mentions.push(state);
  }
  const stateStarts = mentions.map((state) => state.start);
  for (let index = 0; index < matches.length; index++) {
    const around = surroundingsOf(text, matches, index);
    const needs = stateStarts.includes(text.starts[around.first]) ? NEEDS.never : needsOf(around);
    if (needs !== NEEDS.never) mentions.push(toMention(around, needs));
  }
  return mentions;
}
