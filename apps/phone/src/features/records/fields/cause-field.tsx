import { listRecords } from '@stockbook/device/records/list-records';
import { addMonths } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Suggestions } from '@/ui/suggestions';
import type { FormProps } from '../form/use-record-form';
import { PlainInput } from './plain-input';

const USUAL_CAUSES = ['Birthing', 'Weather', 'Illness', 'Injury', 'Predator', 'Unknown'];

/** The farm's own causes are offered first, so that one cause is not spelt three ways. */
export function CauseField({ form }: FormProps): ReactElement {
  const deaths = useFarmQuery(['latest-deaths'], (device, farmId) =>
    listRecords(device, farmId, { kind: 'death', from: addMonths(device.today(), -12) }),
  );
  const own = deaths.data?.records.flatMap(({ cause }) => cause ?? []);
  return (
    <Suggestions
      offered={own && [...own, ...USUAL_CAUSES]}
      chosen={form.values.cause}
      onChoose={(cause) => form.set({ cause })}
    >
      <PlainInput form={form} field="cause" placeholder="Optional" />
    </Suggestions>
  );
}
