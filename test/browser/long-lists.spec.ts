import { generateFarm } from '../../bench/farm/generate';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { expect, test } from '../support/browser/fixtures';

test('a list under an open record draws no more rows, and keeps its place', async ({
  app,
  page,
}) => {
  const device = await openNodeDevice();
  await generateFarm(device, 300, 1);
  await app.start({ device, offline: true, path: '/records' });
  const rows = page.getByRole('button', { name: /Paddock \d/, includeHidden: true });
  const scrolled = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map((each) => each.scrollTop)),
    );
  await rows.first().hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(scrolled).toBe(2000);

  await rows.nth(6).click();
  await expect(app.field('Search records')).toBeHidden();
  const place = await scrolled();
  expect(place).toBeGreaterThan(1000);
  expect(await rows.count()).toBeLessThan(40);
  await app.button('Back').click();
  await expect(app.field('Search records')).toBeVisible();
  expect(await scrolled()).toBe(place);
});
