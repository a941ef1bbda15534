import { balancesForForm } from '@stockbook/device/records/balances-before';
import type { Balance } from '@stockbook/domain/ledger/balance';
import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { NONE } from '@stockbook/domain/records/filter';
import { type Day, isDay } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { FormPicker } from '@/ui/form';
import type { Option } from '@/ui/option';
import { ALL, headIn, type Mob, type TreatmentValues } from './treatment-values';

/** The livestock at the end of a day. Undefined while it is read. */
export function useLivestockOn(date: Day): Balance[] | undefined {
  const { setup } = useFarm();
  const { data } = useFarmQuery(
    ['livestock-on', date],
    (device, farmId) => balancesForForm(device, farmId, date),
    { enabled: isDay(date), keepPrevious: true },
  );
  return data?.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
}

interface Named {
  id: string;
  name: string;
  archived?: boolean;
}

export function MobFields({ control }: { control: Control<TreatmentValues> }): ReactElement {
  const { setup } = useFarm();
  const format = useFormat();
  const [date, stockTypeId, locationId] = useWatch({
    control,
    name: ['date', 'stockTypeId', 'locationId'],
  });
  const livestock = useLivestockOn(date) ?? [];

  /** Those with stock come first. */
  const options = (rows: Named[], chosen: string, mobOf: (id: string) => Mob): Option[] =>
    rows
      .map((row) => ({ ...row, head: headIn(livestock, mobOf(row.id)) }))
      .filter(({ id, archived, head }) => !archived || head > 0 || id === chosen)
      .sort((a, b) => Number(b.head > 0) - Number(a.head > 0))
      .map(({ id, name, head }) => ({ value: id, label: name, figure: format.count(head) }));

  const hasLocations = setup.locations.length > 0;
  const stockTypes: Named[] = setup.stockTypes.filter(isLivestock);
  if (hasLocations) stockTypes.push({ id: ALL, name: 'All livestock' });
  const locations: Named[] = [...setup.locations];
  if (stockTypeId !== ALL) {
    locations.unshift(
      { id: ALL, name: 'Everywhere' },
      { id: NONE, name: IMPLICIT_PLACE, archived: true },
    );
  }
  return (
    <>
      <FormPicker
        control={control}
        name="stockTypeId"
        label="Stock treated"
        options={options(stockTypes, stockTypeId, (id) => ({ stockTypeId: id, locationId: ALL }))}
      />
      {hasLocations && (
        <FormPicker
          control={control}
          name="locationId"
          label="Where"
          options={options(locations, locationId, (id) => ({
            stockTypeId: stockTypeId || ALL,
            locationId: id,
          }))}
        />
      )}
    </>
  );
}
