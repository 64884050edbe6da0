// Finds the longest known name at each point of Latin-script text.
import { WORD_JOINER } from '../keys.js';
import { lookUpLatin } from '../lexicon.js';
import { ROLE } from '../overlay.js';

const GAP_WITHIN_NAME = /^(?:\s{1,2}|[-‐‑–'’‘ʻ`]|\. ?| [&-] |['’] | \()$/;
const INITIALS = /^[A-Z0-9. ]+$/;

function isWrittenAs({ role, written }, text, first, last) {
  if (role === ROLE.notPlace) return true;
  if (written?.endsWith('.') && text.gaps[last + 1][0] !== '.' && first === last) return false;
  if (written && INITIALS.test(written)) return text.words[first].isAllCaps && text.words[last].isAllCaps;
  if (role !== ROLE.name && written[0] === written[0].toLowerCase()) return true;
  // Xi'an and "Trump administration" end in lower case.
  const mayEndLower = first < last && (/^['’‘ʻ-]$/.test(text.gaps[last]) || written?.endsWith(text.words[last].text));
  if (mayEndLower && text.words[first].isCapitalised) return true;
  return !text.hasCapital || (!text.words[last].isLower && (first < last || text.words[first].isCapitalised));
}

function longestMatchAt(text, first) {
  const { words, gaps } = text;
  let match = null;
  let key = words[first].key;
  for (let last = first; ; last++) {
    const { value: entry, continues } = lookUpLatin(key);
    if (entry && isWrittenAs(entry, text, first, last)) match = { entry, first, last };
    if (!continues || last + 1 === words.length) return match;
    if (gaps[last + 1] !== ' ' && !GAP_WITHIN_NAME.test(gaps[last + 1])) return match;
    key += WORD_JOINER + words[last + 1].key;
  }
}

/** Each match has its `entry` and the indexes of its `first` and `last` words. */
export function findLatinNames(text) {
  const matches = [];
  for (let at = 0; at < text.words.length; at++) {
    const { isCapitalised, startsListedPhrase } = text.words[at];
    if (!isCapitalised && text.hasCapital && !startsListedPhrase) continue;
    const match = longestMatchAt(text, at);
    if (!match || (!isCapitalised && text.hasCapital && !match.entry.written)) continue;
    matches.push(match);
    at = match.last;
  }
  return matches;
}
