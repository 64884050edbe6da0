// Stage one and two for a field: find the names in either script, and drop those that are not places.
import { OTHER_SENSES } from '../data/placement/doubtfulNames.js';
import { hasHan } from '../utils/hanScript.js';
import { findDatelines } from './datelines.js';
import { findHanMentions } from './hanMentions.js';
import { nameKey } from './keys.js';
import { findLatinMentions } from './latinMentions.js';
import { definitionsOf } from './lists.js';
import { lazy } from './memoize.js';
import { NEEDS } from './mention.js';
import { ROLE } from './overlay.js';
import { TRUST } from './trust.js';

const LATIN_LETTERS = /[A-Za-z]{2}/;

// In a story about cooking, a nationality is a cuisine.
const COOKING = /\b[Rr]ecipes\b/;

const otherSenses = lazy(() => {
  const pattern = (items) => new RegExp(hasHan(items[0]) ? items.join('|') : `\\b(?:${items.join('|')})s?\\b`, 'i');
  return new Map(definitionsOf(OTHER_SENSES).map(({ subject, items }) => [nameKey(subject), pattern(items)]));
});

function markDatelines(mentions, text, isHan) {
  for (const [start, end] of findDatelines(text, isHan)) {
    for (const mention of mentions.filter((other) => other.start >= start && other.start < end)) {
      mention.isDateline = true;
      // Heading a dateline is as good a cue as any, unless more words follow: "Nice Try - ...".
      const written = text.slice(mention.start, mention.end);
      if (mention.start > start || mention.role !== ROLE.name || /^ \w/.test(text.slice(mention.end, end))) continue;
      if (mention.trust > TRUST.qualified) mention.needs = NEEDS.nothing;
      else if (written === written.toUpperCase()) mention.needs = Math.min(mention.needs, NEEDS.country);
    }
  }
}

export function findMentions(text, field) {
  const isHan = hasHan(text);
  let mentions = LATIN_LETTERS.test(text) || !isHan ? findLatinMentions(text) : [];
  if (isHan) {
    // Latin words inside Chinese text are mostly brands and the spellings of people's names.
    mentions = [
      ...mentions.filter(({ trust, role }) => trust === TRUST.sure && role === ROLE.name),
      ...findHanMentions(text),
    ];
  }
  for (const mention of mentions) mention.field = field;
  if (field === 'summary' && mentions.length > 0) markDatelines(mentions, text, isHan);
  return mentions.sort((a, b) => a.start - b.start);
}

export const hasOtherSense = (mention) => otherSenses().has(mention.key);

/** Drops a name that the story shows to be a person ("Jordan" after "Michael Jordan") or a thing (a roast turkey). */
export function withoutOtherSenses(mentions, fields) {
  const story = `${fields.title} ${fields.summary}`;
  const people = mentions.filter((mention) => mention.needs === NEEDS.isPerson).map((mention) => mention.key);
  return mentions.filter((mention) => {
    if (people.includes(mention.key)) return false;
    if (mention.role === ROLE.alias && COOKING.test(story)) return false;
    return !otherSenses().get(mention.key)?.test(story);
  });
}
