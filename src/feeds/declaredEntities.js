import { Failure } from '../utils/Failure.js';
import { MAX_DOCTYPE_LENGTH, MAX_ENTITY_DEPTH, MAX_ENTITY_LENGTH, MAX_EXPANDED_LENGTH } from './limits.js';

// An external entity (SYSTEM or PUBLIC) does not match, so nothing is ever loaded for a feed.
const DECLARATION = /<!ENTITY\s+([\w.:-]+)\s+(?:"([^"]*)"|'([^']*)')/g;
const REFERENCE = /&([\w.:-]+);/g;

function refuseIf(isPastLimit) {
  if (isPastLimit) throw new Failure('entityExpansion');
}

/** Returns a function that fills in the entities declared in a feed's DOCTYPE, within the limits. */
export function entityExpander(prolog) {
  if (!prolog.includes('<!ENTITY')) return (text) => text;
  refuseIf(prolog.length > MAX_DOCTYPE_LENGTH);

  const declared = new Map(Array.from(prolog.matchAll(DECLARATION), (match) => [match[1], match[2] ?? match[3]]));
  const resolved = new Map();
  let expandedLength = 0;

  function valueOf(name, depth) {
    if (!resolved.has(name)) {
      refuseIf(depth > MAX_ENTITY_DEPTH);
      resolved.set(name, expand(declared.get(name), depth + 1));
      refuseIf(resolved.get(name).length > MAX_ENTITY_LENGTH);
    }
    return resolved.get(name);
  }

  function expand(text, depth) {
    return text.replace(REFERENCE, (reference, name) => {
      if (!declared.has(name)) return reference;
      const value = valueOf(name, depth);
      expandedLength += value.length;
      refuseIf(expandedLength > MAX_EXPANDED_LENGTH);
      return value;
    });
  }

  // Resolving them all now refuses a runaway entity wherever the feed uses it.
  for (const name of declared.keys()) valueOf(name, 1);
  return (text) => expand(text, 1);
}
