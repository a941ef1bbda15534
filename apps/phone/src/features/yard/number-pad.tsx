import { asTyped } from '@stockbook/domain/values/typed-number';
import { BACKSPACE } from '@stockbook/domain/yard/keys';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useFormat } from '@/services/device';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { boxed, TARGET, themedStyles } from '@/ui/theme';

const GAP = 4;
const TALLEST_KEY = 64;

interface KeyProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function Key({ label, onPress, style, children }: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.key, style, pressed && styles.pressed]}
    >
      {children ?? (
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface NumberPadProps {
  /** With nothing typed, the large key passes over the weight. */
  skips: boolean;
  onKey: (key: string) => void;
  onEnter: () => void;
  onFind: () => void;
}

/** The app's own, since a phone hides its keyboard while a reader is connected. */
export const NumberPad = memo(function NumberPad({
  skips,
  onKey,
  onEnter,
  onFind,
}: NumberPadProps): ReactElement {
  const styles = useStyles();
  const keyHeight = Math.min(TALLEST_KEY, Math.max(TARGET, useWindowDimensions().height / 14));
  const point = asTyped('.', useFormat());
  const enter = skips ? 'Skip' : 'Enter';
  const digit = (key: string): ReactElement => (
    <Key key={key} label={key} onPress={() => onKey(key)} />
  );
  return (
    <View
      role="group"
      aria-label="Number pad"
      style={[styles.pad, { height: 4 * keyHeight + 3 * GAP }]}
    >
      <View style={styles.digits}>
        {['123', '456', '789'].map((row) => (
          <View key={row} style={styles.row}>
            {Array.from(row, digit)}
          </View>
        ))}
        <View style={styles.row}>
          <Key label="Find an animal, or type letters" onPress={onFind} style={styles.quiet}>
            <Text variant="label" colour="green" maxFontSizeMultiplier={1.2}>
              A–Z
            </Text>
          </Key>
          {['0', point].map(digit)}
        </View>
      </View>
      <View style={styles.side}>
        <Key
          label="Rub out"
          onPress={() => onKey(BACKSPACE)}
          style={[styles.quiet, { maxHeight: keyHeight }]}
        >
          <Icon name="backspace-outline" size={28} />
        </Key>
        <Key label={enter} onPress={onEnter} style={styles.enter}>
          <Text variant="label" colour="onGreen" maxFontSizeMultiplier={1.2}>
            {enter}
          </Text>
        </Key>
      </View>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  pad: { flexDirection: 'row', gap: GAP },
  digits: { flex: 3, gap: GAP },
  side: { flex: 1, gap: GAP },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    ...boxed(colours, colours.outline),
    userSelect: 'none',
  },
  quiet: { borderColor: colours.greenSoft, backgroundColor: colours.greenSoft },
  enter: { borderColor: colours.green, backgroundColor: colours.green },
  pressed: { opacity: 0.5 },
}));
