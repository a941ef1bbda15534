import { balancesForForm } from '@stockbook/device/records/balances-before';
import type { Balance } from '@stockbook/domain/ledger/balance';
import type { RecordInput, RecordKind, StockRecord } from '@stockbook/domain/model/record';
import type { StockType } from '@stockbook/domain/model/stock-type';
import { speciesKey } from '@stockbook/domain/species/species';
import type { Day } from '@stockbook/domain/values/day';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { useFeatures, type Uses } from '@/services/features';
import { type FormSubject, readValues } from './read-values';
import type { RecordValues } from './record-values';
import { type StockMeant, useStockMeant } from './use-stock-meant';

/** A record's form, with what its groups of fields need to know. */
export interface RecordForm extends FormSubject, StockMeant {
  fields: UseFormReturn<RecordValues>;
  values: RecordValues;
  /** Changes some values, as if the user had. */
  set: (changes: Partial<RecordValues>) => void;
  uses: Uses;
  /** The record as far as it has been typed. */
  input: RecordInput;
  stockType: StockType | undefined;
  /** Hay, diesel and the like. Until a stock type is chosen, the form is laid out for livestock. */
  inUnits: boolean;
  /** Some of its species have tags. Many farms tag their cattle and not their sheep. */
  wearsTags: boolean;
  /** The location was decided before the form opened, so it does not follow the stock type. */
  placeSettled: boolean;
  /** Its animals were chosen by tag on another screen, which also saves it. */
  stockChosen?: boolean;
  /** As at the form's date. Undefined until they have been read. */
  balances: readonly Balance[] | undefined;
}

export interface FormProps {
  form: RecordForm;
}

export function useBalancesOn(date: Day, edited?: StockRecord): readonly Balance[] | undefined {
  return useFarmQuery(
    ['balances', date, edited?.id],
    (device, farmId) => balancesForForm(device, farmId, date, edited),
    { keepPrevious: true },
  ).data;
}

export function useRecordForm(
  kind: RecordKind,
  defaultValues: RecordValues,
  { edited, placeSettled }: Pick<RecordForm, 'edited' | 'placeSettled'>,
): RecordForm {
  const subject = { kind, edited, setup: useFarm().setup, format: useFormat() };
  const fields = useForm({ defaultValues });
  const values = useWatch({ control: fields.control }) as RecordValues;
  const balances = useBalancesOn(values.date, edited);
  const { input } = readValues(values, subject);
  const stockType = subject.setup.stockType(values.stockTypeId);
  const meant = useStockMeant(
    input,
    subject,
    stockType && values.locationId ? balances : undefined,
  );
  const inUnits = stockType ? stockType.category === 'other' : kind === 'produced';
  const wearsTags = useHeld('balances').some(
    ({ tagged, stockTypeId }) =>
      tagged && speciesKey(subject.setup.stockType(stockTypeId)) === speciesKey(stockType),
  );
  const set = (changes: Partial<RecordValues>): void => {
    for (const name of Object.keys(changes) as (keyof RecordValues)[]) {
      const value = changes[name];
      if (value === undefined || value === fields.getValues(name)) continue;
      fields.setValue(name, value, { shouldDirty: true });
      fields.clearErrors(name);
    }
  };
  return {
    ...subject,
    fields,
    values,
    set,
    uses: useFeatures(),
    input,
    stockType,
    inUnits,
    wearsTags,
    placeSettled,
    balances,
    ...meant,
  };
}
