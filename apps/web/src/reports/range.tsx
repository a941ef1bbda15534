import {
  presetRange,
  RANGE_PRESET_NAMES,
  RANGE_PRESETS,
  type RangePreset,
} from '@stockbook/domain/reports/ranges';
import { type DayRange, isDay } from '@stockbook/domain/values/day';
import type { ReactElement } from 'react';
import { today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { useAddress } from '../shell/use-address';
import { DateField, Segmented } from '../ui/controls';

const PRESETS = RANGE_PRESET_NAMES.map((value) => ({ value, label: RANGE_PRESETS[value] }));

/** The address holds two dates, or a preset by name, so that a bookmark of it stays current. */
export function useRange(): { range: DayRange; preset?: RangePreset } {
  const { farm } = useSetup();
  const [{ dates, from = '', to = '' }] = useAddress();
  if (isDay(from) && isDay(to)) return { range: { from, to } };
  const preset = RANGE_PRESET_NAMES.find((name) => name === dates) ?? 'thisYear';
  return { range: presetRange(preset, today(), farm), preset };
}

export function RangeTools(): ReactElement {
  const { range, preset } = useRange();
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
