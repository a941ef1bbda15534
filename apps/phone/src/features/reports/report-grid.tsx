import type { RowReader } from '@stockbook/domain/reports/view/report-line';
import type { Column, Headline, Table } from '@stockbook/domain/reports/view/report-view';
import { isFigure, type ShowValue } from '@stockbook/domain/reports/view/show-value';
import { sumOf } from '@stockbook/domain/values/decimal';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Text } from '@/ui/text';
import { EDGE, ruledLine, TARGET, themedStyles } from '@/ui/theme';
import { recordsOpener } from './open-records';

const WIDTHS: Partial<Record<Column['type'], number>> = { text: 130, day: 110, money: 112 };
const widthOf = ({ type }: Column): number => WIDTHS[type] ?? 84;

export function fitsAsGrid({ columns }: Table, width: number): boolean {
  return sumOf(columns, widthOf) + EDGE <= width;
}

function cellStyle(column: Column): ViewStyle {
  const flexGrow = column.type === 'text' ? 3 : 1;
  return { flexGrow, flexBasis: widthOf(column), justifyContent: 'center', padding: 8 };
}

const alignOf = ({ type }: Column): 'left' | 'right' => (isFigure(type) ? 'right' : 'left');

export function GridHeading({ table }: { table: Table }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.heading]}>
      {table.columns.map((column) => (
        <View key={column.key} style={cellStyle(column)}>
          <Text variant="small" colour="muted" align={alignOf(column)}>
            {[column.sign, column.label].filter(Boolean).join(' ')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A table's row with all its columns, where there is room. A figure opens its records. */
export function GridRow({ row, total }: { row: RowReader; total: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {row.table.columns.map((column) => {
        const fact = row.fact(column.key);
        const open = recordsOpener(fact);
        const words = (
          <Text
            variant={total ? 'label' : 'detail'}
            colour={open ? 'green' : 'ink'}
            align={alignOf(column)}
            style={[styles.words, open && styles.link]}
          >
            {fact.text}
          </Text>
        );
        return open ? (
          <Pressable
            key={column.key}
            role="button"
            aria-label={`${row.name} ${fact.label}: ${fact.text ?? ''}`}
            onPress={open}
            style={cellStyle(column)}
          >
            {words}
          </Pressable>
        ) : (
          <View key={column.key} style={cellStyle(column)}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

interface HeadlinesProps {
  headlines: Headline[];
  show: ShowValue;
}

export function HeadlinesAcross({ headlines, show }: HeadlinesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.headlines]}>
      {headlines.map((headline) => {
        const open = recordsOpener(headline);
        return (
          <Pressable
            key={headline.label}
            role={open && 'button'}
            disabled={!open}
            onPress={open}
            style={styles.headline}
          >
            <Text variant="detail">{headline.label}</Text>
            <Text variant="title" colour={open ? 'green' : 'ink'}>
              {show(headline.type, headline.value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    paddingHorizontal: EDGE / 2,
    ...ruledLine(colours),
  },
  heading: { minHeight: 0, backgroundColor: colours.sunken },
  words: { fontSize: 17 },
  link: { textDecorationLine: 'underline', textDecorationColor: colours.rule },
  headlines: { flexWrap: 'wrap', paddingVertical: 4 },
  headline: { flexGrow: 1, padding: 8 },
}));
