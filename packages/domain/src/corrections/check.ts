import { type RecordChange, replacing } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import { entryProblems, shapeProblems } from '../records/check-record';
import { nameRecord } from '../records/name-record';
import { type Problem, refuse } from '../values/refusal';
import { type OnProgress, stageOf } from '../values/steps';
import type { Book, RecordPatch } from './book';
import { type Comparison, compareLedgers, versionsOf } from './compare';
import { whyLocked } from './guards';
import { type Asking, type Choice, type Question, Unanswered } from './question';

/** Changes to records, entered or stored. A patch with no record makes a new one. */
export type Mend = readonly { record?: StockRecord; patch: RecordPatch }[];

export interface Offer extends Choice {
  mend?: Mend;
}

interface FileRow {
  row: number;
  /** An exported record's figures were questioned when they were first typed. */
  exportedId?: string;
  /** The farm that it was exported from kept it, though it took more than there was. */
  leftShortfall?: boolean;
}

export interface CheckOptions extends Asking {
  /** For an import, the row of each change. */
  rows?: readonly FileRow[];
  /** The user wants to be asked again which came first. */
  reorder?: true;
  onProgress?: OnProgress;
}

/** One save under examination: what was entered, with the mends that have been chosen so far. */
export class Check {
  /** What was entered comes first, in its own order. */
  changes: readonly RecordChange[];
  private linesById: Map<string, number> | undefined;
  private readonly raised = new Set<string>();
  private watched: readonly StockRecord[] = [];
  private comparison: Promise<Comparison> | undefined;

  constructor(
    readonly book: Book,
    private readonly asEntered: readonly RecordChange[],
    readonly options: CheckOptions,
  ) {
    this.changes = asEntered;
  }

  entered(): readonly RecordChange[] {
    const { changes, asEntered } = this;
    return changes.length > asEntered.length ? changes.slice(0, asEntered.length) : changes;
  }

  /** What was entered, if that is one record from a form. */
  only(): RecordChange | undefined {
    return this.asEntered.length === 1 && !this.options.rows ? this.changes[0] : undefined;
  }

  lineOf({ id }: Pick<StockRecord, 'id'>): number | undefined {
    // A long file with nothing amiss never needs this.
    this.linesById ??= new Map(this.asEntered.map(({ after }, line) => [after.id, line]));
    return this.linesById.get(id);
  }

  rowOf(record: Pick<StockRecord, 'id'>): FileRow | undefined {
    return this.options.rows?.[this.lineOf(record) ?? -1];
  }

  isEntered(record: StockRecord): boolean {
    return this.lineOf(record) !== undefined;
  }

  /** True the first time that a topic comes up for a record, so that it is asked about once. */
  raise(topic: string, { id }: Pick<StockRecord, 'id'>): boolean {
    const known = this.raised.size;
    return this.raised.add(`${topic} ${id}`).size > known;
  }

  name(record: StockRecord): string {
    return nameRecord(record, this.book.setup, this.book.format);
  }

  /** The ledger with and without the save, or with a further mend on trial. */
  compare(mend: Mend = []): Promise<Comparison> {
    const run = async (changes: readonly RecordChange[]): Promise<Comparison> =>
      compareLedgers(
        await this.book.history((await versionsOf(changes)).concat(this.watched)),
        changes,
        this.book.setup,
        stageOf(this.options.onProgress, 0.4, 1),
      );
    return mend.length > 0 ? run(this.mended(mend)) : (this.comparison ??= run(this.changes));
  }

  /** Comparisons then reach back to these stored records, though no change comes before them. */
  watch(records: readonly StockRecord[]): void {
    const added = records.filter(({ id }) => !this.watched.some((each) => each.id === id));
    this.watched = this.watched.concat(added);
    if (added.length > 0) this.comparison = undefined;
  }

  /** Whether there would be stock enough for every record. */
  async fits(mend: Mend): Promise<boolean> {
    return (await this.compare(mend)).shortages.length === 0;
  }

  /** The choice that changes nothing. */
  anyway(detail?: string): Offer {
    const deleting = this.entered().some(({ after }) => after.deletedAt);
    const verb = deleting ? 'Delete' : this.options.rows ? 'Import' : 'Save';
    return { value: 'keep', label: `${verb} anyway`, detail, goesAhead: true };
  }

  /** Applies the chosen offer's mend and gives its value, or throws `Unanswered`. */
  ask(words: Omit<Question, 'choices'>, offers: readonly (Offer | false | undefined)[]): string {
    const options = offers
      .filter((offer) => !!offer)
      .map(({ mend = [], ...choice }) => ({
        mend,
        choice: { ...choice, blocked: this.whyBlocked(mend) },
      }));
    const notes = words.notes.map((note) => ({
      ...note,
      row: this.rowOf({ id: note.recordId })?.row,
    }));
    const question = { ...words, notes, choices: options.map(({ choice }) => choice) };
    const value = this.options.answer?.(question);
    const chosen = options.find(({ choice }) => choice.value === value);
    if (!chosen) throw new Unanswered(question);
    if (chosen.choice.blocked) refuse('', chosen.choice.blocked);
    this.apply(chosen.mend);
    return chosen.choice.value;
  }

  apply(mend: Mend): void {
    if (mend.length === 0) return;
    this.changes = this.mended(mend);
    this.comparison = undefined;
  }

  /** What is wrong with a version in itself. */
  problemsOf(change: RecordChange): Problem[] {
    const { setup, format, today } = this.book;
    const { before, after } = change;
    const message = whyLocked(change, setup, format);
    if (message) return [{ field: '', message }];
    if (after.deletedAt) return [];
    // Another device's clock may be ahead of this one's, and its records can still be corrected.
    const latestDay = after.date === before?.date ? after.date : today;
    return [...entryProblems(after, setup, latestDay), ...shapeProblems(after)];
  }

  private whyBlocked(mend: Mend): string | undefined {
    if (mend.every(({ record }) => record && this.isEntered(record))) return undefined;
    for (const change of this.mended(mend).slice(this.asEntered.length)) {
      const [problem] = this.problemsOf(change);
      if (problem)
        return `It would change the ${this.name(change.before ?? change.after)}. ${problem.message}`;
    }
    return undefined;
  }

  private mended(mend: Mend): RecordChange[] {
    const byId = new Map(this.changes.map((change) => [change.after.id, change]));
    for (const { record, patch } of mend) {
      const change = record && (byId.get(record.id) ?? { before: record, after: record });
      const fields = { ...replacing(change?.before, change?.after), ...patch };
      const after = this.book.version(change?.before, fields, record?.id);
      byId.set(after.id, { ...change, after });
    }
    return [...byId.values()];
  }
}
