import { type Device, farmSetup } from '@stockbook/device/device';
import { ledgerSource, stockAsAt } from '@stockbook/device/ledger/source';
import type { DayRange } from '@stockbook/domain/values/day';
import { LISTS } from './lists';

export async function farmFigures(
  device: Device,
  farmId: string,
  range: DayRange,
): Promise<Record<string, object[]>> {
  const setup = await farmSetup(device, farmId);
  const stock = await stockAsAt(device, farmId, range.to);
  const farm = { device, setup, source: ledgerSource(device, farmId), range, stock };
  const figures: Record<string, object[]> = {};
  for (const [name, list] of Object.entries(LISTS)) figures[name] = await list(farm);
  return figures;
}
