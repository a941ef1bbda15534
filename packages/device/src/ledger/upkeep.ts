import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import type { Aftermath } from '@stockbook/domain/ledger/differences';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { Outdated } from '@stockbook/domain/ledger/outdated';
import { watchTrail } from '@stockbook/domain/ledger/trail';
import type { Row } from '@stockbook/domain/model/row';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { startOfMonth } from '@stockbook/domain/values/day';
import type { OnProgress } from '@stockbook/domain/values/steps';
import type { FarmCopy } from '../store/farm-copy';
import { readLedgerMonth } from './checkpoints';
import { correctLedger } from './correct';
import { countRecordsFrom } from './read-records';
import { readHoldingsFor, writeHoldings } from './holdings';
import { writeTrail } from './trail';

export interface RowChange<Changed extends Row> {
  before?: Changed;
  after: Changed;
}

/** Past this, replaying the month is quicker than reading each one's holdings. */
const MOST_APPENDED = 50;

/** Collects what one transaction does to the records, then does the least that it calls for. */
export class LedgerUpkeep extends Outdated {
  /** Told how far the derived stock has got, which after a large change takes a while. */
  onProgress: OnProgress | undefined;
  /** As the check of these changes found it. */
  aftermath: Aftermath | undefined;

  constructor(private readonly farm: FarmCopy) {
    super();
  }

  /** Gives the balances that changed, or 'all' when it does not know which. */
  async settle(): Promise<Balance[] | 'all'> {
    if (!this.from) return [];
    if (await this.endsLedger()) return this.append();
    await correctLedger(this.farm, this.from, this);
    return 'all';
  }

  /** Whether they are all new, at places that they name, and come after every other record. */
  private async endsLedger(): Promise<boolean> {
    const { farm, versions } = this;
    const { length } = versions;
    const [first] = length <= MOST_APPENDED ? versions.sort(comparePositions) : [];
    if (!first || new Set(versions.map(({ id }) => id)).size < length) return false;
    if (
      versions.some(
        (each) => each.deletedAt || each.everywhere || each.stockTypeId === ALL_LIVESTOCK,
      )
    )
      return false;
    const month = await readLedgerMonth(farm);
    if (versions.some(({ date }) => startOfMonth(date) !== month)) return false;
    return (await countRecordsFrom(farm, first, length + 1)) === length;
  }

  /** The everyday save, which touches only its own few holdings. */
  private async append(): Promise<Balance[]> {
    const { places, holdings } = await readHoldingsFor(this.farm, this.versions);
    const ledger = new Ledger(holdings);
    const { observer, take } = watchTrail();
    for (const record of this.versions) ledger.apply(record, observer);
    await writeTrail(this.farm, take());
    const changed = places.map((place) => ledger.holding(place));
    await writeHoldings(this.farm, changed);
    return changed.map(balanceOf);
  }
}
