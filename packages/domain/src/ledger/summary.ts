import type { StockRecord } from '../model/record';
import { KINDS, type ReconciliationLine } from '../records/kinds';
import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import type { Holding } from './holding';
import type { LedgerObserver } from './observer';
import type { Place } from './placement';
import { NONE_WITHHELD, type Withheld } from './withheld';
import { type WithheldStock, withheldOn, withheldParts } from './withheld-stock';

interface ChangesOfType {
  /** How much came onto the farm, less what left it. */
  milliByDay: Record<Day, number>;
  milliByLine: Partial<Record<ReconciliationLine, number>>;
}

export interface TreatedStock extends Place {
  head: number;
}

/** Of a sale or home kill from among withheld stock. */
export interface WithheldMark {
  /** The most that could have gone or, when none could, those that stayed. */
  withheld: WithheldStock;
  period: 'meat' | 'esi';
  stayed: boolean;
}

/**
 * What reports need from a replay of one month. Stores keep it as they keep a checkpoint, so it may
 * rest only on the fields that the ledger reads, and on nothing in the farm's setup.
 */
export interface Summary {
  /** By stock type. */
  changes: Record<string, ChangesOfType>;
  /** By treatment, the stock that it meant. */
  treated: Record<string, TreatedStock[]>;
  /** By record. */
  marks: Record<string, WithheldMark>;
}

function markOf(record: StockRecord, left: Holding, gone: Withheld): WithheldMark | undefined {
  const { kind, date, treatedOnes } = record;
  if (kind !== 'sale' && kind !== 'used') return undefined;
  if (gone === NONE_WITHHELD && treatedOnes !== 'stayed') return undefined;
  for (const stayed of treatedOnes === 'stayed' ? [false, true] : [false]) {
    for (const period of kind === 'sale' ? (['meat', 'esi'] as const) : (['meat'] as const)) {
      const withheld = withheldOn(stayed ? withheldParts(left) : [gone], date, period);
      if (withheld) return { withheld, period, stayed };
    }
  }
  return undefined;
}

export function emptySummary(): Summary {
  return { changes: {}, treated: {}, marks: {} };
}

/** Adds what it is shown to `summary`. */
export function summaryObserver(summary: Summary): LedgerObserver {
  const changesOf = (stockTypeId: string): ChangesOfType =>
    (summary.changes[stockTypeId] ??= { milliByDay: {}, milliByLine: {} });
  const addToDay = ({ stockTypeId, date }: StockRecord, milli: number): void => {
    const { milliByDay } = changesOf(stockTypeId);
    milliByDay[date] = (milliByDay[date] ?? 0) + milli;
  };
  const addToLine = (stockTypeId: string, line: ReconciliationLine, milli: number): void => {
    const { milliByLine } = changesOf(stockTypeId);
    milliByLine[line] = (milliByLine[line] ?? 0) + milli;
  };
  return {
    counted(count, milli) {
      addToDay(count, milli);
      addToLine(count.stockTypeId, milli > 0 ? 'found' : 'missing', Math.abs(milli));
    },
    treated({ id }, { stockTypeId, locationId }, meantMilli) {
      (summary.treated[id] ??= []).push({
        stockTypeId,
        locationId,
        head: meantMilli / ONE_MILLI,
      });
    },
    drawn(record, holding, _drawn, gone) {
      const mark = markOf(record, holding, gone);
      if (mark) summary.marks[record.id] = mark;
    },
    applied(record) {
      const { kind, stockTypeId, toStockTypeId, quantityMilli } = record;
      const { effect, line } = KINDS[kind];
      if (effect === 'in') addToDay(record, quantityMilli);
      if (effect === 'out') addToDay(record, -quantityMilli);
      if (line !== 'none') addToLine(stockTypeId, line, quantityMilli);
      if (toStockTypeId) addToLine(toStockTypeId, 'reclassedIn', quantityMilli);
    },
  };
}
