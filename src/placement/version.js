// Changes with the gazetteer and its rules. Update it with `node scripts/gazetteer/version.js`.
export const PLACEMENT_VERSION = '6a6d1e7f1f5d';
