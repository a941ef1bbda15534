import type { Fact, ReportLine } from '@stockbook/domain/reports/view/report-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgeBar } from '@/ui/age-bar';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { recordsOpener } from './open-records';

/** A row's lesser figures, two or four to a line, each under its label. Unknown ones are left out. */
function Facts({ facts }: { facts: Fact[] }): ReactElement | null {
  const wide = useIsWide();
  const known = facts.filter(({ text }) => text);
  if (known.length === 0) return null;
  return (
    <View style={styles.facts}>
      {known.map(({ label, text }) => (
        <View key={label} style={[styles.fact, wide && styles.quarter]}>
          <Text variant="small" colour="muted">
            {label}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
    </View>
  );
}

function Statement({ title, lines }: { title: string; lines: Fact[] }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.statement}>
      <Section title={title}>
        {lines.map((line, index) => (
          <ListItem
            key={line.label}
            title={line.label}
            minor={index < lines.length - 1}
            figure={line.text}
            unit={line.unit}
            onPress={recordsOpener(line)}
          />
        ))}
      </Section>
    </View>
  );
}

export function ReportItem({ line, total }: { line: ReportLine; total: boolean }): ReactElement {
  const { title, detail, figure, remark, facts = [], ages = [], warning, statement } = line;
  if (statement) return <Statement title={title} lines={statement} />;
  return (
    <ListItem
      title={title}
      detail={detail}
      figure={figure?.text}
      unit={figure?.unit}
      value={remark}
      colour={total ? 'green' : undefined}
      onPress={recordsOpener(figure)}
    >
      <AgeBar bands={ages} />
      <Facts facts={facts} />
      {warning ? <Badge status="attention" label={warning} /> : null}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
  quarter: { minWidth: '25%' },
  statement: { paddingBottom: 12 },
});
