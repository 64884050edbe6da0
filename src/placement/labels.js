import { NAMES } from '../data/placement/names.js';
import { hasHan, toSimplified } from '../utils/hanScript.js';
import { definitionsOf } from './lists.js';
import { lazy } from './memoize.js';
import { findPlace } from './places.js';

const listedNames = lazy(() => new Map(definitionsOf(NAMES).map(({ subject, items }) => [subject, items])));

/** The first Chinese name on the place's line in names.js, else GeoNames' own, which may be a regional spelling. */
export function chineseLabel(place) {
  const reference = `${place.name}, ${place.country}`;
  const subject = [`${reference}, ${place.kind}`, reference].find(
    (form) => listedNames().has(form) && findPlace(form) === place,
  );
  const listed = subject && listedNames().get(subject).find(hasHan);
  return listed ? toSimplified(listed) : place.nameZh;
}
