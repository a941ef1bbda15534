import type { StockRecord } from '../model/record';
import { kindNoun } from '../records/name-record';
import type { Book } from './book';
import { Check, type Offer } from './check';
import { follow } from './follow';
import type { Outcome } from './outcome';
import { touches } from './reach';
import { describeRisk, riskOf } from './risk';
import { theyStayed } from './withheld-sales';

/** What is wrong with a stored record, and its likely mend. */
export interface Advice {
  text: string;
  offer?: Offer;
}

/** A treatment or weighing that another device's change left without animals. */
export interface Miss {
  record: StockRecord;
  /** The record that took a withholding from them, where that was seen to happen. */
  liftedBy?: StockRecord;
  liftedMilli: number;
}

const MOST_TRIED = 5;

async function examine(book: Book, record: StockRecord): Promise<[Check, Outcome]> {
  const check = new Check(book, [], {});
  check.watch([record]);
  const outcome = (await check.compare()).outcomes.get(record.id)?.after;
  return [check, outcome ?? { record, meantMilli: 0 }];
}

/** `nearby` are the arrivals and moves of its stock around its date. */
export async function adviseOnMiss(
  book: Book,
  { record, liftedBy, liftedMilli }: Miss,
  nearby: readonly StockRecord[],
): Promise<Advice> {
  const { format, setup } = book;
  const [check, after] = await examine(book, record);
  const covers =
    after.meantMilli > 0 ? `only ${format.quantity(after.meantMilli)} head` : 'nothing';
  const text = liftedBy
    ? `With this ${kindNoun(liftedBy, setup)}, the treatment covers ${covers}. ${format.quantity(liftedMilli)} head have lost their withholding.`
    : `This ${record.kind} covers ${covers}.`;

  // The likeliest cause is at its own place, and was the last to be changed.
  const isHere = (each: StockRecord): number => Number(touches(each, record));
  const suspects = [...nearby].sort((a, b) => isHere(b) - isHere(a) || b.updatedAt - a.updatedAt);
  for (const suspect of liftedBy ? [liftedBy] : suspects.slice(0, MOST_TRIED)) {
    const loss = { after, liftedMilli, liftedBy: [suspect] };
    const offer = await follow(check, [loss], suspect);
    if (offer) return { text, offer };
  }
  return { text };
}

export async function adviseOnSale(book: Book, record: StockRecord): Promise<Advice> {
  const [, sale] = await examine(book, record);
  return {
    text: describeRisk(riskOf(sale, 'going'), book.format),
    offer: theyStayed([sale], book),
  };
}
