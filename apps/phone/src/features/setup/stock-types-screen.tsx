import { isLivestock, type StockType, unitOf } from '@stockbook/domain/model/stock-type';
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
  const { stockTypes } = useFarm().setup;
  return (
    <NamedList
      title="Stock types"
      noun="stock type"
      path="/setup/stock-types"
      items={[...stockTypes].sort((a, b) => Number(isLivestock(b)) - Number(isLivestock(a)))}
      groupOf={(stockType) => (isLivestock(stockType) ? 'Livestock' : 'Other inventory')}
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
