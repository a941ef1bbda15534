import { changeFarm } from '@stockbook/device/farm-change';
import { listRecords } from '@stockbook/device/records/list-records';
import { editFarm } from '@stockbook/device/setup/farms';
import { addNamed, deleteNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { taggedSteers } from '../../../../../test/support/tagged-steers';
import { testFarm } from '../../../../../test/support/test-farm';
import { chooseWhen, fill, press, renderApp, tapThrough, toasts } from '../../../test/render-app';

async function farmWithEwes() {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'opening', 100);
  const records = async () => (await listRecords(farm.device, farm.farmId)).records;
  return { ...farm, records };
}

test('from Home, a birth or death takes 4 taps at most, a transfer 6 and a sale 8', async () => {
  const farm = await farmWithEwes();
  const works = await addNamed(farm.device, farm.farmId, 'contacts', {
    name: 'Valley Meats',
    role: 'buyer',
  });
  const app = await renderApp({ device: farm.device });

  expect(await tapThrough('Record', 'Death', ['Head', '1'], 'Weather', 'Save')).toBeLessThanOrEqual(
    4,
  );
  expect(
    await tapThrough('Record', 'Transfer', ['Head', '40'], /^To:/, /^South/, 'Save'),
  ).toBeLessThanOrEqual(6);
  const docket = [['Price per head', '142,5'], /^Sold to:/, 'Valley Meats', ['Reference', 'WB-1']];
  expect(await tapThrough('Record', 'Sale', ['Head', '10'], ...docket, 'Save')).toBeLessThanOrEqual(
    8,
  );
  expect(await tapThrough('Record', 'Birth', ['Head', '3'], 'Save')).toBeLessThanOrEqual(4);

  expect(await screen.findByLabelText('92 head on hand')).toBeVisible();
  expect(app.pathname()).toBe('/');
  expect(toasts().at(-1)).toBe('Saved: 3 Lambs born');
  expect(await farm.records()).toMatchObject([
    { kind: 'birth', date: farm.device.today(), stockTypeId: farm.lambs, locationId: farm.south },
    { kind: 'sale', locationId: farm.south, pricePerHeadE4: 1_425_000, contactId: works.id },
    { kind: 'transfer', locationId: farm.north, toLocationId: farm.south },
    { kind: 'death', cause: 'Weather' },
    { kind: 'opening' },
  ]);
});

test('a form says when that day already has such a record', async () => {
  const farm = await farmWithEwes();
  await farm.record(farm.device.today(), 'death', 3);
  await renderApp({ device: farm.device, path: '/records/new?kind=death' });
  await fill('Head', '3');
  expect(await screen.findByText('Already recorded that day: 3 Ewes died')).toBeVisible();
  await fill('Head', '2');
  expect(screen.queryByText(/^Already recorded/)).toBeNull();
});

test('tags are asked for only on the species that wears them', async () => {
  const farm = await taggedSteers();
  await editNamed(farm.device, farm.farmId, 'stockTypes', farm.steers, { species: 'beef' });
  await farm.record('2025-03-01', 'opening', 100);
  await renderApp({
    device: farm.device,
    path: `/records/new?kind=death&stockTypeId=${farm.steers}`,
  });
  expect(await screen.findByText('Tagged animals')).toBeVisible();
  await tapThrough(/^Stock type/, /^Ewes/);
  expect(screen.queryByText('Tagged animals')).toBeNull();
  await press(/^Add tags/);
  expect(screen.getByText('Tagged animals')).toBeVisible();
});

test('a full disk says so and keeps the form, and a double tap then saves once', async () => {
  const farm = await farmWithEwes();
  const limitPages = (pages) =>
    farm.device.store.read((sql) => sql.exec(`PRAGMA max_page_count = ${pages}`));
  await renderApp({ device: farm.device, path: '/records/new?kind=birth' });
  // Otherwise a record could fit in the spare room of a page.
  await farm.device.store.read((sql) =>
    sql.exec(`CREATE TABLE ballast (bytes);
      CREATE TRIGGER heavy AFTER INSERT ON records BEGIN INSERT INTO ballast VALUES (zeroblob(1e6)); END`),
  );
  await limitPages(1);
  await fill('Head', '7');
  await press('Save');
  expect(await screen.findByText(/^Not saved: this device’s storage is full/)).toBeVisible();
  expect(toasts()).toEqual([]);
  expect(await farm.records()).toHaveLength(1);
  expect(screen.getByLabelText('Head')).toHaveDisplayValue('7');

  await limitPages(100_000);
  const save = screen.getByRole('button', { name: 'Save and add another' });
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(toasts()).toEqual(['Saved: 7 Lambs born']);
  expect(await farm.records()).toHaveLength(2);
  expect(screen.getByLabelText('Head')).toHaveDisplayValue('');
});

