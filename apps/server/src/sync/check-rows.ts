import type { StockRecord } from '@stockbook/domain/model/record';
import type { Row } from '@stockbook/domain/model/row';
import { RECORDS, isTableName, type TableName, TABLES } from '@stockbook/domain/model/tables';
import { storableText } from '@stockbook/domain/model/fields';
import { shapeProblems } from '@stockbook/domain/records/check-record';
import { sumOf } from '@stockbook/domain/values/decimal';
import { schemaProblems } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import { unpackRows } from '@stockbook/protocol/sync/packed-rows';
import type { Batch, RefusedRow } from '@stockbook/protocol/sync/routes';
import type { Type } from 'arktype';
import { perTable } from '../farms/columns';
import { describeProblems, nestsDeeperThan } from '../http/check-input';

interface CheckedRows {
  /** Only the tables that have any. */
  accepted: Map<TableName, Row[]>;
  refused: RefusedRow[];
}

export interface CheckedBatch extends Omit<Batch, 'rows'> {
  userId: string;
  farmId: string;
  rows: CheckedRows['accepted'];
}

function isStorable(value: unknown): boolean {
  if (typeof value === 'string') return storableText.allows(value);
  if (typeof value !== 'object' || value === null) return true;
  return Object.entries(value).every(([key, each]) => isStorable(key) && isStorable(each));
}

const FIELDS = perTable((table) => {
  const props = TABLES[table].schema.props.map(({ key, kind, value }) => ({
    key,
    schema: value as Type,
    required: Number(kind === 'required'),
  }));
  return {
    byName: new Map<string, (typeof props)[number]>(props.map((each) => [each.key, each])),
    required: sumOf(props, ({ required }) => required),
  };
});

/**
 * The same answer as the table's schema, which would look for each of a record's hundred fields.
 * A schema bounds only the plain fields that it knows, so a row with any other is `open`.
 */
function fitOf(table: TableName, sent: unknown): 'bounded' | 'open' | undefined {
  const { byName, required } = FIELDS[table];
  const row = Object(sent) as Record<string, unknown>;
  let missing = required;
  let fit: 'bounded' | 'open' = 'bounded';
  for (const name in row) {
    const field = byName.get(name);
    if (field?.schema.allows(row[name]) === false) return undefined;
    if (!field || typeof row[name] === 'object') fit = 'open';
    missing -= field?.required ?? 0;
  }
  return missing === 0 ? fit : undefined;
}

function limitProblem(table: TableName, row: Row): string | undefined {
  // A revision wraps a whole row, which may itself be at the limits.
  const wrappings = Number(table === 'revisions');
  if (nestsDeeperThan(SYNC_LIMITS.rowNesting + wrappings, row)) {
    return `This is nested more than ${SYNC_LIMITS.rowNesting} levels deep.`;
  }
  const json = JSON.stringify(row);
  if (json.length > SYNC_LIMITS.rowSize * (1 + wrappings)) {
    return `This is larger than the limit of ${SYNC_LIMITS.rowSize / 1000} kB.`;
  }
  // JSON escapes every character that cannot be stored, so few rows need the walk.
  return !json.includes('\\u') || isStorable(row)
    ? undefined
    : 'This has a character that cannot be saved.';
}

/** Why the server will not store this row, if it will not. */
export function rowProblem(farmId: string, table: TableName, sent: unknown): string | undefined {
  const [fit, row] = [fitOf(table, sent), sent as Row];
  if (!fit) return describeProblems(schemaProblems(TABLES[table].schema, row));
  if (table === 'farms' && (row.id !== farmId || row.deletedAt !== undefined)) {
    return 'A backup cannot delete a farm, or change another.';
  }
  const problems = table === RECORDS ? shapeProblems(row as StockRecord) : [];
  if (problems.length > 0) return describeProblems(problems);
  return fit === 'open' ? limitProblem(table, row) : undefined;
}

export function checkRows(farmId: string, rowsByTable: Batch['rows']): CheckedRows {
  const tables = Object.entries(rowsByTable);
  const count = sumOf(tables, ([, sent]) => (Array.isArray(sent) ? sent : sent.rows).length);
  if (count > SYNC_LIMITS.batchRows) {
    throw new ApiError('tooLarge', `A batch can have at most ${SYNC_LIMITS.batchRows} rows.`);
  }
  const checked: CheckedRows = { accepted: new Map(), refused: [] };
  const room = { characters: SYNC_LIMITS.batchBytes };
  for (const [table, sent] of tables) {
    const rows = Array.isArray(sent) ? sent : unpackRows(sent, room);
    const known = isTableName(table);
    const good = rows.filter((row): row is Row => {
      const message = known
        ? rowProblem(farmId, table, row)
        : 'The server is too old to keep this.';
      if (message === undefined) return true;
      const { id } = Object(row) as { id?: unknown };
      checked.refused.push({ table, id: typeof id === 'string' ? id : '', message });
      return false;
    });
    if (known && good.length > 0) checked.accepted.set(table, good);
  }
  return checked;
}
