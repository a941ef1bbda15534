import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readRefused } from '@stockbook/device/attention/refused-rows';
import { readFarm } from '@stockbook/device/device';
import { readPastImports, undoImport } from '@stockbook/device/import/apply-import';
import { readWaitingMedia } from '@stockbook/device/media/waiting-media';
import { readUnfinished } from '@stockbook/device/records/unfinished';
import { deleteRecord, editRecord } from '@stockbook/device/records/save-record';
import { requireRow } from '@stockbook/device/store/rows';
import { goAhead } from '@stockbook/domain/corrections/question';
import { RECORDS, TABLE_NAMES } from '@stockbook/domain/model/tables';
import { viewReport } from '@stockbook/protocol/view';
import { derivedColumns } from '@stockbook/server/farms/derived-columns';
import { rowProblem } from '@stockbook/server/sync/check-rows';
import { expect, test } from 'vitest';
import { restoredPhone, rowsOnDevice, rowsOnServer, stockShown } from '../support/backed-up-farm';
import { frozen, frozenClock } from '../support/format-1';
import { expectOldFigures, expectOldReport, expectOldRows } from './compare';
import { updatedPhone, updatedServer } from './support';

const lostVersions = (conflicts) => conflicts.map(({ lost }) => [lost.id, lost.updatedAt]).sort();

test.each(['first-phone', 'second-phone'])('the %s of format 1 opens whole', async (name) => {
  const device = await updatedPhone(name);
  for (const old of frozen(name).farms) {
    const rows = await rowsOnDevice(device, old.farmId);
    expectOldRows(rows, old);
    await expectOldFigures(device, old);
    expect(stockShown(device, old.farmId).summary.head).toBe(old.head);
    await readFarm(device, old.farmId, async (farm) => {
      expect(lostVersions(await readConflicts(farm, 99))).toEqual(lostVersions(old.conflicts));
      expect(await readRefused(farm, 99)).toMatchObject(old.refused);
      expect(await readWaitingMedia(farm)).toMatchObject(
        old.waitingMedia.map(({ rowId }) => ({ rowId })),
      );

      const outbox = await farm.sql.all('SELECT * FROM outbox WHERE copy = ? ORDER BY entry', [
        farm.copy,
      ]);
      const queued = outbox.map(
        (entry) => rows[entry.table_name].find(({ id }) => id === entry.row_id).id,
      );
      expect(queued.slice(0, old.outbox.length)).toEqual(old.outbox.map(({ id }) => id));
    });
  }
});

test('a half-filled form is still there, and an import can still be undone', async () => {
  const device = await updatedPhone('first-phone');
  const [{ farmId, head }] = frozen('first-phone').farms;
  const { values } = await readUnfinished(device, farmId, 'sale');
  expect(values).toMatchObject({ quantity: '15', pricePerWeight: '8.2', reference: 'VM 56' });
  expect(Object.values(values)).toContain('19.5');

  const [goats] = await readPastImports(device, farmId);
  await undoImport(device, farmId, goats.id);
  expect(stockShown(device, farmId).summary.head).toBe(head - 10);
});

test('a clearing alarm of format 1 still follows its treatment', async () => {
  const device = await updatedPhone('first-phone');
  const [{ farmId, rows }] = frozen('first-phone').farms;
  const { id } = rows.alarms.find(({ title }) => title.startsWith('Long-acting drench'));
  const alarmNow = () => readFarm(device, farmId, (farm) => requireRow(farm, 'alarms', id));

  await editRecord(device, farmId, id, { meatDays: 100 });
  expect((await alarmNow()).dueOn).toBe('2026-10-04');
  await deleteRecord(device, farmId, id, { answer: goAhead });
  expect((await alarmNow()).deletedAt).toBeDefined();
});

test('a dump of format 1 opens whole, on the website and on a new phone', async () => {
  const server = await updatedServer();
  const stored = await server.db.selectFrom(RECORDS).selectAll().execute();
  for (const old of frozen('server').farms) {
    const { farmId, range } = old;
    const rows = await rowsOnServer(server, farmId);
    expectOldRows(rows, old);
    expect(
      TABLE_NAMES.flatMap((table) =>
        rows[table].flatMap((row) => rowProblem(farmId, table, row) ?? []),
      ),
    ).toEqual([]);
    for (const record of rows[RECORDS]) {
      const derived = derivedColumns(RECORDS).map((each) => [each.name, each.of(record) ?? null]);
      expect(stored.find(({ id }) => id === record.id)).toMatchObject(Object.fromEntries(derived));
    }
    for (const report of Object.keys(old.reports)) {
      const shown = await server.client.call(viewReport, {
        params: { farmId, report },
        query: range,
      });
      expectOldReport(shown, report, old);
    }
    await expectOldFigures(await restoredPhone(server.client, farmId, { now: frozenClock }), old);
  }
});
