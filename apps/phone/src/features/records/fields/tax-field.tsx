import { farmTax } from '@stockbook/domain/pricing/tax';
import { E4 } from '@stockbook/domain/values/decimal';
import { typedFigure } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { Segmented } from '@/ui/segmented';
import type { FormProps } from '../form/use-record-form';

/** A docket keeps the rate that it was made with. A farm that is not registered sees nothing. */
export function TaxField({
  form: { values, edited, setup, format, set },
}: FormProps): ReactElement | null {
  const taxRate =
    values.taxRate || typedFigure(edited?.taxRateE4 ?? setup.farm.taxRateE4, E4, format);
  if (!taxRate) return null;
  const taxed = values.pricesIncludeTax ? 'included' : 'added';
  return (
    <Segmented
      label={`${farmTax(setup.farm).taxName} at ${taxRate}%`}
      options={[
        { value: 'added', label: 'On top' },
        { value: 'included', label: 'Included' },
        { value: 'none', label: 'None' },
      ]}
      value={values.taxRate ? taxed : 'none'}
      onChange={(how) =>
        set({
          taxRate: how === 'none' ? '' : taxRate,
          pricesIncludeTax: how === 'included' ? 'true' : '',
        })
      }
    />
  );
}
