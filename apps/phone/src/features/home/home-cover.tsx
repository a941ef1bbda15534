import { describeCarried } from '@stockbook/domain/species/carried-words';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFarm, useFarmSummary, useHeld } from '@/services/farm';
import { useOnline } from '@/services/online';
import { Badge } from '@/ui/badge';
import { Cover } from '@/ui/cover';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { TARGET, useIsWide } from '@/ui/theme';

export function HomeCover(): ReactElement {
  const { farm, head } = useFarmSummary();
  const { setup, format } = useFarm();
  const balances = useHeld('balances');
  const carried = useMemo(
    () => describeCarried(balances, setup, format),
    [balances, setup, format],
  );
  const count = format.count(head);
  const online = useOnline();
  const wide = useIsWide();
  return (
    <Cover>
      <View style={styles.top}>
        <Pressable
          role="button"
          aria-label={`${farm.name}. Switch farm`}
          onPress={() => router.navigate('/farms')}
          style={({ pressed }) => [styles.farm, pressed && styles.pressed]}
        >
          <Text variant="heading" colour="onCover" numberOfLines={2} style={styles.name}>
            {farm.name}
          </Text>
          <Icon name="chevron-down" colour="onCover" />
        </Pressable>
        <View style={styles.corner}>
          {!online && <Badge label="Offline" icon="cloud-off-outline" />}
          {!wide && (
            <Pressable
              role="button"
              aria-label="Settings"
              onPress={() => router.navigate('/more')}
              style={({ pressed }) => [styles.settings, pressed && styles.pressed]}
            >
              <Icon name="cog-outline" colour="onCover" size={26} />
            </Pressable>
          )}
        </View>
      </View>
      <View accessible role="heading" aria-label={`${count} head on hand`} style={styles.count}>
        <Text variant="display" colour="onCover">
          {count}
        </Text>
        <Text variant="label" colour="onCover">
          head on hand
        </Text>
      </View>
      {carried.map((words) => (
        <Text key={words} variant="detail" colour="onCover">
          {words}
        </Text>
      ))}
    </Cover>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingTop: 8,
  },
  farm: { flexShrink: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
  corner: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  settings: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  name: { flexShrink: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
