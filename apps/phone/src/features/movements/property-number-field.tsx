import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFeatures } from '@/services/features';
import { type Binding, FormText } from '@/ui/form';

/** Of a farm or a contact. Only a farm with tags has movements to report. */
export function PropertyNumberField<Values extends FieldValues>(
  binding: Binding<Values>,
): ReactElement | null {
  const uses = useFeatures();
  if (!uses('tags') && !uses('movements')) return null;
  return (
    <FormText
      {...binding}
      label="Property number"
      hint="Its PIC, NAIT number or CPH, for reporting movements."
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
