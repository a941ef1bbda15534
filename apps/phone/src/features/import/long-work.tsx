import type { OnProgress } from '@stockbook/domain/values/steps';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';

class Cancelled extends Error {}

interface LongWork {
  progress: number;
  /** Gives undefined if it was cancelled. */
  run: <Result>(work: (onProgress: OnProgress) => Promise<Result>) => Promise<Result | undefined>;
  cancel: () => void;
}

/** Work that stops when it next reports progress, once it is cancelled or its screen is left. */
export function useLongWork(): LongWork {
  const [progress, setProgress] = useState(0);
  const running = useRef<AbortController>(undefined);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  const run: LongWork['run'] = async (work) => {
    cancel();
    const { signal } = (running.current = new AbortController());
    setProgress(0);
    try {
      return await work((share) => {
        if (signal.aborted) throw new Cancelled();
        setProgress(toHundredths(share));
      });
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    }
  };
  return { progress, run, cancel };
}

/** A finer share would only redraw the screen for nothing. */
export function toHundredths(share: number): number {
  return Math.round(share * 100) / 100;
}

interface WorkingProps {
  label: string;
  progress: number;
  onCancel: () => void;
}

export function Working({ label, progress, onCancel }: WorkingProps): ReactElement {
  return (
    <View style={styles.working}>
      <View style={styles.bar}>
        <ProgressBar label={label} fraction={progress} />
      </View>
      <Button ignoresSecondTap variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  working: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  bar: { flex: 1 },
});
