import { startRun } from '@stockbook/device/animals/yard-run';
import type { YardRun } from '@stockbook/domain/animals/yard-run';
import { KINDS } from '@stockbook/domain/records/kinds';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { refuse } from '@stockbook/domain/values/refusal';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFarm, useHeld } from '@/services/farm';
import { Button } from '@/ui/button';
import { FormChips, SaveButton, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import type { Source } from '../draft/draft-values';
import { SourcePicker } from '../draft/source-picker';
import { RUN_JOBS } from './use-run';

const JOB_OPTIONS = (Object.keys(RUN_JOBS) as YardRun['kind'][]).map((value) => ({
  value,
  label: RUN_JOBS[value].job,
  icon: KINDS[value].icon,
}));

interface StartFormProps {
  /** One under way, whose job or stock is being changed. */
  run: YardRun | null;
  onDone: () => Promise<unknown>;
}

export function StartForm({ run, onDone }: StartFormProps): ReactElement {
  const { farmId, setup, device } = useFarm();
  const held = useHeld('balances').filter(
    (each) => each.quantityMilli > 0 && isLivestock(setup.stockType(each.stockTypeId)),
  );
  const known = run ?? (held.length === 1 ? held[0] : undefined);
  const form = useForm<{ kind: YardRun['kind']; source: Source | null }>({
    defaultValues: {
      kind: run?.kind ?? 'weighing',
      source: known
        ? { stockTypeId: known.stockTypeId, locationId: known.locationId, mob: run?.mob }
        : null,
    },
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });
  const start = useSubmit(form, async ({ kind }) => {
    await startRun(device, farmId, {
      kind,
      ...(source ?? refuse('', 'Choose the stock in the yards.')),
    });
    await onDone();
  });

  if (!run && held.length === 0) {
    return (
      <Screen title="Yard run">
        <Empty
          icon="contactless-payment"
          title="No livestock on hand"
          message="Tags say which animals are among your head count, so the count comes first."
          action={{
            label: 'Enter opening stock',
            onPress: () => router.navigate('/setup/opening'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      padded
      title="Yard run"
      subtitle={setup.farm.name}
      back={run ? () => void onDone() : true}
      actions={
        !run && (
          <Button variant="quiet" label="Animals" onPress={() => router.navigate('/animals')} />
        )
      }
      footer={<SaveButton control={control} label={run ? 'Carry on' : 'Start'} onPress={start} />}
    >
      <FormChips control={control} name="kind" label="What is the job?" options={JOB_OPTIONS} />
      <SourcePicker
        label="In the yards"
        balances={held}
        source={source}
        onChange={(chosen) => form.setValue('source', { mob: undefined, ...chosen })}
      />
      <Text colour="muted">
        {run
          ? 'What has been read so far is kept.'
          : 'Scan or type one tag after another. Each is saved as it comes, and a tag that the book has not seen becomes a new animal.'}
      </Text>
    </Screen>
  );
}
