import type { LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import type { FeeAmount } from '../pricing/price';
import { isTrade } from '../records/kinds';
import { groupBySpecies } from '../species/species';
import {
  isValuation,
  less,
  sumIfKnown,
  type Valuation,
  valuesAsAt,
  worthCents,
} from '../value/values';
import { addDays, type Day, type DayRange } from '../values/day';
import { sumOf } from '../values/decimal';
import { MapOf } from '../values/map-of';
import { type ReconciliationOfType, reconciliationReport } from './reconciliation';
import { TradeTally } from './trade-tally';

/** In cents. One is absent where any of the stock that it rests on has no value. */
const AMOUNTS = [
  'opening',
  'purchases',
  'sales',
  'rations',
  'closing',
  'fromValues',
  'fromNumbers',
  'grossProfit',
] as const;

export type Amounts = Partial<Record<(typeof AMOUNTS)[number], number>>;

export interface AccountOfType extends ReconciliationOfType {
  closingValueE4: number | undefined;
  cents: Amounts;
}

export interface AccountOfSpecies {
  species: string;
  name: string;
  types: AccountOfType[];
  cents: Amounts;
  /** Of its sales and purchases together. */
  fees: FeeAmount[];
  /** How many trades still wait for a price. */
  unpriced: Record<'sale' | 'purchase', number>;
}

export interface TradingAccount {
  species: AccountOfSpecies[];
  /** Of all the farm's own stock, supplies too. */
  reconciliation: ReconciliationOfType[];
}

interface Happenings {
  sale: TradeTally;
  purchase: TradeTally;
  openings: Pick<StockRecord, 'date' | 'quantityMilli'>[];
  /** The latest first, back to the one in force as the range began. */
  valuations: Valuation[];
}

export function addAmounts(parts: readonly { cents: Amounts }[]): Amounts {
  return Object.fromEntries(
    AMOUNTS.map((key) => [key, sumIfKnown(parts.map(({ cents }) => cents[key]))]),
  );
}

function accountOf(
  type: ReconciliationOfType,
  happened: Happenings,
  { farm }: Setup,
): AccountOfType {
  const { valuations, openings } = happened;
  const valueOn = (day: Day): number | undefined =>
    valuations.find(({ date }) => date <= day)?.valueE4;
  const closingValueE4 = valuations[0]?.valueE4;
  const opening = sumIfKnown(
    openings.map((each) => worthCents(each.quantityMilli, valueOn(each.date))),
  );
  const closing = worthCents(type.milli.closing, closingValueE4);
  const rations = worthCents(type.milli.used, closingValueE4);
  const revalued = worthCents(type.milli.opening, closingValueE4);
  const sales = happened.sale.figures(farm.weightUnit).grossCents;
  const purchases = happened.purchase.figures(farm.weightUnit).grossCents;
  const cents = {
    opening,
    purchases,
    sales,
    rations,
    closing,
    fromValues: sumIfKnown([revalued, less(opening)]),
    fromNumbers: sumIfKnown([closing, less(revalued)]),
    grossProfit: sumIfKnown([sales, rations, closing, less(opening), less(purchases)]),
  };
  return { ...type, closingValueE4, cents };
}

export async function tradingAccount(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<TradingAccount> {
  const happened = new MapOf<string, Happenings>(() => ({
    sale: new TradeTally(),
    purchase: new TradeTally(),
    openings: [],
    valuations: [],
  }));
  const dayBefore = addDays(range.from, -1);
  for (const [stockTypeId, valuation] of await valuesAsAt(source, dayBefore)) {
    happened.at(stockTypeId).valuations.push(valuation);
  }
  const reconciliation = await reconciliationReport(source, range, setup, {
    kinds: ['sale', 'purchase', 'opening', 'valuation'],
    visit(record) {
      if (isTrade(record.kind)) happened.at(record.stockTypeId)[record.kind].add(record);
      else if (record.kind === 'opening') happened.at(record.stockTypeId).openings.push(record);
      else if (isValuation(record)) happened.at(record.stockTypeId).valuations.unshift(record);
    },
  });
  for (const { stockTypeId, broughtForwardMilli } of reconciliation) {
    happened.at(stockTypeId).openings.push({ date: dayBefore, quantityMilli: broughtForwardMilli });
  }

  const species = groupBySpecies(reconciliation, ({ stockTypeId }) => setup.stockType(stockTypeId))
    .filter(({ livestock }) => livestock)
    .map(({ key, name, items }): AccountOfSpecies => {
      const tallies = items.map(({ stockTypeId }) => happened.at(stockTypeId));
      const types = items.map((type) => accountOf(type, happened.at(type.stockTypeId), setup));
      const trades = new TradeTally();
      for (const tally of tallies.flatMap(({ sale, purchase }) => [sale, purchase]))
        trades.addMoney(tally);
      const unpriced = (kind: 'sale' | 'purchase'): number =>
        sumOf(tallies, (each) => each[kind].figures(setup.farm.weightUnit).unpriced);
      return {
        species: key,
        name,
        types,
        cents: addAmounts(types),
        fees: trades.figures(setup.farm.weightUnit).fees,
        unpriced: { sale: unpriced('sale'), purchase: unpriced('purchase') },
      };
    });
  return { species, reconciliation };
}

/** The stock types that lack the value which the range opens, or closes, at. */
export function unvaluedAt(end: 'opening' | 'closing', { species }: TradingAccount): string[] {
  return species
    .flatMap(({ types }) => types)
    .filter(
      ({ cents }) => cents[end] === undefined || (end === 'closing' && cents.rations === undefined),
    )
    .map(({ stockTypeId }) => stockTypeId);
}
