import { Platform } from 'react-native';

/* Stands for expo-notifications and the system behind it, with the rules that its docs give. */

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const PLAIN_TAP = 'expo.modules.notifications.actions.DEFAULT';

const listeners = new Set();
const newPhone = () => ({
  /** What the user will say to the prompt. */
  allows: true,
  prompts: 0,
  channels: new Set(),
  scheduled: new Map(),
  leftInTray: new Set(),
  lastResponse: null,
});

export const system = {
  ...newPhone(),
  reset: () => Object.assign(system, newPhone()),
  pending: () => [...system.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date),
  /** Delivers a notification and taps it, or one of its buttons, with the app open or closed. */
  tap(request, actionIdentifier = PLAIN_TAP) {
    if (Platform.OS === 'android' && actionIdentifier !== PLAIN_TAP)
      system.leftInTray.add(request.identifier);
    system.scheduled.delete(request.identifier);
    const response = (system.lastResponse = { actionIdentifier, notification: { request } });
    for (const listener of listeners) listener(response);
  },
};

export const getPermissionsAsync = async () => ({
  granted: system.prompts > 0 && system.allows,
  canAskAgain: system.prompts === 0,
});

export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || system.channels.size > 0) system.prompts += 1;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { type, date, channelId } = request.trigger;
  if (type !== 'date' || date <= Date.now()) throw new Error('The trigger must be a date to come.');
  if (Platform.OS === 'android' && !system.channels.has(channelId))
    throw new Error('No such channel.');
  if (system.scheduled.size < 64) system.scheduled.set(request.identifier, request);
}

export const setNotificationHandler = () => undefined;
export const registerTaskAsync = async () => null;
export const setNotificationCategoryAsync = async (_, buttons) => (system.buttons = buttons);
export const setNotificationChannelAsync = async (id) => system.channels.add(id);
export const getAllScheduledNotificationsAsync = async () => system.pending();
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const dismissNotificationAsync = async (id) => system.leftInTray.delete(id);
export const dismissAllNotificationsAsync = async () => undefined;
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
