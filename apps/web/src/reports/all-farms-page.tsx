import { rangeProblem } from '@stockbook/domain/reports/ranges';
import { ALL_FARMS } from '@stockbook/domain/reports/view/all-farms-view';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { viewAllFarms, viewFarms } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { useRead } from '../api/client';
import { format } from '../api/locale';
import { Page, PrintButton } from '../ui/page';
import { Empty, Loaded } from '../ui/states';
import { RangeTools, useRange } from './range';
import { WHEN_BACKED_UP } from './report-body';
import { ReportTable } from './report-table';

function Tables({ view: { sections, farm } }: { view: ReportView }): ReactElement[] {
  return sections
    .flatMap(({ tables }) => tables)
    .map((table) => <ReportTable key={table.key} table={table} farm={farm} />);
}

export function AllFarmsPage(): ReactElement {
  const year = useRead(viewFarms, {}).data?.[0]?.farm ?? {};
  const { range } = useRange(year);
  const enabled = !rangeProblem(range);
  const query = useRead(viewAllFarms, { query: range }, { enabled });
  return (
    <Page title={ALL_FARMS.title} subtitle={showRange(format, range)} actions={<PrintButton />}>
      <RangeTools farm={year} />
      {enabled && (
        <Loaded query={query}>
          {(views) =>
            views.length === 0 ? (
              <Empty title={ALL_FARMS.whenEmpty} advice={WHEN_BACKED_UP} />
            ) : (
              views.map((view) => <Tables key={view.farm.currency} view={view} />)
            )
          }
        </Loaded>
      )}
    </Page>
  );
}
