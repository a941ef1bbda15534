import { listRecords } from '@stockbook/device/records/list-records';
import { recordTitle } from '@stockbook/domain/records/describe';
import { likenessOf } from '@stockbook/domain/records/doubles';
import { isDay } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Text } from '@/ui/text';
import type { FormProps } from './use-record-form';

/** It only warns, since two truckloads or two sets of twins in a day are alike too. */
export function AlreadyRecorded({
  form: { input, setup, format },
  ownId,
}: FormProps & { ownId: string }): ReactElement | null {
  const { kind, date } = input;
  const { data: sameDay } = useFarmQuery(
    ['same-day', kind, date],
    (device, farmId) => listRecords(device, farmId, { kind, from: date, to: date }),
    { enabled: isDay(date) },
  );
  const alike = sameDay?.records.find(
    (record) => record.id !== ownId && likenessOf(record) === likenessOf(input),
  );
  if (!alike) return null;
  return (
    <Text variant="label" colour="amber" aria-live="polite">
      Already recorded that day: {recordTitle(alike, setup, format)}
    </Text>
  );
}
