import { describePlace } from '@stockbook/domain/records/describe';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { RUN_JOBS, useRun } from './use-run';

/** On Home, which is where the app opens after it has been closed in the yard. */
export function RunNotice(): ReactElement | null {
  const { setup, format } = useFarm();
  const { data: run } = useRun();
  if (!run?.readings.length) return null;
  return (
    <Banner
      inset
      status="attention"
      icon="contactless-payment"
      title={`${RUN_JOBS[run.kind].doing} ${describePlace(run, setup)}`}
      message={`${format.count(run.readings.length)} read on ${format.day(run.date)}. They go in the book when the run is finished.`}
      action={{ label: 'Carry on', onPress: () => router.navigate('/yard') }}
    />
  );
}
