import { comparePositions } from '../ledger/placement';
import { describeCountDifference } from '../records/describe';
import { atPlace } from '../records/name-record';
import type { Book } from './book';
import type { Check, Offer } from './check';
import type { Comparison } from './compare';
import type { Outcome } from './outcome';
import { justAfter } from './patches';
import { orderAt } from './reorder';

/** Above zero is found, and below is missing. */
function differenceOf({ record, meantMilli }: Outcome): number {
  return record.quantityMilli - meantMilli;
}

export function describeCount(outcome: Outcome, { setup, format }: Book): string {
  const differenceMilli = differenceOf(outcome);
  if (differenceMilli === 0) return 'none missing or found';
  const stockType = setup.stockType(outcome.record.stockTypeId);
  return describeCountDifference(differenceMilli, stockType, format);
}

function raisedCounts(check: Check, { outcomes }: Comparison): [Outcome, Outcome][] {
  const raised: [Outcome, Outcome][] = [];
  for (const { before, after } of outcomes.values()) {
    if (before?.record.kind !== 'count' || !after || check.isEntered(after.record)) continue;
    const [was, now] = [differenceOf(before), differenceOf(after)];
    if (now > Math.max(0, was) || now < Math.min(0, was)) raised.push([before, after]);
  }
  return raised;
}

async function dateAfter(check: Check, { record: count }: Outcome): Promise<Offer | undefined> {
  const { before, after } = check.only() ?? {};
  if (!after || after.deletedAt || after.kind === 'count') return undefined;
  if (before && comparePositions(before, count) < 0) return undefined;
  const mend = [{ record: after, patch: justAfter(after, count) }];
  const trial = await check.compare(mend);
  if (trial.shortages.length > 0 || raisedCounts(check, trial).length > 0) return undefined;
  const detail = `Dates this ${check.book.format.day(count.date)}.`;
  return { value: 'after-count', label: 'It was after that count', detail, likely: true, mend };
}

export async function askIfCountsRise(check: Check): Promise<void> {
  const { book } = check;
  const raised = raisedCounts(check, await check.compare()).filter(([{ record }]) =>
    check.raise('count', record),
  );
  const [, first] = raised[0] ?? [];
  if (!first) return;
  const notes = raised.map(([before, after]) => ({
    recordId: after.record.id,
    text: `The ${check.name(after.record)}${atPlace(after.record, book.setup)} would show ${describeCount(after, book)}. It shows ${describeCount(before, book)} now.`,
  }));
  for (const { after } of check.entered()) check.raise(orderAt(first.record), after);
  check.ask({ title: 'This changes a later count', notes }, [
    check.changes.length === 1 && (await dateAfter(check, first)),
    check.anyway('The number counted stands.'),
  ]);
}
