import { addNamed } from '@stockbook/device/setup/named-rows';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import type { FieldProps } from '@/ui/field';
import { Picker } from '@/ui/picker';

export function OwnerPicker(field: FieldProps<string>): ReactElement {
  const { farmId, setup, device } = useFarm();
  const contacts = setup.contacts.map(({ id, name }) => ({ value: id, label: name }));
  const save = async (name: string): Promise<string> =>
    (await addNamed(device, farmId, 'contacts', { name, role: 'other' })).id;
  return (
    <Picker
      {...field}
      options={[{ value: '', label: 'This farm' }, ...contacts]}
      create={{ noun: 'contact', save }}
    />
  );
}
