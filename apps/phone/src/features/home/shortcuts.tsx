import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';
import { BOOK_PAGES } from '../more/menu';

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.shortcuts}>
      {BOOK_PAGES.map(({ title, icon, href }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.navigate(href)}
          style={({ pressed }) => [styles.shortcut, pressed && styles.pressed]}
        >
          <Icon name={icon} />
          <Text variant="label" colour="green">
            {title}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: EDGE },
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  pressed: { backgroundColor: colours.sunken },
}));
