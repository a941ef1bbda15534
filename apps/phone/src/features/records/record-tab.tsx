import type { RecordKind } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { useFeatures } from '@/services/features';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';
import { useUnfinished } from './form/use-unfinished';
import { EVERYDAY, formFor, type Job, JOBS } from './jobs';

const FORMS = [...EVERYDAY, ...JOBS.flatMap(({ form }) => form ?? [])];
const UNFINISHED = <Badge label="Unfinished" status="attention" />;

function KindTile({
  kind,
  isUnfinished,
}: {
  kind: RecordKind;
  isUnfinished: boolean;
}): ReactElement {
  const styles = useStyles();
  const minWidth = 120 * useWindowDimensions().fontScale;
  const { label } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={isUnfinished ? `${label}, unfinished` : label}
      onPress={() => router.navigate(formFor(kind))}
      style={({ pressed }) => [styles.tile, { minWidth }, pressed && styles.pressed]}
    >
      <View style={styles.top}>
        <Icon name={KINDS[kind].icon} size={36} />
        {isUnfinished && UNFINISHED}
      </View>
      <Text variant="heading" colour="green">
        {label}
      </Text>
    </Pressable>
  );
}

export function RecordTab(): ReactElement {
  const styles = useStyles();
  const unfinished = useUnfinished(FORMS);
  const uses = useFeatures();
  const [showAll, setShowAll] = useState(false);
  const isUnfinished = ({ form = '' }: Job): boolean => unfinished.includes(form);
  const unused = JOBS.filter((job) => job.feature && !uses(job.feature) && !isUnfinished(job));
  const folded = !showAll && unused.length > 1;
  const listed = [...JOBS.filter((job) => !unused.includes(job)), ...(folded ? [] : unused)];
  return (
    <Screen title="What happened?" subtitle={useFarm().setup.farm.name}>
      <View style={styles.tiles}>
        {EVERYDAY.map((kind) => (
          <KindTile key={kind} kind={kind} isUnfinished={unfinished.includes(kind)} />
        ))}
      </View>
      <Section>
        {listed.map((job) => (
          <ListItem
            key={job.label}
            icon={job.icon}
            title={job.label}
            detail={job.hint}
            trailing={isUnfinished(job) && UNFINISHED}
            onPress={() => router.navigate(job.href)}
          />
        ))}
        {folded && (
          <ListItem
            icon="dots-horizontal"
            title="Something else"
            detail={unused.map(({ label }) => label).join(', ')}
            onPress={() => setShowAll(true)}
          />
        )}
      </Section>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: EDGE },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 8,
    padding: EDGE,
    borderRadius: RADIUS,
    backgroundColor: colours.greenSoft,
  },
  pressed: { opacity: 0.7 },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
}));
