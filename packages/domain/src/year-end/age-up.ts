import type { Balance } from '../ledger/balance';
import type { RecordInput } from '../model/record';
import type { Setup } from '../model/setup';
import type { Day } from '../values/day';
import { refuse } from '../values/refusal';

/** The note on each of its reclasses, by which a year is known to have been aged up. */
export const AGE_UP_NOTE = 'Aged up';

/** The stock type that each becomes, by id. One that is absent or blank stays as it is. */
export type Becomes = Readonly<Record<string, string | undefined>>;

function stepsToLast(stockTypeId: string, becomes: Becomes, setup: Setup): number {
  const passed = new Set<string>();
  for (let id: string | undefined = stockTypeId; id; id = becomes[id]) {
    if (passed.has(id))
      refuse(id, `This leads back to ${setup.stockTypeName(id)}. Have one of them stay.`);
    passed.add(id);
  }
  return passed.size;
}

/** The oldest class goes first, so that no animal goes up twice. Each stays in its paddock and mob. */
export function ageUpRecords(
  balances: readonly Balance[],
  becomes: Becomes,
  date: Day,
  setup: Setup,
): RecordInput[] {
  const held = balances.filter(
    ({ stockTypeId, quantityMilli }) => becomes[stockTypeId] && quantityMilli > 0,
  );
  const moving = Object.fromEntries(
    held.map(({ stockTypeId }) => [stockTypeId, becomes[stockTypeId]]),
  );
  return held
    .map((balance) => ({ ...balance, steps: stepsToLast(balance.stockTypeId, moving, setup) }))
    .sort((a, b) => a.steps - b.steps)
    .map(({ stockTypeId, locationId, quantityMilli }) => ({
      kind: 'reclass',
      date,
      stockTypeId,
      toStockTypeId: becomes[stockTypeId],
      locationId,
      toLocationId: locationId,
      quantityMilli,
      notes: AGE_UP_NOTE,
    }));
}
