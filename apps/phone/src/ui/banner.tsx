import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { EDGE, RADIUS, type Status, STATUS_COLOURS, useColours } from './theme';

const ICONS: Record<Status, IconName> = {
  neutral: 'information-outline',
  good: 'check-circle-outline',
  attention: 'alert-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  status?: Status;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
  /** Sets it in from the page's edge, where it stands alone among ruled rows. */
  inset?: boolean;
}

export function Banner({
  status = 'neutral',
  title,
  message,
  icon,
  action,
  inset,
}: BannerProps): ReactElement {
  const { text, ground } = STATUS_COLOURS[status];
  const backgroundColor = useColours()[ground];
  return (
    <View
      role={status === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, inset && styles.inset, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[status]} colour={text} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" colour={text}>
            {title}
          </Text>
        ) : null}
        <Text colour={title ? 'ink' : text}>{message}</Text>
        {action && <Button variant="secondary" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: RADIUS },
  inset: { marginHorizontal: EDGE },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: 8 },
});
