import { TONE_SAMPLE } from '../data/toneSample';
import { isInside } from '../utils/bounds';

/** Events in the box, as `{ lng, lat, tone }` with tone from -10 (negative) to 10. This version reads sample data. */
export async function toneFor(bbox) {
  return TONE_SAMPLE.map(([lng, lat, tone]) => ({ lng, lat, tone })).filter((event) => isInside(bbox, event));
}
