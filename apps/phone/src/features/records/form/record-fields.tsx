import { isTrade } from '@stockbook/domain/records/kinds';
import { MILLI } from '@stockbook/domain/values/decimal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { Columns } from '@/ui/block';
import { CountResult } from '../count-result';
import { CauseField } from '../fields/cause-field';
import { CountOrderField } from '../fields/count-order-field';
import { CustomFields } from '../fields/custom-fields';
import { DocketFields } from '../fields/docket-fields';
import { Fold } from '../fields/fold';
import { PlaceFields } from '../fields/place-fields';
import { AgeField, DayField, NotesField, ReferenceField } from '../fields/plain-fields';
import { QuantityField } from '../fields/quantity-field';
import { TreatmentNotice } from '../fields/treatment-notice';
import { WeightFields } from '../fields/weight-fields';
import type { FormProps } from './use-record-form';

/** Each kind's own fields, with the rarer ones folded away. */
export function RecordFields({ form }: FormProps): ReactElement {
  const { kind, inUnits, values } = form;
  const trade = isTrade(kind);
  const weighed = Boolean(values.totalWeight || values.averageWeight);
  const takesWeight = !trade && kind !== 'count' && (!inUnits || weighed);
  const weightInView = kind === 'weighing' || kind === 'opening';
  const folded = [
    kind === 'birth' && { name: 'age', filled: values.age, Field: AgeField },
    takesWeight && !weightInView && { name: 'weight', filled: weighed, Field: WeightFields },
    !trade && { name: 'reference', filled: values.reference, Field: ReferenceField },
    { name: 'notes', filled: values.notes, Field: NotesField },
  ].filter((part) => part !== false);

  return (
    <>
      <PlaceFields form={form} />
      {form.edited && <TreatmentNotice form={form} edited={form.edited} />}
      <QuantityField form={form} />
      {kind === 'count' && form.onHandMilli !== undefined && (
        <CountResult
          stockTypeId={values.stockTypeId}
          bookMilli={form.onHandMilli}
          countedMilli={readTyped(values.quantity, MILLI, form.format)}
        />
      )}
      {takesWeight && weightInView && <WeightFields form={form} />}
      <Columns least={156}>
        <DayField form={form} />
        {(kind === 'purchase' || kind === 'opening') && !inUnits && <AgeField form={form} />}
      </Columns>
      {form.edited && <CountOrderField form={form} edited={form.edited} />}
      {kind === 'death' && <CauseField form={form} />}
      {trade && <DocketFields form={form} />}
      <CustomFields form={form} />
      <Fold
        label={`Add ${folded.map(({ name }) => name).join(', ')}`}
        needed={folded.some(({ filled }) => filled)}
      >
        {folded.map(({ name, Field }) => (
          <Field key={name} form={form} />
        ))}
      </Fold>
    </>
  );
}
