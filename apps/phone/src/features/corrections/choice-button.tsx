import type { Choice } from '@stockbook/domain/corrections/question';
import type { ColourName } from '@stockbook/domain/look/colours';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { noteSecondTap } from '@/ui/second-tap';
import { Text } from '@/ui/text';
import { EDGE, MAIN_TARGET, RADIUS, themedStyles } from '@/ui/theme';

const COLOURS = {
  likely: ['onGreen', 'onGreen'],
  plain: ['green', 'muted'],
  risky: ['amber', 'ink'],
  blocked: ['muted', 'muted'],
} as const satisfies Record<string, [label: ColourName, detail: ColourName]>;

function lookOf({ blocked, risky, likely }: Choice): keyof typeof COLOURS {
  if (blocked) return 'blocked';
  if (risky) return 'risky';
  return likely ? 'likely' : 'plain';
}

/** An answer, with what follows from it on a second line. */
export function ChoiceButton({
  choice,
  onPress,
}: {
  choice: Choice;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const look = lookOf(choice);
  const [labelColour, detailColour] = COLOURS[look];
  const detail = choice.blocked ?? choice.detail;
  return (
    <Pressable
      role="button"
      aria-label={choice.label}
      accessibilityHint={detail}
      disabled={look === 'blocked'}
      // It appears under the thumb that tapped Save, or the last answer.
      onPress={(event) => {
        if (!noteSecondTap(event)) onPress();
      }}
      style={({ pressed }) => [styles.choice, styles[look], pressed && styles.pressed]}
    >
      <Text variant="label" colour={labelColour}>
        {choice.label}
      </Text>
      {detail ? (
        <Text variant="detail" colour={detailColour}>
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    minHeight: MAIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: EDGE,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  likely: { borderColor: colours.green, backgroundColor: colours.green },
  plain: { borderColor: colours.green, backgroundColor: colours.surface },
  risky: { borderColor: colours.amber, backgroundColor: colours.amberSoft },
  blocked: { borderColor: colours.rule, backgroundColor: colours.sunken },
  pressed: { opacity: 0.7 },
}));
