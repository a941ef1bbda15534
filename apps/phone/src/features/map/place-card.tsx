import { removePin, undoRemovePin } from '@stockbook/device/map/pins';
import { areaUnitOf } from '@stockbook/domain/map/area';
import {
  describeAmount,
  describeWithheld,
  mainAmount,
  placeFacts,
} from '@stockbook/domain/map/place-words';
import type { MapPlace, StockLine } from '@stockbook/domain/map/places';
import { NONE } from '@stockbook/domain/records/filter';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button, ButtonRow } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { EDGE, MAIN_TARGET } from '@/ui/theme';
import { offerUndo } from '@/ui/undo-bar';
import { RecordHere, type Subject } from './record-here';
import { LOOKING, placeParams, type Task } from './task';

interface PlaceCardProps {
  place: MapPlace;
  pinId: string | undefined;
  /** False for a place found in the list that has neither a boundary nor a pin. */
  onMap: boolean;
  setTask: (task: Task) => void;
}

function Facts({ place }: { place: MapPlace }): ReactElement | null {
  const facts = placeFacts(place, areaUnitOf(useFarm().setup.farm), useFormat());
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="small" colour="muted">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </View>
  );
}

function Links({ place, pinId, onMap, setTask }: PlaceCardProps): ReactElement {
  const { farmId, device } = useFarm();
  const placeId = place.id;
  const remove = async (id: string): Promise<void> => {
    await removePin(device, farmId, id);
    setTask(LOOKING);
    offerUndo('Pin removed', () => undoRemovePin(device, farmId, id));
  };
  return (
    <ButtonRow>
      <Button
        label="Records"
        spokenLabel={`Records of ${place.name}`}
        variant="quiet"
        onPress={() => router.navigate({ pathname: '/records', params: placeParams(place) })}
      />
      <Button
        label="Details"
        spokenLabel={`Details of ${place.name}`}
        variant="quiet"
        onPress={() =>
          router.navigate(
            `/setup/${place.type === 'location' ? 'locations' : 'stock-types'}/${placeId}`,
          )
        }
      />
      {pinId && (
        <Button
          label="Move pin"
          variant="quiet"
          onPress={() => setTask({ doing: 'movingPin', placeId, pinId })}
        />
      )}
      {pinId && <Button label="Remove pin" variant="quiet" onPress={() => remove(pinId)} />}
      {!onMap && (
        <Button
          label="Pin it"
          variant="quiet"
          onPress={() => setTask({ doing: 'placingPin', placeId })}
        />
      )}
    </ButtonRow>
  );
}

/** A tap on a mob starts a record of it. */
function StockRows({
  line,
  onChoose,
}: {
  line: StockLine;
  onChoose: (mob: Subject) => void;
}): ReactElement {
  const format = useFormat();
  const { stockTypeId, locationId } = line;
  return (
    <>
      <ListItem
        title={line.name}
        figure={format.quantity(line.quantityMilli)}
        unit={line.livestock ? undefined : line.unit}
      />
      {line.mobs?.map(({ mob, quantityMilli }) => (
        <ListItem
          minor
          key={mob}
          icon="subdirectory-arrow-right"
          title={mob}
          figure={format.quantity(quantityMilli)}
          onPress={() =>
            onChoose({
              title: `Record for ${mob}`,
              given: { stockTypeId, locationId: locationId ?? NONE, mob },
            })
          }
        />
      ))}
    </>
  );
}

/** What is in the paddock that was tapped, and what can be done there. */
export function PlaceCard(props: PlaceCardProps): ReactElement {
  const { place, setTask } = props;
  const { id, name, stock, withheld } = place;
  const format = useFormat();
  const [recording, setRecording] = useState<Subject>();
  const stocked = stock.some(({ quantityMilli }) => quantityMilli > 0);
  return (
    <View role="region" aria-label={name} aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="heading" colour="green">
          {stock.length > 0 ? describeAmount(mainAmount(place), format) : 'Empty'}
        </Text>
        <IconButton label="Close" icon="close" onPress={() => setTask(LOOKING)} />
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <Facts place={place} />
        {withheld && (
          <Block style={styles.withheld}>
            <Banner status="attention" icon="needle" message={describeWithheld(withheld, format)} />
          </Block>
        )}
        <Section>
          {stock.map((line) => (
            <StockRows key={line.id} line={line} onChoose={setRecording} />
          ))}
        </Section>
        <Links {...props} />
      </ScrollView>
      <Block style={styles.actions}>
        <ButtonRow>
          <Button
            label="Record here"
            variant={stocked ? 'secondary' : 'primary'}
            style={styles.main}
            onPress={() =>
              setRecording({
                title: `Record ${place.type === 'location' ? 'at' : 'for'} ${name}`,
                given: placeParams(place),
              })
            }
          />
          {stocked && (
            <Button
              label="Move stock"
              onPress={() => setTask({ doing: 'movingStock', placeId: id })}
            />
          )}
        </ButtonRow>
      </Block>
      {recording && <RecordHere {...recording} onClose={() => setRecording(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingBottom: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4, paddingLeft: EDGE },
  name: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: EDGE,
    paddingBottom: 12,
  },
  fact: { flexGrow: 1 },
  withheld: { paddingBottom: 12 },
  actions: { paddingTop: 8 },
  main: { minHeight: MAIN_TARGET },
});
