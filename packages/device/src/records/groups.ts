import { type Place } from '@stockbook/domain/ledger/placement';
import { type Group, groupsOf } from '@stockbook/domain/ledger/groups';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import { type Device, readFarm } from '../device';
import { countRecordsFrom } from '../ledger/read-records';
import { readHolding } from '../ledger/holdings';
import { readRows } from '../store/rows';
import { formPosition, readLedgerBefore } from './balances-before';

/** The mobs and unnamed groups that a form can choose from at one place. */
export function groupsForForm(
  device: Device,
  farmId: string,
  place: Place,
  date: Day,
  edited?: StockRecord,
): Promise<Group[]> {
  return readFarm(device, farmId, async (farm) => {
    const point = formPosition(date, edited);
    const isLast = !edited && (await countRecordsFrom(farm, point)) === 0;
    const ledger = isLast
      ? new Ledger(await readHolding(farm, place))
      : await readLedgerBefore(farm, point, edited);
    const groups = groupsOf(ledger.holding(place), date);
    const arrivals = await readRows(
      farm,
      RECORDS,
      groups.flatMap(({ which }) => which.groupId ?? []),
    );
    const kinds = new Map<string | undefined, Group['cameBy']>(
      arrivals.map(({ id, kind }) => [id, kind]),
    );
    return groups.map((group) => ({ ...group, cameBy: kinds.get(group.which.groupId) }));
  });
}
