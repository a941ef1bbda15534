import { checkChanges } from '@stockbook/domain/corrections/check-changes';
import { type Asking, Unanswered } from '@stockbook/domain/corrections/question';
import { openQuestions } from '@stockbook/domain/import/file-question';
import { describeRowNote } from '@stockbook/domain/import/imported-row';
import { type RecordChange, replacing } from '@stockbook/domain/ledger/record-change';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { NamedTable } from '@stockbook/domain/model/record-fields/description';
import { RECORDS } from '@stockbook/domain/model/tables';
import { nameRecord } from '@stockbook/domain/records/name-record';
import { Refusal, refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps, type OnProgress, stageOf } from '@stockbook/domain/values/steps';
import { herdOf } from '../animals/read-herd';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { openBook } from '../records/book';
import { writeChecked } from '../records/write-records';
import { findUse } from '../setup/usage';
import { readRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { selectBodies } from '../store/sqlite';
import { checkImport } from './check-import';
import { removeAnimals, writeAnimals } from './import-animals';
import { type ImportPlan, planImport } from './plan-import';

/** An import made on this device that can still be undone. */
export interface PastImport {
  id: string;
  fileName: string;
  at: number;
  recordCount: number;
  created: [NamedTable, string][];
  newAnimalIds?: string[];
  /** The farm's own records that it changed, as they were and as it left them. */
  mended?: RecordChange[];
}

const IMPORTS_LISTED = 20;

const pastImports = (farmId: string): Setting<PastImport[]> => farmSetting(farmId, 'imports');

/** Newest first. */
export async function readPastImports(device: Device, farmId: string): Promise<PastImport[]> {
  return (await device.store.read((sql) => pastImports(farmId).read(sql))) ?? [];
}

/** Gives the rows that are new. */
async function writeSetup(
  change: FarmChange,
  { setupChanges, farmChanges, records }: ImportPlan,
): Promise<PastImport['created']> {
  if (records.length > 0 && Object.keys(farmChanges).length > 0)
    await change.edit('farms', change.farmId, farmChanges);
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

/** Whole or not at all, also when `onProgress` throws. A plan that the farm has changed under is made again first. */
export async function applyImport(
  device: Device,
  plan: ImportPlan,
  fileName: string,
  options: Asking & { onProgress?: OnProgress } = {},
): Promise<PastImport> {
  const { farmId, importId: id, records, problems } = plan;
  const open = openQuestions(plan.fileQuestions, plan.told.answers);
  if (open.length > 0) refuse('', open.map(({ text }) => text).join('\n'));
  if (problems[0]) refuse('', describeRowNote(problems[0]));
  const done = await changeFarm(device, farmId, async (change) => {
    if (device.workingSet.revision(farmId) !== plan.revision) return undefined;
    const checked =
      plan.checked ??
      (await checkImport(change, plan, options.answer, stageOf(options.onProgress, 0, 0.2)));
    const writing = stageOf(options.onProgress, plan.checked ? 0 : 0.2, 0.7);
    const animalsShare = plan.animals.length / (plan.animals.length + records.length || 1);
    const newAnimalIds =
      plan.animals.length > 0
        ? await writeAnimals(
            change,
            await herdOf(device, change),
            plan.animals,
            stageOf(writing, 0, animalsShare),
          )
        : [];
    const created = await writeSetup(change, plan);
    const mended = (await writeChecked(change, checked, stageOf(writing, animalsShare, 1))).slice(
      records.length,
    );
    const made = {
      id,
      fileName,
      at: device.now(),
      recordCount: records.length,
      created,
      newAnimalIds,
      mended,
    };
    const listed = [made, ...((await pastImports(farmId).read(change.sql)) ?? [])];
    if (records.length > 0)
      await pastImports(farmId).write(change.sql, listed.slice(0, IMPORTS_LISTED));
    change.ledger.onProgress = stageOf(options.onProgress, 0.7, 1);
    return made;
  });
  return (
    done ??
    applyImport(
      device,
      await planImport(device, farmId, plan.rows, { ...plan.told, onProgress: options.onProgress }),
      fileName,
      options,
    )
  );
}

/** What puts back each record that an import's mends changed or added, unless it has changed since. */
async function undoMends(
  change: FarmChange,
  mended: readonly RecordChange[],
): Promise<RecordChange[]> {
  const edits: RecordChange[] = [];
  for (const { before: original, after: left } of mended) {
    const before = await readRow(change, RECORDS, left.id);
    if (before?.updatedAt !== left.updatedAt) continue;
    const patch = original ? replacing(before, original) : { deletedAt: change.device.now() };
    edits.push({ before, after: change.version(RECORDS, before, patch), placed: true });
  }
  return edits;
}

/** Deletes an import's records, and the names that it created where nothing else now uses them. */
export function undoImport(
  device: Device,
  farmId: string,
  importId: string,
  { answer, onProgress }: Asking & { onProgress?: OnProgress } = {},
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const setup = await change.setup();
    const listed = (await pastImports(farmId).read(change.sql)) ?? [];
    const {
      at = 0,
      created = [],
      newAnimalIds = [],
      mended = [],
    } = listed.find((each) => each.id === importId) ?? {};
    const records = await selectBodies<StockRecord>(
      change.sql,
      `SELECT body FROM records WHERE copy = ? AND deleted_at IS NULL AND body ->> '$.importId' = ?`,
      [change.copy, importId],
    );
    const deletions = await mapInSteps(records, (before): RecordChange => ({
      before,
      after: change.version(RECORDS, before, { deletedAt: device.now() }),
      // It was the file that marked it reconciled, and nothing has been done with it since.
      unreconcile: !before.seen && !before.xeroId,
    }));
    const edits = deletions.concat(await undoMends(change, mended));
    const explain = (error: unknown): never => {
      if (!(error instanceof Refusal) || error instanceof Unanswered) throw error;
      const { line = 0, field, message = '' } = error.problems[0] ?? {};
      const locked = !field && edits[line]?.after;
      const which = locked ? `, because of the ${nameRecord(locked, setup, device.format)}` : '';
      return refuse('', `This cannot be undone${which}. ${message}`);
    };
    const checked = await checkChanges(openBook(change, setup), edits, { answer }).catch(explain);
    await writeChecked(change, checked, onProgress);

    await removeAnimals(change, newAnimalIds, at);
    for (const [table, id] of created) {
      const untouched = !(await readRow(change, table, id))?.seen;
      if (untouched && !(await findUse(change, id))) await change.remove(table, id);
    }
    await pastImports(farmId).write(
      change.sql,
      listed.filter((each) => each.id !== importId),
    );
  });
}
