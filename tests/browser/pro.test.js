import assert from 'node:assert/strict';
import { startAiStandIn } from '../../scripts/standIn/ai.js';
import { appTest, eventually, titled } from './harness.js';

const MINUTE = 60_000;

/** Runs in the page. Headless Chromium shows no notifications, so this records them. */
function recordNotifications() {
  window.shown = [];
  window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (Notification.permission = window.answer ?? 'granted');
    constructor(title, { body }) {
      window.shown.push(Object.assign(this, { title, body }));
    }
  };
}

appTest('acceptance 9: a keyword rule notifies once, and not again within 30 minutes', async ({ open, publisher }) => {
  const reader = await open({ feeds: { wire: titled('Old earthquake in Chile') }, initScript: recordNotifications });
  await reader.updated();
  await reader.buy('monthly');
  await reader.tab('List');
  await reader.tap('Alerts');
  await reader.add('Add alert', { Keywords: 'earthquake' });
  await reader.back();

  async function bodiesAfter(minutes, ...titles) {
    publisher.publish('wire', titled(...titles));
    await reader.passTime(minutes * MINUTE);
    await reader.refresh();
    return reader.page.evaluate(() => window.shown.map(({ body }) => body));
  }
  assert.deepEqual(await bodiesAfter(6, 'Earthquake shakes Lima', 'Floods hit Valencia'), ['Earthquake shakes Lima']);
  assert.deepEqual(await bodiesAfter(6, 'Second earthquake near Quito'), ['Earthquake shakes Lima']);
  assert.deepEqual(await bodiesAfter(25, 'Fair opens in Tokyo'), [
    'Earthquake shakes Lima',
    'Second earthquake near Quito',
  ]);

  await reader.page.evaluate(() => window.shown[0].onclick());
  await reader.role('heading', 'Earthquake shakes Lima').waitFor();
});

appTest('refusing notifications shows a banner', async ({ open }) => {
  const reader = await open({ initScript: recordNotifications });
  await reader.page.evaluate(() => (window.answer = 'denied'));
  await reader.tab('List');
  await reader.tap('Alerts');
  await reader.tap(/Pro monthly/);
  await reader.see(/^Notifications are off/);
});

appTest('acceptance 10: a topic’s chart has bars on the days with articles and 0 on the others', async ({ open }) => {
  const items = [
    ['Drought eases in Kenya', 0],
    ['Drought worsens in Chile', 3],
    ['Drought closes canal in Panama', 3],
    ['Drought declared in Spain', 11],
    ['Floods hit Valencia', 5],
  ].map(([title, daysAgo]) => ({ title, publishedAt: Date.now() - daysAgo * 1440 * MINUTE - 1000 }));
  const reader = await open({ feeds: { wire: { items } }, timezoneId: 'UTC' });
  await reader.updated();
  await reader.tab('List');
  await reader.tap('Topics');
  await reader.tap(/Pro monthly/);
  await reader.add('Add topic', { Name: 'Dry spells', Keywords: 'drought' });
  await reader.tap('Dry spells');
  await reader.see('4 articles in the last 30 days');

  const bars = await reader
    .testId('timeline-bar')
    .evaluateAll((rects) =>
      rects.map((rect) => [
        Number(rect.getAttribute('aria-label').split(': ')[1]),
        Number(rect.getAttribute('height')),
      ]),
    );
  const expected = { 29: [1, 55], 26: [2, 110], 18: [1, 55] };
  assert.deepEqual(
    bars,
    Array.from({ length: 30 }, (_, day) => expected[day] ?? [0, 2]),
  );
  const cards = await reader.testId('article-card').allInnerTexts();
  assert.ok(cards[0].includes('Kenya') && cards[3].includes('Spain'));

  await reader.tap('Edit topic');
  await reader.tap('Delete topic');
  await reader.tap('Delete');
  await reader.role('button', 'Add topic').waitFor();
});

async function askForSummary({ open, t }, key) {
  const service = await startAiStandIn();
  t.after(service.close);
  const reader = await open({
    feeds: { wire: { items: [{ title: 'Floods hit Valencia', summary: 'Streets are under water.' }] } },
  });
  await reader.buy('monthly');
  await reader.add('AI service', { Endpoint: service.endpoint, Model: 'small', 'API key': key });
  await reader.tab('List');
  await reader.card('Floods hit').click();
  await reader.tap('AI summary');
  return { reader, service };
}

appTest('acceptance 11: a wrong AI key shows "Check your AI key"', async (context) => {
  const { reader } = await askForSummary(context, 'wrong-key');
  await reader.see('Check your AI key');
});

appTest('the right key gives a summary, and is stored nowhere in the browser', async (context) => {
  const { reader, service } = await askForSummary(context, 'demo-key');
  await reader.role('button', 'AI summary').waitFor({ state: 'hidden' });
  assert.equal(await reader.role('button', 'Retry').count(), 0);
  assert.equal(service.requests.length, 1);
  assert.doesNotMatch(await reader.page.evaluate(() => JSON.stringify(localStorage)), /demo-key/);
  await reader.launch();
  await reader.role('button', 'Open original').waitFor();
  assert.equal(await reader.role('button', 'AI summary').count(), 0);
});

appTest('an AI service that hangs gets a retry button after 20 seconds', async (context) => {
  const { reader, service } = await askForSummary(context, 'hang');
  await reader.see('The server took too long to answer.');
  await reader.tap('Retry');
  await eventually(() => assert.equal(service.requests.length, 2));
});
