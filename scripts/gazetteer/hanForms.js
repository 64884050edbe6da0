// The character table behind src/utils/hanScript.js, from OpenCC.
import { pathToFileURL } from 'node:url';
import { packagePath } from './sources.js';

/** One of OpenCC's character dictionaries as a Map, without characters that need two UTF-16 units. */
export async function readOpenccPairs(name) {
  const { default: text } = await import(pathToFileURL(packagePath(`opencc-js/dist/esm-lib/dict/${name}.js`)));
  const pairs = text.split('|').map((entry) => entry.split(' ').slice(0, 2));
  return new Map(pairs.filter(([from, to]) => from.length === 1 && to.length === 1 && from !== to));
}

export async function buildHanForms() {
  const standard = await readOpenccPairs('TSCharacters');
  const regional = new Map([...(await readOpenccPairs('HKVariantsRev')), ...(await readOpenccPairs('TWVariantsRev'))]);
  regional.delete('著'); // Simplified text keeps it in 著名 and the like.
  const step = (char) => standard.get(char) ?? regional.get(char) ?? char;
  // Some regional forms are also the Simplified form, and so lead back to themselves.
  const simplifiedForms = new Set(standard.values());
  const settle = (char) =>
    step(char) === char || (simplifiedForms.has(char) && !standard.has(char)) ? char : settle(step(char));
  const traditional = [...new Set([...standard.keys(), ...regional.keys()])]
    .filter((char) => settle(char) !== char)
    .sort();
  return { TRADITIONAL_FORMS: traditional.join(''), SIMPLIFIED_FORMS: traditional.map(settle).join('') };
}
