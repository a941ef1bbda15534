import { type } from 'arktype';
import { KINDS, MOVES, RECORD_KINDS } from '../../records/kinds';
import { safeInteger } from '../fields';
import {
  A_DAY,
  aFigure,
  type FieldDescriptions,
  IN_LEDGER,
  oneOf,
  other,
  UNSEEN,
} from './description';

const STOCK = { ...IN_LEDGER, sheet: 'own' } as const;
const ALWAYS = { ...STOCK, required: true } as const;
const PLACE = { ...STOCK, ...oneOf('locations'), form: 'own' } as const;

const A_KIND = other(type.enumerated(...RECORD_KINDS));
const AN_ORDER = other(safeInteger);
const A_QUANTITY = aFigure('quantity', 0, 1e11, 'Enter a quantity from 0 to 100,000,000.');

/** What happened to which stock, where and when. */
export const STOCK_FIELDS = {
  date: { label: 'Date', ...A_DAY, ...ALWAYS },
  kind: { label: 'Kind', ...A_KIND, ...ALWAYS, detail: 'apart', form: 'own' },
  /** The record's place among those of its date. */
  dayOrder: { label: 'Order in the day', ...AN_ORDER, ...UNSEEN, ledger: true, required: true },
  stockTypeId: { label: 'Stock type', ...oneOf('stockTypes'), ...ALWAYS },
  /** Head or units. For a count, the number counted; for a weighing, the sample weighed. */
  quantityMilli: { label: 'Quantity', ...A_QUANTITY, ...ALWAYS, formName: 'quantity' },
  /** Where it happened, or where the stock came from. Absent is the implicit place. */
  locationId: { label: 'Location', ...PLACE },
  /** Where a transfer or reclass leaves the stock. Absent is the implicit place. */
  toLocationId: { label: 'To location', ...PLACE, kinds: MOVES },
  toStockTypeId: {
    label: 'To stock type',
    ...oneOf('stockTypes'),
    ...IN_LEDGER,
    kinds: ['reclass'],
    headers: 'to stock class|to class|new class|to mob|to type|becomes',
  },
  ageMonths: {
    label: 'Age then',
    ...aFigure('month', 0, 600, 'Enter an age in whole months, from 0 to 600.'),
    ...STOCK,
    kinds: RECORD_KINDS.filter((kind) => KINDS[kind].takesAge),
    formName: 'age',
  },
} as const satisfies FieldDescriptions;
