import { addNamed } from '@stockbook/device/setup/named-rows';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { FormPicker } from '@/ui/form';
import type { FormProps } from '../form/use-record-form';
import { PricePanel } from '../price-panel';
import { FeeFields } from './fee-fields';
import { ReferenceField } from './plain-fields';
import { PriceFields } from './price-fields';

function ContactField({ form: { kind, fields, setup } }: FormProps): ReactElement {
  const device = useDevice();
  const role = kind === 'sale' ? 'buyer' : 'seller';
  const save = async (name: string): Promise<string> =>
    (await addNamed(device, setup.farm.id, 'contacts', { name, role })).id;
  return (
    <FormPicker
      control={fields.control}
      name="contactId"
      label={kind === 'sale' ? 'Sold to' : 'Bought from'}
      options={[
        ...setup.contacts.map(({ id, name }) => ({ value: id, label: name })),
        { value: '', label: 'No contact' },
      ]}
      create={{ noun: 'contact', save }}
    />
  );
}

/** What a purchase or a sale takes from its docket, in the record's form and in Reconcile. */
export function DocketFields({ form }: FormProps): ReactElement {
  return (
    <>
      <PriceFields form={form} />
      <FeeFields form={form} />
      <PricePanel record={form.input} />
      <ContactField form={form} />
      <ReferenceField form={form} />
    </>
  );
}
