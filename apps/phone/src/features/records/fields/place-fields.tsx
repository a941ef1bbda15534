import { quantityAt } from '@stockbook/device/records/balances-before';
import { ALL_LIVESTOCK, unitOf } from '@stockbook/domain/model/stock-type';
import { suitsKind } from '@stockbook/domain/records/defaults';
import { NONE } from '@stockbook/domain/records/filter';
import { KINDS } from '@stockbook/domain/records/kinds';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import { type ReactElement, useMemo, useRef } from 'react';
import { FormPicker, useField } from '@/ui/form';
import type { Option } from '@/ui/option';
import { Picker } from '@/ui/picker';
import { type RecordValues, whichValues } from '../form/record-values';
import type { FormProps, RecordForm } from '../form/use-record-form';
import { locationOptions, stockTypeOptions } from './place-options';
import { useNewLocation, useNewStockType } from './use-creations';

/** Points the form at where most of a stock type is, unless its place already holds some. */
function followStock(
  { balances = [], input, values, fields }: RecordForm,
  stockTypeId: string,
): void {
  if (values.locationId && quantityAt(balances, { ...input, stockTypeId }) > 0) return;
  const [most] = balances
    .filter((held) => held.stockTypeId === stockTypeId)
    .sort((a, b) => b.quantityMilli - a.quantityMilli);
  if (most) fields.setValue('locationId', most.locationId ?? NONE, { shouldValidate: true });
}

const EVERYWHERE = { value: 'everywhere', label: 'Everywhere' };

/** A treatment can also be of all the livestock at a place, or of some everywhere. */
function useSourceOptions(form: RecordForm): [types: Option[], locations: Option[]] {
  const { kind, setup, format, balances, stockType } = form;
  const { stockTypeId, locationId, everywhere } = form.values;
  return useMemo(() => {
    const stocked = { setup, format, balances };
    const heldFirst = KINDS[kind].effect !== 'in';
    const chosenId = everywhere ? '' : locationId;
    const types = stockTypeOptions(stocked, stockTypeId, (each) => suitsKind(each, kind));
    const locations = locationOptions(stocked, {
      chosenId,
      stockType: stockTypeId === ALL_LIVESTOCK ? undefined : stockType,
      heldFirst,
    });
    if (kind !== 'treatment') return [types, locations];
    const everyType = { value: ALL_LIVESTOCK, label: setup.stockTypeName(ALL_LIVESTOCK) };
    return [
      stockTypeId === ALL_LIVESTOCK ? types : [...types, everyType],
      setup.locations.length > 0 || everywhere ? [EVERYWHERE, ...locations] : locations,
    ];
  }, [setup, format, balances, kind, stockTypeId, locationId, everywhere, stockType]);
}

function locationHint({
  kind,
  input,
  balances = [],
  atPlaceMilli,
  format,
}: RecordForm): string | undefined {
  if (KINDS[kind].effect === 'in' || atPlaceMilli === undefined) return undefined;
  if (atPlaceMilli === 0) return `None here on ${format.day(input.date)}.`;
  const ofType = balances.filter(({ stockTypeId }) => stockTypeId === input.stockTypeId);
  const elsewhere = sumOfQuantities(ofType) - atPlaceMilli;
  return kind === 'treatment' && elsewhere > 0
    ? `This leaves out ${format.quantity(elsewhere)} elsewhere.`
    : undefined;
}

function SourceFields({ form }: FormProps): ReactElement {
  const { kind, fields, values } = form;
  const type = useField<string, RecordValues>({ control: fields.control, name: 'stockTypeId' });
  const location = useField<string, RecordValues>({ control: fields.control, name: 'locationId' });
  const locationPicked = useRef(form.placeSettled);
  const arrives = KINDS[kind].effect === 'in';
  const [types, locations] = useSourceOptions(form);
  const forgetWhichOnes = (): void => {
    fields.clearErrors('quantity');
    if (!arrives && !form.edited) form.set({ ...whichValues({}), whichChosen: false });
  };

  return (
    <>
      <Picker
        {...type}
        label="Stock type"
        options={types}
        create={useNewStockType(KINDS[kind].onlyFor, { askOwner: KINDS[kind].whose === 'others' })}
        onChange={(id) => {
          if (id !== type.value) forgetWhichOnes();
          type.onChange(id);
          if (!locationPicked.current && !values.everywhere) followStock(form, id);
        }}
      />
      <Picker
        {...location}
        label={kind === 'transfer' ? 'From' : 'Location'}
        hint={locationHint(form)}
        options={locations}
        value={values.everywhere ? EVERYWHERE.value : location.value}
        create={useNewLocation()}
        onChange={(id) => {
          const everywhere = id === EVERYWHERE.value;
          if (!everywhere && id !== location.value) forgetWhichOnes();
          form.set({ everywhere: everywhere ? 'true' : '' });
          location.onChange(everywhere ? NONE : id);
          locationPicked.current = true;
        }}
      />
    </>
  );
}

export function DestinationFields({ form }: FormProps): ReactElement {
  const { kind, fields, setup, format, balances, stockType } = form;
  const { toStockTypeId, locationId, toLocationId } = form.values;
  const mayStay = kind === 'transfer' && form.values.toMob !== '';
  const newStockType = useNewStockType(stockType?.category, { ownerId: stockType?.ownerId });
  const [types, locations] = useMemo(() => {
    const stocked = { setup, format, balances };
    const arriving = setup.stockType(toStockTypeId) ?? stockType;
    const elsewhere = locationOptions(stocked, {
      chosenId: toLocationId,
      stockType: arriving,
    }).filter(({ value }) => mayStay || value !== locationId || value === toLocationId);
    return [
      stockTypeOptions(
        stocked,
        toStockTypeId,
        (each) =>
          each !== stockType &&
          unitOf(each) === unitOf(stockType) &&
          each.ownerId === stockType?.ownerId,
      ),
      kind === 'reclass' ? [{ value: '', label: 'Same place' }, ...elsewhere] : elsewhere,
    ];
  }, [setup, format, balances, kind, stockType, toStockTypeId, locationId, toLocationId, mayStay]);

  return (
    <>
      {kind === 'reclass' && (
        <FormPicker
          control={fields.control}
          name="toStockTypeId"
          label="Reclass as"
          options={types}
          create={newStockType}
        />
      )}
      <FormPicker
        control={fields.control}
        name="toLocationId"
        label={kind === 'reclass' ? 'Move to' : 'To'}
        options={locations}
        create={useNewLocation()}
      />
    </>
  );
}

/** Which stock and where, with what is on hand as at the form's date. */
export function PlaceFields({ form }: FormProps): ReactElement {
  return (
    <>
      <SourceFields form={form} />
      {KINDS[form.kind].effect === 'move' && <DestinationFields form={form} />}
    </>
  );
}
