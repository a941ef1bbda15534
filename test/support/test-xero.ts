import type { Client } from '@stockbook/protocol/client';
import * as routes from '@stockbook/protocol/xero';

const RETURN_URL = 'stockbook://xero';

/** What the browser does: allows access on the consent page, and follows it back to the app. */
export async function allowAccess(consentUrl: string, tenantIds: string[], decision = 'allow') {
  const form = [['decision', decision], ...tenantIds.map((id) => ['tenantId', id])];
  const request = { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' } as const;
  const callback = (await fetch(consentUrl, request)).headers.get('location');
  const inApp = (await fetch(callback, { redirect: 'manual' })).headers.get('location');
  return Object.fromEntries(new URL(inApp).searchParams);
}

/** One farm's Xero calls, as the app makes them. */
export function xeroCalls(client: Client, farmId: string) {
  const call = (route, body?) => client.call(route, { query: { farmId }, body });
  const begin = async (returnUrl = RETURN_URL) =>
    (await call(routes.connectXero, { returnUrl })).url;
  const finish = (answer) => call(routes.finishConnectingXero, answer);
  const consent = async (...tenantIds: string[]) =>
    finish(await allowAccess(await begin(), tenantIds));
  const choose = (tenantId: string) => call(routes.chooseXeroOrganisation, { tenantId });
  const chart = () => call(routes.getXeroAccounts);
  const configure = async (settings = {}) => {
    const answers = { tax: 'exclusive', sendFrom: '2020-01-01', sendOnBackup: true };
    return call(routes.saveXeroSettings, { ...answers, ...(await chart()).proposed, ...settings });
  };
  return {
    ...{ begin, finish, consent, choose, chart, configure },
    status: () => call(routes.getXeroStatus),
    sendNow: (request = {}) => call(routes.sendToXero, request),
    check: () => call(routes.checkXero),
    leaveOut: (which) => call(routes.leaveOutOfXero, { which }),
    disconnect: () => call(routes.disconnectXero),
    async connect({ tenantId }: { tenantId: string }, settings = {}) {
      await consent(tenantId);
      await choose(tenantId);
      return configure(settings);
    },
  };
}
