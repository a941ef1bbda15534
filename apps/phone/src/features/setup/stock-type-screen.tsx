import { editNamed } from '@stockbook/device/setup/named-rows';
import { isLivestock, type StockType, unitOf } from '@stockbook/domain/model/stock-type';
import { countedAlike } from '@stockbook/domain/setup/unit-spelling';
import { refuse } from '@stockbook/domain/values/refusal';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Attachments } from '@/features/attachments/attachments';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Block } from '@/ui/block';
import { Chips } from '@/ui/chips';
import { confirm } from '@/ui/confirm';
import { FormSegmented, FormText, SaveButton, useLeaveGuard, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { NotFoundScreen } from '../shell/not-found-screen';
import { readTraits, TraitFields, traitValues } from '../species/trait-fields';
import { addOrBringBack } from './add-or-bring-back';
import { CustomFieldsSection } from './custom-fields-section';
import { RetireSection } from './retire-section';

const CATEGORIES = [
  { value: 'livestock', label: 'Livestock' },
  { value: 'other', label: 'Other inventory' },
];
const CATEGORY_HINTS = {
  livestock: 'Counted by the head, with ages and weights.',
  other: 'Hay, diesel, wool or drench, in its own unit.',
};
const COMMON_UNITS = ['bales', 'L', 'gal', 'kg', 't'].map((unit) => ({ value: unit, label: unit }));

async function confirmSpelling(from: string, to: string): Promise<void> {
  const question = {
    title: `Spell it “${to}”?`,
    message: `No figure is converted: 10 ${from} will read 10 ${to}.`,
    action: 'Correct the spelling',
  };
  if (!(await confirm(question))) refuse('unit', `Not saved. It is still “${from}”.`);
}

function StockTypeForm({ stockType }: { stockType: StockType | undefined }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const [opened] = useState(stockType);
  const form = useForm({
    defaultValues: {
      ...traitValues(stockType, device.format),
      category: stockType?.category ?? 'livestock',
      unit: stockType?.unit ?? '',
    },
  });
  const { control } = form;
  const [category, unit] = useWatch({ control, name: ['category', 'unit'] });
  useLeaveGuard(control);

  const save = useSubmit(form, async (values) => {
    const fields = {
      name: values.name,
      category: values.category,
      ...readTraits(values, setup, device.format),
      unit: values.category === 'other' ? values.unit.trim() : undefined,
    };
    const respelled =
      stockType && fields.unit !== stockType.unit && countedAlike(stockType, fields);
    if (respelled) await confirmSpelling(unitOf(stockType), unitOf(fields));
    const saved = await (stockType
      ? editNamed(device, farmId, 'stockTypes', stockType.id, fields, opened)
      : addOrBringBack(device, farmId, 'stockTypes', fields));
    toast(`${saved.name} saved`);
    goBack();
  });

  return (
    <Screen
      title={stockType?.name ?? 'New stock type'}
      subtitle={stockType?.archived ? 'Archived' : undefined}
      footer={<SaveButton control={control} onPress={save} />}
    >
      <Block>
        <FormText control={control} name="name" label="Name" autoFocus={!stockType} />
        <FormSegmented
          control={control}
          name="category"
          label="Kind of stock"
          hint={CATEGORY_HINTS[category]}
          options={CATEGORIES}
        />
        {category === 'livestock' && (
          <FormProvider {...form}>
            <TraitFields stockTypeId={stockType?.id} />
          </FormProvider>
        )}
        {category === 'other' && (
          <>
            <FormText
              control={control}
              name="unit"
              label="Unit"
              hint="Fixed once it has records, but for its spelling."
              autoCapitalize="none"
            />
            <Chips
              label="Common measures"
              hideLabel
              options={COMMON_UNITS}
              value={unit}
              onChange={(chosen) =>
                form.setValue('unit', chosen, { shouldDirty: true, shouldValidate: true })
              }
            />
          </>
        )}
      </Block>
      {stockType && (
        <>
          <CustomFieldsSection stockType={stockType} />
          <Attachments
            parentType="stockType"
            parentId={stockType.id}
            treatable={isLivestock(stockType)}
          />
          <RetireSection table="stockTypes" row={stockType} />
        </>
      )}
    </Screen>
  );
}

export function StockTypeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stockType = useFarm().setup.stockType(id);
  return stockType || id === 'new' ? (
    <StockTypeForm key={id} stockType={stockType} />
  ) : (
    <NotFoundScreen />
  );
}
