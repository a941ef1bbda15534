import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { readFarm } from '@stockbook/device/device';
import { findDocket } from '@stockbook/device/dockets/read-docket';
import { saveDocket } from '@stockbook/device/dockets/save-docket';
import { unreconcileRecord } from '@stockbook/device/records/save-record';
import { requireRow } from '@stockbook/device/store/rows';
import { fetchXeroOutcomes } from '@stockbook/device/xero/outcomes';
import { goAhead } from '@stockbook/domain/corrections/question';
import { termsOf } from '@stockbook/domain/dockets/docket';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import { createOrganisation } from '../../dev/xero/organisation';
import { startXero } from '../../dev/xero/start-xero';
import { createWorld } from '../../dev/xero/world';
import { PATIENCE } from '../support/patience';
import { testFarm } from '../support/test-farm';
import { createAccount, startTestServer } from '../support/test-server';
import { xeroCalls } from '../support/test-xero';

const GO_AHEAD = { answer: goAhead };
const UNFINISHED_JOBS = sql`SELECT name FROM pgboss.job WHERE state IN ('created', 'active')`;

/** A backed-up farm with stock to sell, on the real device code. */
export async function tradingFarm(account, existingDevice?) {
  const farm = await testFarm(existingDevice);
  const backUp = (client = account.client) => backUpFarm(farm.device, client, farm.farmId);
  await farm.record('2019-01-01', 'opening', 100_000);
  await backUp();
  const { device, farmId } = farm;
  const join = (opened, terms = {}, changes = []) => {
    const lines = opened.map(({ id, quantityMilli }, at) => ({
      id,
      fields: { quantityMilli, ...changes[at] },
    }));
    return saveDocket(device, farmId, { opened, lines, terms, reconcile: true }, GO_AHEAD);
  };
  return {
    join,
    /** Records each line as a trade, and reconciles them as one docket. */
    async docket(kind, lines, terms) {
      const opened = [];
      for (const [head, fields] of lines)
        opened.push(await farm.record('2025-05-02', kind, head, fields));
      return join(opened, terms);
    },
    /** Unlocks a docket, changes its first line or its terms, and locks it again. */
    async correct({ id }, fields, terms = {}) {
      const { lines } = await findDocket(
        device,
        farmId,
        await unreconcileRecord(device, farmId, id),
      );
      return join(lines, { ...termsOf(lines[0]), ...terms }, [fields]);
    },
    ...farm,
    account,
    backUp,
    xero: xeroCalls(account.client, farm.farmId),
    onPhone: ({ id }) =>
      readFarm(farm.device, farm.farmId, (copy) => requireRow(copy, 'transactions', id)),
    trade: (kind, head, totalCents, { date = '2025-05-02', ...fields } = {}) =>
      farm.record(date, kind, head, { priceMode: 'total', totalCents, reconciledAt: 1, ...fields }),
  };
}

/** One server and one stand-in for a file's tests, on a clock that they can move forward. */
export function useXeroRig() {
  // It ticks when it is read, so that no wait runs out just because the machine is slow.
  let nowMs = Date.now();
  const clock = () => nowMs++;
  const jobsEnd = () =>
    vi.waitUntil(
      async () => (await UNFINISHED_JOBS.execute(rig.server.db)).rows.length === 0,
      PATIENCE,
    );
  const rig = {
    server: undefined,
    standIn: undefined,
    world: undefined,
    books: undefined,
    pass: (ms: number) => void (nowMs += ms),
    creates: () => rig.world.calls.filter((call) => call.idempotencyKey),
    organisation(name: string, currency = 'NZD') {
      rig.world.organisations.push(createOrganisation(name, [currency]));
      return rig.world.organisations.at(-1);
    },
    farm: async (account?) =>
      tradingFarm(account ?? (await createAccount(rig.server, { subscribed: true }))),
    async connectedFarm(settings = {}) {
      const farm = await rig.farm();
      await farm.xero.connect(rig.books, settings);
      return farm;
    },
    /** Waits until nothing is due, and for the job, which may yet pause the organisation. */
    async rest(farm) {
      await expect
        .poll(async () => {
          const { state, progress } = await farm.xero.status();
          return state === 'connected' && progress.nextTryInMs === 0;
        })
        .toBe(false);
      await jobsEnd();
    },
    /** Backs up, lets the server do what it can, and fetches the outcome. */
    async sync(farm) {
      await farm.backUp();
      await rig.rest(farm);
      await fetchXeroOutcomes({ ...farm, client: farm.account.client });
    },
  };

  beforeAll(async () => {
    rig.standIn = await startXero({ now: clock });
    rig.world = rig.standIn.world;
    rig.server = await startTestServer(({ url, databaseUrl }) => ({
      clock,
      xero: { app: rig.standIn.register(url), databaseUrl, pollSeconds: 0.2 },
    }));
  });
  beforeEach(async () => {
    await rig.server.db.deleteFrom('xero_links').execute();
    await rig.server.db.deleteFrom('xero_users').execute();
    // Every test has the same Xero user, whom a job left by the last one would act on.
    await jobsEnd();
    await sql`DELETE FROM pgboss.job`.execute(rig.server.db);
    const { redirectUris } = rig.world;
    Object.assign(rig.world, createWorld(clock), { redirectUris, fault: undefined });
    rig.books = rig.world.organisations[0];
  });
  afterAll(async () => {
    await rig.server.close();
    await rig.standIn.close();
  });
  return rig;
}

/** Spoils the next creates with these faults, one each. */
export function spoilCreates(world, ...faults) {
  world.fault = (call) => (call.idempotencyKey ? faults.shift() : undefined);
}
