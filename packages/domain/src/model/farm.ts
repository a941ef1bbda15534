import { type } from 'arktype';
import { closedYearSchema } from './closed-year';
import { propertyNumber, requiredText, wholeNumber } from './fields';
import { A_TAX_RATE } from './record-fields/docket';
import { rowSchema } from './row';

export const farmSchema = rowSchema.merge({
  name: requiredText(80),
  currency: type(/^[A-Z]{3}$/).configure({ message: 'Choose a currency.' }),
  weightUnit: "'kg' | 'lb'",
  'areaUnit?': "'ha' | 'acres'",
  /** The month that the financial year starts in, from 1 to 12. */
  'yearStartMonth?': wholeNumber(1, 12, 'Choose a month.'),
  /** Set while the farm is registered for tax. Each new trade takes it. */
  'taxRateE4?': A_TAX_RATE.schema,
  'taxName?': requiredText(20),
  /** What its stock types' stock units are counted in. */
  'scheme?': "'SU' | 'DSE' | 'AE' | 'LU' | 'AU'",
  'closedYears?': closedYearSchema.array(),
  'propertyNumber?': propertyNumber,
});

export type Farm = typeof farmSchema.infer;
export type Scheme = NonNullable<Farm['scheme']>;
export type WeightUnit = Farm['weightUnit'];
