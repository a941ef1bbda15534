import { type Candidate, localIdOf, notYetHeld } from '@stockbook/domain/import/already-held';
import { bindDockets } from '@stockbook/domain/import/bind-dockets';
import { placeInOrder, runsNewestFirst } from '@stockbook/domain/import/import-order';
import { type ImportedRow, noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import { NameBook, type SetupChanges } from '@stockbook/domain/import/name-book';
import { Balances } from '@stockbook/domain/ledger/balances';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { forEachEntry } from '@stockbook/domain/ledger/source';
import { recordSchema, type StockRecord } from '@stockbook/domain/model/record';
import { nextStamp, type Row } from '@stockbook/domain/model/row';
import { RECORDS } from '@stockbook/domain/model/tables';
import { entryProblems, shapeProblems } from '@stockbook/domain/records/check-record';
import { earlierDay, LAST_DAY } from '@stockbook/domain/values/day';
import { refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { mapInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { type Device, farmSetup, readFarm } from '../device';
import { FarmChange } from '../farm-change';
import { ledgerSource } from '../ledger/source';
import { readRows } from '../store/rows';
import { type Additions, forecastImport, type ImportForecast } from './check-import';

/** What an import would do. Nothing is written until it is applied. */
export interface ImportPlan extends Additions, ImportForecast {
  importId: string;
  farmId: string;
  /** The farm's revision when it was planned. */
  revision: number;
  rows: readonly ImportedRow[];
  records: StockRecord[];
  setupChanges: SetupChanges;
  /** How many rows the farm has already. */
  skipped: number;
}

/** What the farm holds from a checkpoint before the file's first date on. */
interface HeldStock {
  opening: Holding[];
  entries: StockRecord[];
}

async function readHeldStock(
  device: Device,
  farmId: string,
  rows: readonly ImportedRow[],
): Promise<HeldStock> {
  const source = ledgerSource(device, farmId);
  const start = await source.checkpoint(
    rows.reduce((day, { fields }) => earlierDay(day, fields.date), LAST_DAY),
  );
  const held: HeldStock = { opening: start.holdings, entries: [] };
  await forEachEntry(source, { from: start.day, to: LAST_DAY }, (entry) =>
    held.entries.push(entry),
  );
  return held;
}

/** Records that the file names by id, and that have since been deleted or moved to an earlier date. */
function readOthersNamed(
  device: Device,
  farmId: string,
  rows: readonly ImportedRow[],
  held: HeldStock,
): Promise<StockRecord[]> {
  const heldIds = new Set<string | undefined>(held.entries.map(({ id }) => id));
  const named = rows.flatMap(({ id }) =>
    id && !heldIds.has(id) ? [id, localIdOf(id, farmId) ?? id] : [],
  );
  return readFarm(device, farmId, (farm) =>
    readRows(
      farm,
      RECORDS,
      named.filter((id) => !heldIds.has(id)),
    ),
  );
}

interface PlanOptions {
  /** The problems of the file's other rows, which could not be read. */
  unread?: readonly RowNote[];
  onProgress?: OnProgress;
}

export async function planImport(
  device: Device,
  farmId: string,
  rows: readonly ImportedRow[],
  { unread = [], onProgress }: PlanOptions = {},
): Promise<ImportPlan> {
  const revision = device.workingSet.revision(farmId);
  const [importId, nowMs, today] = [device.newId(), device.now(), device.today()];
  const held = await readHeldStock(device, farmId, rows);
  const others = await readOthersNamed(device, farmId, rows, held);
  const usedIds = new Set<string | undefined>(
    others.filter((record) => record.deletedAt).map(({ id }) => id),
  );
  const newRow = (id = device.newId()): Row => ({
    id,
    ...nextStamp(undefined, device.writerId, nowMs),
  });
  const names = new NameBook(await farmSetup(device, farmId), rows, newRow);

  const problems = [...unread];
  const candidates: Candidate[] = [];
  const addCandidate = (imported: ImportedRow): void => {
    const localId = localIdOf(imported.id, farmId);
    const record = withoutUndefined({
      ...names.resolve(imported),
      ...newRow(usedIds.has(localId) ? undefined : localId),
      dayOrder: 0,
      reconciledAt: imported.reconciled ? nowMs : undefined,
      importId,
    });
    usedIds.add(localId);
    refuseAny(schemaProblems(recordSchema, record));
    refuseAny([...entryProblems(record, names.lookUps, today), ...shapeProblems(record)]);
    const { row, id: exportedId, leftShortfall } = imported;
    candidates.push({ row, exportedId, record, leftShortfall });
  };
  const oldestFirst = runsNewestFirst(rows.map(({ fields }) => fields.date))
    ? [...rows].reverse()
    : rows;
  await mapInSteps(
    oldestFirst,
    (row) => noteRefusal(problems, row.row, () => addCandidate(row)),
    onProgress,
  );

  const added = await notYetHeld(
    candidates,
    held.entries.concat(others.filter((each) => !each.deletedAt)),
  );
  await bindDockets(rows, added, problems);
  const records = added.map(({ record }) => record);
  const { setup, setupChanges } = names.neededBy(records);
  await placeInOrder(added, held.entries, new Balances(held.opening), nowMs);
  // A row that could not be used would make later ones seem to oversell.
  const forecast =
    problems.length > 0
      ? { onHand: [], problems, questions: [] }
      : await readFarm(device, farmId, (farm) =>
          forecastImport(new FarmChange(device, farm), { added, setup }),
        );
  forecast.problems.sort((a, b) => a.row - b.row);
  return {
    ...{ importId, farmId, revision, rows, added, records, setupChanges, setup, ...forecast },
    skipped: candidates.length - added.length,
  };
}
