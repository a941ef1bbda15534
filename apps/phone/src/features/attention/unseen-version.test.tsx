import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readFarm } from '@stockbook/device/device';
import { editRecord } from '@stockbook/device/records/save-record';
import { act, waitFor } from '@testing-library/react-native';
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
