import { router } from 'expo-router';
import { type ReactElement, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { watchDrops } from '@/platform/file-drop';
import type { DroppedFile } from '@/platform/file-drop-types';
import { FarmContext } from '@/services/farm';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { RADIUS, SCRIM, themedStyles } from '@/ui/theme';
import { sortDrop, WHERE_FILES_GO } from './sorts';
import { handOver, isTaken } from './use-dropped';

interface Refused {
  title: string;
  message: string;
}

const IMPORTS = { sheet: '/import', map: '/boundaries' };

function deliver(files: DroppedFile[], hasFarm: boolean): Refused | undefined {
  const [first, ...others] = files;
  if (!first) return undefined;
  if (!hasFarm) return { title: 'Open a farm first', message: 'Then drop the file again.' };
  const sorted = sortDrop(files.map(({ name }) => name));
  if (!('sort' in sorted)) return sorted;
  const { sort } = sorted;
  if (!isTaken(sort)) {
    if (sort === 'attachment') {
      const message = `${WHERE_FILES_GO.attachment} A new record must be saved first.`;
      return { title: 'Open what it belongs to', message };
    }
    router.push(IMPORTS[sort]);
  }
  handOver(sort, [first, ...others]);
  return undefined;
}

/** Sends a file that is dropped on the window to where it belongs. */
export function FileDrop(): ReactElement | null {
  const styles = useStyles();
  const hasFarm = use(FarmContext) !== undefined;
  const [hovering, setHovering] = useState(false);
  const [refused, setRefused] = useState<Refused>();
  useEffect(
    () =>
      watchDrops({ onHover: setHovering, onDrop: (files) => setRefused(deliver(files, hasFarm)) }),
    [hasFarm],
  );
  if (refused) {
    const close = (): void => setRefused(undefined);
    return (
      <Sheet
        padded
        title={refused.title}
        onClose={close}
        footer={<Button label="OK" onPress={close} />}
      >
        <Text>{refused.message}</Text>
      </Sheet>
    );
  }
  if (!hovering) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.target}>
        <Empty
          icon="tray-arrow-down"
          title="Drop it anywhere"
          message={Object.values(WHERE_FILES_GO).join('\n\n')}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SCRIM,
    pointerEvents: 'none',
  },
  target: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
    borderColor: colours.green,
    backgroundColor: colours.surface,
  },
}));
