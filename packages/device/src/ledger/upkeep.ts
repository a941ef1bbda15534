import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import { destinationOf } from '@stockbook/domain/ledger/entry';
import { type Finding, findingsObserver } from '@stockbook/domain/ledger/findings';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { Outdated } from '@stockbook/domain/ledger/outdated';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Row } from '@stockbook/domain/model/row';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { KINDS } from '@stockbook/domain/records/kinds';
import { startOfMonth } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { readLedgerMonth } from './checkpoints';
import { countEntriesFrom, readFirstTreatmentOf } from './entries';
import { writeFindings } from './findings';
import { readHolding, writeHoldings } from './holdings';
import { rebuildLedger } from './rebuild';

export interface RowChange<Changed extends Row> {
  before?: Changed;
  after: Changed;
}

/** Collects what one transaction does to the entries, then does the least that it calls for. */
export class LedgerUpkeep extends Outdated {
  constructor(private readonly farm: FarmCopy) {
    super();
  }

  /** Gives the balances that changed, or 'all' when it does not know which. */
  async settle(): Promise<Balance[] | 'all'> {
    if (!this.from) return [];
    // A treatment covers what its record covers, so it changes when the record does.
    const recordIds = this.records.map(({ after }) => after.id);
    this.noteTreatment(await readFirstTreatmentOf(this.farm, recordIds));

    const versions = this.records.flatMap(({ before, after }) =>
      before ? [before, after] : after,
    );
    const only = versions.length === 1 && !this.treatments ? versions[0] : undefined;
    if (only && (await this.endsLedger(only))) return this.append(only);
    const typeIds = versions.flatMap((each) => [each.stockTypeId, destinationOf(each).stockTypeId]);
    const changedTypeIds = this.treatments || typeIds.includes(ALL_LIVESTOCK) ? undefined : typeIds;
    await rebuildLedger(this.farm, { from: this.from, changedTypeIds });
    return 'all';
  }

  private async endsLedger(record: StockRecord): Promise<boolean> {
    if (record.deletedAt ?? record.everywhere ?? record.stockTypeId === ALL_LIVESTOCK) return false;
    const inLastMonth = startOfMonth(record.date) === (await readLedgerMonth(this.farm));
    return inLastMonth && (await countEntriesFrom(this.farm, record)) === 1;
  }

  /** The everyday save, which touches only the record's own one or two holdings. */
  private async append(record: StockRecord): Promise<Balance[]> {
    const places =
      KINDS[record.kind].effect === 'move' ? [record, destinationOf(record)] : [record];
    const held: Holding[] = [];
    for (const place of places) held.push(...(await readHolding(this.farm, place)));
    const ledger = new Ledger(held);
    const findings: Finding[] = [];
    ledger.apply(record, findingsObserver(findings));
    await writeFindings(this.farm, findings);
    const changed = places.map((place) => ledger.holding(place));
    await writeHoldings(this.farm, changed);
    return changed.map(balanceOf);
  }
}
