import { compareNames } from '@stockbook/domain/model/setup';
import type {
  Cell,
  Column,
  ReportRow,
  ReportView,
  Table as TableView,
} from '@stockbook/domain/reports/view/report-view';
import { isFigure, typeInTotal, valueShower } from '@stockbook/domain/reports/view/show-value';
import { tableLines } from '@stockbook/domain/reports/view/table-lines';
import { type ReactElement, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { Link } from 'react-router';
import { format } from '../api/locale';
import { farmPath, recordsPath } from '../shell/paths';
import { Section } from '../ui/page';
import { type Order, SortHeader, Table } from '../ui/table';

interface Sort {
  key: string;
  order: Order;
}

/** Ten years of weighings would hold the page up. */
const FIRST_ROWS = 300;

const classOf = ({ type }: Column): string | undefined =>
  isFigure(type) ? 'figure' : type === 'text' ? undefined : 'whole';

function compareCells({ value: a }: Cell, { value: b }: Cell): number {
  return typeof a === 'number' && typeof b === 'number'
    ? a - b
    : compareNames(String(a), String(b));
}

/** Blank cells come last either way. */
function sorted(rows: ReportRow[], { key, order }: Sort): ReportRow[] {
  return [...rows].sort(({ [key]: a }, { [key]: b }) =>
    a && b ? compareCells(a, b) * (order === 'asc' ? 1 : -1) : Number(!a) - Number(!b),
  );
}

/** Each species keeps its place, and its rows are sorted within it. Untitled groups give way. */
function sortedTable(table: TableView, sort: Sort): TableView {
  const { rows, groups } = table;
  if (!groups?.[0]?.title) return { ...table, rows: sorted(rows, sort), groups: undefined };
  let taken = 0;
  const within = groups.flatMap(({ size }) => sorted(rows.slice(taken, (taken += size)), sort));
  return { ...table, rows: within };
}

interface OfFarm {
  farm: ReportView['farm'];
  /** Whose records the figures lead to. */
  farmId?: string;
}

function pathOf({ records, recordId, animalId }: Cell, farmId: string): string | undefined {
  if (animalId) return farmPath(farmId, `animals/${animalId}`);
  return recordId
    ? farmPath(farmId, `records/${recordId}`)
    : records && recordsPath(farmId, records);
}

function Cells({
  row,
  columns,
  total,
  subtotal,
  farm,
  farmId,
}: OfFarm & {
  row: ReportRow;
  columns: Column[];
  total?: boolean;
  subtotal?: boolean;
}): ReactElement {
  const show = valueShower(format, farm);
  return (
    <tr className={subtotal ? 'subtotal' : undefined}>
      {columns.map((column, index) => {
        const cell = row[column.key];
        const text = cell && show(total ? typeInTotal(column.type) : column.type, cell.value);
        const path = cell && farmId && pathOf(cell, farmId);
        const Tag = index === 0 ? 'th' : 'td';
        return (
          <Tag
            key={column.key}
            scope={index === 0 ? 'row' : undefined}
            className={classOf(column)}
            data-column={column.key}
          >
            {path ? <Link to={path}>{text}</Link> : text}
          </Tag>
        );
      })}
    </tr>
  );
}

export function ReportTable({
  table,
  ...ofFarm
}: OfFarm & {
  table: TableView;
}): ReactElement {
  const { title, columns, rows, total } = table;
  const [sort, setSort] = useState<Sort>();
  const [most, setMost] = useState(FIRST_ROWS);
  useEffect(() => {
    const showAll = (): void => flushSync(() => setMost(Infinity));
    addEventListener('beforeprint', showAll);
    return () => removeEventListener('beforeprint', showAll);
  }, []);
  const lines = tableLines({ ...(sort ? sortedTable(table, sort) : table), total: undefined });
  const firstHidden = lines.filter(({ role }) => role === 'row')[most];
  return (
    <Section title={title}>
      <Table label={title}>
        <thead>
          <tr>
            {columns.map((column) => (
              <SortHeader
                key={column.key}
                className={classOf(column)}
                order={sort?.key === column.key ? sort.order : undefined}
                first={column.type === 'text' ? 'asc' : 'desc'}
                onSort={(order) => setSort({ key: column.key, order })}
              >
                {column.sign && `${column.sign} `}
                {column.label}
              </SortHeader>
            ))}
          </tr>
        </thead>
        <tbody>
          {lines.slice(0, firstHidden && lines.indexOf(firstHidden)).map((line, index) =>
            line.row ? (
              <Cells
                key={index}
                subtotal={line.role === 'subtotal'}
                row={line.row}
                columns={columns}
                {...ofFarm}
              />
            ) : (
              <tr key={index} className="species">
                <th scope="colgroup" colSpan={columns.length}>
                  {line.title}
                </th>
              </tr>
            ),
          )}
        </tbody>
        {total && (
          <tfoot>
            <Cells total row={total} columns={columns} {...ofFarm} />
          </tfoot>
        )}
      </Table>
      {rows.length > most && (
        <div className="pager">
          <p>
            The first {format.count(most)} of {format.counted(rows.length, 'row')}
          </p>
          <button className="button" onClick={() => setMost(Infinity)}>
            Show all
          </button>
        </div>
      )}
    </Section>
  );
}
