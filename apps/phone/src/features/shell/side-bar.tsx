import { cappedCount } from '@stockbook/device/store/farm-summary';
import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '@/services/device';
import { useFarmSummary } from '@/services/farm';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, themedStyles } from '@/ui/theme';
import { useMenu } from '../more/menu';
import type { Arrangement } from './panes';
import { isSidePage, openOver, pathOf, type StackLayout } from './stack-routes';

interface Entry {
  title: string;
  icon: IconName;
  href: string;
}

const RECORD: Entry = { title: 'Record', icon: 'plus-thick', href: '/record' };
const TABS: Entry[] = [
  { title: 'Home', icon: 'home-variant-outline', href: '/' },
  { title: 'Stock', icon: 'cow', href: '/stock' },
  { title: 'Map', icon: 'map-outline', href: '/map' },
];

interface SideLinkProps extends Entry {
  chosen: boolean;
  rail: boolean;
  look?: 'farm' | 'main';
  count?: string;
  onPress: () => void;
}

function SideLink(props: SideLinkProps): ReactElement {
  const { title, icon, chosen, rail, look, count, onPress } = props;
  const styles = useStyles();
  const colour = look === 'main' ? 'cover' : 'onCover';
  return (
    <Pressable
      role="tab"
      aria-label={look === 'farm' ? `${title}. Switch farm` : title}
      aria-selected={chosen}
      onPress={onPress}
      style={({ pressed }) => [
        styles.link,
        rail && styles.stacked,
        chosen && styles.chosen,
        look && styles[look],
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} colour={look === 'farm' ? 'tag' : colour} size={rail ? 20 : 22} />
      {rail ? (
        <Text variant="small" colour={colour} numberOfLines={1} style={styles.word}>
          {look === 'farm' ? 'Farms' : title.replace(/ &.*/, '')}
        </Text>
      ) : (
        <Text
          variant={look === 'farm' ? 'heading' : 'label'}
          colour={colour}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {count && !rail ? (
        <Text variant="small" colour="tag">
          {count}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** The entry that the top screen was reached from. */
function useChosen({ routes }: StackLayout['state']): string {
  const path = usePathname();
  const [tab, setTab] = useState('');
  if (path !== tab && [RECORD, ...TABS].some(({ href }) => href === path)) setTab(path);
  return routes.map(pathOf).find(isSidePage) ?? tab;
}

type SideBarProps = Pick<StackLayout, 'state' | 'navigation'> & Arrangement;

export function SideBar({ state, navigation, rail, sideWidth }: SideBarProps): ReactElement {
  const styles = useStyles();
  const { farm, unreconciled } = useFarmSummary();
  const waiting = cappedCount(unreconciled, useFormat());
  const { top, bottom } = useSafeAreaInsets();
  const menu = useMenu();
  const chosen = useChosen(state);
  const tabsAt = state.routes.findIndex(({ name }) => name === '(tabs)');
  const open = (entry: Entry): void => {
    if (entry !== RECORD && !TABS.includes(entry)) openOver(navigation, tabsAt + 1, entry.href);
    else if (tabsAt === state.index) router.navigate(entry.href);
    else router.dismissTo(entry.href);
  };
  const link = (entry: Entry, look?: SideLinkProps['look']): ReactElement => (
    <SideLink
      key={entry.href}
      {...{ ...entry, rail, look }}
      chosen={entry.href === chosen}
      count={entry.href === '/reconcile' && unreconciled > 0 ? waiting : undefined}
      onPress={() => open(entry)}
    />
  );
  return (
    <View
      role="navigation"
      style={[styles.bar, { width: sideWidth, paddingTop: top, paddingBottom: bottom }]}
    >
      <ScrollView
        role="tablist"
        showsVerticalScrollIndicator={!rail}
        contentContainerStyle={[styles.links, rail && styles.narrow]}
      >
        {link({ title: farm.name, icon: 'barn', href: '/farms' }, 'farm')}
        {link(RECORD, 'main')}
        {TABS.map((tab) => link(tab))}
        {menu.flatMap(([heading, pages]) => [
          <View key={heading} style={styles.rule} />,
          ...pages.map((page) => link(page)),
        ])}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { borderRightWidth: 1, borderColor: colours.farHill, backgroundColor: colours.cover },
  links: { flexGrow: 1, padding: 8 },
  narrow: { padding: 2 },
  link: {
    flexGrow: 1,
    minHeight: 32,
    maxHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  stacked: { flexDirection: 'column', justifyContent: 'center', gap: 0, paddingHorizontal: 0 },
  chosen: { backgroundColor: colours.farHill },
  farm: { minHeight: TARGET, maxHeight: 56 },
  main: { minHeight: 44, marginVertical: 8, backgroundColor: colours.tag },
  pressed: { opacity: 0.7 },
  title: { flex: 1 },
  word: { fontSize: 13, lineHeight: 16 },
  rule: { height: 1, marginVertical: 4, marginHorizontal: 12, backgroundColor: colours.farHill },
}));
