// Judges an alias by the words around it: "French" may be a language, a dish or a surname, and "US" a pronoun.
import { NEEDS } from '../mention.js';
import { ROLE } from '../overlay.js';
import { followsGivenName } from './people.js';
import { lists, NO_WORD } from './surroundings.js';
import { usesOf } from './text.js';

/** Without the help of letter case, ICE is ice, and US is the country only where it cannot be an object. */
function isOrdinaryWord({ text, entry, first, last, before }) {
  if (text.hasCapital && !(text.isAllCaps && first === last)) return false;
  if (!usesOf(entry.key).word) return false;
  return !text.hasCapital || entry.key !== 'us' || lists().BEFORE_PRONOUN.has(before.key);
}

function isLanguage({ entry, before, after }, following) {
  const { LANGUAGES, LANGUAGE_NOUNS, LANGUAGE_VERBS, FUNCTION_WORDS } = lists();
  if (!LANGUAGES.has(entry.key)) return false;
  const endsPhrase = following === NO_WORD || FUNCTION_WORDS.has(after.key);
  return LANGUAGE_NOUNS.has(following.key) || (endsPhrase && LANGUAGE_VERBS.has(before.key));
}

function isInOtherName(around) {
  const { text, entry, after } = around;
  if (usesOf(entry.key).surname && followsGivenName(around)) return true;
  if (!after.isCapitalised || !text.caseTells) return false;
  return lists().NAME_ENDINGS.has(after.key) || lists().LANDSCAPE_NOUNS.has(after.key);
}

// An amount in US$ or US-Dollar can be paid anywhere.
const isCurrency = ({ text, last }) =>
  text.gaps[last + 1][0] === '$' || (!text.isEnglish && text.words[last + 1]?.key === 'dollar');

export function needsOfAlias(around) {
  const { text, entry, last } = around;
  const following = /^[ -]$/.test(text.gaps[last + 1]) ? (text.words[last + 1] ?? NO_WORD) : NO_WORD;
  const isForeignWord = !text.isEnglish && !lists().INTERNATIONAL_ALIASES.has(entry.key);
  const isDishOrBreed = lists().NOT_NATIONAL.has(following.key) && entry.written !== entry.written.toUpperCase();
  // An Indian-American is an American.
  const isAncestry = following.key === 'american' || following.key === 'americans';
  if (isForeignWord || isDishOrBreed || isAncestry || isCurrency(around)) return NEEDS.never;
  if (isOrdinaryWord(around) || isLanguage(around, following) || isInOtherName(around)) return NEEDS.never;
  return entry.role === ROLE.sharedAlias ? NEEDS.country : NEEDS.nothing;
}
