import { ACCOUNT_SALE, enterDocket } from '../dockets/support';
import { backedUp, expect, test } from '../support/browser/website-fixtures';
import { emptyFarm } from '../support/farm-year';
import { testFarm } from '../support/test-farm';

test('the website leads from what is unpaid to the whole docket, and reports on all farms', async ({
  site,
  page,
}) => {
  const farm = await testFarm();
  await farm.record('2026-01-01', 'opening', 1000);
  const sale = await farm.record('2026-02-10', 'sale', 450);
  await enterDocket(
    farm,
    [sale],
    [
      [250, 118.5],
      [200, 104],
    ],
    { terms: { ...ACCOUNT_SALE, unpaid: true } },
  );
  const { account, open } = await backedUp(site, farm);
  await backedUp(site, await emptyFarm(farm.device), account);

  await open(page, '/reports/unpaid?from=2026-03-01&to=2026-03-12');
  await page.getByRole('link', { name: '$53,307.23' }).click();
  await page.getByRole('link', { name: '200 Ewes', exact: true }).click();
  await expect(page.getByRole('region', { name: 'Record', exact: true })).toContainText(
    /Sold 200 Ewes.*Payable\$53,307\.23/,
  );

  await page.getByRole('link', { name: 'Trading on all farms' }).click();
  await expect(page.getByRole('heading', { name: 'Trading on all farms' })).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('2026-02-10');
  await expect(page.getByRole('alert')).toHaveText('The last day cannot be before the first.');
  await page.getByLabel('From', { exact: true }).fill('2026-02-10');
  await expect(
    page.getByRole('row', { name: /^Test Hills 450 \$50,425\.00 \$2,773\.38 \$960\.00/ }),
  ).toBeVisible();
});
