import { type ReactElement, useEffect, useMemo } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSignal, useWatched } from '@/services/signal';
import { errorMessage } from './error-message';
import { Icon } from './icon';
import { Text } from './text';
import { EDGE, themedStyles } from './theme';

interface Toast {
  words: string;
  failed: boolean;
}

const LEAST_MS = 3000;
const MS_A_LETTER = 80;
const shown = createSignal<Toast | undefined>(undefined);

function show(next: Toast): void {
  shown.set(next);
  AccessibilityInfo.announceForAccessibility(next.words);
  setTimeout(
    () => shown.get() === next && shown.set(undefined),
    Math.max(LEAST_MS, next.words.length * MS_A_LETTER),
  );
}

/** A few words that something is done. */
export function toast(words: string): void {
  show({ words, failed: false });
}

export function toastError(error: unknown): void {
  show({ words: errorMessage(error), failed: true });
}

/** From the back to the front. */
const LAYERS = ['app', 'screen', 'modal'] as const;

interface Room {
  layer: (typeof LAYERS)[number];
}

const rooms = createSignal<readonly Room[]>([]);

function useIsFrontRoom(layer: Room['layer']): boolean {
  const room = useMemo(() => ({ layer }), [layer]);
  useEffect(() => {
    rooms.set(
      [...rooms.get(), room].sort((a, b) => LAYERS.indexOf(a.layer) - LAYERS.indexOf(b.layer)),
    );
    return () => rooms.set(rooms.get().filter((other) => other !== room));
  }, [room]);
  return useWatched(rooms).at(-1) === room;
}

/** A toast takes room of its own here. The system's toasts float, and would cover controls. */
export function ToastRoom({ layer }: Room): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const now = useWatched(shown);
  if (!useIsFrontRoom(layer)) return null;
  return (
    // Browsers have no `announceForAccessibility`.
    <View aria-live={process.env.EXPO_OS === 'web' ? 'polite' : 'off'}>
      {now && (
        <View testID="toast" style={[styles.toast, layer === 'app' && { marginBottom: bottom }]}>
          <Icon name={now.failed ? 'alert-outline' : 'check-circle'} colour="ground" size={20} />
          <Text variant="label" colour="ground" style={styles.words}>
            {now.words}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: EDGE,
    paddingVertical: 8,
    backgroundColor: colours.ink,
  },
  words: { flex: 1 },
}));
