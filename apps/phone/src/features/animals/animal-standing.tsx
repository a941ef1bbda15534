import type { AnimalLife } from '@stockbook/domain/animals/life';
import {
  describeWhere,
  showGain,
  showWeight,
  withheldWords,
} from '@stockbook/domain/animals/words';
import { describeAgo } from '@stockbook/domain/values/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Text } from '@/ui/text';
import { AnimalTag } from './animal-tag';

/** Where it is, what it weighs, and whether it can be sold. */
export function AnimalStanding({ life }: { life: AnimalLife }): ReactElement {
  const { setup, format } = useFarm();
  const today = useToday();
  const { weighedOn, lastSeen } = life;
  const where = describeWhere(life, setup, format);
  const [withheld, ...alsoWithheld] = withheldWords(life, today, format);
  const weighed = [
    weighedOn && `Weighed ${describeAgo(weighedOn, today)}`,
    showGain(life.gainMilli, setup, format),
  ];
  return (
    <Block>
      <View style={styles.lead}>
        <AnimalTag animal={life.animal} size={72} />
        <View style={styles.words}>
          <Text variant="label">
            {lastSeen ? setup.stockTypeName(life.stockTypeId ?? '') : where}
          </Text>
          {weighedOn && (
            <Text variant="title" colour="green">
              {showWeight(life.weightMilli, setup, format)}
            </Text>
          )}
          <Text variant="detail">{weighed.filter(Boolean).join(' · ') || 'Not weighed yet'}</Text>
        </View>
      </View>
      {withheld && (
        <Banner
          status="attention"
          icon="hand-back-right"
          message={[withheld, ...alsoWithheld].join('\n')}
        />
      )}
      {lastSeen && (
        <Banner
          icon="map-marker-question-outline"
          title={where}
          message="Some of its mob have since moved or gone with no tags read. Its next scan will settle where it is."
        />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
