import type { Setup } from '../../model/setup';
import { groupStock, needsHeadings, type StockGroup } from '../../species/stock-groups';
import { cell, type ReportRow, type Table } from './report-view';

/** A table's rows under their species. Those of a farm with one species stay as they are. */
export function rowsBySpecies<Item extends { stockTypeId: string }>(
  items: readonly Item[],
  setup: Setup,
  rowOf: (item: Item) => ReportRow,
  subtotalOf?: (group: StockGroup<Item>) => ReportRow | undefined,
): Pick<Table, 'rows' | 'groups'> {
  const groups = groupStock(items, setup);
  if (!needsHeadings(groups)) return { rows: items.map(rowOf) };
  return {
    rows: groups.flatMap((group) => group.items.map(rowOf)),
    groups: groups.map((group) => {
      const { name, own, items: grouped } = group;
      const figures = grouped.length > 1 ? subtotalOf?.(group) : undefined;
      const label = own ? `All ${name.toLowerCase()}` : 'All of theirs';
      return {
        title: name,
        size: grouped.length,
        subtotal: figures && { ...figures, name: cell(label) },
      };
    }),
  };
}
