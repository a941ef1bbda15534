import type { StockRecord } from '../model/record';
import { takesStock } from '../records/kinds';
import { sumOf } from '../values/decimal';
import type { LedgerObserver } from './ledger';

/** Something amiss that applying a record shows. It goes when the records are corrected. */
export interface Finding {
  /** `shortfall`: it took more than was there, whatever came later. */
  topic: 'shortfall';
  record: StockRecord;
  /** How much stock it is about. */
  quantityMilli: number;
}

export function findingsObserver(findings: Finding[]): LedgerObserver {
  return {
    drawn(record, _, drawn) {
      const quantityMilli = record.quantityMilli - sumOf(drawn, (part) => part.quantityMilli);
      if (quantityMilli > 0 && takesStock(record.kind)) {
        findings.push({ topic: 'shortfall', record, quantityMilli });
      }
    },
  };
}
