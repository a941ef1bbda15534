import { readDayNeighbours, reorderRecord } from '@stockbook/device/records/reorder';
import type { StockRecord } from '@stockbook/domain/model/record';
import { kindNoun } from '@stockbook/domain/records/name-record';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { withQuestions } from './with-questions';

/** Where the answer to "Which came first?" is shown, and a wrong one is put right. */
export function DayOrderRow({ record }: { record: StockRecord }): ReactElement | null {
  const { farmId, setup, device } = useFarm();
  const { data } = useFarmQuery(['day-neighbours', record], (device, farmId) =>
    readDayNeighbours(device, farmId, record),
  );
  const sides = [
    data?.earlier && `after the ${kindNoun(data.earlier, setup)}`,
    data?.later && `before the ${kindNoun(data.later, setup)}`,
  ].filter(Boolean);
  if (sides.length === 0 || record.deletedAt) return null;
  const change = (): Promise<unknown> =>
    withQuestions((asking) => reorderRecord(device, farmId, record.id, asking));
  return (
    <Section>
      <ListItem
        title="Order that day"
        detail={`This came ${sides.join(' and ')}`}
        trailing={
          !record.reconciledAt && (
            <Button
              variant="quiet"
              label="Change"
              spokenLabel="Change the order"
              onPress={change}
            />
          )
        }
      />
    </Section>
  );
}
