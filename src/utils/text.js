import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Latin, common punctuation and Han: in text made only of these, one code unit is one character.
const MAY_COMBINE = /[^ -\u02ff\u2010-\u2027\u3000-\u3029\u4e00-\u9fff\uff01-\uff5e]/;

/** Cuts text to at most `limit` characters as a reader counts them, ellipsis included, never inside one. */
export function shorten(text, limit) {
  if (text.length <= limit) return text;
  if (!MAY_COMBINE.test(text.slice(0, limit + 1))) return `${text.slice(0, limit - 1).trimEnd()}…`;
  const characters = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === limit) return `${characters.slice(0, -1).join('').trimEnd()}…`;
    characters.push(character);
  }
  return text;
}

/**
 * Bounds what is stored, so it counts code units: one character as a reader counts it can be any size.
 * Cuts with an ellipsis, at a space if one is near, and never inside a surrogate pair.
 */
export function cutAtWord(text, maxLength) {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  const lastSpace = head.lastIndexOf(' ');
  return `${(lastSpace > maxLength - 20 ? head.slice(0, lastSpace) : head).trimEnd()}…`;
}
