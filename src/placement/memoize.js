/** Remembers `compute(key)`, and starts afresh at `limit` keys so that a long run cannot grow the heap. */
export function memoize(compute, limit = 30000) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= limit) results.clear();
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/** Puts off `compute` until its result is first needed. */
export function lazy(compute) {
  let result;
  return () => (result ??= compute());
}
