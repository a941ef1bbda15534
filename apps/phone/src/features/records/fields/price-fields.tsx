import type { PriceMode } from '@stockbook/domain/model/record';
import { priceFigures } from '@stockbook/domain/pricing/price';
import { singleUnit } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { FormSegmented, useField } from '@/ui/form';
import { NumberField } from '@/ui/number-field';
import type { Option } from '@/ui/option';
import { Segmented } from '@/ui/segmented';
import { carryPrice, priceShown } from '../form/carry-price';
import { PRICE_OF_MODE, type RecordValues } from '../form/record-values';
import type { FormProps, RecordForm } from '../form/use-record-form';
import { WeightFields } from './weight-fields';

/** Wool in bales may be sold by weight. What is already counted by weight or volume is not. */
const MEASURES = /^(m?l|litre|liter|gal|gallon|kg|lb|t|ton|tonne)$/i;

function priceModes({ stockType, inUnits, setup, values }: RecordForm): Option<PriceMode>[] {
  const unit = singleUnit(stockType);
  const { weightUnit } = setup.farm;
  const modes = [
    { value: 'perHead', label: `Per ${unit}`, suits: true },
    { value: 'perKg', label: `Per ${weightUnit}`, suits: !MEASURES.test(unit) },
    { value: 'weightPerKg', label: `Total ${weightUnit}`, suits: !inUnits },
    { value: 'total', label: 'Total price', suits: true },
  ] as const;
  return modes.filter(({ value, suits }) => suits || value === values.priceMode);
}

function PriceField({ form }: FormProps): ReactElement {
  const { fields, values, input, stockType, setup, format } = form;
  const { currency, weightUnit } = setup.farm;
  const name = PRICE_OF_MODE[values.priceMode];
  const field = useField<string, RecordValues>({ control: fields.control, name });
  const labels = {
    totalPrice: 'Total price',
    pricePerHead: `Price per ${singleUnit(stockType)}`,
    pricePerWeight: `Price per ${values.pricedPer === 'hundred' ? '100 ' : ''}${weightUnit}`,
  };
  const keptCents = values.priceTypedAs ? priceFigures(input).totalCents : undefined;
  return (
    <NumberField
      {...field}
      label={labels[name]}
      prefix={format.currencySign(currency)}
      value={values.priceTypedAs ? priceShown(values, input, format) : field.value}
      hint={
        keptCents === undefined
          ? undefined
          : `The total stays ${format.money(keptCents, currency)} unless you type a price here.`
      }
      onChange={(text) => {
        form.set({ priceTypedAs: '' });
        field.onChange(text);
      }}
    />
  );
}

export function PriceFields({ form }: FormProps): ReactElement {
  const { fields, values, inUnits } = form;
  const { weightUnit } = form.setup.farm;
  const name = PRICE_OF_MODE[values.priceMode];
  const byWeight = name === 'pricePerWeight';
  return (
    <>
      <Segmented
        label="Priced by"
        options={priceModes(form)}
        value={values.priceMode}
        onChange={(mode) => form.set(carryPrice(fields.getValues(), mode, form))}
      />
      {byWeight && weightUnit === 'lb' && (
        <FormSegmented
          hideLabel
          control={fields.control}
          name="pricedPer"
          label="The price is for"
          options={[
            { value: 'one', label: 'Each lb' },
            { value: 'hundred', label: 'Each 100 lb' },
          ]}
        />
      )}
      <PriceField key={name} form={form} />
      {(!inUnits || byWeight || Boolean(values.totalWeight || values.averageWeight)) && (
        <WeightFields form={form} />
      )}
    </>
  );
}
