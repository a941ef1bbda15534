import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { FormError } from '@/ui/form';
import { Text } from '@/ui/text';
import type { FormProps } from './use-record-form';

interface SaveBarProps extends FormProps {
  label?: string;
  onSave: () => Promise<void>;
  onSaveAndAdd?: () => Promise<void>;
}

export function SaveBar({
  form,
  label = 'Save',
  onSave,
  onSaveAndAdd,
}: SaveBarProps): ReactElement {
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
      <View style={styles.buttons}>
        {onSaveAndAdd && (
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={onSaveAndAdd}
            style={styles.another}
          />
        )}
        <Button label={label} onPress={onSave} style={styles.save} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  another: { flexShrink: 1, paddingHorizontal: 12 },
  save: { flexGrow: 1, maxWidth: '100%' },
});
