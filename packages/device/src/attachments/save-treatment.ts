import { orderAfter } from '@stockbook/domain/ledger/day-order';
import type { Attachment, Health } from '@stockbook/domain/model/attachment';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { readLastOrder } from '../ledger/entries';
import { requireRow } from '../store/rows';
import { attach, type Parent } from './save-attachment';

export type HealthInput = Omit<Health, 'dayOrder'>;

const tidy = (text: string | undefined): string | undefined => text?.trim() || undefined;

/** A new entry goes last in its day. An edit keeps its place unless its date changes. */
async function healthFrom(
  change: FarmChange,
  input: HealthInput,
  before?: Health,
): Promise<Health> {
  const { device } = change;
  const sameDay = before?.date === input.date;
  if (!sameDay && input.date > device.today()) {
    refuse('health.date', 'The date cannot be later than today.');
  }
  return {
    ...before,
    ...input,
    dayOrder: sameDay
      ? before.dayOrder
      : orderAfter(await readLastOrder(change, input.date), device.now()),
    product: input.product.trim(),
    treatment: tidy(input.treatment),
    dose: tidy(input.dose),
    batch: tidy(input.batch),
  };
}

/** A form passes the same `id` each time it tries, so that a double tap saves once. */
export function addTreatment(
  device: Device,
  farmId: string,
  parent: Parent,
  input: HealthInput,
  id?: string,
): Promise<Attachment> {
  return changeFarm(device, farmId, async (change) =>
    attach(change, parent, { kind: 'health', health: await healthFrom(change, input) }, id),
  );
}

export function editTreatment(
  device: Device,
  farmId: string,
  id: string,
  input: HealthInput,
): Promise<Attachment> {
  return changeFarm(device, farmId, async (change) => {
    const before = await requireRow(change, 'attachments', id);
    return change.edit('attachments', id, {
      health: await healthFrom(change, input, before.health),
    });
  });
}
