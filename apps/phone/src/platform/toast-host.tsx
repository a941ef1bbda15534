import type { ComponentType } from 'react';
import type { ToastRoomProps } from './toast-types';

/** The system draws a phone's toasts. */
export function ToastHost(): null {
  return null;
}

export const ToastRoom: ComponentType<ToastRoomProps> = () => null;
