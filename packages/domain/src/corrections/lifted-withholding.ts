import { type Period, PERIODS } from '../ledger/placement';
import type { Holding } from '../ledger/holding';
import { NONE_WITHHELD, withheldMilli } from '../ledger/withheld';
import { describeStock } from '../records/describe';
import { atPlace } from '../records/name-record';
import { addDays } from '../values/day';
import type { Check } from './check';
import type { Comparison } from './compare';
import { goesForMeat } from './outcome';
import type { Note } from './question';
import { riskOf } from './risk';

/** Says what a treatment, given its name, would stop doing. */
interface Lift {
  treatmentId: string;
  describe: (treatment: string) => string;
}

const HELD_FROM: Record<Period, string> = { meat: '', esi: ' from export', milk: ' from the vat' };

/** Only animals that are still there count: those taken out of the book need no withholding. */
function liftAt({ book }: Check, before: Holding, after: Holding): Lift | undefined {
  const { setup, format, today } = book;
  const goneMilli = Math.max(0, before.quantityMilli - after.quantityMilli);
  const left = after.withholding?.all ?? NONE_WITHHELD;
  for (const period of PERIODS) {
    for (const [clearOn, milli, treatmentId] of before.withholding?.all[period] ?? []) {
      const quantityMilli = milli - withheldMilli(left, addDays(clearOn, -1), period) - goneMilli;
      if (clearOn <= today || quantityMilli <= 0) continue;
      const stock =
        describeStock({ ...before, quantityMilli }, setup, format) + atPlace(before, setup);
      const sooner = left[period]?.filter(([, kept]) => kept >= milli - goneMilli).pop()?.[0];
      const when = sooner && sooner > today ? `on ${format.day(sooner)}` : 'now';
      const describe = (treatment: string): string =>
        `The ${treatment} withholds ${stock}${HELD_FROM[period]} until ${format.day(clearOn)}. They would show as clear ${when}.`;
      return { treatmentId, describe };
    }
  }
  return undefined;
}

function findLifts(check: Check, { before, after, outcomes }: Comparison): Lift[] {
  const lifts = before
    .holdings()
    .flatMap((held) => (held.withholding && liftAt(check, held, after.holding(held))) ?? []);
  outcomes.forEach((sale) => {
    const record = sale.after?.record;
    if (!record || !sale.before || !goesForMeat(record) || check.isEntered(record)) return;
    const [was, now] = [riskOf(sale.before, 'going'), riskOf(sale.after, 'among')];
    const lost = [!now.meat && was.meat, !now.esi && was.esi].find((stock) => !!stock);
    const describe = (treatment: string): string =>
      `The ${check.name(record)} would no longer be marked as inside the withholding of the ${treatment}.`;
    if (lost) lifts.push({ treatmentId: lost.products[0].treatmentId, describe });
  });
  return lifts;
}

export async function askIfWithholdingLifts(check: Check): Promise<void> {
  const lifts = findLifts(check, await check.compare());
  const notes: Note[] = [];
  for (const id of new Set(lifts.map(({ treatmentId }) => treatmentId))) {
    if (!check.raise('lifted', { id })) continue;
    const treatment = await check.book.record(id);
    const name = treatment ? check.name(treatment) : 'treatment';
    for (const { treatmentId, describe } of lifts) {
      if (treatmentId === id) notes.push({ recordId: id, text: describe(name) });
    }
  }
  if (notes.length === 0) return;
  check.ask({ title: 'This lifts a withholding', notes }, [
    { ...check.anyway('Only if the book had it wrong.'), risky: true },
  ]);
}
