import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feature } from 'topojson-client';
import { OUTLINES_TOPOJSON } from '../../src/data/generated/outlines.js';

const world = JSON.parse(OUTLINES_TOPOJSON);
const countries = feature(world, world.objects.countries).features;
const ringsOf = ({ geometry }) => (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat());
const edgesOf = (country) => ringsOf(country).flatMap((ring) => ring.slice(1).map((end, index) => [ring[index], end]));

/** Treats longitude and latitude as a flat plane, as the map does. */
const covers = (country, [lng, lat]) =>
  edgesOf(country).filter(
    ([[x1, y1], [x2, y2]]) => y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1),
  ).length %
    2 ===
  1;
const codesAt = (point) =>
  countries.filter((country) => covers(country, point)).map(({ properties }) => properties.code);

test('each outline has a two-letter code of its own', () => {
  const codes = countries.map(({ properties }) => properties.code);
  for (const code of codes) assert.match(code, /^[A-Z]{2}$/);
  assert.equal(new Set(codes).size, codes.length);
});

test('small states and separately coded regions keep their outlines', () => {
  for (const code of ['HK', 'MO', 'TW', 'PS', 'XK', 'SG', 'MT', 'MV', 'NR', 'TV', 'MC', 'BB']) {
    const country = countries.find(({ properties }) => properties.code === code);
    assert.ok(country && ringsOf(country)[0].length >= 4, code);
  }
});

test('no edge smears across the map', () => {
  for (const country of countries) {
    const smears = edgesOf(country).filter(([[x1, y1], [x2]]) => Math.abs(x1 - x2) > 30 && y1 > -89);
    assert.deepEqual(smears, [], country.properties.code);
  }
});

test('land lies in its own country and open sea in none', () => {
  assert.deepEqual(codesAt([-3.7, 40.4]), ['ES']);
  assert.deepEqual(codesAt([28.2, -29.5]), ['LS']);
  assert.deepEqual(codesAt([-177, 67]), ['RU']);
  assert.deepEqual(codesAt([178, -17.8]), ['FJ']);
  assert.deepEqual(codesAt([0, -84]), ['AQ']);
  assert.deepEqual(codesAt([0, 67]), []);
  assert.deepEqual(codesAt([-20, -16.5]), []);
});
