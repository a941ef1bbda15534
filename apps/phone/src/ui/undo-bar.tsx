import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { createSignal, useWatched } from '@/services/signal';
import { Button } from './button';
import { Text } from './text';
import { EDGE, themedStyles } from './theme';
import { ToastRoom } from './toast';

interface Offer {
  message: string;
  undo: () => Promise<unknown>;
}

const SHOWN_FOR_MS = 10_000;
const offered = createSignal<Offer | undefined>(undefined);

/** Says what was just done, with Undo, at the bottom of whichever screen is showing. */
export function offerUndo(message: string, undo: Offer['undo']): void {
  offered.set({ message, undo });
}

export function withdrawUndo(): void {
  offered.set(undefined);
}

/** The foot of the top screen, where a toast shows too. */
export function UndoBar(): ReactElement | null {
  const styles = useStyles();
  const focused = useIsFocused();
  const offer = useWatched(offered);
  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(withdrawUndo, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  if (!focused) return null;
  return (
    <>
      <ToastRoom layer="screen" />
      {offer && (
        <View role="status" aria-live="polite" style={styles.bar}>
          <Text style={styles.message}>{offer.message}</Text>
          <Button
            label="Undo"
            icon="undo"
            variant="quiet"
            onPress={() => offer.undo().then(withdrawUndo)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: EDGE,
    paddingRight: 8,
    paddingVertical: 4,
    borderTopWidth: 2,
    borderColor: colours.green,
    backgroundColor: colours.greenSoft,
  },
  message: { flex: 1 },
}));
