import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/platform/keyboard';
import { Block } from '@/ui/block';
import { EarTag } from '@/ui/ear-tag';
import { Text } from '@/ui/text';
import { EDGE, themedStyles } from '@/ui/theme';
import { Pasture } from './pasture';

/** Keeps a field's message and the button under it above the keyboard. */
const UNDER_FIELD = 140;

/** The front of the book. The cover takes whatever height the form under it leaves. */
export function CoverPage({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= 780;
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.green, { height: top }]} />
      <FormScroll bottomOffset={UNDER_FIELD} bounces={false} contentContainerStyle={styles.grow}>
        <View style={[styles.green, styles.grow]}>
          <View style={[styles.emblem, !roomy && styles.inLine]}>
            <EarTag size={roomy ? 96 : 52} colour="tag" />
            <Text
              variant="display"
              role="heading"
              colour="onCover"
              style={roomy ? styles.name : styles.smallName}
            >
              Stock Book
            </Text>
            {roomy && (
              <Text colour="onCover" align="center">
                Every head counted, with or without signal.
              </Text>
            )}
          </View>
          <Pasture />
        </View>
        <Block style={[styles.form, { paddingBottom: bottom + 12 }]}>{children}</Block>
      </FormScroll>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.ground },
  green: { backgroundColor: colours.cover },
  grow: { flexGrow: 1 },
  emblem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: EDGE,
    paddingTop: 24,
  },
  inLine: { flexDirection: 'row', gap: 12 },
  name: { fontSize: 46, lineHeight: 56, marginTop: 8 },
  smallName: { fontSize: 34, lineHeight: 44 },
  form: { gap: 12, paddingTop: 12, backgroundColor: colours.ground },
}));
