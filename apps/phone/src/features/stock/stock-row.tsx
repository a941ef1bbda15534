import { describeMobs } from '@stockbook/domain/ledger/mobs';
import type { StockLine } from '@stockbook/domain/ledger/stock-lines';
import {
  BELOW_ZERO,
  describeAges,
  describeWeighing,
  withheldLabels,
} from '@stockbook/domain/ledger/stock-words';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { describeSubtotal } from '@stockbook/domain/species/carried-words';
import type { Day } from '@stockbook/domain/values/day';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarm } from '@/services/farm';
import { AgeBar } from '@/ui/age-bar';
import { Badge } from '@/ui/badge';
import { GroupHeading } from '@/ui/group-heading';
import { ListItem } from '@/ui/list-item';
import { Text } from '@/ui/text';
import { themedStyles, useIsWide } from '@/ui/theme';

export function StockRow({ line, day }: { line: StockLine; day: Day }): ReactElement {
  const styles = useStyles();
  const { setup, format } = useFarm();
  const { role, title, opens, remark, onlyAt, stockTypeId, locationId, mob, figures } = line;
  const { quantityMilli = 0, averageWeight, ageBands } = figures ?? {};
  const total = role === 'total';
  const unit = unitOf(setup.stockType(stockTypeId));
  const wide = useIsWide();
  const mobs = figures && describeMobs(figures, format);
  // A bar of one band says no more than the words do.
  const showsBands = total && Number(ageBands?.filter(Boolean).length) > 1;
  return (
    <View>
      {opens && (
        <GroupHeading title={opens.name} summary={describeSubtotal(opens, setup, format)} />
      )}
      <ListItem
        title={title}
        across={wide}
        minor={!total}
        leading={total ? undefined : <View style={styles.indent} />}
        detail={[onlyAt, figures && describeAges(figures)].filter(Boolean).join(' · ')}
        figure={figures && format.quantity(quantityMilli)}
        unit={total || unit !== 'head' ? unit : undefined}
        onPress={() =>
          router.navigate({ pathname: '/records', params: { stockTypeId, locationId, mob } })
        }
      >
        {mobs ? (
          <Text variant="detail" style={!wide && styles.line}>
            {mobs}
          </Text>
        ) : null}
        {averageWeight && (
          <Text variant="detail" style={!wide && styles.line}>
            <Text variant="detail" colour="ink">
              {format.weight(averageWeight.weight, setup.farm.weightUnit)} average
            </Text>
            {`, ${describeWeighing(averageWeight, quantityMilli, day, format)}`}
          </Text>
        )}
        {showsBands && ageBands && <AgeBar bands={ageBands} />}
        {remark && <Badge label={remark} />}
        {figures &&
          withheldLabels(figures, format, line.mixed).map((label) => (
            <Badge key={label} status="attention" icon="needle" label={label} />
          ))}
        {quantityMilli < 0 && <Badge status="attention" icon="alert-outline" label={BELOW_ZERO} />}
      </ListItem>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  indent: { width: 2, alignSelf: 'stretch', backgroundColor: colours.rule },
  line: { marginTop: -8 },
}));
