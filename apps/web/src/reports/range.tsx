import {
  type FarmYear,
  presetOf,
  presetRange,
  RANGE_PRESET_NAMES,
  RANGE_PRESETS,
  type RangePreset,
  rangeProblem,
} from '@stockbook/domain/reports/ranges';
import { type DayRange, isDay } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { today } from '../api/locale';
import { useAddress } from '../shell/use-address';
import { DateField, Segmented } from '../ui/controls';

const PRESETS = RANGE_PRESET_NAMES.map((value) => ({ value, label: RANGE_PRESETS[value] }));

/** The address holds two dates, or a preset by name, so that a bookmark of it stays current. */
export function useRange(farm: FarmYear): { range: DayRange; preset?: RangePreset } {
  const [{ dates, from = '', to = '' }] = useAddress();
  if (isDay(from) && isDay(to))
    return { range: { from, to }, preset: presetOf({ from, to }, today(), farm) };
  const preset = RANGE_PRESET_NAMES.find((name) => name === dates) ?? 'thisYear';
  return { range: presetRange(preset, today(), farm), preset };
}

export function RangeTools({ farm }: { farm: FarmYear }): ReactElement {
  const { range, preset } = useRange(farm);
  const [, change] = useAddress();
  return (
    <div className="tools">
      <DateField
        required
        label="From"
        value={range.from}
        onChange={(from) => change({ ...range, from, dates: undefined })}
      />
      <DateField
        required
        label="To"
        value={range.to}
        error={rangeProblem(range)}
        onChange={(to) => change({ ...range, to, dates: undefined })}
      />
      <Segmented
        label="Dates"
        options={PRESETS}
        value={preset}
        onChange={(dates) => change({ dates, from: undefined, to: undefined })}
      />
    </div>
  );
}