test('a late second tap on Save and add another reports no failure, and Save then ends the run', async () => {
  const farm = await farmWithEwes();
  const app = await renderApp({ device: farm.device });
  await tapThrough(
    'Record',
    'Birth',
    ['Head', '7'],
    'Save and add another',
    'Save and add another',
  );
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  await press('Save');
  expect(await screen.findByLabelText('107 head on hand')).toBeVisible();
  expect(app.pathname()).toBe('/');
});

test('Save on the fresh form after a purchase with a reference ends the run', async () => {
  const farm = await farmWithEwes();
  await renderApp({ device: farm.device, path: '/records/new?kind=purchase' });
  await tapThrough(['Head', '7'], ['Reference', 'WB-9'], 'Save and add another');
  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('WB-9');
  await press('Save');
  expect(await screen.findByLabelText('107 head on hand')).toBeVisible();
  expect(await farm.records()).toHaveLength(2);
});

test('changing Priced by carries the price over, and rounding never alters the total', async () => {
  const farm = await farmWithEwes();
  await renderApp({ device: farm.device, path: '/records/new?kind=purchase' });
  await tapThrough(['Head', '20'], ['Price per head', '275'], ['Total weight', '1000'], 'Per kg');
  expect(screen.getByLabelText('Price per kg')).toHaveDisplayValue('5.50');
  await press('Total price');
  expect(screen.getByDisplayValue('5500')).toBeVisible();

  await fill('Head', '347');
  await act(async () => fireEvent.changeText(screen.getByDisplayValue('5500'), '50000'));
  await press('Per head');
  expect(screen.getByLabelText('Price per head')).toHaveDisplayValue('144.09');
  await press('Save');
  expect((await farm.records())[0]).toMatchObject({ priceMode: 'total', totalCents: 5_000_000 });
});

test('a double tap on Save does not press the Delete that appears beneath it', async () => {
  const farm = await farmWithEwes();
  const [{ id }] = await farm.records();
  await renderApp({ device: farm.device, path: `/records/${id}` });
  const tap = async (name, timeStamp) => {
    const button = await screen.findByRole('button', { name });
    await act(async () =>
      fireEvent.press(button, { timeStamp, nativeEvent: { pageX: 90, pageY: 800 } }),
    );
  };
  await tapThrough('Edit', ['Head', '101']);
  await tap('Save', 1000);
  await tap('Delete', 1200);
  expect(await farm.records()).toMatchObject([{ quantityMilli: 101_000 }]);
  await tap('Delete', 3000);
  expect(await farm.records()).toEqual([]);
});

test('a count shows what is missing, and a sale that day is asked about the count and the withholding', async () => {
  const farm = await farmWithEwes();
  await farm.record('2025-03-01', 'treatment', 0, { product: 'Long drench', meatDays: 3650 });
  await renderApp({ device: farm.device, path: '/records/new?kind=count' });
  await fill('Head counted', '93');
  expect(await screen.findByText('7 missing')).toBeVisible();
  await tapThrough('Save', 'Record', 'Sale', ['Head', '4'], 'Save');

  await press('Before the count');
  expect(await screen.findByText(/Long drench: clear on 28 Feb 2035/)).toBeVisible();
  await press('Go back');
  expect(await farm.records()).toHaveLength(3);
  await tapThrough('Save', 'Before the count', 'Sell anyway');
  expect(await screen.findByLabelText('93 head on hand')).toBeVisible();
  expect((await farm.records()).map(({ kind }) => kind)).toEqual([
    'count',
    'sale',
    'treatment',
    'opening',
  ]);
});

test.each([
  ['Go back', 100],
  ['Bring back anyway', 96],
])('undoing the delete of a withheld sale asks, and %s leaves %i', async (choice, head) => {
  const { device, record } = await farmWithEwes();
  const { id } = await record('2025-03-10', 'sale', 4);
  await record('2025-03-01', 'treatment', 0, { product: 'Drench', meatDays: 14 });
  await renderApp({ device, path: `/records/${id}` });
  await tapThrough('Delete', 'Undo');
  expect(await screen.findByText(/Drench: clear on 16 Mar 2025/)).toBeVisible();
  await press(choice);
  expect(await screen.findByLabelText(`${head} head on hand`)).toBeVisible();
});

test('a half-filled docket in lb outlasts the app, and is priced per 100 lb', async () => {
  const { device, farmId } = await farmWithEwes();
  await editFarm(device, farmId, { weightUnit: 'lb' });
  const app = await renderApp({ device, path: '/records/new?kind=purchase' });
  await tapThrough(['Head', '144'], 'Per lb', 'Each 100 lb', ['Price per 100 lb', '248.50']);
  app.close();

  await renderApp({ device, path: '/record' });
  await tapThrough('Purchase, unfinished', ['Average weight', '845']);
  expect(screen.getByLabelText('Total: $302,374.80')).toBeVisible();
  await tapThrough('Add a fee', 'Freight', ['Freight', '625.20']);
  expect(screen.getByLabelText('Net: $303,000.00')).toBeVisible();
  await press('Start again');
  expect(screen.getByLabelText('Head')).toHaveDisplayValue('');
});

