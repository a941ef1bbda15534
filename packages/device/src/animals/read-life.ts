import { type AnimalLife, lifeOf } from '@stockbook/domain/animals/life';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Device, readFarm } from '../device';
import { readRows } from '../store/rows';
import { selectBodies } from '../store/sqlite';
import { readListings } from './listings';
import { herdOf } from './read-herd';

export function readLife(
  device: Device,
  farmId: string,
  id: string,
): Promise<AnimalLife | undefined> {
  return readFarm(device, farmId, async (farm) =>
    lifeOf(id, await herdOf(device, farm), {
      listings: async () => (await readListings(farm, id)).filter(({ deletedAt }) => !deletedAt),
      passages: (stockTypeId, { from, to }) =>
        selectBodies(
          farm.sql,
          'SELECT body FROM passages WHERE copy = ? AND stock_type_id = ? AND date BETWEEN ? AND ?',
          [farm.copy, stockTypeId, from, to],
        ),
      records: (ids) => readRows(farm, RECORDS, ids),
    }),
  );
}
