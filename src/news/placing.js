import { PLACEMENT_VERSION } from '../placement/version';
import { loadPlacedByOtherVersion, savePlacements } from '../storage/articles';
import { pace } from '../utils/pace';
import { announceChange } from './changes';

const BATCH_SIZE = 250;

/** The gazetteer is large, so it loads when first needed and never before the first paint. */
const loadGazetteer = () => import('../placement');

/** Loads the gazetteer and has it build its tables, which it does on first meeting each script. */
export const warmUpGazetteer = () => withPlaces([{ title: 'Rain in Paris' }, { title: '巴黎下雨' }]);

/** Copies of the articles with their placement filled in. */
export async function withPlaces(articles) {
  if (articles.length === 0) return [];
  const { placeHeadline } = await loadGazetteer();
  const placed = [];
  for (const article of articles) {
    await pace();
    const { confidence, place, evidence } = placeHeadline(article);
    placed.push({
      ...article,
      confidence,
      placeName: place?.name ?? null,
      placeNameZh: place?.nameZh ?? null,
      country: place?.country ?? null,
      lat: place?.lat ?? null,
      lng: place?.lng ?? null,
      evidenceText: evidence?.text ?? null,
      evidenceField: evidence?.field ?? null,
      evidenceVia: evidence?.via ?? null,
      placementVersion: PLACEMENT_VERSION,
    });
  }
  return placed;
}

/** After an upgrade, places again what an older gazetteer placed. It saves as it goes, so it may be cut short. */
export async function placeOutdatedArticles() {
  for (;;) {
    const outdated = await loadPlacedByOtherVersion(PLACEMENT_VERSION, BATCH_SIZE);
    if (outdated.length === 0) return;
    announceChange({ stored: await savePlacements(await withPlaces(outdated)) });
  }
}
