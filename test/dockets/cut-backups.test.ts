import { bringBack, readConflicts } from '@stockbook/device/attention/conflicts';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { readFarm } from '@stockbook/device/device';
import { keepLinesHere } from '@stockbook/device/dockets/mend-docket';
import { setPaid } from '@stockbook/device/dockets/payment';
import { listRecords } from '@stockbook/device/records/list-records';
import { editRecord, unreconcileRecord } from '@stockbook/device/records/save-record';
import { goAhead } from '@stockbook/domain/corrections/question';
import { docketIdOf } from '@stockbook/domain/dockets/docket';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { sumOf } from '@stockbook/domain/values/decimal';
import { Refusal } from '@stockbook/domain/values/refusal';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import { readDocket } from '@stockbook/server/farms/read-docket';
import { expect, test } from 'vitest';
import { seededRandom } from '../../dev/seeded-random';
import { backedUpFarm, serverForFile } from '../backup/support';
import { choosing } from '../support/choosing';
import { docketOn, enterDocket, headOf } from './support';

const server = serverForFile();
Object.assign(SYNC_LIMITS, { batchRows: 2, pageSize: 1000 });

const CUT = new Error('The signal went.');
const terms = { docketFees: [{ label: 'Freight', basis: 'amount', valueE4: 1_000_100 }] };
const answer = (question) => choosing('home')(question) ?? goAhead(question);

/** A client that is cut off after so many calls. */
function cutAfter(client, calls) {
  const cut =
    (call) =>
    (...args) =>
      calls-- > 0 ? call(...args) : Promise.reject(CUT);
  return { ...client, call: cut(client.call), text: cut(client.text) };
}

test.each([1, 5, 15])(
  'with backups cut part-way, a docket that reads as whole is one save’s, and all end whole (seed %d)',
  async (seed) => {
    const random = seededRandom(seed);
    const oneOf = (items) => items[random.between(0, items.length - 1)];
    const first = await backedUpFarm(server);
    const { farmId, client } = first;
    await first.record('2026-03-02', 'birth', 500);
    for (const day of [1, 2, 3]) await first.record(`2026-04-0${day}`, 'sale', 64);
    await first.backUp();
    const phones = [first, { ...first, device: await first.anotherPhone() }];
    const salesOn = async ({ device }) =>
      (await listRecords(device, farmId, { kind: 'sale' })).records;
    const docketsOn = async (phone) =>
      Promise.all(
        [...new Set((await salesOn(phone)).map(docketIdOf))].map((id) => docketOn(phone, id)),
      );

    async function act(phone) {
      const on = [phone.device, farmId];
      const dockets = await docketsOn(phone);
      const chosen = [...new Set([oneOf(dockets), oneOf(dockets)])].slice(0, random.between(1, 2));
      const [head, ...others] = chosen.flatMap(headOf);
      const { id } = oneOf(await salesOn(phone));
      const enter = (all) =>
        enterDocket(
          phone,
          chosen,
          all.map((each) => [each, random.between(90, 110)]),
          { terms, answer, reconcile: random.between(0, 2) === 0 },
        );
      await oneOf([
        () => head > 1 && enter([head - 1, ...others, 1]),
        () => head && enter([head, ...others]),
        () => editRecord(...on, id, { notes: String(random.between(0, 999)) }),
        () => unreconcileRecord(...on, id),
        () => setPaid(...on, id, '2026-05-01'),
        async () => {
          const [conflict] = await readFarm(...on, (farm) => readConflicts(farm, 1));
          if (conflict) await bringBack(...on, conflict, { unreconcile: true, answer });
        },
        ...Array(3).fill(() =>
          backUpFarm(phone.device, cutAfter(client, random.between(1, 12)), farmId),
        ),
      ])();
    }

    for (let step = 0; step < 40; step++) {
      const phone = oneOf(phones);
      await act(phone).catch((error) => {
        if (!(error instanceof Refusal) && error !== CUT) throw error;
      });
      const here = await docketsOn(phone);
      const onServer = await Promise.all(here.map(({ id }) => readDocket(server.db, farmId, id)));
      for (const { state, lines } of [...here, ...onServer]) {
        if (state !== 'whole' || !lines[0]?.docketFees) continue;
        expect(sumOf(lines, (line) => tradeAmounts(line).fees.at(-1)?.cents ?? 0)).toBe(10_001);
      }
    }

    const settle = async () => {
      for (const { device } of [...phones, ...phones, ...phones]) await first.backUp(device);
    };
    await settle();
    const settled = await docketsOn(first);
    expect(
      settled.filter(({ state, strays }) => state === 'arriving' || strays.length > 0),
    ).toEqual([]);
    for (const { id } of settled) await keepLinesHere(first.device, farmId, id);
    await settle();
    const [ours, theirs] = await Promise.all(phones.map(docketsOn));
    expect(ours.filter(({ state }) => state !== 'whole')).toEqual([]);
    expect(theirs).toEqual(ours);
  },
);
