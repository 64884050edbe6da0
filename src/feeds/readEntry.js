import { readDate } from './dates.js';
import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from './limits.js';
import { cleanLink, resolveLink } from './links.js';
import { firstValue } from './pieceParser.js';
import { plainHeadline, plainParagraphs, cutAtWord } from './plainText.js';

// Where each value may be, best first. "any:" is any prefix, for the extensions whose prefix varies (atom:, a10:).
const TITLE = ['title', 'dc:title', 'atom:title'];
const SUMMARY = [
  'description',
  'summary',
  'atom:summary',
  'dc:description',
  'any:encoded',
  'content',
  'itunes:summary',
];
const LINK = ['link', 'any:link'];
const PERMALINK = ['guid', 'id'];
const PUBLISHED = [
  'pubdate',
  'published',
  'issued',
  'any:published',
  'any:issued',
  'any:date',
  'date',
  'created',
  'any:created',
];
const UPDATED = ['updated', 'modified', 'any:updated', 'any:modified'];
const KEYS = new Set([...TITLE, ...SUMMARY, ...LINK, ...PERMALINK, ...PUBLISHED, ...UPDATED]);

const UNTITLED_LENGTH = 120;
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;
const KANA_OR_HANGUL = /[\u3040-\u30ff\uac00-\ud7af]/;

/** The key under which `readEntry` wants the field of this name, or null if it has no use for it. */
export function entryKey(name) {
  if (KEYS.has(name)) return name;
  const anyPrefix = name.includes(':') && `any${name.slice(name.indexOf(':'))}`;
  return KEYS.has(anyPrefix) ? anyPrefix : null;
}

/** The base for links inside an element with these attributes. */
export const baseWithin = (attributes, base) =>
  (attributes['xml:base'] && resolveLink(attributes['xml:base'], base)) || base;

export const readHeadline = ({ text, attributes }) =>
  cutAtWord(plainHeadline(text, { isLiteral: attributes.type === 'text' }), MAX_TITLE_LENGTH);

// Atom's content can also be a picture or a file in base64.
const readSummary = ({ text, attributes: { type = 'text' } }) =>
  /text|html/i.test(type) && cutAtWord(plainParagraphs(text), MAX_SUMMARY_LENGTH);

function readLink({ attributes, fields }, feedBase) {
  const base = baseWithin(attributes, feedBase);
  const alternate = (typePattern) => (field) => {
    const { rel, type = '', href } = field.attributes;
    if ((rel && !/\balternate\b/i.test(rel)) || !typePattern.test(type)) return null;
    return cleanLink(href ?? linkIn(field.text), baseWithin(field.attributes, base));
  };
  // A guid is often a bare id, so only one that says it is a link may be relative.
  const permalink = ({ text, attributes: { ispermalink: claim = '' } }) =>
    !/false/i.test(claim) && cleanLink(text, /true/i.test(claim) && text.includes('/') ? base : null);

  return (
    firstValue(fields, LINK, alternate(/^$|html/i)) ??
    firstValue(fields, PERMALINK, permalink) ??
    cleanLink(attributes['rdf:about']) ??
    firstValue(fields, LINK, alternate(/^/))
  );
}

// Some publishing systems put a whole anchor element inside <link>.
const linkIn = (text) => text.match(/^\s*<a\s[^<>]*?href="([^"]*)"/i)?.[1] ?? text;

// Many Chinese feeds declare no language, or leave their software's "en".
const looksChinese = (text) => CHINESE_CHARACTER.test(text) && !KANA_OR_HANGUL.test(text);

/** A parsed RSS item or Atom entry as an item, or null if it has no web link or nothing to show. */
export function readEntry(entry, { base, language }) {
  const url = readLink(entry, base);
  if (!url) return null;

  const { fields } = entry;
  const summary = firstValue(fields, SUMMARY, readSummary) ?? '';
  // RSS allows an item with a description and no title.
  const title = firstValue(fields, TITLE, readHeadline) ?? cutAtWord(summary.split('\n', 1)[0], UNTITLED_LENGTH);
  if (!title) return null;

  const isChinese = /^zh/i.test(language) || (!/^(?:ja|ko)/i.test(language) && looksChinese(title));
  const dateIn = (keys) => firstValue(fields, keys, ({ text }) => readDate(plainHeadline(text), { isChinese }));
  const updatedAt = dateIn(UPDATED);
  return { title, summary, url, publishedAt: dateIn(PUBLISHED) ?? updatedAt, updatedAt };
}
