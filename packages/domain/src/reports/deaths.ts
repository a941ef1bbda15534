import { forEachRecord, ledgerAsAt, type LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import { nameKey, type Setup } from '../model/setup';
import { isOwnStock } from '../model/stock-type';
import { KINDS, RECORD_KINDS } from '../records/kinds';
import { speciesKey } from '../species/species';
import { addDays, type DayRange, earlierDay, laterDay } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { financialYearsOf, yearName } from '../year-end/financial-year';

/** One species of the farm's own stock, over the part of one financial year that is in the range. */
export interface YearOfDeaths {
  year: string;
  range: DayRange;
  /** One of the species' types. */
  stockTypeId: string;
  /** The head that it began with, and all that were born or brought in. */
  carried: number;
  died: number;
  /** By `nameKey`. Deaths with no cause are under ''. */
  causes: Map<string, { cause: string; head: number }>;
}

const COUNTED_KINDS = RECORD_KINDS.filter(
  (kind) => kind === 'death' || KINDS[kind].effect === 'in',
);

/** Only where some died. The oldest year comes first. */
export async function deathsByYear(
  source: LedgerSource,
  whole: DayRange,
  setup: Setup,
): Promise<YearOfDeaths[]> {
  const years: YearOfDeaths[] = [];
  for (const year of financialYearsOf(whole, setup.farm)) {
    const range = { from: laterDay(year.from, whole.from), to: earlierDay(year.to, whole.to) };
    const bySpecies = new Map<string, YearOfDeaths>();
    const tallyOf = (stockTypeId: string): YearOfDeaths | undefined => {
      const stockType = setup.stockType(stockTypeId);
      if (!isOwnStock(stockType)) return undefined;
      const species = speciesKey(stockType);
      if (!bySpecies.has(species)) {
        bySpecies.set(species, {
          year: yearName(year),
          range,
          stockTypeId,
          carried: 0,
          died: 0,
          causes: new Map(),
        });
      }
      return bySpecies.get(species);
    };
    const carry = (stock: { stockTypeId: string; quantityMilli: number }): void => {
      const tally = tallyOf(stock.stockTypeId);
      if (tally) tally.carried += stock.quantityMilli / ONE_MILLI;
    };
    const add = (record: StockRecord): void => {
      if (KINDS[record.kind].effect === 'in') carry(record);
      const tally = record.kind === 'death' ? tallyOf(record.stockTypeId) : undefined;
      if (!tally) return;
      const { cause = '', quantityMilli } = record;
      const ofCause = tally.causes.get(nameKey(cause)) ?? { cause, head: 0 };
      tally.causes.set(nameKey(cause), ofCause);
      ofCause.head += quantityMilli / ONE_MILLI;
      tally.died += quantityMilli / ONE_MILLI;
    };

    (await ledgerAsAt(source, addDays(range.from, -1))).holdings().forEach(carry);
    await forEachRecord(source, range, add, COUNTED_KINDS);
    years.push(...[...bySpecies.values()].filter(({ died }) => died > 0));
  }
  return years;
}
