// The places themselves. Each is decoded when first asked for, and is one object from then on.
import { LATIN_NAME_PAGES } from '../data/generated/latinNames.js';
import { PLACE_PAGES, PLACES_PER_PAGE } from '../data/generated/places.js';
import { COUNTRIES } from '../data/generated/countries.js';
import { EXTRA_PLACES } from '../data/placement/extraPlaces.js';
import { latinKey, WORD_JOINER } from './keys.js';
import { itemsOf, linesOf } from './lists.js';
import { lazy, memoize } from './memoize.js';
import { searchTable } from './sortedTable.js';

const KM_PER_DEGREE = 111;
const SAME_TOWN_KM = 60;
// A place earns its line in the extra list by being in the news, whatever its size.
const EXTRA_PROMINENCE = 7.2;

export function distanceKm(a, b) {
  const across = Math.abs(a.lng - b.lng);
  const east = Math.min(across, 360 - across) * Math.cos(((a.lat + b.lat) * Math.PI) / 360);
  return Math.hypot(a.lat - b.lat, east) * KM_PER_DEGREE;
}

/** Whether `inner` lies in `outer`, at any depth. */
export function holds(outer, inner) {
  for (let parent = inner.parent; parent; parent = parent.parent) {
    if (parent === outer) return true;
  }
  return false;
}

/** The lines of the extra list, by the reference that other lists use for each. */
export const extraLines = lazy(() => {
  const lines = linesOf(EXTRA_PLACES).map((line) => {
    const [name, nameZh, kind, within, point, population, otherNames = ''] = line.split(' | ');
    const country = within === '-' ? null : (within.split(', ')[1] ?? within);
    const names = [name, nameZh, ...itemsOf(otherNames)];
    return [country ? `${name}, ${country}` : name, { name, nameZh, kind, within, country, point, population, names }];
  });
  return new Map(lines);
});

const extraPlace = memoize((reference) => {
  const { name, nameZh, kind, within, country, point, population } = extraLines().get(reference);
  const [lat, lng] = itemsOf(point).map(Number);
  const parent = country ? findPlace(within) : null;
  return {
    name,
    nameZh,
    kind,
    country,
    parent,
    lat,
    lng,
    population: Number(population),
    prominence: EXTRA_PROMINENCE,
  };
});

const placeWithId = memoize((id) => {
  const row = PLACE_PAGES[Math.floor(id / PLACES_PER_PAGE)].split(';')[id % PLACES_PER_PAGE];
  const [name, nameZh, mark, parentId, lat, lng, population, prominence] = row.split('|');
  const parent = parentId ? placeWithId(parseInt(parentId, 36)) : null;
  const place = {
    name,
    nameZh: nameZh || null,
    kind: mark === '' ? 'city' : mark === 'r' ? 'region' : 'country',
    country: parent ? parent.country : mark,
    parent,
    lat: lat / 100,
    lng: lng / 100,
    population: parseInt(population, 36),
    prominence: prominence / 10,
  };
  const reference = `${name}, ${place.country}`;
  if (extraLines().get(reference)?.kind !== place.kind) return place;
  const corrected = extraPlace(reference);
  return place.kind === 'region' || distanceKm(place, corrected) < SAME_TOWN_KM ? corrected : place;
}, Infinity);

/** The places of a row in a generated name table: a trust digit, then their ids. */
export const placesOfRow = (row) => itemsOf(row.slice(1)).map((id) => placeWithId(parseInt(id, 36)));

/** The place that a list means by "ES", "Valencia, ES", "Quebec, CA, region" or "Red Sea"; null if there is none. */
export const findPlace = memoize((reference) => {
  if (extraLines().has(reference)) return extraPlace(reference);
  const [name, country, kind] = reference.split(', ');
  if (!country) {
    // Countries come first among the places, in the order of COUNTRIES.
    const id = COUNTRIES.findIndex(({ code }) => code === name);
    return id < 0 ? null : placeWithId(id);
  }
  const { value } = searchTable(LATIN_NAME_PAGES, latinKey(name), WORD_JOINER);
  const fits = (place) => place.country === country && (kind ? place.kind === kind : place.kind !== 'country');
  return (value && placesOfRow(value).find(fits)) ?? null;
});
