import { firstBirthsAlarm, gestationOf } from '@stockbook/domain/breeding/gestation';
import { speciesKey } from '@stockbook/domain/species/species';
import { isDay } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { AlarmToggle } from '@/features/health/alarm-offer';
import { FormPicker } from '@/ui/form';
import { Toggle } from '@/ui/toggle';
import { locationOptions, stockTypeOptions } from '../records/fields/place-options';
import { useNewLocation, useNewStockType } from '../records/fields/use-creations';
import type { FormProps } from '../records/form/use-record-form';

export function BirthsAlarmOffer({ form }: FormProps): ReactElement {
  const { input, setup } = form;
  const dueOn = isDay(input.date) ? firstBirthsAlarm(input, setup).dueOn : undefined;
  const young = gestationOf(input.stockTypeId, setup)?.young ?? 'births';
  return <AlarmToggle form={form} label={`Alarm for the first ${young}`} dueOn={dueOn} />;
}

export function InYoungField({ form }: FormProps): ReactElement {
  return (
    <Toggle
      label={gestationOf(form.input.stockTypeId, form.setup)?.carrying ?? 'Pregnant'}
      hint={`They ${form.kind === 'sale' ? 'come off' : 'are added to'} the number mated.`}
      value={form.values.inYoung !== ''}
      onChange={(on) => form.set({ inYoung: on ? 'true' : '', seasonOf: '' })}
    />
  );
}

/** The transfer or reclass that a new weaning can make in the same save. */
export function WeanedToFields({ form }: FormProps): ReactElement {
  const { fields, values, stockType } = form;
  const types = stockTypeOptions(
    form,
    values.toStockTypeId,
    (each) =>
      each !== stockType &&
      speciesKey(each) === speciesKey(stockType) &&
      each.ownerId === stockType?.ownerId,
  );
  const places = locationOptions(form, { chosenId: values.toLocationId }).filter(
    ({ value }) => value !== values.locationId || value === values.toLocationId,
  );
  return (
    <>
      <FormPicker
        control={fields.control}
        name="toLocationId"
        label="Move to"
        options={[{ value: '', label: 'Same place' }, ...places]}
        create={useNewLocation()}
      />
      <FormPicker
        control={fields.control}
        name="toStockTypeId"
        label="Reclass as"
        options={[{ value: '', label: 'Same stock type' }, ...types]}
        create={useNewStockType('livestock', { ownerId: stockType?.ownerId })}
      />
    </>
  );
}
