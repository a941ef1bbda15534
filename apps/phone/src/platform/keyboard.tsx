import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { AboveKeyboardProps, FormScrollProps } from './keyboard-types';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export function FormScroll(props: FormScrollProps): ReactElement {
  return <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export function AboveKeyboard({ inset, children }: AboveKeyboardProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: inset }}>{children}</KeyboardStickyView>;
}

export function ClearOfKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
