import { readFileSync } from 'node:fs';
import {
  beforeNext,
  DAY,
  device,
  held,
  MINUTE,
  passTime,
  publish,
  query,
  refreshLater,
  startWithoutScreens,
  storedTitles,
  titled,
} from './support/device';

const sourceRow = (id) => query('SELECT * FROM sources WHERE id = ?', id)[0];
const statuses = () => device.publisher.requests.map(({ status }) => status);

async function startWith(feed) {
  publish('wire', feed);
  const app = await startWithoutScreens();
  await app.refreshNews();
  return app;
}

test('a source is fetched at most every five minutes, with its ETag', async () => {
  const app = await startWith(titled('Floods hit Valencia'));
  expect(await refreshLater(app, 4)).toMatchObject({ attempted: 0 });
  expect(await refreshLater(app, 1.1)).toMatchObject({ attempted: 1, saved: 0, failed: 0 });
  expect(statuses()).toEqual([200, 304]);
  expect(query('SELECT placeName, country, confidence FROM articles')).toEqual([
    { placeName: 'Valencia', country: 'ES', confidence: 'high' },
  ]);
});

test('setting the clock back does not stop refreshes', async () => {
  const app = await startWith(titled('Floods hit Valencia'));
  expect(await refreshLater(app, -600)).toMatchObject({ attempted: 1 });
});

test('three failures in a row make a source failing, 404 and 410 unavailable, and a success clears either', async () => {
  const app = await startWith(titled('Floods hit Valencia'));
  const steps = [
    [{ status: 500 }, 'ok'],
    [{ body: '<html><body>Moved</body></html>' }, 'ok'],
    [{ body: '<rss><channel><item><title>Cut' }, 'failing'],
    [titled('Floods hit Valencia'), 'ok'],
    [{ status: 404 }, 'unavailable'],
    [titled('Floods hit Valencia'), 'ok'],
    [{ status: 410 }, 'unavailable'],
  ];
  for (const [feed, status] of steps) {
    publish('wire', feed);
    await refreshLater(app);
    expect([feed, sourceRow('wire').status]).toEqual([feed, status]);
  }
  expect(storedTitles()).toEqual(['Floods hit Valencia']);
});

test('Retry-After is honoured', async () => {
  const app = await startWith({ status: 429, headers: { 'Retry-After': '3600' } });
  expect(await refreshLater(app, 59)).toMatchObject({ attempted: 0 });
  expect(await refreshLater(app, 2)).toMatchObject({ attempted: 1 });
});

test('a failure while offline is not the source’s', async () => {
  publish('wire', { hang: true });
  const app = await startWithoutScreens();
  beforeNext(/FROM sources/, () => (device.online = false));
  expect(await app.refreshNews({ timeoutMs: 100 })).toMatchObject({ failed: 1 });
  expect(sourceRow('wire')).toMatchObject({ failCount: 0, attemptedAt: null });
  expect(await app.refreshNews()).toMatchObject({ offline: true });
  expect(device.netInfoOptions.reachabilityShouldRun()).toBe(false);
});

test('a story in two feeds, or under new tracking parameters, is stored once', async () => {
  const story = (query) => ({ items: [{ title: 'Floods hit Valencia', url: `https://news.example/floods${query}` }] });
  publish('other', story('?utm_source=other'));
  const app = await startWith(story('?utm_source=wire'));
  publish('wire', story('?at_medium=rss'));
  await refreshLater(app);
  expect(storedTitles()).toEqual(['Floods hit Valencia']);
});

test('a corrected headline is placed again and keeps its read mark, star and tags', async () => {
  const url = 'https://news.example/floods';
  const publishedAt = Date.now() - DAY;
  const app = await startWith({ items: [{ title: 'Floods hit Valencia', url, publishedAt }] });
  await app.buy('plus_once');
  const article = await held(app, 'Floods hit Valencia');
  await Promise.all([app.markRead([article]), app.toggleFavorite(article)]);
  await app.setTagged(article, await app.saveRecord('tags', undefined, { name: 'Weather', color: '#000000' }), true);

  publish('wire', { items: [{ title: 'Floods hit Lisbon', url, publishedAt }] });
  await refreshLater(app);
  for (const session of [async () => app, startWithoutScreens]) {
    const running = await session();
    const corrected = await held(running, 'Floods hit Lisbon');
    expect(corrected).toMatchObject({
      id: article.id,
      read: true,
      favorite: true,
      country: 'PT',
      publishedAt: article.publishedAt,
    });
    expect(corrected.updatedAt).toBeGreaterThan(article.updatedAt);
    expect(running.tagsOf(corrected).map(({ name }) => name)).toEqual(['Weather']);
  }
});

test('undated and future-dated items sink below newer news', async () => {
  const odd = [
    { title: 'No date', publishedAt: null },
    { title: 'Next year', publishedAt: Date.now() + 365 * DAY },
  ];
  const app = await startWith({ items: odd });
  passTime(60 * MINUTE);
  publish('wire', { items: [...odd, { title: 'Fresh', publishedAt: Date.now() - MINUTE }] });
  expect(await app.refreshNews()).toMatchObject({ saved: 1 });
  await held(app, 'Fresh');
  expect(app.getStoredArticles().map(({ title }) => title)).toEqual(['Fresh', 'No date', 'Next year']);
});

test('a GBK feed is read and placed', async () => {
  const app = await startWith({ body: readFileSync('tests/fixtures/feeds/gbk-a.xml'), contentType: 'text/xml' });
  const [{ title, language }] = query('SELECT title, language FROM articles');
  expect(title).toMatch(/^\p{Script=Han}{4}/u);
  expect((await held(app, title)).language).toBe(language);
  expect(language).toBe('zh');
});

test('articles placed by an older gazetteer are placed again, with their marks', async () => {
  await startWith(titled('Floods hit Valencia'));
  query("UPDATE articles SET placementVersion = 'old', country = 'VE', lat = 10, favorite = 1");
  const app = await startWithoutScreens();
  await require('../../src/news/placing').placeOutdatedArticles();
  expect(await held(app, 'Floods hit Valencia')).toMatchObject({ country: 'ES', favorite: true });
  expect(storedTitles("country = 'ES' AND placementVersion <> 'old'")).toHaveLength(1);
});

test('a release that changes the built-in list keeps the reader’s switches and articles', async () => {
  publish('retired', titled('Bridge reopens in Lisbon'));
  const app = await startWith(titled('Floods hit Valencia'));
  await app.setSourceEnabled('wire', false);
  device.sources = [{ ...device.publisher.source('wire'), url: `${device.publisher.origin}/moved.xml` }];
  await startWithoutScreens();
  expect(query('SELECT id, enabled, etag FROM sources')).toEqual([{ id: 'wire', enabled: 0, etag: null }]);
  expect(storedTitles()).toHaveLength(2);
});
