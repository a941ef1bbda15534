import { REPORT_NAMES, REPORTS } from '@stockbook/domain/reports/catalogue';
import { ALL_FARMS } from '@stockbook/domain/reports/view/all-farms-view';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarms, useFormat } from '@/services/device';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ExportButtons } from './export-buttons';
import { RangeFields, useReportRange } from './report-range';

export function ReportsScreen(): ReactElement {
  const severalFarms = useFarms().length > 1;
  return (
    <Screen title="Reports" subtitle={showRange(useFormat(), useReportRange())}>
      <RangeFields />
      <Section>
        {REPORT_NAMES.map((name) => (
          <ListItem
            key={name}
            icon={REPORTS[name].icon}
            title={REPORTS[name].title}
            detail={REPORTS[name].purpose}
            onPress={() => router.navigate(`/reports/${name}`)}
          />
        ))}
        {severalFarms && (
          <ListItem
            icon="barn"
            title={ALL_FARMS.title}
            detail={ALL_FARMS.purpose}
            onPress={() => router.navigate('/reports/all-farms')}
          />
        )}
      </Section>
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
