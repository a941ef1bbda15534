import type { RecordKind } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { goBack, goHome } from '@/services/navigation';
import { NewRecordForm } from './new-record-form';
import type { RecordValues } from './record-values';
import { type Given, resumedValues, startValues, valuesAfter } from './start-values';
import { type Stored, useStart, WithStored } from './use-start';

interface NewRecordProps {
  kind: RecordKind;
  given: Given;
}

function FormStarter({
  kind,
  given,
  recent,
  unfinished,
}: NewRecordProps & Stored<RecordValues>): ReactElement {
  const { setup, device } = useFarm();
  const sources = { setup, balances: useHeld('balances'), recent };
  const { start, notice, startNext } = useStart(kind, {
    given,
    unfinished,
    fresh: () => startValues(kind, given, device.today(), sources, device.format),
    resume: (values) => resumedValues(values, setup),
  });
  return (
    <NewRecordForm
      key={start.recordId}
      {...{ kind, start, notice }}
      leave={(given.then ?? start.openedFor) ? goBack : goHome}
      followsSave={start.followsSave}
      onAddAnother={(saved) => startNext(valuesAfter(saved))}
    />
  );
}

export function NewRecordScreen({ kind, given }: NewRecordProps): ReactElement {
  return (
    <WithStored<RecordValues> form={kind} title={KINDS[kind].label}>
      {(stored) => <FormStarter kind={kind} given={given} {...stored} />}
    </WithStored>
  );
}
