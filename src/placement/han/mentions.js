// Finds Chinese names, and judges each by the characters around it.
import * as CONTEXT from '../../data/placement/chineseContext.js';
import { toSimplified } from '../../utils/hanScript.js';
import { findHanAbbreviations } from './abbreviations.js';
import { cutAround } from './boundaries.js';
import { hanNameStarts, pairSlot, stepThroughHanNames } from '../lexicon.js';
import { listOf } from '../lists.js';
import { lazy } from '../memoize.js';
import { createMention, NEEDS } from '../mention.js';
import { ROLE } from '../overlay.js';
import { TRUST, WELL_KNOWN } from '../trust.js';

const NATIVE_NAMES = new Set(['CN', 'TW', 'HK', 'MO', 'JP', 'KR', 'KP']);
const NAME_DOT = /[·•‧・．]/;
const WEIGHT_BY_TRUST = [5, 7, 10, 13];
const KNOWN = 6.3;
const LONGEST_CUE = 4;
const STREET = /^[东西南北中]?[一二三四五]?(?:路(?![线透段面上过况易人])|大道|大街|街(?![头道区坊]))/;

const context = lazy(() => {
  const anyOf = (text) => `(?:${listOf(text).join('|')})`;
  const characters = (text) => new Set(text.replace(/\s/g, ''));
  return {
    borrowing: new RegExp(`^${anyOf(CONTEXT.NAME_ENDINGS)}`),
    cueAfter: new RegExp(`^${anyOf(CONTEXT.CUES_AFTER)}`),
    cueBefore: new RegExp(`${anyOf(CONTEXT.CUES_BEFORE)}$`),
    nationality: new RegExp(`^${anyOf(CONTEXT.NATIONALITY_NOUNS)}`),
    governmentVerb: new RegExp(`^${anyOf(CONTEXT.GOVERNMENT_VERBS)}`),
    beforeGovernment: new RegExp(`${anyOf(CONTEXT.BEFORE_GOVERNMENT)}$`),
    capitals: new Set(listOf(CONTEXT.CAPITALS)),
    transliteration: characters(CONTEXT.TRANSLITERATION_CHARACTERS),
    surnames: characters(CONTEXT.SURNAMES),
  };
});

function isInWorkTitle(text, at) {
  const opening = text.lastIndexOf('《', at);
  return opening >= 0 && text.indexOf('》', opening) > at;
}

function isPartOfPersonName(text, { entry, start, end, cut }) {
  const { transliteration, surnames } = context();
  const { country, kind, prominence } = entry.places()[0];
  const isLong = end - start > 2;
  const runsOn = cut.isLoneAfter && transliteration.has(text[end]);
  if (NATIVE_NAMES.has(country)) {
    if (isLong || kind === 'country') return false;
    return (cut.isLoneBefore && surnames.has(text[start - 1])) || (runsOn && prominence < WELL_KNOWN);
  }
  if (kind === 'country' && (isLong || text[end - 1] === '国')) return false;
  if (NAME_DOT.test(text[start - 1] ?? '') || NAME_DOT.test(text[end] ?? '')) return true;
  if (entry.trust === TRUST.sure && end - start > 3) return false;
  return runsOn || (cut.isLoneBefore && transliteration.has(text[start - 1]));
}

function needsOfDoubtfulName(text, { entry, start, end }) {
  const { cueAfter, cueBefore } = context();
  const { country, prominence } = entry.places()[0];
  const length = end - start;
  const isCued =
    cueAfter.test(text.slice(end, end + LONGEST_CUE)) ||
    cueBefore.test(text.slice(Math.max(0, start - LONGEST_CUE), start)) ||
    // 在 comes before any noun, so it settles only a famous foreign name: 在汉堡, but not 在朝阳下.
    (text[start - 1] === '在' && country !== 'CN' && prominence >= WELL_KNOWN);
  if (entry.trust === TRUST.qualified) {
    if (isCued) return length > 2 && !NATIVE_NAMES.has(country) ? NEEDS.country : NEEDS.region;
    return length > 2 ? NEEDS.region : NEEDS.qualifier;
  }
  const isKnown = entry.isListed || prominence >= KNOWN;
  if (isCued) return length > 2 || isKnown ? NEEDS.nothing : NEEDS.country;
  // Naming China says little about whether 大同 is the city, but naming Japan does about 秋田.
  return isKnown && country !== 'CN' ? NEEDS.country : NEEDS.region;
}

