import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { mergeNamed } from './merge';
import { addNamed, deleteNamed, editNamed } from './named-rows';

const DAY = '2025-05-01';

async function grazingFarm() {
  const farm = await testFarm();
  const { device, farmId } = farm;
  const { id: ownerId } = await addNamed(device, farmId, 'contacts', {
    name: 'Smith',
    role: 'other',
  });
  const setOwner = (id, to) => editNamed(device, farmId, 'stockTypes', id, { ownerId: to });
  await setOwner(farm.steers, ownerId);
  await farm.record(DAY, 'opening', 100);
  await farm.record(DAY, 'arrived', 20, { stockTypeId: farm.steers });
  return { ...farm, ownerId, setOwner, theirs: { stockTypeId: farm.steers } };
}

test('other people’s stock is not in the farm’s head, and is never traded, killed or made its own', async () => {
  const { device, record, theirs, ewes } = await grazingFarm();
  expect(device.workingSet.farms()[0]).toMatchObject({
    head: 100,
    unreconciled: 0,
    rarerKinds: ['opening', 'arrived'],
  });
  for (const kind of ['sale', 'purchase', 'used']) {
    await expect(record(DAY, kind, 1, theirs)).rejects.toThrow('Steers belong to Smith');
  }
  await expect(record(DAY, 'reclass', 1, { ...theirs, toStockTypeId: ewes })).rejects.toThrow(
    'different owners',
  );
  await expect(record(DAY, 'left', 1)).rejects.toThrow('is for other people’s stock');
  await expect(record(DAY, 'left', 21, theirs)).rejects.toThrow('20');
});

test('an owner cannot become one that the records contradict', async () => {
  const { device, farmId, record, setOwner, ownerId, steers, ewes, lambs } = await grazingFarm();
  await expect(setOwner(steers, undefined)).rejects.toThrow('“Arrived” records');
  await record(DAY, 'sale', 1);
  await expect(setOwner(ewes, ownerId)).rejects.toThrow('“Sale” records');
  await expect(
    mergeNamed(device, farmId, { table: 'stockTypes', from: { id: steers }, into: { id: lambs } }),
  ).rejects.toThrow('different owners');
  await expect(deleteNamed(device, farmId, 'contacts', ownerId)).rejects.toThrow('owner of Steers');

  await record(DAY, 'opening', 30, { stockTypeId: lambs });
  await setOwner(lambs, ownerId);
  expect(device.workingSet.farms()[0].head).toBe(99);
});
