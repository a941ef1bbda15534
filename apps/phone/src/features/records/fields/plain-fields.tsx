import { isTrade } from '@stockbook/domain/records/kinds';
import { MILLI } from '@stockbook/domain/values/decimal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { useToday } from '@/services/today';
import { FormDate, FormText } from '@/ui/form';
import { CountResult } from '../count-result';
import type { FormProps } from '../form/use-record-form';

export function DayField({ form }: FormProps): ReactElement {
  return <FormDate control={form.fields.control} name="date" label="Date" max={useToday()} />;
}

export function ReferenceField({ form }: FormProps): ReactElement {
  return (
    <FormText
      control={form.fields.control}
      name="reference"
      label="Reference"
      placeholder={isTrade(form.kind) ? 'Waybill or receipt number' : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function CountSoFar({
  form: { values, format, onHandMilli },
}: FormProps): ReactElement | null {
  if (onHandMilli === undefined) return null;
  return (
    <CountResult
      stockTypeId={values.stockTypeId}
      bookMilli={onHandMilli}
      countedMilli={readTyped(values.quantity, MILLI, format)}
    />
  );
}
