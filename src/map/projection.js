// Web Mercator as both map libraries draw it. World coordinates run from 0 to 1, west to east and north to south.
// A view is a camera and the map's size in pixels: { lng, lat, zoom, width, height }.
import { wrapLongitude } from '../utils/bounds.js';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 10;
const TILE_SIZE = 512;

export const worldSize = (zoom) => TILE_SIZE * 2 ** zoom;
export const toX = (lng) => lng / 360 + 0.5;
export const toLng = (x) => wrapLongitude((x - 0.5) * 360);
export const toLat = (y) => (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;

export function toY(lat) {
  const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return Math.min(1, Math.max(0, y));
}

/** How far east `x` lies of `from`, the short way round the world. */
export const eastOf = (from, x) => x - from - Math.round(x - from);

/** Returns a function from world coordinates to pixels in the view. */
export function projectorFor({ lng, lat, zoom, width, height }) {
  const size = worldSize(zoom);
  const centerX = toX(lng);
  const centerY = toY(lat);
  return ({ x, y }) => ({ x: width / 2 + eastOf(centerX, x) * size, y: height / 2 + (y - centerY) * size });
}

/** The view as [west, south, east, north]. West is above east when it crosses the antimeridian. */
export function boundsOf({ lng, lat, zoom, width, height }) {
  const halfWidth = width / 2 / worldSize(zoom);
  const halfHeight = height / 2 / worldSize(zoom);
  const top = toY(lat) - halfHeight;
  const bottom = toY(lat) + halfHeight;
  const [west, east] = halfWidth >= 0.5 ? [-180, 180] : [toLng(toX(lng) - halfWidth), toLng(toX(lng) + halfWidth)];
  // Mercator stops at 85 degrees, and what lies beyond is drawn on that edge.
  const edge = 0.5 / worldSize(zoom);
  return [west, bottom >= 1 - edge ? -90 : toLat(bottom), east, top <= edge ? 90 : toLat(top)];
}
