import { isAllTagged, readingsOf } from '../animals/readings';
import { comparePositions, keepsItsPlace, placeKey, type Reach } from '../ledger/placement';
import { RECORD_KINDS, type RecordKind, type StockRecord } from '../model/record';
import { describePlaces, describeQuantity, recordTitle } from '../records/describe';
import { KINDS, takesStock } from '../records/kinds';
import { atPlace, kindNoun } from '../records/name-record';
import { sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';
import type { Check, Mend, Offer } from './check';
import { describeCount } from './counts';
import { coveredBy, goesForMeat, type Outcome, uncoveredBy, withholds } from './outcome';
import { meets, placesOf, touches } from './reach';
import { orderAt, othersOn, placeBefore } from './reorder';

/** The kinds whose result depends on what is there at the time. */
const OBSERVING: readonly RecordKind[] = ['count', 'weighing', 'treatment'];
const MOVING = RECORD_KINDS.filter((kind) => !['set', 'none'].includes(KINDS[kind].effect));
const MOST_RIVALS = 4;

/** The kinds that a record's order within its day can matter to. */
export function rivalKinds(kind: RecordKind): readonly RecordKind[] {
  if (OBSERVING.includes(kind)) return MOVING;
  return MOVING.includes(kind) ? OBSERVING : [];
}

/** Entered records that share a place and a day, and the others there whose order with them matters. */
interface End {
  place: Reach;
  block: [StockRecord, ...StockRecord[]];
  rivals: StockRecord[];
}

/** One place for the block: after the first `index` rivals. */
interface Slot {
  index: number;
  mend: Mend;
  shortMilli: number;
  observed: Outcome[];
}

/** Both name all their animals, and any that they share were there to be weighed or treated. */
function isSettledByTags(moving: StockRecord, observing: StockRecord, cameLater: boolean): boolean {
  if (!isAllTagged(moving) || !isAllTagged(observing)) return false;
  const leaves = placeKey(moving) === placeKey(observing);
  if (leaves === cameLater) return true;
  const moved = new Set(readingsOf(moving).map(({ id }) => id));
  return !readingsOf(observing).some(({ id }) => moved.has(id));
}

/** `moving` is a record that changes the stock that `observed` counts, weighs or treats. */
function isInDoubt(check: Check, moving: StockRecord, observed: Outcome): boolean {
  const { record } = observed;
  if (check.options.reorder) return true;
  if (record.kind === 'count')
    return !check.isEntered(record) || observed.meantMilli !== record.quantityMilli;
  if (uncoveredBy(observed) > 0) return true;
  const cameLater = comparePositions(moving, record) > 0;
  if (KINDS[moving.kind].effect === 'in') return cameLater && record.kind === 'treatment';
  if (isSettledByTags(moving, record, cameLater)) return false;
  // The withholding stop asks this along with the rest.
  const stopped = cameLater && check.isEntered(moving) && withholds(record);
  return moving.kind !== 'death' && !(stopped && goesForMeat(moving));
}

async function findEnds(check: Check): Promise<End[]> {
  const arriving = check
    .entered()
    .filter(
      ({ before, after, placed }) =>
        check.options.reorder ?? (!placed && !(before && keepsItsPlace(before, after))),
    )
    .flatMap(({ after }) =>
      after.deletedAt ? [] : placesOf(after).map((place) => ({ place, record: after })),
    );
  const groups = groupBy(arriving, ({ place, record }) =>
    [record.date, placeKey(place), OBSERVING.includes(record.kind)].join(),
  );
  const ends: End[] = [];
  for (const [first, ...more] of groups.values()) {
    if (!first) continue;
    const { place, record } = first;
    const others = await othersOn(check, record.date, rivalKinds(record.kind));
    const here = others.filter((other) => touches(other, place));
    if (here.length === 0) continue;
    check.watch([record, ...here]);
    const { outcomes } = await check.compare();
    const rivals = here.filter((other) => {
      const [moving, observing] = OBSERVING.includes(other.kind)
        ? [record, other]
        : [other, record];
      const observed = outcomes.get(observing.id)?.after;
      return observed && isInDoubt(check, moving, observed);
    });
    const rest = new Set(more.map((each) => each.record).filter((each) => each !== record));
    if (rivals.length > 0)
      ends.push({ place, block: [record, ...rest], rivals: rivals.slice(-MOST_RIVALS) });
  }
  const latest = ({ rivals }: End): number => Math.max(...rivals.map((each) => each.dayOrder));
  // Working back from the day's end moves the fewest other records.
  return ends.sort((a, b) => latest(b) - latest(a));
}

/** Stock brought in to an empty place, such as the yards, was brought there for this. */
function isGathered({ place, block, rivals }: End, slots: Slot[], current: number): boolean {
  if (!OBSERVING.includes(block[0].kind)) return false;
  const empty = slots.slice(0, current + 1).filter(({ observed }) => !observed[0]?.meantMilli);
  const since = rivals.slice(empty.pop()?.index ?? current, current);
  return since.length > 0 && !since.some((rival) => takesStock(rival.kind) && meets(rival, place));
}

/** The places in the day that are possible, and that each give a result of their own. */
async function findSlots(check: Check, end: End): Promise<Slot[]> {
  const { place, block, rivals } = end;
  const day = await othersOn(check, block[0].date);
  const current = rivals.filter((rival) => comparePositions(rival, block[0]) < 0).length;
  const observing = [...block, ...rivals].filter(({ kind }) => OBSERVING.includes(kind));
  const tried: Slot[] = [];
  for (let index = 0; index <= rivals.length; index++) {
    const mend = index === current ? [] : placeBefore(rivals[index], block, place, day);
    const { outcomes, shortages } = await check.compare(mend);
    const observed = observing.flatMap(({ id }) => outcomes.get(id)?.after ?? []);
    const today = shortages.filter(({ at }) => at.date === block[0].date);
    tried.push({ index, mend, observed, shortMilli: sumOf(today, (each) => each.riseMilli) });
  }

  if (!check.options.reorder && isGathered(end, tried, current)) return [];

  const leastShort = Math.min(...tried.map((slot) => slot.shortMilli));
  const possible = tried.filter((slot) => slot.shortMilli === leastShort);
  const emptiness = ({ observed }: Slot): number =>
    sumOf(observed, (each) =>
      each.record.kind === 'count'
        ? Number(
            check.isEntered(each.record) && each.meantMilli <= 0 && each.record.quantityMilli > 0,
          )
        : uncoveredBy(each),
    );
  const leastEmpty = Math.min(...possible.map(emptiness));
  const sensible = possible.filter(
    (slot) => slot.index === current || emptiness(slot) === leastEmpty,
  );
  const byResult = groupBy(sensible, ({ observed }) =>
    observed.map((each) => each.meantMilli).join(),
  );
  return [...byResult.values()]
    .flatMap((alike) => alike.find((slot) => slot.index === current) ?? alike.slice(-1))
    .sort((a, b) => a.index - b.index);
}

function describeResult({ book }: Check, outcome: Outcome): string {
  const { kind, stockTypeId } = outcome.record;
  if (kind === 'count') return `The count shows ${describeCount(outcome, book)}.`;
  if (outcome.meantMilli <= 0) return `The ${kind} covers nothing.`;
  const there = describeQuantity(
    outcome.meantMilli,
    book.setup.stockType(stockTypeId),
    book.format,
  );
  const some = coveredBy(outcome) < outcome.meantMilli;
  return `The ${kind} is of ${some ? `${book.format.quantity(coveredBy(outcome))} out of ` : ''}${there}.`;
}

function ask(check: Check, { place, block, rivals }: End, slots: Slot[]): void {
  const { setup, format } = check.book;
  const [first, second] = rivals;
  if (!first) return;
  const mayBeTreated =
    !second && first.kind === 'treatment' && KINDS[block[0].kind].effect === 'in';
  const name = (rival: StockRecord): string => {
    if (!second) return `the ${kindNoun(rival, setup)}`;
    const which = rival.product
      ? `with ${rival.product}`
      : `of ${format.quantity(rival.quantityMilli)}`;
    return `the ${kindNoun(rival, setup)} ${which}`;
  };
  const offer = ({ index, mend, observed }: Slot, at: number): Offer => {
    const next = at === 0 ? rivals[index] : undefined;
    const plain = next ? `Before ${name(next)}` : `After ${name(rivals[index - 1] ?? first)}`;
    const treated = next ? 'Yes, these were treated' : 'No, they came afterwards';
    return {
      value: next ? 'before' : at === slots.length - 1 ? 'after' : `after-${index}`,
      label: mayBeTreated ? treated : plain,
      detail: observed.map((each) => describeResult(check, each)).join(' '),
      goesAhead: mend.length === 0,
      mend,
    };
  };
  const notes = rivals.map((rival) => {
    const moved = KINDS[rival.kind].effect === 'move' && rival.toLocationId !== rival.locationId;
    const where = moved ? ` from ${describePlaces(rival, setup)}` : atPlace(rival, setup);
    return {
      recordId: rival.id,
      text: `${recordTitle(rival, setup, format)}${where} on the same day.`,
    };
  });
  const title = mayBeTreated
    ? 'Are these the ones treated?'
    : `Which came first${atPlace(place, setup)}?`;
  if (!mayBeTreated)
    notes.push({ recordId: block[0].id, text: `This ${kindNoun(block[0], setup)} was:` });
  check.ask({ title, notes }, slots.map(offer));
}

/** Asks, for each end of a move, wherever the order within the day changes the result. */
export async function askWhichCameFirst(check: Check): Promise<void> {
  const { changes } = check;
  for (const end of await findEnds(check)) {
    if (check.changes !== changes) return;
    if (!check.raise(orderAt(end.place), end.block[0])) continue;
    const slots = await findSlots(check, end);
    if (slots.every(({ mend }) => mend.length === 0)) continue;
    ask(check, end, slots);
    // The answer showed what it does to each of these.
    for (const { record } of slots[0]?.observed ?? []) {
      check.raise(record.kind === 'count' ? 'count' : 'cover', record);
    }
  }
}
