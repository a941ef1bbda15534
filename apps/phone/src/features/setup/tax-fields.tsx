import type { Farm } from '@stockbook/domain/model/farm';
import { farmTax } from '@stockbook/domain/pricing/tax';
import { E4 } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped, typedFigure } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { Columns } from '@/ui/block';
import { FormNumber, FormText } from '@/ui/form';
import { Toggle } from '@/ui/toggle';

interface TaxValues {
  registered: boolean;
  taxName: string;
  taxRateE4: string;
}

export function taxValues(farm: Farm, format: Format): TaxValues {
  const { taxName, taxRateE4 } = farmTax(farm);
  return {
    registered: farm.taxRateE4 !== undefined,
    taxName,
    taxRateE4: typedFigure(taxRateE4, E4, format),
  };
}

export function readTax(
  { registered, taxName, taxRateE4 }: TaxValues,
  format: Format,
): Pick<Farm, 'taxName' | 'taxRateE4'> {
  if (!registered) return { taxRateE4: undefined };
  return {
    taxName: taxName.trim(),
    taxRateE4:
      readTyped(taxRateE4, E4, format) ?? refuse('taxRateE4', 'Enter the rate as a percentage.'),
  };
}

export function TaxFields({ farm }: { farm: Farm }): ReactElement {
  const format = useFormat();
  const { control, setValue } = useFormContext<TaxValues & Pick<Farm, 'currency'>>();
  const [registered, currency] = useWatch({ control, name: ['registered', 'currency'] });
  const proposed = taxValues({ ...farm, currency }, format);
  const register = (on: boolean): void => {
    setValue('registered', on, { shouldDirty: true });
    setValue('taxName', proposed.taxName);
    setValue('taxRateE4', proposed.taxRateE4);
  };
  return (
    <>
      <Toggle
        label={`Registered for ${proposed.taxName.replace(/^Tax$/, 'tax')}`}
        hint="It is added to new sales and purchases. Those with a price already keep their figures."
        value={registered}
        onChange={register}
      />
      {registered && (
        <Columns>
          <FormText
            control={control}
            name="taxName"
            label="Name of the tax"
            autoCapitalize="characters"
          />
          <FormNumber control={control} name="taxRateE4" label="Rate" unit="%" />
        </Columns>
      )}
    </>
  );
}
