import { expect } from '@playwright/test';
import type { TestServer } from '../test-server';
import type { Phone } from './phone';

export async function enterEmailedCode(app: Phone, server: TestServer, email: string) {
  await app.button('Email me a code').click();
  await app.field('Code').waitFor();
  await app.field('Code').fill(server.mailer.lastCode(email));
}

export async function signInAs(app: Phone, server: TestServer, email: string) {
  await app.field('Email').fill(email);
  await enterEmailedCode(app, server, email);
}

/** From the Subscribe screen, through the stand-in's checkout and back. */
export async function subscribe(app: Phone) {
  const opened = app.page.context().waitForEvent('page');
  await app.button('Subscribe').click();
  const checkout = await opened;
  await checkout.getByRole('button', { name: 'Pay and subscribe' }).click();
  await expect(checkout.getByRole('heading', { name: 'Back to the app' })).toBeVisible();
  await checkout.close();
  await expect(app.text('It renews on')).toBeVisible();
  await app.button('Done').click();
}
