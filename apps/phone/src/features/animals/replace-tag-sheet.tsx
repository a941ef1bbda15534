import { replaceTag } from '@stockbook/device/animals/save-animal';
import type { Animal } from '@stockbook/domain/model/animal';
import { refuse } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { SaveButton, useSubmit } from '@/ui/form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { readTags, TagFields } from './tag-fields';

export function ReplaceTagSheet({
  animal,
  onClose,
}: {
  animal: Animal;
  onClose: () => void;
}): ReactElement {
  const { farmId, device } = useFarm();
  const form = useForm({ defaultValues: { eid: '', vid: '', vidColour: animal.vidColour ?? '' } });
  const save = useSubmit(form, async (values) => {
    const tags = readTags(values);
    if (!tags.eid && !tags.vid) refuse('', 'Enter the new tag.');
    await replaceTag(device, farmId, animal.id, {
      ...withoutUndefined(tags),
      vidColour: tags.vidColour,
    });
    toast('Tag replaced');
    onClose();
  });
  const footer = <SaveButton control={form.control} label="Replace" onPress={save} />;
  return (
    <Sheet padded title="Its new tag" onClose={onClose} footer={footer}>
      <Text colour="muted">Fill in only the tag that is new.</Text>
      <FormProvider {...form}>
        <TagFields autoFocus />
      </FormProvider>
    </Sheet>
  );
}
