import { type MapPlace, mapPlaces } from '@stockbook/domain/map/places';
import { type Device, farmSetup, readFarm } from '../device';
import { readBalancesEverHeld } from '../ledger/holdings';
import { readBalancesIfAhead } from '../ledger/today';

/** Reads the current holdings and no record, so it is as quick in the tenth year as the first. */
export async function readMapPlaces(
  device: Device,
  farmId: string,
): Promise<Map<string, MapPlace>> {
  const balances = await readFarm(
    device,
    farmId,
    async (farm) => (await readBalancesIfAhead(farm, device.today())) ?? readBalancesEverHeld(farm),
  );
  return mapPlaces(balances, device.today(), await farmSetup(device, farmId));
}
