import { ApiError } from '@stockbook/protocol/api-error';
import * as routes from '@stockbook/protocol/xero';
import { isSubscribed } from '../access/subscription';
import type { FeatureParts } from '../feature';
import { noticePage } from '../http/notice-page';
import { askForCheck } from './check-for-changes';
import { compareSent } from './compare-sent';
import { chooseOrganisation, disconnect, finishConnecting } from './connect';
import { addressInApp, beginConsent, CONSENT_SPENT } from './consent';
import { XeroWorkers } from './jobs';
import { readConnection, requireConnected, throwForUser } from './connections';
import { leaveOut } from './outstanding';
import { queueRecords } from './queue';
import type { XeroJobs, XeroParts } from './service';
import { readChart, saveSettings } from './settings';
import { readStatus } from './status';

/** Each check spends a call of the day's allowance. */
const CHECK_FRESH_MS = 5 * 60_000;

interface Running {
  parts: XeroParts;
  jobs: XeroJobs;
}

async function send(
  { parts, jobs }: Running,
  farmId: string,
  request: routes.XeroSendRequest | 'backup',
): Promise<void> {
  const tenantId = await queueRecords(parts, farmId, request);
  if (tenantId) await jobs.send(tenantId);
}

async function check({ parts, jobs }: Running, farmId: string, unlessWithinMs = 0): Promise<void> {
  const tenantId = await askForCheck(parts, farmId, unlessWithinMs);
  if (tenantId) await jobs.send(tenantId);
}

function start(parts: FeatureParts & XeroParts): Running {
  const { app, db, farmHooks, cleanUps } = parts;
  const jobs = new XeroWorkers(parts);
  app.addHook('onReady', () => jobs.start());
  app.addHook('onClose', () => jobs.stop());
  farmHooks.backupFinished.push(async (farmId, userId) => {
    await compareSent(db, farmId);
    const isOn = (await readConnection(db, farmId))?.settings?.sendOnBackup;
    if (isOn && (await isSubscribed(parts, userId))) await send({ parts, jobs }, farmId, 'backup');
  });
  cleanUps.farm.push((farmId) => disconnect(parts, jobs, farmId));
  return { parts, jobs };
}

export function serveXero(feature: FeatureParts): void {
  const { serve, xero } = feature;
  const running = xero && start({ ...feature, xero });

  async function use<Result>(work: (on: Running) => Promise<Result>): Promise<Result> {
    if (!running) throw new ApiError('notConfigured', 'Xero is not set up on this server.');
    return work(running).catch(throwForUser);
  }
  const change = (
    farmId: string,
    work: (on: Running) => Promise<void>,
  ): Promise<routes.XeroStatus> => use((on) => work(on).then(() => readStatus(on.parts, farmId)));

  serve(routes.getXeroStatus, ({ farmId }) =>
    running ? readStatus(running.parts, farmId) : { state: 'off' as const },
  );
  serve(routes.connectXero, (call) =>
    use(async ({ parts }) => ({ url: await beginConsent(parts, call, call.body.returnUrl) })),
  );
  serve(routes.xeroCallback, async ({ query, reply }) => {
    const address = await use(({ parts }) => addressInApp(parts, query));
    if (!address)
      return noticePage(reply.code(400), { title: 'Not connected', text: CONSENT_SPENT });
    reply.code(303).header('location', address);
    return noticePage(reply, { title: 'Nearly there', text: 'Go back to the app to finish.' });
  });
  serve(routes.finishConnectingXero, (call) =>
    change(call.farmId, ({ parts, jobs }) => finishConnecting(parts, jobs, call, call.body)),
  );
  serve(routes.chooseXeroOrganisation, ({ farmId, body }) =>
    change(farmId, ({ parts }) => chooseOrganisation(parts, farmId, body.tenantId)),
  );
  serve(routes.getXeroAccounts, ({ farmId }) => use(({ parts }) => readChart(parts, farmId)));
  serve(routes.saveXeroSettings, ({ farmId, body }) =>
    change(farmId, ({ parts }) => saveSettings(parts, farmId, body)),
  );
  serve(routes.sendToXero, ({ farmId, body }) =>
    change(farmId, async (on) => {
      const { settings } = await requireConnected(on.parts.db, farmId);
      if (!settings) throw new ApiError('conflict', 'Finish setting up Xero first.');
      await send(on, farmId, body);
      if (!body.recordId) await check(on, farmId);
    }),
  );
  serve(routes.checkXero, ({ farmId }) =>
    change(farmId, (on) => check(on, farmId, CHECK_FRESH_MS)),
  );
  serve(routes.leaveOutOfXero, ({ farmId, body }) =>
    change(farmId, ({ parts }) => leaveOut(parts.db, farmId, body.which)),
  );
  serve(routes.disconnectXero, ({ farmId }) =>
    change(farmId, ({ parts, jobs }) => disconnect(parts, jobs, farmId)),
  );
}
