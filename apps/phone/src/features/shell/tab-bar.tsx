import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { EarTag } from '@/ui/ear-tag';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles, useIsWide } from '@/ui/theme';

interface Tab {
  name: string;
  label: string;
  /** At rest and when chosen. Record has the ear tag instead. */
  icons?: [IconName, IconName];
}

const TABS: Tab[] = [
  { name: 'index', label: 'Home', icons: ['home-variant-outline', 'home-variant'] },
  { name: 'stock', label: 'Stock', icons: ['cow', 'cow'] },
  { name: 'record', label: 'Record' },
  { name: 'map', label: 'Map', icons: ['map-outline', 'map'] },
  { name: 'more', label: 'More', icons: ['menu', 'menu'] },
];

function TabButton({
  label,
  icons,
  chosen,
  onPress,
}: Tab & { chosen: boolean; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const colour = chosen || !icons ? 'green' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={chosen}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      {icons ? (
        <View style={[styles.icon, chosen && styles.chosen]}>
          <Icon name={icons[chosen ? 1 : 0]} colour={colour} size={26} />
        </View>
      ) : (
        <View style={styles.tag}>
          <EarTag size={56}>
            <Icon name="plus-thick" colour="onGreen" />
          </EarTag>
        </View>
      )}
      <Text variant="small" colour={colour} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          chosen={state.routes[state.index]?.name === tab.name}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: 8 },
  pressed: { opacity: 0.7 },
  icon: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colours.greenSoft },
  tag: { marginTop: -22 },
}));
