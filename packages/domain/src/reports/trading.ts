import { forEachEntry, type LedgerSource } from '../ledger/source';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { type DayRange, laterDay, monthsOf, startOfMonth } from '../values/day';
import { MapOf } from '../values/map-of';
import { inStockOrder } from './replay-range';
import { type TradeFigures, TradeTally } from './trade-tally';

export type TradeKind = 'sale' | 'purchase';

/** For a contact and in the total, the quantity, weights and averages are of livestock alone. */
export interface Trades {
  byStockType: (TradeFigures & { stockTypeId: string })[];
  /** In name order, then the trades with no contact. */
  byContact: (TradeFigures & { contactId?: string })[];
  total: TradeFigures;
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

function summarise(tallies: Tallies, setup: Setup): Trades {
  const ofType = new MapOf<string, TradeTally>(newTally);
  const ofContact = new MapOf<string | undefined, TradeTally>(newTally);
  const total = newTally();
  for (const [stockTypeId, contacts] of tallies.made) {
    const add = isLivestock(setup.stockType(stockTypeId)) ? 'addTally' : 'addMoney';
    for (const [contactId, tally] of contacts.made) {
      ofType.at(stockTypeId).addTally(tally);
      ofContact.at(contactId)[add](tally);
      total[add](tally);
    }
  }

  const unit = setup.farm.weightUnit;
  const nameOf = (contactId?: string): string => setup.contact(contactId)?.name ?? '';
  return {
    byStockType: inStockOrder(
      [...ofType.made].map(([stockTypeId, tally]) => ({ stockTypeId, ...tally.figures(unit) })),
      setup,
    ),
    byContact: [...ofContact.made]
      .sort(([a], [b]) => Number(!a) - Number(!b) || compareNames(nameOf(a), nameOf(b)))
      .map(([contactId, tally]) => ({ contactId, ...tally.figures(unit) })),
    total: total.figures(unit),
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

  await forEachEntry(source, range, (entry) => {
    if (entry.kind !== 'sale' && entry.kind !== 'purchase') return;
    const netCents = tallies[entry.kind].at(entry.stockTypeId).at(entry.contactId).add(entry);
    monthlyNet.at(startOfMonth(entry.date))[entry.kind] += netCents;
  });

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
