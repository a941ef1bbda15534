import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import { changesLedger, destinationOf } from '@stockbook/domain/ledger/entry';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Row } from '@stockbook/domain/model/row';
import { RECORDS, type TableName } from '@stockbook/domain/model/tables';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type Day, earlierDay, startOfMonth } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { readLedgerMonth } from './checkpoints';
import { countEntriesFrom, readFirstTreatmentOf } from './entries';
import { readHolding, writeHoldings } from './holdings';
import { rebuildLedger } from './rebuild';

export interface RowChange<Changed extends Row> {
  before?: Changed;
  after: Changed;
}

/** Collects what one transaction does to the entries, then does the least that it calls for. */
export class LedgerUpkeep {
  private from: Day | undefined;
  private readonly recordIds: string[] = [];
  private readonly stockTypeIds = new Set<string>();
  private treatmentsChanged = false;
  private lastRecordChange: RowChange<StockRecord> | undefined;

  constructor(private readonly farm: FarmCopy) {}

  note(table: TableName, changes: readonly RowChange<Row>[]): void {
    for (const change of changes) {
      if (table === RECORDS) this.noteRecord(change as RowChange<StockRecord>);
      if (table !== 'attachments') continue;
      const { before, after } = change as RowChange<Attachment>;
      this.noteTreatment(before?.health?.date);
      this.noteTreatment(after.health?.date);
    }
  }

  /** Gives the balances that changed, or 'all' when it does not know which. */
  async settle(): Promise<Balance[] | 'all'> {
    if (!this.from) return [];
    // A treatment covers what its record covers, so it changes when the record does.
    this.noteTreatment(await readFirstTreatmentOf(this.farm, this.recordIds));

    const only = this.recordIds.length === 1 ? this.lastRecordChange : undefined;
    if (only && !only.before && !this.treatmentsChanged && (await this.endsLedger(only.after))) {
      return this.append(only.after);
    }
    const changedTypeIds = this.treatmentsChanged ? undefined : this.stockTypeIds;
    await rebuildLedger(this.farm, { from: this.from, changedTypeIds });
    return 'all';
  }

  private noteRecord(change: RowChange<StockRecord>): void {
    if (!changesLedger(change.before, change.after)) return;
    this.recordIds.push(change.after.id);
    this.lastRecordChange = change;
    for (const version of [change.before, change.after]) {
      if (!version) continue;
      this.noteDay(version.date);
      this.stockTypeIds.add(version.stockTypeId).add(destinationOf(version).stockTypeId);
    }
  }

  private noteTreatment(day: Day | undefined): void {
    if (!day) return;
    this.noteDay(day);
    this.treatmentsChanged = true;
  }

  private noteDay(day: Day): void {
    this.from = earlierDay(this.from ?? day, day);
  }

  private async endsLedger(record: StockRecord): Promise<boolean> {
    if (record.deletedAt) return false;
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
    ledger.apply(record);
    const changed = places.map((place) => ledger.holding(place));
    await writeHoldings(this.farm, changed);
    return changed.map(balanceOf);
  }
}
