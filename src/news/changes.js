const listeners = new Set();

/**
 * Jobs run with or without screens, so they announce what they saved and the stores listen.
 * A change is `{ stored, removedIds }`: articles as they now stand in the database, and those that left it.
 */
export const announceChange = ({ stored = [], removedIds = [] } = {}) =>
  listeners.forEach((listener) => listener({ stored, removedIds }));

export function watchChanges(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
