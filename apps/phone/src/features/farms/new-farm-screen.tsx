import { createFarm } from '@stockbook/device/setup/farms';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDevice } from '@/services/device';
import { useSwitchFarm } from '@/services/farm';
import { startAt } from '@/services/navigation';
import { Chip, ChipRow } from '@/ui/chips';
import { Field, type FieldProps } from '@/ui/field';
import {
  FormPicker,
  FormSegmented,
  FormText,
  SaveButton,
  useLeaveGuard,
  useSubmit,
} from '@/ui/form';
import { Screen } from '@/ui/screen';
import { currencyOptions, usualUnits, WEIGHT_UNITS } from './farm-units';
import { ENTERPRISES, starterStockTypes } from './starter-stock';

function Enterprises({ label, value = [], onChange }: FieldProps<string[]>): ReactElement {
  const starters = starterStockTypes(value).join(', ');
  const hint = starters
    ? `Starts you with ${starters}. You can change them in Setup.`
    : 'Choose any that fit, or none to name your own stock types.';
  return (
    <Field label={label} hint={hint}>
      <ChipRow>
        {ENTERPRISES.map(({ name }) => {
          const chosen = value.includes(name);
          const toggled = chosen ? value.filter((other) => other !== name) : [...value, name];
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              icon={chosen ? 'check' : 'plus'}
              selected={chosen}
              onPress={() => onChange(toggled)}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

export function NewFarmScreen(): ReactElement {
  const device = useDevice();
  const switchFarm = useSwitchFarm();
  const usual = usualUnits(device.format.locale);
  const currencies = useMemo(() => currencyOptions(usual.currency), [usual.currency]);
  const form = useForm({ defaultValues: { name: '', ...usual, enterprises: [] as string[] } });
  const { control } = form;
  const { field } = useController({ control, name: 'enterprises' });
  useLeaveGuard(control);

  const create = useSubmit(form, async ({ enterprises, ...fields }) => {
    const farm = await createFarm(device, fields, starterStockTypes(enterprises));
    await switchFarm(farm.id);
    startAt('/');
    if (enterprises.length > 0) router.push('/setup/opening');
  });

  return (
    <Screen
      title="New farm"
      padded
      footer={<SaveButton label="Create farm" control={control} onPress={create} />}
    >
      <FormText control={control} name="name" label="Farm name" autoCapitalize="words" />
      <FormPicker control={control} name="currency" label="Currency" options={currencies} />
      <FormSegmented
        control={control}
        name="weightUnit"
        label="Weight unit"
        options={WEIGHT_UNITS}
      />
      <Enterprises label="What do you run?" value={field.value} onChange={field.onChange} />
    </Screen>
  );
}
