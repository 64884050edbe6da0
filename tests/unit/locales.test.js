import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import en from '../../src/i18n/locales/en.js';
import zh from '../../src/i18n/locales/zh.js';

const SOURCE = new URL('../../src/', import.meta.url);
const code = readdirSync(SOURCE, { recursive: true })
  .filter((name) => name.endsWith('.js') && !/^(data|i18n.locales)/.test(name))
  .map((name) => readFileSync(new URL(name, SOURCE), 'utf8'))
  .join('\n');
const found = (pattern) => [...code.matchAll(pattern)].map((match) => match[1]);
const slotsOf = (entry) => [...new Set((entry.other ?? entry).match(/%\{\w+\}/g))].sort();

test('both languages have the same keys, with the same slots', () => {
  assert.deepEqual(Object.keys(zh), Object.keys(en));
  for (const key of Object.keys(en)) assert.deepEqual(slotsOf(zh[key]), slotsOf(en[key]), key);
});

test('every key and every failure in the code has a string', () => {
  const keys = [
    ...found(/\b(?:t|showMessage)\('([\w.]+)'/g),
    ...found(/new Failure\('(\w+)'/g).map((name) => `error.${name}`),
  ];
  assert.ok(keys.length > 100);
  assert.deepEqual(
    keys.filter((key) => !(key in en)),
    [],
  );
});
