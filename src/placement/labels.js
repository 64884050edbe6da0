import { NAMES } from '../data/placement/names.js';
import { hasHan, toSimplified } from '../utils/hanScript.js';
import { definitionsOf } from './lists.js';
import { lazy, memoize } from './memoize.js';
import { findPlace } from './places.js';

const allLines = lazy(() => definitionsOf(NAMES).map((line) => ({ ...line, country: line.subject.split(', ')[1] })));

const linesByPlace = memoize((country) => {
  const lines = allLines().filter((line) => line.country === country);
  return new Map(lines.map((line) => [findPlace(line.subject), line]));
});

/** What the app is told of a place. It shows as names.js writes it, since GeoNames' names may be dated or regional. */
export const describePlace = memoize((place) => {
  const { country, lat, lng, kind } = place;
  const line = linesByPlace(country).get(place);
  const chinese = line?.items.find(hasHan);
  const name = line?.subject.split(', ')[0] ?? place.name;
  return Object.freeze({ name, nameZh: chinese ? toSimplified(chinese) : place.nameZh, country, lat, lng, kind });
});
