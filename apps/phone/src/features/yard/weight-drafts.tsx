import { describeLot } from '@stockbook/domain/animals/words';
import { draftByWeight, type YardRun } from '@stockbook/domain/animals/yard-run';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { LotFields } from './lot-fields';
import { BLANK_LOT, type LotValues, readLot } from './lots';

const THE_REST: Partial<Record<YardRun['kind'], string>> = {
  sale: 'To be sold',
  transfer: 'The rest',
};

interface WeightDraftsProps {
  run: YardRun;
  lots: readonly LotValues[];
  /** Save has been tried, so what is missing is marked. */
  checked: boolean;
  onChange: (lots: LotValues[]) => void;
}

export function WeightDrafts({ run, lots, checked, onChange }: WeightDraftsProps): ReactElement {
  const { setup, format } = useFarm();
  const read = lots.map((lot) => ({ lot, ...readLot(lot, run.locationId, format) }));
  const drafts = read.flatMap(({ draft }) => draft ?? []);
  const drafted = draftByWeight(run.readings, drafts);
  const taken = new Set(drafted.flat());
  const rest = run.readings.filter((reading) => !taken.has(reading));
  return (
    <>
      {read.map(({ lot, draft, problem }, index) => (
        <LotFields
          key={index}
          name={`Draft ${index + 1}`}
          outcome={draft && describeLot(drafted[drafts.indexOf(draft)] ?? [], setup, format)}
          problem={checked ? problem : undefined}
          place={run}
          lot={lot}
          onChange={(changes) =>
            onChange(lots.map((each, at) => (at === index ? { ...each, ...changes } : each)))
          }
          onRemove={() => onChange(lots.filter((_, at) => at !== index))}
        />
      ))}
      {drafts.length > 0 && (
        <Text variant="label" role="status">
          {THE_REST[run.kind] ?? 'Staying as they are'}: {describeLot(rest, setup, format)}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="call-split"
        label={lots.length > 0 ? 'Draft another lot' : 'Draft by weight'}
        onPress={() => onChange([...lots, BLANK_LOT])}
      />
    </>
  );
}
