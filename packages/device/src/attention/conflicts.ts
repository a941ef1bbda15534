import type { Asking } from '@stockbook/domain/corrections/question';
import { SERVER_OWNED_FIELDS, type StockRecord } from '@stockbook/domain/model/record';
import type { Revision } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import { NAMED_TABLES, type Setup } from '@stockbook/domain/model/setup';
import {
  RECORDS,
  isTableName,
  type RowOf,
  type TableName,
  TABLES,
} from '@stockbook/domain/model/tables';
import { afterMerges } from '@stockbook/domain/setup/deleted-rows';
import { inFarmUnits } from '@stockbook/domain/setup/farm-units';
import { refuse } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { isSameVersion } from '@stockbook/protocol/sync/conflict';
import { commonVersion, withBothChanges } from '@stockbook/protocol/sync/keep-both';
import type { Device } from '../device';
import { type DocketVersions, readDocketVersions } from '../dockets/lost-docket';
import { leavingPatch } from '../dockets/mend-docket';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { type Line, writeRecords } from '../records/write-records';
import { checkFarmUnits } from '../setup/farms';
import { writeNamed } from '../setup/named-rows';
import type { FarmCopy } from '../store/farm-copy';
import { readRow, readSetup, requireRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';
import { readRevisions } from './history';

/** Two devices changed one row while apart. */
export interface Conflict {
  id: string;
  table: TableName;
  lost: RowOf<TableName>;
  current: RowOf<TableName>;
  /** The row with both changes, when they were to different fields. */
  both?: RowOf<TableName>;
  /** When either version is a line of a docket, which is kept or brought back whole. */
  docket?: DocketVersions;
}

async function withBoth(farm: FarmCopy, setup: Setup, conflict: Conflict): Promise<Conflict> {
  const { table, current } = conflict;
  const asOfNow = (version: Row): RowOf<TableName> => {
    const units = table === RECORDS && inFarmUnits(version as StockRecord, setup.farm);
    return withoutUndefined({ ...afterMerges(version, setup), ...units });
  };
  const lost = asOfNow(conflict.lost);
  const [docketId] = [lost, current].flatMap((version) => (version as StockRecord).docketId ?? []);
  if (docketId) {
    const docket = await readDocketVersions(farm, docketId, lost as StockRecord);
    return {
      ...conflict,
      lost,
      both: undefined,
      docket: { ...docket, lost: docket.lost.map(asOfNow) as StockRecord[] },
    };
  }
  const base = commonVersion(current, conflict.lost, await readRevisions(farm, current.id));
  return { ...conflict, lost, both: base && withBothChanges(table, asOfNow(base), current, lost) };
}

/** Newest first. */
export async function readConflicts(farm: FarmCopy, most: number): Promise<Conflict[]> {
  const revisions = await selectBodies<Revision>(
    farm.sql,
    `SELECT body FROM farm_rows INDEXED BY open_conflicts
     WHERE copy = ? AND table_name = 'revisions'
       AND body ->> '$.outcome' = 'conflict' AND body ->> '$.settledAt' IS NULL
     ORDER BY rowid DESC LIMIT ?`,
    [farm.copy, most],
  );
  if (revisions.length === 0) return [];
  const setup = await readSetup(farm);
  const conflicts: Conflict[] = [];
  for (const { id, rowTable: table, rowId, version } of revisions) {
    if (!isTableName(table) || conflicts.some(({ docket }) => docket?.conflictIds.includes(id)))
      continue;
    const current = await readRow(farm, table, rowId);
    // A server that was put back may have ruled the other way the second time.
    if (!current || isSameVersion(current, version)) continue;
    conflicts.push(await withBoth(farm, setup, { id, table, lost: version, current }));
  }
  return conflicts;
}

async function settle(change: FarmChange, conflict: Conflict): Promise<void> {
  for (const id of conflict.docket?.conflictIds ?? [conflict.id]) {
    await change.edit('revisions', id, { settledAt: change.device.now() });
  }
}

/** The version that lost stays in the row's history. */
export function keepCurrent(device: Device, farmId: string, conflict: Conflict): Promise<void> {
  return changeFarm(device, farmId, (change) => settle(change, conflict));
}

/** Every field as the version has it, but for the server's own. */
function patchTo(table: TableName, version: Row): Patch<TableName> {
  const cleared = Object.fromEntries(TABLES[table].schema.props.map(({ key }) => [key, undefined]));
  const serverOwned: readonly string[] = SERVER_OWNED_FIELDS;
  return Object.fromEntries(
    Object.entries({ ...cleared, ...version }).filter(([field]) => !serverOwned.includes(field)),
  );
}

/** A reconciled record must be unlocked on purpose. */
type Unlocking = Asking & { unreconcile?: boolean };

/** As a new edit, under the same rules as any other. */
async function makeCurrent(
  change: FarmChange,
  table: TableName,
  version: Row,
  { unreconcile, answer }: Unlocking,
): Promise<void> {
  const patch = patchTo(table, version);
  const named = NAMED_TABLES.find((name) => name === table);
  if (table === RECORDS) {
    const before = await requireRow(change, table, version.id);
    await writeRecords(change, [{ before, patch, unreconcile }], { answer });
  } else if (table === 'farms') {
    const before = await requireRow(change, table, version.id);
    await checkFarmUnits(change, before, await change.edit(table, version.id, patch));
  } else if (named) {
    await writeNamed(change, named, await requireRow(change, named, version.id), patch);
  } else await change.edit(table, version.id, patch);
}

async function makeDocketCurrent(
  change: FarmChange,
  { lost, leaving }: DocketVersions,
  { unreconcile, answer }: Unlocking,
): Promise<void> {
  const lines: Line[] = [];
  for (const version of [...lost, ...leaving]) {
    const patch = lost.includes(version)
      ? patchTo(RECORDS, version)
      : leavingPatch(version, leaving, change.device.now());
    lines.push({ before: await requireRow(change, RECORDS, version.id), patch, unreconcile });
  }
  await writeRecords(change, lines, { answer });
}

export function bringBack(
  device: Device,
  farmId: string,
  conflict: Conflict,
  options: Unlocking = {},
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const current = await requireRow(change, conflict.table, conflict.lost.id);
    const { docket } = await withBoth(change, await change.setup(), { ...conflict, current });
    if (docket) await makeDocketCurrent(change, docket, options);
    else await makeCurrent(change, conflict.table, conflict.lost, options);
    await settle(change, conflict);
  });
}

export function keepBoth(
  device: Device,
  farmId: string,
  conflict: Conflict,
  options: Unlocking = {},
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const current = await requireRow(change, conflict.table, conflict.lost.id);
    const { both } = await withBoth(change, await change.setup(), { ...conflict, current });
    if (!both) refuse('', 'These changes cannot both be kept. Choose one.');
    const unreconcile = 'reconciledAt' in both || options.unreconcile;
    await makeCurrent(change, conflict.table, both, { ...options, unreconcile });
    await settle(change, conflict);
  });
}
