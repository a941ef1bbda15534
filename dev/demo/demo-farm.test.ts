import { readFarm } from '@stockbook/device/device';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { listRecords } from '@stockbook/device/records/list-records';
import { readTable } from '@stockbook/device/store/rows';
import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { daysBetween } from '@stockbook/domain/values/day';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../node-device/node-device';
import { buildDemoFarm } from './demo-farm';

// The last day of a farm year gives the longest history, and every other day a part of it.
test.each(['2027-06-30', '2027-07-01'])('the demo farm is whole on %s', async (today) => {
  const device = await openNodeDevice({ now: () => new Date(`${today}T12:00`).getTime() });
  const { farmId } = await buildDemoFarm(device);
  const { records } = await listRecords(device, farmId, {}, { size: 3000 });
  const [summary] = device.workingSet.farms();

  expect(new Set(records.map(({ kind }) => kind))).toEqual(new Set(RECORD_KINDS));
  expect(daysBetween(records[0].date, today)).toBeLessThan(7);
  expect(daysBetween(records.at(-1).date, today)).toBeGreaterThanOrEqual(3 * 365);
  expect(summary.head).toBeGreaterThan(2300);
  expect(summary.head).toBeLessThan(2800);
  expect(summary.unreconciled).toBeGreaterThan(1);
  expect(summary.unreconciled).toBeLessThan(10);

  const attachments = await readFarm(device, farmId, (farm) => readTable(farm, 'attachments'));
  expect(new Set(attachments.map(({ kind }) => kind)).size).toBe(4);
  const { stockTypes } = await stockAsAt(device, farmId, today);
  expect(stockTypes.filter(({ withheld }) => withheld)).toHaveLength(1);
});
