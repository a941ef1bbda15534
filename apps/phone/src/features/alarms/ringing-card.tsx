import { type ReactElement, useEffect } from 'react';
import { Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AlarmResponse } from '@/platform/notifier-types';
import { useFormat } from '@/services/device';
import { useWatched } from '@/services/signal';
import { Button, ButtonRow } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { COLUMN, EDGE, themedStyles } from '@/ui/theme';
import { ringing, silence } from './alarm-state';

const BUZZES_MS = [0, 400, 300, 400, 300, 400];
const ACTIONS = [
  ['open', 'Open'],
  ['snooze', 'Snooze'],
  ['done', 'Done'],
] as const;

/** An alarm ringing inside the app. It lies over the screen without taking the keyboard from a form. */
export function RingingCard({
  respond,
}: {
  respond: (response: AlarmResponse) => Promise<void>;
}): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  const { top } = useSafeAreaInsets();
  const [ring, ...others] = useWatched(ringing);
  useEffect(() => {
    if (ring) Vibration.vibrate(BUZZES_MS);
  }, [ring]);
  if (!ring) return null;

  const details = [format.time(ring.at), ring.detail, others.length > 0 && `${others.length} more`];
  return (
    <View
      role="alert"
      aria-label="Alarm"
      aria-live="assertive"
      style={[styles.card, { paddingTop: top + 12 }]}
    >
      <View style={styles.line}>
        <Icon name="bell-ring" colour="amber" size={32} />
        <View style={styles.words}>
          <Text variant="heading">{ring.title}</Text>
          <Text colour="amber">{details.filter(Boolean).join(' · ')}</Text>
        </View>
        <IconButton
          label="Dismiss"
          icon="close"
          colour="amber"
          onPress={() => silence(ring.alarmId)}
        />
      </View>
      <ButtonRow>
        {ACTIONS.map(([action, label]) => (
          <Button
            key={action}
            label={label}
            variant="secondary"
            onPress={() => respond({ ...ring, action })}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    ...COLUMN,
    position: 'absolute',
    top: 0,
    gap: 12,
    padding: EDGE,
    borderBottomWidth: 2,
    borderColor: colours.amber,
    backgroundColor: colours.amberSoft,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
}));
