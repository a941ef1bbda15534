import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Block } from './block';
import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { EDGE, themedStyles } from './theme';

interface SectionProps extends PropsWithChildren {
  title?: string;
  action?: ButtonProps;
  /** A line of explanation under the rows. */
  note?: string;
  /** For fields, words or a chart in place of ruled rows. */
  padded?: boolean;
}

/** A titled run of ruled rows. With no children it is the heading of a list that follows. */
export function Section({ title, action, note, padded, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <View style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action && <Button variant="quiet" {...action} />}
        </View>
      ) : null}
      {padded ? <Block>{children}</Block> : <View style={styles.rows}>{children}</View>}
      {note ? (
        <Text variant="detail" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: EDGE,
    paddingRight: 8,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  rows: { borderTopWidth: 1, borderColor: colours.rule },
  note: { paddingHorizontal: EDGE, paddingTop: 8 },
}));
