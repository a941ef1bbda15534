import { mergeAnimals } from '@stockbook/device/animals/merge-animals';
import { markReported, readToReport } from '@stockbook/device/animals/movements';
import { readHerd } from '@stockbook/device/animals/read-herd';
import { readLife } from '@stockbook/device/animals/read-life';
import { addAnimal, animalsForTags } from '@stockbook/device/animals/save-animal';
import { addRecord } from '@stockbook/device/records/save-record';
import { editFarm } from '@stockbook/device/setup/farms';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { withReadings } from '@stockbook/domain/animals/readings';
import { goAhead } from '@stockbook/domain/corrections/question';
import * as routes from '@stockbook/protocol/animals';
import { expect, test } from 'vitest';
import { backedUpFarm, serverForFile } from '../backup/support';
import { rowsOnServer } from '../support/backed-up-farm';
import { reconcileRecord } from '../support/reconcile-record';

const server = serverForFile();
const EID = '982000124529577';
const day = '2026-09-01';

async function listing(device, farmId, tags, weightMilli?) {
  const found = await animalsForTags(device, farmId, tags);
  return withReadings(found.map(({ animal: { id } }) => ({ id, weightMilli })));
}

test('two phones that scan one new EID apart have made one animal, with no conflict', async () => {
  const farm = await backedUpFarm(server);
  const { device, farmId } = farm;
  const other = await farm.anotherPhone();
  await addAnimal(device, farmId, { eid: EID, vid: '12' });
  for (const phone of [device, other])
    await animalsForTags(phone, farmId, [{ eid: EID }, { eid: '032010033168453' }]);
  await farm.sync(other, device);
  const { animals, revisions } = await rowsOnServer(server, farmId);
  expect([animals.length, revisions.filter(({ outcome }) => outcome === 'conflict')]).toEqual([
    2,
    [],
  ]);
  expect((await readHerd(other, farmId)).match({ eid: EID })[0].animal.vid).toBe('12');
});

test('a record of an animal that another phone merged follows the merge', async () => {
  const farm = await backedUpFarm(server);
  const { device, farmId, ewes: stockTypeId, north: locationId } = farm;
  const [from, into] = await animalsForTags(device, farmId, [{ vid: '1' }, { eid: EID }]);
  await farm.sync(device);
  const other = await farm.anotherPhone();
  await mergeAnimals(device, farmId, from.animal.id, into.animal.id);
  const death = {
    kind: 'death',
    date: day,
    stockTypeId,
    locationId,
    ...withReadings([from.animal]),
  };
  await addRecord(other, farmId, death);
  await farm.sync(device, other);
  expect((await readHerd(device, farmId)).all).toMatchObject([
    { animal: { eid: EID }, status: 'dead' },
  ]);
});

test('5,000 animals on one record are backed up, restored, and shown on the website as on the phone', async () => {
  const farm = await backedUpFarm(server);
  const { device, farmId, client } = farm;
  const tags = Array.from({ length: 5000 }, (_, at) => ({
    eid: String(999e12 + 1 + at),
    bornOn: '2025-09-01',
  }));
  await farm.record('2026-03-02', 'purchase', 5000, await listing(device, farmId, tags, 41_500));
  await farm.record('2026-05-02', 'transfer', 5020, { toLocationId: farm.south });
  await farm.record(day, 'treatment', 0, { locationId: farm.south, product: 'Dip', meatDays: 7 });
  await farm.sync(device);

  const query = { day, search: '4999', withheld: 'true' };
  const { animals, total } = await client.call(routes.viewAnimals, { params: { farmId }, query });
  expect([total, animals[0].locationId]).toEqual([1, farm.south]);
  const animalId = animals[0].animal.id;
  const life = await client.call(routes.viewAnimal, {
    params: { farmId, animalId },
    query: { day },
  });
  expect(life.events.map(({ how }) => how)).toEqual(['followed', 'followed', 'listed']);
  expect(life).toEqual(await readLife(await farm.anotherPhone(), farmId, animalId));
});

test('a movement is to report until it is ticked off, and makes an NLIS file', async () => {
  const farm = await backedUpFarm(server);
  const { device, farmId, client } = farm;
  const buyer = { name: 'Works', role: 'buyer', propertyNumber: 'NB654321' };
  const { id: recordId } = await farm.record('2026-04-03', 'sale', 3, {
    ...(await listing(device, farmId, [{ eid: EID }, { vid: '7' }, { eid: '032010033168453' }])),
    ...{ priceMode: 'total', totalCents: 30_000, declaration: '40112233' },
    contactId: (await addNamed(device, farmId, 'contacts', buyer)).id,
  });
  await reconcileRecord(device, farmId, recordId, {}, { answer: goAhead });
  expect(await readToReport(device, farmId)).toEqual([]);
  await editFarm(device, farmId, { propertyNumber: 'NA123456' });
  const waiting = async () => {
    await farm.sync(device);
    const onServer = await client.call(routes.viewToReport, { params: { farmId } });
    return [...(await readToReport(device, farmId)), ...onServer].map(({ id }) => id);
  };
  expect(await waiting()).toEqual([recordId, recordId]);

  const file = async (layout) =>
    Buffer.from(
      await client.call(routes.exportMovement, { params: { layout }, query: { farmId, recordId } }),
    ).toString();
  const rest = ',NA123456,NB654321,40112233,03/04/2026\r\n';
  expect(await file('nlis')).toBe(`982 000124529577${rest}032 010033168453${rest}`);
  expect(await file('eids')).toBe('982 000124529577\r\n032 010033168453\r\n');
  await markReported(device, farmId, recordId, true);
  expect(await waiting()).toEqual([]);
});
