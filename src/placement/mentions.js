// For one field: finds the names in either script, and drops those that are not places.
import { hasHan } from '../utils/hanScript.js';
import { findDatelines } from './datelines.js';
import { findHanMentions } from './han/mentions.js';
import { findLatinMentions } from './latin/mentions.js';
import { NEEDS } from './mention.js';
import { ROLE } from './overlay.js';
import { TRUST } from './trust.js';

// Each mention is weighed against every other, so a table of results must not bring hundreds.
const MOST_MENTIONS = 24;
const LATIN_NAME = /[A-Z][a-z]{3}/;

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
  let mentions = !isHan || LATIN_NAME.test(text) ? findLatinMentions(text) : [];
  if (isHan) {
    // Latin words inside Chinese text are mostly brands and the spellings of people's names.
    mentions = [
      ...mentions.filter(({ trust, role }) => trust === TRUST.sure && role === ROLE.name),
      ...findHanMentions(text),
    ];
  }
  for (const mention of mentions) mention.field = field;
  if (field === 'summary' && mentions.length > 0) markDatelines(mentions, text, isHan);
  return mentions.sort((a, b) => a.start - b.start).slice(0, MOST_MENTIONS);
}
