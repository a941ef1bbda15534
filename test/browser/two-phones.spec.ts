import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { addRecord, editRecord } from '@stockbook/device/records/save-record';
import { addNamed, deleteNamed } from '@stockbook/device/setup/named-rows';
import { goAhead } from '@stockbook/domain/corrections/question';
import { restoredPhone } from '../support/backed-up-farm';
import { expect, test } from '../support/browser/fixtures';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';

const WEEK_MS = 7 * 86_400_000;

test('all that two phones caused in a day apart is listed, and settled', async ({
  app,
  server,
}) => {
  const { client, email } = await createAccount(server, { subscribed: true });
  const { device, farmId, ewes, lambs, steers, north, south, record } = await testFarm();
  const opening = await record('2026-03-01', 'opening', 100);
  await record('2026-03-01', 'opening', 20, { stockTypeId: steers });
  await backUpFarm(device, client, farmId);
  const other = await restoredPhone(client, farmId, { now: () => Date.now() + WEEK_MS });
  const enter = (phone, date, kind, head, fields = {}) =>
    addRecord(
      phone,
      farmId,
      { date, kind, quantityMilli: head * 1000, stockTypeId: ewes, locationId: north, ...fields },
      { answer: goAhead },
    );
  for (const [phone, date] of [
    [device, '2026-04-01'],
    [other, '2026-04-02'],
  ]) {
    await enter(phone, '2026-03-20', 'transfer', 39, { toLocationId: south });
    await enter(phone, date, 'sale', 15, { stockTypeId: steers });
    const creek = await addNamed(phone, farmId, 'locations', { name: 'Creek' });
    await enter(phone, date, 'transfer', 2, { toLocationId: creek.id });
  }
  await enter(device, '2026-05-01', 'purchase', 30, { stockTypeId: steers });
  await editRecord(device, farmId, opening.id, { quantityMilli: 102_000 });
  await editRecord(other, farmId, opening.id, { notes: 'Counted through the gate' });
  await deleteNamed(device, farmId, 'stockTypes', lambs);
  await enter(other, other.today(), 'birth', 6, { stockTypeId: lambs });
  await backUpFarm(other, client, farmId);

  await app.start({ device, email });
  await expect(app.button('1 change to check')).toBeVisible();
  await app.button('1 likely double').click();
  await app.button('Remove the second').click();
  await expect(app.text('Recorded twice?')).toBeHidden();

  await expect(app.text('−10 Steers at North')).toBeVisible();
  await expect(app.text('Sold 15 Steers')).toHaveCount(2);
  await app.button('Accept it').click();
  await expect(app.text('Below zero')).toBeHidden();
  await app.button('Keep both changes').click();
  await expect(app.text('Changed on two devices')).toBeHidden();

  await app.button('Merge them').click();
  await expect(app.text(/^1 record will move/)).toBeVisible();
  await app.answer('Merge');
  await expect(app.text('Two of one name')).toBeHidden();
  await app.button('Got it: Lambs').click();

  await app.button('Correct its date').click();
  await app.field('Date').fill('2026-06-01');
  await app.button('Save').click();
  await expect(app.text('All settled')).toBeVisible();
  await backUpFarm(other, client, farmId);
  expect(other.workingSet.farms()[0].head).toBe(128);
  expect(other.workingSet.setup(farmId).locations).toHaveLength(3);
});
