import type { StockRecord } from '@stockbook/domain/model/record';
import type { Revision } from '@stockbook/domain/model/revision';
import { describeStep, LOST_CONFLICT } from '@stockbook/domain/records/changes';
import { historySteps } from '@stockbook/protocol/sync/history';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Section } from '../ui/page';
import { Badge } from '../ui/states';

export function RecordHistory({
  record,
  history,
}: {
  record: StockRecord;
  history: Revision[];
}): ReactElement {
  const setup = useSetup();
  const revisions = history.map(({ version, outcome }) => ({
    version: version as StockRecord,
    outcome,
  }));
  return (
    <Section title="History">
      <ol className="history">
        {historySteps(record, revisions).map((step) => {
          const { updatedAt, updatedBy } = step.version;
          const { title, changes } = describeStep(step, setup, format);
          return (
            <li key={`${updatedAt} ${updatedBy}`}>
              <p>
                <strong>{title}</strong> <span className="muted">{format.moment(updatedAt)}</span>
              </p>
              {changes.map((change) => (
                <p key={change}>{change}</p>
              ))}
              {step.outcome === 'conflict' && <Badge status="attention">{LOST_CONFLICT}</Badge>}
            </li>
          );
        })}
      </ol>
    </Section>
  );
}
