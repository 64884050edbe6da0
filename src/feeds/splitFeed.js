// fast-xml-parser cannot pause and does not notice a cut-off document. So the feed is first cut into small pieces at
// its tags, which also checks that they nest and close, and the parser is then given one piece at a time.
import { Failure } from '../utils/Failure.js';
import { pace } from '../utils/pace.js';
import { MAX_DEPTH } from './limits.js';

const TAG = /<(\/?)([A-Za-z_][\w.:-]{0,99})(\s(?:[^<>"']|"[^"<]*"|'[^'<]*'){0,2000}|\/)?>/y;
const UNPARSED_SECTIONS = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
];
const STEPS_BETWEEN_PAUSES = 250;

// HTML that publishers paste in unescaped often leaves these open.
const NEVER_NESTED = new Set('br hr img p li dd dt tr td th meta input param embed wbr'.split(' '));

// What an element is, by what its parent is and its name without a prefix.
const CHANNEL_CHILDREN = { channel: 'channel', items: 'channel', item: 'entry', entry: 'entry' };
function roleOf(parentRole, localName) {
  switch (parentRole) {
    case undefined:
      return ['rss', 'rdf', 'feed'].includes(localName) ? 'channel' : 'other';
    case 'channel':
      return Object.hasOwn(CHANNEL_CHILDREN, localName) ? CHANNEL_CHILDREN[localName] : 'field';
    case 'entry':
      return 'field';
    default:
      return 'other';
  }
}

class Outline {
  constructor(text) {
    this.text = text;
    this.open = [];
    this.prolog = null;
    this.channels = [];
    this.entries = [];
    this.isComplete = false;
  }

  /** Takes in whatever starts at the "<" at `start`, and returns where to look next. */
  step(start) {
    TAG.lastIndex = start;
    const tag = TAG.exec(this.text);
    if (!tag) return this.skipUnparsed(start);

    const name = tag[2].toLowerCase();
    const attributes = tag[3] ?? '';
    const end = start + tag[0].length;
    if (NEVER_NESTED.has(name)) return end;
    if (tag[1]) {
      this.leave(name, start);
    } else if (attributes.endsWith('/')) {
      this.enter(name, attributes.slice(0, -1), start, end);
      this.leave(name, end);
    } else {
      this.enter(name, attributes, start, end);
    }
    return end;
  }

  skipUnparsed(start) {
    const section = UNPARSED_SECTIONS.find(([opener]) => this.text.startsWith(opener, start));
    if (!section) return start + 1;
    const end = this.text.indexOf(section[1], start + section[0].length);
    return end < 0 ? this.text.length : end;
  }

  enter(name, attributes, tagStart, contentStart) {
    const parent = this.open[this.open.length - 1];
    if (!parent && name === 'html') throw new Failure('notFeed');
    if (this.open.length >= MAX_DEPTH) throw new Failure('tooDeep');

    const role = roleOf(parent?.role, name.slice(name.indexOf(':') + 1));
    const element = { role, name, attributes, contentStart, content: '', fields: null };
    if (role === 'channel' || role === 'entry') {
      this.prolog ??= this.text.slice(0, tagStart);
      element.fields = [];
      (role === 'entry' ? this.entries : this.channels).push(element);
    } else if (role === 'field') {
      parent.fields.push(element);
    }
    this.open.push(element);
  }

  leave(name, contentEnd) {
    let depth = this.open.length - 1;
    while (depth >= 0 && this.open[depth].name !== name) depth -= 1;
    if (depth < 0) return;

    // Loose HTML inside a field ends with the field. The feed's own elements must each be closed.
    while (this.open.length > depth + 1) {
      if (this.open.pop().role !== 'other') throw new Failure('brokenFeed');
    }
    const element = this.open.pop();
    if (element.role === 'field') element.content = this.text.slice(element.contentStart, contentEnd);
    this.isComplete = depth === 0 && element.role === 'channel';
  }
}

/**
 * Cuts a feed into `{ prolog, channels, entries }`. The channels are the root and what wraps the entries. Each channel
 * and entry is `{ name, attributes, fields }` and each field is `{ name, attributes, content }`, all still as XML text.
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
