import { createFarm } from '@stockbook/device/setup/farms';
import { screen } from '@testing-library/react-native';
import { testFarm } from '../../../../../test/support/test-farm';
import { fill, press, renderApp, toasts } from '../../../test/render-app';

test('a new account makes a farm with starter stock, and enters what it has', async () => {
  const app = await renderApp();
  await press('Create your first farm');
  await press('Create farm');
  expect(await screen.findByText('Enter a name.')).toBeVisible();

  await fill('Farm name', 'River Flat');
  await press('Sheep');
  await press('Create farm');
  await fill('Ewes', '120,5');
  await fill('Rams', '4');
  await press('Save opening stock');
  expect(await screen.findByText(/Enter a whole number of head/)).toBeVisible();
  expect(toasts()).toEqual([]);

  await fill('Ewes', '120');
  await press('Save opening stock');
  expect(await screen.findByLabelText('124 head on hand')).toBeVisible();
  expect(app.pathname()).toBe('/');
});

test('the farm that was last open is opened at the next start', async () => {
  const { device, record } = await testFarm();
  await record('2025-03-01', 'purchase', 20);
  await createFarm(device, { name: 'Back Block', currency: 'NZD', weightUnit: 'kg' });
  const app = await renderApp({ device });
  expect(await screen.findByText('1 to reconcile')).toBeVisible();
  await press(/Test Hills/);
  await screen.findByLabelText('20 head on hand');
  app.close();

  await renderApp({ device });
  expect(await screen.findByLabelText('20 head on hand')).toBeVisible();
});
