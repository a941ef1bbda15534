import { editNamed } from '@stockbook/device/setup/named-rows';
import { areaAsTyped, areaUnitOf, toSquareMetres } from '@stockbook/domain/map/area';
import type { Location } from '@stockbook/domain/model/location';
import { E4, toNumber } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { asTyped, readTyped } from '@stockbook/domain/values/typed-number';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Attachments } from '@/features/attachments/attachments';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { FormNumber, FormText, FormToggle, SaveButton, useLeaveGuard, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { BoundarySection } from '../map/boundaries/boundary-section';
import { Fold } from '../records/fields/fold';
import { NotFoundScreen } from '../shell/not-found-screen';
import { addOrBringBack } from './add-or-bring-back';
import { RetireSection } from './retire-section';

function LocationForm({ location }: { location: Location | undefined }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const unit = areaUnitOf(setup.farm);
  const stored = location?.areaSquareMetres;
  const areaText = (squareMetres: number): string =>
    asTyped(String(areaAsTyped(squareMetres, unit)), device.format);
  const initial = {
    name: location?.name ?? '',
    areaSquareMetres: stored ? areaText(stored) : '',
    offFarm: location?.offFarm ?? false,
  };
  const [opened] = useState(location);
  const form = useForm({ defaultValues: initial });
  const {
    control,
    reset,
    formState: { isSubmitSuccessful },
  } = form;
  useLeaveGuard(control);
  useEffect(() => {
    if (isSubmitSuccessful && !location) reset();
  }, [isSubmitSuccessful, location, reset]);

  const readArea = (text: string): number | undefined => {
    if (!text.trim()) return undefined;
    const areaE4 =
      readTyped(text, E4, device.format) ??
      refuse('areaSquareMetres', 'Enter an area, such as 12.5.');
    return toSquareMetres(toNumber(areaE4, E4), unit);
  };
  const write = async (values: typeof initial): Promise<void> => {
    const fields = {
      name: values.name,
      areaSquareMetres: readArea(values.areaSquareMetres),
      offFarm: values.offFarm || undefined,
    };
    const saved = await (location
      ? editNamed(device, farmId, 'locations', location.id, fields, opened)
      : addOrBringBack(device, farmId, 'locations', fields));
    toast(`${saved.name} saved`);
  };
  const save = useSubmit(form, (values) => write(values).then(goBack));
  const saveAndStay = useSubmit(form, (values) => write(values).then(() => form.setFocus('name')));

  return (
    <Screen
      title={location?.name ?? 'New location'}
      subtitle={location?.archived ? 'Archived' : undefined}
      footer={
        <>
          <SaveButton control={control} onPress={save} />
          {!location && (
            <Button label="Save and add another" variant="quiet" onPress={saveAndStay} />
          )}
        </>
      }
    >
      <Block>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={!location}
        />
        <FormNumber
          control={control}
          name="areaSquareMetres"
          label="Area"
          unit={unit}
          hint="Optional. It gives the stocking rate on the map."
        />
        <Fold label="Grazing off the farm" needed={initial.offFarm}>
          <FormToggle
            control={control}
            name="offFarm"
            label="This is off the farm"
            hint="Your stock here is still on hand, but is left out of your stocking rate."
          />
        </Fold>
      </Block>
      {location && (
        <BoundarySection
          location={location}
          onUseArea={(area) =>
            form.setValue('areaSquareMetres', areaText(area), { shouldDirty: true })
          }
        />
      )}
      {location && <Attachments parentType="location" parentId={location.id} />}
      {location && <RetireSection table="locations" row={location} />}
    </Screen>
  );
}

export function LocationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const location = useFarm().setup.location(id);
  return location || id === 'new' ? (
    <LocationForm key={id} location={location} />
  ) : (
    <NotFoundScreen />
  );
}
