import { toast as showToast } from 'burnt';
import { Alert } from 'react-native';
import { errorMessage } from './error-message';

/** A few words that something is done. Android shows a title alone, so that is all there is. */
export function toast(title: string): void {
  void showToast({ title, preset: 'done', haptic: 'success', duration: 3 });
}

/** An iPhone's toast is one line, and cuts off the rest. */
const MOST_TOAST_LETTERS = 36;

export function toastError(error: unknown): void {
  const message = errorMessage(error);
  if (process.env.EXPO_OS === 'web' || message.length <= MOST_TOAST_LETTERS) {
    void showToast({ title: message, preset: 'error', haptic: 'error' });
  } else {
    Alert.alert('That did not work', message, [{ text: 'OK' }]);
  }
}
