import type { Answers, FileQuestion } from '@stockbook/domain/import/file-question';
import type { Day } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import { forEachInSteps } from '@stockbook/domain/values/steps';
import { type DateOrder, dateReadings } from '../sheet/dates';
import {
  DECIMAL_MARKS,
  type DecimalMark,
  type NumberReadings,
  numberReadings,
} from '../sheet/numbers';
import { TwoWays } from '../sheet/two-ways';
import { DATE_FIELDS, NUMBER_FIELDS } from './fields';
import { answerKey } from './questions';
import type { Column, Table, TableRow } from './table';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

function holdsNumbers({ field, custom }: Column): boolean {
  return custom?.type === 'number' || NUMBER_FIELDS.some((each) => each === field);
}

/** The date order and the decimal mark that a file uses. */
export class Notation {
  readonly dates: TwoWays<DateOrder, Day>;
  readonly numbers: TwoWays<DecimalMark, number, NumberReadings>;
  private readonly dateColumns: Column[];
  private readonly numberColumns: Column[];

  static async of(table: Table, columns: readonly Column[], answers: Answers): Promise<Notation> {
    // Commas between cells and none in any number: the file was saved where the mark is a point.
    let plain = table.sheet.separator === ',';
    const filled = columns.filter((column) => holdsNumbers(column) && column.sample !== undefined);
    await forEachInSteps(plain ? table.rows : [], (row) => {
      plain &&= !filled.some(({ index }) => String(row.cell(index)).includes(','));
    });
    return new Notation(table, columns, answers, plain);
  }

  private constructor(table: Table, columns: readonly Column[], answers: Answers, plain: boolean) {
    this.dateColumns = columns.filter(
      ({ field, custom }) => custom?.type === 'date' || DATE_FIELDS.some((each) => each === field),
    );
    this.numberColumns = columns.filter(holdsNumbers);
    const order = DATE_ORDERS.find((each) => each === answers[answerKey.dateOrder]);
    const mark = DECIMAL_MARKS.find((each) => each === answers[answerKey.decimalMark]);
    this.dates = new TwoWays(DATE_ORDERS, dateReadings, order ?? table.coded?.dateOrder);
    this.numbers = new TwoWays(
      DECIMAL_MARKS,
      numberReadings,
      mark ?? (plain ? 'point' : undefined),
    );
  }

  /** Every row is surveyed before any is read. */
  survey(row: TableRow): void {
    for (const { index } of this.dateColumns) this.dates.see(row.cell(index));
    for (const { index } of this.numberColumns) this.numbers.see(row.cell(index));
  }

  /** What the file leaves open, answered or not. */
  questions(format: Format, answers: Answers): FileQuestion[] {
    const about = <Way extends string, Value>(
      key: string,
      cells: TwoWays<Way, Value>,
      show: (value: Value | undefined) => string,
    ): FileQuestion[] => {
      const cell = answers[key] ? cells.firstAmbiguous : cells.openCell();
      if (cell === undefined) return [];
      const answer = cells.ways.map((value) => ({ value, label: show(cells.see(cell)[value]) }));
      const readings = answer.map(({ label }) => label).join(' or ');
      return [{ key, text: `“${cell}” could be read two ways. Is it ${readings}?`, answer }];
    };
    return [
      ...about(answerKey.dateOrder, this.dates, (day = '') => format.day(day)),
      ...about(answerKey.decimalMark, this.numbers, String),
    ];
  }
}
