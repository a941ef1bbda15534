import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Status, STATUS_COLOURS, useColours } from './theme';

interface BadgeProps {
  label: string;
  status?: Status;
  icon?: IconName;
}

/** A status, as a word and a colour. */
export function Badge({ label, status = 'neutral', icon }: BadgeProps): ReactElement {
  const { text, ground } = STATUS_COLOURS[status];
  const backgroundColor = useColours()[ground];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} colour={text} size={16} />}
        <Text variant="small" colour={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Badges({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  // Keeps the badge to the width of its words, in a row or a column alike.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 4,
  },
  label: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
