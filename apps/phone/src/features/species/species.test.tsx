import { saveTraits } from '@stockbook/device/setup/traits';
import { screen } from '@testing-library/react-native';
import { testFarm } from '../../../../../test/support/test-farm';
import { fill, press, renderApp } from '../../../test/render-app';

test('the currency proposes the rest, and a deer farm starts with its species', async () => {
  await renderApp();
  await press('Create your first farm');
  await fill('Farm name', 'High Country');
  await press(/^Currency/);
  await press(/^USD/);
  expect(screen.getByRole('radio', { name: 'Pounds' })).toBeChecked();
  expect(screen.getByText('Financial year from January')).toBeVisible();
  await press('Deer');
  await press('Sheep');
  await press('Create farm');
  await fill('Hinds', '200');
  await fill('Ewes', '50');
  await press('Save opening stock');
  expect(await screen.findByText('200 head · 70 AU')).toBeVisible();
});

test('the offer of species changes nothing, and once put away stays away', async () => {
  const { device, record, steers } = await testFarm();
  await record('2026-05-01', 'opening', 100);
  await record('2026-05-01', 'opening', 9, { stockTypeId: steers });
  const app = await renderApp({ device });
  await press(/^See what your farm carries/);
  expect(await screen.findByLabelText('Stock units of Steers')).toHaveDisplayValue('5');
  await press('Back');
  await press('No thanks');
  app.close();

  await renderApp({ device });
  await screen.findByLabelText('109 head on hand');
  expect(screen.queryByText(/See what your farm carries|Beef cattle| SU/)).toBeNull();
});

test('a new type takes its species and stock units from its name, until they are set', async () => {
  const { device, farmId, ewes } = await testFarm();
  await saveTraits(device, farmId, 'SU', [{ id: ewes, species: 'sheep', stockUnitsMilli: 1000 }]);
  await renderApp({ device, path: '/setup/stock-types' });
  await press('New stock type');
  await fill('Name', 'Stud bulls');
  await press('Beef cattle, 5.5 SU a head');
  await fill('Stock units a head', '6');
  await press('Save');
  await press(/^Stud bulls/);
  expect(await screen.findByText('Beef cattle, 6 SU a head')).toBeVisible();
});

test('a farm that only counts sheep has the other kinds and reports one step away', async () => {
  const { device, record } = await testFarm();
  await record('2026-05-01', 'opening', 100);
  const app = await renderApp({ device, path: '/record' });
  expect(screen.queryByText(/Arrived|Mating/)).toBeNull();
  await press('Something else');
  expect(screen.getByText('Arrived')).toBeVisible();
  app.close();

  await renderApp({ device, path: '/reports' });
  expect(screen.queryByText('Grazing')).toBeNull();
  await press('More reports');
  await press(/^Grazing/);
  expect(await screen.findByText('Rested 0 days')).toBeVisible();
});
