import assert from 'node:assert/strict';
import { inventFeeds } from '../../scripts/standIn/inventFeeds.js';
import { appTest, eventually, titled } from './harness.js';

const busyWorld = () =>
  Object.fromEntries(inventFeeds({ feeds: 6, itemsPerFeed: 100 }).map(({ id, items }) => [id, { items }]));
const overlap = (a, b) => a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;
const hasHeadline = ({ width }) => width > 40;

async function drag(page, [x, y], [dx, dy]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 4 });
  await page.waitForTimeout(400); // Stopping first avoids a fling.
  await page.mouse.up();
}

appTest('drawn bubbles never overlap or cut their headline, from world to city zoom', async ({ open }) => {
  const reader = await open({ feeds: busyWorld(), camera: { lng: 8, lat: 48, zoom: 0.6 } });
  await reader.updated();
  for (let level = 0; level < 5; level += 1) {
    const bubbles = await reader.settledBubbles();
    assert.ok(bubbles.length <= 100 && bubbles.some(hasHeadline));
    bubbles.forEach((a, index) =>
      bubbles.slice(0, index).forEach((b) => assert.ok(!overlap(a, b), `${a.text} / ${b.text}`)),
    );
    const clipped = await reader.testId('bubble').evaluateAll((boxes) =>
      boxes
        .map((box) => box.lastChild)
        .filter((text) => text.scrollHeight > text.clientHeight + 5)
        .map((text) => text.innerText),
    );
    assert.deepEqual(clipped, []);
    await reader.tap('Zoom in');
  }
});

appTest(
  'a small pan moves the headlines without reshuffling them, and a refresh never moves the map',
  async ({ open, publisher }) => {
    const reader = await open({ feeds: busyWorld(), camera: { lng: 8, lat: 48, zoom: 3.1 } });
    await reader.updated();
    const before = (await reader.settledBubbles()).filter(hasHeadline);
    await drag(reader.page, [200, 400], [20, 12]);
    const after = await reader.settledBubbles();
    assert.equal(await reader.role('button', 'Close').count(), 0);
    for (const bubble of before) {
      const moved = after.find(({ text }) => text === bubble.text);
      assert.ok(Math.abs(moved.left - bubble.left - 20) < 6 && Math.abs(moved.top - bubble.top - 12) < 6, bubble.text);
    }

    const camera = await reader.camera();
    publisher.publish(Object.keys(busyWorld())[0], titled('Fair opens in Tokyo'));
    await reader.passTime(6 * 60_000);
    await reader.refresh();
    await reader.settledBubbles();
    assert.deepEqual(await reader.camera(), camera);
  },
);

appTest('800 stories at one point open a sheet that scrolls, and keeps its place', async ({ open }) => {
  const items = Array.from({ length: 800 }, (_, index) => ({
    title: `Report ${index} from Lisbon`,
    publishedAt: Date.now() - index * 60_000,
  }));
  const reader = await open({ feeds: { wire: { items } } });
  await reader.tap(/^800 stories/);
  await reader.see('Lisbon, Portugal · 800 stories');
  assert.ok((await reader.testId('article-card').count()) < 40);
  await reader.page.mouse.move(200, 600);
  await eventually(async () => {
    await reader.page.mouse.wheel(0, 100_000);
    await reader.card('Report 799 from').click({ timeout: 1000 });
  });
  await reader.role('heading', 'Report 799 from Lisbon').waitFor();
  await reader.back();
  await reader.card('Report 799 from').waitFor();
});

appTest('the List shows the map’s view, also across the antimeridian', async ({ open }) => {
  const feeds = { wire: titled('Market reopens in Suva', 'Regatta starts in Apia', 'Bridge reopens in Lisbon') };
  const reader = await open({ feeds, camera: { lng: 180, lat: -16, zoom: 3 } });
  await reader.updated();
  assert.equal((await reader.settledBubbles()).length, 2);
  await reader.tab('List');
  await reader.see('2 in the map’s view');
  await reader.card('Suva').waitFor();
  await reader.card('Apia').waitFor();
});

appTest('zoomed all the way out in a wide window, the List has the whole world', async ({ open }) => {
  const feeds = { wire: titled('Market reopens in Suva', 'Snow falls on Anchorage', 'Bridge reopens in Lisbon') };
  const reader = await open({ feeds, viewport: { width: 1200, height: 700 } });
  await reader.updated();
  await reader.tab('List');
  await reader.see('3 in the map’s view');
});

appTest('the first view turns to the news when all of it is elsewhere', async ({ open }) => {
  const reader = await open({ feeds: { wire: titled('Ferry strike in Auckland', 'Storm nears Sydney') } });
  await eventually(async () => {
    const onScreen = (await reader.bubbles()).filter(({ left, right }) => left >= 0 && right <= 390);
    assert.equal(onScreen.length, 2);
  });
});

appTest('each Pro layer changes the map and has a legend; tone says that it is sample data', async ({ open }) => {
  const reader = await open({ feeds: busyWorld() });
  await reader.updated();
  await reader.tap('Layers');
  await reader.see('Needs Pro');
  await reader.tap(/Pro monthly/);
  await reader.tap('Layers');
  await reader.settledBubbles();
  const picture = () => reader.page.screenshot({ clip: { x: 0, y: 200, width: 390, height: 250 } });
  for (const name of ['Heatmap', 'Choropleth', 'Tone']) {
    const before = await picture();
    await reader.tap(name, 'switch');
    await eventually(async () => assert.ok(!before.equals(await picture()), name));
  }
  await reader.tap('Close');
  assert.match(
    await reader.testId('legend').innerText(),
    /Story density[^]*by country or region[^]*Tone \(sample data\)/,
  );
});
