import { FlashList } from '@shopify/flash-list';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { type ReportName, REPORTS } from '@stockbook/domain/reports/catalogue';
import { rangeProblem } from '@stockbook/domain/reports/ranges';
import { RowReader } from '@stockbook/domain/reports/view/report-line';
import type { ReportView, Section, Table } from '@stockbook/domain/reports/view/report-view';
import { showRange, type ShowValue, valueShower } from '@stockbook/domain/reports/view/show-value';
import { type TableLine, tableLines } from '@stockbook/domain/reports/view/table-lines';
import { type ReactElement, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { GroupHeading } from '@/ui/group-heading';
import { ListItem } from '@/ui/list-item';
import { PaneContext } from '@/ui/pane';
import { Screen } from '@/ui/screen';
import { Section as RuledSection } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { ReportCharts } from './chart/report-chart';
import { RotationChart } from './chart/rotation-chart';
import { ExportButtons } from './export-buttons';
import { recordsOpener } from './open-records';
import { fitsAsGrid, GridHeading, GridRow, HeadlinesAcross } from './report-grid';
import { ReportItem } from './report-item';
import { RangeFields, useReportRange } from './report-range';

/** With no role, it is the table's own heading. */
type Line = { table: Table; grid: boolean } & (TableLine | { role?: undefined; row?: undefined });

/** The total of one row would only repeat it. */
export function linesOfTable(table: Table): TableLine[] {
  return tableLines(table.rows.length > 1 ? table : { ...table, total: undefined });
}

function linesOf(section: Section | undefined, width: number): Line[] {
  return (section?.tables ?? []).flatMap((table) => {
    const grid = fitsAsGrid(table, width);
    const lines = linesOfTable(table).map((line) => ({ table, grid, ...line }));
    // Each row of a statement has its own heading.
    const isStatement = table.columns.some(({ sign }) => sign);
    return isStatement && !grid ? lines : [{ table, grid }, ...lines];
  });
}

function Summary({ report, show }: { report: ReportView; show: ShowValue }): ReactElement {
  const wide = useIsWide();
  return (
    <>
      {report.headlines.length > 0 && (
        <RuledSection>
          {wide ? (
            <HeadlinesAcross headlines={report.headlines} show={show} />
          ) : (
            report.headlines.map((headline) => (
              <ListItem
                key={headline.label}
                title={headline.label}
                figure={show(headline.type, headline.value)}
                onPress={recordsOpener(headline)}
              />
            ))
          )}
        </RuledSection>
      )}
      {report.warnings.length > 0 && (
        <Banner inset status="attention" message={report.warnings.join(' ')} />
      )}
      <ReportCharts charts={report.charts} show={show} />
      {report.rotation && <RotationChart rotation={report.rotation} />}
    </>
  );
}

function Notes({ notes }: Pick<ReportView, 'notes'>): ReactElement {
  return (
    <Block style={styles.notes}>
      {notes.map((note) => (
        <Text key={note} variant="detail">
          {note}
        </Text>
      ))}
    </Block>
  );
}

export function ReportScreen({ name }: { name: ReportName }): ReactElement {
  const { title, icon, advice, line } = REPORTS[name];
  const format = useFormat();
  const range = useReportRange();
  const show = valueShower(format, useFarm().setup.farm);
  const enabled = !rangeProblem(range);
  const query = useFarmQuery(
    ['report', name, range],
    (device, farmId) => farmReport(device, farmId, name, range),
    { enabled },
  );
  const report = query.data;
  const [sectionKey, setSectionKey] = useState<string>();
  const sections = report?.sections ?? [];
  const section = sections.find(({ key }) => key === sectionKey) ?? sections[0];
  const gridWidth = use(PaneContext)?.width ?? 0;
  const lines = useMemo(() => linesOf(section, gridWidth), [section, gridWidth]);

  const header = (
    <View style={styles.header}>
      <RangeFields />
      {report && <Summary report={report} show={show} />}
      {sections.length > 1 && (
        <Block>
          <Segmented
            label="Show"
            hideLabel
            options={sections.map(({ key, label }) => ({ value: key, label }))}
            value={section?.key}
            onChange={setSectionKey}
          />
        </Block>
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={showRange(format, range)}
      scroll={false}
      footer={
        enabled && (
          <ExportButtons
            of={{ report: name, ...range }}
            variant={report?.sections.length === 0 ? 'secondary' : undefined}
          />
        )
      }
    >
      <FlashList
        data={lines}
        keyExtractor={({ table }, index) => `${table.key} ${index}`}
        getItemType={({ table, row, role }) => (row ? table.key : (role ?? 'title'))}
        renderItem={({ item }) => {
          const { table, grid, role, row } = item;
          if (item.role === 'heading') return <GroupHeading title={item.title} />;
          if (!row)
            return (
              <>
                <RuledSection title={table.title === section?.label ? undefined : table.title} />
                {grid && <GridHeading table={table} />}
              </>
            );
          const [cells, total] = [new RowReader(table, row, show), role !== 'row'];
          return grid ? (
            <GridRow row={cells} total={total} />
          ) : (
            <ReportItem line={line(cells)} total={total} />
          );
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          enabled ? (
            <Loaded query={query}>
              {({ whenEmpty }) => <Empty icon={icon} title={whenEmpty} message={advice} />}
            </Loaded>
          ) : null
        }
        ListFooterComponent={report && <Notes notes={report.notes} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingTop: 4, paddingBottom: 16 },
  notes: { gap: 8, paddingVertical: 16 },
});
