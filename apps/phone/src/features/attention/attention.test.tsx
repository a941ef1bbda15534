import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readFarm } from '@stockbook/device/device';
import { editRecord } from '@stockbook/device/records/save-record';
import { act, screen, waitFor } from '@testing-library/react-native';
import { testFarm } from '../../../../../test/support/test-farm';
import { fill, press, renderApp, toasts } from '../../../test/render-app';

test('saving a form over another phone’s change, which came while it was open, is a conflict', async () => {
  const { device, farmId, record } = await testFarm();
  const { id } = await record('2025-03-01', 'birth', 100);
  await renderApp({ device, path: `/records/${id}/edit` });
  await fill('Head', '101');
  const otherPhone = { ...device, writerId: 'other' };
  await act(() => editRecord(otherPhone, farmId, id, { quantityMilli: 110_000 }));
  await press('Save');

  await waitFor(() => expect(toasts()).toContain('Saved'));
  expect(await readFarm(device, farmId, (farm) => readConflicts(farm, 5))).toMatchObject([
    { lost: { quantityMilli: 110_000 }, current: { quantityMilli: 101_000 } },
  ]);
});

test('a change to another field that came while the form was open can be kept as well', async () => {
  const { device, farmId, record } = await testFarm();
  const { id } = await record('2025-03-01', 'birth', 100);
  await renderApp({ device, path: `/records/${id}/edit` });
  await fill('Head', '101');
  await act(() => editRecord({ ...device, writerId: 'other' }, farmId, id, { notes: 'Twins' }));
  await press('Save');

  await waitFor(() => expect(toasts()).toContain('Saved'));
  expect(await readFarm(device, farmId, (farm) => readConflicts(farm, 5))).toMatchObject([
    { both: { quantityMilli: 101_000, notes: 'Twins' } },
  ]);
});

test('refused rows that are tried again are not called settled before the server takes them', async () => {
  const { device, record } = await testFarm();
  const { id } = await record('2025-03-01', 'birth', 100);
  await device.store.write((sql) =>
    sql.run(`UPDATE outbox SET refusal = 'Too many.' WHERE row_id = ?`, [id]),
  );
  let dropConnection;
  const dropped = new Promise((resolve) => (dropConnection = resolve));
  const fetch = jest.fn(() =>
    dropped.then(() => Promise.reject(new TypeError('Network request failed'))),
  );
  await renderApp({ device, fetch, path: '/attention' });

  await press('Try again');
  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(expect.stringMatching(/backup$/), expect.anything()),
  );
  // Queries tell the screen on a timer, and the clock here is a fake one.
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText('Too many.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();

  dropConnection();
  expect(await screen.findByText('Waiting to back up')).toBeVisible();
});
