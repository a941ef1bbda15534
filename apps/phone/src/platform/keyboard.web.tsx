// A browser shrinks the page for its keyboard, as index.html asks it to.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { AboveKeyboardProps, FormScrollProps } from './keyboard-types';

export { Fragment as KeyboardProvider } from 'react';
export { View as ClearOfKeyboard } from 'react-native';

/** The page also shrinks when the footer grows to show what is being typed. */
function keepFieldInView(): void {
  document.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
}

export function FormScroll(props: FormScrollProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" onLayout={keepFieldInView} {...props} />;
}

export function AboveKeyboard({ children }: AboveKeyboardProps): ReactNode {
  return children;
}
