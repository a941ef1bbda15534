import { clearDays, describeClearDays } from '@stockbook/domain/records/treatment-words';
import type { ReactElement } from 'react';
import { Text } from '@/ui/text';
import type { FormProps } from '../records/form/use-record-form';

/** What saving a treatment would do, as it is typed. */
export function ClearDates({ form: { input, format } }: FormProps): ReactElement | null {
  if (input.meatDays !== 0 && clearDays(input).length === 0) return null;
  return (
    <Text variant="label" colour="green" role="status" aria-live="polite">
      {describeClearDays(input, format)}
    </Text>
  );
}
