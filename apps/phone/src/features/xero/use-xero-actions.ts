import { fetchXeroOutcomes } from '@stockbook/device/xero/outcomes';
import * as routes from '@stockbook/protocol/xero';
import { useQueryClient } from '@tanstack/react-query';
import { openConsentPage, returnUrlFor } from '@/platform/consent-page';
import { useFarm } from '@/services/farm';
import { useApi } from '../account/session-context';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useBackups } from '../backup/backups-context';
import { statusKey } from './use-xero';

const XERO_PATH = '/xero';

interface XeroActions {
  connect: () => Promise<void>;
  finishConnecting: (answer: { state: string; code: string }) => Promise<void>;
  chooseOrganisation: (tenantId: string) => Promise<void>;
  saveSettings: (settings: routes.XeroSettings) => Promise<void>;
  send: (request?: routes.XeroSendRequest) => Promise<void>;
  check: () => Promise<void>;
  leaveOut: (which: string) => Promise<void>;
  disconnect: () => Promise<void>;
}

export function useXeroActions(): XeroActions {
  const api = useApi();
  const { farmId, device } = useFarm();
  const backups = useBackups();
  const queries = useQueryClient();
  const { whenSubscribed } = useSubscriptionGate();
  const query = { farmId };
  const show = async (reply: Promise<routes.XeroStatus>): Promise<void> => {
    const status = await reply;
    await queries.cancelQueries({ queryKey: statusKey(farmId) });
    queries.setQueryData(statusKey(farmId), status);
    // The change itself has been made, and the next backup fetches whatever this misses.
    await fetchXeroOutcomes({ device, client: api, farmId }).catch(() => undefined);
  };
  // The server works from its own copy of the farm.
  const afterBackup = (work: () => Promise<void>): Promise<void> =>
    whenSubscribed(() => backups.backUpAndWait(farmId).then(work));

  return {
    connect: () =>
      afterBackup(async () => {
        const body = { returnUrl: returnUrlFor(XERO_PATH) };
        await openConsentPage((await api.call(routes.connectXero, { query, body })).url, XERO_PATH);
      }),
    finishConnecting: (body) => show(api.call(routes.finishConnectingXero, { query, body })),
    chooseOrganisation: (tenantId) =>
      show(api.call(routes.chooseXeroOrganisation, { query, body: { tenantId } })),
    saveSettings: (body) => show(api.call(routes.saveXeroSettings, { query, body })),
    send: (body = {}) => afterBackup(() => show(api.call(routes.sendToXero, { query, body }))),
    check: () => show(api.call(routes.checkXero, { query })),
    leaveOut: (which) => show(api.call(routes.leaveOutOfXero, { query, body: { which } })),
    disconnect: () => show(api.call(routes.disconnectXero, { query })),
  };
}
