import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColourName } from '@stockbook/domain/look/colours';
import type { ComponentProps, ReactElement } from 'react';
import { useColours } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  colour?: ColourName;
  size?: number;
}

/** Screen readers skip it, so whatever it means must also be in words. */
export function Icon({ name, colour = 'green', size = 24 }: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColours()[colour]} />
  );
}
