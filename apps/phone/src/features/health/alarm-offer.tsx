import { momentOn } from '@stockbook/domain/alarms/occurrences';
import { MORNING } from '@stockbook/domain/model/alarm';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { useToday } from '@/services/today';
import { FormToggle } from '@/ui/form';
import { type TreatmentValues, typedClearDay } from './treatment-values';

export function AlarmOffer({
  control,
}: {
  control: Control<TreatmentValues>;
}): ReactElement | null {
  const format = useFormat();
  const today = useToday();
  const [date, withholdDays, alarm] = useWatch({
    control,
    name: ['date', 'withholdDays', 'alarm'],
  });
  const clearOn = typedClearDay(date, withholdDays, format);
  if (!clearOn || (clearOn <= today && !alarm)) return null;
  return (
    <FormToggle
      control={control}
      name="alarm"
      label="Alarm on the day it clears"
      hint={format.moment(momentOn({ dueTime: MORNING }, clearOn))}
    />
  );
}
