import { allFarmsReport } from '@stockbook/device/reports/farm-report';
import { rangeProblem } from '@stockbook/domain/reports/ranges';
import { ALL_FARMS, allFarmsLine } from '@stockbook/domain/reports/view/all-farms-view';
import { RowReader } from '@stockbook/domain/reports/view/report-line';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import { showRange, valueShower } from '@stockbook/domain/reports/view/show-value';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDevice, useFarms, useFormat } from '@/services/device';
import { useRevision } from '@/services/farm-query';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty, Loaded } from '@/ui/states';
import { ReportItem } from './report-item';
import { RangeFields, useReportRange } from './report-range';
import { linesOfTable } from './report-screen';

function Tables({ view }: { view: ReportView }): ReactElement[] {
  const show = valueShower(useFormat(), view.farm);
  return view.sections
    .flatMap(({ tables }) => tables)
    .map((table) => (
      <Section key={table.key} title={table.title}>
        {linesOfTable(table).map(
          ({ row }, index) =>
            row && (
              <ReportItem
                key={index}
                line={allFarmsLine(new RowReader(table, row, show))}
                total={row === table.total}
              />
            ),
        )}
      </Section>
    ));
}

export function AllFarmsScreen(): ReactElement {
  const device = useDevice();
  const range = useReportRange();
  const revision = useRevision(useFarms().map(({ farm }) => farm.id));
  const enabled = !rangeProblem(range);
  const query = useQuery({
    queryKey: ['all-farms', range, revision],
    queryFn: () => allFarmsReport(device, range),
    gcTime: 0,
    enabled,
  });
  return (
    <Screen title={ALL_FARMS.title} subtitle={showRange(device.format, range)}>
      <RangeFields />
      {enabled && (
        <Loaded query={query}>
          {(views) =>
            views.length === 0 ? (
              <Empty
                icon="barn"
                title={ALL_FARMS.whenEmpty}
                message="Choose other dates, or record a sale or a purchase."
              />
            ) : (
              views.map((view) => <Tables key={view.farm.currency} view={view} />)
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
