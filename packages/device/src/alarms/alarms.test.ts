import { agendaItem } from '@stockbook/domain/alarms/agenda';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../../../dev/node-device/node-device';
import { testFarm } from '../../../../test/support/test-farm';
import { createFarm } from '../setup/farms';
import {
  deleteAlarm,
  markAlarmDone,
  readAllAlarms,
  saveAlarm,
  snoozeAlarm,
  undoAlarmChange,
} from './alarms';

const NOW = new Date('2027-01-07T12:00').getTime();
const TROUGHS = {
  title: 'Check the troughs',
  dueOn: '2027-01-01',
  dueTime: '06:00',
  repeat: 'daily',
};
const stateOf = (alarm) => agendaItem(alarm, NOW).state;
const lastYear = (device) => ({ ...device, now: () => new Date('2026-12-31T12:00').getTime() });
const farmAtNoon = async () => testFarm(await openNodeDevice({ now: () => NOW }));

test('an alarm is snoozed, done, deleted and brought back', async () => {
  const { device, farmId } = await farmAtNoon();
  const saved = await saveAlarm(lastYear(device), farmId, TROUGHS);
  expect(stateOf(await snoozeAlarm(device, farmId, saved.id, 10))).toBe('snoozed');
  expect(stateOf(await markAlarmDone(device, farmId, saved.id))).toBe('upcoming');
  await deleteAlarm(device, farmId, saved.id);
  const back = await undoAlarmChange(device, farmId, saved);
  expect([stateOf(back), back.deletedAt]).toEqual(['overdue', undefined]);
});

test('a new time keeps a repeating alarm done, and wakes a single one', async () => {
  const { device, farmId } = await farmAtNoon();
  for (const input of [TROUGHS, { ...TROUGHS, dueOn: '2027-01-07', repeat: 'none' }]) {
    const { id } = await saveAlarm(device, farmId, input);
    await markAlarmDone(device, farmId, id);
    expect(stateOf(await saveAlarm(device, farmId, { ...input, dueTime: '18:00' }, id))).toBe(
      'upcoming',
    );
  }
});

test('a double tap saves once, a blank title never, and closed farms’ alarms are read too', async () => {
  const { device } = await farmAtNoon();
  const closed = await createFarm(device, { name: 'Flat', currency: 'NZD', weightUnit: 'kg' });
  const id = device.newId();
  await Promise.all([1, 2].map(() => saveAlarm(device, closed.id, TROUGHS, id)));
  await expect(saveAlarm(device, closed.id, { ...TROUGHS, title: ' ' })).rejects.toThrow(
    'Enter a title.',
  );
  expect((await readAllAlarms(device)).find(({ farmId }) => farmId === closed.id)).toMatchObject({
    farmName: 'Flat',
    alarms: [{ id }],
  });
});

test('a repeating alarm set for earlier today is next due tomorrow, also after a new time', async () => {
  const { device, farmId } = await farmAtNoon();
  const today = { ...TROUGHS, dueOn: '2027-01-07' };
  const tomorrow = { state: 'upcoming', at: new Date('2027-01-08T06:00').getTime() };
  expect(agendaItem(await saveAlarm(device, farmId, today), NOW)).toMatchObject(tomorrow);
  const { id } = await saveAlarm(device, farmId, { ...today, dueTime: '18:00' });
  expect(agendaItem(await saveAlarm(device, farmId, today, id), NOW)).toMatchObject(tomorrow);
});
