import {
  discardRun,
  removeReading,
  takeReading,
  weighReading,
} from '@stockbook/device/animals/yard-run';
import type { YardRun } from '@stockbook/domain/animals/yard-run';
import { describePlace } from '@stockbook/domain/records/describe';
import { refuse } from '@stockbook/domain/values/refusal';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { WaitingScreen } from '@/ui/waiting-screen';
import { createRace, idOf } from './race';
import { RaceView } from './race-view';
import { StartForm } from './start-form';
import { RUN_JOBS, useRun } from './use-run';

function Running({ run, onChange }: { run: YardRun; onChange: () => void }): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const [race] = useState(() =>
    createRace(
      {
        take: (tag, animalId) => takeReading(device, farmId, { tag, animalId }),
        weigh: (reading, weightMilli) => weighReading(device, farmId, idOf(reading), weightMilli),
        remove: (animalId) => removeReading(device, farmId, animalId),
      },
      {
        readings: run.readings,
        weighs: run.kind === 'weighing' || run.readings.some(({ weightMilli }) => weightMilli),
        format,
      },
    ),
  );

  const finish = async (): Promise<void> => {
    await race.finish();
    if (race.get().readings.length === 0) refuse('', 'No tags have been read yet.');
    router.navigate('/yard/finish');
  };
  const discard = async (): Promise<void> => {
    const { length } = race.get().readings;
    const question = {
      title: `Throw away ${format.counted(length, 'reading')}?`,
      message: 'Nothing from this run goes in the book.',
      action: 'Throw away',
      destructive: true,
    };
    if (length > 0 && !(await confirm(question))) return;
    await discardRun(device, farmId);
    goBack();
  };

  return (
    <Screen
      scroll={false}
      undoBar={false}
      title={RUN_JOBS[run.kind].doing}
      subtitle={[run.mob, describePlace(run, setup)].filter(Boolean).join(' · ')}
      actions={<Button variant="secondary" label="Finish" onPress={finish} />}
    >
      <RaceView
        race={race}
        place={run}
        options={
          <>
            <ListItem
              icon="pencil-outline"
              title="Change the job or the stock"
              onPress={() => race.finish().then(onChange)}
            />
            <ListItem
              icon="trash-can-outline"
              colour="red"
              title="Throw this run away"
              onPress={discard}
            />
          </>
        }
      />
    </Screen>
  );
}

export function YardScreen(): ReactElement {
  const query = useRun();
  const [changing, setChanging] = useState(false);
  const run = query.data;
  if (run === undefined) {
    return <WaitingScreen title="Yard run" query={query} />;
  }
  if (run && !changing)
    return <Running key={run.id} run={run} onChange={() => setChanging(true)} />;
  return <StartForm run={run} onDone={() => query.refetch().then(() => setChanging(false))} />;
}
