import { REFRESH_GAP_MS } from '../config/limits';
import { importFeed, loadKnownStories } from '../storage/feedImport';
import { announceChange } from './changes';
import { draftArticles } from './drafts';
import { withPlaces } from './placing';

/** The draft if it is new, the draft with its new update time if it corrects the stored story, and otherwise null. */
function whatToSave(draft, known, now) {
  if (known === undefined) return draft;
  if (known === null) return null;
  if (draft.isDated && draft.updatedAt > known.updatedAt) return draft;
  if (draft.title !== known.title || draft.summary !== known.summary) return { ...draft, updatedAt: now };
  return draft.sourceId === known.sourceId ? null : { ...draft, updatedAt: known.updatedAt };
}

/** Places and stores what is new in a fetched feed, and records the success. Returns how many articles it saved. */
export async function ingestFeed(source, { feed, etag }) {
  const now = Date.now();
  const language = source.language ?? feed?.language;
  const drafts = await draftArticles(feed?.items ?? [], { source, origin: 'rss', language, now });
  const listedIds = drafts.map(({ id }) => id);
  const known = await loadKnownStories(source.id, listedIds);
  const articles = await withPlaces(drafts.map((draft) => whatToSave(draft, known.get(draft.id), now)).filter(Boolean));
  const sourceChanges = {
    status: 'ok',
    failCount: 0,
    failure: null,
    etag,
    lastFetchedAt: now,
    attemptedAt: now,
    waitMs: REFRESH_GAP_MS,
  };
  announceChange(await importFeed({ source, sourceChanges, articles, listedIds, now }));
  return articles.length;
}
