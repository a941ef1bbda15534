import {
  type AlarmInput,
  deleteAlarm,
  saveAlarm,
  undoAlarmChange,
} from '@stockbook/device/alarms/alarms';
import { describeWhen } from '@stockbook/domain/alarms/agenda';
import {
  nextWholeHour,
  progressOnSaving,
  REPEAT_LABELS,
  ringTimes,
} from '@stockbook/domain/alarms/occurrences';
import { type Alarm, MORNING } from '@stockbook/domain/model/alarm';
import { isDay } from '@stockbook/domain/values/day';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useDevice, useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Banner } from '@/ui/banner';
import { Columns } from '@/ui/block';
import { Button } from '@/ui/button';
import {
  FormDate,
  FormSegmented,
  FormText,
  FormTime,
  SaveButton,
  useField,
  useLeaveGuard,
  useSubmit,
} from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast, toastError } from '@/ui/toast';
import { offerUndo } from '@/ui/undo-bar';
import { NotFoundScreen } from '../shell/not-found-screen';
import { askPermissionOnce, silence } from './alarm-state';
import { BROWSER_NOTE } from './delivery-notice';
import { RecordLinkField } from './record-link-field';
import { useMinute } from './use-agenda';

type Values = Required<AlarmInput>;

const REPEATS = Object.entries(REPEAT_LABELS).map(([value, label]) => ({ value, label }));

/** Shows what the date, time and repeat come to, so that nobody has to trust them. */
function NextRings({
  control,
  alarm,
}: {
  control: Control<Values>;
  alarm?: Alarm;
}): ReactElement | null {
  const [dueOn, dueTime, repeat] = useWatch({ control, name: ['dueOn', 'dueTime', 'repeat'] });
  const format = useFormat();
  const now = useMinute();
  if (!isDay(dueOn) || !dueTime) return null;
  const timing = { dueOn, dueTime, repeat };
  const progress = progressOnSaving(timing, alarm, now);
  const times = ringTimes({ ...timing, ...progress }, now, 3);
  const why = progress.doneOn ? 'It has been done' : 'That time has passed';
  if (times.length === 0)
    return <Banner status="attention" message={`${why}, so it will not ring.`} />;
  return (
    <Banner
      status="good"
      icon="bell-outline"
      title={repeat === 'none' ? 'Rings' : 'Next rings'}
      message={times.map((at) => describeWhen(at, now, format)).join('\n')}
    />
  );
}

function AlarmForm({ start, alarm }: { start: Values; alarm?: Alarm }): ReactElement {
  const { farmId, device } = useFarm();
  const [id] = useState(() => alarm?.id ?? device.newId());
  const [opened] = useState(alarm);
  const form = useForm({ defaultValues: start });
  const { control } = form;
  const link = useField<string, Values>({ control, name: 'linkedId' });
  useLeaveGuard(control);

  const save = useSubmit(form, async (values) => {
    const linkedId = values.linkedId || undefined;
    await saveAlarm(device, farmId, { ...values, linkedId }, id, opened);
    toast('Alarm saved');
    goBack();
    askPermissionOnce(device).catch(toastError);
  });
  const remove = useSubmit(form, async () => {
    await deleteAlarm(device, farmId, id);
    silence(id);
    if (alarm) offerUndo('Alarm deleted', () => undoAlarmChange(device, farmId, alarm));
    goBack();
  });

  return (
    <Screen
      title={alarm ? 'Edit alarm' : 'New alarm'}
      padded
      footer={<SaveButton control={control} onPress={save} />}
    >
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!start.title}
      />
      <Columns>
        <FormDate control={control} name="dueOn" label="Date" />
        <FormTime control={control} name="dueTime" label="Time" />
      </Columns>
      <FormSegmented control={control} name="repeat" label="Repeat" options={REPEATS} />
      <NextRings control={control} alarm={alarm} />
      <RecordLinkField value={link.value} onChange={link.onChange} />
      {BROWSER_NOTE && <Text variant="detail">{BROWSER_NOTE}</Text>}
      {alarm && (
        <Button label="Delete alarm" icon="delete-outline" variant="danger" onPress={remove} />
      )}
    </Screen>
  );
}

export function AlarmScreen(): ReactElement {
  const params =
    useLocalSearchParams<Partial<Record<'id' | 'title' | 'dueOn' | 'linkedId', string>>>();
  const alarm = useHeld('alarms').find(({ id }) => id === params.id);
  const { now } = useDevice();
  if (!alarm && params.id !== 'new') return <NotFoundScreen />;
  const { title = '', linkedId = '' } = alarm ?? params;
  const suggested =
    params.dueOn && isDay(params.dueOn)
      ? { dueOn: params.dueOn, dueTime: MORNING }
      : nextWholeHour(now());
  const { dueOn, dueTime } = alarm ?? suggested;
  return (
    <AlarmForm
      key={params.id}
      alarm={alarm}
      start={{ title, dueOn, dueTime, repeat: alarm?.repeat ?? 'none', linkedId }}
    />
  );
}
