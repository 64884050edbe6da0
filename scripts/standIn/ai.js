// Stands in for an OpenAI-compatible chat service. The key chooses the answer.
import { json } from 'node:stream/consumers';
import { allowCors, listen } from '../lib/listen.js';

const refusal = (status, code, message) => ({
  status,
  answer: { error: { message, type: 'invalid_request_error', code } },
});

// No model runs here, and the answer says so.
function completion({ model, messages }) {
  const [headline] = String(messages.at(-1)?.content).split('\n');
  const isChinese = /\p{Script=Han}/u.test(messages[0]?.content);
  const content = isChinese ? `演示摘要：${headline}` : `Demo summary: ${headline}`;
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' };
  return { status: 200, answer: { object: 'chat.completion', model, choices: [choice] } };
}

function outcomeOf({ method, url }, key, body) {
  if (method !== 'POST' || url !== '/v1/chat/completions') return refusal(404, 'unknown_url', 'Unknown address');
  if (key === 'no-credit') return refusal(402, 'insufficient_quota', 'Insufficient balance');
  if (key !== 'demo-key') return refusal(401, 'invalid_api_key', `Incorrect API key provided: ${key}`);
  if (!body?.model || !Array.isArray(body.messages)) return refusal(400, null, 'You must provide a model and messages');
  return completion(body);
}

/**
 * Answers 200 to the key "demo-key", 402 to "no-credit", never to "hang" and 401 to any other.
 * `requests` collects `{ url, headers, body }`, with the body parsed.
 */
export async function startAiStandIn({ port } = {}) {
  const requests = [];
  const { origin, close } = await listen(
    async (request, response) => {
      if (allowCors(request, response)) return;
      const body = await json(request).catch(() => null);
      requests.push({ url: request.url, headers: request.headers, body });

      const key = request.headers.authorization?.replace(/^Bearer /, '');
      if (key === 'hang') return;
      const { status, answer } = outcomeOf(request, key, body);
      response.writeHead(status, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(answer));
    },
    { port },
  );
  return { endpoint: `${origin}/v1`, requests, close };
}
