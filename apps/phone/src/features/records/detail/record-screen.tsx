import { isMovement } from '@stockbook/domain/animals/movements';
import type { StockRecord } from '@stockbook/domain/model/record';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { kindLabel, recordTitle } from '@stockbook/domain/records/describe';
import { describeAgo } from '@stockbook/domain/values/format';
import { closedThrough } from '@stockbook/domain/year-end/closed-through';
import type { ReactElement } from 'react';
import { RecordAlarms } from '@/features/alarms/alarm-sections';
import { RecordAnimals } from '@/features/animals/record-animals';
import { Attachments } from '@/features/attachments/attachments';
import { RecordHistory } from '@/features/attention/record-history';
import { DayOrderRow } from '@/features/corrections/day-order-row';
import { ClosedNotice } from '@/features/year-end/closed-notice';
import { MovementDetails } from '@/features/movements/movement-details';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { RecordActions } from './record-actions';
import { RecordSummary } from './record-summary';

export function RecordScreen({ record }: { record: StockRecord }): ReactElement {
  const { setup } = useFarm();
  const title = recordTitle(record, setup, useFormat());
  const kind = kindLabel(record.kind, setup.stockType(record.stockTypeId));
  return (
    <Screen
      title={title}
      subtitle={`${kind} · ${describeAgo(record.date, useToday())}`}
      footer={
        record.date <= (closedThrough(setup.farm) ?? '') ? (
          <ClosedNotice date={record.date} />
        ) : (
          <RecordActions record={record} />
        )
      }
    >
      <RecordSummary record={record} />
      {record.animals && <RecordAnimals record={record} />}
      {record.animals && setup.farm.propertyNumber && isMovement(record) && !record.deletedAt && (
        <Section title="Movement">
          <MovementDetails record={record} />
        </Section>
      )}
      <DayOrderRow record={record} />
      {!record.deletedAt && (
        <Attachments
          parentType="transaction"
          parentId={record.id}
          treatable={isLivestock(setup.stockType(record.stockTypeId))}
        />
      )}
      {!record.deletedAt && <RecordAlarms recordId={record.id} />}
      <RecordHistory recordId={record.id} />
    </Screen>
  );
}
