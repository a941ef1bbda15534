import { join } from 'node:path';
import { readHerd } from '@stockbook/device/animals/read-herd';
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
  yard: ['race', 'animals', 'animal'],
  year: ['yearEnd', 'account', 'breeding'],
};

test.use({ deviceScaleFactor: 1.5 });

test('the app’s screens, on the demo farm', async ({ app, page }) => {
  const time = new Date('2026-04-15T10:00');
  const device = await openNodeDevice({ now: () => time.getTime() });
  await buildDemoFarm(device);
  const herd = await readHerd(device, device.workingSet.farms()[0].farm.id);
  const steers = herd.all.filter(({ status }) => status === 'onHand');
  await page.clock.install({ time });
  await app.start({ device, subscribed: true });

  const screens = {};
  const snap = async (name, drawn) => {
    await expect(drawn.first()).toBeVisible();
    await page.mouse.move(0, 0);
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
    ['breeding', '/reports/breeding', app.text(/ mated$/)],
  ]) {
    await app.open(path);
    await snap(name, drawn);
  }
  await app.open('/reconcile');
  await app.button('Sold').first().click();
  await snap('reconcile', app.button('Mark reconciled'));

  await app.open('/year-end');
  await snap('yearEnd', app.button('Gross profit'));
  await app.button('Gross profit').click();
  await snap('account', app.text('Closing value'));

  await app.open('/animals');
  const steer = page.getByRole('button', { name: /Steers at/ }).nth(2);
  await snap('animals', steer);
  await steer.click();
  await snap('animal', app.text('Weights and moves'));
  await app.open('/yard');
  await app.pick('In the yards', 'Steers');
  await app.button('Start').click();
  await expect(app.text('Ready for the first tag')).toBeVisible();
  for (const [at, { animal, weightMilli }] of steers.slice(0, 4).entries())
    await page.keyboard.type(`${animal.eid}\n${Math.round(weightMilli / 1000) + 15 + 2 * at}\n`);
  await snap('race', app.button('4 read'));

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
