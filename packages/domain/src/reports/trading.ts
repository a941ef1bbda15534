import { forEachRecord, type LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import { compareNames, type Setup } from '../model/setup';
import { groupBySpecies } from '../species/species';
import { type DayRange, laterDay, monthsOf, startOfMonth } from '../values/day';
import { groupBy } from '../values/group-by';
import { MapOf } from '../values/map-of';
import { inStockOrder } from './replay-range';
import { type TradeFigures, TradeTally } from './trade-tally';

export type TradeKind = 'sale' | 'purchase';

/** Quantity and weights are of livestock alone, and there are averages only if it is of one species. */
export interface MixedTrades extends TradeFigures {
  bySpecies: (TradeFigures & { key: string; name: string })[];
}

export interface Trades {
  byStockType: (TradeFigures & { stockTypeId: string })[];
  /** In name order, then the trades with no contact. */
  byContact: (MixedTrades & { contactId?: string })[];
  total: MixedTrades;
}

export interface TradingMonth {
  /** The part of the month that is inside the report's range. */
  range: DayRange;
  netCents: Record<TradeKind, number>;
}

export interface TradingReport extends Record<TradeKind, Trades> {
  months: TradingMonth[];
}

/** By stock type and then contact, so that each record is added up once. */
type Tallies = MapOf<string, MapOf<string | undefined, TradeTally>>;

const newTally = (): TradeTally => new TradeTally();

interface Part {
  stockTypeId: string;
  contactId?: string;
  tally: TradeTally;
}

function withoutAverages({ live, carcass, ...figures }: TradeFigures): TradeFigures {
  return {
    ...figures,
    perHeadCents: undefined,
    yieldE4: undefined,
    live: live && { weight: live.weight },
    carcass: carcass && { weight: carcass.weight },
  };
}

function addUp(parts: readonly Part[], setup: Setup): MixedTrades {
  const unit = setup.farm.weightUnit;
  const groups = groupBySpecies(parts, ({ stockTypeId }) => setup.stockType(stockTypeId));
  const all = newTally();
  const bySpecies = groups.map(({ key, name, livestock, items }) => {
    const [sum, add] = [newTally(), livestock ? 'addTally' : 'addMoney'] as const;
    for (const { tally } of items) sum[add](tally);
    all.addTally(sum);
    return { key, name, ...sum.figures(unit) };
  });
  const mixed = groups.filter(({ livestock }) => livestock).length > 1;
  return { ...(mixed ? withoutAverages(all.figures(unit)) : all.figures(unit)), bySpecies };
}

function summarise(tallies: Tallies, setup: Setup): Trades {
  const parts = [...tallies.made].flatMap(([stockTypeId, contacts]) =>
    [...contacts.made].map(([contactId, tally]) => ({ stockTypeId, contactId, tally })),
  );
  const ofType = new MapOf<string, TradeTally>(newTally);
  for (const { stockTypeId, tally } of parts) ofType.at(stockTypeId).addTally(tally);

  const unit = setup.farm.weightUnit;
  const nameOf = (contactId?: string): string => setup.contact(contactId)?.name ?? '';
  return {
    byStockType: inStockOrder(
      [...ofType.made].map(([stockTypeId, tally]) => ({ stockTypeId, ...tally.figures(unit) })),
      setup,
    ),
    byContact: [...groupBy(parts, ({ contactId }) => contactId)]
      .sort(([a], [b]) => Number(!a) - Number(!b) || compareNames(nameOf(a), nameOf(b)))
      .map(([contactId, theirs]) => ({ contactId, ...addUp(theirs, setup) })),
    total: addUp(parts, setup),
  };
}

export async function tradingReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<TradingReport> {
  const newTallies = (): Tallies => new MapOf(() => new MapOf(newTally));
  const tallies = { sale: newTallies(), purchase: newTallies() };
  const monthlyNet = new MapOf<string, TradingMonth['netCents']>(() => ({ sale: 0, purchase: 0 }));

  const add = (record: StockRecord): void => {
    if (record.kind !== 'sale' && record.kind !== 'purchase') return;
    const netCents = tallies[record.kind].at(record.stockTypeId).at(record.contactId).add(record);
    monthlyNet.at(startOfMonth(record.date))[record.kind] += netCents;
  };
  await forEachRecord(source, range, add, ['sale', 'purchase']);

  const firstMonth = startOfMonth((await source.span())?.from ?? range.to);
  return {
    sale: summarise(tallies.sale, setup),
    purchase: summarise(tallies.purchase, setup),
    months: monthsOf({ from: laterDay(range.from, firstMonth), to: range.to }).map((month) => ({
      range: month,
      netCents: monthlyNet.at(startOfMonth(month.from)),
    })),
  };
}
