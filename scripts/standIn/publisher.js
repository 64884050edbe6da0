import { createHash } from 'node:crypto';
import { allowCors, listen } from '../lib/listen.js';
import { rssDocument, storyPage } from './markup.js';

const digest = (content) => createHash('sha256').update(content).digest('hex').slice(0, 16);
const feedPath = (id) => `/${encodeURIComponent(id)}.xml`;

async function selfSignedCertificate() {
  const { generate } = await import('selfsigned'); // Slow to load, and few callers need it.
  const { private: key, cert } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { key, cert };
}

function statusFor(feed, request) {
  if (!feed) return 404;
  if (feed.hang) return null;
  return feed.status === 200 && request.headers['if-none-match'] === feed.etag ? 304 : feed.status;
}

function sendFeed(response, feed, status) {
  const headers = { 'Cache-Control': 'no-store', ...(feed.status === 200 && { ETag: feed.etag }), ...feed.headers };
  if (status === 304) return response.writeHead(304, headers).end();
  response.writeHead(status, { 'Content-Type': feed.contentType, 'Content-Length': feed.bytes.length, ...headers });
  if (!feed.cutOff) return response.end(feed.bytes);
  return response.write(feed.bytes.subarray(0, feed.bytes.length >> 1), () => response.destroy());
}

/**
 * A news publisher on loopback, for the demo and the tests. `requests` logs `{ id, headers, status }` for each
 * request for a feed, as it arrives; the status is null for one that hangs.
 */
export async function startPublisher({ tls = false, port = 0 } = {}) {
  const feeds = new Map();
  const stories = new Map();
  const requests = [];

  function answer(request, response) {
    if (allowCors(request, response)) return;
    const [path] = request.url.split('?');
    if (stories.has(path)) {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(storyPage(stories.get(path)));
      return;
    }
    const feed = feeds.get(path);
    const status = statusFor(feed, request);
    if (path.endsWith('.xml')) requests.push({ id: feed?.id ?? path.slice(1, -4), headers: request.headers, status });
    if (!feed) response.writeHead(404).end();
    if (!feed || feed.hang) return;
    const timer = setTimeout(() => sendFeed(response, feed, status), feed.delayMs);
    response.on('close', () => clearTimeout(timer));
  }

  const { origin, close } = await listen(answer, { port, tls: tls && (await selfSignedCertificate()) });

  /** The address of a page for `story`. The same title always gets the same address. */
  function hostStory(story) {
    const path = `/stories/${digest(story.title)}`;
    stories.set(path, story);
    return origin + path;
  }

  /**
   * Sets what the feed `id` answers, and returns its address. An item is `{ title, summary, url, publishedAt }`:
   * only the title is needed, and a null date leaves the date out. `body` is sent as it is, in place of items.
   */
  function publish(id, { items = [], title = id, body, ...behaviour } = {}) {
    const now = Date.now();
    const complete = (item) => ({
      ...item,
      url: item.url ?? hostStory(item),
      publishedAt: item.publishedAt === undefined ? now : item.publishedAt,
    });
    const bytes = Buffer.from(body ?? rssDocument({ title, link: origin, items: items.map(complete) }));
    const { contentType = 'application/rss+xml', status = 200, delayMs = 0, hang, cutOff, headers } = behaviour;
    const etag = `"${digest(bytes)}"`;
    feeds.set(feedPath(id), { id, bytes, etag, contentType, status, delayMs, hang, cutOff, headers });
    return origin + feedPath(id);
  }

  /** The feed `id` as an enabled source for `startAppServer`. */
  const source = (id, { name = id, language = 'en' } = {}) => ({
    id,
    name,
    url: origin + feedPath(id),
    language,
    enabled: true,
  });

  return { origin, publish, source, hostStory, requests, close };
}
