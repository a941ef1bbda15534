import { AlarmClock } from '@stockbook/device/alarms/alarm-clock';
import { markAlarmDone, snoozeAlarm } from '@stockbook/device/alarms/alarms';
import type { Device } from '@stockbook/device/device';
import { notifier } from '@/platform/notifier';
import { type AlarmResponse, QUICK_SNOOZE_MINUTES } from '@/platform/notifier-types';
import { holdAccount } from '@/services/open-account';
import type { Services } from '@/services/services';

/** Does what Done or Snooze asks, and says what it did. */
export async function pressButton(
  device: Device,
  { farmId, alarmId, action }: AlarmResponse,
): Promise<string> {
  if (action === 'done') {
    await markAlarmDone(device, farmId, alarmId, { onlyIfDue: true });
    return 'Alarm done';
  }
  await snoozeAlarm(device, farmId, alarmId, QUICK_SNOOZE_MINUTES);
  return `Snoozed for ${QUICK_SNOOZE_MINUTES} minutes`;
}

/** With no screen there is no clock running, so this also schedules the next rings. */
export async function pressButtonInBackground(
  services: Services,
  response: AlarmResponse,
): Promise<void> {
  const accountId = (await services.session).stored.current()?.accountId;
  if (!accountId || response.action === 'open') return;
  const { account, release } = holdAccount(services, accountId);
  try {
    const { device } = await account;
    await pressButton(device, response);
    const clock = new AlarmClock(device, { schedule: notifier.schedule, ring: () => undefined });
    await clock.topUp();
    clock.stop();
  } finally {
    await release();
  }
}
