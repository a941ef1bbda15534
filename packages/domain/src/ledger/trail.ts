import type { Day } from '../values/day';
import { type Finding, findingsObserver } from './findings';
import type { LedgerObserver } from './observer';
import type { Passage } from './tagged/passage';

/** What a store keeps of the records that were applied, besides the holdings that they came to. */
export interface Trail {
  findings: [topic: string, date: Day, recordId: string, stockTypeId: string, milli: number][];
  passages: Passage[];
}

/** `take` gives the trail of the records since it was last called. */
export function watchTrail(): { observer: LedgerObserver; take: () => Trail } {
  const findings: Finding[] = [];
  const passages: Passage[] = [];
  return {
    observer: { ...findingsObserver(findings), passed: (passage) => passages.push(passage) },
    take: () => ({
      findings: findings
        .splice(0)
        .map(({ topic, record: { date, id, stockTypeId }, quantityMilli }) => [
          topic,
          date,
          id,
          stockTypeId,
          quantityMilli,
        ]),
      passages: passages.splice(0),
    }),
  };
}
