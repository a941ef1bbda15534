import { testFarm } from '../support/test-farm';
import { expect, test } from '../support/browser/fixtures';
import { startIntake } from '../support/browser/datadog-intake';

test('Datadog is sent route patterns and kinds of fault, and nothing of the user’s', async ({
  app,
  host,
  page,
}) => {
  const intake = await startIntake();
  host.settings.monitoring = { clientToken: 'pub1', applicationId: 'app1', proxy: intake.url };
  const { device, record } = await testFarm();
  const opening = await record('2026-03-01', 'opening', 20);
  await app.start({ device, path: '/records?search=Ewes' });
  await page.waitForFunction(() => window.DD_RUM?.getInternalContext()?.view);
  await page
    .getByText(/20 Ewes/)
    .first()
    .click();
  await page.waitForURL(`**/records/${opening.id}`);
  await page.waitForFunction(
    () => window.DD_RUM.getInternalContext().view.name === '/records/[id]',
  );
  await page.evaluate(() => {
    const error = new TypeError('Test Hills', { cause: new Error('ann@farm.test') });
    console.error('Could not save Test Hills', error);
    dispatchEvent(new ErrorEvent('error', { error, message: error.message }));
  });

  // The SDK holds its events for half a minute, or until the page is left.
  await page.goto(`${host.url}/test/blank`);
  const sent = (type) => intake.events.filter((event) => event.type === type);
  await expect.poll(() => sent('error')).toMatchObject([{ error: { message: 'TypeError' } }]);
  await expect.poll(() => sent('resource')).not.toEqual([]);
  await expect
    .poll(() => sent('view').map(({ view }) => view.name))
    .toEqual(expect.arrayContaining(['/records', '/records/[id]']));
  expect(new Set(intake.events.map(({ type }) => type))).toEqual(
    new Set(['view', 'resource', 'error']),
  );
  expect(JSON.stringify(intake.events)).not.toMatch(
    new RegExp(`Ewes|Test Hills|@farm|@example|eyJ|${opening.id}`),
  );
  await intake.close();
});

test('without a token, Datadog’s code is never run', async ({ app, page }) => {
  await app.start({ device: (await testFarm()).device });
  await expect(page.getByText('Test Hills').first()).toBeVisible();
  expect(await page.evaluate(() => 'DD_RUM' in window)).toBe(false);
});
