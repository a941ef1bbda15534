import { id } from '@stockbook/domain/model/fields';
import type { Day } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import { type DateOrder, dateReadings } from '../sheet/dates';
import { type DecimalMark, type NumberReadings, numberReadings } from '../sheet/numbers';
import { type Cell, FORMULA_ERROR, NOTHING } from '../sheet/sheet';
import { TwoWays } from '../sheet/two-ways';
import type { Column } from './columns';
import { DATE_FIELDS, FEE_FIELDS, type Field, labelOf, NUMBER_FIELDS } from './fields';
import { answerKey, type Answers, type Question } from './questions';
import type { Table, TableRow } from './table';
import { type Units, unitsIn } from './units';

/** A number from a cell, with the units that the cell or else its header gives. */
export interface Figure extends Units {
  value: number;
  column: Column;
  /** The words after the number in the cell itself. */
  written: string;
}

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const DECIMAL_MARKS = ['point', 'comma'] as const;

/** Reads a table's cells by field, in the date order and decimal mark that the file uses. */
export class CellReader {
  private readonly byField: Map<Field | undefined, Column[]>;
  private readonly dateColumns: Column[];
  private readonly numberColumns: Column[];
  private readonly dates: TwoWays<DateOrder, Day>;
  private readonly numbers: TwoWays<DecimalMark, number, NumberReadings>;

  constructor(
    table: Table,
    readonly columns: readonly Column[],
    private readonly answers: Answers,
  ) {
    this.byField = groupBy(columns, ({ field }) => field);
    this.dateColumns = columns.filter(
      ({ field, custom }) => custom?.type === 'date' || DATE_FIELDS.some((each) => each === field),
    );
    this.numberColumns = columns.filter(
      ({ field, custom }) =>
        custom?.type === 'number' || NUMBER_FIELDS.some((each) => each === field),
    );
    const order = DATE_ORDERS.find((each) => each === answers[answerKey.dateOrder]);
    const mark = DECIMAL_MARKS.find((each) => each === answers[answerKey.decimalMark]);
    // Commas between cells and none in any number: the file was saved where the mark is a point.
    const hasComma = ({ cells }: TableRow): boolean =>
      this.numberColumns.some(({ index }) => String(cells[index]).includes(','));
    const plain = table.sheet.separator === ',' && !table.rows.some(hasComma);
    this.dates = new TwoWays(DATE_ORDERS, dateReadings, order);
    this.numbers = new TwoWays(
      DECIMAL_MARKS,
      numberReadings,
      mark ?? (plain ? 'point' : undefined),
    );
  }

  /** Every row is surveyed before any is read. */
  survey({ cells }: TableRow): void {
    for (const { index } of this.dateColumns) this.dates.see(cells[index] ?? '');
    for (const { index } of this.numberColumns) this.numbers.see(cells[index] ?? '');
  }

  /** What the survey left open. */
  questions(format: Format): Question[] {
    const questions: Question[] = [];
    const ask = (key: string, cell: Cell, answer: { value: string; label: string }[]): void => {
      const readings = answer.map(({ label }) => label).join(' or ');
      questions.push({ key, text: `“${cell}” could be read two ways. Is it ${readings}?`, answer });
    };
    const [date, number] = [this.dates.openCell(), this.numbers.openCell()];
    if (date !== undefined) {
      const label = (order: DateOrder): string => format.day(this.dates.see(date)[order] ?? '');
      ask(
        answerKey.dateOrder,
        date,
        DATE_ORDERS.map((value) => ({ value, label: label(value) })),
      );
    }
    if (number !== undefined) {
      const label = (mark: DecimalMark): string => String(this.numbers.see(number)[mark]);
      ask(
        answerKey.decimalMark,
        number,
        DECIMAL_MARKS.map((value) => ({ value, label: label(value) })),
      );
    }
    return questions;
  }

  texts({ cells }: TableRow, field: Field): string[] {
    const texts = this.byField.get(field)?.map(({ index }) => String(cells[index] ?? ''));
    return (texts ?? [this.answers[answerKey.wholeFile(field)] ?? '']).filter(Boolean);
  }

  text(row: TableRow, field: Field): string | undefined {
    return this.texts(row, field)[0];
  }

  /** A dash is no name, except in an export, where it is one that the user chose. */
  name(row: TableRow, field: Field): string | undefined {
    const texts = this.texts(row, field);
    const name = texts.find((text) => !NOTHING.test(text));
    if (texts.length === 0 || (name && !FORMULA_ERROR.test(name))) return name;
    if (id.allows(this.text(row, 'id'))) return texts[0];
    return name && refuse('', `${labelOf(field)} shows the spreadsheet error ${name}.`);
  }

  dayIn(text: string): Day {
    return (
      this.dates.value(text) ?? refuse('', `“${text}” is not a date. Write it like 2026-03-31.`)
    );
  }

  day(row: TableRow): Day {
    return this.dayIn(this.text(row, 'date') ?? refuse('', 'The date is missing.'));
  }

  figureIn({ cells }: TableRow, column: Column): Figure | undefined {
    const cell = cells[column.index] ?? '';
    if (cell === '' || NOTHING.test(String(cell))) return undefined;
    const value = this.numbers.value(cell);
    if (value === undefined || !(Math.abs(value) < 1e15)) {
      const fault = String(cell).startsWith('=')
        ? 'is a formula with no result. Open the file in a spreadsheet and save it again'
        : 'is not a number';
      refuse('', `${column.header} “${cell}” ${fault}.`);
    }
    const written = this.numbers.see(cell).unit;
    const own = unitsIn(written);
    const { weight, money, currency, basis } = column.units;
    return {
      value,
      column,
      written,
      rest: own.rest,
      weight: own.weight ?? weight,
      money: own.money ?? (/[$€£]/.test(String(cell)) ? 'whole' : money),
      currency: own.currency ?? currency,
      basis: own.basis ?? basis,
    };
  }

  figures(row: TableRow, field: Field): Figure[] {
    const figures: Figure[] = [];
    for (const column of this.byField.get(field) ?? []) {
      const figure = this.figureIn(row, column);
      if (!figure) continue;
      if (!FEE_FIELDS.includes(field)) refuseBelowZero(figure);
      figures.push(figure);
    }
    return figures;
  }

  figure(row: TableRow, field: Field): Figure | undefined {
    return this.figures(row, field)[0];
  }
}

export function refuseBelowZero({ value, column }: Figure): void {
  if (value < 0) refuse('', `${column.header} cannot be below zero.`);
}

/** Refuses a figure with words beside it that would change its meaning, as in "5k" or "2 years". */
export function onlyWith(figure: Figure, allowedWords: RegExp): Figure {
  if (figure.rest === '' || allowedWords.test(figure.rest)) return figure;
  return refuse(
    '',
    `${figure.column.header} has “${figure.written}” after its number. Give the number alone.`,
  );
}
