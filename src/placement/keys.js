// Lookup keys. The build and the app both fold names here, so their keys agree.
import { hasHan, toSimplified } from '../utils/hanScript.js';

export const LATIN_WORD = /[A-Za-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0300-\u036f\u1e00-\u1eff]+/g;
export const WORD_JOINER = '-';

const ONE_PLAIN_WORD = /^[A-Za-z]+$/;
const NOT_ASCII = /[^\x00-\x7f]/;
const UNDECOMPOSED = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th', ħ: 'h', ə: 'a' };
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Lower case, without accents. */
export function foldWord(word) {
  const lower = word.toLowerCase();
  if (!NOT_ASCII.test(lower)) return SHORT_FORMS.get(lower) ?? lower;
  return lower.normalize('NFD').replace(/[^\x00-\x7f]/g, (char) => UNDECOMPOSED[char] ?? '');
}

/** "Port-au-Prince" and "PORT AU PRINCE" give the same key. */
export const latinKey = (name) =>
  ONE_PLAIN_WORD.test(name) ? foldWord(name) : (name.match(LATIN_WORD) ?? []).map(foldWord).join(WORD_JOINER);

export const nameKey = (name) => (hasHan(name) ? toSimplified(name) : latinKey(name));

export const isCountyKey = (key) => key.endsWith('-county');
