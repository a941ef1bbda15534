import { type Type, type } from 'arktype';
import { RECORD_KINDS, type RecordKind } from '../../records/kinds';
import { CENTS, E4, MILLI } from '../../values/decimal';
import { day, id, text, wholeNumber } from '../fields';

export type NamedTable = 'stockTypes' | 'locations' | 'contacts';

/** A figure's unit settles its decimals, and how it is shown, typed and put in a sheet. */
export const DECIMALS = {
  quantity: MILLI,
  weight: MILLI,
  money: CENTS,
  rate: E4,
  percent: E4,
  count: 0,
  day: 0,
  month: 0,
};

export type FigureUnit = keyof typeof DECIMALS;

/** What a field holds. Code that is shared by all fields can handle any but `other`. */
export type Holds =
  | { holds: 'text' | 'day' | 'flag' | 'other' }
  | { holds: 'figure'; unit: FigureUnit }
  | { holds: 'choice'; choices: Readonly<Record<string, string>> }
  | { holds: 'reference'; table: NamedTable };

/** `own`: that part has code for this field, and does not compile without it. */
export type Handling = 'plain' | 'own' | 'none';

export type FieldDescription = Holds & {
  schema: Pick<Type, 'infer'>;
  required?: true;
  label: string;
  /** The kinds that may have it. */
  kinds: readonly RecordKind[];
  /** Whether the ledger reads it, so that changing it calls for a replay. */
  ledger: boolean;
  searched: boolean;
  /** On a record's page. History shows all but `none`, and `apart` has a place of its own there. */
  detail: 'listed' | 'apart' | 'none';
  form: Handling;
  /** Its name in the form, and so in stored drafts, if that is not the field's. */
  formName?: string;
  /** In the records sheet. A plain column is headed by the label, and read under `headers` too. */
  sheet: Handling;
  /** Lower case, the likeliest first, with | between. */
  headers?: string;
};

export type FieldDescriptions = Record<string, FieldDescription>;

type Held<Kind extends Holds['holds'], Value> = { holds: Kind; schema: Type<Value> };

export const A_DAY: Held<'day', string> = { holds: 'day', schema: day };
export const A_FLAG: Held<'flag', boolean> = { holds: 'flag', schema: type('boolean') };

export function someText(most: number): Held<'text', string> {
  return { holds: 'text', schema: text(most) };
}

export function aFigure<Unit extends FigureUnit>(
  unit: Unit,
  ...range: Parameters<typeof wholeNumber>
): Held<'figure', number> & { unit: Unit } {
  return { holds: 'figure', unit, schema: wholeNumber(...range) };
}

export function oneOf(table: NamedTable): Held<'reference', string> & { table: NamedTable } {
  return { holds: 'reference', table, schema: id };
}

export function other<Schema>(schema: Schema): { holds: 'other'; schema: Schema } {
  return { holds: 'other', schema };
}

/* A description takes one of these parts, and then says only where it differs. */

export const NOTED = {
  kinds: RECORD_KINDS,
  ledger: false,
  searched: false,
  detail: 'listed',
  form: 'plain',
  sheet: 'plain',
} as const;
export const SEARCHED = { ...NOTED, searched: true } as const;
export const IN_LEDGER = { ...NOTED, ledger: true } as const;
export const UNSEEN = { ...NOTED, detail: 'none', form: 'none', sheet: 'none' } as const;
