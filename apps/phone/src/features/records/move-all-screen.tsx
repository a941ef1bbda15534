import type { Device } from '@stockbook/device/device';
import { lotKey, lotsAt, moveWholePaddock } from '@stockbook/device/records/move-all';
import { describeStock } from '@stockbook/domain/records/describe';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { withQuestions } from '@/features/corrections/with-questions';
import { useFarm } from '@/services/farm';
import { goBack, goHome } from '@/services/navigation';
import { useToday } from '@/services/today';
import { Block } from '@/ui/block';
import { FormDate, FormPicker, SaveButton, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { Toggle } from '@/ui/toggle';
import { locationOptions } from './fields/place-options';
import { useNewLocation } from './fields/use-creations';
import { locationIdOf } from './form/read-values';
import type { Given } from './form/start-values';
import { useBalancesOn } from './form/use-record-form';

interface MoveValues {
  date: string;
  locationId: string;
  toLocationId: string;
  staying: string[];
}

/** Gives whether the stock was moved. */
async function move(device: Device, farmId: string, values: MoveValues): Promise<boolean> {
  if (!values.locationId) refuse('locationId', 'Choose where from.');
  if (!values.toLocationId) refuse('toLocationId', 'Choose where to.');
  const locationId = locationIdOf(values.locationId);
  const toLocationId = locationIdOf(values.toLocationId);
  const moved = await withQuestions((asking) =>
    moveWholePaddock(device, farmId, { ...values, locationId, toLocationId }, asking),
  );
  if (!moved) return false;
  toast(`Saved: moved ${device.format.quantity(sumOfQuantities(moved.result))} head`);
  return true;
}

export function MoveAllScreen({ locationId = '', toLocationId = '' }: Given): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const today = useToday();
  const form = useForm<MoveValues>({
    defaultValues: { date: today, locationId, toLocationId, staying: [] },
  });
  const { control } = form;
  const [date, from, staying] = useWatch({
    control,
    name: ['date', 'locationId', 'staying'],
  });
  const balances = useBalancesOn(date) ?? [];
  const places = locationOptions({ setup, format, balances }, { chosenId: from });
  const lots = from ? lotsAt(balances, locationIdOf(from), setup) : [];
  const moving = lots.filter((lot) => !staying.includes(lotKey(lot)));
  const headMilli = sumOfQuantities(moving);
  const save = useSubmit(form, async (values) => {
    if (await move(device, farmId, values)) (locationId ? goBack : goHome)();
  });
  const setMoving = (id: string, moves: boolean): void =>
    form.setValue('staying', moves ? staying.filter((each) => each !== id) : [...staying, id]);

  return (
    <Screen
      title="Move a whole paddock"
      subtitle={setup.farm.name}
      footer={
        <SaveButton
          control={control}
          label={headMilli ? `Move ${format.quantity(headMilli)} head` : 'Move'}
          onPress={save}
        />
      }
    >
      <Block>
        <FormPicker
          control={control}
          name="locationId"
          label="From"
          options={places.filter(({ value, figure }) => figure ?? value === from)}
        />
        <FormPicker
          control={control}
          name="toLocationId"
          label="To"
          options={places.filter(({ value }) => value !== from)}
          create={useNewLocation()}
        />
        <FormDate control={control} name="date" label="Date" max={today} />
      </Block>
      {lots.length > 0 && (
        <Section
          title="Moving"
          note={lots.length > 1 ? 'Switch off any that stay behind.' : undefined}
        >
          {lots.map((lot) => (
            <Toggle
              ruled
              key={lotKey(lot)}
              label={[describeStock(lot, setup, format), lot.mob].filter(Boolean).join(' · ')}
              value={!staying.includes(lotKey(lot))}
              onChange={(moves) => setMoving(lotKey(lot), moves)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
