import { farmTax } from '@stockbook/domain/pricing/tax';
import { type Problem, refuseAny } from '@stockbook/domain/values/refusal';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Columns } from '@/ui/block';
import { FormError, useSubmit } from '@/ui/form';
import { FeeFields } from '../records/fields/fee-fields';
import { Fold } from '../records/fields/fold';
import { PlaceFields } from '../records/fields/place-fields';
import { DayField } from '../records/fields/plain-fields';
import { PlainInput } from '../records/fields/plain-input';
import { PriceFields } from '../records/fields/price-fields';
import { QuantityField } from '../records/fields/quantity-field';
import { formFieldFor, PRICE_OF_MODE } from '../records/form/record-values';
import { useRecordForm } from '../records/form/use-record-form';
import type { DocketForm, ReadLine } from './use-docket-form';

export interface LinesProps {
  docket: DocketForm;
  /** Of all the lines. */
  problems: readonly Problem[];
}

/** One line's own form, which hands each change to the docket. */
export function LineFields({
  docket,
  line,
  problems,
}: LinesProps & { line: ReadLine }): ReactElement {
  const { terms, lines } = docket;
  const form = useRecordForm(terms.kind, line.values, {
    edited: line.stored,
    placeSettled: line.id !== docket.addedId,
  });
  const { fields, values } = form;

  const handUp = useEffectEvent(() => docket.change(line.id, values));
  useEffect(() => handUp(), [values]);

  const showProblems = useEffectEvent(
    useSubmit(
      fields,
      () => refuseAny(problems.filter((problem) => problem.line === lines.indexOf(line))),
      (field) => formFieldFor(field, values.priceMode),
    ),
  );
  useEffect(() => void showProblems(), [problems]);

  const focus = useEffectEvent(() => {
    if (line.id === docket.addedId)
      fields.setFocus(values.quantity ? PRICE_OF_MODE[values.priceMode] : 'quantity');
  });
  useEffect(() => focus(), []);

  const several = lines.length > 1;
  const { taxName } = farmTax(form.setup.farm);
  return (
    <>
      <FormError control={fields.control} />
      <Columns>
        <QuantityField form={form} />
        {(several || line.stored.grade) && (
          <PlainInput form={form} field="grade" autoCapitalize="characters" />
        )}
      </Columns>
      <PriceFields form={form} />
      <Fold
        label={several ? 'Stock, date or fees of this line' : 'Change the stock or date'}
        needed={values.fees.length > 0 || values.untaxed !== ''}
      >
        <PlaceFields form={form} />
        <DayField form={form} />
        {terms.values.taxRate !== '' && (
          <PlainInput form={form} field="untaxed" label={`No ${taxName} on this stock`} />
        )}
        {(several || values.fees.length > 0) && (
          <FeeFields
            form={form}
            taxed={terms.values.taxRate !== ''}
            label="Charge this line a fee"
          />
        )}
      </Fold>
    </>
  );
}
