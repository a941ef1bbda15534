import { AGE_BANDS } from '@stockbook/domain/ledger/age';
import { AGE_COLOURS } from '@stockbook/domain/look/colours';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/services/device';
import { Text } from './text';
import { useScheme } from './theme';

export function KeyEntry({ fill, label }: { fill?: string; label: string }): ReactElement {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: fill }]} />
      <Text variant="small" colour="muted">
        {label}
      </Text>
    </View>
  );
}

/** Head in each of AGE_BANDS as a stacked bar, with a key to the bands that hold any. */
export function AgeBar({ bands }: { bands: readonly number[] }): ReactElement | null {
  const format = useFormat();
  const colours = AGE_COLOURS[useScheme()];
  const held = AGE_BANDS.map((name, band) => ({
    name,
    head: bands[band] ?? 0,
    backgroundColor: colours[band],
  })).filter(({ head }) => head > 0);
  if (held.length === 0) return null;
  return (
    <View style={styles.ages}>
      <View style={styles.bar}>
        {held.map(({ name, head, backgroundColor }) => (
          <View key={name} style={[styles.band, { flexGrow: head, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.key}>
        {held.map(({ name, head, backgroundColor }) => (
          <KeyEntry key={name} fill={backgroundColor} label={`${name}: ${format.count(head)}`} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ages: { gap: 8 },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
  band: { minWidth: 4 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
