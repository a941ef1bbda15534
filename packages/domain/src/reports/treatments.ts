import { clearDayOf, type Place } from '../ledger/placement';
import type { LedgerSource } from '../ledger/source';
import type { TreatedStock, WithheldMark } from '../ledger/summary';
import type { StockRecord } from '../model/record';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { type Day, type DayRange, laterDay } from '../values/day';
import { ONE_MILLI, sumOf } from '../values/decimal';
import { type RecordVisitor, summariseRange } from './summarise-range';

export interface RegisterEntry extends StockRecord {
  /** The livestock that it meant, at its place in the day's order. It may have been of only some of them. */
  treated: TreatedStock[];
}

/** A sale or home kill from among withheld stock. */
export interface MarkedSale extends StockRecord, WithheldMark {}

/** Each list is oldest first. */
export interface Register {
  treatments: RegisterEntry[];
  sales: MarkedSale[];
}

export async function treatmentRegister(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<Register> {
  const register: Register = { treatments: [], sales: [] };
  const isAlive = ({ stockTypeId }: Place): boolean => isLivestock(setup.stockType(stockTypeId));
  const visitor: RecordVisitor = {
    kinds: ['treatment', 'sale', 'used'],
    visit(record, summary) {
      const mark = summary.marks[record.id];
      if (mark && isAlive(record)) register.sales.push({ ...record, ...mark });
      if (record.kind !== 'treatment') return;
      const treated = summary.treated[record.id]?.filter(isAlive) ?? [];
      register.treatments.push({ ...record, treated });
    },
  };
  await summariseRange(source, range, { visitor });
  return register;
}

/** No sale after this day is marked on account of the treatment. */
export function lastMarkedDay(treatment: StockRecord): Day {
  return laterDay(
    clearDayOf(treatment) ?? treatment.date,
    clearDayOf(treatment, 'esi') ?? treatment.date,
  );
}

function listOf(names: string[]): string | undefined {
  return [...new Set(names)].sort(compareNames).join(', ') || undefined;
}

/** A treatment that found no stock on hand still says what it was meant for. */
export function describeTreated(
  { treated, everywhere, stockTypeId, locationId, quantityMilli }: RegisterEntry,
  setup: Setup,
): { stock: string; location: string; head: number } {
  const meantPlace = everywhere ? 'Everywhere' : setup.locationName(locationId);
  return {
    stock:
      listOf(treated.map((at) => setup.stockTypeName(at.stockTypeId))) ??
      setup.stockTypeName(stockTypeId),
    location: listOf(treated.map((at) => setup.locationName(at.locationId))) ?? meantPlace,
    head: quantityMilli / ONE_MILLI || sumOf(treated, (at) => at.head),
  };
}

/** The answer that the sale was given, or that it has none since the treatment was entered later. */
export function describeMark({ stayed, period, treatedOnes, kind }: MarkedSale): string {
  if (stayed) return 'The treated ones stayed';
  if (period === 'esi') return 'Not for export';
  if (treatedOnes === 'went') return 'The treated ones went';
  if (treatedOnes === 'anyway') return kind === 'sale' ? 'Sold anyway' : 'Killed anyway';
  return 'Inside a withholding period';
}
