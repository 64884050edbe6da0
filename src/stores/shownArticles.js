import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { applyFilters } from '../news/filters';
import { useStoredArticles } from './articles';
import { useNow } from './clock';
import { useFeature } from './entitlement';
import { useRecords } from './records';
import { useSourcesStore } from './sources';

/** Filters rest after a lapse: being read-only, they could not be switched off. */
export function useActiveFilters() {
  const filters = useRecords('filters');
  const allowed = useFeature('filters');
  return useMemo(() => filters.filter(({ active }) => active && allowed), [filters, allowed]);
}

/** What the map and the List draw from: feed articles whose source is not off and that pass the active filters. */
export function useShownArticles() {
  const articles = useStoredArticles();
  const filters = useActiveFilters();
  const offIds = useSourcesStore(useShallow(({ sources }) => sources.filter((s) => !s.enabled).map(({ id }) => id)));
  const time = useNow();
  // Only an age limit makes the result depend on the time.
  const now = filters.some(({ maxAgeHours }) => maxAgeHours) ? time : 0;
  return useMemo(() => {
    const off = new Set(offIds);
    const fromFeeds = articles.filter(({ origin, sourceId }) => origin === 'rss' && !off.has(sourceId));
    return applyFilters(fromFeeds, filters, now);
  }, [articles, offIds, filters, now]);
}
