import { matchAnyKeyword } from '../utils/keywords';
import { HOUR } from '../utils/time';

export const CONFIDENCE_LEVELS = ['none', 'low', 'medium', 'high'];

/** A test for articles whose title or summary holds any of the keywords. */
export function mentions(keywords) {
  const hasKeyword = matchAnyKeyword(keywords);
  return ({ title, summary }) => hasKeyword(title) || hasKeyword(summary);
}

function compile({ include, exclude, sourceIds, languages, minConfidence, maxAgeHours }) {
  const isIncluded = mentions(include);
  const isExcluded = mentions(exclude);
  const lowest = CONFIDENCE_LEVELS.indexOf(minConfidence);
  // Reading the text is the slow part, and the same articles are tested again after every change.
  const verdicts = new WeakMap();
  function hasRightWords(article) {
    if (!verdicts.has(article)) {
      verdicts.set(article, (include.length === 0 || isIncluded(article)) && !isExcluded(article));
    }
    return verdicts.get(article);
  }
  return (article, now) =>
    (sourceIds.length === 0 || sourceIds.includes(article.sourceId)) &&
    (languages.length === 0 || languages.includes(article.language)) &&
    CONFIDENCE_LEVELS.indexOf(article.confidence) >= lowest &&
    (!maxAgeHours || now - article.publishedAt <= maxAgeHours * HOUR) &&
    hasRightWords(article);
}

const compiled = new WeakMap();

/** The articles that pass every one of the filters. */
export function applyFilters(articles, filters, now) {
  return filters.reduce((passing, filter) => {
    if (!compiled.has(filter)) compiled.set(filter, compile(filter));
    const passes = compiled.get(filter);
    return passing.filter((article) => passes(article, now));
  }, articles);
}