function needsOf(text, match) {
  const { entry, start, end } = match;
  if (entry.role === ROLE.notPlace || entry.places().length === 0) return NEEDS.never;
  if (entry.role === ROLE.hint) return NEEDS.nothing;
  const after = text.slice(end, end + 2 * LONGEST_CUE);
  if (isInWorkTitle(text, start) || context().borrowing.test(after)) return NEEDS.never;
  if (entry.role !== ROLE.name) return entry.role === ROLE.sharedAlias ? NEEDS.country : NEEDS.nothing;
  const { country, kind } = entry.places()[0];
  if (NATIVE_NAMES.has(country) && kind !== 'country' && STREET.test(after)) return NEEDS.never;
  if (isPartOfPersonName(text, match)) return NEEDS.never;
  return entry.trust >= TRUST.plain ? NEEDS.nothing : needsOfDoubtfulName(text, match);
}

/** Chinese has no separate demonyms: 中国公民 is "Chinese citizen". The 北京 of 北京警告 is a government. */
function isFigurative(text, { entry, start, end }) {
  const { nationality, capitals, governmentVerb, beforeGovernment, cueBefore } = context();
  const before = text.slice(Math.max(0, start - LONGEST_CUE), start);
  const after = text.slice(end, end + LONGEST_CUE);
  if (before.endsWith('在') || cueBefore.test(before)) return false;
  if (capitals.has(entry.key)) return governmentVerb.test(after) || beforeGovernment.test(before);
  return entry.places()[0].kind === 'country' && (nationality.test(after) || before.endsWith('亲'));
}

/** The longest entry at `start` that is not cut through by ordinary words. */
function longestMatchAt(text, start) {
  const found = [];
  let node = null;
  for (let at = start; at < text.length && node?.continues !== false; at++) {
    node = stepThroughHanNames(node, text.charCodeAt(at));
    if (node.value) found.push(node.value);
  }
  while (found.length > 0) {
    const entry = found.pop();
    const end = start + entry.key.length;
    // A doubtful long form, such as 南京西, must not hide a trusted short one.
    if (entry.trust < TRUST.plain && found.some((shorter) => shorter.trust === TRUST.sure) && entry.key.length < 4)
      continue;
    const cut = cutAround(text, start, end, WEIGHT_BY_TRUST[entry.trust] + 2 * (entry.key.length - 2));
    if (cut) return { entry, start, end, cut };
  }
  return null;
}

/** 在京 stands for Beijing, but not in 在京都. */
function endsInsideName(text, { entry, end }) {
  if (entry.role !== ROLE.alias) return false;
  const next = longestMatchAt(text, end - 1)?.entry;
  return next?.role === ROLE.name && next.trust >= TRUST.plain;
}

export function findHanMentions(source) {
  const text = toSimplified(source);
  const starts = hanNameStarts();
  const mentions = [];
  let unmatched = '';
  for (let at = 0; at < text.length - 1; at++) {
    if (starts[pairSlot(text.charCodeAt(at), text.charCodeAt(at + 1))] === 0) continue;
    const match = longestMatchAt(text, at);
    if (!match || endsInsideName(text, match)) continue;
    const needs = needsOf(text, match);
    if (needs !== NEEDS.never) {
      const mention = createMention(match.entry, at, match.end, needs);
      mention.isFigurative = isFigurative(text, match);
      mentions.push(mention);
    }
    // A name that probably is none must not hide what overlaps it.
    if (match.entry.trust === TRUST.qualified) continue;
    unmatched += text.slice(unmatched.length, at) + ' '.repeat(match.end - at);
    at = match.end - 1;
  }
  const isInName = ({ start, end }) =>
    NAME_DOT.test(text[start - 1] ?? '') ||
    (context().transliteration.has(text[end]) && cutAround(text, end, end + 1, 0) !== null);
  const abbreviations = findHanAbbreviations(text, unmatched + text.slice(unmatched.length));
  return [...mentions, ...abbreviations.filter((short) => !isInName(short) && !isInWorkTitle(text, short.start))];
}
