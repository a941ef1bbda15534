import { ALL_LIVESTOCK } from '../model/stock-type';
import { atPlace } from '../records/name-record';
import type { Check, Offer } from './check';
import { follow, nounFor } from './follow';
import { findLosses, type Loss } from './losses';
import { withQuantity } from './patches';

function describe(check: Check, { after, liftedMilli }: Loss): string {
  const { setup, format } = check.book;
  const { record, meantMilli } = after;
  const there = format.quantity(meantMilli);
  if (check.only()?.after.id === record.id) {
    const stock =
      record.mob ??
      (record.stockTypeId === ALL_LIVESTOCK
        ? 'livestock'
        : setup.stockTypeName(record.stockTypeId));
    const has = `The book has ${meantMilli > 0 ? `only ${there}` : 'no'} ${stock}${atPlace(record, setup)} on ${format.day(record.date)}`;
    return meantMilli > 0
      ? `${has}, and this ${record.kind} is of ${format.quantity(record.quantityMilli)}.`
      : `${has}, so this ${record.kind} would cover nothing.`;
  }
  const covers = meantMilli > 0 ? `only ${there} head` : 'nothing';
  const lifted =
    liftedMilli > 0 ? ` ${format.quantity(liftedMilli)} head would lose their withholding.` : '';
  return `The ${check.name(record)}${atPlace(record, setup)} would cover ${covers}.${lifted}`;
}

function lowerHead(check: Check, losses: readonly Loss[]): Offer | undefined {
  const [first, second] = losses;
  const canLower = ({ after, liftedMilli }: Loss): boolean =>
    after.meantMilli > 0 && liftedMilli <= 0;
  if (!first || !losses.every(canLower) || check.options.rows) return undefined;
  const head = second
    ? 'the head there'
    : `${check.book.format.quantity(first.after.meantMilli)} head`;
  const mend = losses.map(({ after: { record, meantMilli } }) => ({
    record,
    // A total that has just been typed is what the scales read, whatever the head.
    patch: check.isEntered(record)
      ? { quantityMilli: meantMilli }
      : withQuantity(record, meantMilli),
  }));
  return { value: 'lower-head', label: `Make ${nounFor(losses)} ${head}`, likely: true, mend };
}

export async function askIfCoverIsLost(check: Check): Promise<void> {
  const comparison = await check.compare();
  // Weights can be kept for stock that is not in the book.
  const isOfNoStock = ({ after: { record, meantMilli } }: Loss): boolean =>
    record.kind === 'weighing' &&
    meantMilli <= 0 &&
    !comparison.outcomes.get(record.id)?.before?.meantMilli;
  const losses = findLosses(comparison, check.entered()).filter(
    (loss) => !isOfNoStock(loss) && check.raise('cover', loss.after.record),
  );
  const [first] = losses;
  if (!first) return;
  const lifts = losses.some(({ liftedMilli }) => liftedMilli > 0);
  const { kind } = first.after.record;
  const fewer =
    kind === 'weighing' ? 'More weighed than are there' : 'The treatment would miss some';
  const title = first.after.meantMilli > 0 ? fewer : `The ${kind} would cover nothing`;
  const notes = losses.map((loss) => ({
    recordId: loss.after.record.id,
    text: describe(check, loss),
  }));
  const deleted = check.only()?.after.deletedAt
    ? `Keeps ${nounFor(losses)}, in case you enter this again.`
    : undefined;
  const answer = check.ask({ title, notes }, [
    (await follow(check, losses, check.only()?.after)) ?? lowerHead(check, losses),
    { ...check.anyway(lifts ? 'They will show as clear to sell.' : deleted), risky: lifts },
  ]);
  if (answer === 'keep' && lifts)
    for (const { after } of losses) check.raise('lifted', after.record);
}
