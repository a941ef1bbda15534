import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { locationIdOf } from '../records/form/read-values';
import { type Given, startValues } from '../records/form/start-values';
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
    const { date, stockTypeId, locationId } = startValues(
      'weighing',
      given,
      device.today(),
      sources,
      device.format,
    );
    const source = { stockTypeId, locationId: locationIdOf(locationId), mob: given.mob };
    return { date, source: stockTypeId && locationId ? source : null, ways: [] };
  };
  const resume = (values: DraftValues): DraftValues => ({
    ...values,
    ways: values.ways.filter(
      ({ toLocationId }) => !sources.setup.location(toLocationId)?.deletedAt,
    ),
  });
  const { start, notice } = useStart('draft', { given, unfinished, fresh, resume });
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
