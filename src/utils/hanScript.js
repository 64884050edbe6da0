import { SIMPLIFIED_FORMS, TRADITIONAL_FORMS } from '../data/generated/hanForms.js';

const FIRST_HAN_CODE = 0x3400;
const HAN = /[\u3400-\u9fff\uf900-\ufaff]/;

let simplifiedCodes;

function loadSimplifiedCodes() {
  simplifiedCodes = new Uint16Array(0x10000);
  for (let at = 0; at < TRADITIONAL_FORMS.length; at++) {
    simplifiedCodes[TRADITIONAL_FORMS.charCodeAt(at)] = SIMPLIFIED_FORMS.charCodeAt(at);
  }
  return simplifiedCodes;
}

export const hasHan = (text) => HAN.test(text);

/** Converts character for character, so an offset in the result is the same offset in `text`. */
export function toSimplified(text) {
  if (!hasHan(text)) return text;
  const codes = simplifiedCodes ?? loadSimplifiedCodes();
  let result = '';
  let copied = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code < FIRST_HAN_CODE || codes[code] === 0) continue;
    result += text.slice(copied, at) + String.fromCharCode(codes[code]);
    copied = at + 1;
  }
  return result + text.slice(copied);
}

/** Every Simplified and Traditional form of a character, itself included. */
export function scriptVariants(char) {
  if (char.length !== 1) return char;
  const simplified = toSimplified(char);
  let variants = simplified;
  for (let at = SIMPLIFIED_FORMS.indexOf(simplified); at >= 0; at = SIMPLIFIED_FORMS.indexOf(simplified, at + 1)) {
    variants += TRADITIONAL_FORMS[at];
  }
  return variants;
}
