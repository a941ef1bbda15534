import { isTrade } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { useToday } from '@/services/today';
import { FormDate, FormNumber, FormText } from '@/ui/form';
import type { FormProps } from '../form/use-record-form';

export function DayField({ form }: FormProps): ReactElement {
  return <FormDate control={form.fields.control} name="date" label="Date" max={useToday()} />;
}

export function AgeField({ form }: FormProps): ReactElement {
  return (
    <FormNumber
      whole
      control={form.fields.control}
      name="age"
      label="Age"
      unit="months"
      hint={
        form.kind === 'birth' ? 'For young stock first counted later, as at tailing.' : undefined
      }
    />
  );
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

export function NotesField({ form }: FormProps): ReactElement {
  return <FormText multiline control={form.fields.control} name="notes" label="Notes" />;
}
