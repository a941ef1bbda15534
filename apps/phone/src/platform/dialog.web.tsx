import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { createSignal, useWatched } from '@/services/signal';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { RADIUS, SCRIM, themedStyles } from '@/ui/theme';
import type { Question } from './dialog-types';

interface OpenQuestion extends Question<unknown> {
  answer: (index?: number) => void;
}

const open = createSignal<OpenQuestion | undefined>(undefined);

export function ask<const Value>(question: Question<Value>): Promise<Value | undefined> {
  open.get()?.answer();
  return new Promise((resolve) => {
    const answer = (index = -1): void => {
      open.set(undefined);
      resolve(question.choices[index]?.value);
    };
    open.set({ ...question, answer });
  });
}

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const question = useWatched(open);
  if (!question) return null;
  const { title, message, choices, cancel = 'Cancel', answer } = question;
  const buttons = choices.map(({ label, destructive }, index) => {
    const usual = index === choices.length - 1 ? 'primary' : 'secondary';
    const variant = destructive ? 'danger' : usual;
    return <Button key={label} label={label} variant={variant} onPress={() => answer(index)} />;
  });
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer()}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          <View style={styles.buttons}>
            <Button label={cancel} variant="quiet" onPress={() => answer()} />
            {buttons}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: SCRIM,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  content: { padding: 20, paddingBottom: 12, gap: 8 },
  // Cancel is first in the page, so that it takes the focus, and last on the screen.
  buttons: { flexDirection: 'column-reverse', gap: 8, marginTop: 12 },
}));
