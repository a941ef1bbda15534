import { quantityAt } from '@stockbook/device/records/balances-before';
import { saveTally } from '@stockbook/device/year-end/sheets';
import { type Place, placeKey } from '@stockbook/domain/ledger/placement';
import { compareNames } from '@stockbook/domain/model/setup';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import {
  describeCountDifference,
  describePlace,
  describeQuantity,
} from '@stockbook/domain/records/describe';
import { inStockOrder } from '@stockbook/domain/reports/replay-range';
import { MILLI, sumOf } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { readTyped, typedFigure } from '@stockbook/domain/values/typed-number';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { useField } from '@/ui/form';
import { GroupHeading } from '@/ui/group-heading';
import { NumberField } from '@/ui/number-field';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { AddTallyLine } from './add-tally-line';
import { readInOrder, SheetLine } from './sheet-line';
import type { SheetKind, SheetProps, SheetValues } from './sheet-screen';

function placeOf(key: string): Place {
  const [stockTypeId = '', locationId = ''] = key.split('/');
  return { stockTypeId, locationId: locationId || undefined };
}

function TallyLine({ form, balances, place }: SheetProps & { place: Place }): ReactElement {
  const { setup, format } = useFarm();
  const {
    error,
    value = '',
    ...field
  } = useField<string, SheetValues>({ control: form.control, name: `entries.${placeKey(place)}` });
  const stockType = setup.stockType(place.stockTypeId);
  const bookMilli = quantityAt(balances, place);
  const countedMilli = readTyped(value, MILLI, format);
  const label = describePlace(place, setup);
  const same = value === '' && bookMilli > 0 && (
    <Button
      variant="quiet"
      label="Same"
      spokenLabel={`Same as the book: ${label}`}
      onPress={() => field.onChange(typedFigure(bookMilli, MILLI, format))}
    />
  );
  return (
    <SheetLine
      title={setup.stockTypeName(place.stockTypeId)}
      detail={
        countedMilli === undefined
          ? `Book: ${describeQuantity(bookMilli, stockType, format)}`
          : describeCountDifference(countedMilli - bookMilli, stockType, format)
      }
      amiss={(countedMilli ?? bookMilli) !== bookMilli}
      error={error}
    >
      <NumberField
        {...field}
        value={value}
        label={label}
        hideLabel
        whole={isLivestock(stockType)}
        trailing={same}
      />
    </SheetLine>
  );
}

/** Paddock by paddock, as they are ridden, and then the sheds. */
function TallyLines(sheet: SheetProps): ReactElement {
  const { setup } = useFarm();
  const [added, setAdded] = useState<string[]>([]);
  const typed = Object.entries(sheet.form.getValues('entries')).flatMap(([key, text]) =>
    text ? key : [],
  );
  const keys = new Set([...sheet.balances.map(placeKey), ...typed, ...added]);
  const isShed = ([first]: Place[]): number =>
    Number(!isLivestock(setup.stockType(first?.stockTypeId)));
  const locations = [
    ...groupBy(inStockOrder([...keys].map(placeOf), setup), (place) => place.locationId),
  ].sort(
    ([a, atA], [b, atB]) =>
      isShed(atA) - isShed(atB) || compareNames(setup.locationName(a), setup.locationName(b)),
  );
  return (
    <Section note="A line that is left blank stays as the book has it.">
      {locations.flatMap(([locationId = '', places]) => [
        setup.locations.length > 0 && (
          <GroupHeading key={locationId} title={setup.locationName(locationId)} />
        ),
        ...places.map((place) => <TallyLine key={placeKey(place)} {...sheet} place={place} />),
      ])}
      <AddTallyLine
        balances={sheet.balances}
        onAdd={(place) => setAdded([...added, placeKey(place)])}
      />
    </Section>
  );
}

function TallySummary({ form, balances }: SheetProps): ReactElement | null {
  const { setup, format } = useFarm();
  const counts = Object.entries(useWatch({ control: form.control, name: 'entries' })).flatMap(
    ([key, text = '']) => {
      const milli = readTyped(text, MILLI, format);
      return milli === undefined ? [] : { ...placeOf(key), milli };
    },
  );
  if (counts.length === 0) return null;
  const lines = new Set([...balances, ...counts].map(placeKey)).size;
  const livestock = counts.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
  const overMilli = sumOf(livestock, (count) => count.milli - quantityAt(balances, count));
  const inAll = overMilli
    ? ` · ${format.quantity(Math.abs(overMilli))} head ${overMilli < 0 ? 'short' : 'over'} in all`
    : '';
  return (
    <Text variant="label" colour={overMilli ? 'amber' : 'green'} role="status">
      {`${format.count(counts.length)} of ${format.count(lines)} counted${inAll}`}
    </Text>
  );
}

export const TALLY_SHEET: SheetKind = {
  name: 'tally',
  title: 'Tally sheet',
  dateHint: 'The book’s numbers are as this day ends.',
  saveLabel: 'Save the tally',
  saved: 'Tally saved',
  Lines: TallyLines,
  Summary: TallySummary,
  write({ device, setup, date, entries, saving }) {
    const counts = readInOrder(entries, MILLI, device.format).map(([key, quantityMilli]) => ({
      ...placeOf(key),
      quantityMilli,
    }));
    return saveTally(device, setup.farm.id, { date, counts }, saving);
  },
};
