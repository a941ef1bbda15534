import type { Format } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/ui/field';
import { Text } from '@/ui/text';
import { EDGE, ruledLine, themedStyles } from '@/ui/theme';
import type { SheetValues } from './sheet-screen';

/** Each entry that is filled in, as a figure. */
export function readInOrder(
  entries: SheetValues['entries'],
  decimals: number,
  format: Format,
): [key: string, figure: number][] {
  return Object.entries(entries)
    .filter(([, text]) => text?.trim())
    .map(([key, text = '']) => [
      key,
      readTyped(text, decimals, format) ?? refuse(key, 'That cannot be read as a number.'),
    ]);
}

interface SheetLineProps extends PropsWithChildren {
  title: string;
  detail: string;
  /** Draws the eye to the detail. */
  amiss?: boolean;
  /** It takes the line's whole width, since a refusal can name another record. */
  error?: string;
}

/** A ruled line with its input at the right. */
export function SheetLine({ title, detail, amiss, error, children }: SheetLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="detail" colour={amiss ? 'amber' : undefined}>
          {detail}
        </Text>
      </View>
      <View style={styles.input}>{children}</View>
      <FieldError error={error} style={styles.error} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: EDGE,
    paddingVertical: 8,
    ...ruledLine(colours),
  },
  words: { flexGrow: 3, flexShrink: 1, flexBasis: 104 },
  input: { flexGrow: 1, flexBasis: 172 },
  error: { width: '100%' },
}));
