import { changesLedger } from '@stockbook/domain/ledger/entry';
import type { RecordChange } from '@stockbook/domain/ledger/balance-check';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { TableName } from '@stockbook/domain/model/tables';
import { type Day, earlierDay } from '@stockbook/domain/values/day';
import { sql } from 'kysely';
import type { FarmWrite } from '../farms/farm-write';
import { spanning } from '../farms/read-rows';
import type { Merged } from './merge-rows';

/** A treatment covers what its record covers, so it changes when the record does. */
async function firstTreatmentOf(
  { db, farmId }: FarmWrite,
  recordIds: string[],
): Promise<Day | undefined> {
  if (recordIds.length === 0) return undefined;
  const { rows } = await sql<{ day: Day | null }>`
    SELECT min(health ->> 'date') AS day FROM attachments
    WHERE farm_id = ${farmId} AND parent_type = 'transaction' AND ${spanning('parent_id', recordIds)}
  `.execute(db);
  return rows[0]?.day ?? undefined;
}

/** A day before which these changes alter no stock. Undefined if they alter none at all. */
export async function firstChangedDay(
  write: FarmWrite,
  changes: ReadonlyMap<TableName, Merged['changes']>,
): Promise<Day | undefined> {
  let first: Day | undefined;
  const note = (day: Day | undefined): void => {
    if (day) first = earlierDay(first ?? day, day);
  };
  const recordIds: string[] = [];
  for (const { before, after } of (changes.get('transactions') ?? []) as RecordChange[]) {
    if (!changesLedger(before, after)) continue;
    recordIds.push(after.id);
    note(before?.date);
    note(after.date);
  }
  for (const { before, after } of changes.get('attachments') ?? []) {
    for (const version of [before, after]) note((version as Attachment | undefined)?.health?.date);
  }
  note(await firstTreatmentOf(write, recordIds));
  return first;
}
