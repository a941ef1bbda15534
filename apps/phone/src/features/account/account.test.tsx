import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { testFarm } from '../../../../../test/support/test-farm';
import { answer, fill, press, renderApp } from '../../../test/render-app';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  maybeCompleteAuthSession: jest.fn(),
}));

const profileWith = (status) => ({
  email: 'farmer@example.com',
  hasPassword: false,
  subscription: { status, billing: true },
});

/** Answers these paths, and has no signal for any other. A reply with a `code` is a refusal. */
const answering = (replies) => async (url) => {
  const body = replies[url.replace('http://server.test', '')];
  if (!body) throw new TypeError('Network request failed');
  return { ok: !body.code, json: async () => body };
};

afterEach(() => delete process.env.EXPO_PUBLIC_HIDE_CHECKOUT);

test('the first sign-in says what is wrong at each step', async () => {
  const replies = {};
  const { network } = await renderApp({ signedIn: false, fetch: answering(replies) });
  act(() => network.set('offline'));
  expect(screen.getByText('Connect to sign in the first time')).toBeOnTheScreen();
  act(() => network.set('wifi'));

  await fill('Email', 'farmer');
  await press('Email me a code');
  await screen.findByText('Enter your email address, like name@example.com.');
  await fill('Email', 'farmer@example.com');
  await press('Email me a code');
  await screen.findByText('Cannot reach the server. Check your signal and try again.');

  // A code that was sent earlier can still be entered.
  replies['/auth/code'] = { code: 'rateLimited', message: 'Too many tries.' };
  replies['/auth/sign-in'] = {
    profile: profileWith('none'),
    tokens: { accessToken: 'access', refreshToken: 'refresh' },
  };
  await press('Email me a code');
  await screen.findByText('Too many tries.');
  await fill('Code', '123456');
  expect(await screen.findByText('Create your first farm')).toBeOnTheScreen();
});

test('an ended sign-in offers Continue offline, and signing out warns of unsent changes', async () => {
  const { device } = await testFarm();
  const ended = { code: 'unauthorized', message: 'Ended.' };
  const { session } = await renderApp({
    device,
    path: '/more',
    fetch: answering({ '/account': ended, '/auth/refresh': ended }),
  });
  await press('Continue offline');
  await press(/^Account/);
  await press('Sign out');
  expect((await answer('Sign out anyway')).message).toContain('Not backed up yet: 7 changes.');
  await waitFor(() => expect(session.stored.current()).toBeUndefined());
});

test('the status is checked on return from checkout', async () => {
  const replies = {
    '/subscription/refresh': profileWith('none').subscription,
    '/checkout': { url: 'https://checkout.example.com' },
  };
  jest.mocked(openBrowserAsync).mockImplementation(async () => {
    replies['/subscription/refresh'] = profileWith('active').subscription;
  });
  await renderApp({ path: '/subscribe', fetch: answering(replies) });
  await press('Subscribe');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(openBrowserAsync).toHaveBeenCalledWith('https://checkout.example.com');
});

test('offline the last status stands, and checkout can be hidden on one platform', async () => {
  process.env.EXPO_PUBLIC_HIDE_CHECKOUT = 'ios';
  await renderApp({ path: '/subscribe', subscribed: true });
  await screen.findByText('This is the last known status');
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.queryAllByText('Manage or cancel')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
