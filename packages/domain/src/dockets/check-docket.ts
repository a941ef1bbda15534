import { MOST_CENTS, type RecordInput } from '../model/record';
import { MOST_LINES } from '../model/record-fields/docket';
import { carcassWeightMicro, differenceOf, totalWeightMicro, tradeAmounts } from '../pricing/price';
import { sumOf, WHOLE_PERCENT_E4 } from '../values/decimal';
import type { Problem } from '../values/refusal';

const PRICE_FIELDS = {
  total: 'totalCents',
  perHead: 'pricePerHeadE4',
  perKg: 'pricePerWeightE4',
  weightPerKg: 'pricePerWeightE4',
} as const;

/** A trade may wait for its price, since the docket often comes later, but not past Reconcile. */
export function priceProblems(line: RecordInput): Problem[] {
  const problems: Problem[] = [];
  const report = (field: string, message: string): number => problems.push({ field, message });
  const typedField = line.priceMode && PRICE_FIELDS[line.priceMode];
  for (const field of ['totalCents', 'pricePerHeadE4', 'pricePerWeightE4'] as const) {
    const given = line[field] !== undefined;
    if (field === typedField && !given) report(field, 'Enter the price.');
    if (field !== typedField && given) report(field, 'Give the price in one way only.');
  }
  if (!typedField && line.reconciledAt) report('totalCents', 'Enter the price to reconcile.');
  if (line.weightBasis === 'carcass' && line.pricePerWeightE4 !== 0) {
    if (!carcassWeightMicro(line)) report('carcassWeightMilli', 'Enter the carcass weight.');
  } else if (line.pricePerWeightE4 && !totalWeightMicro(line)) {
    report('totalWeightMilli', 'Enter the weight.');
  }
  for (const list of ['fees', 'docketFees'] as const) {
    line[list]?.forEach(({ basis, valueE4 }, index) => {
      if (basis === 'percent' && Math.abs(valueE4) > WHOLE_PERCENT_E4) {
        report(`${list}.${index}.valueE4`, 'Enter a percentage up to 100.');
      }
    });
  }
  return line.docketId ? problems : [...problems, ...docketProblems([line])];
}

/** What only all of a docket's lines together can show. */
export function docketProblems(lines: readonly RecordInput[]): Problem[] {
  const [first] = lines;
  if (!first) return [];
  if (lines.length > MOST_LINES) {
    return [{ field: '', message: `A docket can have at most ${MOST_LINES} lines.` }];
  }
  const amounts = lines.map(tradeAmounts);
  if (
    sumOf(amounts, ({ grossCents, feesCents }) => grossCents + Math.abs(feesCents)) > MOST_CENTS
  ) {
    const field = PRICE_FIELDS[first.priceMode ?? 'total'];
    return [{ field, message: 'That comes to more than 9,999,999,999.99.' }];
  }
  const payableCents = sumOf(amounts, (line) => line.payableCents);
  const agrees = differenceOf(first.amountPaidCents, payableCents) === 0;
  if (agrees || !first.reconciledAt || lines.some((line) => !line.priceMode)) return [];
  const message =
    'The amount paid is not what the docket comes to. Correct a figure, or name the difference.';
  return [{ field: 'amountPaidCents', message }];
}
