import type { ReportName } from '@stockbook/domain/reports/catalogue';
import {
  presetRange,
  RANGE_PRESET_NAMES,
  RANGE_PRESETS,
  type RangePreset,
  rangeProblem,
} from '@stockbook/domain/reports/ranges';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { type DayRange, isDay } from '@stockbook/domain/values/day';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { createSignal, useWatched } from '@/services/signal';
import { useToday } from '@/services/today';
import { Block, Columns } from '@/ui/block';
import { DateField } from '@/ui/date-field';
import { Picker } from '@/ui/picker';

const OTHER = 'other';

/** One choice for every report and farm, since a year end is gone through report by report. */
const choice = createSignal<RangePreset | DayRange>('thisYear');

export function openReport(name: ReportName, range: RangePreset | DayRange): void {
  choice.set(range);
  router.navigate(`/reports/${name}`);
}

export function useReportRange(): DayRange {
  const chosen = useWatched(choice);
  const today = useToday();
  const { farm } = useFarm().setup;
  return typeof chosen === 'string' ? presetRange(chosen, today, farm) : chosen;
}

export function RangeFields(): ReactElement {
  const chosen = useWatched(choice);
  const range = useReportRange();
  const format = useFormat();
  const today = useToday();
  const { farm } = useFarm().setup;
  const presets = RANGE_PRESET_NAMES.map((value) => ({
    value,
    label: RANGE_PRESETS[value],
    detail: showRange(format, presetRange(value, today, farm)),
  }));
  const setEnd = (end: keyof DayRange) => (day: string) => {
    if (isDay(day)) choice.set({ ...range, [end]: day });
  };

  return (
    <Block>
      <Picker<RangePreset | typeof OTHER>
        label="Dates"
        hideLabel
        options={[
          ...presets,
          { value: OTHER, label: 'Other dates', detail: 'Any first and last day' },
        ]}
        value={typeof chosen === 'string' ? chosen : OTHER}
        onChange={(value) => choice.set(value === OTHER ? range : value)}
      />
      {typeof chosen !== 'string' && (
        <Columns least={150}>
          <DateField label="From" value={range.from} max={today} onChange={setEnd('from')} />
          <DateField
            label="To"
            value={range.to}
            max={today}
            error={rangeProblem(range)}
            onChange={setEnd('to')}
          />
        </Columns>
      )}
    </Block>
  );
}
