import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import type { Fact } from './row-reader';

/** A row's lesser figures, two to a line, each under its label. Unknown ones are left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement | null {
  const known = facts.filter(({ text }) => text);
  if (known.length === 0) return null;
  return (
    <View style={styles.facts}>
      {known.map(({ label, text }) => (
        <View key={label} style={styles.fact}>
          <Text variant="small" colour="muted">
            {label}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
});
