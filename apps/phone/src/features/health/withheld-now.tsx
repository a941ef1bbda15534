import type { Balance } from '@stockbook/domain/ledger/balance';
import { type Period, PERIODS } from '@stockbook/domain/ledger/placement';
import { withheldOn, type WithheldStock } from '@stockbook/domain/ledger/withheld-stock';
import { compareNames, type Setup } from '@stockbook/domain/model/setup';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { describePlace } from '@stockbook/domain/records/describe';
import { PERIOD_WORDS } from '@stockbook/domain/records/treatment-words';
import { type Day, daysBetween } from '@stockbook/domain/values/day';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';

interface WithheldPlace extends WithheldStock {
  id: string;
  title: string;
  quantityMilli: number;
  daysLeft: number;
}

/** The first to clear comes first. */
function withheldPlaces(
  balances: readonly Balance[],
  setup: Setup,
  today: Day,
  period: Period,
): WithheldPlace[] {
  return balances
    .flatMap(({ id, stockTypeId, locationId, quantityMilli, withheldParts }) => {
      const withheld = withheldOn(withheldParts, today, period);
      if (!withheld || !isLivestock(setup.stockType(stockTypeId))) return [];
      const title = describePlace({ stockTypeId, locationId }, setup);
      const daysLeft = daysBetween(today, withheld.products[0].clearOn);
      return { ...withheld, id, title, quantityMilli, daysLeft };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft || compareNames(a.title, b.title));
}

function WithheldRow({
  title,
  head,
  quantityMilli,
  products,
  daysLeft,
}: WithheldPlace): ReactElement {
  const format = useFormat();
  const when = daysLeft === 1 ? 'tomorrow' : `in ${daysLeft} days`;
  return (
    <ListItem
      title={title}
      detail={products.map(({ product }) => product).join(', ')}
      figure={format.count(head)}
      unit={head * ONE_MILLI < quantityMilli ? `of ${format.quantity(quantityMilli)}` : undefined}
    >
      <Badge
        status="attention"
        icon="timer-sand"
        label={`Clear ${when}, ${format.day(products[0].clearOn)}`}
      />
    </ListItem>
  );
}

/** What cannot be sold, exported or milked for supply today. */
export function WithheldNow(): ReactElement {
  const { setup } = useFarm();
  const today = useToday();
  const balances = useHeld('balances');
  const lists = PERIODS.map((period) => ({
    period,
    places: withheldPlaces(balances, setup, today, period),
  })).filter(({ places }) => places.length > 0);

  return (
    <>
      {lists.length === 0 && <Banner inset status="good" message="Nothing is withheld today." />}
      {lists.map(({ period, places }) => (
        <Section key={period} title={`${PERIOD_WORDS[period].withheld} now`}>
          {places.map((place) => (
            <WithheldRow key={place.id} {...place} />
          ))}
        </Section>
      ))}
    </>
  );
}
