import sharp from 'sharp';
import { buildDemoFarm } from '../../dev/demo/demo-farm';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { startTiles } from '../../dev/stand-ins/tiles';
import { stationKml } from '../support/boundary-files';
import { expect, test } from '../support/browser/fixtures';
import { testFarm } from '../support/test-farm';

async function pointOn(element, x = 0.5, y = 0.5) {
  await (await element.elementHandle()).waitForElementState('stable');
  const box = await element.boundingBox();
  return [box.x + box.width * x, box.y + box.height * y];
}

test('acceptance 11: a long press on the farm image drops a pin that shows North’s head count', async ({
  app,
  page,
}) => {
  const { device, record } = await testFarm();
  await record(device.today(), 'purchase', 20);
  await app.start({ device, path: '/map', offline: true });
  const buffer = await sharp({
    create: { width: 900, height: 1200, channels: 3, background: '#7a9a55' },
  })
    .png()
    .toBuffer();
  await app.chooseFile('Use a farm image', { name: 'farm.png', mimeType: 'image/png', buffer });

  const image = page.getByRole('img', { name: 'Farm image' });
  await page.mouse.move(...(await pointOn(image, 0.25, 0.4)));
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Link the pin to' })).toBeVisible();
  await page.mouse.up();
  await page.getByRole('radio', { name: /^North/ }).click();
  const pin = app.button('North, 20 head');
  await expect(pin).toContainText('20');

  const offBy = async (x, y) => {
    const [at, wanted] = [await pointOn(pin), await pointOn(image, x, y)];
    return Math.hypot(at[0] - wanted[0], at[1] - wanted[1]);
  };
  await app.open('/map');
  await expect.poll(() => offBy(0.25, 0.4)).toBeLessThan(3);
  await expect(page).toHaveURL(`${app.url}/map`);
  await pin.click();
  await app.button('Move pin').click();
  await page.mouse.click(...(await pointOn(image, 0.6, 0.5)));
  await app.button('Zoom in').click();
  await expect.poll(() => offBy(0.6, 0.5)).toBeLessThan(3);

  await pin.press('Enter');
  await app.button('Remove pin').click();
  await expect(pin).toBeHidden();
  await app.button('Undo').click();
  await pin.click();
  await app.button('Record here').click();
  await app.answer('Death');
  await app.field('Head').fill('2');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(app.button('North, 18 head')).toBeVisible();
});

test('the demo farm opens on its paddocks and pins with tiles and with no network, and stock moves by tapping', async ({
  app,
  page,
  host,
  context,
}) => {
  const tiles = await startTiles();
  host.settings.tiles = { apiUrl: tiles.apiUrl, token: tiles.token };
  const time = new Date('2026-01-07T12:00');
  const device = await openNodeDevice({ now: () => time.getTime() });
  await buildDemoFarm(device);
  await page.clock.install({ time });
  await app.start({ device, path: '/map' });
  await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
  await expect(page.getByRole('link', { name: 'Improve this map' })).toBeVisible();

  await tiles.close();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: 176.29, latitude: -40.23 });
  await app.button('Show where I am').click();
  await expect(app.text('No satellite photos')).toBeVisible();

  await app.goOffline();
  await app.open('/map');
  await expect(page.getByRole('group', { name: 'Farm map' }).getByRole('button')).toHaveCount(13);
  await expect(app.button('Hay Barn')).toContainText('bales');
  await app.button('Lucerne, 543 head').click();
  await expect(page.getByRole('region', { name: 'Lucerne' })).toContainText(
    /30\.1 ha.*17\.4.*Grazed.*30 days.*Lambs/,
  );
  await app.button('Move stock').click();
  await expect(app.text('tap where to')).toBeVisible();
  await page.mouse.click(...(await pointOn(app.button('Back Block, 0 head'), 2, -1)));
  await app.answer('Move all');
  await app.button('Move 543').click();
  await expect(app.button('Back Block, 543 head')).toBeVisible();
  await page.getByRole('radio', { name: 'Rest' }).click();
  await expect(app.button('Lucerne, 0 head')).toContainText('0 days');
});

test('80 paddocks are previewed, matched and imported, and their names stay text', async ({
  app,
  page,
}) => {
  const { device, record } = await testFarm();
  await record(device.today(), 'purchase', 20);
  await app.start({ device, path: '/map' });
  await app.button('Import paddocks').click();
  const choose = (text) =>
    app.chooseFile('Choose a file', {
      name: 'farm.kml',
      mimeType: 'text/xml',
      buffer: Buffer.from(text),
    });

  await choose(stationKml(1).replaceAll('176', '1857000'));
  await expect(app.text('projected coordinates')).toBeVisible();
  await choose(stationKml(80, ['NORTH', '', '&lt;img src=x&gt;']));
  await expect(app.text('1 matched to your locations. 79 new')).toBeVisible();
  await app.button('Paddock 1').click();
  await page.getByRole('radio', { name: 'South' }).click();
  await app.button('Import 80 paddocks').click();

  await expect(app.button('North, 20 head')).toBeVisible();
  await expect(app.text('80 paddocks · 320 ha')).toBeVisible();
  await app.button('Find a paddock').click();
  await page.getByRole('radio', { name: '<img src=x>' }).click();
  await expect(app.button('<img src=x>, 0 head')).toHaveText('<img src=x>');
});
