import { readJson } from '../lib/command.js';

const isText = (value) => typeof value === 'string' && value.trim() !== '';
const isWebAddress = (url) => URL.canParse(url) && ['http:', 'https:'].includes(new URL(url).protocol);

function faultOf(source, index, sources) {
  const missing = ['id', 'name', 'url', 'language'].find((field) => !isText(source?.[field]));
  if (missing) return `needs "${missing}"`;
  if (!isWebAddress(source.url)) return 'needs an http or https "url"';
  if (sources.findIndex(({ id }) => id === source.id) < index) return `repeats the id "${source.id}"`;
  return null;
}

/** Reads and checks a JSON list of sources. */
export function readSourceFile(file) {
  const sources = readJson(file);
  if (!Array.isArray(sources)) throw new Error(`${file} must hold a list of { id, name, url, language }.`);
  sources.forEach((source, index) => {
    const fault = faultOf(source, index, sources);
    if (fault) throw new Error(`Source ${index + 1} in ${file} ${fault}.`);
  });
  return sources;
}
