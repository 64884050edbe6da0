import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { withFileLock } from '../../scripts/lib/fileLock.js';
import { listen } from '../../scripts/lib/listen.js';
import { PROJECT_ROOT } from '../../scripts/lib/paths.js';

const scratch = mkdtempSync(path.join(os.tmpdir(), 'commands-'));
after(() => rmSync(scratch, { recursive: true }));

function assertRefused([script, ...args], message) {
  const { status, stderr } = spawnSync(process.execPath, [path.join(PROJECT_ROOT, 'scripts', script), ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: scratch },
    timeout: 30_000,
  });
  assert.equal(status, 1);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /^\s+at /m);
}

test('the demo says what is wrong with its options', async (t) => {
  const busy = await listen(() => {});
  t.after(busy.close);
  assertRefused(['demo.js', '--colour'], /Usage: npm run demo/);
  assertRefused(['demo.js', '--port', 'eighty'], /--port takes a number/);
  assertRefused(['demo.js', '--port', new URL(busy.origin).port], /is in use/);
  assertRefused(['demo.js', '--feeds', 'absent'], /There is no folder .*commands-.*absent/);
  assertRefused(['demo.js', '--feeds', '.'], /no \.xml file/);
});

test('start says what is wrong with a file of sources', () => {
  const source = { id: 'a', name: 'A', language: 'en', url: 'http://127.0.0.1/a.xml' };
  for (const [content, message] of [
    [{}, /must hold a list/],
    [[{ id: 'a' }], /Source 1 .* needs "name"/],
    [[{ ...source, url: 'feed.xml' }], /http or https/],
    [[source, source], /Source 2 .* repeats the id/],
  ]) {
    writeFileSync(path.join(scratch, 'sources.json'), JSON.stringify(content));
    assertRefused(['start.js', '--sources', 'sources.json'], message);
  }
});

test('builds take turns, and outlive a builder that was killed', async () => {
  const lock = path.join(scratch, 'build.lock');
  writeFileSync(lock, String(spawnSync(process.execPath, ['--version']).pid));
  const steps = [];
  const build = async () => {
    steps.push('start');
    await sleep(20);
    steps.push('end');
  };
  await Promise.all([withFileLock(lock, build), withFileLock(lock, build)]);
  assert.deepEqual(steps, ['start', 'end', 'start', 'end']);
});
