import { REFRESH_GAP_MS } from '../config/limits';
import { importFeeds, loadKnownStories } from '../storage/feedImport';
import { inBatches } from '../utils/batches';
import { announceChange } from './changes';
import { draftArticles } from './drafts';
import { withPlaces } from './placing';

/** The draft if it is new, the draft with its new update time if it corrects the stored story, and otherwise null. */
function whatToSave(draft, known) {
  if (known === undefined) return draft;
  if (known.isPruned) return null;
  const changesHands = draft.sourceId !== known.sourceId;
  // Two feeds may carry one story. The first keeps it for as long as it is enabled, so the two never take turns.
  if (changesHands && known.isSourceEnabled) return null;
  if (draft.isDated && draft.updatedAt > known.updatedAt) return draft;
  if (draft.title !== known.title || draft.summary !== known.summary) return { ...draft, updatedAt: draft.fetchedAt };
  return changesHands ? { ...draft, updatedAt: known.updatedAt } : null;
}

// A transaction costs far more than its rows do, so feeds that land while one is under way share the next.
const saveArrival = inBatches(async (arrivals, isFollowed) => {
  const known = await loadKnownStories(arrivals.flatMap(({ drafts }) => drafts.map(({ id }) => id)));
  const imports = [];
  for (const { source, outcome, drafts } of arrivals) {
    const articles = await withPlaces(drafts.map((draft) => whatToSave(draft, known.get(draft.id))).filter(Boolean));
    for (const article of articles) known.set(article.id, { ...article, isSourceEnabled: true });
    imports.push({ source, outcome, articles, listedIds: drafts.map(({ id }) => id) });
  }
  announceChange(await importFeeds(imports, { now: Date.now(), isFollowed }));
  return imports.map(({ articles }) => articles.length);
});

/** Places and stores what is new in a fetched feed, and records the success. Returns how many articles it saved. */
export async function ingestFeed(source, { feed, etag }) {
  const now = Date.now();
  const language = source.language ?? feed?.language;
  const drafts = await draftArticles(feed?.items ?? [], { source, origin: 'rss', language, now });
  const outcome = {
    status: 'ok',
    failCount: 0,
    failure: null,
    etag,
    lastFetchedAt: now,
    attemptedAt: now,
    waitMs: REFRESH_GAP_MS,
  };
  return saveArrival({ source, outcome, drafts });
}
