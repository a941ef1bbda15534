import type { RecordKind } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Device, readFarm } from '../device';
import { readRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';

/** A half-filled form, as typed. There is one for each kind on each farm. */
export interface Draft<Values> {
  /** The id that the record will be saved under. */
  recordId: string;
  /** The stock and places that another screen opened the form for, or ''. */
  openedFor: string;
  values: Values;
}

function draftSetting<Values>(farmId: string, kind: RecordKind): Setting<Draft<Values>> {
  return farmSetting(farmId, `draft/${kind}`);
}

/** A draft ends when its record is saved, so an app that dies just then cannot offer it again. */
export function readDraft<Values>(
  device: Device,
  farmId: string,
  kind: RecordKind,
): Promise<Draft<Values> | undefined> {
  return readFarm(device, farmId, async (farm) => {
    const draft = await draftSetting<Values>(farmId, kind).read(farm.sql);
    return draft && !(await readRow(farm, RECORDS, draft.recordId)) ? draft : undefined;
  });
}

/** Undefined discards it. */
export function keepDraft<Values>(
  device: Device,
  farmId: string,
  kind: RecordKind,
  draft: Draft<Values> | undefined,
): Promise<void> {
  return device.store.write((sql) => draftSetting<Values>(farmId, kind).write(sql, draft));
}
