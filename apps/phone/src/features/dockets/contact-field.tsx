import { contactsElsewhere, takeContact } from '@stockbook/device/dockets/other-farms';
import { farmSetup } from '@stockbook/device/device';
import type { Farm } from '@stockbook/domain/model/farm';
import { nameKey } from '@stockbook/domain/model/setup';
import type { ReactElement } from 'react';
import { useNewContact } from '@/features/records/fields/use-creations';
import { useDevice, useFarms } from '@/services/device';
import { useFarmQuery } from '@/services/farm-query';
import { FormPicker, useField } from '@/ui/form';
import { type Option, optionOf } from '@/ui/option';
import { Picker } from '@/ui/picker';
import { toastError } from '@/ui/toast';
import type { RecordValues } from '../records/form/record-values';
import type { FormProps, RecordForm } from '../records/form/use-record-form';

/** A price and a weight carry over only between farms that count them alike. */
function useBuyers({ kind, edited, stockChosen, setup: { farm: own } }: RecordForm): Farm[] {
  const farms = useFarms().map(({ farm }) => farm);
  if (kind !== 'sale' || edited || stockChosen) return [];
  return farms.filter(
    ({ id, currency, weightUnit }) =>
      id !== own.id && currency === own.currency && weightUnit === own.weightUnit,
  );
}

function BuyerPlace({ form, buyer }: FormProps & { buyer: Farm }): ReactElement | null {
  const { data } = useFarmQuery(['setup', buyer.id], (device) => farmSetup(device, buyer.id));
  const options = (data?.locations ?? []).filter(({ archived }) => !archived).map(optionOf);
  if (options.length === 0) return null;
  return (
    <FormPicker
      control={form.fields.control}
      name="buyerLocationId"
      label="Where they go there"
      options={options}
    />
  );
}

/** The farm's own contacts, then the account's other farms, and then their contacts. */
export function ContactField({ form }: FormProps): ReactElement {
  const { kind, fields, values, setup } = form;
  const device = useDevice();
  const field = useField<string, RecordValues>({ control: fields.control, name: 'contactId' });
  const role = kind === 'sale' ? 'buyer' : 'seller';
  const buyers = useBuyers(form);
  const buyer = buyers.find(({ id }) => id === values.buyerFarmId);
  const isFarm = ({ name }: { name: string }): boolean =>
    [setup.farm, ...buyers].some((farm) => nameKey(farm.name) === nameKey(name));
  const { data: elsewhere = [] } = useFarmQuery(['contacts-elsewhere'], contactsElsewhere);

  const choose = async (value: string): Promise<void> => {
    const farm = buyers.find(({ id }) => id === value);
    const other = farm
      ? ({ name: farm.name, role } as const)
      : elsewhere.find(({ id }) => id === value);
    field.onChange(other ? await takeContact(device, setup.farm.id, other) : value);
    form.set({ buyerFarmId: farm?.id ?? '', buyerLocationId: '' });
  };
  const option =
    (detail?: string) =>
    ({ id, name }: { id: string; name: string }): Option => ({ value: id, label: name, detail });

  return (
    <>
      <Picker
        {...field}
        label={kind === 'sale' ? 'Sold to' : 'Bought from'}
        hint={buyer && `The purchase is recorded on ${buyer.name} as well.`}
        value={buyer?.id ?? field.value}
        options={[
          ...setup.contacts
            .filter((each) => !isFarm(each) || (!buyer && each.id === field.value))
            .map(option()),
          ...buyers.map(option('One of my farms')),
          ...elsewhere.filter((each) => !isFarm(each)).map(option('From another of my farms')),
          { value: '', label: 'No contact' },
        ]}
        create={useNewContact(role)}
        onChange={(value) => void choose(value).catch(toastError)}
      />
      {buyer && <BuyerPlace form={form} buyer={buyer} />}
    </>
  );
}
