import type { Rotation } from '@stockbook/domain/reports/view/report-view';
import {
  describeStrip,
  rotationPaths,
  rotationTicks,
} from '@stockbook/domain/reports/view/rotation-drawing';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/services/device';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { usePaneWidth } from '@/ui/pane';
import { Text } from '@/ui/text';
import { themedStyles, useColours } from '@/ui/theme';
import { ChartHeading } from './chart-heading';

/** Any more would push the figures a long way down. */
const SHOWN_AT_FIRST = 12;
const WIDTH_PER_DATE = 104;

export function RotationChart({ rotation }: { rotation: Rotation }): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const dates = Math.floor(usePaneWidth() / (WIDTH_PER_DATE * fontScale));
  const { paddocks } = rotation;
  return (
    <Block style={styles.chart}>
      <ChartHeading title={rotation.title} entries={rotation.key} />
      <View aria-hidden style={[styles.dates, { height: 18 * fontScale }]}>
        {rotationTicks(rotation, format, Math.max(1, dates)).map(({ at, label }) => (
          <View key={at} style={[styles.date, { left: `${at * 100}%` }]}>
            <Text variant="small" colour="muted" numberOfLines={1}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {paddocks.slice(0, most).map((paddock, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={describeStrip(rotation, paddock, format)}
          style={styles.paddock}
        >
          <Text variant="small" numberOfLines={2} style={styles.name}>
            {paddock.name}
          </Text>
          <View style={styles.strip}>
            <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
              {rotationPaths(rotation, paddock).map(({ tone, path }) => (
                <Path key={tone} d={path} fill={colours[tone]} />
              ))}
            </Svg>
          </View>
        </View>
      ))}
      {paddocks.length > most && (
        <Button
          variant="quiet"
          label={`Show all ${format.count(paddocks.length)} paddocks`}
          onPress={() => setMost(Infinity)}
        />
      )}
    </Block>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { gap: 4 },
  dates: { marginLeft: '30%', marginTop: 4 },
  date: { position: 'absolute', paddingLeft: 4, borderLeftWidth: 1, borderColor: colours.outline },
  paddock: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '30%', paddingRight: 4 },
  strip: {
    flex: 1,
    height: 18,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colours.sunken,
  },
}));
