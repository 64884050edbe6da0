import {
  device,
  killApp,
  MINUTE,
  passTime,
  publish,
  refreshLater,
  startWithoutScreens,
  storedTitles,
  titled,
} from './support/device';

const ANYWHERE = { country: null, bbox: null };
const sent = () => device.notifications.map(({ content }) => content.body.split('\n'));

async function startWithRule(rule = { type: 'keyword', keywords: 'earthquake，地震', region: ANYWHERE }) {
  publish('wire', titled('Old earthquake in Chile'));
  const app = await startWithoutScreens();
  await app.refreshNews();
  await app.buy('pro_monthly');
  await app.requestAlertPermission();
  return { app, id: await app.saveRecord('alertRules', undefined, rule) };
}

test('acceptance 9: one notification for a match, none within 30 minutes, and what was held back goes next', async () => {
  const { app } = await startWithRule();
  expect(device.calls).toEqual(['channel alerts', 'ask permission']);
  publish('wire', titled('Earthquake shakes Lima', 'Earthquakes explained', 'Floods hit Valencia'));
  await refreshLater(app);
  expect(sent()).toEqual([['Earthquake shakes Lima']]);
  expect(device.notifications[0]).toMatchObject({
    content: { title: 'earthquake, 地震: 1 new headline' },
    trigger: { channelId: 'alerts' },
  });
  expect(await device.notificationHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  publish('wire', titled('花蓮發生地震'));
  await refreshLater(app, 29);
  expect(sent()).toHaveLength(1);
  await refreshLater(await startWithoutScreens(), 2);
  expect(sent()).toEqual([['Earthquake shakes Lima'], ['花蓮發生地震']]);
});

test('a notification lists five headlines, and the rest follow in the next', async () => {
  const { app } = await startWithRule();
  const items = [1, 2, 3, 4, 5, 6, 7].map((number) => ({
    title: `Earthquake ${number}`,
    publishedAt: Date.now() - number * MINUTE,
  }));
  publish('wire', { items });
  await Promise.all([refreshLater(app), app.refreshNews()]);
  await refreshLater(app, 31);
  await refreshLater(app, 31);
  expect(sent().map((titles) => titles.map((title) => title.at(-1)).join(''))).toEqual(['12345', '67']);
});

test('a region may cross the antimeridian', async () => {
  const { app } = await startWithRule({
    type: 'region',
    keywords: '',
    region: { country: null, bbox: [170, -25, -165, -5] },
  });
  publish('wire', titled('Market reopens in Suva', 'Regatta starts in Apia', 'Fair opens in Lusaka', 'No place here'));
  await refreshLater(app);
  expect(sent()[0].sort()).toEqual(['Market reopens in Suva', 'Regatta starts in Apia']);
});

test('a rule that is off misses what comes meanwhile, and none fires after a lapse', async () => {
  const { app, id } = await startWithRule();
  await app.setAlertEnabled(id, false);
  publish('wire', titled('Earthquake shakes Lima'));
  await refreshLater(app);
  await app.setAlertEnabled(id, true);
  await refreshLater(app);
  await app.simulateLapse();
  publish('wire', titled('Second earthquake near Quito'));
  await refreshLater(app);
  expect(storedTitles()).toHaveLength(3);
  expect(sent()).toEqual([]);
});

test('the background task refreshes and notifies, in the reader’s language, with no screen or store loaded', async () => {
  const { app } = await startWithRule();
  await app.changeSettings({ uiLanguage: 'zh' });
  await killApp();
  publish('wire', titled('Earthquake shakes Lima'));
  passTime(30 * MINUTE);
  require('../../src/news/backgroundRefresh');
  const run = device.definedTasks.get('refresh-news');
  const { NewData, NoData } = require('expo-background-fetch').BackgroundFetchResult;
  expect([await run(), await run()]).toEqual([NewData, NoData]);
  expect(storedTitles()).toContain('Earthquake shakes Lima');
  expect(device.notifications.map(({ content }) => content.title)).toEqual(['earthquake、地震：1 条新消息']);
});

test('background refresh is requested in seconds, as Settings says', async () => {
  const app = await startWithoutScreens();
  require('../../src/news/backgroundRefresh');
  await app.setBackgroundMinutes(60);
  expect([...device.registeredTasks.values()]).toEqual([
    { minimumInterval: 3600, stopOnTerminate: false, startOnBoot: true },
  ]);
  await app.setBackgroundMinutes(0);
  expect(device.registeredTasks.size).toBe(0);
});
