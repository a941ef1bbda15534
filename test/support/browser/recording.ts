import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone';

export async function openForm(app: Phone, kind: string) {
  await app.tab('Record');
  await app.button(kind).click();
}

export const saveButton = (app: Phone) =>
  app.page.getByRole('button', { name: 'Save', exact: true });

/** Saves, and waits to be back at Home. */
export async function saveForm(app: Phone) {
  await saveButton(app).click();
  await expect(app.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}

/** Chooses from a picker, adding the option there if the farm lacks it. */
export async function pickOrAdd(app: Phone, label: string, name: string, unit?: string) {
  await app.button(`${label}:`).click();
  const sheet = app.page.getByRole('dialog');
  const add = sheet.getByRole('button', { name: /^New / });
  await add.waitFor();
  const option = sheet.getByRole('radio').getByText(name, { exact: true });
  if (await option.isVisible()) return option.click();

  await add.click();
  await sheet.getByLabel(/^Name of the new/).fill(name);
  if (unit) {
    await sheet.getByRole('radio', { name: 'Feed, fuel, other' }).click();
    await sheet.getByLabel('Counted in').fill(unit);
  }
  await sheet.getByRole('button', { name: /^Add / }).click();
  await expect(sheet).toBeHidden();
}

/** How often the screen is pressed while the steps run, as the page itself sees it. */
export async function countTaps({ page }: Phone, steps: () => Promise<void>) {
  const seen = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    addEventListener('pointerdown', () => (count.taps += 1), true);
    return count;
  });
  await steps();
  return seen.evaluate(({ taps }) => taps);
}

/** With the tap that a finger needs, which `fill` leaves out. */
export async function typeIn(field: Locator, text: string) {
  await field.click();
  await field.page().keyboard.type(text);
}
