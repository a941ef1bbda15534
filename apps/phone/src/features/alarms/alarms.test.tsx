import { saveAlarm } from '@stockbook/device/alarms/alarms';
import { setting } from '@stockbook/device/store/settings';
import { addDays, localDay } from '@stockbook/domain/values/day';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { notifier } from '@/platform/notifier';
import { openNodeDevice } from '../../../../../dev/node-device/node-device';
import { testFarm } from '../../../../../test/support/test-farm';
import { fill, press, renderApp } from '../../../test/render-app';
import { system } from '../../../test/stand-ins/notifications';
import { pressButtonInBackground } from './buttons';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const newFarm = async () => testFarm(await openNodeDevice({ now: () => Date.now() }));
const pendingDays = () => system.pending().map(({ trigger }) => localDay(trigger.date));
const inDays = (days) => addDays(localDay(Date.now()), days);
const alarm = (fields) => ({
  title: 'Drench',
  dueOn: inDays(1),
  dueTime: '06:00',
  repeat: 'none',
  ...fields,
});

/** The app comes back to the front at a later time. */
const wakeAt = (time) =>
  act(async () => {
    jest.setSystemTime(time);
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

beforeEach(() => {
  system.reset();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? 34 : '18.0');
});

test('the first save asks for permission, then the soonest 60 are scheduled, topped up, and cleared at sign-out', async () => {
  const { device } = await newFarm();
  const { session } = await renderApp({
    device,
    path: `/alarms/new?title=Troughs&dueOn=${inDays(30)}`,
  });
  await press('Daily');
  expect(system.prompts).toBe(0);
  await press('Save');
  await waitFor(() => expect(pendingDays()).toHaveLength(60));
  expect(system.prompts).toBe(1);
  expect([pendingDays()[0], pendingDays()[59]]).toEqual([inDays(30), inDays(89)]);
  expect(system.pending()[0].content).toMatchObject({ title: 'Troughs', body: 'Test Hills' });

  await press('See all alarms');
  if (Platform.OS === 'android') {
    await press('Allow exact alarms');
    expect(jest.mocked(startActivityAsync).mock.lastCall[0]).toBe(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  }
  await waitFor(() => expect(screen.queryByText('Alarms may ring late')).toBeNull());

  const delivered = system.pending().slice(0, 10);
  for (const { identifier } of delivered) system.scheduled.delete(identifier);
  await wakeAt(delivered[9].trigger.date + 60_000);
  await waitFor(() => expect(pendingDays()[59]).toBe(inDays(60)));
  await act(async () => system.tap(delivered[9], 'snooze'));
  await waitFor(() => expect(pendingDays()[0]).toBe(inDays(0)));
  // The second is an older notification's, and must not finish tomorrow's as well.
  for (const each of [delivered[9], delivered[8]]) await act(async () => system.tap(each, 'done'));
  await waitFor(() => expect(pendingDays()[0]).toBe(inDays(1)));

  await act(() => session.stored.change(() => undefined));
  await waitFor(() => expect(pendingDays()).toEqual([]));
});

test('alarms outlast the app, and a tap from a cold start opens the linked record in its own farm', async () => {
  const home = await newFarm();
  const client = await testFarm(home.device);
  const { device } = home;
  const { id } = await client.record(device.today(), 'purchase', 20);
  await saveAlarm(device, client.farmId, alarm({ linkedId: id }));
  await device.store.write((sql) => setting('lastFarmId').write(sql, home.farmId));
  system.prompts = 1;
  const { close } = await renderApp({ device });
  await waitFor(() => expect(pendingDays()).toEqual([inDays(1)]));
  await act(async () => close());

  system.tap(system.pending()[0]);
  const { pathname } = await renderApp({ device });
  expect(await screen.findByRole('heading', { name: 'Bought 20 Ewes' })).toBeOnTheScreen();
  expect(pathname()).toBe(`/records/${id}`);
  expect(system.lastResponse).toBeNull();
});

test('a treatment offers an alarm for its clear day, which rings inside the app when permission is denied', async () => {
  const { device, ewes, record } = await newFarm();
  await record(device.today(), 'purchase', 20);
  system.allows = false;
  await renderApp({ device, path: `/records/new?kind=treatment&stockTypeId=${ewes}` });
  await fill('Product', 'Pour-on');
  await fill('Meat withholding', '14');
  fireEvent(await screen.findByLabelText('Alarm on the day it clears'), 'valueChange', true);
  await press('Save');
  await press('See all alarms');
  expect(await screen.findByText('Alarms will only show inside the app')).toBeOnTheScreen();
  expect([system.prompts, pendingDays()]).toEqual([1, []]);

  await wakeAt(new Date(`${inDays(15)}T07:00`));
  await press('Done');
  expect(await screen.findByText('Finished')).toBeOnTheScreen();
  expect(screen.getByText('Pour-on withholding clears')).toBeOnTheScreen();
});

test('a button opens the app only where it would otherwise be lost, and Android snoozes in the background', async () => {
  const { device, farmId } = await newFarm();
  const { id: alarmId } = await saveAlarm(device, farmId, alarm({ dueOn: inDays(-1) }));
  await notifier.askPermission();
  const opening = system.buttons.filter(({ options }) => options.opensAppToForeground);
  expect(opening.map(({ identifier }) => identifier)).toEqual(
    Platform.OS === 'ios' ? ['snooze'] : [],
  );
  if (Platform.OS === 'ios') return;

  const { services } = await renderApp({ device });
  notifier.onResponseInBackground((response) => pressButtonInBackground(services, response));
  const content = { dataString: JSON.stringify({ farmId, alarmId }) };
  const data = {
    actionIdentifier: 'snooze',
    notification: { request: { identifier: 'ring', content } },
  };
  await act(() => jest.mocked(defineTask).mock.lastCall[1]({ data }));
  expect(system.pending()).toMatchObject([{ content: { title: 'Drench' } }]);
});
