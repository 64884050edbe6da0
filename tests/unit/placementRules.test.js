import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import * as fc from 'fast-check';
import { placeHeadline } from '../../src/placement/index.js';

const UNPLACED = { confidence: 'none', place: null, evidence: null };

function pin(title, summary = '') {
  const { place, confidence } = placeHeadline({ title, summary });
  return `${place?.name} ${confidence}`;
}

const runScript = (name, args, input) =>
  execFileSync(process.execPath, [fileURLToPath(new URL(`../../scripts/${name}.js`, import.meta.url)), ...args], {
    input,
    encoding: 'utf8',
  });

test('a city in the title is high, with its labels and the words that placed it', () => {
  assert.deepEqual(placeHeadline({ title: 'Floods hit Valencia', summary: '' }), {
    confidence: 'high',
    place: { name: 'Valencia', nameZh: '瓦伦西亚', country: 'ES', lat: 39.47, lng: -0.38, kind: 'city' },
    evidence: { text: 'Valencia', field: 'title', via: 'name' },
  });
});

test('a country or a region in the title is medium, whatever the summary names', () => {
  assert.equal(pin('Quake shakes Japan', 'Trains stopped in Osaka.'), 'Japan medium');
  assert.equal(pin('Texas passes a budget'), 'Texas medium');
});

test('中国 before an everyday word does not make it the county of that name', () => {
  for (const word of ['资源', '合作', '公安', '和平']) assert.equal(pin(`中国${word}问题引发关注`), 'China medium');
  assert.equal(pin('广西资源发生山洪'), 'Ziyuan high');
});

test('在 makes a famous foreign name a city, even where it starts like 在京', () => {
  assert.equal(pin('数千人在汉堡游行'), 'Hamburg high');
  assert.equal(pin('红叶节在京都开幕'), 'Kyoto high');
  assert.equal(pin('论坛在京举行'), 'Beijing high');
});

test('a match only in the summary is low, and no match is none', () => {
  assert.equal(pin('Trains stop', 'A quake shook Osaka.'), 'Osaka low');
  assert.deepEqual(placeHeadline({ title: 'Trains stop', summary: 'A signal failed.' }), UNPLACED);
});

test('a city beats a larger country, and within a step the larger population wins in either order', () => {
  assert.equal(pin('India sends envoy to Oslo'), 'Oslo high');
  assert.equal(pin('Norway and India sign a deal'), 'India medium');
  assert.equal(pin('India and Norway sign a deal'), 'India medium');
  assert.equal(pin('Flights link Oslo and Tokyo'), 'Tokyo high');
});

test('a place named with what holds it is one match, the smaller place', () => {
  assert.equal(pin('Drought grips Bavaria, Germany says'), 'Bavaria medium');
  assert.equal(pin('Port closes', 'Storms closed Marseille, the largest port in France.'), 'Marseille low');
});

test('an alias counts only where its field names no place outright', () => {
  assert.equal(pin('Chinese premier visits Fiji'), 'Fiji medium');
  assert.equal(pin('Chinese exports rise', 'Fiji bought more.'), 'China medium');
});

test('"region" picks the region over the city of its name', () => {
  assert.equal(placeHeadline({ title: 'Drones hit Kharkiv' }).place.kind, 'city');
  assert.equal(placeHeadline({ title: 'Drones hit Kharkiv region' }).place.kind, 'region');
});

test('a sea has no country', () => {
  assert.equal(placeHeadline({ title: 'Tanker adrift in the Red Sea' }).place.country, null);
});

test('evidence keeps the script, case and dots of the source', () => {
  const evidence = (title, summary) => placeHeadline({ title, summary }).evidence;
  assert.deepEqual(evidence('臺灣東部地震'), { text: '臺灣', field: 'title', via: 'name' });
  assert.deepEqual(evidence('U.S. jobs grow'), { text: 'U.S.', field: 'title', via: 'alias' });
  assert.deepEqual(evidence('Rates held', 'NAIROBI (Example Wire) - The bank held rates.'), {
    text: 'NAIROBI',
    field: 'summary',
    via: 'dateline',
  });
});

test('every spelling of a place gives the same pin', () => {
  const groups = [
    ['Snow in Kyiv', 'Snow in Kiev', '基辅降雪', '基輔降雪'],
    ['Rain in Sydney', '悉尼降雨', '雪梨降雨'],
    ['Rain in Taichung', '台中降雨', '臺中市降雨', '中市府公布預算'],
  ];
  for (const titles of groups) {
    const [first, ...others] = titles.map((title) => placeHeadline({ title }).place);
    assert.notEqual(first, null);
    for (const other of others) assert.deepEqual(other, first);
  }
});

test('missing, empty and odd fields are unplaced', () => {
  for (const row of [
    undefined,
    {},
    { title: '', summary: '' },
    { title: null, summary: 7 },
    { title: '🌍🔥\ud83d' },
    { title: 'constructor __proto__' },
  ]) {
    assert.deepEqual(placeHeadline(row), UNPLACED);
  }
});

test('emoji and a second script do not hide a name', () => {
  assert.equal(pin('🔥Lisbon🔥 burns'), 'Lisbon high');
  assert.equal(pin('iPhone在成都开售'), 'Chengdu high');
});

test('only the opening of a huge summary is read', () => {
  const filler = 'word '.repeat(200000);
  assert.equal(pin('Long read', `Notes from Lisbon. ${filler}`), 'Lisbon low');
  assert.deepEqual(placeHeadline({ title: 'Long read', summary: `${filler} Notes from Lisbon.` }), UNPLACED);
});

test('any text gives a consistent answer, whatever was placed before it', () => {
  const pieces = [
    'Paris',
    'Texas',
    'Georgia',
    'U.S.',
    'Mr.',
    'in',
    'County',
    'Ky.',
    "'s",
    ', ',
    ' ',
    ' - ',
    '(',
    '中',
    '美',
    '日本',
    '臺北',
    '市',
    '·',
    '《',
    '电',
  ];
  const text = fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary', maxLength: 3 })), { maxLength: 14 })
    .map((parts) => parts.join(''));
  const property = fc.property(text, text, (title, summary) => {
    const row = { title, summary };
    const answer = placeHeadline(row);
    assert.deepEqual(placeHeadline(row), answer);
    if (answer.confidence === 'none') return;
    const { place, evidence, confidence } = answer;
    assert.ok(evidence.text !== '' && row[evidence.field].includes(evidence.text));
    assert.ok(Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180);
    const inTitle = place.kind === 'city' ? 'high' : 'medium';
    assert.equal(confidence, evidence.field === 'summary' ? 'low' : inTitle);
  });
  fc.assert(property, { seed: 3, numRuns: 3000 });
});

test('the place command answers each line in order', () => {
  const lines = runScript('place', [], '{"title":"Floods hit Valencia"}\n{"title":"Nothing here"}\n')
    .trim()
    .split('\n');
  const answers = lines
    .map((line) => JSON.parse(line))
    .map(({ placeName, country, confidence }) => [placeName, country, confidence]);
  assert.deepEqual(answers, [
    ['Valencia', 'ES', 'high'],
    [null, null, 'none'],
  ]);
});

test('the score command scores the fixtures by default', () => {
  const { cases } = JSON.parse(runScript('score', ['--json']));
  assert.deepEqual([cases.rows, cases.right, cases.wrong], [84, 100, 0]);
});
