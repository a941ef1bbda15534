import type { PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface FormScrollProps extends ScrollViewProps {
  /** The room to keep between the focused field and the keyboard. */
  bottomOffset: number;
}

export interface AboveKeyboardProps extends PropsWithChildren {
  /** The part of the bottom edge that the keyboard may cover. */
  inset: number;
}
