// A browser shrinks the page for its keyboard, as index.html asks it to.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { AboveKeyboardProps, FormScrollProps } from './keyboard-types';

export { Fragment as KeyboardProvider } from 'react';
export { View as ClearOfKeyboard } from 'react-native';

export function FormScroll(props: FormScrollProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export function AboveKeyboard({ children }: AboveKeyboardProps): ReactNode {
  return children;
}
