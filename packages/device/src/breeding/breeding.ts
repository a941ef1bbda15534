import { readSeasons, SEASON_MONTHS, type Seasons } from '@stockbook/domain/breeding/seasons';
import type { Asking } from '@stockbook/domain/corrections/question';
import { destinationOf, type Place, placeKey } from '@stockbook/domain/ledger/entry';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { addMonths, type Day } from '@stockbook/domain/values/day';
import { type Device, farmSetup } from '../device';
import { changeFarm } from '../farm-change';
import { ledgerSource } from '../ledger/source';
import { setRecordAlarm } from '../records/record-alarms';
import { saveOnce, writeRecord } from '../records/save-record';
import { writeRecords } from '../records/write-records';

type Saving = Asking & { id?: string };

/** The seasons as a form dated that day sees them: every mating near it, and nothing else that is later. */
export async function seasonsForForm(
  device: Device,
  farmId: string,
  date: Day,
  editedId?: string,
): Promise<Seasons> {
  const source = ledgerSource(device, farmId);
  const breeding: typeof source.breeding = async (range) =>
    (await source.breeding(range)).filter(
      (each) => each.id !== editedId && (each.kind === 'mating' || each.date <= date),
    );
  const range = { from: addMonths(date, -SEASON_MONTHS), to: addMonths(date, 4) };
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
