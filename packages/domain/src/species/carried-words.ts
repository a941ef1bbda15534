import { areaUnitOf, singleUnit } from '../map/area';
import type { Setup } from '../model/setup';
import { sumOfQuantities } from '../values/decimal';
import type { Format } from '../values/format';
import { groupStock, needsHeadings, type StockGroup } from './stock-groups';
import { type Held, schemeOf, stockingOf, stockUnitsOf } from './stock-units';

const totalMilli = (held: readonly Held[]): number => sumOfQuantities(held);

/** "2,886 head · 2,824 SU". Supplies have no subtotal. */
export function describeSubtotal(
  { livestock, items }: StockGroup<Held>,
  setup: Setup,
  format: Format,
): string | undefined {
  if (!livestock) return undefined;
  const units = stockUnitsOf(items, setup);
  const head = `${format.quantity(totalMilli(items))} head`;
  return units ? `${head} · ${format.measure(units)} ${schemeOf(setup.farm)}` : head;
}

/** What goes under the head count. A farm with one species and no areas gets nothing. */
export function describeCarried(held: readonly Held[], setup: Setup, format: Format): string[] {
  const groups = groupStock(held, setup);
  const [own = [], theirs = []] = [true, false].map((whose) =>
    groups.flatMap((group) => (group.livestock && group.own === whose ? group.items : [])),
  );
  const away = own.filter(({ locationId }) => setup.location(locationId)?.offFarm);
  const apart = [
    away.length > 0 && `${format.quantity(totalMilli(away))} of them off the farm`,
    theirs.length > 0 && `${format.quantity(totalMilli(theirs))} more grazing for others`,
  ].flatMap((words) => words || []);
  const stocking = stockingOf(held, setup);
  if (!stocking || !(stocking.perArea ?? needsHeadings(groups))) return apart;
  const { units, perArea } = stocking;
  const rate = perArea
    ? `, at ${format.measure(perArea)} per ${singleUnit(areaUnitOf(setup.farm))}`
    : '';
  return [...apart, `Carrying ${format.measure(units)} ${schemeOf(setup.farm)}${rate}`];
}
