import { Alert, type AlertButton } from 'react-native';
import type { Question } from './dialog-types';

/** Resolves to undefined when the user backs out. */
export function ask<const Value>(question: Question<Value>): Promise<Value | undefined> {
  const { title, message, choices, cancel = 'Cancel' } = question;
  return new Promise((resolve) => {
    const backOut = (): void => resolve(undefined);
    const buttons = choices.map(({ label, value, destructive }): AlertButton => ({
      text: label,
      style: destructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, [{ text: cancel, style: 'cancel', onPress: backOut }, ...buttons], {
      cancelable: true,
      onDismiss: backOut,
    });
  });
}

/** The system draws a phone's dialogs. */
export function DialogHost(): null {
  return null;
}
