import type { RecordInput } from '@stockbook/domain/model/record';
import { type DocketFigure, footOf, ratesOf } from '@stockbook/domain/pricing/foot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarm } from '@/services/farm';
import { Text } from '@/ui/text';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';

const UNKNOWN = '–';

const spoken = ({ label, value }: DocketFigure): string => `${label}: ${value ?? 'not known yet'}`;

function Line({ leading, ...figure }: DocketFigure & { leading?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={spoken(figure)} style={styles.line}>
      <Text variant={leading ? 'label' : 'detail'} style={styles.label}>
        {figure.label}
      </Text>
      <Text variant={leading ? 'title' : 'body'} colour={leading ? 'green' : 'ink'}>
        {figure.value ?? UNKNOWN}
      </Text>
    </View>
  );
}

function Rate(figure: DocketFigure): ReactElement {
  return (
    <View accessible role="group" aria-label={spoken(figure)}>
      <Text variant="detail">{figure.label}</Text>
      <Text variant="label">{figure.value ?? UNKNOWN}</Text>
    </View>
  );
}

/** A docket's foot, with the rates of the one line that is being looked at. */
export function PricePanel({
  record,
  lines = record ? [record] : [],
}: {
  record?: RecordInput;
  lines?: readonly RecordInput[];
}): ReactElement {
  const styles = useStyles();
  const { setup, format } = useFarm();
  const { steps, total } = footOf(lines, setup, format);
  return (
    <View style={styles.panel}>
      {steps.map((step, index) => (
        <Line key={index} {...step} />
      ))}
      <Line leading {...total} />
      {record && (
        <View style={styles.rates}>
          {ratesOf(record, setup, format).map((rate, index) => (
            <Rate key={index} {...rate} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    gap: 4,
    paddingHorizontal: EDGE,
    paddingVertical: 12,
    borderRadius: RADIUS,
    backgroundColor: colours.greenSoft,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '20%' },
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 4,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colours.green,
  },
}));
