import { type } from 'arktype';
import { TRADES } from '../../records/kinds';
import { id, safeInteger } from '../fields';
import { rowSchema } from '../row';
import {
  A_DAY,
  A_FLAG,
  aFigure,
  type FieldDescriptions,
  NOTED,
  other,
  someText,
  UNSEEN,
} from './description';
import { MOST_CENTS, MOST_FEES, SOME_FEES } from './trade';

export const MOST_LINES = 100;

export const A_TAX_RATE = aFigure('percent', 0, 1_000_000, 'Enter a rate from 0 to 100%.');

const AN_AMOUNT = aFigure('money', 0, MOST_CENTS, 'Enter an amount from 0 to 9,999,999,999.99.');

const shareSchema = type({
  /** Of each of the docket's fees, in their order. */
  fees: type({ cents: safeInteger, taxCents: safeInteger }).array().atMostLength(MOST_FEES),
  /** The first line carries all of it. */
  'roundingCents?': safeInteger,
});

const partSchema = type({
  /** The stamp of the save that wrote all the lines together. */
  save: rowSchema.pick('updatedAt', 'updatedBy'),
  line: type('number.integer').atLeast(1).atMost(MOST_LINES),
  lines: type('number.integer').atLeast(2).atMost(MOST_LINES),
  /** On the first line alone. */
  'lineIds?': id.array().atMostLength(MOST_LINES),
});

const TYPED = { ...NOTED, kinds: TRADES } as const;
const APART = { ...TYPED, detail: 'apart' } as const;
const KEPT = { ...UNSEEN, kinds: TRADES } as const;

/** What belongs to the whole docket. Each of its lines holds a copy. */
export const DOCKET_FIELDS = {
  /** What a sheet called the docket. */
  docketName: {
    label: 'Docket',
    ...someText(120),
    ...TYPED,
    searched: true,
    form: 'none',
    sheet: 'own',
  },
  /** Absent is no tax. */
  taxRateE4: { label: 'Tax rate', ...A_TAX_RATE, ...APART, formName: 'taxRate', sheet: 'own' },
  pricesIncludeTax: { label: 'Prices include tax', ...A_FLAG, ...APART },
  docketFees: { label: 'Docket fees', ...SOME_FEES, ...KEPT, sheet: 'own' },
  /** As the paper has it, whichever way the money goes. */
  amountPaidCents: {
    label: 'Amount paid',
    ...AN_AMOUNT,
    ...APART,
    formName: 'amountPaid',
    sheet: 'own',
  },
  /** With neither this nor `paidOn`, nobody is keeping track of the payment. */
  unpaid: { label: 'Unpaid', ...A_FLAG, ...APART },
  paidOn: { label: 'Paid on', ...A_DAY, ...APART },
} as const satisfies FieldDescriptions;

export const LINE_FIELDS = {
  grade: {
    label: 'Grade or lot',
    ...someText(60),
    ...TYPED,
    searched: true,
    headers: 'grade|lot|lot no',
  },
  untaxed: { label: 'Untaxed', ...A_FLAG, ...APART },
  /** The id of the docket's first line. A plain trade has none of these four. */
  docketId: { label: 'Docket id', ...other(id), ...KEPT, sheet: 'own' },
  docketPart: { label: 'Line', ...other(partSchema), ...KEPT, detail: 'apart', sheet: 'own' },
  /** Stored, so that a list or a report can price a line without reading the others. */
  docketShare: { label: 'Share of the docket', ...other(shareSchema), ...KEPT },
  /** The trade that this line's head came out of. */
  splitFromId: { label: 'Split from', ...other(id), ...KEPT },
} as const satisfies FieldDescriptions;
