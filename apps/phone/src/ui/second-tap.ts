import type { GestureResponderEvent } from 'react-native';
import { TARGET } from './theme';

const DOUBLE_TAP_MS = 400;

let last = { at: -Infinity, x: 0, y: 0 };

/** Notes a tap, and says whether it is the second of a double tap. A key press has no place. */
export function noteSecondTap(event: GestureResponderEvent | undefined): boolean {
  if (!event?.nativeEvent.pageY) return false;
  const first = last;
  last = { at: event.timeStamp, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  const near = Math.hypot(last.x - first.x, last.y - first.y) < TARGET / 2;
  return near && last.at - first.at < DOUBLE_TAP_MS;
}
