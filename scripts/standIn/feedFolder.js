import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { readJson } from '../lib/command.js';

/** Each .xml file in `folder` as a feed to publish. An expected.json there may give a file's `contentType`. */
export function readFeedFolder(folder) {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) throw new Error(`There is no folder ${folder}.`);
  const inFolder = (name) => path.join(folder, name);
  const files = readdirSync(folder).filter((name) => name.endsWith('.xml') && statSync(inFolder(name)).isFile());
  if (files.length === 0) throw new Error(`There is no .xml file in ${folder}.`);

  const expected = existsSync(inFolder('expected.json')) ? readJson(inFolder('expected.json')) : {};
  return files.sort().map((file) => {
    const name = path.basename(file, '.xml');
    return {
      id: name,
      name,
      language: /^zh(?![a-z])/i.test(name) ? 'zh' : 'en',
      body: readFileSync(inFolder(file)),
      // With no charset here, the file's own declaration decides.
      contentType: expected[file]?.contentType ?? 'application/xml',
    };
  });
}
