import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import { compareNames } from '@stockbook/domain/model/setup';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { daysBetween } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';

/** Each mob that cannot be sold today, the first to clear at the top. */
export function WithheldNow(): ReactElement {
  const { setup } = useFarm();
  const format = useFormat();
  const today = useToday();
  const mobs = useHeld('balances')
    .flatMap(({ id, stockTypeId, locationId, withheldParts }) => {
      const withheld = withheldOn(withheldParts, today);
      if (!withheld || !isLivestock(setup.stockType(stockTypeId))) return [];
      const place = locationId ? ` at ${setup.locationName(locationId)}` : '';
      const { clearOn } = withheld.products[0];
      const title = setup.stockTypeName(stockTypeId) + place;
      return { ...withheld, id, title, clearOn, daysLeft: daysBetween(today, clearOn) };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft || compareNames(a.title, b.title));

  if (mobs.length === 0) {
    return (
      <Block>
        <Banner status="good" message="Nothing is withheld today." />
      </Block>
    );
  }
  return (
    <Section title="Withheld now">
      {mobs.map(({ id, title, head, products, clearOn, daysLeft }) => (
        <ListItem
          key={id}
          title={title}
          detail={products.map(({ product }) => product).join(', ')}
          figure={format.count(head)}
        >
          <Badge
            status="attention"
            icon="timer-sand"
            label={`Clear ${daysLeft === 1 ? 'tomorrow' : `in ${daysLeft} days`}, ${format.day(clearOn)}`}
          />
        </ListItem>
      ))}
    </Section>
  );
}
