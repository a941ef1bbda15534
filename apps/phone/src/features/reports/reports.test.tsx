import { addDays } from '@stockbook/domain/values/day';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { testFarm } from '../../../../../test/support/test-farm';
import { press, renderApp } from '../../../test/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function weighedFarm() {
  const { device, record } = await testFarm();
  const first = addDays(device.today(), -10);
  await record(first, 'opening', 20);
  await record(first, 'weighing', 20, { averageWeightMilli: 50_000 });
  await record(device.today(), 'weighing', 20, { averageWeightMilli: 60_000 });
  return device;
}

test('acceptance 5: the gain is 1.0 kg/day even where Skia cannot start, and opens its records', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp({ device: await weighedFarm(), path: '/reports' });
  await press(/^Dates/);
  await press(/^Last 12 months/);
  await press(/^Weight gain/);
  expect(await screen.findAllByText('1.0 kg/day')).toHaveLength(2);
  expect(await screen.findByText(/The chart cannot be drawn/)).toBeVisible();
  logged.mockRestore();

  await press(/^Ewes/);
  expect(await screen.findAllByText('Weighed 20 Ewes')).toHaveLength(2);
  expect(app.pathname()).toBe('/records');
});

test('acceptance 8: Export CSV opens Subscribe and makes no file', async () => {
  const app = await renderApp({ device: await weighedFarm(), path: '/reports/reconciliation' });
  await press('Export CSV');
  expect(app.pathname()).toBe('/subscribe');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a subscriber with no signal is told why there is no file', async () => {
  await renderApp({ device: await weighedFarm(), path: '/reports', subscribed: true });
  await press('Export PDF');
  expect(await screen.findByText(/^You are offline/)).toBeVisible();
  expect(shareAsync).not.toHaveBeenCalled();
});
