import type { Day } from '../values/day';
import { collectInSteps, type OnProgress } from '../values/steps';
import { compacted } from '../values/without-undefined';
import { runsNewestFirst } from './import-order';
import type { ImportedRow } from './imported-row';
import { NamesInFile } from './names-in-file';

/** A row, or the index by which it is read again. */
type Entry = ImportedRow | number;

function bearsOnOthers({ animals, docket, setup, fields }: ImportedRow): boolean {
  return Boolean(animals ?? docket ?? setup ?? fields.kind === 'opening');
}

/**
 * A file's rows. A phone has no room for those of a long file beside their records, so it keeps
 * what is so of them all, and reads a row that stands alone from its sheet again.
 */
export class RowList {
  readonly names = new NamesInFile();
  readonly countOn = new Map<Day, number>();
  /** Those that other rows depend on, or that later rows add to. */
  readonly kept: ImportedRow[] = [];
  private readonly entries: Entry[] = [];
  private readonly datesInTurn: Day[] = [];

  constructor(
    private readonly readAgain: (index: number) => ImportedRow,
    private readonly hasRoomForAll = false,
  ) {}

  /** Gives the row as it is kept. */
  add(read: ImportedRow, index: number): ImportedRow {
    const row = bearsOnOthers(read) ? compacted(read) : read;
    if (row !== read) this.kept.push(row);
    this.entries.push(row !== read || this.hasRoomForAll ? row : index);
    this.names.note(row);
    const { date } = row.fields;
    this.countOn.set(date, (this.countOn.get(date) ?? 0) + 1);
    if (date !== this.datesInTurn.at(-1)) this.datesInTurn.push(date);
    return row;
  }

  /** Turns a list that is in the file's order, if the file runs newest first. */
  oldestFirst<Item>(items: readonly Item[]): readonly Item[] {
    return runsNewestFirst(this.datesInTurn) ? [...items].reverse() : items;
  }

  /** Oldest first, without the results that are undefined. */
  collect<Result>(
    map: (row: ImportedRow) => Result | undefined,
    onProgress?: OnProgress,
  ): Promise<Result[]> {
    return collectInSteps(
      this.oldestFirst(this.entries),
      (entry) => map(this.at(entry)),
      onProgress,
    );
  }

  /** Whether a record starts in that row of the file. It reads all that come before. */
  has(row: number): boolean {
    const reached = this.entries.find((entry) =>
      typeof entry === 'number' ? this.at(entry).row >= row : entry.row === row,
    );
    return reached !== undefined && this.at(reached).row === row;
  }

  private at(entry: Entry): ImportedRow {
    return typeof entry === 'number' ? this.readAgain(entry) : entry;
  }
}
