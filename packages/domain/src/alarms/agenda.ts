import type { Alarm } from '../model/alarm';
import { daysBetween, localDay } from '../values/day';
import type { Format } from '../values/format';
import { momentOn, pendingDay } from './occurrences';

export interface AgendaItem {
  alarm: Alarm;
  state: 'overdue' | 'snoozed' | 'upcoming' | 'done';
  /** When it fell or falls due, or when its snooze ends. */
  at: number;
}

export function agendaItem(alarm: Alarm, nowMs: number): AgendaItem {
  const pending = pendingDay(alarm);
  const at = momentOn(alarm, pending ?? alarm.dueOn);
  const { snoozedUntil = 0 } = alarm;
  if (!pending) return { alarm, state: 'done', at };
  if (at > nowMs) return { alarm, state: 'upcoming', at };
  if (snoozedUntil > nowMs) return { alarm, state: 'snoozed', at: snoozedUntil };
  return { alarm, state: 'overdue', at };
}

/** Soonest first, which puts the overdue on top. Finished alarms come last, latest first. */
export function agenda(alarms: readonly Alarm[], nowMs: number): AgendaItem[] {
  const items = alarms
    .filter((alarm) => !alarm.deletedAt)
    .map((alarm) => agendaItem(alarm, nowMs))
    .sort((a, b) => a.at - b.at);
  const isDone = ({ state }: AgendaItem): boolean => state === 'done';
  return [...items.filter((item) => !isDone(item)), ...items.filter(isDone).reverse()];
}

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

/** "Tomorrow, 6:00 am" */
export function describeWhen(atMs: number, nowMs: number, format: Format): string {
  const day = localDay(atMs);
  const near = NEAR_DAYS[daysBetween(localDay(nowMs), day) + 1];
  return `${near ?? format.day(day)}, ${format.time(atMs)}`;
}
