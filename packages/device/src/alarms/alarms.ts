import { agendaItem } from '@stockbook/domain/alarms/agenda';
import { doneDay, progressOnSaving } from '@stockbook/domain/alarms/occurrences';
import type { FarmAlarms } from '@stockbook/domain/alarms/rings';
import type { Alarm } from '@stockbook/domain/model/alarm';
import { RECORDS } from '@stockbook/domain/model/tables';
import { groupBy } from '@stockbook/domain/values/group-by';
import { type Device, readFarm } from '../device';
import { changeFarm, type Patch } from '../farm-change';
import { readRow, requireRow } from '../store/rows';

export type AlarmInput = Pick<Alarm, 'title' | 'dueOn' | 'dueTime' | 'repeat' | 'linkedId'>;

/** Adds the alarm, or edits it if `id` is already saved, so that a double tap saves once. */
export function saveAlarm(
  device: Device,
  farmId: string,
  input: AlarmInput,
  id: string = device.newId(),
  opened?: Alarm,
): Promise<Alarm> {
  return changeFarm(device, farmId, async (change) => {
    const before = await readRow(change, 'alarms', id);
    const fields = {
      ...input,
      title: input.title.trim(),
      ...progressOnSaving(input, before, device.now()),
    };
    return before ? change.edit('alarms', id, fields, opened) : change.add('alarms', fields, id);
  });
}

function editAlarm(
  device: Device,
  farmId: string,
  id: string,
  patchOf: (alarm: Alarm) => Patch<'alarms'>,
): Promise<Alarm> {
  return changeFarm(device, farmId, async (change) =>
    change.edit('alarms', id, patchOf(await requireRow(change, 'alarms', id))),
  );
}

/** `onlyIfDue` keeps a second tap, or an old notification's, from finishing the next occurrence too. */
export function markAlarmDone(
  device: Device,
  farmId: string,
  id: string,
  { onlyIfDue = false } = {},
): Promise<Alarm> {
  return editAlarm(device, farmId, id, (alarm) => {
    const early = agendaItem(alarm, device.now()).state === 'upcoming';
    return {
      doneOn: early && onlyIfDue ? alarm.doneOn : doneDay(alarm, device.now()),
      snoozedUntil: undefined,
    };
  });
}

/** Like every other ring, a snooze ends on a whole minute. */
export function snoozeAlarm(
  device: Device,
  farmId: string,
  id: string,
  minutes: number,
): Promise<Alarm> {
  const snoozedUntil = (Math.floor(device.now() / 60_000) + minutes) * 60_000;
  return editAlarm(device, farmId, id, () => ({ snoozedUntil }));
}

export function deleteAlarm(device: Device, farmId: string, id: string): Promise<void> {
  return changeFarm(device, farmId, (change) => change.remove('alarms', id));
}

/** Takes back a Done or a Delete, given the alarm as it was. */
export function undoAlarmChange(device: Device, farmId: string, before: Alarm): Promise<Alarm> {
  const { id, doneOn, snoozedUntil, deletedAt } = before;
  return editAlarm(device, farmId, id, () => ({ doneOn, snoozedUntil, deletedAt }));
}

/** The alarms of every farm on the device, open or not. */
export async function readAllAlarms(device: Device): Promise<FarmAlarms[]> {
  const rows = await device.store.read((sql) =>
    sql.all<{ farmId: string; body: string }>(
      `SELECT farm_id AS farmId, body FROM farm_copies CROSS JOIN farm_rows USING (copy)
       WHERE live AND table_name = 'alarms' AND deleted_at IS NULL`,
    ),
  );
  const byFarm = groupBy(rows, (row) => row.farmId);
  return device.workingSet.farms().map(({ farm }) => ({
    farmId: farm.id,
    farmName: farm.name,
    alarms: (byFarm.get(farm.id) ?? []).map(({ body }) => JSON.parse(body) as Alarm),
  }));
}

/** Undefined when the alarm has no record, or that has been deleted. */
export function linkedRecordId(
  device: Device,
  farmId: string,
  alarmId: string,
): Promise<string | undefined> {
  return readFarm(device, farmId, async (farm) => {
    const { linkedId = '' } = (await readRow(farm, 'alarms', alarmId)) ?? {};
    const record = await readRow(farm, RECORDS, linkedId);
    return record?.deletedAt ? undefined : record?.id;
  });
}
