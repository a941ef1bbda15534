import { addNamed, deleteNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { CONTACT_ROLES } from '@stockbook/domain/model/contact';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Block } from '@/ui/block';
import { FormChips, FormText, SaveButton, useLeaveGuard, useSubmit } from '@/ui/form';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { offerUndo } from '@/ui/undo-bar';
import { PropertyNumberField } from '../movements/property-number-field';
import { MergeItem } from '../setup/merge';
import { ROLES } from './roles';

const ROLE_OPTIONS = CONTACT_ROLES.map((value) => ({ value, label: ROLES[value].label }));

export function ContactForm({ id }: { id?: string }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const contact = setup.contact(id);
  const { name = '', role = 'other', phone = '', notes = '', propertyNumber = '' } = contact ?? {};
  const [opened] = useState(contact);
  const form = useForm({ defaultValues: { name, role, phone, notes, propertyNumber } });
  const { control } = form;
  useLeaveGuard(control);

  const save = useSubmit(form, async (values) => {
    const fields = {
      ...values,
      phone: values.phone.trim() || undefined,
      propertyNumber: values.propertyNumber.trim() || undefined,
      notes: values.notes.trim() || undefined,
    };
    if (contact) await editNamed(device, farmId, 'contacts', contact.id, fields, opened);
    else await addNamed(device, farmId, 'contacts', fields);
    toast('Contact saved');
    goBack();
  });
  const remove = useSubmit(form, async () => {
    if (!contact) return;
    await deleteNamed(device, farmId, 'contacts', contact.id);
    offerUndo(`${contact.name} deleted`, () =>
      editNamed(device, farmId, 'contacts', contact.id, { deletedAt: undefined }),
    );
    router.dismissTo('/contacts');
  });

  const footer = <SaveButton control={control} onPress={save} />;
  return (
    <Screen title={contact ? 'Edit contact' : 'New contact'} footer={footer}>
      <Block>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={!contact}
        />
        <FormChips control={control} name="role" label="Role" options={ROLE_OPTIONS} />
        <FormText control={control} name="phone" label="Phone" inputMode="tel" />
        <PropertyNumberField control={control} name="propertyNumber" />
        <FormText control={control} name="notes" label="Notes" multiline />
      </Block>
      {contact && (
        <Section>
          <MergeItem
            table="contacts"
            row={contact}
            onMerged={() => router.dismissTo('/contacts')}
          />
          <ListItem icon="trash-can-outline" colour="red" title="Delete contact" onPress={remove} />
        </Section>
      )}
    </Screen>
  );
}
