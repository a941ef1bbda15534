import { describeNote, type Question } from '@stockbook/domain/corrections/question';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createSignal, useWatched } from '@/services/signal';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ChoiceButton } from './choice-button';

const NOTES_SHOWN = 3;

const open = createSignal<(Question & { close: (value?: string) => void }) | undefined>(undefined);

/** Resolves to the chosen value, or to undefined when the user goes back. */
export function askInSheet(question: Question): Promise<string | undefined> {
  open.get()?.close();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const close = (value?: string): void => {
      open.set(undefined);
      resolve(value);
    };
    open.set({ ...question, close });
  });
}

/** A sheet, since Android's own dialog has room for only two choices, and for no second lines. */
export function QuestionSheet(): ReactElement | null {
  const question = useWatched(open);
  useEffect(() => () => open.get()?.close(), []);
  if (!question) return null;
  const { title, notes, choices, close } = question;
  return (
    <Sheet
      padded
      title={title}
      onClose={() => close()}
      footer={<Button label="Go back" variant="quiet" ignoresSecondTap onPress={() => close()} />}
    >
      <View style={styles.stack}>
        {notes.slice(0, NOTES_SHOWN).map((note, index) => (
          <Text key={index}>{describeNote(note)}</Text>
        ))}
        {notes.length > NOTES_SHOWN && (
          <Text variant="detail">And {notes.length - NOTES_SHOWN} more.</Text>
        )}
      </View>
      <View style={styles.stack}>
        {choices.map((choice) => (
          <ChoiceButton key={choice.value} choice={choice} onPress={() => close(choice.value)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ stack: { gap: 8 } });
