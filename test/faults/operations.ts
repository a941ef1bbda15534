import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { saveTreatment } from '@stockbook/device/records/treatments';
import { bringBack } from '@stockbook/device/attention/conflicts';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { restoreFarm } from '@stockbook/device/backup/restore-farm';
import { addRecord, editRecord } from '@stockbook/device/records/save-record';
import { createFarm } from '@stockbook/device/setup/farms';

const on = ({ id }) => ({ parentType: 'transaction', parentId: id });

export const SAVES = {
  'a sale': ({ device, farmId, ewes, north, newId }) => {
    const sale = { kind: 'sale', stockTypeId: ewes, locationId: north, quantityMilli: 5000 };
    return addRecord(device, farmId, { ...sale, date: device.today() }, { id: newId });
  },
  'an edit of last month’s record': ({ device, farmId, purchase }) =>
    editRecord(device, farmId, purchase.id, { quantityMilli: 25_000 }),
  'a treatment with its alarm': ({ device, farmId, purchase }) => {
    const { stockTypeId, locationId } = purchase;
    const drench = { date: '2026-04-10', product: 'Drench', meatDays: 14, quantityMilli: 0 };
    return saveTreatment(device, farmId, { ...drench, stockTypeId, locationId }, { alarm: true });
  },
  'a file': ({ device, farmId, purchase }) =>
    attachMedia(device, farmId, on(purchase), { kind: 'file', bytes: new Uint8Array(9) }),
  'a version brought back': ({ device, farmId, conflict }) => bringBack(device, farmId, conflict),
  'a new farm': ({ device }) =>
    createFarm(device, { name: 'Run-off', currency: 'NZD', weightUnit: 'kg' }, [{ name: 'Ewes' }]),
};

export async function backUp({ device, client, farmId }) {
  const { error } = await backUpFarm(device, client, farmId);
  if (error) throw new Error(error.message);
}

export const restore = ({ device, client, farmId, discard }) =>
  restoreFarm(device, client, farmId, { discard });
