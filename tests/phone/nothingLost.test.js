import { readFileSync, writeFileSync } from 'node:fs';
import {
  beforeNext,
  DAY,
  device,
  held,
  killApp,
  MINUTE,
  publish,
  query,
  refreshLater,
  startWithoutScreens,
  storedTitles,
  titled,
} from './support/device';

const etag = () => query('SELECT etag FROM sources')[0].etag;
const total = () => query('SELECT count(*) AS count FROM articles')[0].count;

describe('during a refresh', () => {
  let app;
  let etagBefore;
  beforeEach(async () => {
    publish('wire', titled('Starred', 'Read', 'Plain'));
    app = await startWithoutScreens();
    await app.refreshNews();
    await app.toggleFavorite(await held(app, 'Starred'));
    await app.markRead([await held(app, 'Read')]);
    etagBefore = etag();
    publish('wire', titled('Starred', 'Read', 'Plain', 'New'));
  });

  function expectMarksInPlace() {
    expect(storedTitles('favorite')).toEqual(['Starred']);
    expect(storedTitles('read')).toEqual(['Read']);
  }

  async function expectNothingChangedThenRecovery() {
    expectMarksInPlace();
    expect([total(), etag()]).toEqual([3, etagBefore]);
    await refreshLater(app);
    expectMarksInPlace();
    expect(total()).toBe(4);
    expect(etag()).not.toBe(etagBefore);
  }

  test('a kill before the commit saves neither the items nor the ETag', async () => {
    await new Promise((reached) => {
      beforeNext(/^COMMIT/, () => new Promise(() => reached()));
      refreshLater(app);
    });
    app = await startWithoutScreens();
    await expectNothingChangedThenRecovery();
  });

  test('a failed write is reported, rolled back, and not blamed on the source', async () => {
    beforeNext(/INSERT INTO articles/, () => Promise.reject(new Error('database or disk is full')));
    await expect(refreshLater(app)).rejects.toMatchObject({ code: 'storage' });
    expect(query('SELECT failCount FROM sources')).toEqual([{ failCount: 0 }]);
    await expectNothingChangedThenRecovery();
  });

  test('a cut-off body costs nothing', async () => {
    publish('wire', { ...titled('Starred', 'New'), cutOff: true });
    expect(await refreshLater(app)).toMatchObject({ failed: 1 });
    publish('wire', titled('New'));
    await expectNothingChangedThenRecovery();
  });

  test('a second refresh joins the first', async () => {
    await Promise.all([refreshLater(app), app.refreshNews()]);
    expect(device.publisher.requests).toHaveLength(2);
    expect(total()).toBe(4);
    expectMarksInPlace();
  });

  test('a star tapped while its article is being corrected stays', async () => {
    const plain = await held(app, 'Plain');
    publish('wire', { items: [{ title: 'Plain, corrected', url: plain.url }] });
    let starring;
    beforeNext(/INSERT INTO articles/, () => void (starring = app.toggleFavorite(plain)));
    await refreshLater(app);
    await starring;
    expect(storedTitles('favorite')).toEqual(['Plain, corrected', 'Starred']);
    expect((await held(app, 'Plain, corrected')).favorite).toBe(true);
  });

  test('a star that can’t be saved is taken back', async () => {
    beforeNext(/UPDATE articles/, () => Promise.reject(new Error('database or disk is full')));
    await app.toggleFavorite(await held(app, 'Plain'));
    expect((await held(app, 'Plain')).favorite).toBe(false);
    expectMarksInPlace();
  });
});

describe('at the cap', () => {
  const start = Date.now() - 10 * DAY;
  const reports = (from, count) =>
    Array.from({ length: count }, (_, index) => ({
      title: `Report ${from + index}`,
      publishedAt: start + (from + index) * MINUTE,
    }));
  const isStored = (number) => storedTitles(`title = 'Report ${number}'`).length === 1;
  let app;
  beforeEach(async () => {
    publish('wire', { items: reports(0, 5000) });
    app = await startWithoutScreens();
    await app.refreshNews();
  });

  test('oldest read go first, then oldest unread; favorites and tagged stay, after a lapse too; none comes back', async () => {
    await app.buy('pro_monthly');
    await app.toggleFavorite(await held(app, 'Report 0'));
    await app.setTagged(await held(app, 'Report 1'), await app.saveRecord('tags', undefined, { name: 'Keep' }), true);
    await app.markRead(await Promise.all([0, 1, 3000, 4000].map((number) => held(app, `Report ${number}`))));
    await app.simulateLapse();

    publish('wire', { items: reports(0, 5001) });
    await refreshLater(app);
    expect([2, 3000, 4000].map(isStored)).toEqual([true, false, true]);

    publish('wire', { items: reports(0, 5003) });
    expect(await refreshLater(app, 60 * 24 * 40)).toMatchObject({ saved: 2 });
    expect([0, 1, 2, 3, 3000, 4000].map(isStored)).toEqual([true, true, false, true, false, false]);
    publish('wire', { items: reports(0, 5003), title: 'Changed' });
    expect(await refreshLater(app)).toMatchObject({ saved: 0 });
    await held(app, 'Report 5002');
    expect([total(), app.getStoredArticles().length]).toEqual([5000, 5000]);
  });

  test('feeds that land during a write share the next one, keep a common story once, and end at the cap', async () => {
    const shared = { title: 'Shared', url: 'https://news.example/shared' };
    publish('wire', { items: reports(5000, 10) });
    for (const id of ['second', 'third']) publish(id, { items: [{ title: `From ${id}` }, shared], delayMs: 100 });
    app = await startWithoutScreens();
    const statements = [];
    beforeNext(/INSERT INTO articles/, async () => {
      await new Promise((resolve) => setTimeout(resolve, 1500));
      device.beforeStatement = (sql) => statements.push(sql);
    });
    expect(await refreshLater(app)).toMatchObject({ attempted: 3, saved: 13 });
    expect(statements.filter((sql) => /^COMMIT/.test(sql)).length).toBeLessThan(3);
    expect([total(), storedTitles("title = 'Shared'").length, isStored(12), isStored(13)]).toEqual([
      5000,
      1,
      false,
      true,
    ]);
  });

  test('an article starred just as it is pruned survives', async () => {
    const oldest = await held(app, 'Report 0');
    publish('wire', { items: reports(5000, 1) });
    let starring;
    beforeNext(/DELETE FROM articles/, () => void (starring = app.toggleFavorite(oldest)));
    await refreshLater(app);
    await starring;
    await held(app, 'Report 5000');
    expect(storedTitles('favorite')).toEqual(['Report 0']);
    expect((await held(app, 'Report 0')).favorite).toBe(true);
  });
});

test('a database that won’t open is reported and left as it is', async () => {
  const damaged = 'This is not a database. '.repeat(100);
  writeFileSync(device.databaseFile, damaged);
  await expect(startWithoutScreens()).rejects.toMatchObject({ code: 'databaseOpen' });
  await killApp();
  expect(readFileSync(device.databaseFile, 'utf8')).toBe(damaged);
});

test('a database from a newer release is refused', async () => {
  query('PRAGMA user_version = 999');
  await expect(startWithoutScreens()).rejects.toMatchObject({ code: 'databaseTooNew' });
});
