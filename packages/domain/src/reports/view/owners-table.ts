import { compareNames, type Setup } from '../../model/setup';
import { ownerName } from '../../species/stock-groups';
import { toTenths } from '../../species/stock-units';
import type { DayRange } from '../../values/day';
import { multiplyDivide, sumOf } from '../../values/decimal';
import { groupBy } from '../../values/group-by';
import type { GrazedForOwner } from '../grazing';
import { cell, type Column, type ReportRow, type Table, withoutBlankColumns } from './report-view';

export const HEAD_TIME_COLUMNS: Column[] = [
  { key: 'headDays', label: 'Head-days', type: 'count' },
  { key: 'headWeeks', label: 'Head-weeks', type: 'quantity' },
];

/** Head-weeks are to 2 decimals, which is a few cents of any weekly rate. */
export function headTimeCells(headDays: number): ReportRow {
  return { headDays: cell(headDays), headWeeks: cell(multiplyDivide(headDays, 100, 7) * 10) };
}

const COLUMNS: Column[] = [
  { key: 'name', label: 'Owner', type: 'text' },
  { key: 'stock', label: 'Stock type', type: 'text' },
  { key: 'opening', label: 'At start', type: 'count' },
  { key: 'arrived', label: 'Arrived', type: 'count' },
  { key: 'born', label: 'Born', type: 'count' },
  { key: 'died', label: 'Died', type: 'count' },
  { key: 'left', label: 'Left', type: 'count' },
  { key: 'adjusted', label: 'Counts and reclasses', type: 'count' },
  { key: 'onHand', label: 'At end', type: 'count' },
  ...HEAD_TIME_COLUMNS,
  { key: 'gained', label: 'Weight gained', type: 'weight' },
  { key: 'gain', label: 'Gain per head', type: 'gain' },
];

function sums(types: readonly GrazedForOwner[]): ReportRow {
  const head = (line: keyof GrazedForOwner['head']): number => sumOf(types, (of) => of.head[line]);
  const came = head('opening') + head('arrived') + head('born');
  const gains = types.flatMap(({ weightGained }) => weightGained ?? []);
  return {
    opening: cell(head('opening')),
    ...Object.fromEntries(
      (['arrived', 'born', 'died', 'left'] as const).map((line) => [
        line,
        cell(head(line) || undefined),
      ]),
    ),
    adjusted: cell(head('closing') + head('died') + head('left') - came || undefined),
    onHand: cell(head('closing')),
    ...headTimeCells(sumOf(types, ({ headDays }) => headDays)),
    gained: cell(gains.length > 0 ? toTenths(sumOf(gains, Number)) : undefined),
  };
}

/** What each owner is invoiced from. */
export function ownersTable(all: readonly GrazedForOwner[], setup: Setup, range: DayRange): Table {
  const owners = [...groupBy(all, ({ stockTypeId }) => setup.stockType(stockTypeId)?.ownerId)]
    .map(([ownerId, types]) => ({ name: ownerName(ownerId, setup), types }))
    .sort((a, b) => compareNames(a.name, b.name));
  const rowOf = (name: string, grazed: GrazedForOwner): ReportRow => {
    const { stockTypeId, gainPerDay } = grazed;
    const figures = sums([grazed]);
    return {
      ...figures,
      name: cell(name),
      stock: cell(setup.stockTypeName(stockTypeId)),
      headWeeks: cell(figures.headWeeks?.value, { ...range, stockTypeId }),
      gain: cell(gainPerDay),
    };
  };
  return withoutBlankColumns({
    key: 'owners',
    title: 'Other people’s stock',
    columns: COLUMNS,
    rows: owners.flatMap(({ name, types }) => types.map((grazed) => rowOf(name, grazed))),
    groups: owners.map(({ name, types }) => ({
      size: types.length,
      subtotal: types.length > 1 ? { ...sums(types), name: cell(`${name}, in all`) } : undefined,
    })),
  });
}
