import { groupMeant } from '../ledger/cohort';
import type { WithheldFrom } from '../ledger/draw';
import { clearDayOf, PERIODS } from '../ledger/placement';
import type { Ledger } from '../ledger/ledger';
import { liveWeightOf, type Weight } from '../ledger/weight';
import { type Withheld, withheldMilli } from '../ledger/withheld';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { KINDS, takesStock } from '../records/kinds';
import { type Day, laterDay } from '../values/day';
import { ONE_MILLI } from '../values/decimal';

/** What a record meets when its turn comes. */
export interface Outcome {
  record: StockRecord;
  /** How many there are of the animals that it means. */
  meantMilli: number;
  /** Where it takes more than that of a group: whether the book's guesses leave room for there to be enough. */
  couldBeEnough?: boolean;
  withheld?: WithheldFrom;
  /** The last weight of each part of those animals, for a changed record that weighs them. */
  lastWeights?: (Weight | undefined)[];
}

/** Among so many different lots, any weight could be right. */
const MOST_LOTS_COMPARED = 50;

export function outcomeOf(
  ledger: Ledger,
  record: StockRecord,
  setup: Setup,
  isChanged: boolean,
): Outcome {
  const meantMilli = ledger.meantBy(record, (held) =>
    isLivestock(setup.stockType(held.stockTypeId)),
  );
  const outcome: Outcome = { record, meantMilli, withheld: undefined, lastWeights: undefined };
  if (!isLivestock(setup.stockType(record.stockTypeId))) return outcome;
  if (meantMilli < record.quantityMilli && takesStock(record.kind)) {
    const mostMilli = ledger.holding(record).cohorts.mostOf(groupMeant(record));
    outcome.couldBeEnough = record.quantityMilli <= mostMilli;
  }
  if (goesForMeat(record) || record.treatedOnes) outcome.withheld = ledger.withheldFrom(record);
  if (isChanged && KINDS[record.kind].effect !== 'in' && liveWeightOf(record)) {
    const lots = ledger.holding(record).cohorts.list(groupMeant(record));
    if (lots.length <= MOST_LOTS_COMPARED)
      outcome.lastWeights = [...new Set(lots.map(({ weight }) => weight))];
  }
  return outcome;
}

/** How many more a record takes than there are of the mob or group that it names. */
export function lacking(outcome: Outcome | undefined): number {
  if (!outcome || !takesStock(outcome.record.kind)) return 0;
  const { record, meantMilli } = outcome;
  return groupMeant(record) ? Math.max(0, record.quantityMilli - meantMilli) : 0;
}

/** A sale or a home kill, where the stock is livestock. */
export function goesForMeat({ kind }: StockRecord): boolean {
  return kind === 'sale' || kind === 'used';
}

/** The withheld stock going for meat that the record's own answer does not own to. */
export function unansweredMilli(record: StockRecord, going: Withheld): number {
  const { treatedOnes = 'stayed', date } = record;
  if (!goesForMeat(record) || treatedOnes !== 'stayed') return 0;
  return Math.max(withheldMilli(going, date), withheldMilli(going, date, 'esi'));
}

/** By a treatment or weighing. A treatment with no head is of all that are there. */
export function coveredBy({ record, meantMilli }: Outcome): number {
  return Math.max(0, Math.min(meantMilli, record.quantityMilli || meantMilli));
}

/** The head that it names and does not find. A treatment of all that are there needs one. */
export function uncoveredBy(outcome: Outcome): number {
  return Math.max(0, (outcome.record.quantityMilli || ONE_MILLI) - coveredBy(outcome));
}

/** When the last of a treatment's periods ends. Its own date if it has none. */
export function lastClearDay(treatment: StockRecord): Day {
  return PERIODS.reduce(
    (day, each) => laterDay(day, clearDayOf(treatment, each) ?? day),
    treatment.date,
  );
}

export function withholds(record: StockRecord): boolean {
  return PERIODS.some((period) => record[`${period}Days`]);
}
