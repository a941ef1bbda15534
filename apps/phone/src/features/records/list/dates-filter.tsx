import { presetRange, RANGE_PRESET_NAMES, RANGE_PRESETS } from '@stockbook/domain/reports/ranges';
import type { DayRange } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Sheet } from '@/ui/sheet';

type Dates = Partial<DayRange>;

export function describeDates({ from, to }: Dates, format: Format): string {
  if (from && to) return from === to ? format.day(to) : `${format.day(from)} – ${format.day(to)}`;
  if (from) return `From ${format.day(from)}`;
  return to ? `Up to ${format.day(to)}` : 'Dates';
}

interface DatesSheetProps extends Dates {
  onChange: (dates: Dates) => void;
  onClose: () => void;
}

export function DatesSheet({ from, to, onChange, onClose }: DatesSheetProps): ReactElement {
  const today = useToday();
  const { farm } = useFarm().setup;
  const choose = (dates: Dates): void => {
    onChange(dates);
    onClose();
  };
  return (
    <Sheet
      padded
      title="Dates"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ChipRow>
        <Chip label="Any date" onPress={() => choose({ from: undefined, to: undefined })} />
        {RANGE_PRESET_NAMES.map((preset) => (
          <Chip
            key={preset}
            label={RANGE_PRESETS[preset]}
            onPress={() => choose(presetRange(preset, today, farm))}
          />
        ))}
      </ChipRow>
      <DateField
        clearable
        label="From"
        value={from}
        onChange={(day) => onChange({ from: day || undefined })}
      />
      <DateField
        clearable
        label="To"
        value={to}
        error={from && to && to < from ? 'This is before the first date.' : undefined}
        onChange={(day) => onChange({ to: day || undefined })}
      />
    </Sheet>
  );
}
