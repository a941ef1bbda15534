import type { Rotation } from '@stockbook/domain/reports/view/report-view';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyEntry } from '@/ui/age-bar';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';

/** The key is left out when there is only one colour. */
export function ChartHeading({
  title,
  entries,
}: {
  title: string;
  entries: Rotation['key'];
}): ReactElement {
  const colours = useColours();
  return (
    <View style={styles.header}>
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <View style={styles.legend}>
        {entries.length > 1 &&
          entries.map(({ label, tone }) => (
            <KeyEntry key={label} fill={colours[tone]} label={label} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
