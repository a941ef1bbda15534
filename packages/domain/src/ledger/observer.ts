import type { StockRecord } from '../model/record';
import type { Cohort } from './cohort';
import type { Holding } from './holding';
import type { Passage } from './tagged/passage';
import type { Weight } from './weight';
import type { Withheld } from './withheld';

/** Animals that a record with tags gave a weight. */
export interface Reweighed {
  cohort: Cohort;
  weight: Weight;
  /** What their cohort weighs from now on. */
  kept: Weight;
  /** Both `weight` and the cohort's are these very animals' own. */
  own: boolean;
}

/** Lets a report see what each record does. Cohorts are shown with their previous weights. */
export interface LedgerObserver {
  /** `joined`: the weighing before, with which this one counts as one. `weight` is then their mean. */
  weighed?(record: StockRecord, holding: Holding, weight: Weight, joined?: Weight): void;
  /** `holding` is what was left behind. `withheld` is the most of those drawn that could be. */
  drawn?(record: StockRecord, holding: Holding, drawn: readonly Cohort[], withheld: Withheld): void;
  /** Above zero is found, and below is missing. */
  counted?(record: StockRecord, differenceMilli: number): void;
  /** Once for each holding where the treatment found any of the animals that it means. */
  treated?(treatment: StockRecord, holding: Holding, meantMilli: number): void;
  /** For a record with tags. Any `weighed` before it was of the untagged head alone. */
  weighedByTag?(record: StockRecord, holding: Holding, parts: readonly Reweighed[]): void;
  /** Once for each holding where the record listed or reached tagged animals. */
  passed?(passage: Passage): void;
  applied?(record: StockRecord): void;
}

type Listeners = Record<string, (...told: unknown[]) => void>;

export function bothObservers(first: LedgerObserver, second: LedgerObserver): LedgerObserver {
  const both = { ...first } as Listeners;
  for (const [event, listener] of Object.entries(second as Listeners)) {
    const earlier = both[event];
    both[event] = earlier
      ? (...told) => {
          earlier(...told);
          listener(...told);
        }
      : listener;
  }
  return both;
}
