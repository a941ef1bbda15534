import { signOut } from '@stockbook/protocol/auth';
import { expect, test } from '../support/browser/fixtures';
import type { Phone } from '../support/browser/phone';
import { testFarm } from '../support/test-farm';
import type { TestServer } from '../support/test-server';

async function enterEmailedCode(app: Phone, server: TestServer, email: string) {
  await app.button('Email me a code').click();
  await app.field('Code').waitFor();
  await app.field('Code').fill(server.mailer.lastCode(email));
}

async function signInAs(app: Phone, server: TestServer, email: string) {
  await app.field('Email').fill(email);
  await enterEmailedCode(app, server, email);
}

const pressSignOut = (app: Phone) =>
  app.page.getByRole('button', { name: 'Sign out', exact: true }).click();

test('acceptance 1: a new account signs in to an empty farm list, and lives out its life', async ({
  app,
  page,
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

  await test.step('the status follows checkout', async () => {
    await app.button('Subscription').click();
    await expect(app.text('$149.00 a year')).toBeVisible();
    const opened = page.context().waitForEvent('page');
    await app.button('Subscribe').click();
    const checkout = await opened;
    await checkout.getByRole('button', { name: 'Pay and subscribe' }).click();
    await expect(checkout.getByRole('heading', { name: 'Back to the app' })).toBeVisible();
    await checkout.close();
    await expect(app.text('It renews on')).toBeVisible();
    await app.button('Done').click();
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
