import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { boxed, EDGE, MAIN_TARGET, RADIUS, themedStyles, useIsWide } from '@/ui/theme';
import type { Job } from './jobs';

interface JobButtonProps {
  job: Job;
  isUnfinished: boolean;
  /** An everyday kind, which is larger and green. */
  tile?: boolean;
  /** Says what the job is for. */
  explained?: boolean;
}

function JobButton({ job, isUnfinished, tile, explained }: JobButtonProps): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const minWidth = (tile ? 88 : 132) * useWindowDimensions().fontScale;
  const { label, hint, icon, href } = job;
  return (
    <Pressable
      role="button"
      aria-label={isUnfinished ? `${label}, unfinished` : label}
      accessibilityHint={hint}
      onPress={() => router.navigate(href)}
      style={({ pressed }) => [
        tile ? styles.tile : styles.button,
        wide && (tile ? styles.sixth : styles.quarter),
        explained && styles.fromTop,
        { minWidth },
        pressed && styles.pressed,
      ]}
    >
      <View style={tile ? styles.stacked : styles.along}>
        <Icon name={icon} size={tile ? 36 : 24} />
        <Text variant="label" colour={tile ? 'green' : 'ink'} style={styles.label}>
          {label}
        </Text>
      </View>
      {explained && <Text variant="detail">{hint}</Text>}
      {isUnfinished && (
        <View>
          <Badge label="Unfinished" status="attention" />
        </View>
      )}
    </Pressable>
  );
}

interface JobGridProps extends Pick<JobButtonProps, 'tile' | 'explained'> {
  jobs: readonly Job[];
  isUnfinished: (job: Job) => boolean;
}

export function JobGrid({ jobs, isUnfinished, ...look }: JobGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {jobs.map((job) => (
        <JobButton key={job.label} job={job} isUnfinished={isUnfinished(job)} {...look} />
      ))}
      {jobs.length % 2 === 1 && <View style={[styles.button, styles.gap]} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: EDGE },
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: 8,
    paddingVertical: EDGE,
    borderRadius: RADIUS,
    backgroundColor: colours.greenSoft,
  },
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MAIN_TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    ...boxed(colours, colours.rule),
  },
  fromTop: { justifyContent: 'flex-start' },
  // Keeps a last, lone button to its column.
  gap: { opacity: 0, minHeight: 0 },
  sixth: { flexBasis: '14%', paddingVertical: 24 },
  quarter: { flexBasis: '22%', maxWidth: '24.5%' },
  pressed: { opacity: 0.7 },
  stacked: { alignItems: 'center', gap: 8 },
  along: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1, lineHeight: 22 },
}));
