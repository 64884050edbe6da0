// A bubble's size is worked out before it is drawn, so that the layout needs no measuring pass.
import { shorten } from '../utils/text.js';

const HEADLINE_LENGTH = 60;

/** Two discs of this size, 50 px apart in any direction, can't overlap even as squares. */
export const LARGEST_DISC = 34;
export const discSizeFor = (count) => (count < 10 ? 24 : count < 100 ? 29 : LARGEST_DISC);
export const BUBBLE = { fontSize: 12, lineHeight: 14, headerFontSize: 11, headerHeight: 16, padding: 5 };
/** The widths that a headline's column may take, best first. */
const TEXT_WIDTHS = [140, 92];
const NARROWEST_TEXT = 92;
const MOST_LINES = 6;
/** The padding and the border, on both sides. */
const FRAME = 2 * (BUBBLE.padding + 1);

/** In ems, on the generous side of San Francisco, Roboto and Arial. */
function characterWidth(character) {
  if (character >= '\u1100' && (character < '\u2010' || character > '\u2027')) return 1;
  if (" .,:;'’‘!|iljIftr-".includes(character)) return 0.34;
  if ('mwMW—…%@'.includes(character)) return 0.94;
  if ('cksvxyz'.includes(character)) return 0.52;
  return character >= 'A' && character <= 'Z' ? 0.68 : 0.57;
}

const SPACE_WIDTH = 0.3;
// A line may break after a space or a Chinese character, but not before closing punctuation.
const UNBREAKABLE_RUN = /(?:[^\s\u2e80-\uffef]+|[\u2e80-\uffef])[，。、：；！？」』》）…]*\s*/g;

function measureRuns(text) {
  return (text.match(UNBREAKABLE_RUN) ?? []).map((run) => {
    const word = run.trimEnd();
    let width = 0;
    for (const character of word) width += characterWidth(character);
    return { width, gap: word === run ? 0 : SPACE_WIDTH };
  });
}

function wrap(runs, room) {
  let lines = 1;
  let used = 0;
  let longest = 0;
  for (const { width, gap } of runs) {
    if (used > 0 && used + width > room) {
      lines += 1;
      used = 0;
    }
    lines += Math.floor(width / room);
    longest = Math.max(longest, Math.min(room, used + width));
    used += (width % room) + gap;
  }
  return { lines, longest };
}

/** Wraps in as few lines as `room` allows, evened out if that takes no more: it saves room and avoids a lone last word. */
function wrapEvenly(runs, room) {
  const loose = wrap(runs, room);
  const length = runs.reduce((sum, { width, gap }) => sum + width + gap, 0);
  const evenRoom = Math.max(NARROWEST_TEXT / BUBBLE.fontSize, length / loose.lines + 1);
  if (evenRoom >= loose.longest) return loose;
  const even = wrap(runs, evenRoom);
  return even.lines === loose.lines ? even : loose;
}

function measure(title, textScale) {
  const headline = shorten(title, HEADLINE_LENGTH);
  const runs = measureRuns(headline);
  const em = BUBBLE.fontSize * textScale;
  const shapes = TEXT_WIDTHS.map((textWidth) => wrapEvenly(runs, textWidth / BUBBLE.fontSize))
    .filter(({ lines }, index) => index === 0 || lines <= MOST_LINES)
    .map(({ lines, longest }) => ({
      headline,
      lines,
      width: Math.ceil(Math.max(longest * em, NARROWEST_TEXT * textScale)) + FRAME,
      height: Math.ceil((BUBBLE.headerHeight + lines * BUBBLE.lineHeight) * textScale) + FRAME,
    }));
  return { shapes, textScale };
}

const measured = new WeakMap();

/** The cards that would hold the article's headline, cut to length, best first: `{ headline, lines, width, height }`. */
export function measureHeadline(article, textScale) {
  if (measured.get(article)?.textScale !== textScale) measured.set(article, measure(article.title, textScale));
  return measured.get(article).shapes;
}
