import { listRecords } from '@stockbook/device/records/list-records';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { screen } from '@testing-library/react-native';
import { testFarm } from '../../../../../test/support/test-farm';
import { chooseWhen, fill, press, renderApp, tapThrough } from '../../../test/render-app';

async function farmWithEwes() {
  const farm = await testFarm();
  const opening = await farm.record('2025-03-01', 'opening', 550);
  const records = async (kind) => (await listRecords(farm.device, farm.farmId, { kind })).records;
  return { ...farm, opening, records };
}

test('a treatment needs its product and its days, and a half-filled one outlasts the app', async () => {
  const { device, records } = await farmWithEwes();
  const app = await renderApp({ device, path: '/records/new?kind=treatment' });
  await press('Save');
  expect(await screen.findByText('Enter the product.')).toBeVisible();
  expect(screen.getByText('Enter whole days, from 0 to 3,650.')).toBeVisible();
  await tapThrough(/^Stock type:/, /^All livestock/, /^Location:/, /^Everywhere/, [
    'Product',
    'Dip',
  ]);
  app.close();

  await renderApp({ device, path: '/record' });
  await tapThrough(/^Treatment/, ['Meat withholding', '0'], 'Save');
  expect(await records('treatment')).toMatchObject([
    { stockTypeId: ALL_LIVESTOCK, everywhere: true, product: 'Dip', meatDays: 0, quantityMilli: 0 },
  ]);
});

test('a product is remembered but for its batch, and comes out of the shed in step with edits', async () => {
  const { device, farmId, record, records, stockOf } = await farmWithEwes();
  const drum = await addNamed(device, farmId, 'stockTypes', {
    name: 'Drench',
    category: 'other',
    unit: 'L',
  });
  await record('2025-03-01', 'opening', 20, { stockTypeId: drum.id });
  const label = { product: 'Triple oral', dose: '10 mL', meatDays: 14, esiDays: 42 };
  await record('2025-03-02', 'treatment', 0, { ...label, batch: 'B7' });
  await renderApp({ device, path: '/health' });
  await tapThrough(
    'Record a treatment',
    'Triple oral',
    'Take it out of the shed',
    /^Drench/,
    ['Amount used', '25'],
    'Save',
  );
  expect(await screen.findByText(/^Only 20/)).toBeVisible();
  await tapThrough(['Amount used', '5.5'], 'Save');
  const [saved] = await records('treatment');
  expect(saved).toMatchObject({ ...label, date: device.today() });
  expect(saved.batch).toBeUndefined();
  expect(await stockOf(drum.id)).toMatchObject({ quantityMilli: 14_500 });

  await tapThrough(/^Withheld · clear/, 'Edit');
  expect(await screen.findByLabelText('Amount used')).toHaveDisplayValue('5.5');
  await tapThrough(/^Taken from the shed:/, 'Nothing', 'Save');
  expect(await screen.findByText(/All 550 head were treated/)).toBeVisible();
  expect(await stockOf(drum.id)).toMatchObject({ quantityMilli: 20_000 });
});

test('one treated from a record shows on it, and stays behind when the move says so', async () => {
  const { device, ewes, opening, stockOf } = await farmWithEwes();
  const app = await renderApp({ device, path: `/records/${opening.id}` });
  await tapThrough('Record a treatment', ['Head treated', '1'], ['Product', 'Penicillin']);
  await fill('Meat withholding', '3650');
  await chooseWhen('Date', new Date('2025-04-01T12:00'));
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Penicillin' })).toBeVisible();
  app.close();

  await renderApp({ device, path: '/records/new?kind=transfer' });
  await tapThrough(['Head', '412'], /^To:/, /^South/, 'Stayed', 'Save');
  const { locations } = await stockOf(ewes);
  expect(locations.map(({ quantityMilli, withheld }) => [quantityMilli, withheld?.head])).toEqual([
    [138_000, 1],
    [412_000, undefined],
  ]);
});
