import { TIMELINE_DAYS } from '../config/limits';
import { isInRegion } from '../utils/bounds';
import { startOfDay } from '../utils/time';
import { mentions } from './filters';

export function articlesOnTopic(articles, topic) {
  const isMentioned = mentions(topic.keywords);
  return articles.filter((article) => isInRegion(topic, article) && isMentioned(article));
}

/** `{ day, count }` for each of the last 30 local days, oldest first. `day` is its midnight. */
export function dailyCounts(articles, now) {
  const days = Array.from({ length: TIMELINE_DAYS }, (_, index) => startOfDay(now, index + 1 - TIMELINE_DAYS));
  const counts = new Map(days.map((day) => [day, 0]));
  for (const { publishedAt } of articles) {
    const day = startOfDay(publishedAt);
    if (counts.has(day)) counts.set(day, counts.get(day) + 1);
  }
  return days.map((day) => ({ day, count: counts.get(day) }));
}
