import { decodeHTMLStrict } from 'entities/decode';

const words = (text) => new Set(text.split(' '));

const BLOCKS = words(
  'p br hr div li ul ol dl dd dt tr table blockquote pre figure figcaption section article header footer ' +
    'h1 h2 h3 h4 h5 h6',
);
const SPACED = words('td th img');
const INLINE = words('a b i u s em strong span font small big sub sup code center tbody wbr');

// An element that is never closed hides the rest, as in a browser. No pattern reads past the next "<" and then fails.
const HIDDEN = /<!--[^]*?(?:-->|$)|<(script|style|svg|iframe|noscript)(?=[\s>])[^<>]*(?<!\/)>[^]*?(?:<\/\1\s*>|$)/gi;
const MAY_HIDE = /<(?:[!?]|script|style|svg|iframe|noscript)/i;
const WRAPPERS = /<!\[CDATA\[|\]\]>|<[?!][a-z[][^<>]*>/gi;
const TAG = /<(\/?)([a-z][\w:-]*)(\s(?:=\s*"[^"<]*"|=\s*'[^'<]*'|[^<>=]|=(?!\s*(?:"[^"<]*"|'[^'<]*')))*|\/)?>/gi;
const CLOSING_TAG = /<\/([a-z][\w:-]*)/gi;
const CUT_OFF_TAG = /<[a-z][\w:-]*\s+[\w:-]+=[^<>]*$/i;
const SURELY_HTML = /<\/[a-z]+>|<br\s?\/?>|<img\s/i;

// Control characters, soft hyphens, zero-width spaces and byte-order marks.
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\ufeff\ufffe\uffff]/g;
// Most lines have nothing to tidy, and one test says so.
const UNTIDY = /[^!-~\xae-\u167f\u2010-\u2027\u3001-\ufefe\uff00-\ufffd ]| {2}/;
// Stands for a paragraph's end until spaces are tidied.
const BREAK = '\u2029';

/** Decodes XML's entities and HTML's. One without its semicolon is text, as in "R&D" or "?a=1&copy=2". */
export function decodeEntities(text) {
  if (!text.includes('&') || !text.includes(';')) return text;
  // HTML reads a reference to character 0 as U+FFFD, which would show.
  return decodeHTMLStrict(text.includes('0;') ? text.replace(/&#x?0+;/g, '') : text);
}

function withoutHidden(html, isHeadline, isClosed) {
  const whole = html.lastIndexOf('<') > html.lastIndexOf('>') ? html.replace(CUT_OFF_TAG, '') : html;
  if (!MAY_HIDE.test(whole)) return whole;
  return whole
    .replace(HIDDEN, (element, name) => (isHeadline && name && !isClosed(name.toLowerCase()) ? element : ''))
    .replace(WRAPPERS, '');
}

// News has angle brackets of its own ("<Parasite> wins", "a<b and c>d"), so a tag must show that it is one.
function stripTags(html, isHeadline) {
  if (!html.includes('<')) return html;
  let closed;
  const isClosed = (name) => {
    closed ??= new Set(Array.from(html.matchAll(CLOSING_TAG), (match) => match[1].toLowerCase()));
    return closed.has(name);
  };
  const isKnown = (name) =>
    name === 'br' || (!isHeadline && (BLOCKS.has(name) || SPACED.has(name) || INLINE.has(name)));

  return withoutHidden(html, isHeadline, isClosed).replace(TAG, (tag, slash, writtenName, attributes = '') => {
    const name = writtenName.toLowerCase();
    const isMarkup =
      slash ||
      attributes.includes('=') ||
      attributes.endsWith('/') ||
      (!attributes.trim() && isKnown(name)) ||
      isClosed(name);
    if (!isMarkup) return tag;
    if (BLOCKS.has(name)) return BREAK;
    return SPACED.has(name) ? ' ' : '';
  });
}

function htmlToText(html, isHeadline) {
  const stripped = stripTags(html, isHeadline);
  const text = decodeEntities(stripped);
  // Markup that shows only after decoding was escaped twice.
  const wasEscapedTwice = stripped === html && text !== html && SURELY_HTML.test(text);
  return decodeEntities(wasEscapedTwice ? stripTags(text, isHeadline) : text);
}

const tidyLine = (text) => (UNTIDY.test(text) ? text.replace(INVISIBLE, '').replace(/\s+/g, ' ') : text).trim();

/** A title as one line of plain text. With `isLiteral`, whatever looks like a tag is kept. */
export const plainHeadline = (html, { isLiteral = false } = {}) =>
  tidyLine(isLiteral ? decodeEntities(html) : htmlToText(html, true));

/** HTML as plain text, with a blank line between paragraphs. */
export const plainParagraphs = (html) =>
  htmlToText(html, false).split(BREAK).map(tidyLine).filter(Boolean).join('\n\n');