test('an unfinished form is not saved into a location that has since been deleted', async () => {
  const { device, farmId, south, records } = await farmWithEwes();
  const app = await renderApp({ device, path: '/records/new?kind=birth' });
  await tapThrough(/^Location:/, /^South/, ['Head', '3']);
  app.close();
  await deleteNamed(device, farmId, 'locations', south);

  await renderApp({ device, path: '/record' });
  await tapThrough('Birth, unfinished', 'Save');
  expect(await screen.findByText('Choose a location.')).toBeVisible();
  expect(await records()).toHaveLength(1);
});

test('stock can be moved after another phone has deleted its type and its location', async () => {
  const { device, farmId, lambs, north, south, record, records } = await farmWithEwes();
  await record('2025-03-01', 'birth', 3, { stockTypeId: lambs, locationId: south });
  await record('2025-03-02', 'death', 1);
  await changeFarm(device, farmId, async (change) => {
    await change.remove('stockTypes', lambs);
    await change.remove('locations', south);
  });
  await renderApp({ device, path: '/records/new?kind=transfer' });
  await tapThrough(/^Stock type:/, /^Lambs/);
  expect(screen.getByLabelText(/^From: South/)).toBeVisible();
  await tapThrough(/^To:/, /^North/, ['Head', '3'], 'Save');
  expect((await records())[0]).toMatchObject({ stockTypeId: lambs, toLocationId: north });
});

test('deaths back-dated in the system’s date picker are held to a later sale', async () => {
  const { device, record } = await testFarm();
  await record('2025-03-01', 'purchase', 100);
  await record('2025-06-01', 'sale', 90);
  await renderApp({ device, path: '/records/new?kind=death' });
  await chooseWhen('Date', new Date('2025-04-01T23:30'));
  await fill('Head', '20');
  await press('Save');
  expect(screen.getByLabelText('Date: 1 Apr 2025')).toBeVisible();
  expect(await screen.findByText(/^Only 10 on hand.*1 Jun 2025/)).toBeVisible();
});

test('both ends of a range are chosen in one visit to the dates sheet', async () => {
  const { device } = await farmWithEwes();
  await renderApp({ device, path: '/records?kind=opening' });
  await press('Dates');
  await chooseWhen('From', new Date(2025, 1, 1, 12));
  await chooseWhen('To', new Date(2025, 2, 31, 12));
  await press('Done');
  expect(await screen.findByText(/Feb.* – .*Mar/)).toBeVisible();
});

test('an edit keeps its side of that day’s count, and is asked again only at another place', async () => {
  const { device, south, record, records } = await farmWithEwes();
  const { id } = await record('2025-04-01', 'birth', 4);
  await record('2025-04-01', 'count', 90);
  await record('2025-04-01', 'count', 7, { locationId: south });
  const kinds = async () => (await records()).map(({ kind }) => kind);
  await renderApp({ device, path: `/records/${id}` });

  await tapThrough('Edit', ['Head', '3'], 'Save');
  expect((await records())[2]).toMatchObject({ id, quantityMilli: 3000 });
  expect(await screen.findByText('This came before the count')).toBeVisible();
  await tapThrough('Change the order', 'After the count', 'Edit');
  expect(await kinds()).toEqual(['count', 'birth', 'count', 'opening']);

  await tapThrough(/^Location:/, /^South/, 'Save');
  expect(await screen.findByText('Which came first at South?')).toBeVisible();
  await press('After the count');
  await screen.findByRole('button', { name: 'Edit' });
  expect(await kinds()).toEqual(['birth', 'count', 'count', 'opening']);
});

test('a reconciled trade leaves the list even while other work holds the store', async () => {
  const { device, record } = await farmWithEwes();
  await record('2025-04-01', 'sale', 10, { priceMode: 'total', totalCents: 100_000 });
  await record('2025-04-02', 'sale', 20);
  const sqlite = await device.store.read(async (sql) => sql);
  const exec = async (script) => {
    const reconciled = await sqlite.all('SELECT 1 FROM records WHERE reconciled_at IS NOT NULL');
    await sqlite.exec(script);
    if (reconciled.length > 0) busyOnceSaved.all = () => new Promise(() => undefined);
  };
  const busyOnceSaved = { ...sqlite, exec };
  await renderApp({ device, path: '/reconcile', openSqlite: async () => busyOnceSaved });
  await press(/^Sold 10 Ewes/);
  await press('Mark reconciled');

  expect(await screen.findByRole('button', { name: /^Sold 20 Ewes/ })).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Sold 10 Ewes')).toBeNull());
});
