import { XMLParser } from 'fast-xml-parser';
import { Failure } from '../utils/Failure.js';
import { ungarble } from './garbledText.js';
import { MAX_ENTRY_LENGTH, MAX_FIELD_LENGTH } from './limits.js';
import { decodeEntities } from './plainText.js';

const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';
const SECTION_OR_BRACKET = /<!\[CDATA\[([^]*?)(?:\]\]>|$)|<!--[^]*?(?:-->|$)|</g;
const NO_ATTRIBUTES = Object.freeze({});

// Every field goes in as a stop node named "f". The parser then copies its text whole and not letter by letter, and a
// field's own name, which could be "constructor", is never used as a property.
const parser = new XMLParser({
  preserveOrder: true,
  stopNodes: ['f'],
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  trimValues: false,
  jPath: false,
  processEntities: false,
  // Without one, the parser builds its own entity tables on every call.
  entityDecoder: { reset() {} },
});

const isOneSection = (xml) => xml.startsWith(CDATA_START) && xml.indexOf(CDATA_END) === xml.length - CDATA_END.length;

// Makes a field well-formed whatever it holds: loose HTML and stray "<" are escaped, and a cut CDATA section is closed.
function wellFormed(content) {
  const xml = content.slice(0, MAX_FIELD_LENGTH).trim();
  if (!xml.includes('<') || isOneSection(xml)) return xml;
  return xml.replace(SECTION_OR_BRACKET, (found, cdata) => {
    if (found === '<') return '&lt;';
    return cdata ? CDATA_START + cdata + CDATA_END : '';
  });
}

// In XHTML the tags are already markup, so "&lt;" must outlast one more decoding than they do.
const protectXhtml = ({ attributes, content }) =>
  attributes.includes('xhtml') && content.includes('<') && !content.includes(CDATA_START)
    ? content.slice(0, MAX_FIELD_LENGTH).replace(/&/g, '&amp;')
    : content;

function wantedFields(piece, keyOf) {
  const keys = [];
  let xml = '';
  for (const field of piece.fields) {
    // A field in the piece's own namespace goes by its bare name. Others keep their prefix, so media:title is no title.
    const { name, prefix, localName } = field.tag;
    const key = keyOf(prefix === piece.tag.prefix ? localName : name);
    if (!key) continue;
    const length = field.attributes.length + Math.min(field.content.length, MAX_FIELD_LENGTH);
    if (xml.length + length > MAX_ENTRY_LENGTH) continue;
    keys.push(key);
    xml += `<f${field.attributes}>${wellFormed(protectXhtml(field))}</f>`;
  }
  return { keys, xml };
}

function parseXml(xml) {
  try {
    return parser.parse(xml);
  } catch {
    throw new Failure('brokenFeed');
  }
}

function attributesOf(node, decode) {
  const parsed = node?.[':@'];
  if (!parsed) return NO_ATTRIBUTES;
  const attributes = {};
  for (const name of Object.keys(parsed)) attributes[name.slice(1).toLowerCase()] = decode(parsed[name]);
  return attributes;
}

class Field {
  constructor(key, node, decode) {
    this.key = key;
    this.attributes = attributesOf(node, decode);
    this.xml = node.f[0]['#text'];
    this.decode = decode;
  }

  /** Raw, escaped and CDATA HTML all come out as the same HTML source. Only fields that get used pay for this. */
  get text() {
    const { xml, decode } = this;
    let text = '';
    let from = 0;
    for (let start = xml.indexOf(CDATA_START); start >= 0; start = xml.indexOf(CDATA_START, from)) {
      const end = xml.indexOf(CDATA_END, start);
      text += decode(xml.slice(from, start)) + xml.slice(start + CDATA_START.length, end);
      from = end + CDATA_END.length;
    }
    text += decode(xml.slice(from));
    return ungarble(text);
  }
}

/**
 * Returns `parse(piece, keyOf)` for the channels and entries from `splitFeed`. It gives `{ attributes, fields }`, where
 * each field has `key`, `attributes` and `text`. `keyOf(name)` names the fields to parse, and the others are skipped.
 */
export function pieceParser(expandDeclared) {
  const decode = (text) => decodeEntities(expandDeclared(text).slice(0, MAX_FIELD_LENGTH));
  return (piece, keyOf) => {
    const { keys, xml } = wantedFields(piece, keyOf);
    const hasAttributes = piece.attributes !== '' && piece.attributes.length <= MAX_FIELD_LENGTH;
    const nodes = parseXml(hasAttributes ? `${xml}<f${piece.attributes}/>` : xml);
    return {
      attributes: attributesOf(nodes[keys.length], decode),
      fields: keys.map((key, index) => new Field(key, nodes[index], decode)),
    };
  };
}

/** The first value that `read(field)` gives, trying the fields in the order of `keys`. Null if there is none. */
export function firstValue(fields, keys, read) {
  let best = null;
  let bestRank = keys.length;
  for (const field of fields) {
    const rank = keys.indexOf(field.key);
    const value = rank >= 0 && rank < bestRank && read(field);
    if (value) {
      best = value;
      bestRank = rank;
    }
  }
  return best;
}
