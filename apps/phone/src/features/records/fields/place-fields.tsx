import { quantityAt } from '@stockbook/device/records/balances-before';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { suitsKind } from '@stockbook/domain/records/defaults';
import { NONE } from '@stockbook/domain/records/filter';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type ReactElement, useMemo, useRef } from 'react';
import { FormPicker, useField } from '@/ui/form';
import { Picker } from '@/ui/picker';
import type { RecordValues } from '../form/record-values';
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

function SourceFields({ form }: FormProps): ReactElement {
  const { kind, fields, setup, format, balances, stockType } = form;
  const { stockTypeId, locationId } = form.values;
  const type = useField<string, RecordValues>({ control: fields.control, name: 'stockTypeId' });
  const location = useField<string, RecordValues>({ control: fields.control, name: 'locationId' });
  const locationPicked = useRef(form.placeSettled);
  const heldFirst = KINDS[kind].effect !== 'in';
  const [types, locations] = useMemo(() => {
    const stocked = { setup, format, balances };
    return [
      stockTypeOptions(stocked, stockTypeId, (each) => suitsKind(each, kind)),
      locationOptions(stocked, { chosenId: locationId, stockType, heldFirst }),
    ];
  }, [setup, format, balances, kind, stockTypeId, locationId, stockType, heldFirst]);

  return (
    <>
      <Picker
        {...type}
        label="Stock type"
        options={types}
        create={useNewStockType(KINDS[kind].onlyFor)}
        onChange={(id) => {
          type.onChange(id);
          fields.clearErrors('quantity');
          if (!locationPicked.current) followStock(form, id);
        }}
      />
      <Picker
        {...location}
        label={kind === 'transfer' ? 'From' : 'Location'}
        hint={
          heldFirst && form.onHandMilli === 0
            ? `None here on ${format.day(form.values.date)}.`
            : undefined
        }
        options={locations}
        create={useNewLocation()}
        onChange={(id) => {
          location.onChange(id);
          fields.clearErrors('quantity');
          locationPicked.current = true;
        }}
      />
    </>
  );
}

function DestinationFields({ form }: FormProps): ReactElement {
  const { kind, fields, setup, format, balances, stockType } = form;
  const { toStockTypeId, locationId, toLocationId } = form.values;
  const newStockType = useNewStockType(stockType?.category);
  const [types, locations] = useMemo(() => {
    const stocked = { setup, format, balances };
    const arriving = setup.stockType(toStockTypeId) ?? stockType;
    const elsewhere = locationOptions(stocked, {
      chosenId: toLocationId,
      stockType: arriving,
    }).filter(({ value }) => value !== locationId || value === toLocationId);
    return [
      stockTypeOptions(
        stocked,
        toStockTypeId,
        (each) => each !== stockType && unitOf(each) === unitOf(stockType),
      ),
      kind === 'reclass' ? [{ value: '', label: 'Same place' }, ...elsewhere] : elsewhere,
    ];
  }, [setup, format, balances, kind, stockType, toStockTypeId, locationId, toLocationId]);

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
