import type { Book } from '@stockbook/domain/corrections/book';
import { mayBeEnteredAgain, mayHaveCovered } from '@stockbook/domain/corrections/ones-treated';
import { comparePositions, type Position } from '@stockbook/domain/ledger/placement';
import type { RecordKind, StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { RECORDS } from '@stockbook/domain/model/tables';
import { addDays, addMonths, type Day, LAST_DAY } from '@stockbook/domain/values/day';
import type { FarmChange } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { readRow, readRows } from '../store/rows';
import { selectBodies, selectValue } from '../store/sqlite';
import { historyReader } from './book-history';

const BY_DATE = 'records INDEXED BY records_by_date WHERE copy = ?1 AND deleted_at IS NULL';
const OPENINGS = `records INDEXED BY openings
  WHERE copy = ?1 AND kind = 'opening' AND deleted_at IS NULL`;
/** An older price or weight is no guide. */
const GUIDE_MONTHS = 24;
const ENTERED_AGAIN_DAYS = 120;
const HAS_FIGURE = {
  price: `kind IN ('purchase', 'sale') AND body ->> '$.priceMode' IS NOT NULL`,
  weight: `kind <> 'birth'
    AND coalesce(body ->> '$.averageWeightMilli', body ->> '$.totalWeightMilli') IS NOT NULL`,
};

export async function readRecordsOn(
  { sql, copy }: FarmCopy,
  day: Day,
  kinds: readonly RecordKind[],
): Promise<StockRecord[]> {
  const query = `SELECT body FROM ${BY_DATE}
    AND date = ?2 AND kind IN (SELECT value FROM json_each(?3))`;
  const records = await selectBodies<StockRecord>(sql, query, [copy, day, JSON.stringify(kinds)]);
  return records.sort(comparePositions);
}

export function readFirstOrder({ sql, copy }: FarmCopy, day: Day): Promise<number | undefined> {
  const query = `SELECT min(day_order) AS value FROM ${BY_DATE} AND date = ?2`;
  return selectValue<number>(sql, query, [copy, day]);
}

async function readOpenings({ sql, copy }: FarmCopy, point?: Position): Promise<StockRecord[]> {
  const later = `SELECT 1 FROM ${OPENINGS} AND (date, day_order) >= (?2, ?3) LIMIT 1`;
  if (point && (await sql.all(later, [copy, point.date, point.dayOrder])).length === 0) return [];
  const openings = await selectBodies<StockRecord>(sql, `SELECT body FROM ${OPENINGS}`, [copy]);
  return openings.sort(comparePositions);
}

export function readTreatmentsFrom({ sql, copy }: FarmCopy, day: Day): Promise<StockRecord[]> {
  const query = `SELECT body FROM records INDEXED BY treatment_records
    WHERE copy = ? AND kind = 'treatment' AND deleted_at IS NULL AND date >= ?`;
  return selectBodies(sql, query, [copy, day]);
}

async function readTreatmentsMissingStock(
  farm: FarmCopy,
  arrival: StockRecord,
): Promise<StockRecord[]> {
  const uncovered = await selectBodies<StockRecord>(
    farm.sql,
    `SELECT body FROM findings CROSS JOIN records ON records.copy = findings.copy AND id = record_id
     WHERE findings.copy = ? AND topic = 'uncovered' AND findings.date >= ? AND kind = 'treatment'`,
    [farm.copy, addDays(arrival.date, -ENTERED_AGAIN_DAYS)],
  );
  const deleted = await selectBodies<StockRecord>(
    farm.sql,
    `SELECT body FROM records INDEXED BY deleted_records
     WHERE copy = ? AND deleted_at IS NOT NULL AND date >= ? AND kind = ? AND stock_type_id = ?
     ORDER BY date, day_order`,
    [farm.copy, addDays(arrival.date, -ENTERED_AGAIN_DAYS), arrival.kind, arrival.stockTypeId],
  );
  const original = deleted.find((each) => mayBeEnteredAgain(each, arrival));
  if (!original) return uncovered;
  const later = await readTreatmentsFrom(farm, original.date);
  return uncovered.concat(later.filter((each) => mayHaveCovered(each, original)));
}

/** For one check, which looks no further than `until`. No record may be written while it is in use. */
export function openBook(farm: FarmChange, setup: Setup, until = LAST_DAY): Book {
  const { device, sql, copy } = farm;
  return {
    setup,
    format: device.format,
    today: device.today(),
    nowMs: device.now(),
    history: historyReader(farm, until),
    record: (id) => readRow(farm, RECORDS, id),
    animals: (ids) => readRows(farm, 'animals', ids),
    recordsOn: (day, kinds) => readRecordsOn(farm, day, kinds),
    openings: (point) => readOpenings(farm, point),
    treatmentsMissingStock: (arrival) => readTreatmentsMissingStock(farm, arrival),
    async lastWith(figure, { id, stockTypeId, date }) {
      const [last] = await selectBodies<StockRecord>(
        sql,
        `SELECT body FROM ${BY_DATE} AND date BETWEEN ?2 AND ?3 AND stock_type_id = ?4
           AND id <> ?5 AND ${HAS_FIGURE[figure]} ORDER BY date DESC, day_order DESC LIMIT 1`,
        [copy, addMonths(date, -GUIDE_MONTHS), date, stockTypeId, id],
      );
      return last;
    },
    version: (before, patch, id) => farm.version(RECORDS, before, patch, id),
  };
}
