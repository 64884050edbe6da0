import { isomorphicEncode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

const GARBLED = /[\xc2\xc3][\x80-\xbf]|[\xe2-\xe9][\x80-\xbf]{2}/;

/**
 * Undoes a publisher's encoding of its text twice over, which prints "Málaga" as "MÃ¡laga".
 * Text is changed only if all of it is garbled in just that way.
 */
export function ungarble(text) {
  if (!GARBLED.test(text)) return text;
  try {
    return utf8toString(isomorphicEncode(text));
  } catch {
    return text;
  }
}
