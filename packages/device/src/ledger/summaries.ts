import { Ledger } from '@stockbook/domain/ledger/ledger';
import { emptySummary, type Summary, summaryObserver } from '@stockbook/domain/ledger/summary';
import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  laterDay,
  monthsOf,
  startOfMonth,
} from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';
import { checkpointMonth, readCheckpoint, readLedgerMonth } from './checkpoints';
import { readInOrder, readSpan } from './read-records';

/** Enough for this financial year and the last. A report replays any older month. */
const MONTHS_KEPT = 24;

/** Of the months that are wholly in the range. */
export async function readSummaries(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
): Promise<Map<Day, Summary>> {
  const kept = await sql.all<{ month: Day; body: string }>(
    'SELECT month, body FROM summaries WHERE copy = ? AND month >= ? AND month < ?',
    [copy, from, startOfMonth(addDays(to, 1))],
  );
  return new Map(kept.map(({ month, body }) => [month, JSON.parse(body) as Summary]));
}

export function firstMonthKept(openMonth: Day): Day {
  return addMonths(openMonth, -MONTHS_KEPT);
}

export function writeSummary({ sql, copy }: FarmCopy, month: Day, summary: Summary): Promise<void> {
  return sql.run('INSERT INTO summaries VALUES (?, ?, ?)', [copy, month, JSON.stringify(summary)]);
}

export function forgetSummaries({ sql, copy }: FarmCopy, { from, to }: DayRange): Promise<void> {
  return sql.run('DELETE FROM summaries WHERE copy = ? AND month BETWEEN ? AND ?', [
    copy,
    from,
    to,
  ]);
}

/** Keeps the summary of the latest month that has ended and lacks one. False when none can be. */
export async function summariseNextMonth(farm: FarmCopy): Promise<boolean> {
  const { sql, copy } = farm;
  const openMonth = await readLedgerMonth(farm);
  const firstMonth = startOfMonth((await readSpan(farm))?.from ?? openMonth);
  const query = 'SELECT json_quote(month) AS body FROM summaries WHERE copy = ?';
  const kept = await selectBodies<Day>(sql, query, [copy]);
  const month = monthsOf({
    from: laterDay(firstMonth, firstMonthKept(openMonth)),
    to: addDays(openMonth, -1),
  })
    .filter(({ from }) => !kept.includes(from))
    .at(-1);
  if (!month || (await checkpointMonth(farm, month.from)) !== month.from) return false;

  const ledger = new Ledger((await readCheckpoint(farm, month.from)).holdings);
  const summary = emptySummary();
  const observer = summaryObserver(summary);
  for (const record of await readInOrder(farm, month)) ledger.apply(record, observer);
  await writeSummary(farm, month.from, summary);
  return true;
}
