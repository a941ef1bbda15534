import { createFarm } from '@stockbook/device/setup/farms';
import { usualSettings } from '@stockbook/domain/setup/usual-settings';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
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
import { Picker } from '@/ui/picker';
import { Screen } from '@/ui/screen';
import { Fold } from '../records/fields/fold';
import {
  currencyOptions,
  monthOptions,
  SCHEME_OPTIONS,
  usualCurrency,
  WEIGHT_UNITS,
} from './farm-units';
import { ENTERPRISES, starterStockTypes } from './starter-stock';

function Enterprises({ label, value = [], onChange }: FieldProps<string[]>): ReactElement {
  const starters = starterStockTypes(value)
    .map(({ name }) => name)
    .join(', ');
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

type Proposed = Omit<ReturnType<typeof usualSettings>, 'yearStartMonth'> &
  Record<'currency' | 'yearStartMonth', string>;

function proposedFor(currency: string): Proposed {
  const usual = usualSettings(currency);
  return { ...usual, currency, yearStartMonth: String(usual.yearStartMonth) };
}

export function NewFarmScreen(): ReactElement {
  const device = useDevice();
  const switchFarm = useSwitchFarm();
  const usual = usualCurrency(device.format.locale);
  const currencies = useMemo(() => currencyOptions(usual), [usual]);
  const months = useMemo(() => monthOptions(device.format.locale), [device]);
  const form = useForm({
    defaultValues: { name: '', ...proposedFor(usual), enterprises: [] as string[] },
  });
  const { control } = form;
  const { field } = useController({ control, name: 'enterprises' });
  const [currency, yearStartMonth] = useWatch({
    control,
    name: ['currency', 'yearStartMonth'],
  });
  useLeaveGuard(control);

  /** What the user has changed for themselves stays. */
  const chooseCurrency = (chosen: string): void => {
    const [was, now] = [proposedFor(currency), proposedFor(chosen)];
    for (const name of Object.keys(now) as (keyof Proposed)[]) {
      if (form.getValues(name) === was[name]) form.setValue(name, now[name], { shouldDirty: true });
    }
  };

  const create = useSubmit(form, async ({ enterprises, ...values }) => {
    const fields = { ...values, yearStartMonth: Number(values.yearStartMonth) };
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
      <Picker label="Currency" options={currencies} value={currency} onChange={chooseCurrency} />
      <FormSegmented
        control={control}
        name="weightUnit"
        label="Weight unit"
        options={WEIGHT_UNITS}
      />
      <Enterprises label="What do you run?" value={field.value} onChange={field.onChange} />
      <Fold
        icon="pencil-outline"
        label={`Financial year from ${months[Number(yearStartMonth) - 1]?.label ?? ''}`}
        needed={false}
      >
        <FormPicker
          control={control}
          name="yearStartMonth"
          label="Financial year starts in"
          options={months}
        />
        <FormPicker
          control={control}
          name="scheme"
          label="Count stock in"
          options={SCHEME_OPTIONS}
        />
      </Fold>
    </Screen>
  );
}
