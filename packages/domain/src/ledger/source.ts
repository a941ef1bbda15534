import type { Animal } from '../model/animal';
import type { RecordKind, StockRecord } from '../model/record';
import {
  addDays,
  type Day,
  type DayRange,
  earlierDay,
  endOfMonth,
  laterDay,
  monthsOf,
  startOfMonth,
} from '../values/day';
import type { Checkpoint, Extent } from './checkpoint';
import type { Holding } from './holding';
import { Ledger, type LedgerObserver } from './ledger';
import type { Summary } from './summary';

/** Some kinds of record, those that list animals, or all with at least the fields that the ledger reads. */
export type Wanted = readonly RecordKind[] | 'listings' | 'ledgerFields';

/** A farm's stored records and checkpoints: SQLite on a device, PostgreSQL on the server. */
export interface LedgerSource {
  /** The dates of the first and last records. Undefined when there are none. */
  span(): Promise<DayRange | undefined>;
  /** The latest checkpoint on or before `day`. */
  checkpoint(day: Day, extent?: Extent): Promise<Checkpoint>;
  /** The range's records in order, without deleted ones. A range never crosses a month's end. */
  records: (range: DayRange, wanted?: Wanted) => Promise<StockRecord[]>;
  /** Any that it has kept of the months that are wholly in the range, by each month's first day. */
  summaries(range: DayRange): Promise<Map<Day, Summary>>;
  /** Deleted ones too. */
  animals(): Promise<Animal[]>;
  /** The trades that are unpaid, or were paid after that day. */
  owedOn(day: Day): Promise<StockRecord[]>;
  /** Matings, scannings, births, weanings and trades of pregnant females, in no set order. */
  breeding(range: DayRange): Promise<StockRecord[]>;
  /** Each stock type's valuations of its latest date up to that day, in no set order. */
  valuesOn(day: Day): Promise<StockRecord[]>;
}

/** The range's months, without the days before the first record or after the last. */
export async function recordedMonths(
  source: Pick<LedgerSource, 'span'>,
  { from, to }: DayRange,
): Promise<DayRange[]> {
  const span = await source.span();
  return span ? monthsOf({ from: laterDay(from, span.from), to: earlierDay(to, span.to) }) : [];
}

/** For reading each month up to `to` in turn. The database finds one while the one before is in use. */
export function readingAhead(records: LedgerSource['records'], to: Day): LedgerSource['records'] {
  let ahead: Promise<StockRecord[]> | undefined;
  return (month, wanted) => {
    const reading = ahead ?? records(month, wanted);
    const from = addDays(month.to, 1);
    ahead = from > to ? undefined : records({ from, to: earlierDay(endOfMonth(from), to) }, wanted);
    // A failure is met when that month is asked for, if it ever is.
    ahead?.catch(() => undefined);
    return reading;
  };
}

/** Reads a month at a time, so that memory stays flat and a screen keeps drawing. */
export async function forEachRecord(
  source: Pick<LedgerSource, 'span' | 'records'>,
  range: DayRange,
  visit: (record: StockRecord) => void,
  wanted?: Wanted,
): Promise<void> {
  const months = await recordedMonths(source, range);
  const records = readingAhead(source.records, months.at(-1)?.to ?? range.to);
  for (const month of months) {
    for (const record of await records(month, wanted)) visit(record);
  }
}

/** The ledger as `day` ends. */
export async function ledgerAsAt(
  source: Pick<LedgerSource, 'span' | 'records' | 'checkpoint'>,
  day: Day,
  extent?: Extent,
): Promise<Ledger> {
  const checkpoint = await source.checkpoint(addDays(day, 1), extent);
  const ledger = new Ledger(checkpoint.holdings);
  const since = { from: checkpoint.day, to: day };
  await forEachRecord(source, since, (record) => ledger.apply(record), 'ledgerFields');
  return ledger;
}

/** Replays up to the start of `span.to`, a month's first day, and has each checkpoint kept. */
export async function buildCheckpoints(
  start: Checkpoint,
  span: DayRange,
  records: LedgerSource['records'],
  keep: (month: Day, everHeld: Holding[]) => unknown,
  observerOf?: (month: Day) => LedgerObserver,
): Promise<Ledger> {
  const ledger = new Ledger(start.holdings);
  for (const month of monthsOf({
    from: laterDay(start.day, span.from),
    to: addDays(span.to, -1),
  })) {
    const observer = observerOf?.(startOfMonth(month.from));
    for (const record of await records(month)) ledger.apply(record, observer);
    await keep(addDays(month.to, 1), ledger.everHeld());
  }
  return ledger;
}
