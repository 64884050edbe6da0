import { readFeed } from '../../feeds/readFeed.js';
import { Failure } from '../../utils/Failure.js';
import { isSuccess, request } from '../http.js';
import { checkBackupUrl, fillTemplate } from './urlTemplate.js';

/** A provider for an OpenSearch URL template that answers in RSS or Atom. */
export const openSearchProvider = (template, timeoutMs) => ({
  async search(search) {
    const response = await request(fillTemplate(checkBackupUrl(template), search), {
      headers: { Accept: 'application/rss+xml, application/atom+xml, */*;q=0.5' },
      timeoutMs,
    });
    if (!isSuccess(response)) throw new Failure('searchUnavailable');

    const contentType = response.headers.get('content-type');
    const { items, skipped } = await readFeed(response.bytes, { url: response.url, contentType });
    // No entries means no results. An entry without a link is how some servers report an error.
    if (items.length === 0 && skipped > 0) throw new Failure('searchUnavailable');
    return items;
  },
});
