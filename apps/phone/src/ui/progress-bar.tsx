import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';

interface ProgressBarProps {
  /** Shown above the bar. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction || 0) * 100);
  return (
    <View style={styles.progress}>
      <Text variant="detail">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  progress: { gap: 8 },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colours.rule },
  done: { height: '100%', backgroundColor: colours.green },
}));
