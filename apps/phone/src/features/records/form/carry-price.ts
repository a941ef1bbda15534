import type { PriceMode, RecordInput } from '@stockbook/domain/model/record';
import { priceFigures } from '@stockbook/domain/pricing/price';
import { CENTS, E4 } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { typedMoney } from '@stockbook/domain/values/typed-number';
import { type FormSubject, readValues } from './read-values';
import { PRICE_OF_MODE, type RecordValues, typedMode } from './record-values';

/** What the price comes to in the mode on show, or '' if that cannot be worked out yet. */
export function priceShown(values: RecordValues, input: RecordInput, format: Format): string {
  const perHundredweight = values.pricedPer === 'hundred';
  const { totalCents, perHeadE4, perWeightE4 } = priceFigures({ ...input, perHundredweight });
  if (values.priceMode === 'total') return typedMoney(totalCents, CENTS, format);
  return typedMoney(values.priceMode === 'perHead' ? perHeadE4 : perWeightE4, E4, format);
}

/**
 * The form once "Priced by" has changed. The price is retyped in the new mode where that gives the
 * same total. Otherwise it stands as it was typed, so that rounding never alters the money.
 */
export function carryPrice(
  values: RecordValues,
  priceMode: PriceMode,
  subject: FormSubject,
): RecordValues {
  const [from, to] = [PRICE_OF_MODE[typedMode(values)], PRICE_OF_MODE[priceMode]];
  const switched: RecordValues = { ...values, priceMode, priceTypedAs: '' };
  const { input } = readValues(values, subject);
  const { totalCents } = priceFigures(input);
  if (from === to || totalCents === undefined) return { ...switched, [to]: values[from] };

  const retyped = { ...switched, [to]: priceShown(switched, input, subject.format) };
  const exact = priceFigures(readValues(retyped, subject).input).totalCents === totalCents;
  return exact ? retyped : { ...switched, priceTypedAs: typedMode(values) };
}
