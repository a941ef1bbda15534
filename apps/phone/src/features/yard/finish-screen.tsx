import { readHerd } from '@stockbook/device/animals/read-herd';
import { finishRun, readRun } from '@stockbook/device/animals/yard-run';
import { recentRecords } from '@stockbook/device/records/recent-records';
import { reviewRun, type YardRun } from '@stockbook/domain/animals/yard-run';
import type { StockRecord } from '@stockbook/domain/model/record';
import { describePlace, recordTitle } from '@stockbook/domain/records/describe';
import { NONE } from '@stockbook/domain/records/filter';
import { refuse } from '@stockbook/domain/values/refusal';
import { askAboutUnlikelyWeights } from '@stockbook/domain/yard/unlikely-weight';
import { type ReactElement, useState } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { goHome } from '@/services/navigation';
import { Block } from '@/ui/block';
import { useLeaveGuard } from '@/ui/form';
import { NumberField } from '@/ui/number-field';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { toast } from '@/ui/toast';
import { WaitingScreen } from '@/ui/waiting-screen';
import { JobFields, jobOf } from '../animals/job-fields';
import { SaveBar } from '../records/form/save-bar';
import { startValues } from '../records/form/start-values';
import { useRecordForm } from '../records/form/use-record-form';
import { useSave } from '../records/form/use-save';
import { type LotValues, readLot, stockValues } from './lots';
import { RunReview } from './run-review';
import { RUN_JOBS } from './use-run';
import { WeightDrafts } from './weight-drafts';

interface Ending {
  run: YardRun;
  review: ReturnType<typeof reviewRun>;
  recent: StockRecord[];
}

function FinishForm({ run, review, recent }: Ending): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const { kind, readings, stockTypeId, locationId, mob } = run;
  const [mend, setMend] = useState(true);
  const [lots, setLots] = useState<LotValues[]>([]);
  const [checked, setChecked] = useState(false);
  const [untagged, setUntagged] = useState('');
  const sources = { setup, recent, balances: useHeld('balances') };
  const [start] = useState(() => ({
    ...startValues(
      kind,
      { stockTypeId, mob, locationId: locationId ?? NONE },
      run.date,
      sources,
      format,
    ),
    ...stockValues(run, [], '', format),
  }));
  const allDrafted = !stockValues(run, lots, '', format).animals;
  // With none left to sell or move, there is no price or paddock to ask for.
  const form = useRecordForm(allDrafted ? 'weighing' : kind, start, { placeSettled: true });
  const change = (typedLots: LotValues[], typedUntagged: string): void => {
    setLots(typedLots);
    setUntagged(typedUntagged);
    form.set(stockValues(run, typedLots, typedUntagged, format));
  };
  useLeaveGuard(form.fields.control);

  const save = useSave(form, {
    async write(input, asking) {
      setChecked(true);
      const drafts = lots.map((lot) => {
        const { draft, problem } = readLot(lot, locationId, format);
        return problem || !draft ? refuse('', 'Not saved. Check what is marked in red.') : draft;
      });
      askAboutUnlikelyWeights(run, setup, format, asking);
      const fields = { ...jobOf(input), quantityMilli: input.quantityMilli };
      const saved = await finishRun(device, farmId, { fields, mend, drafts }, asking);
      toast(`Saved: ${recordTitle(saved, setup, format)}`);
      return saved;
    },
    onSaved: goHome,
  });

  return (
    <Screen
      title={`Finish ${RUN_JOBS[kind].doing.toLowerCase()}`}
      subtitle={describePlace(run, setup)}
      footer={<SaveBar form={form} onSave={save} />}
    >
      <RunReview run={run} review={review} mend={mend} onMend={setMend} />
      <Block>
        {readings.some(({ weightMilli }) => weightMilli) && (
          <WeightDrafts {...{ run, lots, checked }} onChange={(typed) => change(typed, untagged)} />
        )}
        {form.kind !== 'weighing' && (
          <NumberField
            whole
            label="Any more, with no tag?"
            placeholder="None"
            unit="head"
            maxLength={5}
            value={untagged}
            onChange={(typed) => change(lots, typed.replace(/\D/g, ''))}
          />
        )}
        <JobFields form={form} />
      </Block>
    </Screen>
  );
}

export function FinishScreen(): ReactElement {
  const query = useFarmQuery(['yard-finish'], async (device, farmId): Promise<Ending | null> => {
    const run = await readRun(device, farmId);
    if (!run) return null;
    const review = reviewRun(run, await readHerd(device, farmId));
    return { run, review, recent: await recentRecords(device, farmId) };
  });
  if (query.data) return <FinishForm {...query.data} />;
  return (
    <WaitingScreen title="Yard run" query={query}>
      <Empty
        icon="check"
        title="This run is finished"
        action={{ label: 'Go to Home', onPress: goHome }}
      />
    </WaitingScreen>
  );
}
