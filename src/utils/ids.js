const toHex = (word) => (word >>> 0).toString(16).padStart(8, '0');

/** A 64-bit hash as hex. Stored article ids come from it, so it must never change. */
export function hashText(text) {
  let high = 0x811c9dc5;
  let low = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const unit = text.charCodeAt(index);
    high = Math.imul(high ^ unit, 0x01000193);
    low = Math.imul(low ^ unit, 0x85ebca6b);
    low ^= low >>> 15;
  }
  return toHex(high) + toHex(low);
}

export const createId = () => hashText(`${Date.now()} ${Math.random()}`);
