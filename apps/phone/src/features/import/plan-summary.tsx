import type { ImportPlan } from '@stockbook/device/import/plan-import';
import type { KindTotal } from '@stockbook/domain/import/kind-totals';
import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { Format } from '@stockbook/domain/values/format';
import type { ReactNode } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { FirstFew } from './first-few';
import type { ImportPreview } from './use-import-preview';

/** The dates and the money show at a glance whether the file was read as it was meant. */
function describe({ from, to, grossCents }: KindTotal, currency: string, format: Format): string {
  const span = [...new Set([from, to])].map((day) => format.day(day)).join(' to ');
  return grossCents > 0 ? `${span}\n${format.money(grossCents, currency)}` : span;
}

export function PlanSummary({
  plan,
  totals,
}: {
  plan: ImportPlan;
  totals: ImportPreview['totals'];
}): ReactNode {
  const { setup, format } = useFarm();
  if (!totals?.size) return null;

  return (
    <Section title="New records">
      {RECORD_KINDS.map((kind) => {
        const total = totals.get(kind);
        return (
          total && (
            <ListItem
              key={kind}
              icon={KINDS[kind].icon}
              title={KINDS[kind].label}
              detail={describe(total, setup.farm.currency, format)}
              figure={format.count(total.count)}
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
}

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
