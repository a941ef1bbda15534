import { openFarm } from '@stockbook/device/device';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { addRecord } from '@stockbook/device/records/save-record';
import { createFarm } from '@stockbook/device/setup/farms';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { goAhead } from '@stockbook/domain/corrections/question';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { choosing } from './choosing';

const asEntered = (question) => goAhead(question) ?? choosing('extra')(question);

/** A small farm on the real device code and SQLite, with ids under everyday names. */
export async function testFarm(existingDevice?) {
  const device = existingDevice ?? (await openNodeDevice());
  const farm = await createFarm(device, { name: 'Test Hills', currency: 'NZD', weightUnit: 'kg' });
  const farmId = farm.id;
  await openFarm(device, farmId);
  const add = async (table, fields) => (await addNamed(device, farmId, table, fields)).id;
  const ids = {
    ewes: await add('stockTypes', { name: 'Ewes', category: 'livestock' }),
    lambs: await add('stockTypes', { name: 'Lambs', category: 'livestock' }),
    steers: await add('stockTypes', { name: 'Steers', category: 'livestock' }),
    diesel: await add('stockTypes', { name: 'Diesel', category: 'other', unit: 'L' }),
    north: await add('locations', { name: 'North' }),
    south: await add('locations', { name: 'South' }),
  };

  return {
    device,
    farmId,
    ...ids,
    /** Ewes at North, unless `fields` says otherwise. Every warning is confirmed. */
    record: (date, kind, quantity, fields = {}, options = {}) =>
      addRecord(
        device,
        farmId,
        {
          date,
          kind,
          quantityMilli: Math.round(quantity * 1000),
          stockTypeId: ids.ewes,
          locationId: ids.north,
          ...fields,
        },
        { answer: asEntered, ...options },
      ),
    stockOf: async (stockTypeId, day = device.today()) =>
      (await stockAsAt(device, farmId, day)).stockTypes.find(
        (stock) => stock.stockTypeId === stockTypeId,
      ),
  };
}
