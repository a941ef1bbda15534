import { animalName } from '@stockbook/domain/animals/tags';
import { describeLot } from '@stockbook/domain/animals/words';
import type { RunReading } from '@stockbook/domain/animals/yard-run';
import type { Place } from '@stockbook/domain/ledger/placement';
import { ENTER, PAUSE } from '@stockbook/domain/yard/keys';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ReaderKeys } from '@/platform/reader-keys';
import { useFarm } from '@/services/farm';
import { useWatched } from '@/services/signal';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { offerUndo, UndoBar, withdrawUndo } from '@/ui/undo-bar';
import { FindAnimalSheet } from '../animals/find-animal-sheet';
import { EntryBoxes } from './entry-boxes';
import { NumberPad } from './number-pad';
import { idOf, isStuck, type Race } from './race';
import { ReadingCard } from './reading-card';
import { ReadingRow, ReadingsList } from './readings-list';
import { StuckTurn } from './stuck-turn';

const LATEST_SHOWN = 4;

/** A locked phone hears no reader. */
function Listening({ race }: { race: Race }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => withdrawUndo, []);
  return <ReaderKeys onKey={race.press} isTyping={race.isTyping} />;
}

interface RaceViewProps {
  race: Race;
  /** Where the animals are expected to be from. */
  place?: Place;
  /** Rows above the list of readings. */
  options?: ReactNode;
}

/** The animal in the race above, and under the thumb what has been read and the number pad. */
export function RaceView({ race, place, options }: RaceViewProps): ReactElement {
  const styles = useStyles();
  const { setup, format } = useFarm();
  const { keyed, current, behind, readings } = useWatched(race);
  const [showing, show] = useState<'animal' | 'list' | 'find'>('animal');
  const listening = useIsFocused() && showing !== 'find';
  const tally = useMemo(
    () => describeLot(readings, setup, format, 'read'),
    [readings, setup, format],
  );
  const pad = useMemo(
    () => ({
      onKey: (key: string) => [key, PAUSE].forEach(race.press),
      onEnter: () => (race.get().keyed.text ? race.press(ENTER) : race.setKeyed({ box: 'tag' })),
      onFind: () => show('find'),
    }),
    [race],
  );
  const [shownTurn, setShownTurn] = useState(current?.id ?? 0);
  if (current && current.id > shownTurn && current.tag) {
    setShownTurn(current.id);
    show('animal');
  }
  const stuck = [...(current ? [current] : []), ...behind].filter(isStuck);
  const reading = current?.reading;
  const listed = showing === 'list';
  const takeOut = async (taken: RunReading): Promise<void> => {
    await race.remove(idOf(taken));
    offerUndo(`${animalName(taken.now.animal)} taken out`, () =>
      Promise.resolve(taken).then(race.recall),
    );
  };
  const earlier = readings
    .slice(-LATEST_SHOWN)
    .filter((each) => each !== reading)
    .reverse();

  return (
    <View style={styles.fill}>
      {listening && <Listening race={race} />}
      {listed ? (
        <ReadingsList
          readings={readings}
          header={
            <View style={styles.ruled}>
              <Toggle
                ruled
                label="Ask for each weight"
                value={keyed.weighs}
                onChange={(weighs) => race.setKeyed({ weighs, box: 'tag' })}
              />
              {options}
            </View>
          }
          onRecall={race.recall}
          onRemove={takeOut}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.fill}
          contentContainerStyle={styles.animal}
        >
          {reading && <ReadingCard reading={reading} repeat={current.repeat} place={place} />}
          {stuck.map((turn) => (
            <StuckTurn key={turn.id} turn={turn} race={race} />
          ))}
          {earlier.length > 0 && (
            <Section>
              {earlier.map((each) => (
                <ReadingRow key={idOf(each)} reading={each} />
              ))}
            </Section>
          )}
          {!current && (
            <Block style={styles.ready}>
              <Text variant="title" align="center">
                Ready for the first tag
              </Text>
              <Text colour="muted" align="center">
                Pair a stick reader as a keyboard and scan, or type the number on the tag.
              </Text>
            </Block>
          )}
        </ScrollView>
      )}
      {/* Above the pad, whose keys must not move under the thumb. */}
      <UndoBar />
      <View style={styles.hand}>
        <View style={styles.tally}>
          <Button
            variant="quiet"
            icon={listed ? 'chevron-down' : 'chevron-up'}
            label={
              stuck.length > 0
                ? `${format.count(readings.length)} read · ${stuck.length} not saved`
                : tally
            }
            onPress={() => show(listed ? 'animal' : 'list')}
            style={styles.count}
          />
          {reading && !listed && (
            <IconButton
              icon="undo"
              label={`Take out ${animalName(reading.now.animal)}`}
              onPress={() => takeOut(reading)}
            />
          )}
        </View>
        {listed ? (
          <Button label="Back to the race" onPress={() => show('animal')} />
        ) : (
          <>
            <EntryBoxes
              keyed={keyed}
              canWeigh={current !== undefined}
              onChoose={(box) => race.setKeyed({ box })}
            />
            <NumberPad {...pad} skips={keyed.box === 'weight' && !keyed.text} />
          </>
        )}
      </View>
      {showing === 'find' && (
        <FindAnimalSheet
          title="Which animal?"
          onPick={({ animal }) => race.take(animalName(animal), animal.id)}
          typed={{ label: (text) => `Read tag ${text}`, onUse: race.take }}
          onClose={() => show('animal')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  animal: { flexGrow: 1, gap: 8, paddingBottom: 8 },
  ready: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  ruled: { marginBottom: 16, borderTopWidth: 1, borderColor: colours.rule },
  hand: {
    gap: 4,
    paddingHorizontal: 8,
    paddingBottom: 8,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  tally: { flexDirection: 'row', alignItems: 'center', marginBottom: -4 },
  count: { flex: 1, justifyContent: 'flex-start' },
}));
