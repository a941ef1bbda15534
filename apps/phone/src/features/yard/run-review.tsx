import type { AnimalNow } from '@stockbook/domain/animals/herd';
import { showGain, showWeight } from '@stockbook/domain/animals/words';
import type { reviewRun, RunReading, YardRun } from '@stockbook/domain/animals/yard-run';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import { describePlace } from '@stockbook/domain/records/describe';
import { takesStock } from '@stockbook/domain/records/kinds';
import { sumOf } from '@stockbook/domain/values/decimal';
import { isUnlikelyWeight } from '@stockbook/domain/yard/unlikely-weight';
import { memo, type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Toggle } from '@/ui/toggle';
import { AnimalsSheet } from '../animals/animals-sheet';

interface Finding {
  title: string;
  animals: readonly AnimalNow[];
  amiss?: boolean;
}

const mean = (figures: readonly number[]): number | undefined =>
  figures.length > 0 ? sumOf(figures, (figure) => figure) / figures.length : undefined;

interface RunReviewProps {
  run: YardRun;
  review: ReturnType<typeof reviewRun>;
  mend: boolean;
  onMend: (mend: boolean) => void;
}

/** What the run found, against the book. Each line opens its animals. */
export const RunReview = memo(function RunReview({
  run,
  review,
  mend,
  onMend,
}: RunReviewProps): ReactElement {
  const { setup, format } = useFarm();
  const [opened, setOpened] = useState<Finding>();
  const { readings, date } = run;
  const weights = readings.flatMap(({ weightMilli }) => weightMilli ?? []);
  const gain = mean(readings.flatMap(({ gainMilli }) => gainMilli ?? []));
  const weight = (milli: number | undefined): string => showWeight(milli, setup, format) ?? '';
  const those = (test: (reading: RunReading) => unknown): AnimalNow[] =>
    readings
      .filter(test)
      .map(({ now, weightMilli, gainMilli }) => ({ ...now, weightMilli, gainMilli }));
  const stockType = setup.stockType(run.stockTypeId);
  const findings: Finding[] = [
    { title: 'Read', animals: those(() => true) },
    { title: 'New to the book', animals: those(({ isNew }) => isNew) },
    { title: 'Not weighed', animals: those((each) => weights.length > 0 && !each.weightMilli) },
    {
      title: 'Weights to check',
      animals: those((each) => isUnlikelyWeight(each, stockType, setup.farm)),
      amiss: true,
    },
    {
      title: 'Withheld',
      animals: those(({ now }) => withheldOn([now.withheld], date)),
      amiss: true,
    },
    takesStock(run.kind)
      ? { title: 'Staying behind', animals: review.unseen }
      : { title: 'Expected and not seen', animals: review.unseen, amiss: true },
    { title: 'The book had as gone', animals: those(({ now }) => now.goneOn), amiss: true },
    ...review.elsewhere.map((place) => ({
      title: `The book had as ${describePlace(place, setup)}`,
      animals: place.animals,
      amiss: true,
    })),
  ];
  const strays = sumOf(review.elsewhere, ({ animals }) => animals.length);
  return (
    <Section>
      {weights.length > 0 && (
        <ListItem
          title="Average weight"
          detail={`${weight(Math.min(...weights))} to ${weight(Math.max(...weights))}`}
          figure={weight(mean(weights))}
          figureDetail={showGain(gain, setup, format)}
        />
      )}
      {findings.map(
        (finding) =>
          finding.animals.length > 0 && (
            <ListItem
              key={finding.title}
              title={finding.title}
              figure={format.count(finding.animals.length)}
              colour={finding.amiss ? 'amber' : undefined}
              onPress={() => setOpened(finding)}
            />
          ),
      )}
      {strays > 0 && (
        <Toggle
          ruled
          label={`Move ${strays === 1 ? 'it' : `those ${format.count(strays)}`} to ${describePlace(run, setup)}`}
          hint="Records the move that the book missed."
          value={mend}
          onChange={onMend}
        />
      )}
      {opened && <AnimalsSheet {...opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
});
