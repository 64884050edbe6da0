import assert from 'node:assert/strict';
import { test } from 'node:test';
import { THEMES } from '../../src/config/theme.js';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

for (const [name, { colors, map }] of Object.entries(THEMES)) {
  test(`${name} text keeps a contrast of 4.5`, () => {
    const pairs = [
      ...['text', 'secondary', 'primary', 'good', 'caution', 'danger'].flatMap((tone) =>
        ['background', 'surface', 'tint'].map((ground) => [colors[tone], colors[ground]]),
      ),
      [colors.onPrimary, colors.primary],
      [map.label, map.land],
    ];
    assert.deepEqual(
      pairs.filter((pair) => contrast(...pair) < 4.5),
      [],
    );
  });
}
