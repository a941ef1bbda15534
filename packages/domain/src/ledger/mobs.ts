import { compareNames, nameKey } from '../model/setup';
import { sumOf } from '../values/decimal';
import type { Format } from '../values/format';
import { groupBy } from '../values/group-by';
import type { Balance } from './balance';

export type Mob = NonNullable<Balance['mobs']>[number];

/** Each mob among these balances with its head in all of them, in name order. */
export function mobsOf(balances: readonly Pick<Balance, 'mobs'>[]): Mob[] {
  const parts = balances.flatMap(({ mobs = [] }) => mobs);
  return [...groupBy(parts, ({ mob }) => nameKey(mob)).values()]
    .map((same) => ({
      mob: same[0]?.mob ?? '',
      quantityMilli: sumOf(same, ({ quantityMilli }) => quantityMilli),
    }))
    .sort((a, b) => compareNames(a.mob, b.mob));
}

/** "Tail 80, Tops 120", or the name alone of a mob that is all there is. */
export function describeMobs(
  { mobs = [], quantityMilli }: Pick<Balance, 'mobs' | 'quantityMilli'>,
  format: Format,
): string {
  return mobs
    .map((each) =>
      each.quantityMilli === quantityMilli
        ? each.mob
        : `${each.mob}\u00a0${format.quantity(each.quantityMilli)}`,
    )
    .join(', ');
}
