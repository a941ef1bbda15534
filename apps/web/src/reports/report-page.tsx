import { REPORT_NAMES, type ReportName, REPORTS } from '@stockbook/domain/reports/catalogue';
import { rangeProblem } from '@stockbook/domain/reports/ranges';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { viewReport } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../api/client';
import { format } from '../api/locale';
import { DownloadButtons } from '../downloads/download-buttons';
import { useSetup } from '../farms/farm-context';
import { NotFoundPage } from '../shell/error-pages';
import { Page, PrintButton } from '../ui/page';
import { Loaded } from '../ui/states';
import { RangeTools, useRange } from './range';
import { ReportBody } from './report-body';

function Report({ report }: { report: ReportName }): ReactElement {
  const { farm } = useSetup();
  const { range } = useRange(farm);
  const enabled = !rangeProblem(range);
  const query = useRead(
    viewReport,
    { params: { farmId: farm.id, report }, query: range },
    { enabled },
  );
  return (
    <Page
      title={REPORTS[report].title}
      subtitle={`${farm.name} · ${showRange(format, query.data?.range ?? range)}`}
      actions={
        <>
          <DownloadButtons report={report} {...range} />
          <PrintButton />
        </>
      }
    >
      <RangeTools farm={farm} />
      {enabled && <Loaded query={query}>{(view) => <ReportBody view={view} />}</Loaded>}
    </Page>
  );
}

export function ReportPage(): ReactElement {
  const params = useParams();
  const report = REPORT_NAMES.find((name) => name === params.report);
  return report ? <Report key={report} report={report} /> : <NotFoundPage />;
}
