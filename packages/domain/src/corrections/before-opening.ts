import { changesLedger, comparePositions, placeKey } from '../ledger/placement';
import type { RecordChange } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import { describeStock } from '../records/describe';
import { KINDS } from '../records/kinds';
import { atPlace } from '../records/name-record';
import { groupBy } from '../values/group-by';
import { filterInSteps } from '../values/steps';
import type { Check, Mend, Offer } from './check';
import { totalOf } from './compare';
import { countInstead, type EarlyRecords, openEarlier, openEarlierAsIs } from './opening-mends';
import { asCount } from './patches';
import { meets, placesOf } from './reach';

/** Gives the openings that govern a record: the first at each of its places, or else of its type. */
function openingFinder(openings: readonly StockRecord[]): (record: StockRecord) => StockRecord[] {
  const atPlaces = groupBy(openings, placeKey);
  const ofTypes = groupBy(openings, ({ stockTypeId }) => stockTypeId);
  const firsts = [...atPlaces.values()].flatMap((each) => each.slice(0, 1));
  return (record) => {
    if (KINDS[record.kind].offLedger) return [];
    if (record.kind === 'treatment') return firsts.filter((each) => meets(record, each));
    return placesOf(record).flatMap(
      (place) => (atPlaces.get(placeKey(place)) ?? ofTypes.get(place.stockTypeId))?.[0] ?? [],
    );
  };
}

async function findEarlyRecords(check: Check): Promise<EarlyRecords | undefined> {
  const entered = await filterInSteps(
    check.entered(),
    ({ before, after }) => !after.deletedAt && changesLedger(before, after),
  );
  if (entered.length === 0) return undefined;
  const inOrder = (a: RecordChange, b: RecordChange): number => comparePositions(a.after, b.after);
  const earliest = entered.reduce((a, b) => (inOrder(a, b) <= 0 ? a : b));
  const stored = await check.book.openings(earliest.after);
  const changedIds = new Set(stored.length > 0 ? check.changes.map(({ after }) => after.id) : []);
  const openings = stored.filter(({ id }) => !changedIds.has(id));
  if (openings.length === 0) return undefined;

  const openingsFor = openingFinder(openings);
  const passed = new Set<StockRecord>();
  const records = [...entered].sort(inOrder).flatMap(({ before, after }) => {
    const newlyAfter = openingsFor(after).filter(
      (opening) =>
        comparePositions(after, opening) < 0 &&
        !(before && comparePositions(before, opening) < 0 && openingsFor(before).includes(opening)),
    );
    // A form's second opening record is asked about by itself.
    if (after.kind === 'opening' && !check.options.rows) return [];
    for (const opening of newlyAfter) passed.add(opening);
    return newlyAfter.length > 0 ? after : [];
  });
  const days = new Set([...passed].map(({ stockTypeId, date }) => stockTypeId + date));
  const [first, ...others] = records;
  return (
    first && {
      records: [first, ...others],
      passed: [...passed],
      nowMs: check.book.nowMs,
      openings: openings.filter(({ stockTypeId, date }) => days.has(stockTypeId + date)),
    }
  );
}

/** Adds what today's stock would be. Undefined if there would be too little for some record. */
async function withResult(
  check: Check,
  { passed }: EarlyRecords,
  offer: Offer & { mend: Mend },
): Promise<Offer | undefined> {
  const { before, after, shortages } = await check.compare(offer.mend);
  const changedIds = new Set(offer.mend.map(({ record }) => record?.id));
  // What is short further on may have a mend of its own.
  if (shortages.some(({ at }) => check.isEntered(at) || changedIds.has(at.id))) return undefined;
  const typeIds = [...new Set(passed.map(({ stockTypeId }) => stockTypeId))];
  const stays = typeIds.every(
    (id) => totalOf(before.holdings(), id) === totalOf(after.holdings(), id),
  );
  const stock = typeIds.map((stockTypeId) =>
    describeStock(
      { stockTypeId, quantityMilli: totalOf(after.holdings(), stockTypeId) },
      check.book.setup,
      check.book.format,
    ),
  );
  const moves = offer.mend.some(({ record }) => !record)
    ? ' Adds a move to where the opening stock is.'
    : '';
  return { ...offer, detail: `Today ${stays ? 'stays' : 'becomes'} ${stock.join(', ')}.${moves}` };
}

function withNumber(check: Check, mend: Mend): string {
  const [only, other] = mend.filter(({ record }) => record);
  const quantityMilli = only?.patch.quantityMilli ?? only?.record?.quantityMilli;
  return quantityMilli && !other ? ` with ${check.book.format.quantity(quantityMilli)}` : '';
}

