import { addAnimal, editAnimal } from '@stockbook/device/animals/save-animal';
import type { AnimalLife } from '@stockbook/domain/animals/life';
import { animalName, showEid } from '@stockbook/domain/animals/tags';
import { type Animal, type AnimalFields, type Sex, SEXES } from '@stockbook/domain/model/animal';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { useToday } from '@/services/today';
import { Columns } from '@/ui/block';
import {
  FormDate,
  FormPicker,
  FormText,
  SaveButton,
  useField,
  useLeaveGuard,
  useSubmit,
} from '@/ui/form';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { type Parent, ParentField } from './parent-field';
import { readTags, TagFields } from './tag-fields';

interface AnimalValues extends Record<
  'eid' | 'vid' | 'vidColour' | 'breed' | 'bornOn' | 'notes',
  string
> {
  sex: Sex | '';
  dam: Parent;
  sire: Parent;
}

const SEX_OPTIONS = Object.entries({ ...SEXES, '': 'Not known' }).map(([value, label]) => ({
  value,
  label,
}));

const tidy = (text: string): string | undefined => text.trim() || undefined;

const parentOf = (animal: Animal | undefined, name = ''): Parent =>
  animal ? { id: animal.id, name: animalName(animal) } : { id: '', name };

function valuesOf(life: AnimalLife | undefined): AnimalValues {
  const {
    eid,
    vid = '',
    vidColour = '',
    sex = '',
    breed = '',
    bornOn = '',
    notes = '',
  } = life?.animal ?? {};
  return {
    ...{ eid: eid ? showEid(eid) : '', vid, vidColour, sex, breed, bornOn, notes },
    dam: parentOf(life?.dam, life?.animal.damName),
    sire: parentOf(life?.sire, life?.animal.sireName),
  };
}

function readAnimal({ dam, sire, ...values }: AnimalValues): AnimalFields {
  return {
    ...readTags(values),
    sex: values.sex || undefined,
    breed: tidy(values.breed),
    bornOn: tidy(values.bornOn),
    notes: tidy(values.notes),
    damId: tidy(dam.id),
    damName: dam.id ? undefined : tidy(dam.name),
    sireId: tidy(sire.id),
    sireName: sire.id ? undefined : tidy(sire.name),
  };
}

export function AnimalForm({ life }: { life?: AnimalLife }): ReactElement {
  const { farmId, device } = useFarm();
  const id = life?.animal.id;
  const [opened] = useState(life?.animal);
  const form = useForm({ defaultValues: valuesOf(life) });
  const { control } = form;
  useLeaveGuard(control);
  const dam = useField<Parent, AnimalValues>({ control, name: 'dam' });
  const sire = useField<Parent, AnimalValues>({ control, name: 'sire' });
  const write = async (values: AnimalValues): Promise<void> => {
    if (id) {
      await editAnimal(device, farmId, id, readAnimal(values), opened);
      goBack();
    } else {
      router.replace(`/animals/${(await addAnimal(device, farmId, readAnimal(values))).id}`);
    }
    toast('Animal saved');
  };
  const save = useSubmit(form, write, (field) => /^(dam|sire)/.exec(field)?.[0]);

  return (
    <Screen
      padded
      title={id ? 'Edit animal' : 'New animal'}
      footer={<SaveButton control={control} onPress={save} />}
    >
      <FormProvider {...form}>
        <TagFields autoFocus={!id} />
      </FormProvider>
      <Columns least={150}>
        <FormPicker control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
        <FormText control={control} name="breed" label="Breed" autoCapitalize="words" />
      </Columns>
      <FormDate clearable control={control} name="bornOn" label="Born" max={useToday()} />
      <Columns least={150}>
        <ParentField label="Dam" childId={id} {...dam} />
        <ParentField label="Sire" childId={id} {...sire} />
      </Columns>
      <FormText multiline control={control} name="notes" label="Notes" />
    </Screen>
  );
}
