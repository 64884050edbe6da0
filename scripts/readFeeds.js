// Runs the app's feed reader on files. Each input line {"file", "url", "contentType"} gets one line back:
// {"items": [...]} or {"error": "..."}.
import { readFile } from 'node:fs/promises';
import { readFeed } from '../src/feeds/readFeed.js';
import { answerJsonLines } from './lib/jsonLines.js';

const isoDate = (time) => (time === null ? null : new Date(time).toISOString());

await answerJsonLines(async ({ file, url, contentType }) => {
  try {
    const { items } = await readFeed(await readFile(file), { url, contentType });
    return {
      items: items.map((item) => ({
        ...item,
        publishedAt: isoDate(item.publishedAt),
        updatedAt: isoDate(item.updatedAt),
      })),
    };
  } catch (error) {
    // A Failure or a file that cannot be read has a code. Anything else is a bug.
    if (!error.code) throw error;
    return { error: error.code };
  }
});
