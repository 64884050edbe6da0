import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { appTest, titled } from './harness.js';

const feeds = {
  wire: titled('Floods hit Valencia', 'Floodlights fail in Lisbon', '=1+1 is the answer in Madrid', '巴黎發生罷工'),
};
const camera = { lng: -2, lat: 43, zoom: 3.5 };

async function download(reader, format) {
  const [file] = await Promise.all([reader.page.waitForEvent('download'), reader.tap(format)]);
  return readFile(await file.path(), 'utf8');
}

async function tagFloods(reader) {
  await reader.tab('List');
  await reader.card('Floods hit').click();
  await reader.tap('Tag');
  await reader.add('Add tag', { Name: 'Weather' });
  await reader.role('checkbox', 'Weather').and(reader.page.locator('[aria-checked=true]')).waitFor();
  await reader.back();
  await reader.back();
}

appTest('a filter applies to the map and the List alike, and the chip shows it', async ({ open }) => {
  const reader = await open({ feeds, camera });
  await reader.buy('plus');
  await reader.tab('Map');
  await reader.tap('Filter');
  await reader.add('Add filter', { Name: 'Trouble', 'Include keywords': 'floods、罢工，flood' });
  await reader.back();
  await reader.role('button', '1 on').waitFor();
  assert.equal((await reader.settledBubbles()).length, 2);
  await reader.tab('List');
  await reader.see('Filtered · 2 in the map’s view');

  await reader.tab('Map');
  await reader.tap('1 on');
  await reader.tap('Trouble', 'switch');
  await reader.back();
  await reader.tab('List');
  await reader.see('4 in the map’s view');
});

appTest('tags are made, renamed, listed and deleted', async ({ open }) => {
  const reader = await open({ feeds, camera });
  await reader.buy('plus');
  await tagFloods(reader);
  await reader.tab('Map');
  await reader.tap('Filter');
  await reader.tap('Edit Weather');
  await reader.fill('Name', 'x'.repeat(31));
  await reader.tap('Save');
  await reader.see('Use at most 30 characters.');
  await reader.fill('Name', 'Storms');
  await reader.tap('Rose', 'radio');
  await reader.save();
  await reader.tap('Storms');
  await reader.card('Floods hit').getByText('Storms').waitFor();
  await reader.back();
  await reader.tap('Edit Storms');
  await reader.tap('Delete tag');
  await reader.tap('Delete');
  await reader.role('button', 'Add tag').waitFor();
  await reader.back();
  await reader.tab('List');
  assert.doesNotMatch(await reader.card('Floods hit').innerText(), /Storms/);
});

appTest('everything exports as CSV that Excel reads as text, and a selection as JSON', async ({ open }) => {
  const reader = await open({ feeds, camera });
  await reader.buy('plus');
  await tagFloods(reader);
  await reader.tab('Settings');
  await reader.tap('Export all');
  const csv = await download(reader, 'CSV');
  assert.ok(csv.startsWith('\ufefftitle,url,source,publishedAt,place,tags\r\n'));
  const rows = Papa.parse(csv.slice(1), { header: true }).data;
  assert.deepEqual(rows.map(({ title, place, tags }) => [title, place, tags]).sort(), [
    ["'=1+1 is the answer in Madrid", 'Madrid', ''],
    ['Floodlights fail in Lisbon', 'Lisbon', ''],
    ['Floods hit Valencia', 'Valencia', 'Weather'],
    ['巴黎發生罷工', 'Paris', ''],
  ]);

  await reader.tab('List');
  await reader.card('Floods hit').click({ delay: 900 });
  await reader.card('Madrid').click();
  await reader.see('2 selected');
  await reader.tap('Export');
  const selected = JSON.parse(await download(reader, 'JSON')).map(({ title, tags }) => [title, tags]);
  assert.deepEqual(selected.sort(), [
    ['=1+1 is the answer in Madrid', []],
    ['Floods hit Valencia', ['Weather']],
  ]);
});

appTest('a cancelled, failed or pending purchase unlocks nothing', async ({ open }) => {
  const reader = await open();
  await reader.tab('Settings');
  await reader.tap('Upgrade');
  const outcomes = {
    'Is cancelled': /^Purchase cancelled/,
    Fails: /^The purchase failed/,
    'Stays pending': /waiting for approval/,
  };
  for (const [outcome, message] of Object.entries(outcomes)) {
    await reader.tap(outcome, 'radio');
    await reader.tap(/Buy Plus/);
    await reader.see(message);
  }
  await reader.tap('Restore purchases');
  await reader.see('No purchase was found');
  await reader.see('You’re on the free plan');
});

appTest('after a lapse, what the reader made stays visible and read-only', async ({ open }) => {
  const reader = await open({ feeds, camera });
  await reader.buy('monthly');
  await tagFloods(reader);
  await reader.tab('Map');
  await reader.tap('Filter');
  await reader.add('Add filter', { Name: 'Trouble', 'Include keywords': 'floods' });
  await reader.back();
  await reader.tab('Settings');
  await reader.tap('Upgrade');
  await reader.tap('Let the test subscription lapse');
  await reader.see('You’re on the free plan');
  await reader.back();

  await reader.tab('List');
  await reader.see('4 in the map’s view');
  await reader.card('Floods hit').getByText('Weather').waitFor();
  await reader.tab('Map');
  await reader.tap('Filter');
  await reader.see(/What you made is kept, read-only/);
  await reader.see('With floods');
  await reader.tap('Edit Weather');
  await reader.see('Needs Plus');
});
