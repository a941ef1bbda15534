import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';
import { useDraftKinds } from './form/use-draft';

const EVERYDAY: RecordKind[] = ['birth', 'death', 'transfer', 'weighing', 'purchase', 'sale'];
const RARER = RECORD_KINDS.filter((kind) => !EVERYDAY.includes(kind));

const DRAFT = <Badge label="Draft" status="attention" />;

function start(kind: RecordKind): void {
  router.navigate({ pathname: '/records/new', params: { kind } });
}

function KindTile({ kind, hasDraft }: { kind: RecordKind; hasDraft: boolean }): ReactElement {
  const styles = useStyles();
  const minWidth = 120 * useWindowDimensions().fontScale;
  const { label } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={hasDraft ? `${label}, draft` : label}
      onPress={() => start(kind)}
      style={({ pressed }) => [styles.tile, { minWidth }, pressed && styles.pressed]}
    >
      <View style={styles.top}>
        <Icon name={KINDS[kind].icon} size={36} />
        {hasDraft && DRAFT}
      </View>
      <Text variant="heading" colour="green">
        {label}
      </Text>
    </Pressable>
  );
}

export function RecordTab(): ReactElement {
  const styles = useStyles();
  const drafts = useDraftKinds();
  return (
    <Screen title="What happened?" subtitle={useFarm().setup.farm.name}>
      <View style={styles.tiles}>
        {EVERYDAY.map((kind) => (
          <KindTile key={kind} kind={kind} hasDraft={drafts.includes(kind)} />
        ))}
      </View>
      <Section>
        <ListItem
          icon="gate-arrow-right"
          title="Move a whole paddock"
          detail="Every mob in it, in one go"
          onPress={() => router.navigate('/records/move-all')}
        />
        <ListItem
          icon="needle"
          title="Treatment"
          detail="A drench, a dip or an injection"
          onPress={() => router.navigate('/health/new?then=home')}
        />
        {RARER.map((kind) => (
          <ListItem
            key={kind}
            icon={KINDS[kind].icon}
            title={KINDS[kind].label}
            detail={KINDS[kind].hint}
            trailing={drafts.includes(kind) && DRAFT}
            onPress={() => start(kind)}
          />
        ))}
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
