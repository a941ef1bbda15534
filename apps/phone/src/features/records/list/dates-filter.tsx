import { presetRange, RANGE_PRESET_NAMES, RANGE_PRESETS } from '@stockbook/domain/reports/ranges';
import type { DayRange } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Sheet } from '@/ui/sheet';

type Dates = Partial<DayRange>;

function describeDates({ from, to }: Dates, format: Format): string {
  if (from && to) return from === to ? format.day(to) : `${format.day(from)} – ${format.day(to)}`;
  if (from) return `From ${format.day(from)}`;
  return to ? `Up to ${format.day(to)}` : 'Dates';
}

export function DatesFilter({
  from,
  to,
  onChange,
}: Dates & { onChange: (dates: Dates) => void }): ReactElement {
  const [open, setOpen] = useState(false);
  const today = useToday();
  const { farm } = useFarm().setup;
  const close = (): void => setOpen(false);
  const choose = (dates: Dates): void => {
    onChange(dates);
    close();
  };
  return (
    <>
      <Chip
        label={describeDates({ from, to }, useFormat())}
        selected={Boolean(from ?? to)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        padded
        title="Dates"
        visible={open}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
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
    </>
  );
}
