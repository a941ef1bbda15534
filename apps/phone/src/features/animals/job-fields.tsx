import type { RecordInput } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import type { ReactElement } from 'react';
import { DestinationFields } from '../records/fields/place-fields';
import { RecordFields } from '../records/form/record-fields';
import type { FormProps } from '../records/form/use-record-form';

/** A record without what says which stock it is, since the animals' tags say that. */
export function jobOf(
  input: RecordInput,
): Omit<RecordInput, 'stockTypeId' | 'locationId' | 'quantityMilli'> {
  const stock = {
    stockTypeId: undefined,
    locationId: undefined,
    quantityMilli: undefined,
    animals: undefined,
  };
  return withoutUndefined({ ...input, ...stock });
}

/** The rest of a record's form, for animals that are already chosen. */
export function JobFields({ form }: FormProps): ReactElement {
  const chosen = { ...form, stockChosen: true };
  return (
    <>
      {KINDS[form.kind].effect === 'move' && <DestinationFields form={chosen} />}
      <RecordFields form={chosen} />
    </>
  );
}
