import { defaultPlace } from '@stockbook/domain/records/defaults';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import type { Given } from '../records/form/start-values';
import { type Stored, useStart, WithStored } from '../records/form/use-start';
import { DraftForm } from './draft-form';
import type { DraftValues } from './draft-values';

function DraftStarter({
  given,
  recent,
  unfinished,
}: { given: Given } & Stored<DraftValues>): ReactElement {
  const device = useDevice();
  const sources = { setup: useFarm().setup, balances: useHeld('balances'), recent };
  const fresh = (): DraftValues => {
    // Like a weighing, a draft is of livestock that is on hand.
    const { stockTypeId, locationId } = defaultPlace('weighing', given, sources);
    const source = stockTypeId ? { stockTypeId, locationId, mob: given.mob } : null;
    return { date: device.today(), source, ways: [] };
  };
  const { start, notice } = useStart('draft', { given, unfinished, fresh });
  const usualPlaces = recent.flatMap(({ toLocationId }) => toLocationId ?? []);
  return <DraftForm key={start.recordId} {...{ start, notice, usualPlaces }} />;
}

export function DraftScreen({ given }: { given: Given }): ReactElement {
  return (
    <WithStored<DraftValues> form="draft" title="Draft">
      {(stored) => <DraftStarter given={given} {...stored} />}
    </WithStored>
  );
}
