import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { DialogHost } from '@/platform/dialog';
import { ToastHost } from '@/platform/toast-host';
import { AccountData } from '@/services/account-data';
import { COLUMN, themedStyles, useColours, useIsWide, useScheme } from '@/ui/theme';
import { withdrawUndo } from '@/ui/undo-bar';
import { useSession } from '../account/session-context';
import { QuestionSheet } from '../corrections/question-sheet';
import { BackgroundWork } from './background-work';
import { LaunchGate, ScreenGate } from './screen-gate';

/** A column, except where a docket's lines need the room. */
function Book({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [wide, path] = [useIsWide(), usePathname()];
  return (
    <View style={[styles.book, wide && path.startsWith('/reconcile/') && styles.open]}>
      {children}
    </View>
  );
}

export function AppStack(): ReactElement {
  const styles = useStyles();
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
        <View style={styles.desk}>
          <Book>
            <LaunchGate>
              <Stack
                screenOptions={{ headerShown: false }}
                screenLayout={({ route, children }) => (
                  <ScreenGate route={route.name}>{children}</ScreenGate>
                )}
              />
            </LaunchGate>
          </Book>
        </View>
      </ThemeProvider>
      <BackgroundWork />
      <DialogHost />
      <QuestionSheet key={accountId} />
      <ToastHost />
    </AccountData>
  );
}

const useStyles = themedStyles((colours) => ({
  desk: { flex: 1, backgroundColor: colours.sunken },
  book: { ...COLUMN, flex: 1, backgroundColor: colours.ground },
  open: { maxWidth: 1600 },
}));
