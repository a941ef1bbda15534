import type { AnswerOption } from '@stockbook/domain/import/file-question';
import { type Field, FIELD_NAMES, labelOf } from '../fields';
import { LEAVE_OUT } from '../questions';
import type { Column } from '../table';

type Worded = [value: Field | `${Field}:${string}`, label: string];

const PRICES: Worded[] = [
  ['totalPrice', 'Total price'],
  ['netPrice', labelOf('netPrice')],
  ['pricePerHead', 'Price per head'],
  ['pricePerWeight:kg', 'Price per kg'],
  ['pricePerWeight:cents kg', 'Cents per kg'],
  ['pricePerWeight:lb', 'Price per lb'],
  ['pricePerWeight:100 lb', 'Price per 100 lb'],
];

const WEIGHTS: Worded[] = [
  ['averageWeight', 'Average weight'],
  ['totalWeight', 'Total weight'],
  ['averageWeight:carcass', 'Average carcass weight'],
  ['totalWeight:carcass', 'Total carcass weight'],
];

const OTHERS = FIELD_NAMES.filter(
  (field) => ![...PRICES, ...WEIGHTS].some(([value]) => value.split(':')[0] === field),
).map((field): Worded => [field, labelOf(field)]);

/** What the user can say that a column holds, the likeliest first. */
export function choicesFor({ units: { rest, money, weight }, unclear }: Column): AnswerOption[] {
  const weighs = !money && !/price|rate/.test(rest) && (weight ?? /weight|average/.test(rest));
  const figures = weighs ? [...WEIGHTS, ...PRICES] : [...PRICES, ...WEIGHTS];
  const figuresFirst = unclear && !/\bage\b/.test(rest);
  const all = figuresFirst ? [...figures, ...OTHERS] : [...OTHERS, ...figures];
  return [[LEAVE_OUT, 'Leave out'] as const, ...all].map(([value, label]) => ({ value, label }));
}

/** The choice that a column is being read as. */
export function choiceOf({ field, units: { weight, money, basis } }: Column): string {
  if (field === 'pricePerWeight' && weight && weight !== 't') {
    const perHundred = weight === 'cwt' || (weight === 'lb' && money === 'cents');
    return `${field}:${perHundred ? '100 lb' : money === 'cents' ? 'cents kg' : weight}`;
  }
  const ofCarcass = basis === 'carcass' && WEIGHTS.some(([value]) => value === field);
  return `${field ?? LEAVE_OUT}${ofCarcass ? ':carcass' : ''}`;
}
