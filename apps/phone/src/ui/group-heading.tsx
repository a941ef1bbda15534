import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { EDGE, themedStyles } from './theme';

interface GroupHeadingProps {
  title: string;
  /** The group's subtotal, in words. */
  summary?: string;
}

/** A band over a run of ruled rows, such as one species. */
export function GroupHeading({ title, summary }: GroupHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="heading" aria-level={3} style={styles.band}>
      <Text variant="label" colour="green" style={styles.title}>
        {title}
      </Text>
      {summary ? (
        <Text variant="detail" colour="green">
          {summary}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
    paddingHorizontal: EDGE,
    paddingVertical: 8,
    backgroundColor: colours.greenSoft,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
