import { bringBack, readConflicts } from '@stockbook/device/attention/conflicts';
import { discardRefused, readRefused } from '@stockbook/device/attention/refused-rows';
import { readFarm } from '@stockbook/device/device';
import { readWaitingMedia } from '@stockbook/device/media/waiting-media';
import { editRecord } from '@stockbook/device/records/save-record';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { goAhead } from '@stockbook/domain/corrections/question';
import { expect, test } from 'vitest';
import { farmFigures } from '../../dev/replay/figures';
import { rowsOnDevice, rowsOnServer, syncAll } from '../support/backed-up-farm';
import { frozen } from '../support/format-1';
import { expectOldFigures, expectOldRows } from './compare';
import { updatedPhone, updatedServer } from './support';

const [allSent] = frozen('all-sent').farms;
const { farmId } = allSent;

const conflictsOn = (device) => readFarm(device, farmId, (farm) => readConflicts(farm, 99));
const disputed = (conflicts) => conflicts.map(({ lost }) => lost.id).sort();

test.each([
  ['server', 'first-phone', 'second-phone'],
  ['server', 'second-phone', 'first-phone'],
  ['server-earlier', 'first-phone', 'second-phone'],
  ['server-earlier', 'second-phone', 'first-phone'],
])(
  'the %s, then the %s, then the %s end as they would have in format 1',
  async (dump, ...names) => {
    const server = await updatedServer(dump);
    const phones = await Promise.all(names.map((name) => updatedPhone(name)));
    await syncAll(server.client, farmId, ...phones);

    const stored = await rowsOnServer(server, farmId);
    // A server that is put back has lost what only it may say, which is how Xero answered.
    if (dump === 'server') expectOldRows(stored, allSent);
    for (const phone of phones) {
      const [refused] = await readFarm(phone, farmId, (farm) => readRefused(farm, 1));
      if (refused) await discardRefused(phone, server.client, farmId, refused);
      const held = await rowsOnDevice(phone, farmId);
      held.transactions = held.transactions.filter(({ id }) => id !== refused?.row.id);
      expect(held).toEqual(stored);
      await expectOldFigures(phone, allSent);
      expect(disputed(await conflictsOn(phone))).toEqual(disputed(allSent.conflicts));
      expect(await readFarm(phone, farmId, readWaitingMedia)).toEqual([]);
    }
  },
);

test('a server put back to format 1 after the phones have worked in format 2 gets it all again', async () => {
  const server = await updatedServer();
  const phones = [await updatedPhone('first-phone'), await updatedPhone('second-phone')];
  await syncAll(server.client, farmId, ...phones);
  const { id } = allSent.rows.attachments.find(({ health }) => health?.product === 'Bull drench');
  await editRecord(phones[1], farmId, id, { batch: 'B12' });
  await syncAll(server.client, farmId, ...phones);

  const putBack = await updatedServer();
  await syncAll(putBack.client, farmId, ...phones);
  // A version that is sent again may gain marks of what it has seen.
  const versionsOn = async (each) =>
    Object.values(await rowsOnServer(each, farmId)).map((rows) =>
      rows.map((row) => ({ ...row, seen: undefined })),
    );
  expect(await versionsOn(putBack)).toEqual(await versionsOn(server));
});

test('versions that lost a conflict in format 1 can be brought back', async () => {
  const phone = await updatedPhone('first-phone');
  const report = async (name) =>
    JSON.stringify(await farmReport(phone, farmId, name, allSent.range));
  const lambsSold = async () =>
    (await farmFigures(phone, farmId, allSent.range)).trading.find(
      (each) => each.stockType === 'Lambs',
    ).total;
  const before = await lambsSold();
  expect(await report('treatments')).not.toContain('2026-07-05');

  for (const conflict of await conflictsOn(phone))
    await bringBack(phone, farmId, conflict, { answer: goAhead });
  // 111 lambs at 8.005 a kg, of 18.7 kg in place of 19.15.
  expect((await lambsSold()) - before).toBeCloseTo(16_615.98 - 17_015.83);
  // Penicillin on 20 June, for 14 days in place of 28.
  expect(await report('treatments')).toContain('2026-07-05');
});
