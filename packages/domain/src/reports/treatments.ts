import type { LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import type { DayRange } from '../values/day';
import { ONE_MILLI, sumOf } from '../values/decimal';
import { replayRange } from './replay-range';

export interface TreatedStock {
  stockTypeId: string;
  locationId?: string;
  head: number;
}

export interface RegisterEntry extends StockRecord {
  /** The livestock that it covered at its place in the day's order. */
  treated: TreatedStock[];
}

/** Every health entry of the range, oldest first. */
export async function treatmentRegister(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<RegisterEntry[]> {
  const register: RegisterEntry[] = [];
  let treated: TreatedStock[] = [];
  await replayRange(source, range, {
    treated(_treatment, { stockTypeId, locationId, quantityMilli }) {
      if (quantityMilli <= 0 || !isLivestock(setup.stockType(stockTypeId))) return;
      treated.push({ stockTypeId, locationId, head: quantityMilli / ONE_MILLI });
    },
    applied(entry) {
      if (entry.kind !== 'treatment') return;
      register.push({ ...entry, treated });
      treated = [];
    },
  });
  return register;
}

function listOf(names: string[]): string | undefined {
  return [...new Set(names)].sort(compareNames).join(', ') || undefined;
}

/** An entry that found no stock on hand still says what it was meant for. */
export function describeTreated(
  { treated, everywhere, stockTypeId, locationId }: RegisterEntry,
  setup: Setup,
): { stock: string; location: string; head: number } {
  const meantStock = setup.stockTypeName(stockTypeId);
  const meantPlace = everywhere ? 'Everywhere' : setup.locationName(locationId);
  return {
    stock: listOf(treated.map((at) => setup.stockTypeName(at.stockTypeId))) ?? meantStock,
    location: listOf(treated.map((at) => setup.locationName(at.locationId))) ?? meantPlace,
    head: sumOf(treated, (at) => at.head),
  };
}
