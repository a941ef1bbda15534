import { readFileSync } from 'node:fs';
import { openFarm } from '@stockbook/device/device';
import { createFarm } from '@stockbook/device/setup/farms';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { importFile } from '../../dev/replay/import-file';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

export const FARM_YEAR = { from: '2025-07-01', to: '2026-06-30' };
export const farmYearCsv = fixture('farm-year.csv');
export const farmYearExpected = JSON.parse(fixture('farm-year.expected.json'));

export async function emptyFarm(existingDevice?, fields = {}) {
  const device = existingDevice ?? (await openNodeDevice());
  const farm = await createFarm(device, {
    name: 'Kōwhai Downs',
    currency: 'NZD',
    weightUnit: 'kg',
    ...fields,
  });
  await openFarm(device, farm.id);
  return { device, farmId: farm.id };
}

/** The sample year, brought in through the importer. */
export async function farmYearFarm(existingDevice?) {
  const farm = await emptyFarm(existingDevice);
  await importFile(farm.device, farm.farmId, Buffer.from(farmYearCsv));
  return farm;
}
