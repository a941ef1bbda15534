import { MOST_FEES } from '@stockbook/domain/model/record';
import { singleUnit } from '@stockbook/domain/records/describe';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { FormNumber, FormSegmented, FormText } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Columns } from '@/ui/block';
import { themedStyles } from '@/ui/theme';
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

function FeeLine({
  form,
  index,
  onRemove,
}: FormProps & { index: number; onRemove: () => void }): ReactElement {
  const styles = useStyles();
  const { control } = form.fields;
  const { label = '', basis } = form.values.fees[index] ?? {};
  const fee = label.trim() || `Fee ${index + 1}`;
  const sign = form.format.currencySign(form.setup.farm.currency);
  return (
    <View style={styles.fee}>
      <Columns least={116}>
        <FormText
          control={control}
          name={`fees.${index}.label`}
          label={`Fee ${index + 1}`}
          placeholder="What for"
        />
        <FormNumber
          control={control}
          name={`fees.${index}.value`}
          label="How much"
          aria-label={`${fee}, how much`}
          {...(basis === 'percent' ? { unit: '%' } : { prefix: sign })}
        />
      </Columns>
      <View style={styles.line}>
        <View style={styles.basis}>
          <FormSegmented
            hideLabel
            control={control}
            name={`fees.${index}.basis`}
            label={`${fee} is charged`}
            options={[
              { value: 'amount', label: 'Flat' },
              { value: 'perHead', label: `Per ${singleUnit(form.stockType)}` },
              { value: 'percent', label: '%' },
            ]}
          />
        </View>
        <IconButton
          label={`Remove ${fee}`}
          icon="trash-can-outline"
          colour="red"
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

interface FeeChoicesProps extends FormProps {
  onChoose: (fees: FeeValues[]) => void;
  onClose: () => void;
}

function FeeChoices({ form, onChoose, onClose }: FeeChoicesProps): ReactElement {
  const { kind, values, setup, format } = form;
  const charged = useLatest(kind).filter(({ fees }) => fees?.length);
  const last = charged.find(({ contactId }) => contactId === values.contactId) ?? charged[0];
  const lastFees = values.fees.length === 0 ? last?.fees : undefined;
  return (
    <Sheet title="Add a fee" onClose={onClose}>
      <Section>
        {lastFees && (
          <Row
            icon="history"
            title={`As last time${last?.contactId ? ` with ${setup.contact(last.contactId)?.name ?? 'them'}` : ''}`}
            detail={lastFees.map(({ label }) => label).join(', ')}
            onPress={() => onChoose(lastFees.map((fee) => feeValues(fee, format)))}
          />
        )}
        {USUAL_FEES.map((fee) => (
          <Row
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
      {fields.map(({ id }, index) => (
        <FeeLine key={id} form={form} index={index} onRemove={() => remove(index)} />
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

const useStyles = themedStyles((colours) => ({
  fee: { gap: 8, paddingTop: 12, borderTopWidth: 1, borderColor: colours.rule },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  basis: { flex: 1 },
}));
