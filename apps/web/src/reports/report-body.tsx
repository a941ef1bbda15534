import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import { valueShower } from '@stockbook/domain/reports/view/show-value';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { recordsPath } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { Segmented } from '../ui/controls';
import { type Headline, Headlines } from '../ui/page';
import { Banner, Empty } from '../ui/states';
import { ReportChart } from './report-chart';
import { ReportTable } from './report-table';
import { RotationChart } from './rotation-chart';

export const WHEN_BACKED_UP =
  'Choose other dates. Whatever is recorded in the app shows here after its next backup.';

function headlinesOf({ headlines, farm }: ReportView, farmId: string): Headline[] {
  const show = valueShower(format, farm);
  return headlines.map(({ label, type, value, records }) => ({
    label,
    value: show(type, value),
    to: records && recordsPath(farmId, records),
  }));
}

export function ReportBody({ view }: { view: ReportView }): ReactElement {
  const { farm } = useSetup();
  const [{ by }, change] = useAddress();
  const { sections, warnings, notes } = view;
  const section = sections.find(({ key }) => key === by) ?? sections[0];
  const charts = view.charts.map((chart) => <ReportChart key={chart.key} chart={chart} />);
  return (
    <>
      {warnings.map((warning) => (
        <Banner key={warning} status="attention">
          {warning}
        </Banner>
      ))}
      <Headlines figures={headlinesOf(view, farm.id)} />
      {charts.length === 1 && charts}
      {view.rotation && <RotationChart rotation={view.rotation} />}
      {sections.length > 1 && (
        <div className="tools cuts">
          <Segmented
            label="Show"
            options={sections.map(({ key, label }) => ({ value: key, label }))}
            value={section?.key}
            onChange={(key) => change({ by: key })}
          />
        </div>
      )}
      {section ? (
        section.tables.map((table) => (
          <ReportTable key={table.key} table={table} farm={farm} farmId={farm.id} />
        ))
      ) : (
        <Empty title={view.whenEmpty} advice={WHEN_BACKED_UP} />
      )}
      {charts.length > 1 && <div className="charts">{charts}</div>}
      <div className="notes">
        {notes.map((note) => (
          <p key={note}>{note}</p>
        ))}
      </div>
    </>
  );
}
