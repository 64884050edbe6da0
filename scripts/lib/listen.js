import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

const LOOPBACK = '127.0.0.1';

/** Serves `handler` on loopback only. Port 0 takes any free port; `tls` is `{ key, cert }` for https. */
export async function listen(handler, { port = 0, tls } = {}) {
  const server = tls ? https.createServer(tls, handler) : http.createServer(handler);
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    origin: `${tls ? 'https' : 'http'}://${LOOPBACK}:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** Lets pages at `origin` (by default, any) read the response. Returns true when it has answered a preflight. */
export function allowCors(request, response, origin = '*') {
  response.setHeader('Access-Control-Allow-Origin', origin);
  response.setHeader('Access-Control-Expose-Headers', 'ETag, Retry-After, X-Final-Url');
  if (request.method !== 'OPTIONS') return false;
  response.writeHead(204, {
    'Access-Control-Allow-Methods': 'GET, POST',
    'Access-Control-Allow-Headers': request.headers['access-control-request-headers'] ?? '',
    'Access-Control-Max-Age': '600',
  });
  response.end();
  return true;
}
