// Invented headlines, grouped by the kind of wrong pin that they guard against. The labels are model-labelled.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { describeMiss, judge, readLabelledRows } from '../../scripts/score.js';

const rows = readLabelledRows(fileURLToPath(new URL('../fixtures/placement', import.meta.url)));

for (const kind of new Set(rows.map((row) => row.kind))) {
  test(`placement: ${kind}`, () => {
    const judged = rows.filter((row) => row.kind === kind).map(judge);
    assert.deepEqual(judged.filter((row) => !row.isRight).map(describeMiss), []);
  });
}
