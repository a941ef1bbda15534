import { closeYear, reopenYear } from '@stockbook/device/year-end/close-year';
import type { YearProgress } from '@stockbook/device/year-end/progress';
import type { DayRange } from '@stockbook/domain/values/day';
import { closedThrough } from '@stockbook/domain/year-end/closed-through';
import { yearName } from '@stockbook/domain/year-end/financial-year';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';

export function CloseYearButton({
  year,
  progress,
}: {
  year: DayRange;
  progress: YearProgress;
}): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const today = useToday();
  const name = yearName(year);
  const lastClosed = closedThrough(setup.farm) ?? '';

  const close = async (): Promise<void> => {
    const message = [
      `Every record up to ${format.day(year.to)} is locked, and none can be added, until you reopen it. You can still mark a docket paid.`,
      progress.unreconciled &&
        `Still to reconcile: ${format.counted(progress.unreconciled, 'docket')}.`,
      progress.grossProfitCents === undefined &&
        'Some stock has no value, so the year has no gross profit.',
    ];
    const question = { title: `Close ${name}?`, message: message.filter(Boolean).join('\n\n') };
    if (await confirm({ ...question, action: 'Close the year' }))
      await closeYear(device, farmId, year);
  };
  const reopen = async (): Promise<void> => {
    const later = lastClosed > year.to ? ' The years after it reopen too.' : '';
    const message = `Its records can be changed again. If you change any, send your accountant a new pack.${later}`;
    if (await confirm({ title: `Reopen ${name}?`, message, action: 'Reopen' }))
      await reopenYear(device, farmId, year);
  };

  if (year.to <= lastClosed)
    return (
      <Button
        label={`Reopen ${name}`}
        icon="lock-open-variant-outline"
        variant="secondary"
        onPress={reopen}
      />
    );
  if (year.to > today)
    return <Text variant="detail">This year can be closed from {format.day(year.to)}.</Text>;
  return <Button label={`Close ${name}`} icon="lock-outline" onPress={close} />;
}
