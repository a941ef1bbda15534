import { keptVersionId } from './kept-version-id';
import type { Reshaping, StoredRow } from './reshaping';

/** A field of a row, or a field within that. */
type Path = [string, ...string[]];

export interface Reshaped {
  oldId: string;
  row: StoredRow;
  /** Set when the row rests on a record, of which another side may hold another version. */
  parentId?: string;
}

/** One farm's rows in SQLite or PostgreSQL, inside the migration's transaction. */
export interface StoredFarm {
  /** The rows that have a value at the path, in the order of their ids. */
  find(table: string, path: Path, afterId: string, most: number): Promise<StoredRow[]>;
  readRecords(ids: string[]): Promise<StoredRow[]>;
  replace(table: string, toTable: string, rows: Reshaped[]): Promise<void>;
}

const REVISIONS = 'revisions';
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';
/** Few enough that a phone draws a frame between one lot and the next. */
const ROWS_AT_ONCE = 200;

/** `resolve` chooses by this between two copies of a version that were made from different parents. */
function markOf({ updatedAt, updatedBy, seen, reconciledAt }: StoredRow): object {
  return { reshapedWith: { updatedAt, updatedBy, seen, reconciledAt } };
}

/** The id of a revision that the server made follows from its table, or it would be made again. */
function withVersion(revision: StoredRow, version: StoredRow, step: Reshaping): StoredRow {
  const idIn = (table: string): string => keptVersionId(table, version, revision.outcome as string);
  const renamed = step.table !== step.toTable && revision.id === idIn(step.table);
  const id = renamed ? idIn(step.toTable) : revision.id;
  return { ...revision, id, rowTable: step.toTable, version };
}

async function reshapeSome(
  farm: StoredFarm,
  step: Reshaping,
  table: string,
  rows: StoredRow[],
): Promise<void> {
  const inHistory = table === REVISIONS;
  const versionIn = (row: StoredRow): StoredRow => (inHistory ? (row.version as StoredRow) : row);
  const parentIds = rows.map((row) => step.parentId?.(versionIn(row)));
  const found = await farm.readRecords(parentIds.filter((id) => id !== undefined));
  const parents = new Map<string | undefined, StoredRow>(found.map((each) => [each.id, each]));
  const reshaped = rows.map((old, index): Reshaped => {
    const parentId = parentIds[index];
    const parent = parents.get(parentId);
    const version = step.reshape(versionIn(old), parent);
    const row = inHistory ? withVersion(old, version, step) : version;
    return { oldId: old.id, parentId, row: { ...row, ...(parent && markOf(parent)) } };
  });
  await farm.replace(table, inHistory ? table : step.toTable, reshaped);
}

async function reshapeTable(
  farm: StoredFarm,
  step: Reshaping,
  table: string,
  path: Path,
): Promise<void> {
  for (let afterId: string | undefined = BEFORE_ANY_ID; afterId;) {
    const found = await farm.find(table, path, afterId, ROWS_AT_ONCE);
    const rows = found.filter(({ rowTable = table }) => rowTable === step.table);
    if (rows.length > 0) await reshapeSome(farm, step, table, rows);
    afterId = found[ROWS_AT_ONCE - 1]?.id;
  }
}

/** Gives the rows their new shape, and likewise their past versions and those that lost a conflict. */
export async function reshapeFarm(farm: StoredFarm, steps: readonly Reshaping[]): Promise<void> {
  for (const step of steps) {
    await reshapeTable(farm, step, REVISIONS, ['version', step.having]);
    await reshapeTable(farm, step, step.table, [step.having]);
  }
}
