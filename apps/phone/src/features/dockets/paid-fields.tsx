import { explainDifference } from '@stockbook/domain/dockets/difference';
import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { PlainInput } from '../records/fields/plain-input';
import { feeValues } from '../records/form/record-values';
import type { DocketForm } from './use-docket-form';

export function PaidFields({ docket: { terms, lines } }: { docket: DocketForm }): ReactElement {
  const { values, setup, format } = terms;
  const difference = explainDifference(
    lines.map(({ input }) => input),
    setup,
    format,
  );
  const { fee } = difference ?? {};
  const name = fee && {
    label: 'Name the difference',
    onPress() {
      terms.set({ fees: [...values.fees, feeValues(fee, format)] });
      // Its field is there only once the form has been drawn again.
      requestAnimationFrame(() => terms.fields.setFocus(`fees.${values.fees.length}.label`));
    },
  };
  return (
    <>
      <PlainInput
        form={terms}
        field="amountPaidCents"
        hint={
          difference
            ? undefined
            : 'The docket’s last figure, to check yours against. It can be left out.'
        }
      />
      {difference && (
        <Banner
          status={fee ? 'attention' : 'good'}
          title={difference.title}
          message={difference.message}
          action={name}
        />
      )}
      {values.paidOn === '' && <PlainInput form={terms} field="unpaid" label="Still to be paid" />}
    </>
  );
}
