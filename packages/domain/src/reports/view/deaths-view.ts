import { compareNames, type Setup } from '../../model/setup';
import { groupBySpecies, type SpeciesGroup } from '../../species/species';
import { sumOf } from '../../values/decimal';
import { groupBy } from '../../values/group-by';
import type { YearOfDeaths } from '../deaths';
import { percentOf } from './percent-of';
import type { ReportLine, RowReader } from './report-line';
import { cell, type Column, type ReportRow, type Table } from './report-view';

function causesTable({ key, name, items: years }: SpeciesGroup<YearOfDeaths>): Table {
  const died = sumOf(years, (year) => year.died);
  const compared = years.length > 1 ? years : [];
  const rowOf = (label: string, headIn: (year: YearOfDeaths) => number | undefined): ReportRow => {
    const head = sumOf(years, (year) => headIn(year) ?? 0);
    const byYear = compared.map((each) => [each.year, cell(headIn(each))] as const);
    return {
      name: cell(label),
      ...Object.fromEntries(byYear),
      died: cell(head),
      share: percentOf(head, died),
    };
  };
  const causes = [
    ...groupBy(
      years.flatMap((year) => [...year.causes]),
      ([cause]) => cause,
    ),
  ].map(([cause, found]) => ({
    cause,
    label: cause ? (found[0]?.[1].cause ?? cause) : 'No cause given',
    head: sumOf(found, ([, { head }]) => head),
  }));
  return {
    key: `causes ${key}`,
    title: `${name}: deaths by cause`,
    columns: [
      { key: 'name', label: 'Cause', type: 'text' },
      ...compared.map(({ year }): Column => ({ key: year, label: year, type: 'count' })),
      { key: 'died', label: 'Died', type: 'count' },
      { key: 'share', label: 'Share', type: 'percent' },
    ],
    rows: causes
      .sort((a, b) => b.head - a.head || compareNames(a.label, b.label))
      .map(({ cause, label }) => rowOf(label, (year) => year.causes.get(cause)?.head)),
    total: rowOf('All causes', (year) => year.died),
  };
}

export function deathTables(deaths: readonly YearOfDeaths[], setup: Setup): Table[] {
  if (deaths.length === 0) return [];
  const species = groupBySpecies(deaths, ({ stockTypeId }) => setup.stockType(stockTypeId));
  const rates: Table = {
    key: 'rates',
    title: 'Death rate',
    columns: [
      { key: 'name', label: 'Species', type: 'text' },
      { key: 'year', label: 'Year', type: 'text' },
      { key: 'carried', label: 'Head carried', type: 'count' },
      { key: 'died', label: 'Died', type: 'count' },
      { key: 'rate', label: 'Death rate', type: 'percent' },
    ],
    rows: species.flatMap(({ name, items }) =>
      items.map(({ year, range, carried, died }) => ({
        name: cell(name),
        year: cell(year),
        carried: cell(carried),
        died: cell(died, { ...range, kind: 'death' }),
        rate: percentOf(died, carried),
      })),
    ),
  };
  return [rates, ...species.map(causesTable)];
}

export function deathsLine(row: RowReader): ReportLine {
  const died = row.fact('died');
  if (row.table.key === 'rates') {
    return {
      title: `${row.name}, ${row.text('year') ?? ''}`,
      detail: `${died.text ?? ''} of ${row.text('carried') ?? ''} carried`,
      figure: { ...row.fact('rate'), records: died.records },
    };
  }
  const years = row.table.columns.slice(1, -2).map(({ key }) => key);
  const detail = row.isTotal ? undefined : `${row.text('share') ?? ''} of deaths`;
  return { title: row.name, detail, figure: died, facts: row.facts(...years) };
}
