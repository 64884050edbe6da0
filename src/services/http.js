import { MAX_FEED_BYTES } from '../feeds/limits.js';
import { Failure } from '../utils/Failure.js';

const DEFAULT_TIMEOUT_MS = 15_000;

// Some servers refuse Android's stock "okhttp" agent. In a browser the header would force a CORS preflight.
const ownHeaders = () => (typeof document === 'undefined' ? { 'User-Agent': 'MapBasedNewsReader/1.0' } : {});

/**
 * Makes one request without cookies and resolves with `{ status, headers, url, bytes }`, whatever the status.
 * Fails with `timeout`, `network` or `tooLarge`. The time limit covers the body too.
 */
export async function request(url, options = {}) {
  const { method = 'GET', headers, body, redirect = 'follow' } = options;
  const { timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = MAX_FEED_BYTES } = options;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: { ...ownHeaders(), ...headers },
      body,
      redirect,
      credentials: 'omit',
      signal: controller.signal,
    });
    const bytes = await readBody(response, maxBytes);
    return { status: response.status, headers: response.headers, url: response.url || url, bytes };
  } catch (error) {
    // Expo's fetch does not name its aborts, so ask the signal. The cause is left out: it can quote a header.
    const failure = error instanceof Failure ? error : new Failure(controller.signal.aborted ? 'timeout' : 'network');
    controller.abort();
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}

export const isSuccess = ({ status }) => status >= 200 && status < 300;

/** For `redirect: 'manual'`. A browser hides the redirect behind status 0. */
export const isRedirect = ({ status }) => status === 0 || (status >= 300 && status < 400);

/** The body of a response from `request` as JSON, or null if it is something else. */
export function jsonOf({ bytes }) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

async function readBody(response, maxBytes) {
  if (Number(response.headers.get('content-length')) > maxBytes) throw new Failure('tooLarge');
  if (!response.body) return new Uint8Array(0);

  // The header can be absent, or count compressed bytes, so count what really arrives.
  const reader = response.body.getReader();
  const chunks = [];
  let length = 0;
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    length += read.value.length;
    if (length > maxBytes) throw new Failure('tooLarge');
    chunks.push(read.value);
  }

  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
