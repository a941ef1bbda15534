import { id } from '@stockbook/domain/model/fields';
import type { Day } from '@stockbook/domain/values/day';
import { groupBy } from '@stockbook/domain/values/group-by';
import { MapOf } from '@stockbook/domain/values/map-of';
import { refuse } from '@stockbook/domain/values/refusal';
import { FORMULA_ERROR, isTextLike, NOTHING, wordsOf } from '../sheet/sheet';
import { FEE_FIELDS, type Field, labelOf, PLAIN_COLUMNS } from './fields';
import type { Notation } from './notation';
import type { Column, TableRow } from './table';
import { type Units, unitsIn } from './units';

/** A number from a cell, with the units that the cell or else its header gives. */
export interface Figure extends Units {
  value: number;
  column: Column;
  /** The words after the number in the cell itself. */
  written: string;
}

const NO_COLUMNS: readonly Column[] = [];

/** Reads a row's cells by field. A refusal names the field at fault. */
export class CellReader {
  readonly customColumns: readonly Column[];
  /** Those that the file has. */
  readonly plainColumns: typeof PLAIN_COLUMNS;
  private readonly byField: Map<Field | undefined, Column[]>;
  /** One copy of each, however many rows have it. */
  readonly names = new MapOf((name: string) => name);
  /** What a name such as “kg” or “Live” says. */
  readonly unitsOf = new MapOf((name: string) => unitsIn(wordsOf(name)));

  constructor(
    readonly columns: readonly Column[],
    private readonly notation: Notation,
  ) {
    this.customColumns = columns.filter(({ custom }) => custom);
    this.byField = groupBy(columns, ({ field }) => field);
    this.plainColumns = PLAIN_COLUMNS.filter(({ column }) => this.byField.has(column));
  }

  texts(row: TableRow, field: Field): string[] {
    const texts = this.byField.get(field)?.map(({ index }) => String(row.cell(index)));
    return texts?.filter(Boolean) ?? [];
  }

  text(row: TableRow, field: Field): string | undefined {
    const columns = this.byField.get(field) ?? NO_COLUMNS;
    // With no list made, since every row is asked for dozens of fields that it does not have.
    for (let at = 0; at < columns.length; at++) {
      const cell = row.cell((columns[at] as Column).index);
      if (cell !== '') return String(cell);
    }
    return undefined;
  }

  /** A dash is no name, except in an export, where it is one that the user chose. */
  name(row: TableRow, field: Field): string | undefined {
    const first = this.text(row, field);
    const known = first && this.names.made.get(first);
    if (!first || known) return known;
    const texts = this.texts(row, field);
    const name = texts.find((text) => !NOTHING.test(text));
    if (name && !FORMULA_ERROR.test(name)) return this.names.at(name);
    if (id.allows(this.text(row, 'id'))) return texts[0];
    return name && refuse(field, `${labelOf(field)} shows the spreadsheet error ${name}.`);
  }

  dayIn(text: string, field: Field | '' = ''): Day {
    return (
      this.notation.dates.value(text) ??
      refuse(field, `“${text}” is not a date. Write it like 2026-03-31.`)
    );
  }

  day(row: TableRow): Day {
    return this.dayIn(this.text(row, 'date') ?? refuse('date', 'The date is missing.'), 'date');
  }

  figureIn(row: TableRow, column: Column): Figure | undefined {
    const cell = row.cell(column.index);
    if (cell === '' || isTextLike(cell, NOTHING)) return undefined;
    const readings = this.notation.numbers.see(cell);
    const value = this.notation.numbers.choose(readings);
    if (value === undefined || !(Math.abs(value) < 1e15)) {
      const fault = String(cell).startsWith('=')
        ? 'is a formula with no result. Open the file in a spreadsheet and save it again'
        : 'is not a number';
      refuse(column.field ?? '', `${column.header} “${cell}” ${fault}.`);
    }
    const written = readings.unit;
    const own = unitsIn(written);
    const { weight, money, currency, basis } = column.units;
    return {
      value,
      column,
      written,
      rest: own.rest,
      weight: own.weight ?? weight,
      money: own.money ?? (isTextLike(cell, /[$€£]/) ? 'whole' : money),
      currency: own.currency ?? currency,
      basis: own.basis ?? basis,
    };
  }

  signedFigures(row: TableRow, field: Field): Figure[] {
    const figures: Figure[] = [];
    for (const column of this.byField.get(field) ?? []) {
      const figure = this.figureIn(row, column);
      if (figure) figures.push(figure);
    }
    return figures;
  }

  figures(row: TableRow, field: Field): Figure[] {
    if (!this.text(row, field)) return [];
    const figures = this.signedFigures(row, field);
    if (!FEE_FIELDS.includes(field)) figures.forEach(refuseBelowZero);
    return figures;
  }

  figure(row: TableRow, field: Field): Figure | undefined {
    return this.figures(row, field)[0];
  }
}

export function refuseBelowZero({ value, column }: Figure): void {
  if (value < 0) refuse(column.field ?? '', `${column.header} cannot be below zero.`);
}

/** Refuses a figure with words beside it that would change its meaning, as in "5k" or "2 years". */
export function onlyWith(figure: Figure, allowedWords: RegExp): Figure {
  if (figure.rest === '' || allowedWords.test(figure.rest)) return figure;
  return refuse(
    figure.column.field ?? '',
    `${figure.column.header} has “${figure.written}” after its number. Give the number alone.`,
  );
}
