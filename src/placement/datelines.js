// Credits are not the story. A dateline says where the reporter sat, so it counts only when nothing else does, and
// the outlet that an aggregator appends to a title does not count at all.
import { OUTLET_WORDS } from '../data/placement/englishContext.js';
import { toSimplified } from '../utils/hanScript.js';
import { listOf } from './lists.js';

const REACH = 160;
const PLACE = String.raw`[^\s,(:;–—-]+(?:[ /-][^\s,(:;–—-]+){0,3}`;
const DETAILS = String.raw`(?:, ?[^,(:–—]{2,22}?){0,3}`;
const WIRE = String.raw` ?\([^)]{2,30}\)`;
const DASH = ' ?[–—]| -{1,2} |--';
const OPENING_DATELINE = new RegExp(String.raw`^\s*(${PLACE})(${DETAILS})(${WIRE})?(?:${DASH}|: )`);
// Some feeds put a byline or a time first. Capitals then tell the dateline.
const LATER_DATELINE = new RegExp(
  String.raw`\b[A-Z]{3,}(?: [A-Z]{2,}){0,2}(?:, [A-Z][\w. ]{1,14})?(?:${WIRE})?(?:${DASH})`,
);
const ENDS_DATELINE = /[–—:]|- |--/;
const HAN_DATELINE_ENDS = /日(?:综合外电报导|综合报导|专电|电)(?![\u3400-\u9fff])|(?:讯|电|报导|报道)[）)】〕\]]|——/g;
const HAN_DATELINE_BODY = /[\u3400-\u9fff/／、\d]{2,28}$/;
const OUTLET_CREDIT = new RegExp(
  String.raw` [-–—|] [^-–—|]{0,24}\b(?:${listOf(OUTLET_WORDS).join('|')})\b[^-–—|]{0,24}$`,
);

function latinDatelines(opening) {
  if (!ENDS_DATELINE.test(opening)) return [];
  const match = OPENING_DATELINE.exec(opening);
  if (match) {
    const [whole, place, details, wire] = match;
    if (wire || !/(?:^| )[a-z]{3}/.test(place + details)) return [[0, whole.length]];
  }
  const later = LATER_DATELINE.exec(opening);
  return later ? [[later.index, later.index + later[0].length]] : [];
}

function hanDatelines(opening) {
  if (!/[电電讯訊导導道—]/.test(opening)) return [];
  return Array.from(toSimplified(opening).matchAll(HAN_DATELINE_ENDS), ({ 0: ending, index }) => {
    const length = HAN_DATELINE_BODY.exec(opening.slice(Math.max(0, index - 28), index))?.[0].length ?? 0;
    // A dash ends a dateline only straight after a bare name.
    return [ending === '——' && length > 7 ? index : index - length, index];
  });
}

/** The [start, end] of each dateline in a summary. */
export const findDatelines = (summary, isHan) => (isHan ? hanDatelines : latinDatelines)(summary.slice(0, REACH));

export const withoutOutletCredit = (title) => title.replace(OUTLET_CREDIT, '');
