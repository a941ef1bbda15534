import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClearOfKeyboard } from '@/platform/keyboard';
import { IconButton } from './icon-button';
import { Text } from './text';
import { COLUMN, EDGE, SCRIM, themedStyles, useIsWide } from './theme';
import { ToastRoom } from './toast';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** A sheet may instead be mounted only while it is open. */
  visible?: boolean;
  onClose: () => void;
  footer?: ReactNode;
  /** False for a body that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  /** Keeps the full height, so that it does not jump about as a search narrows its list. */
  tall?: boolean;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { title, visible = true, onClose, footer, scroll = true, padded, tall, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={process.env.EXPO_OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ClearOfKeyboard
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + 32 }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            wide && styles.dialog,
            { paddingBottom: insets.bottom + 12 },
          ]}
        >
          <ToastRoom layer="modal" />
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={padded && styles.padded}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </ClearOfKeyboard>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    // In the dark, the scrim alone does not show where the sheet begins.
    borderTopWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.ground,
  },
  centred: { justifyContent: 'center', paddingBottom: 32 },
  dialog: { maxWidth: 560, maxHeight: 800, borderWidth: 1, borderRadius: 16 },
  tall: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: EDGE },
  title: { flex: 1 },
  padded: { gap: 16, paddingHorizontal: EDGE, paddingBottom: 4 },
  footer: { gap: 8, paddingHorizontal: EDGE, paddingTop: 12 },
}));
