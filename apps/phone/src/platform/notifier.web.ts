import type { AlarmResponse, Notifier } from './notifier-types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

/** Safari on an iPhone has no notifications at all. */
const available = 'Notification' in globalThis;
const listeners = new Set<(response: AlarmResponse) => void>();
const showing = new Map<string, Notification>();

export const notifier: Notifier = {
  ringsWhileClosed: false,
  permission: () => Promise.resolve(available ? PERMISSIONS[Notification.permission] : 'blocked'),
  async askPermission() {
    if (available) await Notification.requestPermission();
  },
  schedule: () => Promise.resolve(),
  announce({ id, title, detail, farmId, alarmId }) {
    if (!available || Notification.permission !== 'granted') return;
    let notification: Notification;
    try {
      notification = new Notification(title, { body: detail, tag: id, requireInteraction: true });
    } catch {
      // Chrome on Android refuses a page's own notifications. The alarm rings inside the app anyway.
      return;
    }
    showing.get(alarmId)?.close();
    showing.set(alarmId, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener({ farmId, alarmId, action: 'open' });
    };
  },
  clear() {
    for (const notification of showing.values()) notification.close();
    showing.clear();
    return Promise.resolve();
  },
  onResponse(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
