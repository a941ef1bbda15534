import { comparePositions, destinationOf } from '../ledger/placement';
import type { StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { atPlace } from '../records/name-record';
import type { RecordPatch } from './book';
import type { Check, Mend, Offer } from './check';
import type { Loss } from './losses';
import { uncoveredBy } from './outcome';
import { justAfter } from './patches';
import { meets } from './reach';

/** Where `moved` now leaves the animals. Undefined if that is where `record` looks for them. */
function whereTheyAre(record: StockRecord, moved: StockRecord): RecordPatch | undefined {
  const { stockTypeId, locationId } = moved.deletedAt ? moved : destinationOf(moved);
  const mob = record.mob && (moved.deletedAt ? moved.mob : (moved.toMob ?? moved.mob));
  if (meets(record, { stockTypeId, locationId }) && mob === record.mob) return undefined;
  return {
    stockTypeId: record.stockTypeId === ALL_LIVESTOCK ? ALL_LIVESTOCK : stockTypeId,
    locationId: record.everywhere ? undefined : locationId,
    mob,
  };
}

/** A treatment that still covers others stays for those, and a copy of it goes. */
function sendAfter(moved: StockRecord, { after: { record, meantMilli }, liftedMilli }: Loss): Mend {
  const place = whereTheyAre(record, moved);
  const patch = { ...place, ...(comparePositions(record, moved) < 0 && justAfter(record, moved)) };
  if (meantMilli <= 0 || liftedMilli <= 0 || !place) return [{ record, patch }];
  const unshared = { groupId: undefined, productUseId: undefined, seen: undefined };
  const quantityMilli = Math.min(record.quantityMilli || Infinity, liftedMilli);
  const copy = { patch: { ...record, ...patch, ...unshared, quantityMilli } };
  return record.quantityMilli > meantMilli
    ? [{ record, patch: { quantityMilli: meantMilli } }, copy]
    : [copy];
}

export function nounFor(losses: readonly Loss[]): string {
  return losses.length > 1 ? 'them' : `the ${losses[0]?.after.record.kind ?? ''}`;
}

/** The offer to send treatments and weighings after the animals, if they would then find them. */
export async function follow(
  check: Check,
  losses: readonly Loss[],
  moved: StockRecord | undefined,
): Promise<Offer | undefined> {
  if (!moved || losses.some(({ after }) => after.record.id === moved.id)) return undefined;
  const mend = losses.flatMap((loss) => sendAfter(moved, loss));
  const isCopied = mend.some(({ record }) => !record);
  const { outcomes } = await check.compare(mend);
  const findsThem = ({ after: { record, meantMilli } }: Loss): boolean => {
    const outcome = outcomes.get(record.id)?.after;
    return !!outcome && uncoveredBy(outcome) === 0 && (isCopied || outcome.meantMilli > meantMilli);
  };
  if (!losses.every(findsThem)) return undefined;

  const { setup, format } = check.book;
  const last = mend[mend.length - 1];
  const to = { ...(last?.record ?? moved), ...last?.patch };
  const when = losses.length > 1 ? '' : ` on ${format.day(to.date)}`;
  const where = `${to.mob ?? setup.stockTypeName(to.stockTypeId)}${atPlace(to, setup)}${when}`;
  const words = isCopied
    ? { label: 'These were treated too', detail: `Adds the treatment for ${where}.` }
    : { label: `Move ${nounFor(losses)} too`, detail: `To ${where}.` };
  return { value: 'follow', ...words, likely: true, mend };
}
