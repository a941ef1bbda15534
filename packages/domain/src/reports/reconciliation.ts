import type { LedgerSource } from '../ledger/source';
import type { RecordKind } from '../model/record';
import type { Setup } from '../model/setup';
import type { DayRange } from '../values/day';
import { MapOf } from '../values/map-of';
import { inStockOrder, replayRange } from './replay-range';

/** In the accountant's order: what there was, what came, what went, and what is left. */
export const RECONCILIATION_LINES = [
  'opening',
  'born',
  'purchased',
  'produced',
  'reclassedIn',
  'found',
  'sold',
  'died',
  'used',
  'reclassedOut',
  'missing',
  'closing',
] as const;

export type ReconciliationLine = (typeof RECONCILIATION_LINES)[number];

export interface ReconciliationOfType {
  stockTypeId: string;
  milli: Record<ReconciliationLine, number>;
}

const LINE_OF_KIND: Partial<Record<RecordKind, ReconciliationLine>> = {
  opening: 'opening',
  birth: 'born',
  purchase: 'purchased',
  produced: 'produced',
  sale: 'sold',
  death: 'died',
  used: 'used',
  reclass: 'reclassedOut',
};

function noLines(): ReconciliationOfType['milli'] {
  const zeros = RECONCILIATION_LINES.map((line) => [line, 0]);
  return Object.fromEntries(zeros) as ReconciliationOfType['milli'];
}

/** Closing is read from the ledger, not added up, so that a page that balances proves something. */
export async function reconciliationReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<ReconciliationOfType[]> {
  const lines = new MapOf<string, ReconciliationOfType['milli']>(noLines);
  const closing = await replayRange(source, range, {
    opened(ledger) {
      for (const held of ledger.holdings())
        lines.at(held.stockTypeId).opening += held.quantityMilli;
    },
    counted({ stockTypeId }, differenceMilli) {
      lines.at(stockTypeId)[differenceMilli > 0 ? 'found' : 'missing'] += Math.abs(differenceMilli);
    },
    applied(entry) {
      if (entry.kind === 'treatment') return;
      const line = LINE_OF_KIND[entry.kind];
      if (line) lines.at(entry.stockTypeId)[line] += entry.quantityMilli;
      if (entry.toStockTypeId) lines.at(entry.toStockTypeId).reclassedIn += entry.quantityMilli;
    },
  });
  for (const held of closing.holdings()) lines.at(held.stockTypeId).closing += held.quantityMilli;

  const rows = [...lines.made].map(([stockTypeId, milli]) => ({ stockTypeId, milli }));
  return inStockOrder(rows, setup).filter(({ milli }) => Object.values(milli).some(Boolean));
}
