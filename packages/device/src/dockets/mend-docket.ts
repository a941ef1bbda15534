import { OFF_THE_DOCKET } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { groupBy } from '@stockbook/domain/values/group-by';
import { assembleDocket, NOT_WHOLE } from '@stockbook/protocol/sync/docket';
import { tellPutRight } from '../attention/notices';
import type { Device } from '../device';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { readDocket } from './read-docket';
import { bindEdits, type LineEdit } from './whole-dockets';

function editOf(change: FarmChange, before: StockRecord, patch: Patch<typeof RECORDS>): LineEdit {
  return { before, after: change.version(RECORDS, before, patch) };
}

/**
 * When a version of a docket gives way, the lines that only it had go too. One that was split off
 * is deleted, since the other version has its head. One that was joined is a trade again.
 */
export function leavingPatch(
  line: StockRecord,
  leaving: readonly StockRecord[],
  nowMs: number,
): Patch<typeof RECORDS> {
  const headWentBack = line.splitFromId && !leaving.some(({ id }) => id === line.splitFromId);
  return headWentBack ? { ...OFF_THE_DOCKET, deletedAt: nowMs } : OFF_THE_DOCKET;
}

/** The dockets that fetched rows touch, but for those that came new and whole. */
export function docketsInDoubt(changes: readonly LineEdit[]): string[] {
  const touched = groupBy(changes, ({ before, after }) => before?.docketId ?? after.docketId);
  return [...touched].flatMap(([id, own]) => {
    if (!id) return [];
    const rows = own.map(({ after }) => after);
    const isNew = !own.some(({ before }) => before) && assembleDocket(id, rows).state === 'whole';
    return isNew && !rows.some(({ seen }) => seen)
      ? []
      : [id, ...rows.flatMap(({ docketId }) => docketId ?? [])];
  });
}

/** For when a fetch has caught up. */
export async function mendDockets(change: FarmChange, docketIds: readonly string[]): Promise<void> {
  for (const id of docketIds) {
    const { strays, state } = await readDocket(change, id);
    const nowMs = change.device.now();
    await change.write(
      RECORDS,
      strays.map((stray) => editOf(change, stray, leavingPatch(stray, strays, nowMs))),
    );
    if (state === 'clashed') await tellPutRight(change, [id], NOT_WHOLE.clashed);
  }
}

/** Makes a whole docket, not yet reconciled, of the lines that this device has of one that is not whole. */
export function keepLinesHere(device: Device, farmId: string, id: string): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const { lines, state } = await readDocket(change, id);
    const docketId = (lines.find((line) => line.id === id) ?? lines[0])?.id;
    if (state === 'whole' || !docketId) return;
    const edits = lines.map((line) => editOf(change, line, { docketId, reconciledAt: undefined }));
    await change.write(RECORDS, bindEdits(docketId, edits));
  });
}
