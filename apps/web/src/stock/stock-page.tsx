import { describeMobs } from '@stockbook/domain/ledger/mobs';
import {
  type Grouping,
  groupingsOf,
  lineKey,
  type StockLine,
} from '@stockbook/domain/ledger/stock-lines';
import type { StockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import {
  BELOW_ZERO,
  describeAges,
  describeWeighing,
  withheldLabels,
} from '@stockbook/domain/ledger/stock-words';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { presetRange } from '@stockbook/domain/reports/ranges';
import { type Day, isDay } from '@stockbook/domain/values/day';
import { viewStock } from '@stockbook/protocol/view';
import { Fragment, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { DownloadButtons } from '../downloads/download-buttons';
import { useSetup } from '../farms/farm-context';
import { recordsPath } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { DateField, Segmented } from '../ui/controls';
import { Page, PrintButton, Section } from '../ui/page';
import { Badge, Empty, Loaded } from '../ui/states';
import { Header, Table } from '../ui/table';
import { AgeBar, AgeKey } from './age-bar';
import { SpeciesRow } from './species-row';

function StockRow({
  line,
  day,
  byType,
}: {
  line: StockLine;
  day: Day;
  byType: boolean;
}): ReactElement {
  const setup = useSetup();
  const { role, title, onlyAt, stockTypeId, locationId, mob, figures } = line;
  const { quantityMilli = 0, averageWeight, ageBands } = figures ?? {};
  const mobs = figures && describeMobs(figures, format);
  return (
    <tr className={role}>
      <th scope="row">
        <Link
          className="row-link"
          to={recordsPath(setup.farm.id, { stockTypeId, locationId, mob, to: day })}
        >
          {title}
        </Link>
        {onlyAt && <span className="muted"> · {onlyAt}</span>}
        {line.remark && <span className="muted"> · {line.remark}</span>}
        {mobs && <span className="muted"> · {mobs}</span>}
        {figures &&
          withheldLabels(figures, format, line.mixed).map((label) => (
            <Badge key={label} status="attention">
              {label}
            </Badge>
          ))}
        {quantityMilli < 0 && <Badge status="attention">{BELOW_ZERO}</Badge>}
      </th>
      <td className={role === 'total' ? 'figure lead' : 'figure'}>
        {figures && format.quantity(quantityMilli)}
      </td>
      <td className="unit">
        {figures && (role === 'total' || !byType) && unitOf(setup.stockType(stockTypeId))}
      </td>
      <td className="figure">
        {averageWeight && format.weight(averageWeight.weight, setup.farm.weightUnit)}
      </td>
      <td className="muted from-large">
        {averageWeight && describeWeighing(averageWeight, quantityMilli, day, format)}
      </td>
      <td className="whole from-small">{figures && describeAges(figures)}</td>
      <td className="bar from-small">{ageBands && <AgeBar bands={ageBands} />}</td>
    </tr>
  );
}

function StockTable({ stock, by }: { stock: StockOnHand; by: Grouping }): ReactElement {
  const lines = by.lines(stock, useSetup());
  if (lines.length === 0) {
    return (
      <Empty
        title={`No stock on ${format.day(stock.day)}`}
        advice="Choose another date, or record your opening stock in the app and back up."
      />
    );
  }
  return (
    <Section
      title={`${format.count(stock.head)} head on ${format.day(stock.day)}`}
      actions={
        <div className="from-small">
          <AgeKey />
        </div>
      }
    >
      <Table label="Stock on hand">
        <thead>
          <tr>
            <Header>{by.heading}</Header>
            <Header className="figure">On hand</Header>
            <Header className="unit">
              <span className="unseen">Unit</span>
            </Header>
            <Header className="figure">Average weight</Header>
            <Header className="from-large">
              <span className="unseen">Weighed</span>
            </Header>
            <Header className="from-small">Age</Header>
            <Header className="from-small">Age bands</Header>
          </tr>
        </thead>
        <tbody>
          {lines.map((line) => (
            <Fragment key={lineKey(line)}>
              {line.opens && <SpeciesRow group={line.opens} columns={7} />}
              <StockRow line={line} day={stock.day} byType={by.value !== 'location'} />
            </Fragment>
          ))}
        </tbody>
      </Table>
    </Section>
  );
}

export function StockPage(): ReactElement {
  const { farm } = useSetup();
  const [address, change] = useAddress();
  const day = address.day && isDay(address.day) ? address.day : today();
  const stock = useRead(viewStock, { params: { farmId: farm.id }, query: { day } });
  const { offered, chosen: grouping } = groupingsOf(stock.data, address.by);
  const shortcuts = [
    { label: 'Today', day: undefined },
    { label: 'Last month end', day: presetRange('lastMonth', today(), farm).to },
    { label: 'Last year end', day: presetRange('lastYear', today(), farm).to },
  ];
  return (
    <Page
      title="Stock"
      subtitle={farm.name}
      actions={
        <>
          <DownloadButtons report="stock" from={day} to={day} />
          <PrintButton />
        </>
      }
    >
      <div className="tools">
        <DateField
          required
          label="As at"
          value={day}
          onChange={(chosen) => change({ day: chosen })}
        />
        <div className="actions fill">
          {shortcuts.map((shortcut) => (
            <button
              key={shortcut.label}
              className="button quiet"
              onClick={() => change({ day: shortcut.day })}
            >
              {shortcut.label}
            </button>
          ))}
        </div>
        <Segmented
          label="Group stock"
          options={offered.map(({ value }) => ({ value, label: `By ${value}` }))}
          value={grouping.value}
          onChange={(by) => change({ by })}
        />
      </div>
      <Loaded query={stock}>{(onHand) => <StockTable stock={onHand} by={grouping} />}</Loaded>
    </Page>
  );
}
