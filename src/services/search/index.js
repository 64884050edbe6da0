import { Failure } from '../../utils/Failure.js';
import { openSearchProvider } from './openSearch.js';
import { searxngProvider } from './searxng.js';

export { checkPrimaryUrl } from './searxng.js';
export { checkBackupUrl } from './urlTemplate.js';

const TIMEOUT_MS = 8000;
// Half an emoji, left by a cut, cannot be put in an address.
const LONE_SURROGATE = /\p{Cs}/gu;

const withSourceName = (item) => ({ ...item, sourceName: new URL(item.url).hostname.replace(/^www\./, '') });

/**
 * Asks the primary provider and, if that fails, the backup once. Either address may be blank. Resolves with
 * `{ items, usedBackup }` or fails with `searchUnavailable`. A provider may ignore the region, language and dates,
 * so the caller filters by them again.
 */
export async function searchNews(search, { primaryUrl, backupUrl, timeoutMs = TIMEOUT_MS }) {
  const query = search.query.replace(LONE_SURROGATE, '').trim();
  if (!query) return { items: [], usedBackup: false };

  const attempts = [
    { address: primaryUrl, providerAt: searxngProvider, usedBackup: false },
    { address: backupUrl, providerAt: openSearchProvider, usedBackup: true },
  ];
  for (const { address, providerAt, usedBackup } of attempts) {
    if (!address?.trim()) continue;
    try {
      const items = await providerAt(address, timeoutMs).search({ ...search, query });
      return { items: items.map(withSourceName), usedBackup };
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
    }
  }
  throw new Failure('searchUnavailable');
}
