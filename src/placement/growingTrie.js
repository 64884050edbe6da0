const NODE_LIMIT = 60000;

/**
 * A trie over `search(key)`, grown as it is walked. Stepping by character code spares the substring and the hash that
 * each Map lookup would cost. `step(null, code)` starts a walk; a node is what `search` gave for its key.
 */
export function growingTrie(search) {
  let root;
  let size = NODE_LIMIT;
  return function step(from, code) {
    if (from === null && size >= NODE_LIMIT) {
      root = { key: '', children: null };
      size = 0;
    }
    const parent = from ?? root;
    parent.children ??= new Map();
    let node = parent.children.get(code);
    if (node === undefined) {
      const key = parent.key + String.fromCharCode(code);
      const { value, continues } = search(key);
      node = { key, value, continues, children: null };
      parent.children.set(code, node);
      size++;
    }
    return node;
  };
}
