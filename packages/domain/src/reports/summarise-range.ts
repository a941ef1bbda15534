import type { Ledger } from '../ledger/ledger';
import { ledgerAsAt, type LedgerSource, recordedMonths } from '../ledger/source';
import { emptySummary, type Summary, summaryObserver } from '../ledger/summary';
import type { RecordKind, StockRecord } from '../model/record';
import { addDays, type DayRange } from '../values/day';

/** For a report that needs some records as well as the summaries. */
export interface RecordVisitor {
  /** It may be shown other kinds too. */
  kinds: readonly RecordKind[];
  /** `summary` has that record in it. */
  visit: (record: StockRecord, summary: Summary) => void;
}

interface Summarised {
  summaries: Summary[];
  /** The ledger as the range ends. */
  closing: () => Promise<Ledger>;
}

/**
 * A summary of each month of the range. It replays only those that the source has not kept, and
 * may go on from `opening`, the ledger as the range begins.
 */
export async function summariseRange(
  source: LedgerSource,
  range: DayRange,
  { visitor, opening }: { visitor?: RecordVisitor; opening?: Ledger } = {},
): Promise<Summarised> {
  const kept = await source.summaries(range);
  const summaries: Summary[] = [];
  let ledger = opening;
  for (const month of await recordedMonths(source, range)) {
    const summary = kept.get(month.from) ?? emptySummary();
    summaries.push(summary);
    ledger = kept.has(month.from)
      ? undefined
      : (ledger ?? (await ledgerAsAt(source, addDays(month.from, -1))));
    if (!ledger && !visitor) continue;
    const observer = summaryObserver(summary);
    for (const record of await source.records(month, ledger ? undefined : visitor?.kinds)) {
      ledger?.apply(record, observer);
      visitor?.visit(record, summary);
    }
  }
  return { summaries, closing: async () => ledger ?? ledgerAsAt(source, range.to) };
}
