import { rememberedProducts } from '@stockbook/device/attachments/read-treatments';
import type { Health } from '@stockbook/domain/model/attachment';
import { nameKey } from '@stockbook/domain/model/setup';
import { type ReactElement, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useFarmQuery } from '@/services/farm-query';
import { Columns } from '@/ui/block';
import { Chip, ChipRow } from '@/ui/chips';
import { FormNumber, FormText, useField } from '@/ui/form';
import { matching } from '@/ui/search';
import { TextField } from '@/ui/text-field';
import { productValues, type TreatmentValues } from './treatment-values';

const MOST_SUGGESTED = 4;
const REMEMBERED = ['treatment', 'dose', 'withholdDays'] as const;

export function ProductFields({ form }: { form: UseFormReturn<TreatmentValues> }): ReactElement {
  const { control } = form;
  const { data: products = [] } = useFarmQuery(['products'], rememberedProducts);
  const field = useField<string, TreatmentValues>({ control, name: 'product' });
  const typed = useWatch({ control, name: 'product' });
  const find = (name: string): Health | undefined =>
    products.find(({ product }) => nameKey(product) === nameKey(name));
  const filledFrom = useRef<Health>(undefined);

  /** What was filled in for one product goes when the name changes. What was typed stays. */
  const setProduct = (name: string, tapped = false): void => {
    const before = productValues(filledFrom.current);
    const after = productValues((filledFrom.current = find(name)));
    field.onChange(name);
    for (const each of REMEMBERED) {
      if (!tapped && !['', before[each]].includes(form.getValues(each))) continue;
      form.setValue(each, after[each], { shouldDirty: true });
      form.clearErrors(each);
    }
  };
  const suggested = find(typed) ? [] : matching(products, typed, ({ product }) => product);

  return (
    <>
      <TextField {...field} label="Product" autoCorrect={false} onChange={setProduct} />
      {suggested.length > 0 && (
        <ChipRow>
          {suggested.slice(0, MOST_SUGGESTED).map(({ product }) => (
            <Chip key={product} label={product} onPress={() => setProduct(product, true)} />
          ))}
        </ChipRow>
      )}
      <Columns>
        <FormNumber control={control} name="withholdDays" label="Withholding" unit="days" whole />
        <FormText control={control} name="dose" label="Dose" autoCapitalize="none" />
      </Columns>
      <Columns>
        <FormText control={control} name="treatment" label="Treatment" />
        <FormText
          control={control}
          name="batch"
          label="Batch number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
    </>
  );
}
