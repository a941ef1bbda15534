import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, FormScroll } from '@/platform/keyboard';
import { goBack } from '@/services/navigation';
import { IconButton } from './icon-button';
import { PaneContext } from './pane';
import { Text } from './text';
import { EDGE, themedStyles } from './theme';
import { UndoBar } from './undo-bar';

/** A tab's screen has no back button, and the tab bar keeps it clear of the home bar. */
export const InTabContext = createContext(false);

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** False hides the back button, and a function takes the place of going back. */
  back?: boolean | (() => void);
  /** Icon buttons or a quiet button, at the right of the title. */
  actions?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a body that fills the screen and scrolls itself, such as a list or a map. */
  scroll?: boolean;
  /** Sets the whole body in from the edges, as a form is. */
  padded?: boolean;
  /** False for a body that places the `UndoBar` itself. */
  undoBar?: boolean;
}

function Header({ title, subtitle, back, actions }: ScreenProps): ReactElement {
  const styles = useStyles();
  const icon = process.env.EXPO_OS === 'ios' ? 'chevron-left' : 'arrow-left';
  const usual = use(PaneContext)?.exit ?? 'back';
  const exit = back === true ? usual : back && 'back';
  const leave = typeof back === 'function' ? back : goBack;
  return (
    <View style={[styles.header, exit !== 'back' && styles.headerWithoutBack]}>
      {exit === 'back' && <IconButton label="Back" icon={icon} onPress={leave} />}
      <View style={styles.fill}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {exit === 'close' && <IconButton label="Close" icon="close" onPress={leave} />}
    </View>
  );
}

export function Screen(props: ScreenProps): ReactElement {
  const { footer, scroll = true, padded = false, undoBar = true, children } = props;
  const styles = useStyles();
  const inTab = use(InTabContext);
  const insets = useSafeAreaInsets();
  const bottom = inTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Header {...props} back={props.back ?? !inTab} />
      {scroll ? (
        <FormScroll
          bottomOffset={footerHeight + 40}
          style={styles.fill}
          contentContainerStyle={[styles.content, padded && styles.padded]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      )}
      <AboveKeyboard inset={bottom}>
        {undoBar && <UndoBar />}
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
          style={footer ? [styles.footer, { paddingBottom: bottom + 12 }] : { height: bottom }}
        >
          {footer}
        </View>
      </AboveKeyboard>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 8,
  },
  headerWithoutBack: { paddingLeft: EDGE },
  content: { flexGrow: 1, gap: 16, paddingTop: 4, paddingBottom: 24 },
  padded: { paddingHorizontal: EDGE },
  footer: {
    gap: 8,
    paddingHorizontal: EDGE,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
}));
