import { priceFigures } from '@stockbook/domain/pricing/price';
import { isTrade } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { Columns } from '@/ui/block';
import { FormSegmented, useField } from '@/ui/form';
import { NumberField } from '@/ui/number-field';
import type { RecordValues } from '../form/record-values';
import type { FormProps } from '../form/use-record-form';

const WEIGHTS = {
  totalWeight: { label: 'Total weight', other: 'averageWeight' },
  averageWeight: { label: 'Average weight', other: 'totalWeight' },
} as const;

const BASES = [
  { value: 'live', label: 'Live weight' },
  { value: 'carcass', label: 'Carcass weight' },
];

/** One weight is typed, and the other shows what that comes to. */
function WeightField({ form, name }: FormProps & { name: keyof typeof WEIGHTS }): ReactElement {
  const { label, other } = WEIGHTS[name];
  const field = useField<string, RecordValues>({ control: form.fields.control, name });
  const derived = priceFigures(form.input)[name];
  return (
    <NumberField
      {...field}
      label={label}
      unit={form.setup.farm.weightUnit}
      placeholder={derived ? `= ${form.format.weight(derived, '')}` : undefined}
      onChange={(text) => {
        form.fields.setValue(other, '', { shouldValidate: true });
        field.onChange(text);
      }}
    />
  );
}

export function WeightFields({ form }: FormProps): ReactElement {
  const { kind, values, inUnits } = form;
  const totalOnly = isTrade(kind) && values.priceMode === 'weightPerKg' && !values.averageWeight;
  const mayBeKilled = (kind === 'sale' || kind === 'used') && !inUnits;
  return (
    <>
      <Columns>
        <WeightField form={form} name="totalWeight" />
        {!totalOnly && <WeightField form={form} name="averageWeight" />}
      </Columns>
      {(mayBeKilled || values.weightBasis === 'carcass') && (
        <FormSegmented
          hideLabel
          control={form.fields.control}
          name="weightBasis"
          label="Kind of weight"
          options={BASES}
        />
      )}
    </>
  );
}
