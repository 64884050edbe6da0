// The Pro layers, in the style format that Mapbox and MapLibre share.
import { pointSource } from './geojson.js';

/** Each layer's colours, low to high, for the map and its legend. */
export const LAYER_RAMPS = {
  choropleth: ['#C9D8E6', '#9DB6CE', '#6F92B4', '#456D96'],
  heatmap: ['#F2D9A0', '#E8AE62', '#D2743C', '#A83C28'],
  tone: ['#B5483A', '#DDA396', '#C9C9C9', '#8DB8AE', '#2F7F70'],
};
export const LAYER_NAMES = ['heatmap', 'choropleth', 'tone'];

/** Stops that spread the colours evenly from `low` to `high`. */
const stops = (colors, low, high) =>
  colors.flatMap((color, index) => [low + ((high - low) * index) / (colors.length - 1), color]);

/** News is so uneven that on a linear scale only the busiest place would show. */
const shareOf = (count, most) => Math.log(1 + count) / Math.log(1 + most);

function tally(articles, keyOf) {
  const counts = new Map();
  for (const article of articles) {
    const key = keyOf(article);
    if (key === null) continue;
    if (!counts.has(key)) counts.set(key, { key, lng: article.lng, lat: article.lat, count: 0 });
    counts.get(key).count += 1;
  }
  const entries = [...counts.values()];
  return { entries, most: Math.max(0, ...entries.map(({ count }) => count)) };
}

function choropleth({ articles }) {
  const { entries, most } = tally(articles, ({ country }) => country);
  if (entries.length === 0) return { sources: {}, layers: [] };
  const share = ['match', ['get', 'code'], ...entries.flatMap(({ key, count }) => [key, shareOf(count, most)]), 0];
  const layer = {
    id: 'choropleth',
    type: 'fill',
    source: 'countries',
    filter: ['>', share, 0],
    paint: {
      'fill-color': ['interpolate', ['linear'], share, ...stops(LAYER_RAMPS.choropleth, 0, 1)],
      'fill-opacity': 0.7,
    },
  };
  return { sources: {}, layers: [layer] };
}

function heatmap({ articles }) {
  const { entries, most } = tally(articles, ({ lat, lng }) => (lat == null ? null : `${lat},${lng}`));
  const ramp = [0, 'rgba(242, 217, 160, 0)', ...stops(LAYER_RAMPS.heatmap, 0.15, 1)];
  const paint = {
    'heatmap-weight': ['get', 'weight'],
    'heatmap-intensity': 2,
    'heatmap-radius': ['interpolate', ['linear'], ['zoom'], 0, 36, 6, 80],
    'heatmap-color': ['interpolate', ['linear'], ['heatmap-density'], ...ramp],
    'heatmap-opacity': 0.7,
  };
  return {
    sources: { heat: pointSource(entries, ({ count }) => ({ weight: shareOf(count, most) })) },
    layers: [{ id: 'heatmap', type: 'heatmap', source: 'heat', paint }],
  };
}

function tone({ toneEvents }) {
  const paint = {
    'circle-color': ['interpolate', ['linear'], ['get', 'tone'], ...stops(LAYER_RAMPS.tone, -10, 10)],
    'circle-radius': ['interpolate', ['linear'], ['zoom'], 0, 14, 6, 64],
    'circle-blur': 0.4,
    'circle-opacity': 0.7,
  };
  return {
    sources: { events: pointSource(toneEvents, (event) => ({ tone: event.tone })) },
    layers: [{ id: 'tone', type: 'circle', source: 'events', paint }],
  };
}

/** Bottom to top. */
const BUILDERS = { choropleth, heatmap, tone };

/** The `{ sources, layers }` to draw over the map for the layers named, from `{ articles, toneEvents }`. */
export function analysisOverlay(names, data) {
  const parts = Object.keys(BUILDERS)
    .filter((name) => names.includes(name))
    .map((name) => BUILDERS[name](data));
  return {
    sources: Object.assign({}, ...parts.map(({ sources }) => sources)),
    layers: parts.flatMap(({ layers }) => layers),
  };
}
