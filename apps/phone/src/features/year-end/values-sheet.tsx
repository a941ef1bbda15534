import { ledgerSource } from '@stockbook/device/ledger/source';
import { saveValues } from '@stockbook/device/year-end/sheets';
import { describeQuantity, singleUnit } from '@stockbook/domain/records/describe';
import { groupBySpecies, type SpeciesGroup } from '@stockbook/domain/species/species';
import { type Values, valuesAsAt, worthCents } from '@stockbook/domain/value/values';
import type { Day } from '@stockbook/domain/values/day';
import { E4, sumOf } from '@stockbook/domain/values/decimal';
import { readTyped, typedMoney } from '@stockbook/domain/values/typed-number';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Button } from '@/ui/button';
import { useField } from '@/ui/form';
import { NumberField } from '@/ui/number-field';
import { Section } from '@/ui/section';
import { Empty, Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { AverageCostSheet } from './average-cost-sheet';
import { readInOrder, SheetLine } from './sheet-line';
import type { SheetKind, SheetProps, SheetValues } from './sheet-screen';
import { type Held, ownStock } from './stock-held';

function useValuesOn(date: Day): Values | undefined {
  return useFarmQuery(
    ['values', date],
    (device, farmId) => valuesAsAt(ledgerSource(device, farmId), date),
    { keepPrevious: true },
  ).data;
}

function ValueLine({
  form,
  stockType,
  quantityMilli,
  lastE4,
}: Pick<SheetProps, 'form'> & Held & { lastE4?: number }): ReactElement {
  const { currency } = useFarm().setup.farm;
  const format = useFormat();
  const {
    error,
    value = '',
    ...field
  } = useField<string, SheetValues>({ control: form.control, name: `entries.${stockType.id}` });
  const held = quantityMilli ? describeQuantity(quantityMilli, stockType, format) : 'None on hand';
  const last = lastE4 === undefined ? 'No value yet' : `Was ${format.rate(lastE4, currency)}`;
  const same = value === '' && lastE4 !== undefined && (
    <Button
      variant="quiet"
      label="Same"
      spokenLabel={`Same value: ${stockType.name}`}
      onPress={() => field.onChange(typedMoney(lastE4, E4, format))}
    />
  );
  return (
    <SheetLine title={stockType.name} detail={`${held}\n${last}`} error={error}>
      <NumberField
        {...field}
        value={value}
        label={`${stockType.name}, per ${singleUnit(stockType)}`}
        hideLabel
        prefix={format.currencySign(currency)}
        trailing={same}
      />
    </SheetLine>
  );
}

/** A type with none on hand may still need a value, for its home kills or its opening stock. */
function ValueLines({ form, date, balances }: SheetProps): ReactElement {
  const { setup, format } = useFarm();
  const values = useValuesOn(date);
  const [costed, setCosted] = useState<SpeciesGroup<Held>>();
  const held = ownStock(balances, setup).sort(
    (a, b) => Number(!a.quantityMilli) - Number(!b.quantityMilli),
  );
  if (!values) return <Loading />;
  if (held.length === 0)
    return (
      <Empty
        icon="tag-text-outline"
        title="No stock to value"
        message="Add your stock types under Setup."
      />
    );
  const giveToAll = (valueE4: number): void => {
    for (const { stockType } of costed?.items ?? [])
      form.setValue(`entries.${stockType.id}`, typedMoney(valueE4, E4, format));
    setCosted(undefined);
  };
  return (
    <>
      {groupBySpecies(held, ({ stockType }) => stockType).map((group) => (
        <Section
          key={group.key}
          title={group.name}
          action={
            group.livestock
              ? {
                  label: 'Average cost',
                  spokenLabel: `Average cost: ${group.name}`,
                  onPress: () => setCosted(group),
                }
              : undefined
          }
        >
          {group.items.map((each) => (
            <ValueLine
              key={each.stockType.id}
              form={form}
              {...each}
              lastE4={values.get(each.stockType.id)?.valueE4}
            />
          ))}
        </Section>
      ))}
      {costed && (
        <AverageCostSheet
          species={costed}
          date={date}
          onUse={giveToAll}
          onClose={() => setCosted(undefined)}
        />
      )}
    </>
  );
}

function Worth({ form, date, balances }: SheetProps): ReactElement | null {
  const { setup, format } = useFarm();
  const values = useValuesOn(date);
  const entries = useWatch({ control: form.control, name: 'entries' });
  const worths = ownStock(balances, setup)
    .filter(({ quantityMilli }) => quantityMilli !== 0)
    .map(({ stockType: { id }, quantityMilli }) =>
      worthCents(
        quantityMilli,
        readTyped(entries[id] ?? '', E4, format) ?? values?.get(id)?.valueE4,
      ),
    );
  const valued = worths.filter((cents) => cents !== undefined);
  if (valued.length === 0) return null;
  const lacking = worths.length - valued.length;
  return (
    <Text variant="label" colour={lacking ? 'amber' : 'green'} role="status">
      Worth{' '}
      {format.money(
        sumOf(valued, (cents) => cents),
        setup.farm.currency,
      )}
      {lacking ? `, with ${format.counted(lacking, 'type')} to value` : ' in all'}
    </Text>
  );
}

export const VALUES_SHEET: SheetKind = {
  name: 'stock-values',
  title: 'Stock values',
  dateHint: 'Per head or unit, from this day on.',
  saveLabel: 'Save the values',
  saved: 'Values saved',
  Lines: ValueLines,
  Summary: Worth,
  write({ device, setup, date, entries, saving }) {
    const values = readInOrder(entries, E4, device.format).map(([stockTypeId, valueE4]) => ({
      stockTypeId,
      valueE4,
    }));
    return saveValues(device, setup.farm.id, { date, values }, saving);
  },
};
