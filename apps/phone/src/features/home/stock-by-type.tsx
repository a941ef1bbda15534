import { totalsByType } from '@stockbook/domain/ledger/type-totals';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { describeSubtotal } from '@stockbook/domain/species/carried-words';
import { groupStock, needsHeadings } from '@stockbook/domain/species/stock-groups';
import { router } from 'expo-router';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { GroupHeading } from '@/ui/group-heading';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { useIsWide } from '@/ui/theme';

/** Any more would push what needs attention a long way down. */
const SHOWN_AT_FIRST = 5;

export function StockByType(): ReactElement {
  const { setup, format } = useFarm();
  const balances = useHeld('balances');
  const totals = useMemo(() => totalsByType(balances, setup), [balances, setup]);
  const wide = useIsWide();
  const [expanded, setExpanded] = useState(false);

  if (totals.length === 0) {
    return (
      <Empty
        icon="sheep"
        title="No stock on hand"
        message="Start with what is on the farm today, or tap Record for a purchase or a birth."
        action={{ label: 'Enter what you have', onPress: () => router.navigate('/setup/opening') }}
      />
    );
  }
  const long = !wide && totals.length > SHOWN_AT_FIRST + 1;
  const groups = groupStock(totals, setup);
  const headed = needsHeadings(groups);
  // Each species keeps its largest type in view, and so its subtotal.
  const largest = groups.flatMap(({ livestock, items }) => (livestock ? items.slice(0, 1) : []));
  const first = [...new Set([...largest, ...totals])].slice(
    0,
    Math.max(SHOWN_AT_FIRST, largest.length),
  );
  const shown = new Set(long && !expanded ? first : totals);
  return (
    <Section
      title="Stock by type"
      action={
        long
          ? {
              label: expanded ? 'Show fewer' : `Show all ${totals.length}`,
              onPress: () => setExpanded(!expanded),
            }
          : undefined
      }
    >
      {groups.map((group) => {
        const rows = group.items.filter((total) => shown.has(total));
        return (
          <Fragment key={group.key}>
            {headed && rows.length > 0 && (
              <GroupHeading title={group.name} summary={describeSubtotal(group, setup, format)} />
            )}
            {rows.map(({ stockTypeId, quantityMilli }) => (
              <ListItem
                key={stockTypeId}
                title={setup.stockTypeName(stockTypeId)}
                figure={format.quantity(quantityMilli)}
                unit={group.livestock ? undefined : unitOf(setup.stockType(stockTypeId))}
                onPress={() => router.navigate({ pathname: '/records', params: { stockTypeId } })}
              />
            ))}
          </Fragment>
        );
      })}
    </Section>
  );
}
