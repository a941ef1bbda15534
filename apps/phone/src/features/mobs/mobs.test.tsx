import { screen } from '@testing-library/react-native';
import { testFarm } from '../../../../../test/support/test-farm';
import { fill, renderApp, tapThrough } from '../../../test/render-app';

async function heavyAndLight() {
  const farm = await testFarm();
  const buy = (head, ageMonths, kg) =>
    farm.record('2025-10-01', 'purchase', head, {
      stockTypeId: farm.steers,
      ageMonths,
      averageWeightMilli: kg * 1000,
    });
  await buy(100, 22, 520);
  await buy(50, 7, 230);
  return { ...farm, places: async () => (await farm.stockOf(farm.steers)).locations };
}

test('moving 50 of 100 heavy and 50 light steers starts on the light ones, and can name them', async () => {
  const { device, places } = await heavyAndLight();
  await renderApp({ device, path: '/records/new?kind=transfer' });
  await fill('Head', '50');
  expect(await screen.findByLabelText('Which ones?: Bought 1 Oct 2025')).toBeVisible();
  await fill('Head', '51');
  expect(await screen.findByLabelText('Which ones?: The oldest')).toBeVisible();
  await fill('Head', '150');
  expect(screen.queryByText('Which ones?')).toBeNull();

  await tapThrough(['Head', '50'], /^To:/, /^South/, /^Add mob/, ['Mob name', 'Weaners'], 'Save');
  expect(await places()).toMatchObject([
    { quantityMilli: 100_000, averageWeight: { weight: 520 } },
    { quantityMilli: 50_000, averageWeight: { weight: 230 }, mobs: [{ mob: 'Weaners' }] },
  ]);
});

test('a sale starts on the oldest, and is held to the group that is chosen', async () => {
  const { device, places } = await heavyAndLight();
  await renderApp({ device, path: '/records/new?kind=sale' });
  await tapThrough(
    ['Head', '60'],
    /^Add which ones/,
    'Which ones?: The oldest',
    /230\.0 kg/,
    'Save',
  );
  expect(await screen.findByText(/^Only 50 on hand/)).toBeVisible();
  await tapThrough('All 50', 'Save');
  expect(await places()).toMatchObject([
    { quantityMilli: 100_000, averageWeight: { weight: 520 } },
  ]);
});

test('a half-filled draft outlasts the app, and each way starts on the group of its size', async () => {
  const { device, places } = await heavyAndLight();
  const app = await renderApp({ device, path: '/records/draft' });
  await tapThrough('South', ['Head', '50'], ['Mob name', 'Weaners']);
  app.close();

  await renderApp({ device, path: '/records/draft' });
  expect(await screen.findByText('100 of 150 stay as they are')).toBeVisible();
  await tapThrough('Save');
  expect((await places())[1]).toMatchObject({
    averageWeight: { weight: 230 },
    mobs: [{ mob: 'Weaners' }],
  });
});
