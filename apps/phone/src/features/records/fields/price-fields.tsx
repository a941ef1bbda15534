import type { PriceMode } from '@stockbook/domain/model/record';
import { singleUnit } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { FormNumber, FormSegmented } from '@/ui/form';
import type { Option } from '@/ui/option';
import { PRICE_OF_MODE } from '../form/record-values';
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

export function PriceFields({ form }: FormProps): ReactElement {
  const { fields, values, stockType, inUnits, setup, format } = form;
  const { currency, weightUnit } = setup.farm;
  const name = PRICE_OF_MODE[values.priceMode];
  const byWeight = name === 'pricePerWeight';
  const labels = {
    totalPrice: 'Total price',
    pricePerHead: `Price per ${singleUnit(stockType)}`,
    pricePerWeight: `Price per ${values.pricedPer === 'hundred' ? '100 ' : ''}${weightUnit}`,
  };
  return (
    <>
      <FormSegmented
        control={fields.control}
        name="priceMode"
        label="Priced by"
        options={priceModes(form)}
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
      <FormNumber
        key={name}
        control={fields.control}
        name={name}
        label={labels[name]}
        prefix={format.currencySign(currency)}
      />
      {(!inUnits || byWeight || Boolean(values.totalWeight || values.averageWeight)) && (
        <WeightFields form={form} />
      )}
    </>
  );
}
