import { priceFigures } from '@stockbook/domain/pricing/price';
import { isTrade } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { Columns } from '@/ui/block';
import { FormSegmented, useField } from '@/ui/form';
import { NumberField } from '@/ui/number-field';
import type { RecordValues } from '../form/record-values';
import type { FormProps } from '../form/use-record-form';

export const OTHER_WEIGHT = {
  totalWeight: 'averageWeight',
  averageWeight: 'totalWeight',
  carcassWeight: 'averageCarcassWeight',
  averageCarcassWeight: 'carcassWeight',
} as const;

const BASES = [
  { value: 'live', label: 'Live weight' },
  { value: 'carcass', label: 'Carcass weight' },
] as const;

interface WeightFieldProps extends FormProps {
  name: keyof typeof OTHER_WEIGHT;
  label: string;
}

/** One weight is typed, and the other shows what that comes to. */
function WeightField({ form, name, label }: WeightFieldProps): ReactElement {
  const field = useField<string, RecordValues>({ control: form.fields.control, name });
  const derived = priceFigures(form.input)[name];
  return (
    <NumberField
      {...field}
      label={label}
      unit={form.setup.farm.weightUnit}
      placeholder={derived ? `= ${form.format.weight(derived, '')}` : undefined}
      onChange={(text) => {
        form.fields.setValue(OTHER_WEIGHT[name], '', { shouldValidate: true });
        field.onChange(text);
      }}
    />
  );
}

/** A weight that has been typed stays in view, whichever kind is chosen. */
export function WeightFields({ form }: FormProps): ReactElement {
  const { kind, values, inUnits } = form;
  const totalOnly = isTrade(kind) && values.priceMode === 'weightPerKg';
  const mayBeKilled = (kind === 'sale' || kind === 'used') && !inUnits;
  const killed =
    values.weightBasis === 'carcass' ||
    Boolean(values.carcassWeight || values.averageCarcassWeight);
  return (
    <>
      <Columns>
        <WeightField
          form={form}
          name="totalWeight"
          label={killed ? 'Total live' : 'Total weight'}
        />
        {(!totalOnly || values.averageWeight !== '') && (
          <WeightField
            form={form}
            name="averageWeight"
            label={killed ? 'Average live' : 'Average weight'}
          />
        )}
      </Columns>
      {(mayBeKilled || killed) && (
        <FormSegmented
          hideLabel={!killed || !isTrade(kind)}
          control={form.fields.control}
          name="weightBasis"
          label={isTrade(kind) ? 'Priced on' : 'Kind of weight'}
          options={BASES}
        />
      )}
      {killed && (
        <Columns>
          <WeightField form={form} name="carcassWeight" label="Total carcass" />
          <WeightField form={form} name="averageCarcassWeight" label="Average carcass" />
        </Columns>
      )}
    </>
  );
}
