import { groupsForForm } from '@stockbook/device/records/groups';
import type { Balance } from '@stockbook/domain/ledger/balance';
import { groupMeant } from '@stockbook/domain/ledger/cohort';
import { type Place, placeKey } from '@stockbook/domain/ledger/placement';
import type { Group } from '@stockbook/domain/ledger/groups';
import { mobsOf } from '@stockbook/domain/ledger/mobs';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK, isLivestock } from '@stockbook/domain/model/stock-type';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type Day, isDay } from '@stockbook/domain/values/day';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import { useFarmQuery } from '@/services/farm-query';
import type { FormSubject } from './read-values';

/** The stock that a form is about, as at its date. A figure is undefined until it is known. */
export interface StockMeant {
  atPlaceMilli: number | undefined;
  /** The mobs and unnamed groups that it could mean. */
  groups: readonly Group[];
  meant: Group | undefined;
  /** In the group that it means, or else at its place. */
  onHandMilli: number | undefined;
}

/** None while they are read. */
export function useGroupsAt(place: Place | undefined, date: Day, edited?: StockRecord): Group[] {
  const { data = [] } = useFarmQuery(
    ['groups', place && placeKey(place), date, edited?.id],
    async (device, farmId) =>
      place && isDay(date) ? groupsForForm(device, farmId, place, date, edited) : [],
  );
  return data;
}

/** `balances` is undefined while they are read, or no place is chosen. */
export function useStockMeant(
  input: RecordInput,
  { setup, edited }: Pick<FormSubject, 'setup' | 'edited'>,
  balances: readonly Balance[] | undefined,
): StockMeant {
  const { kind, date, stockTypeId, locationId, everywhere } = input;
  const everyType = stockTypeId === ALL_LIVESTOCK;
  const held = balances?.filter(
    (each) =>
      (everyType
        ? isLivestock(setup.stockType(each.stockTypeId))
        : each.stockTypeId === stockTypeId) &&
      (everywhere ?? each.locationId === locationId),
  );
  const chooses = KINDS[kind].effect !== 'in' && isLivestock(setup.stockType(stockTypeId));
  const widespread = everyType || everywhere;
  const here = useGroupsAt(chooses && !widespread ? input : undefined, date, edited);
  const groups = widespread
    ? mobsOf(held ?? []).map(({ mob, quantityMilli }) => ({
        which: { mob },
        quantityMilli,
        cameOn: date,
      }))
    : here;
  const key = chooses ? groupMeant(input) : undefined;
  const meant = groups.find(({ which }) => groupMeant(which) === key);
  const atPlaceMilli = held && sumOfQuantities(held);
  const onHandMilli = held && key ? (meant?.quantityMilli ?? 0) : atPlaceMilli;
  return { atPlaceMilli, groups, meant, onHandMilli };
}
