import type { StockOfType } from '@stockbook/domain/ledger/stock-on-hand';
import { describeSubtotal } from '@stockbook/domain/species/carried-words';
import type { StockGroup } from '@stockbook/domain/species/stock-groups';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';

export function SpeciesRow({
  group,
  columns,
}: {
  group: StockGroup<StockOfType>;
  columns: number;
}): ReactElement {
  return (
    <tr className="species">
      <th scope="colgroup" colSpan={columns}>
        {group.name} <span>{describeSubtotal(group, useSetup(), format)}</span>
      </th>
    </tr>
  );
}
