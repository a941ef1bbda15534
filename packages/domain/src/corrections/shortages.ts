import { withoutListed } from '../animals/share-listed';
import { balanceEffects } from '../ledger/balances';
import { groupMeant } from '../ledger/cohort';
import { comparePositions, destinationOf, placeKey } from '../ledger/placement';
import { describePlaces, describeQuantity } from '../records/describe';
import { KINDS, takesStock } from '../records/kinds';
import { atPlace } from '../records/name-record';
import { type Problem, Refusal } from '../values/refusal';
import type { Check, Mend } from './check';
import type { Comparison, Shortage } from './compare';
import { askAboutGuesses, shortByGuess } from './guessed-groups';
import { withQuantity } from './patches';

/** Each change's worst shortage at each place, less what earlier changes had already left short. */
function worstByCause(shortages: readonly Shortage[]): Shortage[] {
  const worst = new Map<string, Shortage & { earlierMilli: number }>();
  for (const shortage of shortages) {
    const key = `${shortage.cause.after.id} ${shortage.place}`;
    const known = worst.get(key);
    const ownEarlierMilli = shortage.shortMilli - shortage.riseMilli;
    const earlierMilli = Math.min(known?.earlierMilli ?? Infinity, ownEarlierMilli);
    const shortMilli = shortage.shortMilli - earlierMilli;
    if (shortMilli > (known?.shortMilli ?? 0))
      worst.set(key, { ...shortage, shortMilli, earlierMilli });
  }
  return [...worst.values()];
}

/** Says why a change is refused, and what would be accepted. */
function describe(check: Check, { place, shortMilli, at, cause: { after } }: Shortage): string {
  const { setup, format } = check.book;
  const other = at.id === after.id ? undefined : check.name(at);
  const isOfOthers =
    KINDS[after.kind].effect === 'in' &&
    ![undefined, groupMeant(after) ?? after.id].includes(groupMeant(at));
  const reaches = !after.deletedAt && !isOfOthers && comparePositions(after, at) <= 0;
  const effectMilli = reaches
    ? balanceEffects(after).find(([touched]) => touched === place)?.[1]
    : undefined;

  if (effectMilli !== undefined && effectMilli < 0) {
    const only = `Only ${format.quantity(Math.max(0, -effectMilli - shortMilli))} on hand`;
    const which = check.only() ? '' : `${atPlace(after, setup)} for the ${check.name(after)}`;
    if (other) return `${only}${which}: the ${other} needs the rest.`;
    return which ? `${only}${which}.` : only;
  }
  const needs = `${other ? `The ${other}` : 'An earlier shortfall'} needs at least`;
  if (effectMilli !== undefined) return `${needs} ${format.quantity(effectMilli + shortMilli)}.`;
  const source = check.only() ? 'this record' : `the ${check.name(after)}`;
  return `${needs} ${format.quantity(shortMilli)} from ${source}.`;
}

/** Lowers each move that took all there was to all there would be, and so on down the line. */
function lowerWholeMoves(check: Check, { outcomes }: Comparison): Mend {
  const mend: Mend[number][] = [];
  const taking = check.entered().flatMap(({ after }) => (takesStock(after.kind) ? after : []));
  const shift = new Map<string, number>();
  const shiftBy = (place: string, milli: number): void =>
    void shift.set(place, (shift.get(place) ?? 0) + milli);
  for (const { before, after } of outcomes.values()) {
    if (!before || !after || check.isEntered(after.record)) continue;
    const { record } = after;
    const from = placeKey(record);
    const { effect } = KINDS[record.kind];
    if (effect === 'set') shift.delete(from);
    if (effect !== 'move' || before.meantMilli !== record.quantityMilli) continue;
    // A mob never goes below zero, so what an earlier move left short does not count against it.
    const shiftMilli = Math.min(shift.get(from) ?? 0, groupMeant(record) ? 0 : Infinity);
    const leftMilli = after.meantMilli + shiftMilli;
    if (leftMilli <= 0 || leftMilli >= record.quantityMilli) continue;
    const animals = withoutListed(record, taking);
    mend.push({ record, patch: { ...withQuantity(record, leftMilli), animals } });
    shiftBy(from, record.quantityMilli - leftMilli);
    shiftBy(placeKey(destinationOf(record)), leftMilli - record.quantityMilli);
  }
  return mend;
}

/** No balance may go below zero, or further below, then or later. */
export async function refuseShortages(check: Check): Promise<void> {
  const comparison = await check.compare();
  const shortages = worstByCause(comparison.shortages).filter(
    ({ cause }) => !check.rowOf(cause.after)?.leftShortfall,
  );
  if (shortages.length === 0) return;
  const mend = lowerWholeMoves(check, comparison);
  const [first, ...later] = mend;
  if (!first?.record || !(await check.fits(mend))) {
    const guessed = await shortByGuess(check);
    if (guessed.length === comparison.shortages.length) {
      askAboutGuesses(check, guessed);
      return;
    }
    const problem = (shortage: Shortage): Problem => ({
      field: 'quantityMilli',
      message: describe(check, shortage),
      line: check.lineOf(shortage.cause.after),
    });
    throw new Refusal(shortages.map(problem));
  }

  const { setup, format } = check.book;
  const { record: move, patch } = first;
  const leftMilli = patch.quantityMilli ?? 0;
  const left = describeQuantity(leftMilli, setup.stockType(move.stockTypeId), format);
  const way = move.toStockTypeId
    ? `to ${setup.stockTypeName(move.toStockTypeId)}`
    : describePlaces(move, setup);
  const others =
    later.length > 0 ? ` Also lowers ${format.counted(later.length, 'later move')}.` : '';
  check.ask(
    {
      title: 'They all moved later',
      notes: shortages.map((each) => ({
        text: describe(check, each),
        recordId: each.cause.after.id,
      })),
    },
    [
      {
        value: 'lower-move',
        label: `Take ${format.quantity(move.quantityMilli - leftMilli)} off that move`,
        detail: `It becomes ${left}, ${way}.${others}`,
        likely: true,
        mend,
      },
    ],
  );
}
