import { describeRowNote } from '@stockbook/domain/import/imported-row';
import { nameRecord } from '@stockbook/domain/ledger/shortage-message';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { NamedTable } from '@stockbook/domain/model/record-fields/description';
import { RECORDS } from '@stockbook/domain/model/tables';
import { WithholdingStop } from '@stockbook/domain/records/withholding-stop';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import type { RowChange } from '../ledger/upkeep';
import { shortagesAfter } from '../records/check-stock';
import type { WithholdingAnswer } from '../records/save-record';
import { findUse } from '../setup/usage';
import { readRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { selectBodies } from '../store/sqlite';
import { type ImportPlan, planImport } from './plan-import';

/** An import made on this device that can still be undone. */
export interface PastImport {
  id: string;
  fileName: string;
  at: number;
  recordCount: number;
  created: [NamedTable, string][];
}

const RECORDS_PER_WRITE = 1000;
const IMPORTS_LISTED = 20;

const pastImports = (farmId: string): Setting<PastImport[]> => farmSetting(farmId, 'imports');

/** Newest first. */
export async function readPastImports(device: Device, farmId: string): Promise<PastImport[]> {
  return (await device.store.read((sql) => pastImports(farmId).read(sql))) ?? [];
}

async function writeRecords(
  change: FarmChange,
  edits: readonly RowChange<StockRecord>[],
  onProgress?: OnProgress,
): Promise<void> {
  for (let start = 0; start < edits.length; start += RECORDS_PER_WRITE) {
    onProgress?.(start / edits.length);
    await change.write(RECORDS, edits.slice(start, start + RECORDS_PER_WRITE));
  }
}

/** Gives the rows that are new. */
async function writeSetup(
  change: FarmChange,
  { setupChanges }: ImportPlan,
): Promise<PastImport['created']> {
  const created: PastImport['created'] = [];
  for (const table of ['stockTypes', 'locations', 'contacts'] as const) {
    for (const row of setupChanges[table]) {
      const before = await readRow(change, table, row.id);
      await change.write(table, [{ before, after: change.version(table, before, row, row.id) }]);
      if (!before) created.push([table, row.id]);
    }
  }
  return created;
}

function stopForWithholding(
  { format }: Device,
  { withheld: [first, ...others] }: ImportPlan,
): void {
  if (!first) return;
  const more = ` Withheld stock is also in ${format.counted(others.length, 'other row')}.`;
  throw new WithholdingStop(describeRowNote(first) + (others.length > 0 ? more : ''));
}

/** Whole or not at all. A plan that the farm has changed under is made again first. */
export async function applyImport(
  device: Device,
  plan: ImportPlan,
  fileName: string,
  options: WithholdingAnswer & { onProgress?: OnProgress } = {},
): Promise<PastImport> {
  const { farmId, importId: id, records, problems } = plan;
  if (problems[0]) refuse('', describeRowNote(problems[0]));
  if (!options.withholdingConfirmed) stopForWithholding(device, plan);
  const done = await changeFarm(device, farmId, async (change) => {
    if (device.workingSet.revision(farmId) !== plan.revision) return undefined;
    const created = await writeSetup(change, plan);
    await writeRecords(
      change,
      records.map((after) => ({ after })),
      options.onProgress,
    );
    const made = { id, fileName, at: device.now(), recordCount: records.length, created };
    const listed = [made, ...((await pastImports(farmId).read(change.sql)) ?? [])];
    if (records.length > 0)
      await pastImports(farmId).write(change.sql, listed.slice(0, IMPORTS_LISTED));
    return made;
  });
  return (
    done ?? applyImport(device, await planImport(device, farmId, plan.rows), fileName, options)
  );
}

/** Deletes an import's records, and the names that it created where nothing else now uses them. */
export function undoImport(
  device: Device,
  farmId: string,
  importId: string,
  onProgress?: OnProgress,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const setup = await change.setup();
    const refuseFor = (record: StockRecord, reason: string): never =>
      refuse(
        '',
        `This cannot be undone: the ${nameRecord(record, setup, device.format)} ${reason}.`,
      );
    const records = await selectBodies<StockRecord>(
      change.sql,
      `SELECT body FROM records WHERE copy = ? AND deleted_at IS NULL AND body ->> '$.importId' = ?`,
      [change.copy, importId],
    );
    const edits = await mapInSteps(records, (before) => {
      if (before.reconciledAt && (before.seen ?? before.xeroId))
        refuseFor(before, 'must be unreconciled first');
      return { before, after: change.version(RECORDS, before, { deletedAt: device.now() }) };
    });
    const [shortage] = await shortagesAfter(change, edits);
    if (shortage) refuseFor(shortage.at, 'needs stock that it brought');
    await writeRecords(change, edits, onProgress);

    const listed = (await pastImports(farmId).read(change.sql)) ?? [];
    for (const [table, id] of listed.find((each) => each.id === importId)?.created ?? []) {
      const untouched = !(await readRow(change, table, id))?.seen;
      if (untouched && !(await findUse(change, id))) await change.remove(table, id);
    }
    await pastImports(farmId).write(
      change.sql,
      listed.filter((each) => each.id !== importId),
    );
  });
}
