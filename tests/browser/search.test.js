import assert from 'node:assert/strict';
import { startSearchStandIn } from '../../scripts/standIn/search.js';
import { appTest, titled } from './harness.js';

const daysAgo = (days) => Date.now() - days * 86_400_000;
const FOUND = [
  { title: 'Election count begins in Nairobi', publishedAt: daysAgo(1) },
  { title: 'Election date set in Peru', publishedAt: daysAgo(2) },
  { title: 'Last election remembered in Mombasa', publishedAt: daysAgo(60) },
].map((story, index) => ({ ...story, summary: '', url: `https://news.example/${index}` }));

async function openRegionalSearch({ open, t }) {
  const providers = await startSearchStandIn({ articles: FOUND });
  t.after(providers.close);
  const reader = await open({ search: { primaryUrl: providers.primaryUrl, backupUrl: providers.backupUrl } });
  await reader.tap('Search');
  await reader.tab('News search');
  await reader.tap(/Buy Plus/);
  await reader.fill('Search for', 'election');
  return { reader, providers };
}

appTest('acceptance 6: when the primary answers 500, the backup’s results show with a note', async (context) => {
  const { reader, providers } = await openRegionalSearch(context);
  providers.setBehavior('primary', { status: 500 });
  await reader.tap('Search news');
  await reader.see('Using backup provider');
  await reader.card('Election count begins in Nairobi').getByText('Nairobi, Kenya').waitFor();
  assert.deepEqual(
    providers.requests.map(({ provider }) => provider),
    ['primary', 'backup'],
  );
  await reader.tab('On the map');
  await reader.testId('bubble').first().waitFor();

  providers.setBehavior('backup', { status: 429 });
  await reader.tap('Change');
  await reader.tap('Search news');
  await reader.see('Search unavailable, try later');
  await reader.card('Election date set in Peru').waitFor();
});

appTest('country and dates are applied on the device, and a starred result is kept', async (context) => {
  const { reader } = await openRegionalSearch(context);
  await reader.tap('Country or region', 'radio');
  await reader.fill('Find a country or region', 'ken');
  await reader.tap('Kenya');
  await reader.fill('From', '01/02/2026');
  await reader.tap('Search news');
  await reader.see(/Type a real date, year first/);
  await reader.fill('From', new Date(daysAgo(10)).toISOString().slice(0, 10));
  await reader.tap('Search news');
  await reader.see('List (1)');
  assert.equal(await reader.text('Using backup provider').count(), 0);

  await reader.card('Nairobi').getByLabel('Add to favorites').click();
  await reader.back();
  await reader.tab('List');
  await reader.tab('Favorites');
  await reader.card('Nairobi').getByText('news.example').waitFor();
});

appTest('with no provider, news search says so and searches the stored articles', async ({ open }) => {
  const reader = await open({ feeds: { wire: titled('Election date set in Chile', 'Floods hit Valencia') } });
  await reader.updated();
  await reader.tap('Search');
  await reader.tab('News search');
  await reader.tap(/Buy Plus/);
  await reader.see('No search provider is set, so this searches your saved articles.');
  await reader.fill('Search for', 'election');
  await reader.tap('Search news');
  await reader.see('List (1)');
  await reader.card('Chile').waitFor();
});

/** Runs in the page: airplane mode, though the page itself still loads, as an installed app would. */
function followAirplaneMode() {
  Object.defineProperty(Navigator.prototype, 'onLine', { get: () => !localStorage.getItem('airplaneMode') });
}

appTest(
  'acceptance 7: offline, the banner shows, cached news appears and saved search works',
  async ({ open, publisher }) => {
    const feeds = { wire: titled('Floods hit Valencia', 'Rents rise 50% in Lisbon', '臺灣花蓮發生地震') };
    const reader = await open({ feeds, initScript: followAirplaneMode });
    await reader.updated();
    await reader.passTime(3_600_000);
    await reader.page.evaluate(() => localStorage.setItem('airplaneMode', 'on'));
    await reader.launch();

    await reader.see('You’re offline. Showing saved articles.');
    await reader.testId('bubble').first().waitFor();
    await reader.tap('Search');
    for (const [query, title] of [
      ['FLOOD', 'Floods hit'],
      ['台湾', '花蓮'],
      ['地震', '花蓮'],
      ['%', 'Rents rise'],
    ]) {
      await reader.fill('Search saved articles', query);
      await reader.card(title).waitFor();
      await reader.see('1 result');
    }
    await reader.fill('Search saved articles', '_\'"');
    await reader.see('0 results');
    assert.equal(publisher.requests.length, 1);
  },
);

appTest('the banner follows the connection, and news loads when it returns', async ({ open, publisher }) => {
  const reader = await open({ feeds: { wire: titled('Floods hit Valencia') } });
  await reader.updated();
  await reader.context.setOffline(true);
  await reader.see('You’re offline. Showing saved articles.');
  publisher.publish('wire', titled('Bridge reopens in Lisbon'));
  await reader.passTime(3_600_000);
  await reader.context.setOffline(false);
  await reader.role('button', /^2 stories/).waitFor();
  assert.equal(await reader.text(/You’re offline/).count(), 0);
});
