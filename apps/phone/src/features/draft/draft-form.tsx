import { saveDraft } from '@stockbook/device/records/draft';
import type { Unfinished } from '@stockbook/device/records/unfinished';
import { groupsDrafted } from '@stockbook/domain/records/draft';
import { NONE } from '@stockbook/domain/records/filter';
import type { Format } from '@stockbook/domain/values/format';
import { refuse, refuseAny } from '@stockbook/domain/values/refusal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { goBack, goHome } from '@/services/navigation';
import { useToday } from '@/services/today';
import { FormDate, SaveButton, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';
import { locationOptions } from '../records/fields/place-options';
import { useBalancesOn } from '../records/form/use-record-form';
import { useGroupsAt } from '../records/form/use-stock-meant';
import { useKeepUnfinished } from '../records/form/use-unfinished';
import { AddWay } from './add-way';
import {
  draftFieldFor,
  type DraftReading,
  type DraftValues,
  readDraft,
  type Source,
} from './draft-values';
import { SourcePicker } from './source-picker';
import { WayFields } from './way-fields';

interface DraftFormProps {
  start: Unfinished<DraftValues>;
  notice: ReactNode;
  /** Where stock has lately been moved to. */
  usualPlaces: readonly string[];
}

function describeSpare({ totalMilli, spareMilli }: DraftReading, format: Format): string {
  const total = format.quantity(totalMilli);
  if (spareMilli < 0) return `${format.quantity(-spareMilli)} more than the ${total} on hand`;
  return spareMilli
    ? `${format.quantity(spareMilli)} of ${total} stay as they are`
    : `All ${total} drafted`;
}

export function DraftForm({ start, notice, usualPlaces }: DraftFormProps): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const today = useToday();
  const form = useForm({ defaultValues: start.values });
  const { control } = form;
  const values = useWatch({ control }) as DraftValues;
  const { source, date } = values;
  const ways = useFieldArray({ control, name: 'ways' });
  const [resumed] = useState(ways.fields.map(({ id }) => id));
  useKeepUnfinished('draft', form, start, (typed) => typed.ways.length > 0);

  const balances = useBalancesOn(date) ?? [];
  const groups = groupsDrafted(useGroupsAt(source ?? undefined, date), source?.mob);
  const reading = readDraft(values, groups, format);
  const fromId = source?.locationId ?? NONE;
  const places = locationOptions({ setup, format, balances }, { chosenId: '' })
    .filter(({ value }) => value !== fromId)
    .sort((a, b) => Number(usualPlaces.includes(b.value)) - Number(usualPlaces.includes(a.value)));

  const setSource = (chosen: Source): void => {
    form.setValue('source', { mob: undefined, ...chosen });
    values.ways.forEach((_, index) => form.setValue(`ways.${index}.which`, undefined));
  };
  const addWay = (toLocationId: string): void =>
    ways.append({ toLocationId, head: '', weight: '', toMob: '' }, { shouldFocus: false });
  const write = async (): Promise<void> => {
    if (!source) refuse('', 'Choose the stock to draft.');
    refuseAny(reading.problems);
    const draft = { ...source, date, ways: reading.ways };
    const saved = await withQuestions((asking) =>
      saveDraft(device, farmId, draft, { ...asking, id: start.recordId }),
    );
    if (!saved) return;
    toast(`Saved: ${setup.stockTypeName(source.stockTypeId)} drafted`);
    (start.openedFor ? goBack : goHome)();
  };
  const save = useSubmit(form, write, draftFieldFor);

  const footer = (
    <>
      {values.ways.length > 0 && (
        <Text variant="label" colour={reading.spareMilli < 0 ? 'red' : 'green'} role="status">
          {describeSpare(reading, format)}
        </Text>
      )}
      <SaveButton control={control} onPress={save} />
    </>
  );
  return (
    <Screen padded title="Draft" subtitle={setup.farm.name} footer={footer}>
      {notice}
      <SourcePicker label="Drafting" balances={balances} source={source} onChange={setSource} />
      {ways.fields.map(({ id, toLocationId }, index) => {
        const way = reading.ways[index];
        const title =
          toLocationId === fromId ? 'Staying here' : `To ${setup.locationName(way?.toLocationId)}`;
        return (
          way && (
            <WayFields
              key={id}
              {...{ form, index, title, way, groups }}
              justAdded={!resumed.includes(id)}
              onRemove={() => ways.remove(index)}
            />
          )
        );
      })}
      {source && (
        <AddWay
          label={`Where does the ${values.ways.length > 0 ? 'next' : 'first'} lot go?`}
          {...{ fromId, places }}
          onAdd={addWay}
        />
      )}
      {!source && (
        <Text colour="muted">
          Choose the stock in the yards, then where each lot goes. It must be on hand on the date
          below.
        </Text>
      )}
      <FormDate control={control} name="date" label="Date" max={today} />
    </Screen>
  );
}
