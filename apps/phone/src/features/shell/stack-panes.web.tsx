import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDeskKeys, usePaneFocus } from '@/platform/browser/desk-keys';
import { type Pane, PaneContext } from '@/ui/pane';
import { Empty } from '@/ui/states';
import { themedStyles } from '@/ui/theme';
import { arrange, LISTS } from './panes';
import { isSidePage, openOver, pathOf, type StackLayout } from './stack-routes';
import { useAtDesk } from './use-at-desk';
import { useListBeneath } from './use-list-beneath';

type Route = StackLayout['state']['routes'][number];

function exitOf(route: Route, at: number, listAt: number): Pane['exit'] {
  if (listAt >= 0 && at === listAt + 1) return 'close';
  const plain = Object.keys(route.params ?? {}).length === 0;
  return at <= 1 && plain && isSidePage(pathOf(route)) ? 'none' : 'back';
}

type StackPaneProps = Pick<StackLayout, 'state' | 'navigation'> & { route: Route; at: number };

function StackPane(props: PropsWithChildren<StackPaneProps>): ReactElement {
  const { state, navigation, route, at, children } = props;
  const styles = useStyles();
  const atDesk = useAtDesk(state);
  const window = useWindowDimensions();
  const top = at === state.index;
  // A covered screen keeps the place that it had on top, so that it is not laid out again.
  const { listAt, listWidth, pageWidth } = arrange(state.routes.slice(0, at + 1), window.width);
  const isList = listAt === at;
  const inView = atDesk && arrange(state.routes, window.width).listAt === at;
  const width = isList ? listWidth : pageWidth;
  const exit = exitOf(route, at, listAt);
  const next = state.routes[at + 1];
  const path = inView && next ? pathOf(next) : undefined;
  const pane = useMemo((): Pane | undefined => {
    const open = (href: string): void => openOver(navigation, at + 1, href);
    return atDesk ? { width, exit, beside: inView ? { path, open } : undefined } : undefined;
  }, [atDesk, width, exit, inView, path, navigation, at]);
  const hidden = !top && !inView;
  return (
    <View
      ref={usePaneFocus(atDesk && top)}
      tabIndex={-1}
      aria-hidden={hidden}
      style={[
        styles.area,
        atDesk && (isList ? { width } : [styles.desk, { left: listWidth }]),
        atDesk && listAt < 0 && styles.centred,
        hidden && { display: 'none' },
      ]}
    >
      <View style={[styles.page, atDesk && [styles.ruled, { width }]]}>
        <PaneContext value={pane}>{children}</PaneContext>
      </View>
    </View>
  );
}

/** The stack's screens. Each stays mounted as the window is resized, and so keeps what was typed. */
export function StackPanes({ state, navigation, descriptors }: StackLayout): ReactElement {
  const styles = useStyles();
  const atDesk = useAtDesk(state);
  const { listAt, listWidth } = arrange(state.routes, useWindowDimensions().width);
  const prompt = atDesk && LISTS[state.routes[state.index]?.name ?? ''];
  const besideList = atDesk && listAt >= 0 && listAt < state.index;
  useDeskKeys(besideList ? () => navigation.goBack() : undefined);
  useListBeneath(state, atDesk);
  return (
    <View role="main" style={styles.fill}>
      {prompt ? (
        <View style={[styles.area, { left: listWidth }]}>
          <Empty icon="book-open-blank-variant-outline" title={prompt} />
        </View>
      ) : null}
      {state.routes.map((route, at) => (
        <StackPane key={route.key} {...{ state, navigation, route, at }}>
          {descriptors[route.key]?.render()}
        </StackPane>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1, backgroundColor: colours.ground },
  area: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  desk: { backgroundColor: colours.sunken },
  centred: { alignItems: 'center' },
  page: { flex: 1, backgroundColor: colours.ground },
  ruled: { borderRightWidth: 1, borderColor: colours.rule },
}));
