import { rememberedProducts } from '@stockbook/device/records/read-treatments';
import type { StockRecord } from '@stockbook/domain/model/record';
import { nameKey } from '@stockbook/domain/model/setup';
import { type ReactElement, useRef } from 'react';
import { Columns } from '@/ui/block';
import { useFarmQuery } from '@/services/farm-query';
import { useField } from '@/ui/form';
import { matching } from '@/ui/search';
import { Suggestions } from '@/ui/suggestions';
import { TextField } from '@/ui/text-field';
import { Fold } from '../records/fields/fold';
import { PlainInput } from '../records/fields/plain-input';
import { BLANK_VALUES, type RecordValues, valuesOf } from '../records/form/record-values';
import type { FormProps } from '../records/form/use-record-form';

/** The batch is left out: the last drum's number on a new drum would be a false record. */
const REMEMBERED = ['reason', 'dose', 'meatDays', 'esiDays', 'milkDays'] as const;

/** The latest treatment with each product, newest first. */
function useProducts(): readonly StockRecord[] {
  return useFarmQuery(['products'], rememberedProducts).data ?? [];
}

function lastWith(products: readonly StockRecord[], name: string): StockRecord | undefined {
  return products.find(({ product = '' }) => nameKey(product) === nameKey(name));
}

export function ProductField({ form }: FormProps): ReactElement {
  const { fields, values, setup, format } = form;
  const products = useProducts();
  const field = useField<string, RecordValues>({ control: fields.control, name: 'product' });
  const filledIn = useRef(BLANK_VALUES);

  /** What was filled in for one product goes when the name changes. What was typed stays. */
  const setProduct = (name: string, tapped = false): void => {
    const last = lastWith(products, name);
    const before = filledIn.current;
    filledIn.current = last ? valuesOf(last, setup, format) : BLANK_VALUES;
    field.onChange(name);
    for (const each of REMEMBERED) {
      if (tapped || ['', before[each]].includes(fields.getValues(each))) {
        form.set({ [each]: filledIn.current[each] });
      }
    }
  };
  const names = products.flatMap(({ product }) => product ?? []);
  return (
    <Suggestions
      offered={lastWith(products, values.product) ? [] : matching(names, values.product, String)}
      onChoose={(name) => setProduct(name, true)}
    >
      <TextField {...field} label="Product" autoCorrect={false} onChange={setProduct} />
    </Suggestions>
  );
}

export function PeriodFields({ form }: FormProps): ReactElement {
  const { esiDays, milkDays } = form.values;
  return (
    <>
      <Columns>
        <PlainInput form={form} field="meatDays" label="Meat withholding" />
        <PlainInput form={form} field="dose" autoCapitalize="none" />
      </Columns>
      <Fold label="Add export or milk days" needed={Boolean(esiDays || milkDays)}>
        <Columns>
          <PlainInput form={form} field="esiDays" label="Export (ESI)" />
          <PlainInput form={form} field="milkDays" label="Milk withholding" />
        </Columns>
      </Fold>
    </>
  );
}

export function BatchFields({ form }: FormProps): ReactElement {
  const { values } = form;
  const { batch, expiresOn = '' } = lastWith(useProducts(), values.product) ?? {};
  return (
    <Suggestions
      offered={batch && !values.batch ? [`Batch ${batch} again`] : []}
      onChoose={() => form.set({ batch, expiresOn })}
    >
      <Columns>
        <PlainInput form={form} field="batch" autoCapitalize="characters" />
        <PlainInput form={form} field="reason" />
      </Columns>
    </Suggestions>
  );
}

export function ExpiryField({ form }: FormProps): ReactElement {
  const { expiresOn, date } = form.values;
  const hint = expiresOn && expiresOn < date ? 'It had expired when it was given.' : undefined;
  return <PlainInput form={form} field="expiresOn" hint={hint} />;
}

export function GivenByField({ form }: FormProps): ReactElement {
  const people = useProducts().flatMap(({ givenBy }) => givenBy ?? []);
  return (
    <Suggestions
      offered={people}
      chosen={form.values.givenBy}
      onChoose={(givenBy) => form.set({ givenBy })}
    >
      <PlainInput form={form} field="givenBy" autoCapitalize="words" />
    </Suggestions>
  );
}
