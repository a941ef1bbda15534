import { isLivestock, type StockType, unitOf } from '@stockbook/domain/model/stock-type';
import { groupStock, needsHeadings } from '@stockbook/domain/species/stock-groups';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import type { ListItemProps } from '@/ui/list-item';
import { Empty } from '@/ui/states';
import { NamedList } from './named-list';

function describe(stockType: StockType): Partial<ListItemProps> {
  const fields = stockType.customFields?.filter(({ archived }) => !archived);
  return {
    detail: fields?.map(({ label }) => label).join(', '),
    value: isLivestock(stockType) ? undefined : unitOf(stockType),
  };
}

export function StockTypesScreen(): ReactElement {
  const { setup } = useFarm();
  const groups = groupStock(
    setup.stockTypes.map((stockType) => ({ ...stockType, stockTypeId: stockType.id })),
    setup,
  );
  const items = groups.flatMap(({ name, livestock, items: types }) => {
    const heading = livestock ? (needsHeadings(groups) ? name : 'Livestock') : 'Other inventory';
    return types.map((stockType) => ({ ...stockType, heading }));
  });
  return (
    <NamedList
      title="Stock types"
      noun="stock type"
      parentType="stockType"
      path="/setup/stock-types"
      items={items}
      groupOf={({ heading }) => heading}
      describe={describe}
      empty={
        <Empty
          icon="sheep"
          title="No stock types yet"
          message="Add whatever you count separately: Ewes, Steers, Hay bales."
        />
      }
    />
  );
}
