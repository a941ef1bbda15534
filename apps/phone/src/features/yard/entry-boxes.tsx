import type { Box, Keyed } from '@stockbook/domain/yard/keys';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { FIELD_HEIGHT, RADIUS, themedStyles } from '@/ui/theme';

const BOXES = [
  { box: 'tag', label: 'Tag', icon: 'contactless-payment' },
  { box: 'weight', label: 'Weight', icon: 'scale' },
] as const;

interface EntryBoxesProps {
  keyed: Keyed;
  /** There is an animal to weigh. */
  canWeigh: boolean;
  onChoose: (box: Box) => void;
}

/** Shows what is being typed, and whether it will be a tag or a weight. */
export function EntryBoxes({ keyed, canWeigh, onChoose }: EntryBoxesProps): ReactElement {
  const styles = useStyles();
  const prompts = {
    tag: 'Scan or type a tag',
    weight: `Weight in ${useFarm().setup.farm.weightUnit}`,
  };
  return (
    <View role="radiogroup" aria-label="Typing" style={styles.boxes}>
      {BOXES.map(({ box, label, icon }) => {
        const open = keyed.box === box;
        return (
          (box === 'tag' || canWeigh) && (
            <Pressable
              key={box}
              role="radio"
              aria-label={label}
              aria-checked={open}
              onPress={() => onChoose(box)}
              style={({ pressed }) => [styles.box, open && styles.open, pressed && styles.pressed]}
            >
              {open && <Icon name={icon} />}
              <Text
                variant={open && keyed.text ? 'title' : 'label'}
                colour={open ? (keyed.text ? 'ink' : 'muted') : 'green'}
                numberOfLines={1}
                ellipsizeMode="head"
                maxFontSizeMultiplier={1.2}
                style={styles.words}
              >
                {open ? keyed.text || prompts[box] : label}
              </Text>
            </Pressable>
          )
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  boxes: { flexDirection: 'row', gap: 4 },
  box: {
    height: FIELD_HEIGHT,
    minWidth: '24%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: colours.greenSoft,
  },
  open: {
    flex: 1,
    justifyContent: 'flex-start',
    borderWidth: 3,
    borderColor: colours.green,
    backgroundColor: colours.surface,
  },
  words: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
}));
