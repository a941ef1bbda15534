import type { Balance } from '@stockbook/domain/ledger/balance';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Day } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import { type Device, farmSetup, readFarm } from '../device';
import { readBalances } from '../ledger/holdings';

/** What a file is read against. */
export async function readFarmNow(
  device: Device,
  farmId: string,
): Promise<{ setup: Setup; balances: Balance[]; today: Day; format: Format }> {
  return {
    setup: await farmSetup(device, farmId),
    balances: await readFarm(device, farmId, readBalances),
    today: device.today(),
    format: device.format,
  };
}
