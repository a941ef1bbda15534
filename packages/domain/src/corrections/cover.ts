import { compareEntries, destinationOf, placeKey } from '../ledger/entry';
import type { RecordChange } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import { atPlace } from '../records/name-record';
import { sumOf } from '../values/decimal';
import type { RecordPatch } from './book';
import type { Check, Mend, Offer } from './check';
import type { Comparison, Difference } from './compare';
import { meets, touches } from './reach';
import { type Outcome, uncoveredBy, withholds } from './outcome';
import { justAfter, withQuantity } from './patches';

/** A treatment or weighing that would miss animals that it was of. */
interface Loss {
  after: Outcome;
  /** Of those it treated, how many would be on the farm with no withholding. */
  liftedMilli: number;
}

/** The most animals that a change puts at another place or time, and not out of the book. */
function displacedBy({ before, after }: RecordChange): number {
  const { effect } = KINDS[after.kind];
  if (effect === 'move') return Math.max(after.quantityMilli, before?.quantityMilli ?? 0);
  if (effect !== 'in' || !before || after.deletedAt) return 0;
  const stays =
    compareEntries(before, after) === 0 &&
    placeKey(before) === placeKey(after) &&
    before.mob === after.mob;
  return stays ? 0 : after.quantityMilli;
}

function findLosses(check: Check, { outcomes }: Comparison): Loss[] {
  const displacing = check.entered().filter(displacedBy);
  const displacedFrom = (treatment: StockRecord): number =>
    sumOf(displacing, (change) => {
      const reaches = (each?: StockRecord): boolean =>
        !!each && compareEntries(each, treatment) < 0 && touches(each, treatment);
      return reaches(change.before) || reaches(change.after) ? displacedBy(change) : 0;
    });
  const lossOf = ({ before, after }: Difference): Loss | undefined => {
    const kind = after?.record.kind;
    if (!after || (kind !== 'treatment' && kind !== 'weighing')) return undefined;
    // Weights can be kept for stock that is not in the book.
    if (kind === 'weighing' && !before && after.meantMilli <= 0) return undefined;
    const missed = before && withholds(after.record) ? before.meantMilli - after.meantMilli : 0;
    const liftedMilli = missed > 0 ? Math.min(missed, displacedFrom(after.record)) : 0;
    const lessCovered = uncoveredBy(after) > (before ? uncoveredBy(before) : 0);
    return lessCovered || liftedMilli > 0 ? { after, liftedMilli } : undefined;
  };
  const losses: Loss[] = [];
  outcomes.forEach((difference) => {
    const loss = lossOf(difference);
    if (loss) losses.push(loss);
  });
  return losses;
}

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

/** Where the one changed record now leaves the animals, if that is not where `record` looks. */
function whereTheyAre(record: StockRecord, moved: StockRecord): RecordPatch {
  const { stockTypeId, locationId } = moved.deletedAt ? moved : destinationOf(moved);
  const mob = record.mob && (moved.deletedAt ? moved.mob : (moved.toMob ?? moved.mob));
  if (meets(record, { stockTypeId, locationId })) return mob === record.mob ? {} : { mob };
  return {
    stockTypeId: record.stockTypeId === ALL_LIVESTOCK ? ALL_LIVESTOCK : stockTypeId,
    locationId: record.everywhere ? undefined : locationId,
    mob,
  };
}

function nounFor(losses: readonly Loss[]): string {
  return losses.length > 1 ? 'them' : `the ${losses[0]?.after.record.kind ?? ''}`;
}

/** Sends each after the animals. One that still covers others stays for those, and gets a twin. */
async function follow(check: Check, losses: readonly Loss[]): Promise<Offer | undefined> {
  const { setup, format } = check.book;
  const moved = check.only()?.after;
  if (!moved || losses.some(({ after }) => after.record.id === moved.id)) return undefined;
  const mend = losses.flatMap(({ after: { record, meantMilli }, liftedMilli }): Mend => {
    const place = whereTheyAre(record, moved);
    const patch = { ...place, ...(compareEntries(record, moved) < 0 && justAfter(record, moved)) };
    if (meantMilli <= 0 || liftedMilli <= 0 || !('mob' in place)) return [{ record, patch }];
    const named = (mostMilli: number): number =>
      Math.min(record.quantityMilli || mostMilli, mostMilli);
    const twin = {
      ...record,
      ...patch,
      groupId: undefined,
      productUseId: undefined,
      seen: undefined,
    };
    return [
      ...(record.quantityMilli > meantMilli
        ? [{ record, patch: { quantityMilli: meantMilli } }]
        : []),
      { patch: { ...twin, quantityMilli: named(liftedMilli) } },
    ];
  });
  const ids = new Set(mend.flatMap(({ record }) => record?.id ?? []));
  const left = findLosses(check, await check.compare(mend));
  const isTwinned = mend.some(({ record }) => !record);
  if (!isTwinned && left.some(({ after }) => ids.has(after.record.id))) return undefined;

  const last = mend[mend.length - 1];
  const to = { ...moved, ...last?.record, ...last?.patch };
  const where = `${to.mob ?? setup.stockTypeName(to.stockTypeId)}${atPlace(to, setup)}`;
  const when = losses.length > 1 ? '' : ` on ${format.day(to.date)}`;
  return isTwinned
    ? {
        value: 'follow',
        label: 'These were treated too',
        detail: `Adds the treatment for ${where}${when}.`,
        likely: true,
        mend,
      }
    : {
        value: 'follow',
        label: `Move ${nounFor(losses)} too`,
        detail: `To ${where}${when}.`,
        likely: true,
        mend,
      };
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
  const losses = findLosses(check, await check.compare()).filter(({ after }) =>
    check.raise('cover', after.record),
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
    (await follow(check, losses)) ?? lowerHead(check, losses),
    { ...check.anyway(lifts ? 'They will show as clear to sell.' : deleted), risky: lifts },
  ]);
  if (answer === 'keep' && lifts)
    for (const { after } of losses) check.raise('lifted', after.record);
}
