import { markAlarmDone, snoozeAlarm, undoAlarmChange } from '@stockbook/device/alarms/alarms';
import { stillWithheldNotes } from '@stockbook/device/alarms/still-withheld';
import { agendaItem, type AgendaItem, describeWhen } from '@stockbook/domain/alarms/agenda';
import { REPEAT_LABELS } from '@stockbook/domain/alarms/occurrences';
import type { Alarm } from '@stockbook/domain/model/alarm';
import { type ReactElement, useState } from 'react';
import { QUICK_SNOOZE_MINUTES } from '@/platform/notifier-types';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { offerUndo } from '@/ui/undo-bar';
import { silence } from './alarm-state';
import { useMinute } from './use-agenda';

const SNOOZES = [
  [QUICK_SNOOZE_MINUTES, `${QUICK_SNOOZE_MINUTES} minutes`],
  [60, '1 hour'],
  [3 * 60, '3 hours'],
  [24 * 60, '24 hours'],
] as const;

function SnoozeSheet({ alarm, onClose }: { alarm: Alarm; onClose: () => void }): ReactElement {
  const { farmId, device } = useFarm();
  const now = useMinute();
  const snooze = async (minutes: number): Promise<void> => {
    await snoozeAlarm(device, farmId, alarm.id, minutes);
    silence(alarm.id);
    onClose();
  };
  return (
    <Sheet title="Snooze for" onClose={onClose}>
      <Section>
        {SNOOZES.map(([minutes, label]) => (
          <ListItem
            key={minutes}
            title={label}
            value={describeWhen(now + minutes * 60_000, now, device.format)}
            onPress={() => snooze(minutes)}
          />
        ))}
      </Section>
    </Sheet>
  );
}

function StillWithheld({ id }: { id: string }): ReactElement | null {
  const { data } = useFarmQuery(['still-withheld', id], (device, farmId) =>
    stillWithheldNotes(device, farmId, [id]),
  );
  const note = data?.get(id);
  return note ? <Badge label={note} status="attention" icon="needle" /> : null;
}

export function AlarmRow({ alarm, state, at }: AgendaItem): ReactElement {
  const { farmId, device } = useFarm();
  const now = useMinute();
  const [snoozing, setSnoozing] = useState(false);
  const when = (moment: number): string => describeWhen(moment, now, device.format);
  const finish = async (): Promise<void> => {
    const next = agendaItem(
      await markAlarmDone(device, farmId, alarm.id, { onlyIfDue: state !== 'upcoming' }),
      now,
    );
    silence(alarm.id);
    offerUndo(next.state === 'done' ? 'Alarm done' : `Done. Next: ${when(next.at)}`, () =>
      undoAlarmChange(device, farmId, alarm),
    );
  };
  const buttons = state !== 'done' && (
    <>
      {state !== 'upcoming' && (
        <IconButton
          label={`Snooze ${alarm.title}`}
          icon="alarm-snooze"
          onPress={() => setSnoozing(true)}
        />
      )}
      <IconButton
        raised
        ignoresSecondTap
        label={`Mark ${alarm.title} done`}
        icon="check"
        onPress={finish}
      />
      {snoozing && <SnoozeSheet alarm={alarm} onClose={() => setSnoozing(false)} />}
    </>
  );
  return (
    <ListItem
      title={alarm.title}
      detail={alarm.repeat === 'none' ? when(at) : `${when(at)} · ${REPEAT_LABELS[alarm.repeat]}`}
      trailing={buttons}
      href={`/alarms/${alarm.id}`}
    >
      {state !== 'done' && <StillWithheld id={alarm.id} />}
      {state === 'overdue' && <Badge label="Overdue" status="attention" icon="bell-ring-outline" />}
      {state === 'snoozed' && <Badge label="Snoozed" icon="alarm-snooze" />}
      {state === 'done' && <Badge label="Done" status="good" icon="check" />}
    </ListItem>
  );
}
