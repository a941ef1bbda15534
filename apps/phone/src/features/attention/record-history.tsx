import { readHistory } from '@stockbook/device/attention/history';
import { readFarm } from '@stockbook/device/device';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { HistoryStep } from '@stockbook/domain/model/revision';
import { RECORDS } from '@stockbook/domain/model/tables';
import { describeStep, LOST_CONFLICT } from '@stockbook/domain/records/changes';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

type Step = HistoryStep<StockRecord>;

function StepRow({ step }: { step: Step }): ReactElement {
  const { setup, format } = useFarm();
  const { title, changes } = describeStep(step, setup, format);
  const parts = [
    changes.length > 0 && <Text key="changes">{changes.join('\n')}</Text>,
    step.outcome === 'conflict' && <Badge key="lost" status="attention" label={LOST_CONFLICT} />,
  ].filter(Boolean);
  return (
    <ListItem title={title} detail={format.moment(step.version.updatedAt)}>
      {parts.length > 0 && parts}
    </ListItem>
  );
}

/** Every version of a record, from any phone, with what each one changed. */
export function RecordHistory({ recordId }: { recordId: string }): ReactElement | null {
  const { data: steps } = useFarmQuery(['history', recordId], (device, farmId) =>
    readFarm(device, farmId, (farm) => readHistory(farm, RECORDS, recordId)),
  );
  if (!steps) return null;
  return (
    <Section title="History">
      {steps.map((step) => (
        <StepRow key={`${step.version.updatedAt} ${step.version.updatedBy}`} step={step} />
      ))}
    </Section>
  );
}
