import { readFarm } from '@stockbook/device/device';
import { readTable } from '@stockbook/device/store/rows';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import { describeRecord } from '@stockbook/domain/records/describe';
import { importingFarm } from './support';

const EVER = { from: '2019-01-01', to: '2026-12-31' };

/** A farm with these sheets imported, which can say what it holds in the app's own words. */
export async function farmWith(sheets = [], fields = {}) {
  const farm = await importingFarm(fields);
  const { device, farmId } = farm;
  for (const sheet of sheets) await farm.add(sheet);
  const records = async (importId?) =>
    (await readFarm(device, farmId, (copy) => readTable(copy, 'transactions')))
      .filter((record) => !record.deletedAt && (!importId || record.importId === importId))
      .sort(comparePositions);
  const inWords = (record) => {
    const words = describeRecord(record, device.workingSet.setup(farmId), device.format);
    return [record.date, words.title, words.detail].filter(Boolean).join(' · ');
  };
  return {
    ...farm,
    records,
    figures: () => farm.figures(EVER),
    /** Imports a sheet, and gives the records that it made. */
    read: async (...file) => (await records((await farm.add(...file)).id)).map(inWords),
    stock: async () =>
      Object.fromEntries(
        (await farm.figures(EVER)).onHand.map(({ stockType, location, quantity }) => [
          location ? `${stockType} at ${location}` : stockType,
          quantity,
        ]),
      ),
  };
}

export async function stockOf(sheet, answers?) {
  const farm = await farmWith();
  await farm.add(sheet, answers);
  return farm.stock();
}
