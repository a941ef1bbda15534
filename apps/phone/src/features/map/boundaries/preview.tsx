import { FlashList } from '@shopify/flash-list';
import { saveBoundaries } from '@stockbook/device/map/boundaries';
import { areaUnitOf, describeArea } from '@stockbook/domain/map/area';
import { sumOf } from '@stockbook/domain/values/decimal';
import { type Format, plural } from '@stockbook/domain/values/format';
import { fencedLocations, type Match, matchPaddocks } from '@stockbook/files/boundaries/match';
import type { BoundaryFile } from '@stockbook/files/boundaries/read';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { MatchRow, TargetPicker } from './match-row';
import { OutlineMap } from './outline-map';

function describePlan(
  { matched, created, outer, strays }: Record<'matched' | 'created' | 'outer' | 'strays', number>,
  format: Format,
): string {
  const sentences = [
    matched > 0 && `${format.count(matched)} matched to your locations.`,
    created > 0 && `${format.counted(created, 'new location')} will be added.`,
    outer > 0 &&
      `${format.count(outer)} outer ${plural(outer, 'boundary', 'boundaries')} left out, so that no land counts twice.`,
    strays > 0 &&
      `${format.count(strays)} ${plural(strays, 'point or line', 'points and lines')} left out.`,
    'Tap a paddock to change its match.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function Preview({
  name,
  paddocks,
  strays,
  onBack,
}: BoundaryFile & { name: string; onBack: () => void }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const [matches, setMatches] = useState(() => matchPaddocks(paddocks, setup.locations));
  const [editing, setEditing] = useState<Match>();
  const fenced = useMemo(
    () => fencedLocations(matches, setup.locations),
    [matches, setup.locations],
  );
  const created = fenced.filter(({ id }) => !id).length;
  const outer = matches.filter(({ surrounds }) => surrounds).length;
  const howMany = device.format.counted(fenced.length, 'paddock');
  const squareMetres = sumOf(matches, ({ paddock, target }) =>
    target ? paddock.areaSquareMetres : 0,
  );
  const saving = useMutation({
    mutationFn: () => saveBoundaries(device, farmId, fenced),
    onSuccess: () => {
      toast(`${howMany} imported`);
      router.dismissTo('/map');
    },
  });

  return (
    <Screen
      title="Check the paddocks"
      subtitle={name}
      back={onBack}
      scroll={false}
      footer={
        <>
          {saving.error && <Banner status="error" message={errorMessage(saving.error)} />}
          <Button
            label={`Import ${howMany}`}
            disabled={fenced.length === 0}
            onPress={() => saving.mutateAsync().catch(() => undefined)}
          />
        </>
      }
    >
      <FlashList
        data={matches}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <MatchRow match={item} onPress={() => setEditing(item)} />}
        ListHeaderComponent={
          <>
            <OutlineMap outlines={fenced} />
            <Block style={styles.summary}>
              <Text variant="heading">
                {howMany} · {describeArea(squareMetres, areaUnitOf(setup.farm), device.format)}
              </Text>
              <Text variant="detail">
                {describePlan(
                  { matched: fenced.length - created, created, outer, strays },
                  device.format,
                )}
              </Text>
            </Block>
            <Section />
          </>
        }
      />
      {editing && (
        <TargetPicker
          {...{ matches, editing }}
          onClose={() => setEditing(undefined)}
          onChange={(target) =>
            setMatches(
              matches.map((each) => (each === editing ? { paddock: each.paddock, target } : each)),
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: 4, paddingVertical: 12 } });
