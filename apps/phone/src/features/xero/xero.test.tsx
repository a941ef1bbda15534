import { changeFarm } from '@stockbook/device/farm-change';
import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { openConsentPage } from '@/platform/consent-page';
import { testFarm } from '../../../../../test/support/test-farm';
import { answer, fill, press, renderApp } from '../../../test/render-app';

// A build has these from its native manifest.
Object.assign(Constants, { linkingUri: 'stockbook://' });
Object.assign(Constants.expoConfig, { scheme: 'stockbook' });
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('a sent sale warns before it is unreconciled, and then says that its figures differ', async () => {
  const { device, farmId, record } = await testFarm();
  await record('2025-03-01', 'opening', 20);
  const price = { priceMode: 'total', totalCents: 220_000, reconciledAt: 1 };
  const before = await record('2025-05-02', 'sale', 20, price);
  const after = { ...before, xeroStatus: 'sent', xeroId: 'invoice', xeroNetCents: 220_000 };
  await changeFarm(device, farmId, (change) => change.accept('transactions', [{ before, after }]));
  await renderApp({ device, path: `/records/${before.id}` });
  expect(await screen.findByText('Sent to Xero')).toBeVisible();

  await press('Unreconcile');
  expect((await answer('Unreconcile')).message).toMatch(/sent to Xero.*will not change/);
  await press('Reconcile');
  await fill('Total price', '2300');
  await press('Mark reconciled');
  expect(await screen.findByText('Differs from Xero')).toBeVisible();
  expect(screen.getByText(/Xero has \$2,200\.00, and this comes to \$2,300/)).toBeVisible();
});

test('a failed sale warns too, when its draft is in Xero', async () => {
  const { device, farmId, record } = await testFarm();
  await record('2025-03-01', 'opening', 20);
  const before = await record('2025-05-02', 'sale', 1, {
    priceMode: 'total',
    totalCents: 100,
    reconciledAt: 1,
  });
  const after = { ...before, xeroStatus: 'failed', xeroId: 'invoice', xeroNetCents: 99 };
  await changeFarm(device, farmId, (change) => change.accept('transactions', [{ before, after }]));
  await renderApp({ device, path: `/records/${before.id}` });
  await press('Unreconcile');
  expect((await answer('Keep locked')).message).toMatch(/sent to Xero.*will not change/);
});

test('coming back from Xero spends the code once, and asks the questions', async () => {
  const organisation = { tenantId: 'tenant', name: 'River Flats Partnership' };
  const connected = { state: 'connected', organisationName: organisation.name };
  const progress = {
    ...{ unsent: 2, imported: 0, early: 0, pending: 0, failed: 0, mismatched: 0 },
    ...{ failures: [], outstanding: [], checking: false },
  };
  const chart = {
    accounts: [
      { code: '200', name: 'Sales', kind: 'income' },
      { code: '300', name: 'Purchases', kind: 'expense' },
    ],
    proposed: { salesAccount: '200', purchasesAccount: '300', feesAccount: '300' },
    feeNames: [],
  };
  const statusAfter = {
    '/xero/connect/finish': () => ({ state: 'choosing', organisations: [organisation] }),
    '/xero/organisation': () => connected,
    '/xero/settings': (settings) => ({ ...connected, settings, progress }),
  };
  const sent = [];
  let status = { state: 'disconnected' };
  const fetch = async (url, { body }) => {
    const { pathname } = new URL(url);
    if (!pathname.startsWith('/xero/')) throw new TypeError('Network request failed');
    if (body) status = statusAfter[pathname](sent[sent.push(JSON.parse(body)) - 1]);
    return { ok: true, json: async () => (pathname === '/xero/accounts' ? chart : status) };
  };
  const { device } = await testFarm();
  await renderApp({ device, fetch, subscribed: true, path: '/xero' });
  await screen.findByRole('button', { name: 'Connect to Xero' });

  const link = 'xero?state=s&code=c';
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    if (Platform.OS === 'android') router.navigate(`/${link}`);
    return { type: 'success', url: `stockbook://${link}` };
  });
  await act(() => openConsentPage('http://server.test/consent', '/xero'));
  await press(/River Flats Partnership/);
  await press('Finish connecting');
  expect(await screen.findByText('Choose one.')).toBeVisible();
  await press(/^Do your prices include tax/);
  await press(/^Prices include tax/);
  await press('Finish connecting');

  expect(await screen.findByText('2 trades ready to send')).toBeVisible();
  expect(sent).toEqual([
    { state: 's', code: 'c' },
    { tenantId: 'tenant' },
    { ...chart.proposed, tax: 'inclusive', sendFrom: device.today(), sendOnBackup: true },
  ]);
});
