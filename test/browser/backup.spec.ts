import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { storedSchedule } from '@stockbook/device/backup/schedule';
import { addRecord, editRecord } from '@stockbook/device/records/save-record';
import { restoredPhone, rowsOnServer } from '../support/backed-up-farm';
import { signInAs, subscribe } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveForm } from '../support/browser/recording';
import { expectToast } from '../support/browser/toasts';
import { cameraPhotoOfDocket } from '../support/photos';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';

/** A farm with 20 ewes at North, already backed up to a new account. */
async function backedUpFarm(server, options = {}) {
  const account = await createAccount(server, options);
  const farm = await testFarm();
  const opening = await farm.record('2026-03-01', 'opening', 20);
  await backUpFarm(farm.device, account.client, farm.farmId);
  return { ...farm, ...account, opening };
}

test('acceptance 7: a backup asked for offline runs on reconnecting, with 3 rows', async ({
  app,
  page,
  server,
}) => {
  const { device, email, farmId, record } = await backedUpFarm(server);
  for (const day of ['02', '03', '04']) await record(`2026-03-${day}`, 'death', 1);
  await app.start({ device, email, offline: true });
  await expect(app.text('3 changes to back up')).toBeVisible();
  await app.button('Saved on this device').click();
  await page.getByRole('switch', { name: 'Back up automatically' }).click();

  await app.button('Back up now').click();
  await expect(app.text('Offline, will back up when connected')).toBeVisible();
  await app.open('/backup');
  await expect(app.text('Offline, will back up when connected')).toBeVisible();

  await app.goOnline();
  await expect(app.text('Sent 3 records.')).toBeVisible();
  await expect(app.text(/^OK$/)).toBeVisible();
  await expect(app.text(/^Backed up$/)).toBeVisible();
  expect((await rowsOnServer(server, farmId)).transactions).toHaveLength(4);
});

test('a lost phone’s records, and a photo taken offline, come back on another', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { email } = await app.start({ ...(await testFarm()), offline: true });
  await openForm(app, 'Purchase');
  await app.pick('Stock type', 'Ewes');
  await app.pick('Location', 'North');
  await app.field('Head').fill('20');
  await app.field('Price per head').fill('142.50');
  await app.field('Total weight').fill('1250');
  await saveForm(app);
  await app.button('Reconcile').click();
  await app.button('Bought 20 Ewes').click();
  const buffer = await cameraPhotoOfDocket();
  await app.chooseFile('Take photo', { name: 'docket.jpg', mimeType: 'image/jpeg', buffer });
  await expect(app.button('Photo 1 of 1')).toContainText('Waiting');
  await app.button('Mark reconciled').click();
  await expect(app.text('Nothing to reconcile')).toBeVisible();
  await app.restart();
  await app.goOnline();
  await expect(app.button('Backed up')).toBeVisible();
  await app.page.close();

  const next = await anotherPhone();
  await next.open();
  await signInAs(next, server, email);
  await next.button('Restore Test Hills').click();
  await subscribe(next);
  await next.button('Restore Test Hills').click();
  await expect(next.field('20 head on hand')).toBeVisible();
  await next.tab('Stock');
  await next.button('Ewes North 20 head 62.5 kg average').click();
  await next.button('Bought 20 Ewes').click();
  await expect(next.field('Total: $2,850.00')).toBeVisible();
  await expect(next.text('Reconciled and locked')).toBeVisible();
  await expect(next.button('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalHeight', 2560);
  const [{ byte_count }] = await server.db.selectFrom('media').select('byte_count').execute();
  expect([buffer.length > 3e6, byte_count < 1.2e6]).toEqual([true, true]);
});

test('a restore that loses signal says so, and goes on by itself after a restart', async ({
  app,
  page,
  server,
}) => {
  const { email } = await backedUpFarm(server, { subscribed: true });
  await app.start({ email });
  await page.context().route('**/changes', (route) => route.abort());
  await app.button('Restore Test Hills').click();
  await expect(app.text('Paused. It will go on by itself')).toBeVisible();
  await page.goto('about:blank');
  await page.context().unroute('**/changes');
  await app.restart();
  await expectToast(app, 'Restore finished');
  await expect(app.button('Test Hills 20 head')).toBeVisible();
});

test('a restore counts what the backup lacks, and offers to send it first', async ({
  app,
  server,
}) => {
  const { device, email, farmId, record } = await backedUpFarm(server, { subscribed: true });
  await device.store.write((sql) => storedSchedule.write(sql, { automatic: false }));
  for (const day of ['02', '03']) await record(`2026-03-${day}`, 'death', 1);
  await app.start({ device, email, path: '/backup' });
  await app.button('Restore this farm').click();
  await expect(app.text('The backup lacks 2 records from this device.')).toBeVisible();
  await app.answer('Back up, then restore');
  await expectToast(app, 'Test Hills restored');
  expect((await rowsOnServer(server, farmId)).transactions).toHaveLength(3);
});

test('two phones disagree, and the user settles it, restores over the farm and deletes it', async ({
  app,
  server,
}) => {
  const farm = await backedUpFarm(server, { subscribed: true });
  const { device, client, email, farmId, opening } = farm;
  const other = await restoredPhone(client, farmId, { now: () => Date.now() + 60_000 });
  const sale = {
    kind: 'sale',
    stockTypeId: farm.ewes,
    locationId: farm.north,
    quantityMilli: 15_000,
  };
  await addRecord(device, farmId, { ...sale, date: '2026-04-01' });
  await editRecord(device, farmId, opening.id, { quantityMilli: 32_000 });
  await addRecord(other, farmId, { ...sale, date: '2026-04-02' });
  await editRecord(other, farmId, opening.id, { notes: 'Counted through the gate' });
  await backUpFarm(other, client, farmId);

  await app.start({ device, email });
  await app.button('−10 Ewes at North').click();
  await expect(app.text('Sold 15 Ewes')).toHaveCount(2);
  await expect(app.text(/Quantity: 32 head/)).toHaveText([/through the gate/, /Notes: none/]);
  await app.button('Bring this back').click();
  await expect(app.text('All settled')).toBeVisible();
  await app.open(`/records/${opening.id}`);
  await expect(app.text('Another device’s change won')).toBeVisible();
  await expect(app.text(/Quantity: 20 head → 32 head/)).toHaveCount(2);

  await app.open('/backup');
  await app.button('Restore this farm').click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Restore|Back up, then restore)$/ })
    .click();
  await expectToast(app, 'Test Hills restored');
  await backUpFarm(other, client, farmId);
  expect(other.workingSet.farms()[0].head).toBe(2);

  await app.open('/setup/farm');
  await app.button('Delete this farm').click();
  await app.field('Type “delete” to confirm').fill('Delete');
  await app.answer('Delete for good');
  await expect(app.button('Create your first farm')).toBeVisible();
  expect((await rowsOnServer(server, farmId)).transactions).toEqual([]);
});
