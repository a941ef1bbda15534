import { momentOn } from '@stockbook/domain/alarms/occurrences';
import { MORNING } from '@stockbook/domain/model/alarm';
import { clearDays } from '@stockbook/domain/records/treatment-words';
import type { Day } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { useToday } from '@/services/today';
import { FormToggle } from '@/ui/form';
import type { FormProps } from '../records/form/use-record-form';

type AlarmToggleProps = FormProps & { label: string; dueOn: Day | undefined };

/** For a day that follows from the record, unless that has passed. */
export function AlarmToggle({ form, label, dueOn }: AlarmToggleProps): ReactElement | null {
  const today = useToday();
  if (!dueOn || (dueOn <= today && !form.values.alarm)) return null;
  const hint = form.format.moment(momentOn({ dueTime: MORNING }, dueOn));
  return <FormToggle control={form.fields.control} name="alarm" label={label} hint={hint} />;
}

export function AlarmOffer({ form }: FormProps): ReactElement {
  const clearOn = clearDays(form.input).find(({ period }) => period === 'meat')?.clearOn;
  return <AlarmToggle form={form} label="Alarm on the day it clears" dueOn={clearOn} />;
}
