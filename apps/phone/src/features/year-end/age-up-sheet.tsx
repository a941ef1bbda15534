import { agedUpNear } from '@stockbook/device/year-end/progress';
import { ageUp } from '@stockbook/device/year-end/sheets';
import type { Setup } from '@stockbook/domain/model/setup';
import { isLivestock, isOwnStock, type StockType } from '@stockbook/domain/model/stock-type';
import { describeQuantity } from '@stockbook/domain/records/describe';
import { groupBySpecies, speciesKey } from '@stockbook/domain/species/species';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { useField } from '@/ui/form';
import { GroupHeading } from '@/ui/group-heading';
import { optionOf } from '@/ui/option';
import { Picker } from '@/ui/picker';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { SheetLine } from './sheet-line';
import type { SheetKind, SheetProps, SheetValues } from './sheet-screen';
import { type Held, ownStock } from './stock-held';

function classesFor(stockType: StockType, setup: Setup): StockType[] {
  return setup.stockTypes.filter(
    (each) =>
      each !== stockType &&
      !each.archived &&
      isOwnStock(each) &&
      (each.id === stockType.growsIntoId || speciesKey(each) === speciesKey(stockType)),
  );
}

/** '' for a type that stays as it is. */
function usualNext(stockType: StockType, setup: Setup): string {
  return classesFor(stockType, setup).find(({ id }) => id === stockType.growsIntoId)?.id ?? '';
}

function AgeUpLine({
  form,
  stockType,
  quantityMilli,
}: Pick<SheetProps, 'form'> & Held): ReactElement {
  const { setup } = useFarm();
  const { error, value, onChange } = useField<string, SheetValues>({
    control: form.control,
    name: `entries.${stockType.id}`,
  });
  const classes = classesFor(stockType, setup).map(optionOf);
  return (
    <SheetLine
      title={stockType.name}
      detail={describeQuantity(quantityMilli, stockType, useFormat())}
      error={error}
    >
      <Picker
        label={`${stockType.name} become`}
        hideLabel
        options={[{ value: '', label: 'No change' }, ...classes]}
        value={value ?? usualNext(stockType, setup)}
        onChange={onChange}
      />
    </SheetLine>
  );
}

function AgeUpLines({ form, date, balances }: SheetProps): ReactElement {
  const { setup, format } = useFarm();
  const { data: doneOn } = useFarmQuery(
    ['aged-up', date],
    async (device, farmId) => (await agedUpNear(device, farmId, date)) ?? null,
  );
  const held = ownStock(balances, setup).filter(
    ({ stockType, quantityMilli }) => isLivestock(stockType) && quantityMilli > 0,
  );
  if (held.length === 0)
    return (
      <Empty
        icon="sheep"
        title="No livestock on that day"
        message="Choose another date, or record your opening stock."
      />
    );
  return (
    <>
      {doneOn ? (
        <Banner
          inset
          status="attention"
          message={`You aged up on ${format.day(doneOn)}. Doing it again takes them one more class on.`}
        />
      ) : null}
      <Section note="They keep their paddocks, mobs, ages, weights and withholding. Where a class goes two ways, as calves do, reclass one part of it first.">
        {groupBySpecies(held, ({ stockType }) => stockType).flatMap(({ key, name, items }) => [
          <GroupHeading key={key} title={name} summary="Become" />,
          ...items.map((each) => <AgeUpLine key={each.stockType.id} form={form} {...each} />),
        ])}
      </Section>
    </>
  );
}

export const AGE_UP_SHEET: SheetKind = {
  name: 'age-up',
  title: 'Age up',
  dateHint: 'Choose a day after any record that has them under their old class.',
  saveLabel: 'Age them all up',
  saved: 'Aged up',
  Lines: AgeUpLines,
  write({ device, setup, date, entries, saving }) {
    const own = setup.stockTypes.filter(isOwnStock);
    const becomes = Object.fromEntries(
      own.map((each) => [each.id, entries[each.id] ?? usualNext(each, setup)]),
    );
    return ageUp(device, setup.farm.id, { date, becomes }, saving);
  },
};
