import { compareNames } from '@stockbook/domain/model/setup';
import type {
  Cell,
  Column,
  ReportRow,
  Table as TableView,
} from '@stockbook/domain/reports/view/report-view';
import { isFigure, typeInTotal, valueShower } from '@stockbook/domain/reports/view/show-value';
import { type ReactElement, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { Link } from 'react-router';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { recordsPath } from '../shell/paths';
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

function Cells({
  row,
  columns,
  total,
}: {
  row: ReportRow;
  columns: Column[];
  total?: boolean;
}): ReactElement {
  const { farm } = useSetup();
  const show = valueShower(format, farm);
  return (
    <tr>
      {columns.map((column, index) => {
        const cell = row[column.key];
        const text = cell && show(total ? typeInTotal(column.type) : column.type, cell.value);
        const Tag = index === 0 ? 'th' : 'td';
        return (
          <Tag
            key={column.key}
            scope={index === 0 ? 'row' : undefined}
            className={classOf(column)}
            data-column={column.key}
          >
            {cell?.records ? <Link to={recordsPath(farm.id, cell.records)}>{text}</Link> : text}
          </Tag>
        );
      })}
    </tr>
  );
}

export function ReportTable({
  table: { title, columns, rows, total },
}: {
  table: TableView;
}): ReactElement {
  const [sort, setSort] = useState<Sort>();
  const [most, setMost] = useState(FIRST_ROWS);
  useEffect(() => {
    const showAll = (): void => flushSync(() => setMost(Infinity));
    addEventListener('beforeprint', showAll);
    return () => removeEventListener('beforeprint', showAll);
  }, []);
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
          {(sort ? sorted(rows, sort) : rows).slice(0, most).map((row, index) => (
            <Cells key={index} row={row} columns={columns} />
          ))}
        </tbody>
        {total && (
          <tfoot>
            <Cells total row={total} columns={columns} />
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
