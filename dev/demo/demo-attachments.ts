import {
  attachContact,
  attachMedia,
  attachNote,
  type Parent,
} from '@stockbook/device/attachments/save-attachment';
import { saveTreatment } from '@stockbook/device/records/treatments';
import { type Device, farmSetup } from '@stockbook/device/device';
import { listRecords } from '@stockbook/device/records/list-records';
import { groupByDocket } from '@stockbook/domain/dockets/docket';
import { addDays } from '@stockbook/domain/values/day';
import type { DemoFarm, LocationName, StockName } from './demo-setup';
import { drawDocket } from './docket-photo';
import { POUR_ON } from './health-year';

const SOIL_TEST = 'Test,Result,Target\npH,6.2,6.0-6.4\nOlsen P,19,20-30\nPotassium,7,6-8\n';

async function photographDockets(device: Device, farmId: string): Promise<void> {
  const setup = await farmSetup(device, farmId);
  const { records } = await listRecords(device, farmId, { kind: 'sale' }, { size: 15 });
  // The latest sale is left for Reconcile to photograph.
  for (const lines of groupByDocket(records).slice(1, 4)) {
    const [sale] = lines;
    const bytes = await drawDocket(lines, setup, device.format);
    const photo = { kind: 'photo', bytes, mediaType: 'image/jpeg', text: sale.reference } as const;
    await attachMedia(device, farmId, { parentType: 'transaction', parentId: sale.id }, photo);
  }
}

/** One of each kind of attachment, and a mob that is withheld on whatever day the demo is made. */
export async function addDemoAttachments(device: Device, farm: DemoFarm): Promise<void> {
  const { farmId, stockTypes, locations, contacts } = farm;
  const of = (name: StockName): Parent => ({ parentType: 'stockType', parentId: stockTypes[name] });
  const at = (name: LocationName): Parent => ({
    parentType: 'location',
    parentId: locations[name],
  });

  for (const [parent, note] of [
    [of('Ewes'), 'Romney. Cull on teeth and udders at weaning; the red-raddled ewes go first.'],
    [at('Long Gully'), 'The ball valve on the top trough sticks. Check it before stock go in.'],
    [at('Lucerne'), 'Never put hungry stock on it. Keep salt out.'],
  ] as const) {
    await attachNote(device, farmId, parent, note);
  }
  await attachContact(device, farmId, of('Ewes'), contacts['Three Rivers Vets']);
  await attachContact(device, farmId, of('Rams'), contacts['Ridgeline Romney Stud']);
  await attachMedia(device, farmId, at('Lucerne'), {
    kind: 'file',
    text: 'Soil test.csv',
    mediaType: 'text/csv',
    bytes: new TextEncoder().encode(SOIL_TEST),
  });
  await photographDockets(device, farmId);

  const date = addDays(device.today(), -4);
  await saveTreatment(device, farmId, {
    stockTypeId: stockTypes.Heifers,
    everywhere: true,
    quantityMilli: 0,
    givenBy: 'Three Rivers Vets',
    ...POUR_ON,
    date,
    dose: '35 mL',
    batch: 'C4471',
  });
}
