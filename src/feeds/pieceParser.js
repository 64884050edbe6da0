import { XMLParser } from 'fast-xml-parser';
import { Failure } from '../utils/Failure.js';
import { ungarble } from './garbledText.js';
import { MAX_ENTRY_LENGTH, MAX_FIELD_LENGTH } from './limits.js';
import { decodeEntities } from './plainText.js';

const SECTION_OR_BRACKET = /<!\[CDATA\[([^]*?)(?:\]\]>|$)|<!--[^]*?(?:-->|$)|</g;
const IS_XHTML = /\btype\s*=\s*["'][^"']{0,20}xhtml/;

// Markup in a field becomes text, so that raw, escaped and CDATA HTML all reach the reader as the same HTML source.
function flatContent({ attributes, content }) {
  const head = content.slice(0, MAX_FIELD_LENGTH);
  const source = attributes && IS_XHTML.test(attributes) ? head.replace(/&/g, '&amp;') : head;
  return source.replace(SECTION_OR_BRACKET, (found, cdata) => {
    if (found === '<') return '&lt;';
    return cdata ? `<![CDATA[${cdata}]]>` : '';
  });
}

// A field in the piece's own namespace goes by its bare name. Others keep their prefix, so media:title is no title.
function pieceXml(piece, keyOf) {
  const ownPrefix = piece.name.slice(0, piece.name.indexOf(':') + 1);
  let xml = piece.attributes.length > MAX_FIELD_LENGTH ? '<piece>' : `<piece${piece.attributes}>`;
  for (const field of piece.fields) {
    const key = keyOf(field.name.startsWith(ownPrefix) ? field.name.slice(ownPrefix.length) : field.name);
    const length = field.attributes.length + Math.min(field.content.length, MAX_FIELD_LENGTH);
    if (!key || xml.length + length > MAX_ENTRY_LENGTH) continue;
    xml += `<${key}${field.attributes}>${flatContent(field)}</${key}>`;
  }
  return `${xml}</piece>`;
}

function toElement(node, name) {
  const attributes = {};
  for (const [key, value] of Object.entries(node[':@'] ?? {})) attributes[key.slice(1).toLowerCase()] = value;
  return { attributes, children: node[name] };
}

/**
 * Returns `parse(piece, keyOf)` for the channels and entries from `splitFeed`. It gives `{ attributes, fields }`, where
 * each field is `{ key, attributes, text }`. `keyOf(name)` names the fields to parse, and the others are skipped.
 */
export function pieceParser(expandDeclared) {
  const ignore = () => {};
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    parseTagValue: false,
    trimValues: false,
    jPath: false,
    entityDecoder: {
      decode: (text) => decodeEntities(expandDeclared(text).slice(0, MAX_ENTRY_LENGTH)),
      reset: ignore,
      setXmlVersion: ignore,
      addInputEntities: ignore,
      setExternalEntities: ignore,
    },
  });

  function parseXml(xml) {
    try {
      return parser.parse(xml)[0];
    } catch (error) {
      throw error instanceof Failure ? error : new Failure('brokenFeed');
    }
  }

  return (piece, keyOf) => {
    const root = toElement(parseXml(pieceXml(piece, keyOf)), 'piece');
    const fields = root.children.map((node) => {
      const [key] = Object.keys(node);
      const { attributes, children } = toElement(node, key);
      return { key, attributes, text: ungarble(children.map((child) => child['#text']).join('')) };
    });
    return { attributes: root.attributes, fields };
  };
}

/** The first value that `read(field)` gives, trying the fields in the order of `keys`. Null if there is none. */
export function firstValue(fields, keys, read) {
  for (const key of keys) {
    for (const field of fields) {
      const value = field.key === key && read(field);
      if (value) return value;
    }
  }
  return null;
}
