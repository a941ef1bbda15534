import {
  type Candidate,
  localIdOf,
  notYetHeld,
  relink,
} from '@stockbook/domain/import/already-held';
import { bindDockets } from '@stockbook/domain/import/bind-dockets';
import {
  type Answers,
  type FileQuestion,
  openQuestions,
} from '@stockbook/domain/import/file-question';
import { placeInOrder } from '@stockbook/domain/import/import-order';
import {
  type FileFacts,
  type ImportedRow,
  noteRefusal,
  type RowNote,
} from '@stockbook/domain/import/imported-row';
import { NameBook, type SetupChanges } from '@stockbook/domain/import/name-book';
import { findNameUses } from '@stockbook/domain/import/name-uses';
import { nameQuestions, type NewName } from '@stockbook/domain/import/new-names';
import { settleRepeats } from '@stockbook/domain/import/repeat-questions';
import { rowKey } from '@stockbook/domain/import/row-key';
import type { RowList } from '@stockbook/domain/import/row-list';
import { type FarmSettings, takeSetup } from '@stockbook/domain/import/take-setup';
import { Balances } from '@stockbook/domain/ledger/balances';
import { recordSchema } from '@stockbook/domain/model/record';
import { nextStamp } from '@stockbook/domain/model/row';
import { entryProblems, shapeProblems } from '@stockbook/domain/records/check-record';
import { inFarmUnits } from '@stockbook/domain/setup/farm-units';
import { refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { type OnProgress, stageOf } from '@stockbook/domain/values/steps';
import { compacted } from '@stockbook/domain/values/without-undefined';
import { type Device, farmSetup, readFarm } from '../device';
import { FarmChange } from '../farm-change';
import { ledgerSource } from '../ledger/source';
import { type Additions, forecastImport, type ImportForecast } from './check-import';
import { derivedId } from './derived-id';
import { findEarlier } from './find-earlier';
import { readHeldStock } from './held-stock';
import { readAnimalBook } from './import-animals';
import { recordIds } from './record-ids';

/** What the file and the user have said, beyond the rows. */
interface Told {
  answers: Answers;
  facts: FileFacts;
}

/** What an import would do. Nothing is written until it is applied. */
export interface ImportPlan extends Additions, ImportForecast {
  importId: string;
  farmId: string;
  /** The farm's revision when it was planned. */
  revision: number;
  rows: RowList;
  told: Told;
  setupChanges: SetupChanges;
  farmChanges: FarmSettings;
  newNames: NewName[];
  /** About names and repeats. Nothing is forecast while one is open. */
  fileQuestions: FileQuestion[];
  /** How many rows the farm has already. */
  skipped: number;
}

interface PlanOptions extends Partial<Told> {
  /** The problems of the file's other rows, which could not be read. */
  unread?: readonly RowNote[];
  onProgress?: OnProgress;
}

export async function planImport(
  device: Device,
  farmId: string,
  rows: RowList,
  { unread = [], answers = {}, facts = {}, onProgress }: PlanOptions = {},
): Promise<ImportPlan> {
  const revision = device.workingSet.revision(farmId);
  const [importId, nowMs, today] = [device.newId(), device.now(), device.today()];
  const held = await readHeldStock(device, farmId, rows);
  const before = await farmSetup(device, farmId);
  const stamp = nextStamp(undefined, device.writerId, nowMs);
  const idFor = (key: string): string => derivedId(farmId, key);
  const names = new NameBook(before, rows.names, { answers, facts, stamp, idFor });

  const problems = [...unread];
  const isEmpty = !(await ledgerSource(device, farmId).span());
  const farmChanges = takeSetup(rows.kept, { names, setup: before, isEmpty }, problems);
  const kept = rows.oldestFirst(rows.kept);
  const stockTypeIdOf = (name: string): string => names.stockTypeIdOf(name);
  const tags = await readAnimalBook(device, farmId, kept, { answers, stockTypeIdOf });
  const idOf = recordIds(farmId, rows, (row) => rowKey(row, facts, stockTypeIdOf));
  const candidateOf = (imported: ImportedRow): Candidate => {
    const whole = {
      importId,
      ...names.resolve(imported),
      animals: imported.animals && tags.listOf(imported),
      id: idOf(imported),
      ...stamp,
      dayOrder: nowMs,
      reconciledAt: imported.reconciled ? nowMs : undefined,
    };
    // It has its units from the start, since a field that is added later takes far more room.
    const record = compacted(Object.assign(whole, inFarmUnits(whole, before.farm)));
    refuseAny(schemaProblems(recordSchema, record));
    refuseAny([...entryProblems(record, names.lookUps, today), ...shapeProblems(record)]);
    const { row, id: exportedId, leftShortfall } = imported;
    return { row, exportedId, record, leftShortfall };
  };
  const candidates = await rows.collect(
    (row) => noteRefusal(problems, row.row, () => candidateOf(row)),
    stageOf(onProgress, 0, 0.6),
  );

  const known = await findEarlier(device, farmId, candidates, {
    held: held.entries,
    facts,
    onProgress: stageOf(onProgress, 0.6, 0.7),
  });
  const live = [...known.values()].filter(({ deletedAt }) => !deletedAt);
  const { added, questions } = settleRepeats(
    await notYetHeld(candidates, live, kept),
    answers,
    device.format,
  );
  await relink(candidates, (id) => (known.has(id) ? id : (localIdOf(id, farmId) ?? id)));
  await bindDockets(rows.kept, added, problems);
  const records = added.map(({ record }) => record);
  const uses = await findNameUses(added, candidates);
  const { setup, setupChanges } = names.neededBy(uses, isEmpty && records.length > 0);
  const animals = await tags.changedBy(records);
  const newNames = names.newNames(uses);
  const fileQuestions = [
    ...nameQuestions(newNames, [...rows.names.examples.values()].flat(), {
      setup: before,
      answers,
    }),
    ...tags.questions.values(),
    ...questions,
  ];
  await placeInOrder(added, held.entries, new Balances(held.opening), nowMs);
  // A row that could not be used would make later ones seem to oversell.
  const forecast =
    problems.length + openQuestions(fileQuestions, answers).length > 0
      ? { onHand: [], problems, questions: [] }
      : await readFarm(device, farmId, (farm) =>
          forecastImport(
            new FarmChange(device, farm),
            { added, records, setup, animals },
            stageOf(onProgress, 0.7, 1),
          ),
        );
  forecast.problems.sort((a, b) => a.row - b.row);
  return {
    ...{ importId, farmId, revision, rows, added, records, setupChanges, setup, ...forecast },
    ...{ animals, farmChanges, newNames, fileQuestions, told: { answers, facts } },
    skipped: candidates.length - added.length,
  };
}
