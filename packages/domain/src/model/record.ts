import { type Type, type } from 'arktype';
import type { RecordKind } from '../records/kinds';
import { BREEDING_FIELDS } from './record-fields/breeding';
import type { FieldDescription, NamedTable } from './record-fields/description';
import { DOCKET_FIELDS, LINE_FIELDS } from './record-fields/docket';
import { FEEDING_FIELDS } from './record-fields/feeding';
import { REMARK_FIELDS } from './record-fields/remarks';
import { STOCK_FIELDS } from './record-fields/stock';
import { TAG_FIELDS } from './record-fields/tags';
import { TRADE_FIELDS } from './record-fields/trade';
import { TREATMENT_FIELDS } from './record-fields/treatment';
import { UNIT_FIELDS } from './record-fields/units';
import { VALUATION_FIELDS } from './record-fields/valuation';
import { WEIGHT_FIELDS } from './record-fields/weight';
import { WHICH_ANIMALS_FIELDS } from './record-fields/which-animals';
import { XERO_FIELDS } from './record-fields/xero';
import { type Fields, type Row, rowSchema } from './row';

export { RECORD_KINDS, type RecordKind } from '../records/kinds';
export { type Fee, MOST_CENTS, MOST_FEES } from './record-fields/trade';

const DESCRIBED = {
  ...STOCK_FIELDS,
  ...WEIGHT_FIELDS,
  ...TRADE_FIELDS,
  ...LINE_FIELDS,
  ...DOCKET_FIELDS,
  ...WHICH_ANIMALS_FIELDS,
  ...TREATMENT_FIELDS,
  ...BREEDING_FIELDS,
  ...VALUATION_FIELDS,
  ...FEEDING_FIELDS,
  ...TAG_FIELDS,
  ...REMARK_FIELDS,
  ...UNIT_FIELDS,
  ...XERO_FIELDS,
};

type Described = typeof DESCRIBED;

export type RecordField = keyof Described;

/** The fields whose descriptions say this. */
export type FieldWith<Part> = {
  [Field in RecordField]: Described[Field] extends Part ? Field : never;
}[RecordField];

export type FormName<Field extends RecordField> = Described[Field] extends {
  formName: infer Name extends string;
}
  ? Name
  : Field;

type ValueOf<Field extends RecordField> = Described[Field]['schema']['infer'];
type RequiredField = FieldWith<{ required: true }>;
type RequiredValues = { [Field in RequiredField]: ValueOf<Field> };
type OptionalValues = { [Field in Exclude<RecordField, RequiredField>]?: ValueOf<Field> };
type Flat<Parts> = { [Key in keyof Parts]: Parts[Key] };

/** A record. TypeScript has taken the plain word. */
export type StockRecord = Flat<Row & RequiredValues & OptionalValues>;

export type PriceMode = NonNullable<StockRecord['priceMode']>;

/** A record as a form or an import gives it. */
export type RecordInput = Omit<Fields<StockRecord>, 'dayOrder' | keyof typeof XERO_FIELDS>;

/** Every field of a record, in the order that they are shown and exported. */
export const RECORD_FIELDS: Record<RecordField, FieldDescription> = DESCRIBED;

export const RECORD_FIELD_NAMES = Object.keys(DESCRIBED) as RecordField[];

export function fieldsWith<const Part extends Partial<FieldDescription>>(
  part: Part,
): FieldWith<Part>[] {
  return RECORD_FIELD_NAMES.filter((field) =>
    Object.entries(part).every(([key, value]) => Reflect.get(DESCRIBED[field], key) === value),
  ) as FieldWith<Part>[];
}

export function fieldsReferringTo(table: NamedTable): FieldWith<{ holds: 'reference' }>[] {
  return fieldsWith({ holds: 'reference' }).filter((field) => DESCRIBED[field].table === table);
}

/** The patch that makes a record one of this kind, without the fields that the kind cannot have. */
export function asKind(kind: RecordKind): Partial<StockRecord> {
  const unsuited = RECORD_FIELD_NAMES.filter((field) => !RECORD_FIELDS[field].kinds.includes(kind));
  return { ...Object.fromEntries(unsuited.map((field) => [field, undefined])), kind };
}

export const SERVER_OWNED_FIELDS = Object.keys(XERO_FIELDS) as (keyof typeof XERO_FIELDS)[];

const definition = Object.fromEntries(
  RECORD_FIELD_NAMES.map((field) => {
    const { required, schema } = RECORD_FIELDS[field];
    return [required ? field : `${field}?`, schema];
  }),
);

export const recordSchema = rowSchema.merge(
  type.raw(definition) as Type<object>,
) as Type<StockRecord>;
