import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import type { ReportRowProps } from './row-reader';

/** One stock type as a sum that can be followed down the page, without the lines that are nil. */
export function ReconciliationRow({ row }: ReportRowProps): ReactElement {
  const lines = row.table.columns.filter(({ key, type }) => type === 'quantity' && row.text(key));
  return (
    <View role="group" aria-label={row.name} style={styles.statement}>
      <Section title={row.name}>
        {lines.map(({ key, label, sign }) => (
          <ListItem
            key={key}
            title={label}
            minor={key !== 'closing'}
            figure={[sign, row.text(key)].filter(Boolean).join(' ')}
            unit={key === 'closing' && row.table.key === 'other' ? row.text('unit') : undefined}
            onPress={row.opener(key)}
          />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ statement: { paddingBottom: 12 } });
