import { animalName, showEid } from '@stockbook/domain/animals/tags';
import {
  describeWhere,
  showGain,
  showWeight,
  withheldWords,
} from '@stockbook/domain/animals/words';
import type { RunReading } from '@stockbook/domain/animals/yard-run';
import { type Place, placeKey } from '@stockbook/domain/ledger/placement';
import { describeAgo } from '@stockbook/domain/values/format';
import { isUnlikelyWeight } from '@stockbook/domain/yard/unlikely-weight';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Badge, Badges } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { COLUMN, EDGE, themedStyles } from '@/ui/theme';
import { AnimalTag } from '../animals/animal-tag';
import { useIsShort } from './use-is-short';

const DIGITS_CALLED_OUT = 4;
/** Of the slab face, as a part of its size. */
const LETTER_WIDTH = 0.6;

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <Text variant={useIsShort() ? 'heading' : 'title'}>{value}</Text>
      <Text variant="detail">{label}</Text>
    </View>
  );
}

interface ReadingCardProps {
  reading: RunReading;
  repeat?: boolean;
  /** Where the animals are expected to be from. */
  place?: Place;
}

/** The animal in the race, to be read at arm's length. */
export const ReadingCard = memo(function ReadingCard({
  reading,
  repeat,
  place,
}: ReadingCardProps): ReactElement {
  const styles = useStyles();
  const { setup, format } = useFarm();
  const today = useToday();
  const { width } = useWindowDimensions();
  const { now, isNew, weightMilli, gainMilli } = reading;
  const { animal, status, stockTypeId = '', locationId, weighedOn } = now;
  const called = animal.vid ?? animalName(animal).slice(-DIGITS_CALLED_OUT);
  const short = useIsShort();
  const [tagSize, weightSize] = short ? [40, 32] : [80, 60];
  const fontSize = Math.max(
    20,
    Math.min(
      tagSize,
      (Math.min(width, COLUMN.maxWidth) - 2 * EDGE - tagSize) / called.length / LETTER_WIDTH,
    ),
  );
  const isHere =
    status === 'onHand' && place && placeKey(place) === placeKey({ stockTypeId, locationId });
  const unlikely = isUnlikelyWeight(
    reading,
    setup.stockType(place?.stockTypeId ?? stockTypeId),
    setup.farm,
  );
  const gain = showGain(weightMilli ? gainMilli : now.gainMilli, setup, format);
  const tags = [
    animal.vidColour && animal.vid && animalName(animal),
    animal.eid && showEid(animal.eid),
  ];
  const weight = weightMilli !== undefined && (
    <Text
      variant="display"
      colour={unlikely ? 'amber' : 'green'}
      style={{ fontSize: weightSize, lineHeight: weightSize + 8 }}
    >
      {showWeight(weightMilli, setup, format)}
    </Text>
  );
  return (
    <View role="status" aria-label="In the race" style={styles.card}>
      <View style={styles.part}>
        <View style={styles.name}>
          <AnimalTag animal={animal} size={tagSize - 8} />
          <Text variant="display" style={[styles.called, { fontSize, lineHeight: fontSize + 8 }]}>
            {called}
          </Text>
          {short && weight}
        </View>
        <Badges>
          {tags.some(Boolean) && <Text colour="muted">{tags.filter(Boolean).join(' · ')}</Text>}
          {isNew && !repeat && <Badge status="good" label="New animal" />}
          {unlikely && <Badge status="attention" icon="alert-outline" label="Check this weight" />}
          {repeat && <Badge label="Read again" />}
          {place && !isHere && status !== 'unplaced' && (
            <Badge
              status="attention"
              label={`The book has: ${describeWhere(now, setup, format)}`}
            />
          )}
        </Badges>
      </View>
      {withheldWords(now, today, format).map((words) => (
        <View key={words} style={styles.withheld}>
          <Icon name="hand-back-right" colour="amberSoft" />
          <Text variant="heading" colour="amberSoft" style={styles.fill}>
            {words}
          </Text>
        </View>
      ))}
      {!short && weight && <View style={styles.part}>{weight}</View>}
      {weighedOn && (
        <View style={[styles.part, styles.figures]}>
          <Figure
            value={showWeight(now.weightMilli, setup, format) ?? ''}
            label={`Last, ${describeAgo(weighedOn, today)}`}
          />
          {gain && <Figure value={gain} label={weightMilli ? 'Gain since' : 'Gain until then'} />}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { gap: 4, paddingBottom: 8 },
  part: { paddingHorizontal: EDGE },
  fill: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  called: { flexGrow: 1, flexShrink: 1 },
  withheld: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: EDGE,
    paddingVertical: 8,
    backgroundColor: colours.amber,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  figure: { flexGrow: 1 },
}));
