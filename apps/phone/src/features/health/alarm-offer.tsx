import { momentOn } from '@stockbook/domain/alarms/occurrences';
import { MORNING } from '@stockbook/domain/model/alarm';
import { clearDays } from '@stockbook/domain/records/treatment-words';
import type { ReactElement } from 'react';
import { useToday } from '@/services/today';
import { FormToggle } from '@/ui/form';
import type { FormProps } from '../records/form/use-record-form';

export function AlarmOffer({
  form: { fields, values, input, format },
}: FormProps): ReactElement | null {
  const today = useToday();
  const clearOn = clearDays(input).find(({ period }) => period === 'meat')?.clearOn;
  if (!clearOn || (clearOn <= today && !values.alarm)) return null;
  return (
    <FormToggle
      control={fields.control}
      name="alarm"
      label="Alarm on the day it clears"
      hint={format.moment(momentOn({ dueTime: MORNING }, clearOn))}
    />
  );
}
