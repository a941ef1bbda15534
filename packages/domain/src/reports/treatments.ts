import type { Treatment } from '../ledger/entry';
import type { LedgerSource } from '../ledger/source';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import type { DayRange } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { replayRange } from './replay-range';

export interface TreatedStock {
  stockTypeId: string;
  locationId?: string;
  head: number;
}

export interface RegisterEntry extends Treatment {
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
