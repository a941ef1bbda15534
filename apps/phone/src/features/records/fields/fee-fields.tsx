import { MOST_FEES } from '@stockbook/domain/model/record';
import { singleUnit } from '@stockbook/domain/records/describe';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { FormNumber, FormSegmented, FormText } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { type FeeValues, feeValues } from '../form/record-values';
import { useLatest } from '../form/use-latest';
import type { FormProps } from '../form/use-record-form';
import { foldStyles } from './fold';

const USUAL_FEES: FeeValues[] = [
  { label: 'Commission', basis: 'percent', value: '' },
  { label: 'Freight', basis: 'amount', value: '' },
  { label: 'Yard fees', basis: 'perHead', value: '' },
  { label: 'Levy', basis: 'perHead', value: '' },
  { label: '', basis: 'amount', value: '' },
];

interface FeeLineProps extends FormProps {
  index: number;
  /** The label that the fee came with. Without one, the line asks for it. */
  name: string;
  onRemove: () => void;
}

function FeeLine({ form, index, name, onRemove }: FeeLineProps): ReactElement {
  const { control } = form.fields;
  const label = name || 'Other fee';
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
            {...(form.values.fees[index]?.basis === 'percent' ? { unit: '%' } : { prefix: sign })}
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
            label="Charged"
            options={[
              { value: 'amount', label: 'Flat' },
              { value: 'perHead', label: `Per ${singleUnit(form.stockType)}` },
              { value: 'percent', label: '%' },
            ]}
          />
        </View>
      </View>
    </>
  );
}

interface FeeChoicesProps extends FormProps {
  onChoose: (fees: FeeValues[]) => void;
  onClose: () => void;
}

function FeeChoices({ form, onChoose, onClose }: FeeChoicesProps): ReactElement {
  const { kind, values, setup, format } = form;
  const charged = useLatest(kind)?.filter(({ fees }) => fees?.length) ?? [];
  const last = charged.find(({ contactId }) => contactId === values.contactId) ?? charged[0];
  const lastFees = values.fees.length === 0 ? last?.fees : undefined;
  return (
    <Sheet title="Add a fee" onClose={onClose}>
      <Section>
        {lastFees && (
          <ListItem
            icon="history"
            title={`As last time${last?.contactId ? ` with ${setup.contact(last.contactId)?.name ?? 'them'}` : ''}`}
            detail={lastFees.map(({ label }) => label).join(', ')}
            onPress={() => onChoose(lastFees.map((fee) => feeValues(fee, format)))}
          />
        )}
        {USUAL_FEES.map((fee) => (
          <ListItem
            key={fee.label}
            title={fee.label || 'Something else'}
            onPress={() => onChoose([fee])}
          />
        ))}
      </Section>
    </Sheet>
  );
}

export function FeeFields({ form }: FormProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.fields.control, name: 'fees' });
  const [choosing, setChoosing] = useState(false);
  const add = (fees: FeeValues[]): void => {
    setChoosing(false);
    append(fees, { focusName: `fees.${fields.length}.${fees[0]?.label ? 'value' : 'label'}` });
  };
  return (
    <>
      {fields.map(({ id, label }, index) => (
        <FeeLine key={id} form={form} index={index} name={label} onRemove={() => remove(index)} />
      ))}
      {fields.length < MOST_FEES && (
        <Button
          variant="quiet"
          icon="plus"
          label="Add a fee"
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
});
