import { saveAlarm } from '@stockbook/device/alarms/alarms';
import type { Device } from '@stockbook/device/device';
import { listRecords } from '@stockbook/device/records/list-records';
import { addDays, endOfMonth } from '@stockbook/domain/values/day';
import type { DemoFarm } from './demo-setup';

export async function setDemoAlarms(device: Device, { farmId }: DemoFarm): Promise<void> {
  const today = device.today();
  const {
    records: [lastSale],
  } = await listRecords(device, farmId, { kind: 'sale' }, { size: 1 });
  for (const [title, dueOn, dueTime, repeat, linkedId] of [
    ['Chase the docket for the last sale', addDays(today, -1), '16:00', 'none', lastSale?.id],
    ['Check the troughs', addDays(today, 1), '06:30', 'weekly'],
    ['Book the shearers', addDays(today, 9), '19:00', 'none'],
    ['Dip the diesel tank', endOfMonth(addDays(today, 1)), '17:00', 'monthly'],
  ] as const) {
    await saveAlarm(device, farmId, { title, dueOn, dueTime, repeat, linkedId });
  }
}
