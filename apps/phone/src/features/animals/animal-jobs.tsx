import type { AnimalNow } from '@stockbook/domain/animals/herd';
import { MOST_LISTED, packReadings } from '@stockbook/domain/animals/readings';
import { byPlace } from '@stockbook/domain/animals/yard-run';
import { type Place, placeKey } from '@stockbook/domain/ledger/placement';
import type { RecordKind } from '@stockbook/domain/model/record';
import { describePlace } from '@stockbook/domain/records/describe';
import { NONE } from '@stockbook/domain/records/filter';
import { KINDS } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFarm } from '@/services/farm';
import { Button, ButtonRow } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toastError } from '@/ui/toast';
import { formFor } from '../records/jobs';
import { handOver } from './handed-over';

const BUTTONS = [
  ['transfer', 'Move'],
  ['treatment', 'Treat'],
  ['sale', 'Sell'],
] as const;

const OTHERS: RecordKind[] = ['weighing', 'death', 'reclass'];

/** These have no price or weight to share out, so one form serves animals in several places. */
const ANYWHERE: RecordKind[] = ['transfer', 'treatment', 'death', 'reclass'];

const listOf = (animals: readonly AnimalNow[]): string =>
  handOver(packReadings(animals.map(({ animal }) => ({ id: animal.id }))));

/** What can be recorded about some animals. */
export function AnimalJobs(props: { animals: readonly AnimalNow[] }): ReactElement {
  const animals = props.animals.filter(({ goneOn }) => !goneOn);
  const gone = props.animals.length - animals.length;
  const { setup, format } = useFarm();
  const [asking, ask] = useState<RecordKind | 'kind'>();
  const places = byPlace(animals);

  function openForm(kind: RecordKind, those: readonly AnimalNow[], at?: Place): void {
    ask(undefined);
    const place = at && { stockTypeId: at.stockTypeId, locationId: at.locationId ?? NONE };
    router.navigate(formFor(kind, { ...place, animals: listOf(those) }));
  }
  function start(kind: RecordKind): void {
    ask(undefined);
    if (animals.length > MOST_LISTED)
      toastError(`Tick up to ${format.count(MOST_LISTED)} at a time.`);
    else if (places.length < 2) openForm(kind, animals, places[0]);
    else if (!ANYWHERE.includes(kind)) ask(kind);
    else
      router.navigate({ pathname: '/animals/record', params: { kind, animals: listOf(animals) } });
  }

  const button = {
    variant: 'secondary',
    disabled: animals.length === 0,
    style: styles.button,
  } as const;
  return (
    <>
      {gone > 0 && (
        <Text variant="detail">Leaving out {format.count(gone)} no longer on hand.</Text>
      )}
      <ButtonRow>
        {BUTTONS.map(([kind, label]) => (
          <Button key={kind} {...button} label={label} onPress={() => start(kind)} />
        ))}
        <Button {...button} label="Other" onPress={() => ask('kind')} />
      </ButtonRow>
      {asking && (
        <Sheet
          title={asking === 'kind' ? 'What happened?' : 'Which lot first?'}
          onClose={() => ask(undefined)}
        >
          {asking === 'kind' ? (
            <Section>
              {OTHERS.map((kind) => (
                <ListItem
                  key={kind}
                  icon={KINDS[kind].icon}
                  title={KINDS[kind].label}
                  onPress={() => start(kind)}
                />
              ))}
            </Section>
          ) : (
            <Section
              note={`A ${KINDS[asking].label.toLowerCase()} is of one stock type at one place.`}
            >
              {places.map((place) => (
                <ListItem
                  key={placeKey(place)}
                  title={describePlace(place, setup)}
                  figure={format.count(place.animals.length)}
                  onPress={() => openForm(asking, place.animals, place)}
                />
              ))}
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 8 } });
