// fast-xml-parser cannot pause and does not notice a cut-off document. So the feed is first cut into small pieces at
// its tags, which also checks that they nest and close, and the parser is then given one piece at a time.
import { Failure } from '../utils/Failure.js';
import { pace } from '../utils/pace.js';
import { MAX_DEPTH, MAX_FIELDS } from './limits.js';

// Nothing in it reads past the next "<" or without bound, so a step is always short.
const TAG =
  /<(\/?)([A-Za-z_][\w.:-]{0,99})((?=\s)[^<>"']{0,999}(?:(?:"[^"<]{0,9999}"|'[^'<]{0,9999}')[^<>"']{0,999}){0,99}|\/)?>/y;
const UNPARSED_SECTIONS = [
  { opener: '<![CDATA[', closer: ']]>' },
  { opener: '<!--', closer: '-->' },
];
const STEPS_BETWEEN_PAUSES = 250;

// HTML that publishers paste in unescaped often leaves these open.
const NEVER_NESTED = new Set('br hr img p li dd dt tr td th meta input param embed wbr'.split(' '));

function describeTag(written) {
  const name = written.toLowerCase();
  const prefix = name.slice(0, name.indexOf(':') + 1);
  return {
    name,
    prefix,
    localName: name.slice(prefix.length),
    closer: `</${written}>`,
    isNeverNested: NEVER_NESTED.has(name),
  };
}

function roleOf(parentRole, { localName }) {
  if (parentRole === 'entry') return 'field';
  if (parentRole === 'field' || parentRole === 'other') return 'other';
  if (!parentRole) return ['rss', 'rdf', 'feed'].includes(localName) ? 'channel' : 'other';
  if (localName === 'item' || localName === 'entry') return 'entry';
  return localName === 'channel' || localName === 'items' ? 'channel' : 'field';
}

class Outline {
  constructor(text) {
    this.text = text;
    this.tags = new Map();
    this.open = [];
    this.prolog = null;
    this.channels = [];
    this.entries = [];
    this.isComplete = false;
  }

  /** Takes in whatever starts at the "<" at `start`, and returns where to look next. */
  step(start) {
    const { text, open } = this;
    if (text[start + 1] === '!') return this.skipUnparsed(start);

    // Half of all tags just close the element before them, and need no pattern.
    const expected = text[start + 1] === '/' && open[open.length - 1]?.tag.closer;
    if (expected && text.slice(start, start + expected.length) === expected) {
      this.leaveInnermost(start);
      return start + expected.length;
    }

    TAG.lastIndex = start;
    const match = TAG.exec(text);
    if (!match) return start + 1;
    const tag = this.tagNamed(match[2]);
    const attributes = match[3] ?? '';
    const end = TAG.lastIndex;
    if (tag.isNeverNested) return end;
    if (match[1]) {
      this.leave(tag, start);
    } else if (attributes[attributes.length - 1] === '/') {
      this.enter(tag, attributes.slice(0, -1), start, end);
      this.leaveInnermost(end);
    } else {
      this.enter(tag, attributes, start, end);
    }
    return end;
  }

  tagNamed(written) {
    let tag = this.tags.get(written);
    if (!tag) {
      tag = describeTag(written);
      this.tags.set(written, tag);
    }
    return tag;
  }

  skipUnparsed(start) {
    const section = UNPARSED_SECTIONS.find(({ opener }) => this.text.startsWith(opener, start));
    if (!section) return start + 1;
    const end = this.text.indexOf(section.closer, start + section.opener.length);
    return end < 0 ? this.text.length : end;
  }

  enter(tag, attributes, tagStart, contentStart) {
    const parent = this.open[this.open.length - 1];
    if (!parent && tag.name === 'html') throw new Failure('notFeed');
    if (this.open.length >= MAX_DEPTH) throw new Failure('tooDeep');

    const role = roleOf(parent?.role, tag);
    const element = { role, tag, attributes, contentStart, content: '', fields: null };
    if (role === 'channel' || role === 'entry') {
      this.prolog ??= this.text.slice(0, tagStart);
      element.fields = [];
      (role === 'entry' ? this.entries : this.channels).push(element);
    } else if (role === 'field' && parent.fields.length < MAX_FIELDS) {
      parent.fields.push(element);
    }
    this.open.push(element);
  }

  leave({ name }, contentEnd) {
    let depth = this.open.length - 1;
    while (depth >= 0 && this.open[depth].tag.name !== name) depth -= 1;
    if (depth < 0) return;

    // Loose HTML inside a field ends with the field. The feed's own elements must each be closed.
    while (this.open.length > depth + 1) {
      if (this.open.pop().role !== 'other') throw new Failure('brokenFeed');
    }
    this.leaveInnermost(contentEnd);
  }

  leaveInnermost(contentEnd) {
    const element = this.open.pop();
    if (element.role === 'field') element.content = this.text.slice(element.contentStart, contentEnd);
    this.isComplete = this.open.length === 0 && element.role === 'channel';
  }
}

/**
 * Cuts a feed into `{ prolog, channels, entries }`. The channels are the root and what wraps the entries. Each channel
 * and entry is `{ tag, attributes, fields }` and each field is `{ tag, attributes, content }`, all still as XML text.
 * Stray output before or after the root element, such as a server's warning, is passed over.
 */
export async function splitFeed(text) {
  // JSON can quote a whole feed.
  if (/^\s*[{[]/.test(text.slice(0, 100))) throw new Failure('notFeed');

  const outline = new Outline(text);
  let steps = 0;
  for (let at = text.indexOf('<'); at >= 0 && !outline.isComplete; at = text.indexOf('<', outline.step(at))) {
    steps += 1;
    if (steps % STEPS_BETWEEN_PAUSES === 0) await pace();
  }

  const { prolog, channels, entries, isComplete } = outline;
  if (!isComplete) throw new Failure(prolog === null ? 'notFeed' : 'brokenFeed');
  return { prolog, channels, entries };
}
