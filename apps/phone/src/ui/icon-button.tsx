import type { ColourName } from '@stockbook/domain/look/colours';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { noteSecondTap } from './second-tap';
import { RADIUS, TARGET, themedStyles } from './theme';
import { usePress } from './use-press';

interface IconButtonProps extends Required<Action> {
  colour?: ColourName;
  /** Gives it a ground of its own, to lie over a map or a photo. */
  raised?: boolean;
  /** For a button that acts again, or gives way to another, as soon as it is pressed. */
  ignoresSecondTap?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  colour,
  raised,
  ignoresSecondTap,
  disabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { press, busy } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={(event) => {
        if (!ignoresSecondTap || !noteSecondTap(event)) press();
      }}
      style={({ pressed }) => [
        styles.button,
        raised && styles.raised,
        pressed && styles.pressed,
        (disabled || busy) && styles.disabled,
      ]}
    >
      <Icon name={icon} colour={colour} size={26} />
    </Pressable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  raised: { borderWidth: 1, borderColor: colours.outline, backgroundColor: colours.surface },
  pressed: { backgroundColor: colours.sunken },
  disabled: { opacity: 0.45 },
}));
