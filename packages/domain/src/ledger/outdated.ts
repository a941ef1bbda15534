import type { Attachment } from '../model/attachment';
import type { Row } from '../model/row';
import { RECORDS, type TableName } from '../model/tables';
import { type Day, earlierDay } from '../values/day';
import type { RecordChange } from './record-change';
import { changesLedger } from './entry';

/** What a set of changes outdates: every checkpoint after `from`. */
export class Outdated {
  from: Day | undefined;
  readonly records: RecordChange[] = [];
  treatments = false;

  note(table: TableName, changes: readonly { before?: Row; after: Row }[]): void {
    for (const change of table === RECORDS ? (changes as RecordChange[]) : []) {
      if (!changesLedger(change.before, change.after)) continue;
      this.records.push(change);
      for (const version of [change.before, change.after]) this.noteDay(version?.date);
    }
    for (const { before, after } of table === 'attachments' ? changes : []) {
      for (const each of [before, after])
        this.noteTreatment((each as Attachment | undefined)?.health?.date);
    }
  }

  noteTreatment(day: Day | undefined): void {
    this.noteDay(day);
    if (day) this.treatments = true;
  }

  private noteDay(day: Day | undefined): void {
    if (day) this.from = earlierDay(this.from ?? day, day);
  }
}
