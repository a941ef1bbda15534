import { type Day, FIRST_DAY, isDay, LAST_DAY } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WhenInput } from '@/platform/when-input';
import { useFormat } from '@/services/device';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';

export interface DateFieldProps extends FieldProps<Day> {
  /** It limits the calendar. In a browser a later date can still be typed. */
  max?: Day;
  /** Adds a button that sets the value to ''. */
  clearable?: boolean;
}

export function DateField({
  value = '',
  onChange,
  max = LAST_DAY,
  clearable,
  ...words
}: DateFieldProps): ReactElement {
  const format = useFormat();
  const { label, error } = words;
  const shown = isDay(value) ? format.day(value) : 'Choose a date';
  return (
    <Field {...words}>
      <View style={styles.line}>
        <View style={styles.input}>
          <WhenInput
            mode="date"
            invalid={Boolean(error)}
            {...{ label, value, shown, onChange, min: FIRST_DAY, max }}
          />
        </View>
        {clearable && value ? (
          <IconButton label={`Clear ${label}`} icon="close" onPress={() => onChange('')} />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
});
