import { mdiPencilOutline } from '@mdi/js';
import { placesOf } from '@stockbook/domain/ledger/stock-lines';
import type { StockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import { BELOW_ZERO } from '@stockbook/domain/ledger/stock-words';
import { describeWithheld } from '@stockbook/domain/map/place-words';
import { presetRange } from '@stockbook/domain/reports/ranges';
import { headChart } from '@stockbook/domain/reports/view/stock-view';
import { describeCarried } from '@stockbook/domain/species/carried-words';
import type { Checked } from '@stockbook/protocol/route';
import { viewDashboard } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { BackupBadge } from '../farms/backup-badge';
import { useSetup } from '../farms/farm-context';
import { ReportChart } from '../reports/report-chart';
import { AppLink } from '../shell/app-link';
import { appPath, farmPath, recordsPath } from '../shell/paths';
import { Headlines, Page } from '../ui/page';
import { Badge, Banner, Empty, Loaded } from '../ui/states';
import { Alarms, LatestRecords } from './side-lists';
import { StockByType } from './stock-by-type';

type Dashboard = Checked<typeof viewDashboard, 'reply'>;

function LeadingFigures({ stock, unreconciled, netCentsThisYear }: Dashboard): ReactElement {
  const setup = useSetup();
  const { farm } = setup;
  const carried = describeCarried(placesOf(stock), setup, format);
  const thisYear = presetRange('thisYear', stock.day, farm);
  const figures = [
    {
      label: 'Head on hand',
      value: format.count(stock.head),
      to: farmPath(farm.id, 'stock'),
      note:
        carried.length > 0
          ? carried.map((words) => <div key={words}>{words}</div>)
          : `On ${format.day(stock.day)}`,
    },
    ...(['sale', 'purchase'] as const).map((kind) => ({
      label: `Net ${kind}s`,
      value: format.money(netCentsThisYear[kind], farm.currency),
      to: recordsPath(farm.id, { ...thisYear, kind }),
      note: 'This financial year',
    })),
    {
      label: 'To reconcile',
      value: format.counted(unreconciled, 'trade'),
      to: unreconciled > 0 ? recordsPath(farm.id, { reconciled: false }) : undefined,
      note:
        unreconciled > 0 ? (
          <a href={appPath(farm.id, '/reconcile')}>
            <Badge status="attention">Reconcile in the app</Badge>
          </a>
        ) : (
          'All checked'
        ),
    },
  ];
  return <Headlines figures={figures} />;
}

function Warnings({ stock }: { stock: StockOnHand }): ReactElement[] {
  const setup = useSetup();
  return stock.stockTypes.flatMap(({ stockTypeId, withheld, milkWithheld, locations }) => {
    const short = locations.filter(({ quantityMilli }) => quantityMilli < 0);
    const sentences = [
      ...(withheld ? [describeWithheld(withheld, format)] : []),
      ...(milkWithheld ? [`Milk of ${describeWithheld(milkWithheld, format)}`] : []),
      ...short.map(({ locationId }) => `${BELOW_ZERO} (${setup.locationName(locationId)}).`),
    ];
    if (sentences.length === 0) return [];
    return (
      <Banner key={stockTypeId} status="attention">
        <strong>{setup.stockTypeName(stockTypeId)}:</strong> {sentences.join(' ')}
      </Banner>
    );
  });
}

function Overview(dashboard: Dashboard): ReactElement {
  const { stock, alarms, latestRecords } = dashboard;
  if (latestRecords.length === 0) {
    return (
      <>
        <Empty
          title="Nothing recorded yet"
          advice="Record your opening stock in the Stock Book app. It shows here after the next backup."
        >
          <AppLink to="/setup/opening" icon={mdiPencilOutline} label="Enter opening stock" />
        </Empty>
        {alarms.length > 0 && <Alarms alarms={alarms} />}
      </>
    );
  }
  return (
    <>
      <LeadingFigures {...dashboard} />
      <div className="warnings">
        <Warnings stock={stock} />
      </div>
      <div className="columns">
        <div className="stack">
          {headChart(dashboard).map((chart) => (
            <ReportChart key={chart.key} chart={chart} />
          ))}
          <StockByType stock={stock} />
        </div>
        <div className="stack">
          <Alarms alarms={alarms} />
          <LatestRecords records={latestRecords} />
        </div>
      </div>
    </>
  );
}

export function DashboardPage(): ReactElement {
  const { farm } = useSetup();
  const farmId = farm.id;
  const day = today();
  const dashboard = useRead(viewDashboard, { params: { farmId }, query: { day } });
  return (
    <Page
      title="Dashboard"
      heading={farm.name}
      actions={dashboard.data && <BackupBadge at={dashboard.data.lastBackupAt} />}
    >
      <Loaded query={dashboard}>{(data) => <Overview {...data} />}</Loaded>
    </Page>
  );
}
