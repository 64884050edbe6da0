const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

export function refuse(response, status, reason) {
  response.writeHead(status, { 'Content-Type': 'text/plain; charset=utf-8' }).end(reason);
}

/** The origins under which a browser may have opened the server at `origin`. */
export const loopbackSpellings = (origin) => LOOPBACK_NAMES.map((name) => origin.replace(LOOPBACK_NAMES[0], name));

/** Another site can point its own name at 127.0.0.1 to read a local server, so other host names are refused. */
export const loopbackOnly = (handler) => (request, response) => {
  const hostname = (request.headers.host ?? '').replace(/:\d+$/, '');
  if (!LOOPBACK_NAMES.includes(hostname)) return refuse(response, 403, 'Open this server at 127.0.0.1.');
  if (!['GET', 'HEAD', 'OPTIONS'].includes(request.method)) return refuse(response, 405, 'Method not allowed.');
  return handler(request, response);
};
