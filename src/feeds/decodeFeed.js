import { TextDecoder, getBOMEncoding, isomorphicDecode } from '@exodus/bytes/encoding.js';
import { Failure } from '../utils/Failure.js';
import { pace } from '../utils/pace.js';

const SLICE_BYTES = 64 * 1024;
const DECLARATION_BYTES = 1024;
const HEADER_CHARSET = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;
const XML_ENCODING = /<\?xml\s[^>]*?encoding\s*=\s*["']([^"']+)["']/;

const declaredEncoding = (bytes, contentType) =>
  getBOMEncoding(bytes) ??
  contentType?.match(HEADER_CHARSET)?.[1] ??
  isomorphicDecode(bytes.subarray(0, DECLARATION_BYTES)).match(XML_ENCODING)?.[1] ??
  'utf-8';

// The phone's own TextDecoder reads only UTF-8.
function decoderFor(encoding) {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new Failure('unknownEncoding', { encoding: encoding.slice(0, 40) });
  }
}

/** Turns a feed's bytes into text, in the encoding that it declares. */
export async function decodeFeed(bytes, contentType) {
  const decoder = decoderFor(declaredEncoding(bytes, contentType));
  const parts = [];
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await pace();
    const end = start + SLICE_BYTES;
    parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  }
  return parts.join('');
}
