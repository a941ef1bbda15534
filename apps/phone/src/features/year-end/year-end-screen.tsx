import { ledgerSource } from '@stockbook/device/ledger/source';
import { type YearProgress, yearProgress } from '@stockbook/device/year-end/progress';
import { PACK, type ReportName } from '@stockbook/domain/reports/catalogue';
import { presetOf } from '@stockbook/domain/reports/ranges';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { type Day, type DayRange, earlierDay, isDay } from '@stockbook/domain/values/day';
import { closedThrough } from '@stockbook/domain/year-end/closed-through';
import {
  financialYearOf,
  financialYearsOf,
  yearName,
} from '@stockbook/domain/year-end/financial-year';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { useToday } from '@/services/today';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { ListItem } from '@/ui/list-item';
import { Picker } from '@/ui/picker';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { WaitingScreen } from '@/ui/waiting-screen';
import { ExportButtons } from '../reports/export-buttons';
import { openReport } from '../reports/report-range';
import { CloseYearButton } from './close-year-button';
import { YearSteps } from './year-steps';

const TITLE = 'Year end';

function Figures({ progress, year }: { progress: YearProgress; year: DayRange }): ReactElement {
  const format = useFormat();
  const { farm } = useFarm().setup;
  const dates = presetOf(year, useToday(), farm) ?? year;
  const row = (title: string, cents: number | undefined, report: ReportName): ReactElement => (
    <ListItem
      title={title}
      {...(cents === undefined
        ? { value: 'Needs values' }
        : { figure: format.money(cents, farm.currency) })}
      onPress={() => openReport(report, dates)}
    />
  );
  return (
    <Section title="Check the figures">
      {row('Livestock value', progress.closingCents, 'value')}
      {row('Gross profit', progress.grossProfitCents, 'trading-account')}
      <ListItem title="Stock reconciliation" onPress={() => openReport('reconciliation', dates)} />
      {progress.unreconciled > 0 && (
        <ListItem
          colour="amber"
          title={`${format.counted(progress.unreconciled, 'docket')} to reconcile`}
          href="/reconcile"
        />
      )}
    </Section>
  );
}

function YearEnd({ firstDay }: { firstDay: Day }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { farm } = useFarm().setup;
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const lastClosed = closedThrough(farm) ?? '';
  const years = financialYearsOf(
    { from: earlierDay(firstDay, lastClosed || today), to: today },
    farm,
  ).reverse();
  const due = years.find(({ to }) => to <= today && to > lastClosed);
  const [chosenDay, setChosenDay] = useState(isDay(date) ? date : (due?.to ?? today));
  const year = financialYearOf(chosenDay, farm);
  const soFar = { ...year, to: earlierDay(year.to, today) };
  const query = useFarmQuery(['year-end', soFar], (device, farmId) =>
    yearProgress(device, farmId, soFar),
  );
  const closed = year.to <= lastClosed;
  const options = years.map((each) => ({
    value: each.to,
    label: yearName(each),
    detail: showRange(format, each),
    figure: each.to <= lastClosed ? 'Closed' : each.to > today ? 'Under way' : 'Open',
  }));

  return (
    <Screen
      title={TITLE}
      subtitle={showRange(format, year)}
      footer={query.data && <CloseYearButton year={year} progress={query.data} />}
    >
      <Block>
        <Picker label="Year" hideLabel options={options} value={year.to} onChange={setChosenDay} />
        {closed && (
          <Banner
            status="good"
            icon="lock-outline"
            title={`${yearName(year)} is closed`}
            message={`Every record up to ${format.day(lastClosed)} is locked.`}
          />
        )}
      </Block>
      <Loaded query={query}>
        {(progress) => (
          <>
            {!closed && <YearSteps progress={progress} year={soFar} />}
            <Figures progress={progress} year={soFar} />
            <Section title={PACK.title} padded>
              <Text variant="detail">{PACK.purpose}, in one file.</Text>
              <ExportButtons of={{ report: 'pack', ...soFar }} variant="secondary" />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function YearEndScreen(): ReactElement {
  const first = useFarmQuery(
    ['first-day'],
    async (device, farmId) => (await ledgerSource(device, farmId).span())?.from ?? device.today(),
  );
  if (first.data) return <YearEnd firstDay={first.data} />;
  return <WaitingScreen title={TITLE} query={first} />;
}
