import { deleteFarm } from '@stockbook/device/backup/delete-farm';
import { nameKey } from '@stockbook/domain/model/setup';
import { refuse } from '@stockbook/domain/values/refusal';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { Button, type ButtonProps } from '@/ui/button';
import { FormError, FormText, useSubmit } from '@/ui/form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useApi } from '../account/session-context';

interface DeleteSheetProps {
  name: string;
  /** Where the farm goes from. */
  from: string;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

function DeleteFarmSheet({ name, from, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const form = useForm({ defaultValues: { word: '' } });
  const remove = useSubmit(form, async ({ word }) => {
    if (nameKey(word) !== 'delete') refuse('word', 'Type the word “delete” to go ahead.');
    await onDelete();
    toast(`${name} deleted`);
  });
  return (
    <Sheet
      title={`Delete ${name}?`}
      padded
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button label="Delete for good" variant="danger" onPress={remove} />
        </>
      }
    >
      <Text>Every record and photo of this farm goes from {from}. This cannot be undone.</Text>
      <FormText
        control={form.control}
        name="word"
        label="Type “delete” to confirm"
        autoCapitalize="none"
      />
    </Sheet>
  );
}

type DeleteButtonProps = Omit<DeleteSheetProps, 'onClose'> & Omit<ButtonProps, 'onPress'>;

export function DeleteButton({ name, from, onDelete, ...look }: DeleteButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="trash-can-outline" {...look} onPress={() => setOpen(true)} />
      {open && <DeleteFarmSheet {...{ name, from, onDelete }} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DeleteFarm(): ReactElement {
  const { farmId, setup, device } = useFarm();
  const client = useApi();
  return (
    <DeleteButton
      label="Delete this farm"
      variant="danger"
      name={setup.farm.name}
      from="this device, the backup and the website"
      onDelete={() => deleteFarm(device, client, farmId)}
    />
  );
}
