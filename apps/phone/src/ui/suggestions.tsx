import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from './chips';
import { EDGE, TARGET } from './theme';

const MOST_OFFERED = 10;

interface SuggestionsProps extends PropsWithChildren {
  /** Undefined keeps room for them while they are read. */
  offered: readonly string[] | undefined;
  chosen?: string;
  /** A second tap on the chosen one gives ''. */
  onChoose: (words: string) => void;
}

/** A field, with a line of words under it that save typing and keep to one spelling. */
export function Suggestions({
  offered,
  chosen,
  onChoose,
  children,
}: SuggestionsProps): ReactElement {
  return (
    <View style={styles.field}>
      {children}
      {offered?.length !== 0 && (
        <View style={styles.line}>
          <ChipRow scroll>
            {[...new Set(offered)].slice(0, MOST_OFFERED).map((words) => (
              <Chip
                key={words}
                label={words}
                selected={words === chosen}
                onPress={() => onChoose(words === chosen ? '' : words)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  line: { minHeight: TARGET, marginHorizontal: -EDGE },
});
