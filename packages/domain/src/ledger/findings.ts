import type { StockRecord } from '../model/record';
import { takesStock } from '../records/kinds';
import { sumOf } from '../values/decimal';
import { groupMeant } from './cohort';
import type { LedgerObserver } from './ledger';

/** Something amiss that applying a record shows. It goes when the records are corrected. */
export interface Finding {
  /** `shortfall`: it took more than there were of the stock that it means, whatever came later. */
  topic: 'shortfall';
  record: StockRecord;
  /** How much stock it is about. */
  quantityMilli: number;
}

export function findingsObserver(findings: Finding[]): LedgerObserver {
  return {
    drawn(record, _, drawn) {
      if (!takesStock(record.kind)) return;
      const group = groupMeant(record);
      const meantMilli = sumOf(drawn, (part) =>
        !group || part.group === group ? part.quantityMilli : 0,
      );
      const quantityMilli = record.quantityMilli - meantMilli;
      if (quantityMilli > 0) findings.push({ topic: 'shortfall', record, quantityMilli });
    },
  };
}
