import { startIntake } from '../support/browser/datadog-intake';
import { backedUp, expect, test } from '../support/browser/website-fixtures';
import { testFarm } from '../support/test-farm';

test('the website reaches Datadog under its policy, with nothing of the user’s', async ({
  website,
  page,
}) => {
  const intake = await startIntake();
  const monitoring = { clientToken: 'pub1', applicationId: 'app1', proxy: intake.url };
  const server = await website.serve({ monitoring });
  const farm = await testFarm();
  await farm.record('2026-03-01', 'opening', 20);
  await (await backedUp(server, farm)).open(page, '/records?search=Ewes');
  await page.waitForFunction(() => window.DD_RUM?.getInternalContext()?.view);

  // The SDK holds its events until it has a batch of them.
  const searchManyTimes = (path) =>
    Promise.all(Array.from({ length: 30 }, async () => void (await (await fetch(path)).text())));
  await expect(async () => {
    await page.evaluate(searchManyTimes, `/view/farms/${farm.farmId}/records?search=Ewes`);
    expect(intake.events.map(({ resource }) => resource?.url)).toContain(
      `${server.url}/view/farms/*/records`,
    );
  }).toPass();
  expect(intake.events[0].view.name).toMatch(/^\/app\/farms\/:farmId\/records/);
  expect(JSON.stringify(intake.events)).not.toMatch(
    new RegExp(`Ewes|Test Hills|@example|eyJ|${farm.farmId}`),
  );
  await Promise.all([server.close(), intake.close()]);
});
