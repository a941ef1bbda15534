import { priceFigures } from '@stockbook/domain/pricing/price';
import { describeRecord } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { FormError } from '@/ui/form';
import { Text } from '@/ui/text';
import { ClearDates } from '../../health/clear-dates';
import type { FormProps } from './use-record-form';

interface SaveBarProps extends FormProps {
  onSave: () => Promise<void>;
  onSaveAndAdd?: () => Promise<void>;
}

/** The keyboard covers the price panel, so its last line is repeated above the buttons. */
function RunningTotal({ form: { input, setup, format } }: FormProps): ReactElement | null {
  const { title, amount } = describeRecord(input, setup, format);
  if (!input.quantityMilli || !input.stockTypeId || priceFigures(input).totalCents === undefined)
    return null;
  return (
    <View aria-hidden style={styles.total}>
      <Text variant="detail" numberOfLines={1} style={styles.trade}>
        {input.fees ? `${title}, net` : title}
      </Text>
      <Text variant="figure" colour="green">
        {amount}
      </Text>
    </View>
  );
}

export function SaveBar({ form, onSave, onSaveAndAdd }: SaveBarProps): ReactElement {
  const { control } = form.fields;
  const { errors } = useFormState({ control });
  // The field at fault may be scrolled out of sight.
  const fieldAtFault = !errors.root && Object.keys(errors).length > 0;
  return (
    <>
      <FormError control={control} />
      {fieldAtFault && (
        <Text variant="detail" colour="red">
          Not saved. Check what is marked in red.
        </Text>
      )}
      <RunningTotal form={form} />
      <ClearDates form={form} />
      <View style={styles.buttons}>
        {onSaveAndAdd && (
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={onSaveAndAdd}
            style={styles.another}
          />
        )}
        <Button label="Save" onPress={onSave} style={styles.save} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'baseline', gap: 12, marginTop: -4 },
  trade: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 8 },
  another: { flexShrink: 1, paddingHorizontal: 12 },
  save: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
