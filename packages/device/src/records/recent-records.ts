import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Device, readFarm } from '../device';
import { readRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { listRecords } from './list-records';

const RECENT = 100;

/** The record last entered on this device, which may be dated long ago. */
export function lastEnteredId(farmId: string): Setting<string> {
  return farmSetting(farmId, 'lastRecordId');
}

/** Deleted ones are found too. */
export function findRecord(
  device: Device,
  farmId: string,
  id: string,
): Promise<StockRecord | undefined> {
  return readFarm(device, farmId, (farm) => readRow(farm, RECORDS, id));
}

/** What a new form takes its defaults from: the last record entered, then the latest by date. */
export async function recentRecords(device: Device, farmId: string): Promise<StockRecord[]> {
  const lastId = await device.store.read((sql) => lastEnteredId(farmId).read(sql));
  const last = lastId ? await findRecord(device, farmId, lastId) : undefined;
  const { records } = await listRecords(device, farmId, {}, { size: RECENT });
  return last && !last.deletedAt ? [last, ...records] : records;
}
