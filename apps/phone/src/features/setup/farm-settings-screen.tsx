import { editFarm } from '@stockbook/device/setup/farms';
import { areaUnitOf } from '@stockbook/domain/map/area';
import { USUAL_YEAR_START_MONTH } from '@stockbook/domain/reports/ranges';
import { type ReactElement, useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import {
  FormPicker,
  FormSegmented,
  FormText,
  SaveButton,
  useLeaveGuard,
  useSubmit,
} from '@/ui/form';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { DeleteFarm } from '../backup/delete-farm';
import { currencyOptions, monthOptions, WEIGHT_UNITS } from '../farms/farm-units';
import { PropertyNumberField } from '../movements/property-number-field';
import { readTax, TaxFields, taxValues } from './tax-fields';

const AREA_UNITS = [
  { value: 'ha', label: 'Hectares' },
  { value: 'acres', label: 'Acres' },
];

export function FarmSettingsScreen(): ReactElement {
  const device = useDevice();
  const { farm } = useFarm().setup;
  const currencies = useMemo(() => currencyOptions(farm.currency), [farm.currency]);
  const months = useMemo(() => monthOptions(device.format.locale), [device]);
  const [opened] = useState(farm);
  const form = useForm({
    defaultValues: {
      name: farm.name,
      propertyNumber: farm.propertyNumber ?? '',
      currency: farm.currency,
      weightUnit: farm.weightUnit,
      areaUnit: areaUnitOf(farm),
      yearStartMonth: String(farm.yearStartMonth ?? USUAL_YEAR_START_MONTH),
      ...taxValues(farm, device.format),
    },
  });
  const { control } = form;
  useLeaveGuard(control);

  const save = useSubmit(form, async ({ registered, taxName, taxRateE4, ...values }) => {
    const tax = readTax({ registered, taxName, taxRateE4 }, device.format);
    const propertyNumber = values.propertyNumber.trim() || undefined;
    const yearStartMonth = Number(values.yearStartMonth);
    await editFarm(device, farm.id, { ...values, ...tax, propertyNumber, yearStartMonth }, opened);
    toast('Farm saved');
    goBack();
  });

  return (
    <Screen title="Farm settings" padded footer={<SaveButton control={control} onPress={save} />}>
      <FormText control={control} name="name" label="Farm name" autoCapitalize="words" />
      <PropertyNumberField control={control} name="propertyNumber" />
      <FormPicker
        control={control}
        name="currency"
        label="Currency"
        hint="Fixed once a record has a price."
        options={currencies}
      />
      <FormSegmented
        control={control}
        name="weightUnit"
        label="Weight unit"
        hint="Fixed once a record has a weight."
        options={WEIGHT_UNITS}
      />
      <FormSegmented control={control} name="areaUnit" label="Area unit" options={AREA_UNITS} />
      <FormPicker
        control={control}
        name="yearStartMonth"
        label="Financial year starts in"
        options={months}
      />
      <FormProvider {...form}>
        <TaxFields farm={opened} />
      </FormProvider>
      <DeleteFarm />
    </Screen>
  );
}
