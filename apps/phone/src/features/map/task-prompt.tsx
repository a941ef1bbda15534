import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '@/ui/button';
import { Text } from '@/ui/text';
import { EDGE } from '@/ui/theme';
import { LOOKING, type Task, type TaskState } from './task';

function promptFor({ doing }: Task, name: string | undefined): string | undefined {
  if (doing === 'movingStock') return `Moving ${name ?? 'stock'}: tap where to`;
  if (doing === 'placingPin' || doing === 'movingPin')
    return `Tap where the ${name ? `${name} ` : ''}pin goes`;
  return undefined;
}

/** Says what the next tap on the map will do, in place of its children. */
export function TaskPrompt({
  task,
  setTask,
  places,
  children,
}: PropsWithChildren<TaskState>): ReactElement {
  const { doing, placeId } = task;
  const prompt = promptFor(task, places.get(placeId ?? '')?.name);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
      {prompt ? (
        <>
          <Text
            variant="heading"
            colour="green"
            role="status"
            aria-live="polite"
            style={styles.prompt}
          >
            {prompt}
          </Text>
          <ButtonRow>
            {doing === 'movingStock' && (
              <Button
                label="Choose from a list"
                variant="secondary"
                onPress={() => setTask({ doing: 'listingDestinations', placeId })}
              />
            )}
            <Button label="Cancel" variant="secondary" onPress={() => setTask(LOOKING)} />
          </ButtonRow>
        </>
      ) : (
        children
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The Record tag stands up out of the tab bar.
  panel: { gap: 8, paddingHorizontal: EDGE, paddingTop: 12, paddingBottom: 16 },
  prompt: { paddingVertical: 5 },
});
