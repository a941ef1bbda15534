import type { StockRecord } from '@stockbook/domain/model/record';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { priceFigures, tradeAmounts } from '@stockbook/domain/pricing/price';
import {
  describePlaces,
  describeRecord,
  describeSubject,
  kindLabel,
} from '@stockbook/domain/records/describe';
import { tradeStanding } from '@stockbook/domain/records/facts';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import { sumOf, sumOfQuantities } from '@stockbook/domain/values/decimal';
import type { RecordSort } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { NavLink, useLocation } from 'react-router';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Icon } from '../ui/art';
import { Badge } from '../ui/states';
import { Header, type Order, SortHeader, Table } from '../ui/table';

export interface Sorting {
  sort: RecordSort;
  order: Order;
}

interface RecordsTableProps extends Sorting {
  records: StockRecord[];
  /** These are all that match, so they can be added up. */
  whole: boolean;
  onSort: (sorting: Sorting) => void;
}

function RecordRow({ record }: { record: StockRecord }): ReactElement {
  const setup = useSetup();
  const here = useLocation();
  const { kind, date, stockTypeId, toStockTypeId } = record;
  const stockType = setup.stockType(stockTypeId);
  const { title, amount } = describeRecord(record, setup, format);
  const { averageWeight, averageCarcassWeight } = priceFigures(record);
  const isOfAll = record.quantityMilli === 0 && ['treatment', 'valuation'].includes(kind);
  const weight = averageCarcassWeight ?? averageWeight;
  return (
    <tr>
      <th scope="row" className="whole">
        <NavLink
          preventScrollReset
          id={record.id}
          className="row-link"
          to={record.id + here.search}
          state={here.state as unknown}
          aria-label={`${format.day(date)}: ${title}`}
        >
          {format.day(date)}
        </NavLink>
      </th>
      <td className="whole">
        <span className="from-small">
          <Icon path={ICON_PATHS[KINDS[kind].icon]} />
        </span>
        {kindLabel(kind, stockType)}
      </td>
      <td>
        {kind === 'valuation'
          ? describeSubject(record, setup, format)
          : setup.stockTypeName(stockTypeId)}
        {toStockTypeId && ` to ${setup.stockTypeName(toStockTypeId)}`}
      </td>
      <td className="figure">{isOfAll ? 'All' : format.quantity(record.quantityMilli)}</td>
      <td className="unit from-small">{!isOfAll && unitOf(stockType)}</td>
      <td className="from-medium">{describePlaces(record, setup)}</td>
      <td className="from-laptop">{setup.contact(record.contactId)?.name}</td>
      <td className="from-laptop">{record.reference}</td>
      <td className="figure from-medium">
        {weight !== undefined && (
          <>
            {averageCarcassWeight !== undefined && <span className="muted">carcass </span>}
            {format.weight(weight, setup.farm.weightUnit)}
          </>
        )}
      </td>
      <td className="figure from-small">{amount}</td>
      <td className="muted whole from-medium">
        {isTrade(kind) &&
          (record.reconciledAt ? (
            'Reconciled'
          ) : (
            <Badge status="attention">{tradeStanding(record).label}</Badge>
          ))}
      </td>
    </tr>
  );
}

/** Only like is added to like, so that the figure which led here can be checked. */
function Totals({ records }: { records: StockRecord[] }): ReactElement | null {
  const setup = useSetup();
  const [kind, otherKind] = new Set(records.map((record) => record.kind));
  const [unit, otherUnit] = new Set(
    records.map(({ stockTypeId }) => unitOf(setup.stockType(stockTypeId))),
  );
  if (!kind || otherKind || !['in', 'out'].includes(KINDS[kind].effect)) return null;
  return (
    <tfoot>
      <tr>
        <th scope="row" colSpan={3}>
          Total
        </th>
        <td className="figure">{!otherUnit && format.quantity(sumOfQuantities(records))}</td>
        <td className="unit from-small">{!otherUnit && unit}</td>
        <td className="from-medium" />
        <td className="from-laptop" colSpan={2} />
        <td className="from-medium" />
        <td className="figure from-small">
          {isTrade(kind) &&
            format.money(
              sumOf(records, (record) => tradeAmounts(record).netCents),
              setup.farm.currency,
            )}
        </td>
        <td className="from-medium" />
      </tr>
    </tfoot>
  );
}

export function RecordsTable({
  records,
  whole,
  sort,
  order,
  onSort,
}: RecordsTableProps): ReactElement {
  const header = (
    by: RecordSort,
    label: string,
    first: Order,
    className?: string,
  ): ReactElement => (
    <SortHeader
      className={className}
      first={first}
      order={by === sort ? order : undefined}
      onSort={(next) => onSort({ sort: by, order: next })}
    >
      {label}
    </SortHeader>
  );
  return (
    <Table label="Records">
      <thead>
        <tr>
          {header('date', 'Date', 'desc')}
          {header('kind', 'Kind', 'asc')}
          {header('stockType', 'Stock type', 'asc')}
          {header('quantity', 'Quantity', 'desc', 'figure')}
          <Header className="unit from-small">
            <span className="unseen">Unit</span>
          </Header>
          {header('location', 'Location', 'asc', 'from-medium')}
          {header('contact', 'Contact', 'desc', 'from-laptop')}
          <Header className="from-laptop">Reference</Header>
          <Header className="figure from-medium">Average weight</Header>
          {header('net', 'Net', 'desc', 'figure from-small')}
          <Header className="from-medium">Status</Header>
        </tr>
      </thead>
      <tbody>
        {records.map((record) => (
          <RecordRow key={record.id} record={record} />
        ))}
      </tbody>
      {whole && <Totals records={records} />}
    </Table>
  );
}
