import type { RecordChange } from '@stockbook/domain/ledger/record-change';
import type { ClosedYear } from '@stockbook/domain/model/closed-year';
import type { Farm } from '@stockbook/domain/model/farm';
import type { StockRecord } from '@stockbook/domain/model/record';
import { idsOf } from '@stockbook/domain/model/row';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Day, earlierDay, LAST_DAY } from '@stockbook/domain/values/day';
import {
  changesFigures,
  type Difference,
  differences,
} from '@stockbook/domain/year-end/closed-figures';
import { closedThrough } from '@stockbook/domain/year-end/closed-through';
import { raiseNotices, readNotices } from '../attention/notices';
import { type Device, farmSetup } from '../device';
import { changeFarm } from '../farm-change';
import type { RowChange } from '../ledger/upkeep';
import type { FarmCopy } from '../store/farm-copy';
import { readRows, requireRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { figuresOfYear } from './close-year';

const TOPIC = 'closedYear';
const MOST_NAMED = 10;

/** What a fetch has brought that could alter closed figures. They are compared once it has caught up. */
interface Suspects {
  from: Day;
  recordIds: string[];
  /** The closing came in this same fetch, so it may have taken in the records that came with it. */
  withClosing?: boolean;
}

const suspects = (farmId: string): Setting<Suspects> => farmSetting(farmId, 'lateChanges');

/** A notice names the closing that it is about, and so lapses when the year is reopened or closed afresh. */
const closingKey = ({ to, closedAt }: ClosedYear): string => `${to} ${closedAt}`;

async function addSuspects({ sql, farmId }: FarmCopy, added: Suspects): Promise<void> {
  const held = await suspects(farmId).read(sql);
  const named = held?.withClosing ? [] : added.recordIds;
  await suspects(farmId).write(sql, {
    from: earlierDay(added.from, held?.from ?? LAST_DAY),
    recordIds: [...new Set([...(held?.recordIds ?? []), ...named])].slice(0, MOST_NAMED),
    withClosing: held?.withClosing ?? added.withClosing,
  });
}

export async function noteLateRecords(
  farm: FarmCopy,
  fetched: readonly RecordChange[],
): Promise<void> {
  const last = closedThrough(await requireRow(farm, 'farms', farm.farmId));
  const dayOf = ({ before, after }: RecordChange): Day =>
    earlierDay(after.date, before?.date ?? LAST_DAY);
  const late = last ? fetched.filter((each) => dayOf(each) <= last && changesFigures(each)) : [];
  if (late.length === 0) return;
  await addSuspects(farm, {
    from: late.map(dayOf).reduce(earlierDay),
    recordIds: late.map(({ after }) => after.id),
  });
}

/** Another device may have closed a year without records that were made here. */
export async function noteClosings(
  farm: FarmCopy,
  { before, after }: RowChange<Farm>,
): Promise<void> {
  const known = before?.currency === after.currency ? before.closedYears?.map(closingKey) : [];
  const first = after.closedYears?.find((year) => !known?.includes(closingKey(year)));
  if (!first) return;
  const own = await farm.sql.all<{ id: string }>(
    `SELECT id FROM unshared_records CROSS JOIN records USING (copy, id)
     WHERE copy = ? AND deleted_at IS NULL AND date <= ? LIMIT ?`,
    [farm.copy, closedThrough(after) ?? first.to, MOST_NAMED],
  );
  await addSuspects(farm, {
    from: first.from,
    recordIds: idsOf(own),
    withClosing: true,
  });
}

export async function changesSinceClosing(
  device: Device,
  farmId: string,
  year: ClosedYear,
): Promise<Difference[]> {
  const now = await figuresOfYear(device, farmId, year);
  return differences(year, now, await farmSetup(device, farmId), device.format);
}

/** Called when a fetch has caught up, and after whatever it had to put right. */
export async function checkClosedYears(device: Device, farmId: string): Promise<void> {
  const suspected = await device.store.read((sql) => suspects(farmId).read(sql));
  if (!suspected) return;
  const changed: ClosedYear[] = [];
  for (const year of (await farmSetup(device, farmId)).farm.closedYears ?? []) {
    if (year.to >= suspected.from && (await changesSinceClosing(device, farmId, year)).length > 0)
      changed.push(year);
  }
  const rowIds = suspected.recordIds.length > 0 ? suspected.recordIds : [farmId];
  await changeFarm(device, farmId, async (change) => {
    await raiseNotices(
      change,
      changed.flatMap((year) =>
        rowIds.map((rowId) => ({ topic: TOPIC, rowId, detail: closingKey(year) })),
      ),
    );
    await suspects(farmId).write(change.sql, undefined);
  });
}

export interface ChangedYear {
  id: string;
  year: ClosedYear;
  /** Those of the late records that are known. */
  records: StockRecord[];
}

export async function readChangedYears(
  farm: FarmCopy,
  { closedYears = [] }: Farm,
): Promise<ChangedYear[]> {
  if (closedYears.length === 0) return [];
  const notices = await readNotices(farm, TOPIC, 2 * MOST_NAMED * closedYears.length);
  const changed: ChangedYear[] = [];
  for (const year of closedYears) {
    const ids = notices.flatMap(({ detail, rowId }) => (detail === closingKey(year) ? rowId : []));
    if (ids.length > 0)
      changed.push({ id: closingKey(year), year, records: await readRows(farm, RECORDS, ids) });
  }
  return changed;
}
