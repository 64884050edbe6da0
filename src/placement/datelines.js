// A dateline says where the reporter sat, so it counts only when nothing else does.
import { toSimplified } from '../utils/hanScript.js';

const PLACE = String.raw`[^\s,(:;–—-]+(?:[ /-][^\s,(:;–—-]+){0,3}`;
const DETAILS = String.raw`(?:, ?[^,(:–—]{2,22}?){0,3}`;
const WIRE = String.raw` ?\([^)]{2,30}\)`;
const LATIN_DATELINE = new RegExp(String.raw`^\s*(${PLACE})(${DETAILS})(${WIRE})?(?: ?[–—]| -{1,2} |--|: )`);
const HAN_DATELINES =
  /[\u3400-\u9fff/／]{2,24}(?:\d{1,2}月)?\d{1,2}日(?:综合外电报导|综合报导|专电|电)(?![\u3400-\u9fff])|[（(【〔[][^）)】〕\]]{2,30}(?:讯|电|报导|报道)[）)】〕\]]/g;
const HAN_DATELINE_REACH = 160;

function latinDatelineEnd(summary) {
  const match = LATIN_DATELINE.exec(summary);
  if (!match) return 0;
  const [whole, place, details, wire] = match;
  const isCapitals = place === place.toUpperCase() && /[A-Z]{3}/.test(place);
  const isAllProper = !/(?:^| )[a-z]{4}/.test(place + details);
  return isCapitals || wire || isAllProper ? whole.length : 0;
}

/** The [start, end] of each dateline in a summary. */
export function findDatelines(summary, isHan) {
  if (!isHan) {
    const end = latinDatelineEnd(summary.slice(0, 120));
    return end > 0 ? [[0, end]] : [];
  }
  const opening = summary.slice(0, HAN_DATELINE_REACH);
  if (!/[电電讯訊导導道]/.test(opening)) return [];
  return Array.from(toSimplified(opening).matchAll(HAN_DATELINES), (match) => [
    match.index,
    match.index + match[0].length,
  ]);
}
