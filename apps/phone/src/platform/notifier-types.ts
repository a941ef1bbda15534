import type { AlarmAddress, Ring } from '@stockbook/domain/alarms/rings';

/** Once `blocked`, only the system's own settings can allow notifications. */
export type Permission = 'granted' | 'askable' | 'blocked';

/** A tap on a notification, or on one of its buttons. */
export interface AlarmResponse extends AlarmAddress {
  action: 'open' | 'done' | 'snooze';
}

export const QUICK_SNOOZE_MINUTES = 10;

export interface Notifier {
  /** A phone's system sounds alarms by itself. A browser needs the app to be open. */
  ringsWhileClosed: boolean;
  permission: () => Promise<Permission>;
  askPermission: () => Promise<void>;
  /** Replaces everything that was scheduled. */
  schedule: (rings: readonly Ring[]) => Promise<void>;
  /** Called as a ring falls due with the app open. */
  announce: (ring: Ring) => void;
  /** Takes away all that is scheduled or showing. */
  clear: () => Promise<void>;
  /** The listener also hears of the tap that started the app. */
  onResponse: (listener: (response: AlarmResponse) => void) => () => void;
  /** Call it at start-up: Android may start the app with no screen to answer a button. */
  onResponseInBackground?: (respond: (response: AlarmResponse) => Promise<void>) => void;
  openSettings?: () => Promise<void>;
  /** Where the system delays alarms until the user allows exact ones. Resolves on their return. */
  openExactAlarmSetting?: () => Promise<unknown>;
}
