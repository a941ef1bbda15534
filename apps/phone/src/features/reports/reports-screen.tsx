import { reportMenu, type ReportName, REPORTS } from '@stockbook/domain/reports/catalogue';
import { ALL_FARMS } from '@stockbook/domain/reports/view/all-farms-view';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { type ReactElement, useState } from 'react';
import { useFarms, useFormat } from '@/services/device';
import { useFeatures } from '@/services/features';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { ExportButtons } from './export-buttons';
import { RangeFields, useReportRange } from './report-range';

function ReportLink({ name }: { name: ReportName }): ReactElement {
  const { icon, title, purpose } = REPORTS[name];
  return <ListItem icon={icon} title={title} detail={purpose} href={`/reports/${name}`} />;
}

export function ReportsScreen(): ReactElement {
  const wide = useIsWide();
  const severalFarms = useFarms().length > 1;
  const { groups, unused } = reportMenu(useFeatures());
  const [showUnused, setShowUnused] = useState(false);
  return (
    <Screen title="Reports" subtitle={showRange(useFormat(), useReportRange())}>
      {!wide && <RangeFields />}
      {groups.map(({ title, reports }) => (
        <Section key={title} title={title}>
          {reports.map((name) => (
            <ReportLink key={name} name={name} />
          ))}
          {severalFarms && reports.includes('trading') && (
            <ListItem
              icon="barn"
              title={ALL_FARMS.title}
              detail={ALL_FARMS.purpose}
              href="/reports/all-farms"
            />
          )}
        </Section>
      ))}
      {unused.length > 0 && (
        <Section title={showUnused ? 'More reports' : undefined}>
          {showUnused ? (
            unused.map((name) => <ReportLink key={name} name={name} />)
          ) : (
            <ListItem
              icon="dots-horizontal"
              title="More reports"
              onPress={() => setShowUnused(true)}
            />
          )}
        </Section>
      )}
      <Section title="All records" padded>
        <Text variant="detail">
          Every record of this farm, whatever its date. The CSV opens in Excel, and Import reads it
          back.
        </Text>
        <ExportButtons of={{ report: 'records' }} variant="secondary" />
      </Section>
    </Screen>
  );
}
