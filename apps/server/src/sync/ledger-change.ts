import { changesLedger } from '@stockbook/domain/ledger/entry';
import type { RecordChange } from '@stockbook/domain/ledger/balance-check';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { RECORDS, type TableName } from '@stockbook/domain/model/tables';
import { type Day, earlierDay } from '@stockbook/domain/values/day';
import { type Expression, sql } from 'kysely';
import type { FarmHooks } from '../farms/hooks';
import { spanning } from '../farms/read-rows';
import type { Target } from '../farms/write-rows';
import type { Merged } from './merge-rows';

export type Written = Map<TableName, Merged['changes']>;

/** A treatment covers what its record covers, so it changes when the record does. */
function firstTreatmentOf(farmId: string, recordIds: string[]): Expression<Day | null> {
  return sql`(
    SELECT min(health ->> 'date')::date FROM attachments WHERE farm_id = ${farmId}
    AND parent_type = 'transaction' AND ${spanning('parent_id', recordIds)})`;
}

/** A day before which these changes alter no stock. Undefined if they alter none at all. */
function firstChangedDay(farmId: string, changes: Written): Expression<Day> | undefined {
  let first: Day | undefined;
  const note = (day: Day | undefined): void => {
    if (day) first = earlierDay(first ?? day, day);
  };
  const recordIds: string[] = [];
  for (const { before, after } of (changes.get(RECORDS) ?? []) as RecordChange[]) {
    if (!changesLedger(before, after)) continue;
    recordIds.push(after.id);
    note(before?.date);
    note(after.date);
  }
  for (const { before, after } of changes.get('attachments') ?? []) {
    for (const version of [before, after]) note((version as Attachment | undefined)?.health?.date);
  }
  return first ? sql`least(${first}::date, ${firstTreatmentOf(farmId, recordIds)})` : undefined;
}

/** Call it with the farm's row locked, so that listeners see all that came before. */
export async function announceLedgerChange(
  { db, farmId }: Target,
  written: Written,
  hooks: FarmHooks,
): Promise<void> {
  const from = firstChangedDay(farmId, written);
  if (from) for (const tell of hooks.ledgerChanged) await tell(db, farmId, from);
}
