import { treatedAnswers } from '@stockbook/domain/ledger/draw';
import { PERIODS, placeKey } from '@stockbook/domain/ledger/placement';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import type { RecordKind } from '@stockbook/domain/model/record';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import type { ReactElement } from 'react';
import { FormSegmented } from '@/ui/form';
import type { FormProps, RecordForm } from '../records/form/use-record-form';

const ANSWERS: Partial<Record<RecordKind, [stayed: string, went: string]>> = {
  death: ['Lived', 'Died'],
  count: ['Are here', 'Are missing'],
};

function headWithheld({ meant, balances, input }: RecordForm): number {
  const parts = balances?.find(({ id }) => id === placeKey(input))?.withheldParts ?? [];
  const periods = meant
    ? [meant.withheld, meant.notForExport, meant.milkWithheld]
    : PERIODS.map((period) => withheldOn(parts, input.date, period));
  return Math.max(...periods.map((withheld) => withheld?.head ?? 0));
}

function possibleAnswers(form: RecordForm): string[] {
  const { kind, input, values, onHandMilli = 0 } = form;
  const leaving = kind === 'count' ? onHandMilli - input.quantityMilli : input.quantityMilli;
  const withheld = headWithheld(form) * ONE_MILLI;
  const open = values.quantity !== '' && leaving > 0 && withheld > 0;
  return open ? treatedAnswers(onHandMilli, withheld, leaving) : [];
}

/** A sale or home kill is stopped and asked as it is saved, so its form does not ask as well. */
export function asksAboutTreated(form: RecordForm): boolean {
  return form.kind !== 'sale' && form.kind !== 'used' && possibleAnswers(form).length > 0;
}

export function TreatedOnesField({ form }: FormProps): ReactElement {
  const { kind, fields, values, format } = form;
  const [stayed, went] = ANSWERS[kind] ?? ['Stayed', 'Went'];
  const possible = possibleAnswers(form);
  const head = headWithheld(form);
  const options = [
    { value: 'stayed', label: stayed },
    { value: 'went', label: went },
  ].filter(({ value }) => possible.includes(value) || value === values.treatedOnes);
  return (
    <FormSegmented
      control={fields.control}
      name="treatedOnes"
      label="The treated ones"
      options={[
        ...options,
        { value: values.treatedOnes === 'anyway' ? 'anyway' : '', label: 'Not sure' },
      ]}
      hint={
        head > 0 && !possible.includes(values.treatedOnes)
          ? `${format.count(head)} withheld here. If you are not sure, the book allows for either.`
          : undefined
      }
    />
  );
}
