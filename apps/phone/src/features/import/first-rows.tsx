import type { ImportPlan } from '@stockbook/device/import/plan-import';
import type { StockRecord } from '@stockbook/domain/model/record';
import { priceFigures } from '@stockbook/domain/pricing/price';
import { describeRecord } from '@stockbook/domain/records/describe';
import { type Grid, textIn } from '@stockbook/files/import/grid';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/services/device';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { EDGE, FONTS, ruledLine, themedStyles } from '@/ui/theme';
import type { ImportPreview } from './use-import-preview';

const ROWS_SHOWN = 4;
const CELLS_SHOWN = 8;

interface FirstRowsProps {
  source: Grid;
  read: NonNullable<ImportPreview['read']>;
  plan: ImportPlan;
}

function Became({
  record,
  plan: { setup },
}: {
  record: StockRecord;
  plan: ImportPlan;
}): ReactElement {
  const format = useFormat();
  const { title, detail, amount } = describeRecord(record, setup, format);
  const weight = record.kind !== 'weighing' && priceFigures(record).averageWeight;
  const each = weight && `${format.weight(weight, setup.farm.weightUnit)} each`;
  return (
    <View>
      <Text variant="label">{title}</Text>
      <Text variant="detail">
        {[format.day(record.date), detail, each].filter(Boolean).join(' · ')}
      </Text>
      {amount ? (
        <Text variant="label" colour="green">
          {amount}
        </Text>
      ) : null}
    </View>
  );
}

function whyNoRecord(row: number, { rows, leftOut }: FirstRowsProps['read']): string {
  if (rows.has(row)) return 'Not added again';
  if (rows.kept.some(({ animals }) => animals?.some((each) => each.row === row)))
    return 'Part of the same record';
  return leftOut.some((each) => each.row === row) ? 'Left out' : 'Nothing to record';
}

/** The top of the file, beside what each row becomes. */
export const FirstRows = memo(function FirstRows({
  source,
  read,
  plan,
}: FirstRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <Section title="The first rows">
      <View style={styles.line}>
        <Text variant="small" colour="muted" style={[styles.file, styles.heading]}>
          In your file
        </Text>
        <Text variant="small" colour="muted" style={[styles.book, styles.heading]}>
          In the book
        </Text>
      </View>
      {source.rows.slice(0, ROWS_SHOWN).map((row) => {
        const columns = source.columns.filter(
          (column) => (column.field ?? column.custom) && textIn(row, column),
        );
        const added = plan.added.filter((each) => each.row === row.row);
        return (
          <View key={row.row} style={styles.line}>
            <View style={styles.file}>
              {columns.slice(0, CELLS_SHOWN).map((column) => (
                <Text key={column.key} variant="small" numberOfLines={2}>
                  <Text variant="small" colour="muted" style={styles.header}>
                    {column.header}
                    {'  '}
                  </Text>
                  {textIn(row, column)}
                </Text>
              ))}
            </View>
            <View style={styles.book}>
              {added.slice(0, CELLS_SHOWN).map(({ record }) => (
                <Became key={record.id} record={record} plan={plan} />
              ))}
              {added.length === 0 && <Text variant="detail">{whyNoRecord(row.row, read)}</Text>}
            </View>
          </View>
        );
      })}
    </Section>
  );
});

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: 'row', ...ruledLine(colours) },
  file: {
    width: '44%',
    padding: 12,
    paddingLeft: EDGE,
    paddingRight: 8,
    backgroundColor: colours.sunken,
  },
  book: { flex: 1, gap: 8, justifyContent: 'center', padding: 12, paddingRight: EDGE },
  heading: { paddingVertical: 8 },
  header: { fontFamily: FONTS.regular },
}));
