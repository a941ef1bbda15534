import { createHash } from 'node:crypto';
import { SERVER_OWNED_FIELDS } from '@stockbook/domain/model/record';
import type { Revision } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import type { TableName } from '@stockbook/domain/model/tables';
import { resolve, saysTheSame } from '@stockbook/protocol/sync/conflict';
import type { ServerFields } from '../farms/server-fields';

export interface Merged {
  changes: { before?: Row; after: Row }[];
  conflicts: Revision[];
}

const SERVER_OWNED: ReadonlySet<string> = new Set(SERVER_OWNED_FIELDS);

/** The sent record with the server's own fields as the server has them. */
function withServerFields(sent: Row & ServerFields, stored?: Row & ServerFields): Row {
  if (SERVER_OWNED_FIELDS.every((field) => sent[field] === stored?.[field])) return sent;
  return Object.fromEntries([
    ...Object.entries(sent).filter(([field]) => !SERVER_OWNED.has(field)),
    ...Object.entries(stored ?? {}).filter(([field]) => SERVER_OWNED.has(field)),
  ]) as Row;
}

/** Its id and stamp follow from the loser, so losing again, on a server put back, adds nothing. */
function conflictOf(table: TableName, loser: Row, winner: Row): Revision {
  const name = [table, loser.id, loser.updatedAt, loser.updatedBy].join('/');
  const hash = createHash('sha256').update(name).digest('hex');
  return {
    id: hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5'),
    updatedAt: loser.updatedAt,
    updatedBy: 'server',
    rowTable: table,
    rowId: loser.id,
    version: loser,
    outcome: 'conflict',
    ...(saysTheSame(loser, winner) && { settledAt: loser.updatedAt }),
  };
}

/** What sent rows change in one table, and the versions that lost on the way. */
export function mergeRows(table: TableName, stored: readonly Row[], sent: readonly Row[]): Merged {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  const changed = new Map<string, Row>();
  const conflicts: Revision[] = [];
  for (const row of sent) {
    const held = changed.get(row.id) ?? storedById.get(row.id);
    const incoming = table === 'transactions' ? withServerFields(row, held) : row;
    const { current, loser } = resolve(held, incoming);
    if (current !== held) changed.set(row.id, current);
    // Versions of a revision differ only in when it was settled.
    if (loser && table !== 'revisions') conflicts.push(conflictOf(table, loser, current));
  }
  const changes = [...changed.values()].map((after) => ({
    before: storedById.get(after.id),
    after,
  }));
  return { changes, conflicts };
}
