import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { THEMES } from '../../src/config/theme.js';
import { analysisOverlay, LAYER_NAMES } from '../../src/map/analysisLayers.js';
import { browserStyle } from '../../src/map/browserStyle.js';
import { mapboxStyle } from '../../src/map/mapboxStyle.js';

const ARTICLES = [
  { lng: -0.4, lat: 39.5, country: 'ES' },
  { lng: 38, lat: 20, country: null },
  { lng: null, lat: null, country: null },
];

for (const [name, styleFor] of Object.entries({ browserStyle, mapboxStyle })) {
  test(`${name} is valid with every layer on, with news and without`, () => {
    for (const articles of [ARTICLES, []]) {
      const base = styleFor(THEMES.dark.map, 'zh');
      const { sources, layers } = analysisOverlay(LAYER_NAMES, {
        articles,
        toneEvents: [{ lng: 0, lat: 0, tone: -3 }],
      });
      const style = { ...base, sources: { ...base.sources, ...sources }, layers: [...base.layers, ...layers] };
      assert.deepEqual(
        validateStyleMin(style).map(({ message }) => message),
        [],
      );
      assert.equal(layers.length, articles.length > 0 ? 3 : 2);
    }
  });
}
