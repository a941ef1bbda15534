import { readFarm } from '@stockbook/device/device';
import { readInOrder } from '@stockbook/device/ledger/read-records';
import { deleteRecord, editRecord, undoDeleteRecord } from '@stockbook/device/records/save-record';
import { Unanswered } from '@stockbook/domain/corrections/question';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import { FIRST_DAY, LAST_DAY } from '@stockbook/domain/values/day';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { choosing } from '../support/choosing';
import { testFarm } from '../support/test-farm';

export const TODAY = '2026-01-20';

/** A farm on a set day, where a question is answered only with the values given. */
export async function correctedFarm() {
  let nowMs = new Date(`${TODAY}T12:00`).getTime();
  const farm = await testFarm(await openNodeDevice({ now: () => nowMs++ }));
  const { device, farmId } = farm;
  const asking = (values) => ({ answer: choosing(...values) });
  const add = (date, kind, head, fields = {}, ...values) =>
    farm.record(date, kind, head, fields, asking(values));
  const balances = () => device.workingSet.list(farmId, 'balances');
  const byPlace = (figure) =>
    Object.fromEntries(
      balances()
        .map((held) => [
          device.workingSet.setup(farmId).locationName(held.locationId),
          figure(held),
        ])
        .filter(([, head]) => head),
    );
  return {
    ...farm,
    add,
    treat: (date, head = 0, fields = {}, ...values) =>
      add(date, 'treatment', head, { product: 'Drench', meatDays: 28, ...fields }, ...values),
    move: (date, head, fields = {}, ...values) =>
      add(date, 'transfer', head, { toLocationId: farm.south, ...fields }, ...values),
    edit: ({ id }, patch, ...values) => editRecord(device, farmId, id, patch, asking(values)),
    remove: ({ id }, ...values) => deleteRecord(device, farmId, id, asking(values)),
    restore: ({ id }, ...values) => undoDeleteRecord(device, farmId, id, asking(values)),
    head: () => byPlace((held) => held.quantityMilli / 1000),
    withheld: () => byPlace((held) => withheldOn(held.withheldParts, TODAY)?.head),
    records: () =>
      readFarm(device, farmId, (copy) => readInOrder(copy, { from: FIRST_DAY, to: LAST_DAY })),
  };
}

/** The question that stops a save, in the words that the user reads. */
export async function asked(saving) {
  const error = await saving.then(
    () => new Error('It saved with no question.'),
    (thrown) => thrown,
  );
  if (!(error instanceof Unanswered)) throw error;
  const { title, choices } = error.question;
  return {
    title,
    text: error.message,
    choices: choices.map(({ label, detail, blocked }) =>
      [label, blocked ?? detail].filter(Boolean).join(': '),
    ),
  };
}

export const inShort = (records) =>
  records.map(({ date, kind, quantityMilli }) => `${date} ${kind} ${quantityMilli / 1000}`);
