import { useMemo } from 'react';
import { create } from 'zustand';
import { KEYWORD_LENGTH } from '../config/limits';
import { checkDay, checkFields, checkName, optional } from '../news/fieldRules';
import { searchProviders, searchRegion } from '../news/regionalSearch';
import { readPreference, writePreference } from '../services/preferences';
import { checkBackupUrl, checkPrimaryUrl } from '../services/search';
import { Failure } from '../utils/Failure';
import { startOfDay } from '../utils/time';
import { getStoredArticles, useArticlesStore } from './articles';
import { changeSettings, getSettings } from './settings';

/** `last` is the last regional search that was answered: `{ query, articles, answeredBy }`. A failure leaves it. */
const useSearchStore = create(() => ({ last: null }));

export async function restoreLastSearch() {
  useSearchStore.setState({ last: await readPreference('lastSearch') });
}

/** A result that is also stored shows as stored, with its read mark and star. */
export function useLastSearch() {
  const last = useSearchStore((state) => state.last);
  const byId = useArticlesStore((state) => state.byId);
  return useMemo(
    () => last && { ...last, articles: last.articles.map((article) => byId.get(article.id) ?? article) },
    [last, byId],
  );
}

/** A stored article or a search result. */
export function useArticle(id) {
  const stored = useArticlesStore((state) => state.byId.get(id));
  const result = useSearchStore((state) => state.last?.articles.find((article) => article.id === id));
  return stored ?? result;
}

export async function runRegionalSearch(typed) {
  const { query, region, language, from, to } = await checkFields(typed, {
    query: (text) => checkName(text, KEYWORD_LENGTH),
    from: checkDay,
    to: checkDay,
  });
  if (from && to && from > to) throw new Failure('datesReversed', { field: 'to' });
  await changeSettings({ searchLanguage: language });
  const criteria = {
    query,
    ...region,
    language: language === 'any' ? null : language,
    from,
    to: to && startOfDay(to, 1) - 1,
  };
  const last = { query, ...(await searchRegion(criteria, searchProviders(getSettings()), getStoredArticles())) };
  useSearchStore.setState({ last });
  // Results from the device can be had again offline, and may be too many to keep here.
  if (last.answeredBy !== 'device') await writePreference('lastSearch', last);
}

export async function saveSearchProviders(typed) {
  const rules = { searchPrimaryUrl: optional(checkPrimaryUrl), searchBackupUrl: optional(checkBackupUrl) };
  await changeSettings(await checkFields(typed, rules));
}
