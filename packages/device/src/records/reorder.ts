import type { Asking } from '@stockbook/domain/corrections/question';
import { placesOf, touches } from '@stockbook/domain/corrections/reach';
import { rivalKinds } from '@stockbook/domain/corrections/which-came-first';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { refuse } from '@stockbook/domain/values/refusal';
import { type Device, readFarm } from '../device';
import { changeFarm } from '../farm-change';
import { requireRow } from '../store/rows';
import { readRecordsOn } from './book';
import { writeRecords } from './write-records';

/** The nearest records of the same day and stock whose order with this one can matter. */
export async function readDayNeighbours(
  device: Device,
  farmId: string,
  record: StockRecord,
): Promise<{ earlier?: StockRecord; later?: StockRecord }> {
  const sameDay = await readFarm(device, farmId, (farm) =>
    readRecordsOn(farm, record.date, rivalKinds(record.kind)),
  );
  const near = sameDay.filter((other) => placesOf(record).some((end) => touches(other, end)));
  return {
    earlier: near.filter((other) => comparePositions(other, record) < 0).pop(),
    later: near.find((other) => comparePositions(other, record) > 0),
  };
}

/** Asks again which came first. */
export function reorderRecord(
  device: Device,
  farmId: string,
  id: string,
  { answer }: Asking,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const asked: unknown[] = [];
    await writeRecords(change, [{ before: await requireRow(change, RECORDS, id), patch: {} }], {
      reorder: true,
      answer(question) {
        asked.push(question);
        return answer?.(question);
      },
    });
    if (asked.length === 0) refuse('', 'No other order that day fits the stock that was there.');
  });
}
