import type { Session } from '@stockbook/device/account/session';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from '@/platform/keyboard';
import { useServices } from '@/services/services';
import { useFontsSettled } from '@/ui/fonts';
import { ErrorState } from '@/ui/states';
import { useColours } from '@/ui/theme';
import { SessionProvider } from '../account/session-context';
import { TabGate } from '../browser/in-browser';
import { AppStack } from './app-stack';
import { ReportViews } from './report-views';

export function AppRoot(): ReactElement | null {
  const services = useServices();
  const fontsSettled = useFontsSettled();
  const [session, setSession] = useState<Session | Error>();
  useEffect(() => {
    services.session.then(setSession, (cause: unknown) =>
      setSession(new Error('The sign-in could not be read.', { cause })),
    );
  }, [services]);

  if (session instanceof Error) throw session;
  if (!fontsSettled) return null;
  return (
    <TabGate>
      {session && (
        <KeyboardProvider>
          <ReportViews />
          <SessionProvider session={session}>
            <AppStack />
          </SessionProvider>
        </KeyboardProvider>
      )}
    </TabGate>
  );
}

/** What shows when a screen throws. */
export function AppFault({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { monitor } = useServices();
  useEffect(() => monitor?.reportError(error), [monitor, error]);
  useEffect(() => hideSplash(), []);
  return (
    <View style={{ flex: 1, backgroundColor: useColours().ground }}>
      <ErrorState
        title="Stock Book hit a snag"
        error="Everything that you saved is still on this device."
        onRetry={retry}
      />
    </View>
  );
}
