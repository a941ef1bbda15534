import type { ReactNode } from 'react';
import { FormDate, FormNumber, FormText } from '@/ui/form';
import type { FormProps } from '../form/use-record-form';

export function CustomFields({ form: { fields, stockType } }: FormProps): ReactNode {
  return stockType?.customFields
    ?.filter(({ archived }) => !archived)
    .map(({ key, label, type }) => {
      const binding = { control: fields.control, name: `customValues.${key}`, label } as const;
      if (type === 'date') return <FormDate key={key} clearable {...binding} />;
      return type === 'number' ? (
        <FormNumber key={key} {...binding} />
      ) : (
        <FormText key={key} {...binding} />
      );
    });
}