function offersFor(check: Check, early: EarlyRecords): (Offer & { mend: Mend })[] {
  const effects = new Set(early.records.map(({ kind }) => KINDS[kind].effect));
  const only = effects.size === 1 ? [...effects][0] : undefined;
  const earlier = openEarlier(early);
  const asIs = only === 'in' ? [] : openEarlierAsIs(early);
  const sameStock = `pen earlier${withNumber(check, asIs)}`;
  if (only === 'none') {
    return [
      { value: 'open-earlier', label: `O${sameStock}`, mend: asIs },
      { ...check.anyway(), mend: [] },
    ];
  }
  const count = {
    value: 'count',
    label: 'Yes, make the opening a count',
    mend: countInstead(early),
  };
  const label = `Yes, open earlier${withNumber(check, earlier)}`;
  const open = { value: 'open-earlier', label, mend: earlier };
  const no = {
    value: 'extra',
    label: only === 'in' ? 'No, these are extra' : `No, o${sameStock}`,
    mend: asIs,
  };
  if (earlier.every(({ record, patch }) => !record || patch.kind === 'count')) return [count, no];
  return check.options.rows ? [count, open, no] : [open, no];
}

/** An opening record says what there was on its day, so earlier records would be counted twice. */
export async function askIfBeforeOpening(check: Check): Promise<void> {
  const early = await findEarlyRecords(check);
  if (!early?.records.filter((record) => check.raise('opening', record)).length) return;
  const offers: Offer[] = [];
  for (const each of offersFor(check, early)) {
    const offer = await withResult(check, early, each);
    if (offer) offers.push({ ...offer, likely: offers.length === 0 });
  }
  // With no way to make it fit, it is a plain shortage.
  if (offers.length === 0) return;

  const { format } = check.book;
  const [first, second] = early.records;
  const { effect } = KINDS[first.kind];
  const what = second
    ? `${format.counted(early.records.length, 'record')} here are dated before`
    : `The ${check.name(first)} comes before`;
  const [opening, ...others] = early.passed.map((each) => check.name(each));
  const more = others.length > 0 ? `, and ${format.counted(others.length, 'other')}` : '';
  const asks = {
    in: ' Are these among that opening stock?',
    out: ' Had they already gone when you gave that number?',
    move: ' Had they already moved when you gave that number?',
    set: ' Is that the same stock, counted again?',
    none: '',
  };
  const question = second ? ' Does your opening stock already allow for them?' : asks[effect];
  const text = `${what} the ${opening ?? 'opening stock'}${more}.${question}`;
  check.ask(
    {
      title: 'Before your opening stock',
      notes: [{ text, recordId: (early.passed[0] ?? first).id }],
    },
    offers,
  );
}

/** The other way round: a type's first opening record, entered on top of its history. */
export async function askIfOpenedTwice(check: Check): Promise<void> {
  const added = check.entered().filter(({ before, after }) => !before && after.kind === 'opening');
  if (added.length === 0) return;
  const { setup, format } = check.book;
  const { outcomes, before } = await check.compare();
  const opened = new Set((await check.book.openings()).map((each) => placeKey(each) + each.date));
  const doubled = added.flatMap(({ after: record }) => {
    const heldMilli = outcomes.get(record.id)?.after?.meantMilli ?? 0;
    const inBook = heldMilli > 0 && before.holding(record).quantityMilli > 0;
    const isFirst = !opened.has(placeKey(record) + record.date);
    opened.add(placeKey(record) + record.date);
    return inBook && isFirst && check.raise('opening', record) ? { record, heldMilli } : [];
  });
  if (doubled.length === 0) return;

  const notes = doubled.map(({ record, heldMilli }) => ({
    recordId: record.id,
    text: `The book already has ${describeStock({ ...record, quantityMilli: heldMilli }, setup, format)}${atPlace(record, setup)} on ${format.day(record.date)}. Are these the same stock?`,
  }));
  const mend = doubled.flatMap(({ record: first }) => {
    const together = added
      .map(({ after }) => after)
      .filter((each) => placeKey(each) === placeKey(first) && each.date === first.date);
    return asCount(together, check.book.nowMs);
  });
  // Each day's count would replace the last, and leave only the animals of the last day.
  const spread = new Set(doubled.map(({ record }) => placeKey(record))).size < doubled.length;
  const count = {
    value: 'count',
    label: 'Yes, make this a count',
    detail: 'Nothing is counted twice.',
    likely: true,
    mend,
  };
  check.ask({ title: 'Already in the book', notes }, [
    ...(spread ? [] : [count]),
    {
      value: 'extra',
      label: 'No, these are extra',
      ...(spread && { detail: 'If they are the same, go back and put them all on one day.' }),
      goesAhead: !check.options.rows,
    },
  ]);
}
