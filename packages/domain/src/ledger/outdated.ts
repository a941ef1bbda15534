import type { StockRecord } from '../model/record';
import type { Row } from '../model/row';
import { RECORDS, type TableName } from '../model/tables';
import { type Day, earlierDay } from '../values/day';
import type { RecordChange } from './record-change';
import { changesLedger } from './placement';

/** What a set of changes outdates: every checkpoint after `from`. */
export class Outdated {
  from: Day | undefined;
  /** The records that changed the ledger, as they were and as they are. */
  readonly versions: StockRecord[] = [];

  note(table: TableName, changes: readonly { before?: Row; after: Row }[]): void {
    for (const { before, after } of table === RECORDS ? (changes as RecordChange[]) : []) {
      if (!changesLedger(before, after)) continue;
      for (const version of before ? [before, after] : [after]) {
        this.versions.push(version);
        this.from = earlierDay(this.from ?? version.date, version.date);
      }
    }
  }
}
