import { Backups } from '@stockbook/device/backup/backups';
import { isDue, USUAL_SCHEDULE } from '@stockbook/device/backup/schedule';
import { expect, onTestFinished, test } from 'vitest';
import { rowsOnServer } from '../support/backed-up-farm';
import { testFarm } from '../support/test-farm';
import { backedUpFarm, network, serverForFile, writeRecords } from './support';

const server = serverForFile();
const HOUR_MS = 3_600_000;

const recordsOnServer = async ({ farmId }) =>
  (await rowsOnServer(server, farmId)).transactions.length;

test('with nothing set, every farm on the phone is backed up soon after a change', async () => {
  const first = await backedUpFarm(server);
  const backups = new Backups(first.device, first.client, network('cellular'));
  onTestFinished(backups.start());
  const second = await testFarm(first.device);
  await writeRecords(first, 2);
  await writeRecords(second, 5);
  await expect.poll(() => Promise.all([first, second].map(recordsOnServer))).toEqual([3, 5]);
  await backups.backUpWhatIsDue();
});

test('a backup asked for offline outlasts a restart, and runs on reconnecting', async () => {
  const farm = await backedUpFarm(server);
  const signal = network('offline');
  const beforeRestart = new Backups(farm.device, farm.client, signal);
  await beforeRestart.setSchedule({ automatic: false });
  await writeRecords(farm, 3);
  expect(await beforeRestart.backUpNow()).toEqual([]);

  const backups = new Backups(farm.device, farm.client, signal);
  onTestFinished(backups.start());
  signal.become('cellular');
  await expect.poll(() => recordsOnServer(farm)).toBe(4);
  await expect.poll(() => backups.get().schedule.requested).toBe(false);
  await writeRecords(farm, 1);
  expect(await backups.backUpWhatIsDue()).toEqual([]);
});

test('a backup asked for as another is ending sends what that one missed', async () => {
  const farm = await backedUpFarm(server);
  let second;
  const client = farm.account.clientWith(async (url, init) => {
    if (url.endsWith('/check') && !second) {
      await writeRecords(farm, 2);
      second = backups.backUpNow();
    }
    return fetch(url, init);
  });
  const backups = new Backups(farm.device, client, network('wifi'));
  await backups.setSchedule({ automatic: false });
  await backups.backUpNow();
  expect(await second).toMatchObject([{ sent: { records: 2 } }]);
});

test.each([
  ['daily', 23, 'wifi', true, false],
  ['daily', 24, 'cellular', false, true],
  ['daily', -24 * 365, 'cellular', false, true],
  ['onOpenWifi', 1, 'wifi', true, true],
  ['onOpenWifi', 48, 'wifi', false, false],
  ['onOpenWifi', 48, 'cellular', true, false],
])(
  '%s, %i hours on, over %s, newly opened %s: due is %s',
  (interval, hours, connection, newlyOpened, due) => {
    const now = { nowMs: hours * HOUR_MS, connection, newlyOpened };
    expect(isDue({ ...USUAL_SCHEDULE, interval }, { runs: [], syncedAt: 0 }, now)).toBe(due);
  },
);
