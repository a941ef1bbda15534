import type { StockRecord } from '../../model/record';
import { ALL_LIVESTOCK } from '../../model/stock-type';
import { KINDS, takesStock } from '../../records/kinds';
import { ONE_MILLI } from '../../values/decimal';
import { groupMeant } from '../cohort';
import type { Holding } from '../holding';
import { stillOn, withheldBy } from '../withheld';
import { either } from './marks';
import { type Company, followed, isAt, type Passage, passageOf, reachOf } from './passage';
import { keepLots, type Roll } from './roll';

function othersReached(
  record: StockRecord,
  { cohorts }: Holding,
  listedMilli: number,
): Pick<Passage, 'others' | 'group'> {
  const { kind, quantityMilli } = record;
  const group = groupMeant(record);
  const meantMilli = cohorts.sizeOf(group);
  const isAllListed = quantityMilli === listedMilli;
  if (kind === 'count') {
    if (isAllListed) return { others: 'lost', group };
    return quantityMilli < meantMilli ? { others: 'some', group } : {};
  }
  if (kind === 'treatment') {
    if (isAllListed && listedMilli > 0) return {};
    const isOfOnePlace = !record.everywhere && record.stockTypeId !== ALL_LIVESTOCK;
    if (meantMilli === 0) return { others: 'some', group: isOfOnePlace ? undefined : group };
    const isAll = quantityMilli === 0 || (isOfOnePlace && quantityMilli >= meantMilli);
    return { others: isAll ? 'all' : 'some', group };
  }
  if (!takesStock(kind)) return {};
  const emptied = isAllListed ? 'lost' : 'all';
  if (quantityMilli >= cohorts.sizeOf()) return { others: emptied };
  if (quantityMilli === meantMilli) return { others: emptied, group };
  return isAllListed
    ? {}
    : { others: 'some', group: quantityMilli < meantMilli ? group : undefined };
}

function companyJoined(record: StockRecord, { cohorts }: Holding): Company | undefined {
  const arrival = KINDS[record.kind].effect === 'in' ? record.id : undefined;
  const group = groupMeant(record) ?? arrival;
  if (group !== undefined) return { group, mob: record.mob };
  const first = cohorts.guessedMilli === 0 ? cohorts.oldest() : undefined;
  const isOneGroup = first && cohorts.sizeOf(first.group) === cohorts.sizeOf();
  return isOneGroup ? { group: first.group, mob: first.mob } : undefined;
}

/** Ask before the record changes the holding. */
export function passageAt(record: StockRecord, holding: Holding, listedMilli = 0): Passage {
  return passageOf(record, holding, {
    ...othersReached(record, holding, listedMilli),
    joins: listedMilli > 0 ? companyJoined(record, holding) : undefined,
  });
}

/** Does to the tagged animals at a place what a record did to the stock that they are with. False if it reached none. */
export function follow(
  record: StockRecord,
  holding: Holding,
  passage: Passage,
  roll: Roll,
): boolean {
  if (!passage.others) return false;
  let reached = false;
  const dose = record.kind === 'treatment' && withheldBy(record, ONE_MILLI);
  for (const lot of holding.tagged ?? []) {
    const reach = reachOf(lot, passage);
    if (!reach) continue;
    reached = true;
    if (dose) {
      const mark = reach === 'all' && lot.doubt !== 'moved' ? 'treated' : 'maybe';
      lot[mark] = either(stillOn(lot[mark], record.date), dose);
    }
    Object.assign(lot, followed(lot, passage, reach));
    if (!isAt(lot, holding)) roll.place(lot);
  }
  keepLots(holding, (lot) => isAt(lot, holding));
  return reached;
}
