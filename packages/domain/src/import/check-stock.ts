import { Balances, findShortages } from '../ledger/balance-check';
import { compareEntries, type Entry, placeKey } from '../ledger/entry';
import type { Holding } from '../ledger/holding';
import { nameRecord } from '../ledger/shortage-message';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import type { Format } from '../values/format';
import type { Candidate } from './already-held';
import { placeInOrder } from './import-order';
import type { RowNote } from './imported-row';

/** What the farm holds from a checkpoint before the file's first date on. */
export interface HeldStock {
  opening: Holding[];
  entries: Entry[];
}

export function recordsOf({ entries }: HeldStock): StockRecord[] {
  return entries.filter((entry) => entry.kind !== 'treatment');
}

/** Puts the new records in order, and gives the balances that result and each row that oversells. */
export async function checkImportedStock(
  added: readonly Candidate[],
  held: HeldStock,
  { setup, format, nowMs }: { setup: Setup; format: Format; nowMs: number },
): Promise<{ balances: Balances; problems: RowNote[] }> {
  const rowOf = new Map<StockRecord | undefined, number>(
    added.map(({ record, row }) => [record, row]),
  );
  const records = added.map(({ record }) => record);
  const problems: RowNote[] = [];
  const blame = (record: StockRecord | undefined, message: string): void => {
    problems.push({ row: rowOf.get(record) ?? 1, message });
  };

  const balances = new Balances(held.opening);
  const onOversell = (record: StockRecord, onHandMilli: number): void => {
    const where = record.locationId ? ` at ${setup.locationName(record.locationId)}` : '';
    blame(
      record,
      `Only ${format.quantity(onHandMilli)} on hand${where} for the ${nameRecord(record, setup, format)}.`,
    );
  };
  await placeInOrder(added, held.entries, { balances, nowMs, onOversell });
  if (problems.length > 0 || held.entries.length === 0) return { balances, problems };

  const changes = records.map((after) => ({ after }));
  const declaredShort = new Set(
    added.flatMap(({ record, leftShortfall }) => (leftShortfall ? placeKey(record) : [])),
  );
  for (const { place, at, shortMilli } of findShortages(held.opening, recordsOf(held), changes)) {
    if (declaredShort.has(place)) continue;
    const earlier = records.filter(
      (record) =>
        record.kind !== 'weighing' && placeKey(record) === place && compareEntries(record, at) <= 0,
    );
    const short = `${format.quantity(shortMilli)} too few`;
    blame(
      earlier.sort(compareEntries).pop(),
      `This leaves ${short} for the ${nameRecord(at, setup, format)}.`,
    );
  }
  return { balances, problems };
}
