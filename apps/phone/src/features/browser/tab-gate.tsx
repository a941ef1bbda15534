import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { claim, hasUnsavedChanges, onTakeOver, takeOver } from '@/platform/browser/tab-claim';
import { keepUpToDate } from '@/platform/browser/updates';
import { DialogHost } from '@/platform/dialog';
import { haltAccounts } from '@/services/open-account';
import { useServices } from '@/services/services';
import { useWatched } from '@/services/signal';
import { confirm } from '@/ui/confirm';
import { Empty, Loading } from '@/ui/states';
import { useColours } from '@/ui/theme';

async function moveHere(): Promise<void> {
  const question = {
    title: 'Discard the changes in the other tab?',
    message: 'A form there has not been saved.',
    action: 'Discard',
    destructive: true,
  };
  if (!(await hasUnsavedChanges()) || (await confirm(question))) takeOver();
}

/** Shows the app in one tab at a time. */
export function TabGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const state = useWatched(claim);
  const { ground } = useColours();
  useEffect(() => (state === 'held' ? keepUpToDate() : undefined), [state]);
  // Only the end of a page frees the database's files.
  useEffect(
    () => onTakeOver(() => void haltAccounts(services).then(() => location.reload())),
    [services],
  );

  if (state === 'starting' || state === 'held') return children;
  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      {state === 'takingOver' ? (
        <Loading label="Waiting for the other tab to finish. If this goes on, close that tab." />
      ) : (
        <Empty
          icon="tab"
          title="Stock Book is open in another tab"
          message="It works in one at a time. Everything that you saved there comes with it."
          action={{ label: 'Use it here', onPress: moveHere }}
        />
      )}
      <DialogHost />
    </View>
  );
}
