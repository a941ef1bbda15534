import type { ImportPlan } from '@stockbook/device/import/plan-import';
import { RECORD_KINDS, type StockRecord } from '@stockbook/domain/model/record';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { KINDS } from '@stockbook/domain/records/kinds';
import { sumOf } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { groupBy } from '@stockbook/domain/values/group-by';
import { memo, type ReactNode } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { FirstFew } from './first-few';

/** The dates and the money show at a glance whether the file was read as it was meant. */
function describe(records: readonly StockRecord[], currency: string, format: Format): string {
  const days = [...new Set(records.map(({ date }) => date))].sort();
  const ends = days.filter((_, at) => at === 0 || at === days.length - 1);
  const grossCents = sumOf(records, (record) => tradeAmounts(record).grossCents);
  const span = ends.map((day) => format.day(day)).join(' to ');
  return grossCents > 0 ? `${span}\n${format.money(grossCents, currency)}` : span;
}

export const PlanSummary = memo(function PlanSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { setup, format } = useFarm();
  if (plan.records.length === 0) return null;
  const byKind = groupBy(plan.records, ({ kind }) => kind);

  return (
    <Section title="New records">
      {RECORD_KINDS.map((kind) => {
        const records = byKind.get(kind);
        return (
          records && (
            <ListItem
              key={kind}
              icon={KINDS[kind].icon}
              title={KINDS[kind].label}
              detail={describe(records, setup.farm.currency, format)}
              figure={format.count(records.length)}
            />
          )
        );
      })}
      {plan.animals.length > 0 && (
        <ListItem
          icon="tag-outline"
          title="Tagged animals"
          detail="New, or with new details"
          figure={format.count(plan.animals.length)}
        />
      )}
    </Section>
  );
});

export function StockAfter({ plan }: { plan: ImportPlan }): ReactNode {
  const format = useFormat();
  if (plan.onHand.length === 0) return null;
  return (
    <Section title="Stock before and after">
      <FirstFew
        items={plan.onHand}
        show={({ stockType, beforeMilli, quantityMilli }) => (
          <ListItem
            key={stockType.id}
            title={stockType.name}
            detail={
              beforeMilli === quantityMilli ? 'No change' : `${format.quantity(beforeMilli)} before`
            }
            figure={format.quantity(quantityMilli)}
            unit={unitOf(stockType)}
          />
        )}
      />
    </Section>
  );
}
