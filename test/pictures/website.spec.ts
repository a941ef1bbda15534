import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../support/browser/build-app';
import { expect, test } from '../support/browser/website-fixtures';

test('the website’s dashboard, on the demo farm', async ({ demo, page }) => {
  await demo.open(page);
  await expect(page.getByText('Head on hand')).toBeVisible();
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/images/website.png'));
});
