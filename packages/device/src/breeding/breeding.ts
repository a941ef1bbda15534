import { packReadings, readingsOf } from '@stockbook/domain/animals/readings';
import {
  MATING_DAYS,
  readSeasons,
  SEASON_MONTHS,
  type Seasons,
} from '@stockbook/domain/breeding/seasons';
import type { Asking } from '@stockbook/domain/corrections/question';
import { destinationOf, type Place, placeKey } from '@stockbook/domain/ledger/placement';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { addDays, addMonths, type DayRange, LAST_DAY } from '@stockbook/domain/values/day';
import { type Device, farmSetup, readFarm } from '../device';
import { changeFarm } from '../farm-change';
import { readBreeding } from '../ledger/year-records';
import { setRecordAlarm } from '../records/record-alarms';
import { saveOnce, writeRecord } from '../records/save-record';
import { writeRecords } from '../records/write-records';

type Saving = Asking & { id?: string };

/** The seasons as a record's form sees them: every mating near it, and nothing else that is later. */
export async function seasonsForForm(
  device: Device,
  farmId: string,
  { kind, date, id }: Pick<RecordInput, 'kind' | 'date'> & { id?: string },
): Promise<Seasons> {
  // Births far outnumber the rest, and only a weaning's season depends on them.
  const birthsFrom = kind === 'weaning' ? addMonths(date, -13) : LAST_DAY;
  const breeding = async (range: DayRange): Promise<StockRecord[]> =>
    (await readFarm(device, farmId, (farm) => readBreeding(farm, range, birthsFrom))).filter(
      (each) => each.id !== id && (each.kind === 'mating' || each.date <= date),
    );
  const range = { from: addMonths(date, -SEASON_MONTHS), to: addDays(date, MATING_DAYS) };
  return readSeasons({ breeding }, range, await farmSetup(device, farmId));
}

export function addMating(
  device: Device,
  farmId: string,
  mating: RecordInput,
  { alarm = false, ...options }: Saving & { alarm?: boolean } = {},
): Promise<StockRecord> {
  return changeFarm(device, farmId, (change) =>
    saveOnce(change, options.id, async () => {
      const saved = await writeRecord(change, undefined, mating, options);
      await setRecordAlarm(change, saved, alarm);
      return saved;
    }),
  );
}

/** With the transfer or reclass that leaves the weaned stock at `to`: both, or neither. */
export function addWeaning(
  device: Device,
  farmId: string,
  weaning: RecordInput,
  { to = destinationOf(weaning), ...options }: Saving & { to?: Place } = {},
): Promise<StockRecord> {
  const { date, stockTypeId, locationId, quantityMilli, mob, groupId } = weaning;
  const move: RecordInput = {
    animals: weaning.animals && packReadings(readingsOf(weaning).map(({ id }) => ({ id }))),
    ...{ date, stockTypeId, locationId, quantityMilli, mob, groupId, toLocationId: to.locationId },
    ...(to.stockTypeId === stockTypeId
      ? { kind: 'transfer' }
      : { kind: 'reclass', toStockTypeId: to.stockTypeId }),
  };
  return changeFarm(device, farmId, (change) =>
    saveOnce(change, options.id, async () => {
      if (placeKey(to) === placeKey(weaning))
        return writeRecord(change, undefined, weaning, options);
      const [saved] = await writeRecords(
        change,
        [{ patch: weaning, id: options.id }, { patch: move }],
        options,
      );
      return saved as StockRecord;
    }),
  );
}
