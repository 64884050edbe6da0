import { utf8toString } from '@exodus/bytes/utf8.js';

// The characters that windows-1252 shows for bytes 80 to 9F. Every other byte shows as the character of its number.
const WINDOWS_80_TO_9F = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const NEXT_BYTE = `[\\x80-\\xbf${WINDOWS_80_TO_9F}]`;

// Only Western letters and punctuation, whose garbled forms occur in no real word. The exception is a word in
// capitals that ends in Ã before a quotation mark.
const GARBLED = new RegExp(`[ÂÃ](?<![A-Z]{2}Ã)${NEXT_BYTE}|â[€‚\\x80\\x82]${NEXT_BYTE}`, 'g');

const byteOf = (character) =>
  character <= '\xff' ? character.charCodeAt(0) : 0x80 + WINDOWS_80_TO_9F.indexOf(character);

/** Repairs characters that a publisher encoded twice over, so that "MÃ¡lagaâ€™s" reads "Málaga’s". */
export const ungarble = (text) => text.replace(GARBLED, (garbled) => utf8toString(Uint8Array.from(garbled, byteOf)));
