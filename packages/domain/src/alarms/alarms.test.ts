import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { localDay } from '../values/day';
import { createFormat } from '../values/format';
import { agenda, agendaItem, describeWhen } from './agenda';
import { doneDay, ringTimes } from './occurrences';
import { soonestRings } from './rings';

beforeAll(() => void vi.stubEnv('TZ', 'Pacific/Auckland'));
afterAll(() => void vi.unstubAllEnvs());

const at = (wallClock) => new Date(wallClock).getTime();
const alarm = (dueOn, repeat, fields = {}) => ({
  id: `${repeat} ${dueOn}`,
  title: 'Shift the break',
  dueOn,
  dueTime: '06:00',
  repeat,
  ...fields,
});
const ringDays = (of, after, most) => ringTimes(of, at(after), most).map(localDay);
const inUtc = (times) => times.map((time) => new Date(time).toISOString().slice(0, 16));

test('a daily alarm that starts next month stays quiet until then', () => {
  expect(ringDays(alarm('2027-02-10', 'daily'), '2027-01-07T12:00', 2)).toEqual([
    '2027-02-10',
    '2027-02-11',
  ]);
});

test('monthly on the 31st fires on 28 February and again on 31 March', () => {
  const monthly = alarm('2027-01-31', 'monthly');
  expect(ringDays(monthly, '2027-01-31T06:00', 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  expect(ringDays(monthly, '2036-02-01T00:00', 2)).toEqual(['2036-02-29', '2036-03-31']);
});

test('a weekly alarm keeps its weekday', () => {
  expect(ringDays(alarm('2020-01-06', 'weekly'), '2027-01-07T12:00', 2)).toEqual([
    '2027-01-11',
    '2027-01-18',
  ]);
});

test('06:00 stays 06:00 as daylight saving ends and starts', () => {
  const daily = alarm('2027-01-01', 'daily');
  expect(inUtc(ringTimes(daily, at('2027-04-03T00:00'), 2))).toEqual([
    '2027-04-02T17:00',
    '2027-04-03T18:00',
  ]);
  expect(inUtc(ringTimes(daily, at('2027-09-25T00:00'), 2))).toEqual([
    '2027-09-24T18:00',
    '2027-09-25T17:00',
  ]);
});

test('a time that the clocks skip or repeat rings once that day', () => {
  const daily = alarm('2027-01-01', 'daily', { dueTime: '02:30' });
  expect(ringDays(daily, '2027-09-25T12:00', 2)).toEqual(['2027-09-26', '2027-09-27']);
  expect(ringDays(daily, '2027-04-03T12:00', 2)).toEqual(['2027-04-04', '2027-04-05']);
});

test('a single alarm is overdue from its time until it is done, and then never rings', () => {
  const once = alarm('2027-01-07', 'none');
  const later = at('2027-06-01T00:00');
  expect(agendaItem(once, at('2027-01-07T05:59')).state).toBe('upcoming');
  expect(agendaItem(once, later)).toMatchObject({ state: 'overdue', at: at('2027-01-07T06:00') });
  const done = { ...once, doneOn: doneDay(once, later), snoozedUntil: later + 1 };
  expect(agendaItem(done, later).state).toBe('done');
  expect(ringTimes(done, 0, 5)).toEqual([]);
});

test('done clears every missed occurrence, and leaves the one later today', () => {
  const daily = alarm('2026-06-01', 'daily');
  const now = at('2027-01-07T05:00');
  expect(agendaItem({ ...daily, doneOn: doneDay(daily, now) }, now)).toMatchObject({
    state: 'upcoming',
    at: at('2027-01-07T06:00'),
  });
  expect(doneDay(alarm('2026-01-31', 'monthly'), at('2027-01-31T05:00'))).toBe('2026-12-31');
});

test('done ahead of time skips that occurrence alone', () => {
  const weekly = alarm('2027-01-11', 'weekly');
  const doneOn = doneDay(weekly, at('2027-01-07T12:00'));
  expect(ringDays({ ...weekly, doneOn }, '2027-01-07T12:00', 1)).toEqual(['2027-01-18']);
});

test('a snooze rings once more, moves no other occurrence, and ends in overdue', () => {
  const snoozedUntil = at('2027-01-07T07:00');
  const snoozed = alarm('2027-01-07', 'daily', { snoozedUntil });
  const now = at('2027-01-07T06:05');
  expect(ringTimes(snoozed, now, 2)).toEqual([snoozedUntil, at('2027-01-08T06:00')]);
  expect(agendaItem(snoozed, now)).toMatchObject({ state: 'snoozed', at: snoozedUntil });
  expect(agendaItem(snoozed, snoozedUntil).state).toBe('overdue');
});

test('the agenda leads with the overdue, ends with the done and leaves out the deleted', () => {
  const alarms = [
    alarm('2026-12-01', 'none', { doneOn: '2026-12-01' }),
    alarm('2027-01-08', 'none'),
    alarm('2027-01-06', 'none'),
    alarm('2027-01-05', 'none', { deletedAt: 1 }),
  ];
  const now = at('2027-01-07T12:00');
  const format = createFormat('en-GB');
  expect(
    agenda(alarms, now).map((item) => [item.state, describeWhen(item.at, now, format)]),
  ).toEqual([
    ['overdue', 'Yesterday, 6:00'],
    ['upcoming', 'Tomorrow, 6:00'],
    ['done', '1 Dec 2026, 6:00'],
  ]);
});

test('the soonest 60 rings are taken across all farms', () => {
  const rings = soonestRings(
    [
      { farmId: 'hill', farmName: 'Hill', alarms: [alarm('2027-01-01', 'daily')] },
      {
        farmId: 'flat',
        farmName: 'Flat',
        alarms: [
          alarm('2027-01-09', 'none', { dueTime: '05:00' }),
          alarm('2027-12-01', 'none'),
          alarm('2027-01-01', 'weekly', { deletedAt: 1 }),
        ],
      },
    ],
    at('2027-01-07T12:00'),
  );
  expect(rings.map((ring) => ring.farmId)).toEqual(['hill', 'flat', ...Array(58).fill('hill')]);
  expect(new Set(rings.map((ring) => ring.id)).size).toBe(60);
});
