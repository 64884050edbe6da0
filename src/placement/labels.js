import { NAMES } from '../data/placement/names.js';
import { hasHan, toSimplified } from '../utils/hanScript.js';
import { definitionsOf } from './lists.js';
import { lazy, memoize } from './memoize.js';
import { findPlace } from './places.js';

const linesByCountry = lazy(() => {
  const lines = new Map();
  for (const line of definitionsOf(NAMES)) {
    const country = line.subject.split(', ')[1];
    if (country) lines.set(country, [...(lines.get(country) ?? []), line]);
  }
  return lines;
});

/** A place shows as its line in names.js writes it, since GeoNames' own names may be dated or regional. */
export const labelsOf = memoize((place) => {
  const line = linesByCountry()
    .get(place.country)
    ?.find(({ subject }) => findPlace(subject) === place);
  const chinese = line?.items.find(hasHan);
  return { name: line?.subject.split(', ')[0] ?? place.name, nameZh: chinese ? toSimplified(chinese) : place.nameZh };
});
