import { type Asking, placingProblems } from '@stockbook/domain/corrections/question';
import { orderAfter } from '@stockbook/domain/ledger/day-order';
import { type Place, placeKey } from '@stockbook/domain/ledger/placement';
import type { RecordInput } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { valuesAsAt } from '@stockbook/domain/value/values';
import type { Day } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import { ageUpRecords, type Becomes } from '@stockbook/domain/year-end/age-up';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { readLastOrder } from '../ledger/read-records';
import { readValuesOn } from '../ledger/year-records';
import { endOfDay, readBalancesBefore } from '../records/balances-before';
import { type Line, writeRecords } from '../records/write-records';
import { readRow } from '../store/rows';
import { refuseIfClosed } from './refuse-if-closed';

/** A sheet's first record takes `id`, so that a double tap saves once. */
type Saving = Asking & { id?: string };

interface SheetLine extends Line {
  patch: RecordInput;
  /** The field that its problems are reported under. */
  key: string;
}

/** All of a sheet or none, after the rest of its day, since that is the stock which it showed. */
function saveSheet(
  device: Device,
  farmId: string,
  date: Day,
  { id, answer }: Saving,
  linesOf: (change: FarmChange) => SheetLine[] | Promise<SheetLine[]>,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    if (id && (await readRow(change, RECORDS, id))) return;
    if (date > device.today()) refuse('date', 'The date cannot be later than today.');
    await refuseIfClosed(change, date, 'date');
    const lines = await linesOf(change);
    const first = lines.find(({ before }) => !before);
    let dayOrder = await readLastOrder(change, date);
    const ordered = lines.map((line) => {
      dayOrder = orderAfter(dayOrder, device.now());
      return {
        before: line.before,
        id: line === first ? id : undefined,
        patch: { ...line.patch, dayOrder },
      };
    });
    await writeRecords(change, ordered, { answer }).catch(
      placingProblems(({ message, line = -1 }) => ({ field: lines[line]?.key ?? '', message })),
    );
  });
}

/** A problem's field is its count's `placeKey`. */
export function saveTally(
  device: Device,
  farmId: string,
  { date, counts }: { date: Day; counts: readonly (Place & { quantityMilli: number })[] },
  saving: Saving = {},
): Promise<void> {
  return saveSheet(device, farmId, date, saving, () => {
    if (counts.length === 0) refuse('', 'Enter at least one count.');
    return counts.map(({ stockTypeId, locationId, quantityMilli }) => ({
      key: placeKey({ stockTypeId, locationId }),
      patch: { kind: 'count', date, stockTypeId, locationId, quantityMilli },
    }));
  });
}

/** Each type remembers what it became. A problem's field is its stock type's id. */
export function ageUp(
  device: Device,
  farmId: string,
  { date, becomes }: { date: Day; becomes: Becomes },
  saving: Saving = {},
): Promise<void> {
  return saveSheet(device, farmId, date, saving, async (change) => {
    const setup = await change.setup();
    const records = ageUpRecords(
      await readBalancesBefore(change, endOfDay(date)),
      becomes,
      date,
      setup,
    );
    if (records.length === 0) refuse('', 'Choose what at least one of them becomes.');
    for (const id of new Set(records.map(({ stockTypeId }) => stockTypeId))) {
      const growsIntoId = becomes[id];
      if (setup.stockType(id)?.growsIntoId !== growsIntoId)
        await change.edit('stockTypes', id, { growsIntoId });
    }
    return records.map((patch) => ({ key: patch.stockTypeId, patch }));
  });
}

/** A type that was valued that same day has its valuation corrected. A problem's field is its id. */
export function saveValues(
  device: Device,
  farmId: string,
  { date, values }: { date: Day; values: readonly { stockTypeId: string; valueE4: number }[] },
  saving: Saving = {},
): Promise<void> {
  return saveSheet(device, farmId, date, saving, async (change) => {
    if (values.length === 0) refuse('', 'Enter at least one value.');
    const held = await valuesAsAt({ valuesOn: (day) => readValuesOn(change, day) }, date);
    return values.map(({ stockTypeId, valueE4 }) => {
      const latest = held.get(stockTypeId);
      return {
        key: stockTypeId,
        before: latest?.date === date ? latest : undefined,
        patch: { kind: 'valuation', date, stockTypeId, quantityMilli: 0, valueE4 },
      };
    });
  });
}
