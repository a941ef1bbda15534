import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { COLUMN, themedStyles } from '@/ui/theme';
import { arrange } from './panes';
import { SideBar } from './side-bar';
import { StackPanes } from './stack-panes';
import type { StackLayout } from './stack-routes';
import { useAtDesk } from './use-at-desk';

/** What stands round the screens: the side navigation at a desk, and else a phone's column. */
export function StackFrame(layout: StackLayout): ReactElement {
  const { state, navigation } = layout;
  const styles = useStyles();
  const atDesk = useAtDesk(state);
  const { width } = useWindowDimensions();
  return (
    <View style={styles.desk}>
      {atDesk && <SideBar {...{ state, navigation }} {...arrange(state.routes, width)} />}
      <View style={[styles.book, !atDesk && styles.column]}>
        <StackPanes {...layout} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  desk: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colours.sunken,
  },
  book: { flex: 1, backgroundColor: colours.ground },
  column: { maxWidth: COLUMN.maxWidth },
}));
