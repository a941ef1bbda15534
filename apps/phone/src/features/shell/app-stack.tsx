import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { DialogHost } from '@/platform/dialog';
import { AccountData } from '@/services/account-data';
import { useColours, useScheme } from '@/ui/theme';
import { ToastRoom } from '@/ui/toast';
import { withdrawUndo } from '@/ui/undo-bar';
import { useSession } from '../account/session-context';
import { QuestionSheet } from '../corrections/question-sheet';
import { FileDrop } from '../drop/file-drop';
import { BackgroundWork } from './background-work';
import { LaunchGate, ScreenGate } from './screen-gate';
import { StackFrame } from './stack-frame';

export function AppStack(): ReactElement {
  const accountId = useSession().account?.id;
  const { ground, green } = useColours();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: ground, primary: green } }),
    [base, ground, green],
  );
  useEffect(() => withdrawUndo, [accountId]);

  return (
    <AccountData accountId={accountId}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <LaunchGate>
          <Stack
            screenOptions={{ headerShown: false }}
            layout={(layout) => <StackFrame {...layout} />}
            screenLayout={({ route, children }) => (
              <ScreenGate route={route.name}>{children}</ScreenGate>
            )}
          />
        </LaunchGate>
      </ThemeProvider>
      <BackgroundWork />
      <FileDrop />
      <DialogHost />
      <QuestionSheet key={accountId} />
      <ToastRoom layer="app" />
    </AccountData>
  );
}
