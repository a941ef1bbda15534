import { zipSync } from 'fflate';
import { shapefileOf, stationKml } from '../support/boundary-files';
import { expect, test } from '../support/browser/fixtures';
import { emptyFarm } from '../support/farm-year';

test('a long import can be cancelled while it is saved, and then made', async ({ app, page }) => {
  const rows = Array.from({ length: 6000 }, (_, at) => `${2024 + (at % 2)}-01-05`).flatMap(
    (day) => [`${day},born,Lambs,1`, `${day},died,Lambs,1`],
  );
  const buffer = Buffer.from(['Date,Kind,Class,Head', ...rows].join('\n'));
  await app.start({ ...(await emptyFarm()), path: '/import' });
  await app.chooseFile('Choose a file', { name: 'lambs.csv', mimeType: '', buffer });
  await app.button('Import 12,000 records').click();
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await app.button('Cancel').press('Enter');
  await expect(app.text('Nothing was imported')).toBeVisible();

  await app.button('Import 12,000 records').click();
  await page.waitForTimeout(500);
  await expect(app.text('Imported 12,000 records')).toBeVisible();
});

test('a shapefile is read without its outer boundary, and 2,000 paddocks are imported', async ({
  app,
}) => {
  const { shp, dbf } = shapefileOf(
    ['Glenbrae', 500_000, 5_570_000, 400],
    ...[0, 1, 2, 3].map((at) => [
      `P${at}`,
      500_000 + (at % 2) * 200,
      5_570_000 + (at >> 1) * 200,
      200,
    ]),
  );
  const parts = { 'farm.shp': shp, 'farm.dbf': dbf };
  const choose = (contents) =>
    app.chooseFile('Choose a file', {
      name: 'Farm map',
      mimeType: '',
      buffer: Buffer.from(contents),
    });
  await app.start({ ...(await emptyFarm()), path: '/boundaries' });
  await choose(zipSync(parts));
  await expect(app.text('farm.shp has no projection')).toBeVisible();
  await choose(zipSync({ ...parts, 'farm.prj': Buffer.from('+proj=utm +zone=60 +south') }));
  await expect(app.text('4 paddocks · 16')).toBeVisible();
  await expect(app.button('Glenbrae')).toContainText('Goes round 4 paddocks');

  await app.open('/boundaries');
  await expect(app.button('Choose a file')).toBeVisible();
  await choose(stationKml(2000));
  await app.button('Import 2,000 paddocks').click();
  await expect(app.button('Find a paddock')).toBeVisible();
});
