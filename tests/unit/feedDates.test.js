import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readDate } from '../../src/feeds/dates.js';

const MOMENT = Date.UTC(2025, 2, 4, 8, 15);

const sameMoment = (spellings, options) => {
  for (const text of spellings) assert.equal(readDate(text, options), MOMENT, text);
};

test('reads RFC 822 and its neighbours', () =>
  sameMoment([
    'Tue, 04 Mar 2025 04:45:00 -0330',
    'Tue, 04 Mar 2025 07:45:00 -0030',
    'Tuesday, 4 March 2025 08:15 GMT',
    'Tue,04 Mar 2025 9:15:00 +01:00',
    'TUE, 04 MAR 2025 09:15:00 CET',
    'Fri, 04 Mar 2025 08:15:00 +0000 (UTC)',
    'Tuesday, 04-Mar-25 08:15:00 GMT',
    'Tue, 04 Mar 2025 13:45:00 IST',
    'Tue, 04 Mar 2025 13:45:00 +530',
    'Tue, 04 Mar 2025 19:15:00 AEDT',
    'Tue, 04 Mar 2025 16:15:00 GMT+0800',
    'Tue, 04 Mar 2025 16:15:00 UTC +8',
    'Tue, 04 Mar 2025 02:15:00 CST',
    'Tue, 04 Mar 2025 03:15:00 ET',
    'Tue, 04 Mar 2025 08:15:00',
    'Mon, 03 Mar 2025 24:15:00 -0800',
    '\n 4th Mar. 2025, 08:15\u00a0GMT ',
  ]));

test('reads the month first, and the twelve-hour clock', () =>
  sameMoment([
    'March 4, 2025 3:15 AM EST',
    'Tue, Mar 04 2025 08:15:00 GMT',
    'Mar 4th, 2025 at 4:15pm +0800',
    'Mar 4, 2025 12:15 a.m. PST',
    'Tuesday, March 4, 2025 - 08:15',
    'Tue Mar 04 2025 16:15:00 GMT+0800 (China Standard Time)',
    'Tue Mar  4 03:15:00 EST 2025',
    'Tue Mar 04 08:15:00 +0000 2025',
  ]));

test('reads ISO 8601 and other dates in figures', () =>
  sameMoment([
    '2025-03-04T08:15:00.000Z',
    '2025-03-04T09:15+01:00',
    '2025-03-04T03:15:00.0000000-05:00',
    '2025-03-04T16:15:00+08',
    '2025-03-04 08:15:00+0000',
    '2025/3/4 8:15',
    '20250304T081500Z',
    '1741076100',
    '1741076100000',
  ]));

test('a date in Chinese is in China time', () =>
  sameMoment([
    '2025年03月04日 16:15',
    '2025年3月4日16时15分',
    '2025年3月4日 星期二 下午4：15',
    '周二, 04 3月 2025 16:15:00 CST',
    '星期二, 04 三月 2025 08:15:00 GMT',
  ]));

test('in a Chinese feed, CST and no zone are China time', () =>
  sameMoment(['2025-03-04 16:15:00', 'Tue, 04 Mar 2025 16:15:00 CST', '2025-03-04T08:15Z'], { isChinese: true }));

test('ET and PT follow US daylight saving', () => {
  assert.equal(readDate('9 Mar 2025 12:00 ET'), Date.UTC(2025, 2, 9, 16));
  assert.equal(readDate('1 Nov 2025 12:00 PT'), Date.UTC(2025, 10, 1, 19));
  assert.equal(readDate('2 Nov 2025 12:00 PT'), Date.UTC(2025, 10, 2, 20));
});

test('a day without a time is its midnight', () => {
  for (const text of ['2025-03-25', '25 Mar 2025', '25/03/2025', '03/25/2025', '25.03.2025']) {
    assert.equal(readDate(text), Date.UTC(2025, 2, 25), text);
  }
});

test('an unreadable, impossible, ambiguous or placeholder date is null', () => {
  const unreadable = ['', 'yesterday', 'Invalid Date', '2025', '08:15', 'March 2025', 'Tue, 04 Xyz 2025 08:15:00 GMT'];
  const impossible = ['2025-02-30T00:00:00Z', '2025-13-01', '4 Mar 2025 25:00', '2025-03-04T08:15:00+25:00'];
  const placeholders = [
    'Thu, 01 Jan 1970 00:00:00 GMT',
    '0001-01-01T00:00:00Z',
    'Mon, 30 Nov -0001 00:00:00 +0000',
    '0',
  ];
  for (const text of [...unreadable, ...impossible, ...placeholders, '03/04/2025']) {
    assert.equal(readDate(text), null, text);
  }
});

test('any moment survives being printed and read, strictly or loosely', () => {
  const seconds = fc.integer({ min: 4e7, max: 4e9 });
  fc.assert(
    fc.property(seconds, (second) => {
      const date = new Date(second * 1000);
      for (const text of [date.toUTCString(), date.toISOString()]) {
        assert.equal(readDate(text), date.getTime());
        assert.equal(readDate(` ${text} `), date.getTime());
      }
    }),
    { seed: 1 },
  );
});
