import { DAY, device, passTime, query, startWithoutScreens } from './support/device';

const tierAfterRestart = async () => (await startWithoutScreens()).getTier();
const FILTER = { include: [], exclude: [], sourceIds: [], languages: [], minConfidence: 'none', maxAgeHours: 0 };

test('an entitlement holds offline for seven days, and returns with the connection', async () => {
  await (await startWithoutScreens()).buy('pro_once');
  device.online = false;
  passTime(6.9 * DAY);
  expect(await tierAfterRestart()).toBe('pro');
  passTime(0.2 * DAY);
  expect(await tierAfterRestart()).toBe('free');
  device.online = true;
  expect(await tierAfterRestart()).toBe('pro');
});

test('a lapse falls to Plus if that is owned, offline too', async () => {
  const app = await startWithoutScreens();
  await app.buy('plus_once');
  await app.buy('pro_monthly');
  passTime(29 * DAY);
  expect(await tierAfterRestart()).toBe('pro');
  device.online = false;
  passTime(2 * DAY);
  expect(await tierAfterRestart()).toBe('plus');
});

test('after a lapse to free, what was made can be read but not changed', async () => {
  let app = await startWithoutScreens();
  await app.buy('pro_annual');
  const id = await app.saveRecord('tags', undefined, { name: ' Weather ', color: '#000000' });
  await expect(app.saveRecord('tags', undefined, { name: 'weather' })).rejects.toMatchObject({ code: 'duplicateTag' });
  await app.simulateLapse();
  app = await startWithoutScreens();
  await expect(app.saveRecord('tags', id, { name: 'Storms' })).rejects.toMatchObject({ code: 'readOnly' });
  await expect(app.removeRecord('tags', id)).rejects.toMatchObject({ code: 'readOnly' });
  expect(app.getRecords('tags')).toMatchObject([{ name: 'Weather' }]);
});

test('the 51st custom feed is refused', async () => {
  const app = await startWithoutScreens();
  for (let index = 0; index < 50; index += 1) {
    query(
      "INSERT INTO sources (id, name, url, kind, enabled) VALUES (?, 'Feed', ?, 'custom', 0)",
      `id${index}`,
      `https://127.0.0.1/${index}`,
    );
  }
  await expect(app.saveCustomFeed(undefined, { url: 'https://127.0.0.1/new', name: '' })).rejects.toMatchObject({
    code: 'tooManyFeeds',
  });
  await app.saveCustomFeed('id7', { url: 'https://127.0.0.1/7', name: 'Renamed' });
  expect(query("SELECT name FROM sources WHERE id = 'id7'")).toEqual([{ name: 'Renamed' }]);
});

test('the AI key lives only in secure storage, and does not follow the endpoint to another host', async () => {
  const app = await startWithoutScreens();
  await app.saveAiService({ endpoint: 'https://ai.example/v1', model: 'small', key: ' secret-key ' });
  await app.saveAiService({ endpoint: 'https://ai.example/v2', model: 'large', key: '' });
  expect([...device.secrets.values()]).toEqual(['secret-key']);
  expect([...device.preferences.values()].join()).not.toContain('secret-key');
  await expect(app.saveAiService({ endpoint: 'https://other.example', model: 'small', key: '' })).rejects.toMatchObject(
    {
      code: 'required',
      details: { field: 'key' },
    },
  );

  device.preferences.clear(); // An uninstall, which on iOS spares the keychain.
  await (await startWithoutScreens()).restoreAiKeyState();
  expect(device.secrets.size).toBe(0);
});

test('each condition of a filter applies', () => {
  const { applyFilters } = require('../../src/news/filters');
  const now = Date.now();
  const article = (id, fields) => ({
    id,
    title: '',
    summary: '',
    sourceId: 'a',
    language: 'en',
    confidence: 'high',
    publishedAt: now,
    ...fields,
  });
  const articles = [
    article('war', { title: 'War ends' }),
    article('warm', { title: 'Warm week', sourceId: 'b', confidence: 'low' }),
    article('zh', { summary: '戰爭結束', language: 'zh', confidence: 'medium', publishedAt: now - DAY }),
  ];
  const passing = (...filters) =>
    applyFilters(
      articles,
      filters.map((filter) => ({ ...FILTER, ...filter })),
      now,
    ).map(({ id }) => id);
  expect(passing({ include: ['war', '战争'] })).toEqual(['war', 'zh']);
  expect(passing({ exclude: ['war'] })).toEqual(['warm', 'zh']);
  expect(passing({ sourceIds: ['b'] })).toEqual(['warm']);
  expect(passing({ languages: ['zh'] })).toEqual(['zh']);
  expect(passing({ minConfidence: 'medium' })).toEqual(['war', 'zh']);
  expect(passing({ maxAgeHours: 6 }, { minConfidence: 'medium' })).toEqual(['war']);
});

test('a timeline counts by local day across a change to daylight saving time', () => {
  const { dailyCounts } = require('../../src/news/topics');
  const times = [
    '2026-03-07T23:59:00-05:00',
    '2026-03-08T00:01:00-05:00',
    '2026-03-08T23:59:00-04:00',
    '2026-03-09T00:01:00-04:00',
    '2026-01-01T12:00:00Z',
  ];
  const days = dailyCounts(
    times.map((time) => ({ publishedAt: Date.parse(time) })),
    Date.parse('2026-03-10T00:30:00-04:00'),
  );
  expect(days.map(({ count }) => count)).toEqual([...Array(26).fill(0), 1, 2, 1, 0]);
  expect(days[28].day - days[27].day).toBe(23 * 3_600_000);
});

test('a day may be typed in any year-first form, and nothing ambiguous is guessed', () => {
  const { checkDay } = require('../../src/news/fieldRules');
  for (const typed of ['2027-01-05', ' 2027/1/5 ', '2027年1月5日', '２０２７．０１．０５', '20270105']) {
    expect(checkDay(typed)).toBe(new Date(2027, 0, 5).getTime());
  }
  for (const typed of ['01/05/2027', '2027-02-30', 'tomorrow']) expect(() => checkDay(typed)).toThrow('badDate');
});
