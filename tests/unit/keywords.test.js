import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { matchAnyKeyword, parseKeywords, queryPatterns } from '../../src/utils/keywords.js';

test('lists are split as people type them', () => {
  assert.deepEqual(parseKeywords(' flood,地震，heat  wave、台风；flood,, ＮＡＳＡ\u3000'), [
    'flood',
    '地震',
    'heat wave',
    '台风',
    'NASA',
  ]);
});

const CASES = [
  ['war', 'WAR ends', true],
  ['war', 'A warm week in Delaware', false],
  ['war', 'Post-war boom', true],
  ['Iran', 'Iran’s reply', true],
  ['NASA', '美国NASA宣布', true],
  ['AI', '生成式ＡＩ热潮', true],
  ['heat wave', 'Heat\u00a0wave ends', true],
  ['sao paulo', 'São Paulo votes', true],
  ['Zürich', 'Zurich votes', true],
  ['caf', 'Café opens', false],
  ["people's", 'People’s vote', true],
  ['C++', 'C++ turns forty', true],
  ['U.S.', 'UASB reactors', false],
  ['地震', '花蓮發生地震後', true],
  ['台湾', '臺灣選舉', true],
  ['選舉', '台湾选举', true],
];
for (const [keyword, text, expected] of CASES) {
  test(`"${keyword}" ${expected ? 'matches' : 'does not match'} "${text}"`, () => {
    assert.equal(matchAnyKeyword([keyword])(text), expected);
  });
}

test('whatever is typed is plain text, and finds itself', () => {
  const typed = fc.oneof(fc.string({ unit: 'grapheme-ascii' }), fc.string({ unit: 'grapheme' }));
  const findsItself = (text) => {
    for (const keyword of parseKeywords(text)) {
      assert.ok(matchAnyKeyword([keyword])(`( ${keyword} )`));
      assert.ok(queryPatterns(keyword).every((pattern) => pattern.test(keyword)));
    }
  };
  fc.assert(fc.property(typed, findsItself), { seed: 20270106, numRuns: 1000 });
  assert.equal(queryPatterns('.*')[0].test('anything'), false);
  assert.ok(matchAnyKeyword(['İstanbul'])('İstanbul votes') && matchAnyKeyword(['İstanbul'])('Istanbul votes'));
});
