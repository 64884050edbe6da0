import assert from 'node:assert/strict';
import { startPublisher } from '../../scripts/standIn/publisher.js';
import { appTest, titled } from './harness.js';

const SIX_MINUTES = 6 * 60_000;

appTest('feeds that hang delay no other', async ({ open }) => {
  const hanging = Object.fromEntries(Array.from({ length: 8 }, (_, index) => [`slow${index}`, { hang: true }]));
  const reader = await open({ feeds: { ...hanging, wire: titled('Floods hit Valencia') } });
  await reader.testId('bubble').waitFor();
  assert.equal(await reader.page.locator('[aria-busy=true]').count(), 1);
});

appTest('Sources shows each status and the cause of a failure', async ({ open, publisher }) => {
  const feeds = {
    good: titled('Floods hit Valencia'),
    gone: { status: 404 },
    down: { status: 500 },
    page: { body: '<!doctype html><html><body>Hello</body></html>' },
    huge: { body: `<rss><channel>${' '.repeat(11 * 1024 * 1024)}</channel></rss>` },
    deep: { body: `<rss><channel><item>${'<a>'.repeat(500)}${'</a>'.repeat(500)}</item></channel></rss>` },
  };
  const reader = await open({ feeds });
  await reader.updated();
  await reader.refresh();
  await reader.see('News is up to date');
  assert.equal(publisher.requests.length, 6);
  for (let round = 0; round < 2; round += 1) {
    await reader.passTime(SIX_MINUTES);
    await reader.refresh();
  }
  assert.deepEqual(
    publisher.requests.filter(({ id }) => id === 'good').map(({ status }) => status),
    [200, 304, 304],
  );

  await reader.tab('Sources');
  assert.match(await reader.testId('source-status-good').innerText(), /^OK · Fetched /);
  assert.equal(await reader.testId('source-status-gone').innerText(), 'Unavailable');
  assert.equal(await reader.testId('source-status-down').innerText(), 'Failing');
  for (const cause of [/HTTP 500/, /not an RSS or Atom feed/, /over the size limit/, /nested too deeply/])
    await reader.see(cause);
});

appTest('switching a source off hides its news, and switching it on loads it at once', async ({ open, publisher }) => {
  const reader = await open({ feeds: { wire: titled('Floods hit Valencia') } });
  await reader.updated();
  await reader.tab('Sources');
  await reader.tap('wire', 'switch');
  await reader.tab('Map');
  await reader.see('No headlines yet. Pull to refresh or add sources.');
  publisher.publish('wire', titled('Bridge reopens in Lisbon'));
  await reader.tab('Sources');
  await reader.tap('wire', 'switch');
  await reader.tab('List');
  await reader.see('2 in the map’s view');
});

appTest(
  'acceptance 5: Add feed opens the Paywall; with Plus a page is refused and a feed is saved',
  async ({ open, t }) => {
    const secure = await startPublisher({ tls: true });
    t.after(secure.close);
    const feedUrl = secure.publish('harbour', titled('Bridge reopens in Lisbon', 'Floods hit Valencia'));
    const reader = await open();
    await reader.tab('Sources');
    await reader.tap('Add feed');
    await reader.see('This is a test purchase. No money is taken.');
    await reader.tap('Buy Plus · $4.99 once');

    await reader.fill('Name', 'Harbour');
    const refusals = [
      [secure.publish('page', { body: '<html><body>Hello</body></html>' }), 'This is not an RSS or Atom feed.'],
      [feedUrl.replace('https', 'http'), 'The address must start with https://'],
      [secure.publish('empty', { items: [] }), 'This feed has no items.'],
      [`${secure.origin}/missing.xml`, 'Nothing is at this address (HTTP 404).'],
      ['my feed', 'This is not a web address. It should start with https://'],
    ];
    for (const [url, message] of refusals) {
      await reader.fill('Feed URL', url);
      await reader.tap('Save');
      await reader.see(message);
      assert.equal(await reader.role('textbox', 'Feed URL').inputValue(), url);
    }
    await reader.fill('Feed URL', ` ${feedUrl.replace('https', 'HTTPS')} `);
    await reader.save();
    await reader.role('switch', 'Harbour').waitFor();

    await reader.tap('Add feed');
    await reader.fill('Feed URL', feedUrl);
    await reader.tap('Save');
    await reader.see('You already have this feed, as “Harbour”.');
    await reader.back();
    await reader.tap('Discard');

    await reader.tab('List');
    await reader.card('Lisbon').getByLabel('Add to favorites').click();
    await reader.tab('Sources');
    await reader.add('Harbour', { Name: 'Harbour Daily' });
    await reader.tap('Harbour Daily');
    await reader.tap('Delete feed');
    await reader.tap('Delete');
    await reader.tab('List');
    await reader.see('1 in the map’s view');
    assert.match(await reader.card('Lisbon').innerText(), /Harbour Daily/);
  },
);

appTest('acceptance 12: a refresh at the cap keeps 5,000 articles and every favorite', async ({ open, publisher }) => {
  const now = Date.now();
  const reports = (from, count) =>
    Array.from({ length: count }, (_, index) => ({
      title: `${from + index < 10 ? 'Oldest' : 'Later'} report ${from + index} from Lisbon`,
      publishedAt: now - (6000 - from - index) * 60_000,
    }));
  const reader = await open({ feeds: { wire: { items: reports(0, 5000) } }, viewport: { width: 390, height: 1200 } });
  await reader.updated();
  await reader.tap('Search');
  await reader.see('5000 articles on this device');
  await reader.fill('Search saved articles', 'oldest');
  await reader.see('10 results');
  for (let index = 0; index < 10; index += 1)
    await reader.card(`report ${index} from`).getByLabel('Add to favorites').click();
  await reader.back();

  publisher.publish('wire', { items: reports(5000, 100) });
  await reader.passTime(SIX_MINUTES);
  await reader.refresh();
  await reader.launch();
  await reader.tab('List');
  await reader.card('report 5099 from').waitFor();
  await reader.see('5000 in the map’s view');
  await reader.tab('Favorites');
  await reader.see('10 favorites');
});
