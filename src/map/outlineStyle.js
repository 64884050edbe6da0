import { feature, mesh } from 'topojson-client';
import { OUTLINES_TOPOJSON } from '../data/generated/outlines.js';

let sources;

function outlineSources() {
  const topology = JSON.parse(OUTLINES_TOPOJSON);
  const { countries } = topology.objects;
  return {
    countries: { type: 'geojson', data: feature(topology, countries) },
    borders: { type: 'geojson', data: mesh(topology, countries, (a, b) => a !== b) },
  };
}

export const borderPaint = (palette) => ({
  'line-color': palette.border,
  'line-width': ['interpolate', ['linear'], ['zoom'], 0, 0.5, 6, 1.4],
});

/** The bundled map: land, sea and borders. It needs no network, token or font. */
export function outlineStyle(palette) {
  sources ??= outlineSources();
  return {
    version: 8,
    sources,
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        paint: { 'fill-color': palette.land, 'fill-outline-color': palette.coast },
      },
      { id: 'borders', type: 'line', source: 'borders', layout: { 'line-join': 'round' }, paint: borderPaint(palette) },
    ],
  };
}
