import { queryPatterns } from '../utils/keywords';

const holds = (pattern, { title, summary, placeName, placeNameZh }) =>
  pattern.test(title) || pattern.test(summary) || pattern.test(placeName ?? '') || pattern.test(placeNameZh ?? '');

/** The articles that have every word of the query in their title, summary or place. A blank query finds nothing. */
export function searchSaved(articles, query) {
  const patterns = queryPatterns(query);
  if (patterns.length === 0) return [];
  return articles.filter((article) => patterns.every((pattern) => holds(pattern, article)));
}
