import { MOST_FEES } from '@stockbook/domain/model/record';
import { farmTax } from '@stockbook/domain/pricing/tax';
import { singleUnit } from '@stockbook/domain/records/describe';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { FormNumber, FormSegmented, FormText } from '@/ui/form';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/theme';
import type { FeeValues } from '../form/record-values';
import type { FormProps } from '../form/use-record-form';
import { FeeChips, FeeSheet } from './fee-choices';
import { FoldButton } from './fold';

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
            label={premium ? 'Added' : 'Charged'}
            options={[
              { value: 'amount', label: 'Flat' },
              { value: 'perHead', label: `Per ${singleUnit(form.stockType)}` },
              { value: 'percent', label: '%' },
            ]}
          />
        </View>
        {taxed && (
          <Pressable
            role="checkbox"
            aria-label={`${taxName} on ${label}`}
            aria-checked={!untaxed}
            onPress={() =>
              form.fields.setValue(`fees.${index}.untaxed`, !untaxed, { shouldDirty: true })
            }
            style={({ pressed }) => [styles.tax, pressed && styles.pressed]}
          >
            <Icon name={untaxed ? 'checkbox-blank-outline' : 'checkbox-marked'} colour="green" />
            <Text variant="detail">{taxName}</Text>
          </Pressable>
        )}
      </View>
    </>
  );
}

interface FeeFieldsProps extends FormProps {
  /** Whether the docket has tax, where this form is only one of its lines. */
  taxed?: boolean;
  label?: string;
  /** Lays the common fees out, in place of a button. */
  laidOut?: boolean;
}

export function FeeFields({
  form,
  taxed = form.values.taxRate !== '',
  label: addLabel = 'Add a fee',
  laidOut,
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
      {fields.length < MOST_FEES &&
        (laidOut ? (
          <FeeChips form={form} onChoose={add} onMore={() => setChoosing(true)} />
        ) : (
          <FoldButton label={addLabel} onPress={() => setChoosing(true)} />
        ))}
      {choosing && <FeeSheet form={form} onChoose={add} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  value: { flexGrow: 8, flexBasis: 160 },
  basis: { flexGrow: 1, maxWidth: '100%' },
  // At the end of the labels' line, reaching up into the gap above to be large enough to tap.
  tax: {
    position: 'absolute',
    top: -22,
    right: 0,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 20,
    paddingLeft: 12,
  },
  pressed: { opacity: 0.6 },
});
