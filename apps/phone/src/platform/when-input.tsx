import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay } from '@stockbook/domain/values/day';
import { type ReactElement, useState } from 'react';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { FieldButton } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { useColours } from '@/ui/theme';
import { WHEN_ICONS, type WhenInputProps } from './when-input-types';

/** The system's own date or time picker: a dialog on Android, and in a sheet on iOS. */
export function WhenInput({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: WhenInputProps): ReactElement {
  const { now } = useServices();
  const colours = useColours();
  const [draft, setDraft] = useState<Date>();
  const limits = {
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  };

  const choose = (date: Date): void => {
    setDraft(undefined);
    onChange(mode === 'date' ? localDay(date.getTime()) : date.toTimeString().slice(0, 5));
  };
  const open = (): void => {
    const local = mode === 'date' ? `${value}T12:00:00` : `${localDay(now())}T${value}:00`;
    const current = new Date(value ? local : now());
    if (process.env.EXPO_OS !== 'android') setDraft(current);
    else
      DateTimePickerAndroid.open({
        mode,
        value: current,
        ...limits,
        onValueChange: (_, date) => choose(date),
      });
  };

  return (
    <>
      <FieldButton {...field} empty={!value} icon={WHEN_ICONS[mode]} onPress={open} />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(undefined)}
          footer={<Button label="Done" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            testID="system-picker"
            mode={mode}
            value={draft}
            {...limits}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colours.green}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
