import { PHRASES } from './stories/phrases.js';
import { RANKED_PLACES } from './stories/places.js';

const SUMMARY_MIN = 150;
const SUMMARY_MAX = 400;
const SPAN_MS = 7 * 24 * 60 * 60 * 1000;
const PLACED_IN_TITLE = 0.75;
const PLACED_IN_SUMMARY = 0.6;
// Rank r is drawn in proportion to 1 / (r + ZIPF_OFFSET): a few places fill the news, and most appear now and then.
const ZIPF_OFFSET = 8;

/** Numbers in [0, 1) from a linear congruential generator, the same for the same seed. */
function seededRandom(seed) {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function drawPlace(random) {
  const rank = ZIPF_OFFSET * (1 + RANKED_PLACES.length / ZIPF_OFFSET) ** random() - ZIPF_OFFSET;
  return RANKED_PLACES[Math.floor(rank)];
}

function inventStory(language, random) {
  const phrases = PHRASES[language];
  const below = (limit) => Math.floor(random() * limit);
  const pick = (choices) => choices[below(choices.length)];
  const subject = { place: drawPlace(random)[language], topic: pick(phrases.topics), group: pick(phrases.groups) };
  const fill = (template) =>
    template.replace(/\{(\w+)\}/g, (_, slot) => (slot === 'n' ? 3 + below(97) : subject[slot]));

  const title = fill(pick(random() < PLACED_IN_TITLE ? phrases.placedTitles : phrases.unplacedTitles));
  let summary = random() < PLACED_IN_SUMMARY ? fill(pick(phrases.placedSentences)) : '';
  // The margin leaves room for the sentence that passes the target.
  const targetLength = SUMMARY_MIN + below(SUMMARY_MAX - SUMMARY_MIN - 100);
  const unused = [...phrases.sentences];
  while (summary.length < targetLength && unused.length > 0) {
    const [sentence] = unused.splice(below(unused.length), 1);
    summary += (summary && phrases.separator) + fill(sentence);
  }
  return { title, summary };
}

/**
 * Any number of feeds of distinct stories, as `[{ id, name, language, items }]`, for benchmarks. Every third feed is
 * in Chinese. The same seed gives the same text; dates run newest first over the week before `now`.
 */
export function inventFeeds({ feeds, itemsPerFeed, seed = 1, now = Date.now() }) {
  const random = seededRandom(seed);
  const titles = new Set();

  function inventItem(language, position) {
    let story = inventStory(language, random);
    while (titles.has(story.title)) story = inventStory(language, random);
    titles.add(story.title);
    return { ...story, publishedAt: now - Math.round(((position + random()) / itemsPerFeed) * SPAN_MS) };
  }

  return Array.from({ length: feeds }, (_, index) => {
    const language = index % 3 === 2 ? 'zh' : 'en';
    const items = Array.from({ length: itemsPerFeed }, (_, position) => inventItem(language, position));
    return { id: `invented-${index + 1}`, name: `${PHRASES[language].outlet} ${index + 1}`, language, items };
  });
}
