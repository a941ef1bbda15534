import { unansweredMilli, uncoveredBy } from '../corrections/outcome';
import type { StockRecord } from '../model/record';
import { takesStock } from '../records/kinds';
import { sumOf } from '../values/decimal';
import { groupMeant } from './cohort';
import type { Holding } from './holding';
import type { LedgerObserver } from './ledger';

/** Something amiss that applying a record shows. It goes when the records are corrected. */
export interface Finding {
  /**
   * `shortfall`: it took more than there were of the stock that it means, whatever came later.
   * `uncovered`: a treatment or weighing found none, or fewer than it names.
   * `withheldSale`: it could have taken withheld stock, and has no answer that says so.
   */
  topic: 'shortfall' | 'uncovered' | 'withheldSale';
  record: StockRecord;
  /** How much stock it is about. */
  quantityMilli: number;
}

export function findingsObserver(findings: Finding[]): LedgerObserver {
  const note = (topic: Finding['topic'], record: StockRecord, quantityMilli: number): void => {
    if (quantityMilli > 0) findings.push({ topic, record, quantityMilli });
  };
  const noteWeighing = (record: StockRecord, { cohorts }: Holding): void => {
    const meantMilli = cohorts.sizeOf(groupMeant(record));
    note('uncovered', record, uncoveredBy({ record, meantMilli }));
  };
  let treatedMilli = 0;
  return {
    drawn(record, _, drawn, withheld) {
      if (!takesStock(record.kind)) return;
      const group = record.animals ? undefined : groupMeant(record);
      const meantMilli = sumOf(drawn, (part) =>
        !group || part.group === group ? part.quantityMilli : 0,
      );
      note('shortfall', record, record.quantityMilli - meantMilli);
      note('withheldSale', record, unansweredMilli(record, withheld));
    },
    weighed(record, holding) {
      if (!record.animals) noteWeighing(record, holding);
    },
    weighedByTag(record, holding) {
      if (!takesStock(record.kind)) noteWeighing(record, holding);
    },
    treated(_treatment, _holding, meantMilli) {
      treatedMilli += meantMilli;
    },
    applied(record) {
      if (record.kind !== 'treatment') return;
      note('uncovered', record, uncoveredBy({ record, meantMilli: treatedMilli }));
      treatedMilli = 0;
    },
  };
}
