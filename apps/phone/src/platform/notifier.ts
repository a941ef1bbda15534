import type { Ring } from '@stockbook/domain/alarms/rings';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import {
  type AlarmResponse,
  type Notifier,
  type Permission,
  QUICK_SNOOZE_MINUTES,
} from './notifier-types';

const CHANNEL = 'alarms';
const CATEGORY = 'alarm';
const BUTTON_TASK = 'alarm-button';
/** From here on, exact alarms are off until the user allows them. */
const ANDROID_14 = 34;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android shows its permission prompt only once there is a channel. */
async function register(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Alarms',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: false } },
    {
      identifier: 'snooze',
      buttonTitle: `Snooze ${QUICK_SNOOZE_MINUTES} minutes`,
      // On iOS a closed app never hears of a button that does not open it, and the alarm would not ring again.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    },
  ]);
}

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Only what is stale is cancelled, so an app that is killed part-way loses no alarm. */
async function replaceSchedule(rings: readonly Ring[]): Promise<void> {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // One that is due and still waiting is about to sound: the system can be minutes late.
    const wanted =
      Number(content.data?.at) <= Date.now() || rings.some(({ id }) => id === identifier);
    if (!wanted) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (rings.length === 0 || (await permission()) !== 'granted') return;
  await register();
  for (const { id, at, title, detail, farmId, alarmId } of rings) {
    // iOS refuses a time that has passed while the others were being scheduled.
    if (at <= Date.now() + 1000) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body: detail,
        data: { farmId, alarmId, at },
        sound: true,
        categoryIdentifier: CATEGORY,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

async function clear(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Reads a response, and clears it so that it is not answered again. */
function take({
  notification,
  actionIdentifier: button,
}: Notifications.NotificationResponse): AlarmResponse | undefined {
  const { identifier, content } = notification.request;
  // A background task is given the data as text.
  const { dataString = '{}' } = content as { dataString?: string };
  const { farmId, alarmId } = content.data ?? (JSON.parse(dataString) as Record<string, unknown>);
  if (typeof farmId !== 'string' || typeof alarmId !== 'string') return undefined;
  Notifications.clearLastNotificationResponse();
  // Android leaves a notification up after one of its buttons is pressed.
  void Notifications.dismissNotificationAsync(identifier);
  return { farmId, alarmId, action: button === 'done' || button === 'snooze' ? button : 'open' };
}

let lastTurn = Promise.resolve();

/** So that signing out cannot be overtaken by scheduling that was already under way. */
function inTurn(work: () => Promise<void>): Promise<void> {
  return (lastTurn = lastTurn.then(work, work));
}

export const notifier: Notifier = {
  ringsWhileClosed: true,
  permission,
  async askPermission() {
    await register();
    await Notifications.requestPermissionsAsync();
  },
  schedule: (rings) => inTurn(() => replaceSchedule(rings)),
  announce: () => undefined,
  clear: () => inTurn(clear),
  onResponse(listener) {
    const respond = (response: Notifications.NotificationResponse | null): void => {
      const taken = response && take(response);
      if (taken) listener(taken);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    respond(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  onResponseInBackground(respond) {
    if (Platform.OS !== 'android') return;
    defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
      const taken = 'actionIdentifier' in data && take(data);
      if (taken) await respond(taken);
    });
    void Notifications.registerTaskAsync(BUTTON_TASK);
  },
  openSettings: () => Linking.openSettings(),
  get openExactAlarmSetting() {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_14) return undefined;
    const data = `package:${applicationId ?? ''}`;
    return () => startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
  },
};
