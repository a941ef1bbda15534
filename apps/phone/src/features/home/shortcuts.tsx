import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useFeatures } from '@/services/features';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { boxed, EDGE, themedStyles } from '@/ui/theme';
import { BOOK_PAGES } from '../more/menu';

const FOUR_ABREAST = 360;

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const uses = useFeatures();
  const pages = BOOK_PAGES.filter(({ feature }) => !feature || uses(feature));
  const { width, fontScale } = useWindowDimensions();
  const minWidth = pages.length < 4 ? '30%' : width < FOUR_ABREAST * fontScale ? '40%' : '20%';
  return (
    <View style={styles.shortcuts}>
      {pages.map(({ title, icon, href }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.navigate(href)}
          style={({ pressed }) => [styles.shortcut, { minWidth }, pressed && styles.pressed]}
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
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    ...boxed(colours, colours.rule),
  },
  pressed: { backgroundColor: colours.sunken },
}));
