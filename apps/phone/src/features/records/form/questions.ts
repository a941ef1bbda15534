import { type Device, farmSetup, readFarm } from '@stockbook/device/device';
import { type CountOrder, findSameDayCount } from '@stockbook/device/records/day-order';
import type { RecordInput } from '@stockbook/domain/model/record';
import { recordTitle } from '@stockbook/domain/records/describe';
import { ask } from '@/ui/confirm';

export const COUNT_ORDERS = [
  { label: 'Before the count', value: 'before' },
  { label: 'After the count', value: 'after' },
] as const;

/** Asks which came first, if the stock was counted that day. Undefined when the user backs out. */
export async function askCountOrder(
  device: Device,
  farmId: string,
  inputs: readonly RecordInput[],
): Promise<{ countOrder?: CountOrder } | undefined> {
  const counts = await Promise.all(
    inputs.map((input) => readFarm(device, farmId, (farm) => findSameDayCount(farm, input))),
  );
  const count = counts.find(Boolean);
  if (!count) return {};

  const setup = await farmSetup(device, farmId);
  const where = count.locationId ? ` at ${setup.locationName(count.locationId)}` : '';
  const countOrder = await ask<CountOrder>({
    title: 'Before or after the count?',
    message: `${recordTitle(count, setup, device.format)}${where} on the same day. If this happened first, that count already allows for it.`,
    choices: COUNT_ORDERS,
  });
  return countOrder && { countOrder };
}
