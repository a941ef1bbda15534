import type { AverageWeight, StockFigures } from '@stockbook/domain/ledger/stock-on-hand';
import { unitOf } from '@stockbook/domain/model/stock-type';
import type { Day } from '@stockbook/domain/values/day';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import { describeAgo, type Format, plural } from '@stockbook/domain/values/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { AgeBar } from '@/ui/age-bar';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import type { StockLine } from './stock-lines';

function describeAges({ ageMonths }: StockFigures): string | undefined {
  if (!ageMonths) return undefined;
  const { youngest, oldest } = ageMonths;
  return `${youngest === oldest ? oldest : `${youngest}–${oldest}`} ${plural(oldest, 'month')} old`;
}

/** "weighed 3 days ago", saying so when that is true of only some of them. */
function describeWeighing(
  average: AverageWeight,
  quantityMilli: number,
  day: Day,
  format: Format,
): string {
  const [latest, oldest] = [describeAgo(average.latestOn, day), describeAgo(average.oldestOn, day)];
  const when = latest === oldest ? latest : `${latest.replace(' ago', '')} to ${oldest}`;
  const some = average.head * ONE_MILLI < quantityMilli;
  return `${some ? `${format.count(average.head)} ` : ''}weighed ${when}`;
}

export function StockRow({ line, day }: { line: StockLine; day: Day }): ReactElement {
  const styles = useStyles();
  const { setup } = useFarm();
  const format = useFormat();
  const { role, title, onlyAt, stockTypeId, locationId, figures } = line;
  const { quantityMilli = 0, averageWeight, ageBands, withheld } = figures ?? {};
  const total = role === 'total';
  const unit = unitOf(setup.stockType(stockTypeId));
  return (
    <View style={total && styles.group}>
      <Row
        title={title}
        minor={!total}
        leading={total ? undefined : <View style={styles.indent} />}
        detail={[onlyAt, figures && describeAges(figures)].filter(Boolean).join(' · ')}
        figure={figures && format.quantity(quantityMilli)}
        unit={total || unit !== 'head' ? unit : undefined}
        onPress={() =>
          router.navigate({ pathname: '/records', params: { stockTypeId, locationId } })
        }
      >
        {averageWeight && (
          <Text variant="detail" style={styles.weight}>
            <Text variant="detail" colour="ink">
              {format.weight(averageWeight.weight, setup.farm.weightUnit)} average
            </Text>
            {`, ${describeWeighing(averageWeight, quantityMilli, day, format)}`}
          </Text>
        )}
        {total && ageBands && <AgeBar bands={ageBands} />}
        {withheld && (
          <Badge
            status="attention"
            icon="needle"
            label={`${format.count(withheld.head)} withheld · clear on ${format.day(withheld.products[0].clearOn)}`}
          />
        )}
        {quantityMilli < 0 && (
          <Badge status="attention" icon="alert-outline" label="More went out than came in" />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { marginTop: 16, borderTopWidth: 1, borderColor: colours.rule },
  indent: { width: 2, alignSelf: 'stretch', backgroundColor: colours.rule },
  weight: { marginTop: -8 },
}));
