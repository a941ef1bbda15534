import { RECORDS } from '@stockbook/domain/model/tables';
import { type Device, readFarm } from '../device';
import { readRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';

/** A half-filled form, as typed. Each farm keeps one of each form, a record's under its kind. */
export interface Unfinished<Values> {
  /** The id that its record, or the first of them, will be saved under. */
  recordId: string;
  /** The stock and places that another screen opened the form for, or ''. */
  openedFor: string;
  values: Values;
}

function settingOf<Values>(farmId: string, form: string): Setting<Unfinished<Values>> {
  return farmSetting(farmId, `draft/${form}`);
}

/** It ends when its record is saved, so an app that dies just then cannot offer it again. */
export function readUnfinished<Values>(
  device: Device,
  farmId: string,
  form: string,
): Promise<Unfinished<Values> | undefined> {
  return readFarm(device, farmId, async (farm) => {
    const kept = await settingOf<Values>(farmId, form).read(farm.sql);
    return kept && !(await readRow(farm, RECORDS, kept.recordId)) ? kept : undefined;
  });
}

/** Undefined discards it. */
export function keepUnfinished<Values>(
  device: Device,
  farmId: string,
  form: string,
  unfinished: Unfinished<Values> | undefined,
): Promise<void> {
  return device.store.write((sql) => settingOf<Values>(farmId, form).write(sql, unfinished));
}
