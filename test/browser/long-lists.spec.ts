import { generateFarm } from '../../bench/farm/generate';
import { expect, test } from '../support/browser/fixtures';
import { deviceOnSetDay } from '../support/set-day';

test('a list under an open record draws no more rows, and keeps its place', async ({
  app,
  page,
}) => {
  const device = await deviceOnSetDay();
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
  await expect.poll(scrolled).toBe(place);
});
