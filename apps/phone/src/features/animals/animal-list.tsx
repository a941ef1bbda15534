import { FlashList } from '@shopify/flash-list';
import type { AnimalNow } from '@stockbook/domain/animals/herd';
import type { AnimalQuery } from '@stockbook/domain/animals/list';
import { describeLot } from '@stockbook/domain/animals/words';
import { SEARCH_LENGTH } from '@stockbook/domain/records/filter';
import { plural } from '@stockbook/domain/values/format';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useFarm } from '@/services/farm';
import { Block } from '@/ui/block';
import { type Action, Button } from '@/ui/button';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SearchField, type TextFieldProps } from '@/ui/text-field';
import { EDGE, TARGET, themedStyles } from '@/ui/theme';
import { AnimalFilters } from './animal-filters';
import { animalPath, AnimalRow } from './animal-row';
import type { Listing } from './use-animal-list';

interface Selection {
  ids: ReadonlySet<string>;
  onChange: (ids: ReadonlySet<string>) => void;
}

interface AnimalListProps extends Listing {
  /** While there is one, a tap ticks an animal. */
  selection?: Selection;
  onPick?: (now: AnimalNow) => unknown;
  action?: Action;
  search?: Partial<TextFieldProps>;
}

function tick({ ids, onChange }: Selection, animals: readonly AnimalNow[], on: boolean): void {
  const next = new Set(ids);
  for (const { animal } of animals) next[on ? 'add' : 'delete'](animal.id);
  onChange(next);
}

export function AnimalList(props: AnimalListProps): ReactElement {
  const { herd, query, setQuery, animals, selection, onPick } = props;
  const styles = useStyles();
  const { setup, format } = useFarm();
  const { search, sort, descending, ...filters } = query;
  const change = (parts: AnimalQuery): void => setQuery({ ...query, ...parts });
  const count = useMemo(
    () => describeLot(animals, setup, format, plural(animals.length, 'animal')),
    [animals, setup, format],
  );
  const allTicked = animals.every(({ animal }) => selection?.ids.has(animal.id));
  const action = selection
    ? {
        label: allTicked ? 'Tick none' : 'Tick all',
        onPress: () => tick(selection, animals, !allTicked),
      }
    : props.action;
  const widen = {
    label: 'Look among all animals',
    onPress: () => setQuery({ search, sort, descending }),
  };

  return (
    <>
      <View style={styles.tools}>
        <Block>
          <SearchField
            selectTextOnFocus
            label="Any part of a tag"
            maxLength={SEARCH_LENGTH}
            value={search}
            onChange={(text) => change({ search: text })}
            {...props.search}
          />
        </Block>
        <AnimalFilters query={query} onChange={change} />
      </View>
      <Loaded query={herd}>
        {() =>
          animals.length === 0 ? (
            <Empty
              icon="magnify"
              title="No animals match"
              action={Object.values(filters).some(Boolean) ? widen : undefined}
            />
          ) : (
            <>
              <View style={styles.count}>
                <Text variant="detail" role="status" style={styles.fill}>
                  {count}
                </Text>
                {action && <Button variant="quiet" {...action} />}
              </View>
              <FlashList
                // A new list starts at the top, and one that shrinks while it is measured throws.
                key={JSON.stringify(props.asked)}
                data={animals}
                keyExtractor={({ animal }) => animal.id}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => {
                  const ticked = selection?.ids.has(item.animal.id);
                  return (
                    <AnimalRow
                      now={item}
                      showsEid={Boolean(search)}
                      selected={ticked}
                      onPress={() =>
                        selection ? tick(selection, [item], !ticked) : onPick?.(item)
                      }
                      href={(selection ?? onPick) ? undefined : animalPath(item)}
                    />
                  );
                }}
              />
            </>
          )
        }
      </Loaded>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  tools: { gap: 8 },
  count: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: EDGE,
    paddingRight: 8,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
}));
