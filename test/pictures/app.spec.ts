import { join } from 'node:path';
import { LIGHT } from '@stockbook/domain/look/colours';
import sharp from 'sharp';
import { buildDemoFarm } from '../../dev/demo/demo-farm';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { ROOT } from '../support/browser/build-app';
import { expect, test } from '../support/browser/fixtures';
import { openForm } from '../support/browser/recording';

const STRIPS = {
  app: ['home', 'sale', 'stock', 'map'],
  recording: ['kinds', 'sale', 'records'],
  paddocks: ['stock', 'paddock', 'health'],
  books: ['reconcile', 'trading', 'gain'],
};

test.use({ deviceScaleFactor: 1.5 });

test('the app’s screens, on the demo farm', async ({ app, page }) => {
  const time = new Date('2026-04-15T10:00');
  const device = await openNodeDevice({ now: () => time.getTime() });
  await buildDemoFarm(device);
  await page.clock.install({ time });
  await app.start({ device, subscribed: true });

  const screens = {};
  const snap = async (name, drawn) => {
    await expect(drawn.first()).toBeVisible();
    // Maps glide and charts paint after their elements appear.
    await page.waitForTimeout(1500);
    screens[name] = await sharp(await page.screenshot())
      .extend({ top: 2, right: 2, bottom: 2, left: 2, background: LIGHT.outline })
      .toBuffer();
  };

  await snap('home', app.text('Needs attention'));
  await app.tab('Stock');
  await snap('stock', app.text(/kg average/));
  await app.tab('Map');
  await snap('map', app.button('Hay Barn'));
  await page.getByRole('button', { name: /, 1,\d+ head/ }).click();
  await snap('paddock', app.button('Move stock'));
  await app.tab('Record');
  await snap('kinds', app.button('Sale'));

  await openForm(app, 'Sale');
  await app.pick('Stock type', 'Lambs');
  await app.field('Head').fill('200');
  await page.getByRole('radio', { name: 'Per kg' }).click();
  await app.field('Price per kg').fill('3.45');
  await app.field('Average weight').fill('41.5');
  await app.text(/^Date$/).evaluate((label) => label.scrollIntoView());
  await snap('sale', app.field('Gross: $28,635.00'));

  for (const [name, path, drawn] of [
    ['records', '/records', app.button('Moved')],
    ['health', '/health', app.text('Withheld now')],
    ['trading', '/reports/trading', page.locator('canvas')],
    ['gain', '/reports/weight-gain', page.locator('canvas')],
  ]) {
    await app.open(path);
    await snap(name, drawn);
  }
  await app.open('/reconcile');
  await app.button('Sold').first().click();
  await snap('reconcile', app.button('Mark reconciled'));

  for (const [strip, names] of Object.entries(STRIPS)) {
    const sideBySide = { across: names.length, shim: 32, background: '#ffffff00' };
    await sharp(
      names.map((name) => screens[name]),
      { join: sideBySide },
    )
      .png({ palette: true })
      .toFile(join(ROOT, `docs/images/${strip}.png`));
  }
});
