import type { RecordKind } from '@stockbook/domain/model/record';
import { MILLI } from '@stockbook/domain/values/decimal';
import { typedFigure } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { FormNumber } from '@/ui/form';
import type { FormProps } from '../form/use-record-form';

export const OFTEN_WHOLE_MOB: RecordKind[] = [
  'transfer',
  'reclass',
  'sale',
  'weighing',
  'left',
  'mating',
  'scanning',
  'weaning',
];
const QUALIFIERS: Partial<Record<RecordKind, string>> = {
  count: ' counted',
  weighing: ' weighed',
  treatment: ' treated',
  mating: ' mated',
  scanning: ' scanned',
  weaning: ' weaned',
};

export function QuantityField({ form }: FormProps): ReactElement {
  const { kind, fields, format, stockType, inUnits, edited, onHandMilli = 0 } = form;
  const takeAll = (): void =>
    fields.setValue('quantity', typedFigure(onHandMilli, MILLI, format), { shouldValidate: true });
  const blankIsAll = kind === 'treatment';
  const all = `All ${onHandMilli > 0 ? format.quantity(onHandMilli) : 'of them'}`;
  return (
    <FormNumber
      control={fields.control}
      name="quantity"
      label={`${inUnits ? 'Quantity' : 'Head'}${QUALIFIERS[kind] ?? ''}`}
      whole={!inUnits}
      unit={inUnits ? stockType?.unit : undefined}
      placeholder={blankIsAll ? all : undefined}
      autoFocus={!edited && !form.values.animals && !blankIsAll && stockType !== undefined}
      trailing={
        !edited &&
        onHandMilli > 0 &&
        OFTEN_WHOLE_MOB.includes(kind) && <Button variant="quiet" label={all} onPress={takeAll} />
      }
    />
  );
}
