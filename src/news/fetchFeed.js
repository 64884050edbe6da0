import { environment } from '../config/environment';
import { FEED_TIMEOUT_MS } from '../config/limits';
import { readFeed } from '../feeds/readFeed';
import { request } from '../services/http';
import { Failure } from '../utils/Failure';

/** Retry-After is whole seconds or an HTTP date. */
function retryAfterMs(headers) {
  const value = headers.get('retry-after') ?? '';
  return (/^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now()) || 0;
}

/** Fetches and reads a source. Returns `{ feed, etag }`, with a null feed if it has not changed. */
export async function fetchFeed({ id, url, etag }, timeoutMs = FEED_TIMEOUT_MS) {
  const relayUrl = environment.relay[id];
  const response = await request(relayUrl ?? url, { timeoutMs, headers: etag ? { 'If-None-Match': etag } : {} });
  const { status, headers, bytes } = response;
  if (status === 404 || status === 410) throw new Failure('gone', { status });
  if (status >= 300 && status !== 304) throw new Failure('httpStatus', { status, waitMs: retryAfterMs(headers) });
  // iOS may answer a 304 from its own cache, as a 200 with the same ETag.
  if (status === 304 || (etag && headers.get('etag') === etag)) return { feed: null, etag };
  const finalUrl = (relayUrl ? headers.get('x-final-url') : response.url) || url;
  const feed = await readFeed(bytes, { url: finalUrl, contentType: headers.get('content-type') });
  return { feed, etag: headers.get('etag') };
}
