import { destinationOf, placeKey } from '@stockbook/domain/ledger/placement';
import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { addAmounts, tradingAccount, unvaluedAt } from '@stockbook/domain/reports/trading-account';
import { valuesAsAt } from '@stockbook/domain/value/values';
import { addDays, addMonths, type Day, type DayRange } from '@stockbook/domain/values/day';
import { AGE_UP_NOTE } from '@stockbook/domain/year-end/age-up';
import { type Device, farmSetup, readFarm } from '../device';
import { ledgerSource } from '../ledger/source';
import { readWanted } from '../ledger/wanted-records';
import { selectValue } from '../store/sqlite';

/** A muster or a valuation this near the year's last day is taken to be for it. */
const NEAR_DAYS = 30;

export interface YearProgress {
  /** Of the places that held livestock as it ended. */
  places: number;
  counted: number;
  agedUpOn: Day | undefined;
  /** Stock types' ids. */
  unvalued: Record<'opening' | 'closing', string[]>;
  /** Those that close at a value from long before. */
  staleValues: string[];
  unreconciled: number;
  closingCents: number | undefined;
  grossProfitCents: number | undefined;
}

/** The latest day within six months of this one on which stock was aged up. */
export function agedUpNear(device: Device, farmId: string, day: Day): Promise<Day | undefined> {
  return readFarm(device, farmId, ({ sql, copy }) =>
    selectValue<Day>(
      sql,
      `SELECT max(date) AS value FROM records INDEXED BY reclasses
       WHERE to_stock_type_id IS NOT NULL AND deleted_at IS NULL AND copy = ?
         AND date > ? AND date <= ? AND body ->> '$.notes' = ?`,
      [copy, addMonths(day, -6), addMonths(day, 6), AGE_UP_NOTE],
    ),
  );
}

function countUnreconciled(device: Device, farmId: string, to: Day): Promise<number | undefined> {
  return readFarm(device, farmId, ({ sql, copy }) =>
    selectValue<number>(
      sql,
      `SELECT count(DISTINCT coalesce(body ->> '$.docketId', id)) AS value FROM records INDEXED BY unreconciled
       WHERE kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL
         AND copy = ? AND date <= ?`,
      [copy, to],
    ),
  );
}

/** How far a year's end has got. It is worked out from the records, so a step done by hand counts. */
export async function yearProgress(
  device: Device,
  farmId: string,
  year: DayRange,
): Promise<YearProgress> {
  const [source, setup] = [ledgerSource(device, farmId), await farmSetup(device, farmId)];
  const near = { from: addDays(year.to, -NEAR_DAYS), to: year.to };
  const account = await tradingAccount(source, year, setup);
  const values = await valuesAsAt(source, year.to);
  const stocked = (await ledgerAsAt(source, year.to))
    .holdings()
    .filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
  const lately = await readFarm(device, farmId, (farm) =>
    readWanted(farm, near, ['count', 'reclass']),
  );
  const counted = new Set<string>();
  for (const record of lately) {
    if (record.kind === 'count') counted.add(placeKey(record));
    // A count goes with its stock when that is aged up.
    if (record.notes === AGE_UP_NOTE && counted.delete(placeKey(record)))
      counted.add(placeKey(destinationOf(record)));
  }
  const cents = addAmounts(account.species);
  return {
    places: stocked.length,
    counted: stocked.filter((place) => counted.has(placeKey(place))).length,
    agedUpOn: await agedUpNear(device, farmId, year.to),
    unvalued: { opening: unvaluedAt('opening', account), closing: unvaluedAt('closing', account) },
    staleValues: account.species
      .flatMap(({ types }) => types)
      .flatMap(({ stockTypeId, milli }) =>
        milli.closing && (values.get(stockTypeId)?.date ?? year.to) < near.from ? stockTypeId : [],
      ),
    unreconciled: (await countUnreconciled(device, farmId, year.to)) ?? 0,
    closingCents: cents.closing,
    grossProfitCents: cents.grossProfit,
  };
}
