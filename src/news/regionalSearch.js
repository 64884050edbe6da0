import { environment } from '../config/environment';
import { countryName } from '../i18n/describe';
import { searchNews } from '../services/search';
import { isInRegion } from '../utils/bounds';
import { draftArticles } from './drafts';
import { withPlaces } from './placing';
import { searchSaved } from './savedSearch';

/** An address in Settings outweighs one given at build time. */
export function searchProviders(settings) {
  const primaryUrl = settings.searchPrimaryUrl || environment.search.primaryUrl;
  const backupUrl = settings.searchBackupUrl || environment.search.backupUrl;
  return primaryUrl || backupUrl ? { primaryUrl, backupUrl } : null;
}

/** Providers can't be relied on to apply these. An undated result is kept: some engines never give a date. */
const fits = (article, { country, bbox, language, from, to }) =>
  isInRegion({ country, bbox }, article) &&
  (!language || article.language === language) &&
  (article.isDated === false ||
    (article.publishedAt >= (from ?? -Infinity) && article.publishedAt <= (to ?? Infinity)));

async function askProviders({ query, country, bbox, language, from, to }, providers) {
  const region = country ? { country, name: countryName(country, language ?? 'en') } : bbox && { bbox };
  const { items, usedBackup } = await searchNews({ query, region, language, from, to }, providers);
  const drafts = await draftArticles(items, { origin: 'search', language, now: Date.now() });
  return { found: await withPlaces(drafts), answeredBy: usedBackup ? 'backup' : 'primary' };
}

/**
 * Runs `{ query, country, bbox, language, from, to }` at the providers or, with none, over the stored articles.
 * Returns `{ articles, answeredBy }`, newest first, where `answeredBy` is 'primary', 'backup' or 'device'.
 */
export async function searchRegion(criteria, providers, storedArticles) {
  const { found, answeredBy } = providers
    ? await askProviders(criteria, providers)
    : { found: searchSaved(storedArticles, criteria.query), answeredBy: 'device' };
  const articles = found.filter((article) => fits(article, criteria)).sort((a, b) => b.publishedAt - a.publishedAt);
  return { articles, answeredBy };
}
