import { ALERT_GAP_MS, HEADLINES_PER_ALERT } from '../config/limits.js';
import { isInRegion } from '../utils/bounds.js';
import { matchAnyKeyword } from '../utils/keywords.js';

/** A busy rule can't list all that it matches, so its backlog keeps only the newest. */
const MOST_HELD = 50;

function matcherFor(rule) {
  if (rule.type === 'region') return (article) => isInRegion(rule, article);
  const hasKeyword = matchAnyKeyword(rule.keywords);
  return ({ title }) => hasKeyword(title);
}

/**
 * Decides what a rule sends now and what it holds for its next notification.
 * `arrivals` are unread articles, newest first, each with its `sequence`.
 */
export function reviewRule(rule, arrivals, now) {
  const matches = matcherFor(rule);
  const held = new Set(rule.heldIds);
  const news = arrivals.filter((article) =>
    article.sequence > rule.seenSequence ? matches(article) : held.has(article.id),
  );
  const isResting = rule.lastNotifiedAt != null && Math.abs(now - rule.lastNotifiedAt) < ALERT_GAP_MS;
  const listed = isResting ? [] : news.slice(0, HEADLINES_PER_ALERT);
  return { listed, heldIds: news.slice(listed.length, listed.length + MOST_HELD).map(({ id }) => id) };
}
