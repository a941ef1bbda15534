import type { YearProgress } from '@stockbook/device/year-end/progress';
import type { Setup } from '@stockbook/domain/model/setup';
import { addDays, type Day, type DayRange } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Icon } from '@/ui/icon';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';

interface Step {
  title: string;
  /** What is still to do, or else what was done. */
  detail: string;
  done: boolean;
  sheet: string;
  date: Day;
}

function stepsOf(
  progress: YearProgress,
  { from, to }: DayRange,
  setup: Setup,
  format: Format,
): Step[] {
  const { places, counted, agedUpOn, unvalued, staleValues } = progress;
  const names = (ids: string[]): string => ids.map((id) => setup.stockTypeName(id)).join(', ');
  const toValue = [...unvalued.closing, ...staleValues];
  const steps: Step[] = [
    {
      title: 'Tally sheet',
      detail: counted
        ? `${format.count(counted)} of ${format.counted(places, 'mob')} counted`
        : 'Count the whole farm in one go',
      done: counted > 0 && counted === places,
      sheet: 'tally',
      date: to,
    },
    {
      title: 'Age up',
      detail: agedUpOn ? `Aged up on ${format.day(agedUpOn)}` : 'Take each class into the next',
      done: agedUpOn !== undefined,
      sheet: 'age-up',
      date: to,
    },
    {
      title: 'Opening values',
      detail: `Still to value: ${names(unvalued.opening)}`,
      done: false,
      sheet: 'values',
      date: addDays(from, -1),
    },
    {
      title: 'Closing values',
      detail:
        toValue.length > 0
          ? `Still to value: ${names(toValue)}`
          : places > 0
            ? 'All your livestock is valued'
            : 'What each head is worth',
      done: places > 0 && toValue.length === 0,
      sheet: 'values',
      date: to,
    },
  ];
  return steps.filter(({ date }) => date >= from || unvalued.opening.length > 0);
}

interface YearStepsProps {
  progress: YearProgress;
  /** Up to today, for a year that is still running. */
  year: DayRange;
}

export function YearSteps({ progress, year }: YearStepsProps): ReactElement {
  return (
    <Section title="Count, age and value">
      {stepsOf(progress, year, useFarm().setup, useFormat()).map(
        ({ title, detail, done, sheet, date }) => (
          <ListItem
            key={title}
            title={title}
            detail={detail}
            leading={
              <Icon
                name={done ? 'check-circle' : 'circle-outline'}
                colour={done ? 'green' : 'outline'}
              />
            }
            onPress={() => router.navigate({ pathname: `/year-end/${sheet}`, params: { date } })}
          />
        ),
      )}
    </Section>
  );
}
