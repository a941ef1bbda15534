import { signIn, signOut } from '@stockbook/protocol/auth';
import { listBackups } from '@stockbook/protocol/sync/routes';
import { syncAll } from '../support/backed-up-farm';
import { enterEmailedCode, signInAs, subscribe } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import type { Phone } from '../support/browser/phone';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';

const pressSignOut = (app: Phone) =>
  app.page.getByRole('button', { name: 'Sign out', exact: true }).click();

test('an account signs in by code, sets a password, subscribes and is deleted', async ({
  app,
  server,
}) => {
  const email = 'jo@example.com';
  await test.step('the first sign-in needs a connection and the right code', async () => {
    await app.open();
    await app.goOffline();
    await expect(app.text('Connect to sign in the first time')).toBeVisible();
    await app.field('Email').fill('Jo@example.com ');
    await app.button('Email me a code').click();
    await expect(app.text('Cannot reach the server')).toBeVisible();

    await app.goOnline();
    await app.button('Email me a code').click();
    await app.field('Code').waitFor();
    const code = server.mailer.lastCode(email);
    await app.field('Code').fill(code === '000000' ? '111111' : '000000');
    await expect(app.text('That code is wrong or out of date')).toBeVisible();
    await app.field('Code').fill(code);
    await expect(app.button('Create your first farm')).toBeVisible();
  });

  await test.step('a password is set with a code, and signs in', async () => {
    await app.button('Account').click();
    await app.button('Set a password').click();
    await enterEmailedCode(app, server, email);
    await app.field('New password').fill('shearing in the rain');
    await app.button('Save password').click();
    await pressSignOut(app);
    await app.answer('Sign out');

    await app.button('Use a password').click();
    await app.field('Email').fill(email);
    await app.field('Password').fill('shearing in the rain');
    await app.field('Password').press('Enter');
    await app.button('Account').click();
  });

  await test.step('a forgotten password is replaced while signing in', async () => {
    await pressSignOut(app);
    await app.answer('Sign out');
    await app.button('Use a password').click();
    await app.field('Email').fill(email);
    await app.button('Forgot it?').click();
    const password = 'crutching in the sun';
    await app.field('New password').fill(password);
    await app.field('Code').fill(server.mailer.lastCode(email));
    await app.button('Save and sign in').click();
    await app.button('Account').click();
    await server.anonymous.call(signIn, { body: { email, password } });
  });

  await test.step('the status follows checkout', async () => {
    await app.button('Subscription').click();
    await expect(app.text('$149.00 a year')).toBeVisible();
    await subscribe(app);
  });

  await test.step('deleting the account needs a code', async () => {
    await app.button('Delete account').click();
    await enterEmailedCode(app, server, email);
    await app.button('Delete my account').click();
    await app.answer('Delete everything');
    await expect(app.button('Use a password')).toBeVisible();
    expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
    expect(server.billing.standings.size).toBe(0);
  });
});

test('an ended sign-in hides nothing, and a second account on the phone sees nothing', async ({
  app,
  server,
}) => {
  const { device } = await testFarm();
  const [{ farm }] = device.workingSet.farms();
  const owners = () => server.db.selectFrom('farms').select('owner_id').execute();
  const first = await app.start({ device, offline: true });
  await first.client.call(signOut, { body: { everywhere: true } });
  await app.goOnline();
  await app.button('Continue offline').click();
  await expect(app.text(farm.name)).toBeVisible();

  await app.restart();
  await app.button('Continue offline').click();
  await app.tab('More');
  await app.button('Account').click();
  await pressSignOut(app);
  await expect(app.text(/Not backed up yet: \d+ changes/)).toBeVisible();
  await app.answer('Sign out anyway');

  await signInAs(app, server, 'agent@example.com');
  await expect(app.button('Create your first farm')).toBeVisible();
  await app.button('Account').click();
  await pressSignOut(app);
  await app.answer('Sign out');
  expect(await owners()).toEqual([]);

  await signInAs(app, server, first.email);
  await expect(app.text(farm.name)).toBeVisible();

  await server.db.deleteFrom('sessions').execute();
  await app.open('/stock');
  await enterEmailedCode(app, server, first.email);
  await expect(app.page).toHaveURL(/\/stock$/);
});

test('a farm is deleted without restoring it, and with no subscription', async ({
  app,
  server,
}) => {
  const { client, email } = await createAccount(server);
  const { device, farmId } = await testFarm();
  await syncAll(client, farmId, device);
  await app.start({ email });

  await app.button('Delete Test Hills').click();
  await app.field('Type “delete” to confirm').fill('delete');
  await app.answer('Delete for good');
  await expect(app.button('Create your first farm')).toBeVisible();
  expect((await client.call(listBackups, {})).farms).toEqual([]);
});
