// Stands in for a SearXNG instance (primary) and an OpenSearch provider (backup), over the same invented articles.
import { setTimeout as sleep } from 'node:timers/promises';
import { allowCors, listen } from '../lib/listen.js';
import { rssDocument } from './markup.js';

const PROVIDERS = { '/search': 'primary', '/opensearch': 'backup' };
const BACKUP_SLOTS = 'q={searchTerms}&lang={language?}&box={geo:box?}&from={time:start?}&to={time:end?}';
const BEHAVIOR_PREFIX = /^(?:\/status\/([2-5]\d\d)|\/delay\/(\d{1,6}))(?=\/)/;

function send(response, status, contentType, body) {
  response.writeHead(status, { 'Content-Type': `${contentType}; charset=utf-8` });
  response.end(body);
}

const sendJson = (response, status, value) => send(response, status, 'application/json', JSON.stringify(value));

function answerAsSearxng(response, { parameters, found, enginesDown }) {
  if (parameters.format !== 'json') return send(response, 403, 'text/html', '<h1>Forbidden</h1>');
  if (!/^(?:[a-z]{2,3}(?:-[a-zA-Z]{2})?|auto)$/.test(parameters.language ?? 'all')) {
    return sendJson(response, 400, { error: 'Invalid value for parameter language' });
  }
  const results = (enginesDown ? [] : found).map(({ title, summary = '', url, publishedAt }) => ({
    url,
    title,
    content: summary,
    publishedDate: publishedAt == null ? null : new Date(publishedAt).toISOString(),
    engine: 'stand-in',
    engines: ['stand-in'],
    category: 'news',
  }));
  return sendJson(response, 200, {
    query: parameters.q,
    results,
    unresponsive_engines: enginesDown ? [['stand-in', 'timeout']] : [],
  });
}

function answerAsOpenSearch(response, { parameters, found, enginesDown }) {
  const errorItem = { title: 'Error', summary: 'No engine answered', url: '', publishedAt: null };
  const items = enginesDown ? [errorItem] : found.map((article) => ({ publishedAt: null, ...article }));
  send(response, 200, 'application/rss+xml', rssDocument({ title: parameters.q, link: 'https://example.com/', items }));
}

/**
 * `articles` are `{ title, summary, url, publishedAt }`, matched by substring. `requests` collects
 * `{ provider, url, parameters, headers }`. A provider misbehaves as `setBehavior` says, or as a prefix to its address's
 * path does: /status/500/, /status/429/ or /delay/9000/.
 */
export async function startSearchStandIn({ articles = [], port } = {}) {
  const requests = [];
  const behaviors = { primary: {}, backup: {} };

  const { origin, close } = await listen(
    async (request, response) => {
      if (allowCors(request, response)) return;
      const [path, query] = request.url.split(/\?(.*)/);
      const [prefix = '', pathStatus, pathDelay] = path.match(BEHAVIOR_PREFIX) ?? [];
      const provider = PROVIDERS[path.slice(prefix.length)];
      if (!provider) return send(response, 404, 'text/plain', 'Not found');

      const parameters = Object.fromEntries(new URLSearchParams(query));
      requests.push({ provider, url: request.url, parameters, headers: request.headers });
      const { status = Number(pathStatus ?? 200), delayMs = Number(pathDelay ?? 0), enginesDown } = behaviors[provider];
      if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
      if (status !== 200) return send(response, status, 'text/plain', `Status ${status}`);
      if (!parameters.q) return sendJson(response, 400, { error: 'No query' });

      const wanted = parameters.q.toLowerCase();
      const found = articles.filter(({ title, summary = '' }) => `${title}\n${summary}`.toLowerCase().includes(wanted));
      return (provider === 'primary' ? answerAsSearxng : answerAsOpenSearch)(response, {
        parameters,
        found,
        enginesDown,
      });
    },
    { port },
  );

  return {
    primaryUrl: `${origin}/`,
    backupUrl: `${origin}/opensearch?${BACKUP_SLOTS}`,
    requests,
    /** Replaces the provider's behavior. With none given, it answers normally again. */
    setBehavior(provider, behavior = {}) {
      behaviors[provider] = behavior;
    },
    close,
  };
}
