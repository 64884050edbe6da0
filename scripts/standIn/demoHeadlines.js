import { CHINESE_OUTLETS } from './stories/chinese.js';
import { ENGLISH_OUTLETS } from './stories/english.js';

export { inventFeeds } from './inventFeeds.js';

const MINUTE_MS = 60 * 1000;
const NEWEST_MINUTES = 4;
const OLDEST_MINUTES = 6 * 24 * 60;

function toFeeds(outlets, language, now) {
  return outlets.map(({ id, name, stories }, outletIndex) => {
    const lines = stories.trim().split('\n');
    const items = lines.map((line, index) => {
      const [title, summary] = line.split(' | ');
      // Outlets take turns. As in a real feed, recent hours hold more stories than earlier days.
      const depth = (index + outletIndex / outlets.length) / lines.length;
      const ageMinutes = NEWEST_MINUTES + 180 * depth + (OLDEST_MINUTES - 180) * depth ** 3;
      return { title, summary, publishedAt: now - Math.round(ageMinutes) * MINUTE_MS };
    });
    return { id, name, language, items };
  });
}

/** The demo's invented feeds, as `[{ id, name, language, items }]`, dated over the days before `now`. */
export const demoFeeds = (now = Date.now()) => [
  ...toFeeds(ENGLISH_OUTLETS, 'en', now),
  ...toFeeds(CHINESE_OUTLETS, 'zh', now),
];
