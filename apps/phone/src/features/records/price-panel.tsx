import type { Fee, RecordInput } from '@stockbook/domain/model/record';
import { priceFigures, tradeAmounts } from '@stockbook/domain/pricing/price';
import { singleUnit } from '@stockbook/domain/records/describe';
import { E4 } from '@stockbook/domain/values/decimal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Text } from '@/ui/text';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';
import { typedFigure } from './form/record-values';

const UNKNOWN = '–';

interface FigureProps {
  label: string;
  value: string | undefined;
}

const spoken = ({ label, value }: FigureProps): string => `${label}: ${value ?? 'not known yet'}`;

function Line({ leading, ...figure }: FigureProps & { leading?: boolean }): ReactElement {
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

function Rate(figure: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={spoken(figure)}>
      <Text variant="detail">{figure.label}</Text>
      <Text variant="label">{figure.value ?? UNKNOWN}</Text>
    </View>
  );
}

function Amounts({ record }: { record: RecordInput }): ReactElement {
  const format = useFormat();
  const { setup } = useFarm();
  const { currency } = setup.farm;
  const { grossCents, fees, netCents } = tradeAmounts(record);
  const priced = priceFigures(record).totalCents !== undefined;
  const money = (cents: number): string | undefined =>
    priced ? format.money(cents, currency) : undefined;
  const terms = (fee: Fee | undefined): string => {
    if (fee?.basis === 'percent') return `, ${typedFigure(fee.valueE4, E4, format)}%`;
    return fee?.basis === 'perHead' ? `, ${format.rate(fee.valueE4, currency)} each` : '';
  };

  if (fees.length === 0) return <Line leading label="Total" value={money(grossCents)} />;
  return (
    <>
      <Line label="Gross" value={money(grossCents)} />
      {fees.map(({ label, cents }, index) => (
        <Line
          key={index}
          label={`${label || 'Fee'}${terms(record.fees?.[index])}`}
          value={`${record.kind === 'sale' ? '−' : '+'}${format.money(cents, currency)}`}
        />
      ))}
      <Line leading label="Net" value={money(netCents)} />
    </>
  );
}

/** Everything that follows from a trade's typed figures, laid out like the foot of a docket. */
export function PricePanel({ record }: { record: RecordInput }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { setup } = useFarm();
  const { currency, weightUnit } = setup.farm;
  const stockType = setup.stockType(record.stockTypeId);
  const { perHeadE4, perWeightE4, averageWeight } = priceFigures(record);
  const rate = (rateE4?: number): string | undefined =>
    rateE4 === undefined ? undefined : format.rate(rateE4, currency);
  return (
    <View style={styles.panel}>
      <Amounts record={record} />
      <View style={styles.rates}>
        <Rate label={`Per ${singleUnit(stockType)}`} value={rate(perHeadE4)} />
        {(stockType?.category !== 'other' || averageWeight !== undefined) && (
          <>
            <Rate
              label={`Per ${record.perHundredweight ? '100 ' : ''}${weightUnit}`}
              value={rate(perWeightE4)}
            />
            <Rate
              label={record.weightBasis === 'carcass' ? 'Carcass' : 'Average'}
              value={
                averageWeight === undefined ? undefined : format.weight(averageWeight, weightUnit)
              }
            />
          </>
        )}
      </View>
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
