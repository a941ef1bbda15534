import { randomBytes } from 'node:crypto';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { accountIdOf, openSession } from '@stockbook/device/account/session';
import type { Device } from '@stockbook/device/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Alert, Platform } from 'react-native';
import { type Connection, type Services, ServicesContext } from '@/services/services';
import { createSignal } from '@/services/signal';
import { memorySecrets } from '../../../dev/node-device/memory-secrets';
import { openNodeDevice } from '../../../dev/node-device/node-device';

const EMAIL = 'farmer@example.com';

// The router's tests run on fake timers anyway. From noon on a set day, none meets midnight.
beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-07T12:00') }));

interface Options extends Partial<Services> {
  /** Holds the farms to start with. The app opens the same database, so it can be read after. */
  device?: Device;
  path?: string;
  signedIn?: boolean;
  subscribed?: boolean;
  /** Stands for the server. Without it the phone is offline. */
  fetch?: typeof fetch;
}

/** The whole app, with its real routes, on real SQLite. */
export async function renderApp(options: Options = {}) {
  const {
    device = await openNodeDevice(),
    path = '/',
    signedIn = true,
    subscribed,
    fetch,
    ...overrides
  } = options;
  const network = createSignal<Connection>(fetch ? 'wifi' : 'offline');
  const session = await openSession({
    secrets: memorySecrets(),
    serverUrl: 'http://server.test',
    fetch: fetch ?? (() => Promise.reject(new TypeError('Network request failed'))),
  });
  if (signedIn) {
    await session.stored.change(() => ({
      accountId: accountIdOf(EMAIL),
      profile: {
        email: EMAIL,
        hasPassword: false,
        subscription: { status: subscribed ? 'active' : 'none', billing: true },
      },
      tokens: { accessToken: 'access', refreshToken: 'refresh' },
    }));
  }
  const sqlite = await device.store.read(async (sql) => sql);
  const services: Services = {
    session: Promise.resolve(session),
    // Left open, so that the app can be started again on the same data.
    openSqlite: async () => ({ ...sqlite, close: async () => undefined }),
    openMediaFiles: () => device.mediaFiles,
    network,
    now: device.now,
    randomBytes,
    locale: 'en-NZ',
    ...overrides,
  };

  const app = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('button');
  return {
    device,
    services,
    network,
    session,
    pathname: () => app.getPathname(),
    close: app.unmount,
  };
}

/** Taps a button, a row, a tab or a choice, and lets whatever that starts finish. */
export async function press(
  name: string | RegExp,
  role: string | RegExp = /button|tab|radio|checkbox/,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fill(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a date or time field, and chooses in the system's picker. */
export async function chooseWhen(label: string, when: Date) {
  await press(new RegExp(`^${label}:`));
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange({}, when));
  } else {
    fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, when);
    // A sheet that holds the field has a Done of its own, further down.
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]));
  }
}

/** Presses a button of the system dialog, and gives the dialog's words. */
export async function answer(label: string) {
  const alert = jest.mocked(Alert.alert);
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [title, message, buttons] = alert.mock.lastCall;
  alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return { title, message };
}

export function toasts() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

/** Gives the number of taps. Typing in a field takes one, unless the form opens in that field. */
export async function tapThrough(...steps) {
  let taps = 0;
  for (const step of steps) {
    if (Array.isArray(step)) {
      if (!(await screen.findByLabelText(step[0])).props.autoFocus) taps += 1;
      await fill(...step);
    } else {
      taps += 1;
      await press(step);
    }
  }
  return taps;
}
