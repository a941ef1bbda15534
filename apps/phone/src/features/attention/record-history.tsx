import { type HistoryStep, readHistory } from '@stockbook/device/attention/history';
import { readFarm } from '@stockbook/device/device';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { type Difference, differences, rowWords } from './row-words';

type Step = HistoryStep<StockRecord>;

/** The step's title already says these. */
const IN_THE_TITLE = ['Deleted', 'Reconciled on'];

function titleOf({ version, madeFrom }: Step): string {
  if (!version.seen) return version.importId ? 'Imported' : 'Recorded';
  if (version.deletedAt) return 'Deleted';
  if (madeFrom?.deletedAt) return 'Brought back';
  if (version.reconciledAt) return 'Marked reconciled';
  return madeFrom?.reconciledAt ? 'Unlocked' : 'Edited';
}

function describeDifference({ label, from, to }: Difference): string {
  if (!to) return `${label} removed (was ${from ?? ''})`;
  return from ? `${label}: ${from} → ${to}` : `${label}: ${to}`;
}

function StepRow({ step }: { step: Step }): ReactElement {
  const { setup } = useFarm();
  const format = useFormat();
  const [from, to] = [step.madeFrom, step.version].map(
    (version) => version && rowWords('transactions', version, setup, format),
  );
  const changes = (from && to ? differences(from, to) : []).filter(({ label }) => !IN_THE_TITLE.includes(label));
  const parts = [
    changes.length > 0 && <Text key="changes">{changes.map(describeDifference).join('\n')}</Text>,
    step.outcome === 'conflict' && <Badge key="lost" status="attention" label="Another phone’s change won" />,
  ].filter(Boolean);
  return (
    <Row title={titleOf(step)} detail={format.moment(step.version.updatedAt)}>
      {parts.length > 0 && parts}
    </Row>
  );
}

/** Every version of a record, from any phone, with what each one changed. */
export function RecordHistory({ recordId }: { recordId: string }): ReactElement | null {
  const { data: steps } = useFarmQuery(['history', recordId], (device, farmId) =>
    readFarm(device, farmId, (farm) => readHistory(farm, 'transactions', recordId)),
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
