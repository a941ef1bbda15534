import { orderAfter } from '@stockbook/domain/ledger/day-order';
import type { Place } from '@stockbook/domain/ledger/entry';
import { type Attachment, type Health, healthSchema } from '@stockbook/domain/model/attachment';
import { type Day, isDay } from '@stockbook/domain/values/day';
import { type Problem, refuse, refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { keepClearanceAlarm } from '../alarms/clearance-alarm';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { readLastOrder } from '../ledger/entries';
import { requireRow } from '../store/rows';
import { readLatestArrival } from './latest-arrival';
import { attach, type Parent } from './save-attachment';

export interface HealthInput extends Omit<Health, 'dayOrder'> {
  /** Whether to have an alarm on the day that the withholding clears. */
  alarm?: boolean;
}

const typedHealth = healthSchema.omit('dayOrder');

const tidy = (text: string | undefined): string | undefined => text?.trim() || undefined;

function tidied(input: HealthInput): HealthInput {
  return {
    ...input,
    product: input.product.trim(),
    treatment: tidy(input.treatment),
    dose: tidy(input.dose),
    batch: tidy(input.batch),
  };
}

/** An edit may keep a date that another device's clock allowed. */
export function healthProblems(input: HealthInput, today: Day, before?: Health): Problem[] {
  const problems = schemaProblems(typedHealth, withoutUndefined(tidied(input)));
  if (isDay(input.date) && input.date > today && input.date !== before?.date) {
    problems.push({ field: 'date', message: 'The date cannot be later than today.' });
  }
  return problems.map(({ field, message }) => ({ field: `health.${field}`, message }));
}

/** A new entry goes last in its day. An edit keeps its place unless its date changes. */
async function healthFrom(
  change: FarmChange,
  input: Omit<HealthInput, 'alarm'>,
  before?: Health,
): Promise<Health> {
  const { device } = change;
  refuseAny(healthProblems(input, device.today(), before));
  const dayOrder =
    before?.date === input.date
      ? before.dayOrder
      : orderAfter(await readLastOrder(change, input.date), device.now());
  return { ...before, ...tidied(input), dayOrder };
}

/** One mob's treatment goes on the record that brought it to where it is. */
async function parentOf(change: FarmChange, treated: Parent | Place, day: Day): Promise<Parent> {
  if ('parentId' in treated) return treated;
  const arrival = await readLatestArrival(change, treated, day);
  if (!arrival) refuse('treated', 'None of that stock was there on that date.');
  return { parentType: 'transaction', parentId: arrival.id };
}

/** A form passes the same `id` each time it tries, so that a double tap saves once. */
export function addTreatment(
  device: Device,
  farmId: string,
  treated: Parent | Place,
  { alarm, ...input }: HealthInput,
  id?: string,
): Promise<Attachment> {
  return changeFarm(device, farmId, async (change) => {
    const health = await healthFrom(change, input);
    const parent = await parentOf(change, treated, health.date);
    const saved = await attach(change, parent, { kind: 'health', health }, id);
    await keepClearanceAlarm(change, saved, alarm);
    return saved;
  });
}

export function editTreatment(
  device: Device,
  farmId: string,
  id: string,
  { alarm, ...input }: HealthInput,
  treated?: Parent | Place,
  opened?: Attachment,
): Promise<Attachment> {
  return changeFarm(device, farmId, async (change) => {
    const before = await requireRow(change, 'attachments', id);
    const health = await healthFrom(change, input, before.health);
    const { parentType, parentId } = await parentOf(change, treated ?? before, health.date);
    const saved = await change.edit('attachments', id, { health, parentType, parentId }, opened);
    await keepClearanceAlarm(change, saved, alarm);
    return saved;
  });
}
