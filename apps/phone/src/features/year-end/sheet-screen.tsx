import type { Device } from '@stockbook/device/device';
import { keepUnfinished, type Unfinished } from '@stockbook/device/records/unfinished';
import type { Asking } from '@stockbook/domain/corrections/question';
import type { Balance } from '@stockbook/domain/ledger/balance';
import type { Setup } from '@stockbook/domain/model/setup';
import { type Day, isDay } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { useToday } from '@/services/today';
import { Block } from '@/ui/block';
import { FormDate, SaveButton, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';
import { useBalancesOn } from '../records/form/use-record-form';
import { type Stored, useStart, WithStored } from '../records/form/use-start';
import { useKeepUnfinished } from '../records/form/use-unfinished';

/** As typed. An entry's key is the field that its command reports problems under. */
export interface SheetValues {
  date: Day;
  entries: Record<string, string | undefined>;
}

export interface SheetProps {
  form: UseFormReturn<SheetValues>;
  date: Day;
  /** As that day ends. */
  balances: readonly Balance[];
}

export interface SheetSave extends SheetValues {
  device: Device;
  setup: Setup;
  saving: Asking & { id: string };
}

/** A form with a line for each of the farm's mobs or stock types, which saves them all at once. */
export interface SheetKind {
  /** What it is kept under while it is unfinished. */
  name: string;
  title: string;
  dateHint: string;
  saveLabel: string;
  saved: string;
  Lines: ComponentType<SheetProps>;
  /** Above the button. */
  Summary?: ComponentType<SheetProps>;
  write: (save: SheetSave) => Promise<void>;
}

interface SheetFormProps {
  kind: SheetKind;
  start: Unfinished<SheetValues>;
  notice: ReactNode;
}

function SheetForm({ kind, start, notice }: SheetFormProps): ReactElement {
  const { name, Lines, Summary } = kind;
  const { farmId, setup, device } = useFarm();
  const today = useToday();
  const form = useForm({ defaultValues: start.values });
  const { control } = form;
  const typedDate = useWatch({ control, name: 'date' });
  const date = isDay(typedDate) ? typedDate : today;
  const balances = useBalancesOn(date);
  useKeepUnfinished(name, form, start, ({ entries }) => Object.values(entries).some(Boolean));

  const write = async (values: SheetValues): Promise<void> => {
    if (!isDay(values.date)) refuse('date', 'Choose a date.');
    const saved = await withQuestions((asking) =>
      kind.write({ ...values, device, setup, saving: { ...asking, id: start.recordId } }),
    );
    if (!saved) return;
    // It leaves at once, or its lines would be drawn again with what it has just saved.
    toast(kind.saved);
    goBack();
    await keepUnfinished(device, farmId, name, undefined);
  };
  const save = useSubmit(form, write, (field) => (field === 'date' ? field : `entries.${field}`));

  const footer = (
    <>
      {Summary && balances && <Summary {...{ form, date, balances }} />}
      <SaveButton control={control} label={kind.saveLabel} onPress={save} />
    </>
  );
  return (
    <Screen title={kind.title} subtitle={setup.farm.name} footer={footer}>
      <Block>
        {notice}
        <FormDate control={control} name="date" label="Date" hint={kind.dateHint} max={today} />
      </Block>
      {balances ? <Lines {...{ form, date, balances }} /> : <Loading />}
    </Screen>
  );
}

function SheetStarter({
  kind,
  date,
  unfinished,
}: { kind: SheetKind; date: Day } & Stored<SheetValues>): ReactElement {
  const fresh = (): SheetValues => ({ date, entries: {} });
  const { start, notice } = useStart(kind.name, { given: {}, unfinished, fresh });
  return <SheetForm key={start.recordId} {...{ kind, start, notice }} />;
}

/** One that is opened for a certain day is kept apart, so that it never resumes another day's. */
export function SheetScreen({ kind: usual }: { kind: SheetKind }): ReactElement {
  const today = useToday();
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const kind = isDay(date) ? { ...usual, name: `${usual.name} ${date}` } : usual;
  return (
    <WithStored<SheetValues> form={kind.name} title={kind.title}>
      {(stored) => <SheetStarter kind={kind} date={isDay(date) ? date : today} {...stored} />}
    </WithStored>
  );
}
