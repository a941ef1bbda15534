import { MOST_FEES } from '@stockbook/domain/model/record';
import { farmTax } from '@stockbook/domain/pricing/tax';
import { singleUnit } from '@stockbook/domain/records/describe';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chips';
import { FormNumber, FormSegmented, FormText } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import type { FeeValues } from '../form/record-values';
import type { FormProps } from '../form/use-record-form';
import { FeeChoices } from './fee-choices';
import { foldStyles } from './fold';

interface FeeLineProps extends FormProps {
  index: number;
  /** The label that the fee came with. Without one, the line asks for it. */
  name: string;
  taxed: boolean;
  onRemove: () => void;
}

function FeeLine({ form, index, name, taxed, onRemove }: FeeLineProps): ReactElement {
  const { control } = form.fields;
  const { basis, premium, untaxed } = form.values.fees[index] ?? {};
  const label = name || (premium ? 'Other premium' : 'Other fee');
  const { taxName } = farmTax(form.setup.farm);
  const sign = form.format.currencySign(form.setup.farm.currency);
  return (
    <>
      {!name && (
        <FormText control={control} name={`fees.${index}.label`} label="What the fee is for" />
      )}
      <View style={styles.line}>
        <View style={styles.value}>
          <FormNumber
            control={control}
            name={`fees.${index}.value`}
            label={label}
            {...(basis === 'percent' ? { unit: '%' } : { prefix: sign })}
            trailing={
              <IconButton
                label={`Remove ${label}`}
                icon="trash-can-outline"
                colour="red"
                onPress={onRemove}
              />
            }
          />
        </View>
        <View style={styles.basis}>
          <FormSegmented
            control={control}
            name={`fees.${index}.basis`}
            label={premium ? 'Paid' : 'Charged'}
            options={[
              { value: 'amount', label: 'Flat' },
              { value: 'perHead', label: `Per ${singleUnit(form.stockType)}` },
              { value: 'percent', label: '%' },
            ]}
          />
        </View>
        {taxed && (
          <View style={styles.tax}>
            <Chip
              role="checkbox"
              label={`No ${taxName}`}
              selected={untaxed}
              onPress={() =>
                form.fields.setValue(`fees.${index}.untaxed`, !untaxed, { shouldDirty: true })
              }
            />
          </View>
        )}
      </View>
    </>
  );
}

interface FeeFieldsProps extends FormProps {
  /** Whether the docket has tax, where this form is only one of its lines. */
  taxed?: boolean;
  label?: string;
}

export function FeeFields({
  form,
  taxed = form.values.taxRate !== '',
  label: addLabel = 'Add a fee',
}: FeeFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.fields.control, name: 'fees' });
  const [choosing, setChoosing] = useState(false);
  const add = (fees: FeeValues[]): void => {
    setChoosing(false);
    const at =
      fields.length +
      Math.max(
        0,
        fees.findIndex(({ value }) => !value),
      );
    append(fees, { focusName: `fees.${at}.${fees[0]?.label ? 'value' : 'label'}` });
  };
  return (
    <>
      {fields.map(({ id, label }, index) => (
        <FeeLine
          key={id}
          form={form}
          index={index}
          name={label}
          taxed={taxed}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MOST_FEES && (
        <Button
          variant="quiet"
          icon="plus"
          label={addLabel}
          onPress={() => setChoosing(true)}
          style={foldStyles.opener}
        />
      )}
      {choosing && <FeeChoices form={form} onChoose={add} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  value: { flexGrow: 8, flexBasis: 160 },
  basis: { flexGrow: 1, maxWidth: '100%' },
  tax: { justifyContent: 'flex-end' },
});
