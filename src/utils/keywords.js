import { scriptVariants } from './hanScript.js';

// Letters of scripts that put spaces between words. Han is not among them, so "NASA宣布" holds the word NASA.
const WORD_LETTER = '[0-9a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0370-\\u052f\\u1e00-\\u1eff]';
const IS_WORD_LETTER = new RegExp(WORD_LETTER, 'i');
const FULL_WIDTH_OFFSET = 0xfee0;
const LOOKALIKES = ["'‘’", '"“”', '-‐‑–'];

const withoutAccent = (character) => character.normalize('NFD')[0];

let accentedForms;
function accentedFormsOf(letter) {
  if (!accentedForms) {
    accentedForms = new Map();
    for (let code = 0xc0; code <= 0x24f; code += 1) {
      const accented = String.fromCharCode(code);
      const plain = withoutAccent(accented).toLowerCase();
      if (/[a-z]/.test(plain)) accentedForms.set(plain, (accentedForms.get(plain) ?? '') + accented);
    }
  }
  return accentedForms.get(letter) ?? '';
}

/** Every way that a feed may write what the reader typed as this character. */
function formsOf(character) {
  const plain = withoutAccent(character).toLowerCase();
  const lookalikes = LOOKALIKES.find((group) => group.includes(character));
  if (lookalikes) return lookalikes;
  if (plain > '~') return scriptVariants(character);
  return character + plain + accentedFormsOf(plain) + String.fromCharCode(plain.charCodeAt(0) + FULL_WIDTH_OFFSET);
}

function characterPattern(character) {
  if (character === ' ') return '\\s+';
  if (character.length > 1) return character;
  const forms = [...formsOf(character)].filter((form) => form.length === 1).join('');
  return `[${forms.replace(/[\\\]^-]/g, '\\$&')}]`;
}

const tidy = (text) => text.normalize('NFKC').replace(/\s+/g, ' ').trim();
const charactersOf = (text) => [...tidy(text)];

function wholeWordPattern(keyword) {
  const characters = charactersOf(keyword);
  const [first, ...rest] = characters.map(characterPattern);
  // The look back comes after the first letter, which lets the engine skip ahead to that letter.
  const start = IS_WORD_LETTER.test(characters[0]) ? `(?<!${WORD_LETTER}.)` : '';
  const end = IS_WORD_LETTER.test(characters[characters.length - 1]) ? `(?!${WORD_LETTER})` : '';
  return first + start + rest.join('') + end;
}

/** Splits a typed list at commas of either language, 、, semicolons and line breaks. */
export function parseKeywords(text) {
  const keywords = text.split(/[,，、;；\n]/).map(tidy);
  return [...new Set(keywords.filter(Boolean))];
}

/**
 * Returns a test for text that holds any of the keywords: whole words in English, substrings in Chinese, whatever the
 * case, accents or Chinese script. The variants go in the pattern, so that thousands of articles need no folding.
 */
export function matchAnyKeyword(keywords) {
  if (keywords.length === 0) return () => false;
  const pattern = new RegExp(keywords.map(wholeWordPattern).join('|'), 'i');
  return (text) => pattern.test(text);
}

/** One pattern for each word of a search query. They match parts of words too, since the reader is still typing. */
export function queryPatterns(query) {
  const terms = tidy(query).split(' ').filter(Boolean);
  return terms.map((term) => new RegExp(charactersOf(term).map(characterPattern).join(''), 'i'));
}
