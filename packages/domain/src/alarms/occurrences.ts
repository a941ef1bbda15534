import dayjs from 'dayjs';
import type { Alarm } from '../model/alarm';
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  LAST_DAY,
  laterDay,
  localDay,
} from '../values/day';

export type Timing = Pick<Alarm, 'dueOn' | 'dueTime' | 'repeat' | 'doneOn' | 'snoozedUntil'>;

export const REPEAT_LABELS: Record<Alarm['repeat'], string> = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

const LONGEST_STEP_DAYS = { daily: 1, weekly: 7, monthly: 31 };

/** The days that an alarm falls on, from `from` on. */
function* daysFrom({ dueOn, repeat }: Timing, from: Day): Generator<Day, undefined> {
  if (repeat === 'none') {
    if (dueOn >= from) yield dueOn;
    return;
  }
  const stepDays = LONGEST_STEP_DAYS[repeat];
  for (let step = Math.max(0, Math.floor(daysBetween(dueOn, from) / stepDays)); ; step++) {
    // Counted from the first, so that February does not pull the 31st back for good.
    const day = repeat === 'monthly' ? addMonths(dueOn, step) : addDays(dueOn, step * stepDays);
    if (day > LAST_DAY) return;
    if (day >= from) yield day;
  }
}

/** When the wall clock here shows the alarm's time on `day`. */
export function momentOn({ dueTime }: Pick<Timing, 'dueTime'>, day: Day): number {
  return dayjs(`${day}T${dueTime}`).valueOf();
}

export function nextWholeHour(nowMs: number): Pick<Timing, 'dueOn' | 'dueTime'> {
  const next = dayjs(nowMs).add(1, 'hour');
  return { dueOn: localDay(next.valueOf()), dueTime: next.format('HH:00') };
}

function firstDayNotDone({ dueOn, doneOn }: Timing): Day {
  return doneOn ? addDays(doneOn, 1) : dueOn;
}

/** The first occurrence that is not marked done, past or future. */
export function pendingDay(alarm: Timing): Day | undefined {
  return daysFrom(alarm, firstDayNotDone(alarm)).next().value;
}

/** The `doneOn` that "Done" sets: every occurrence so far, or else the next, ahead of its time. */
export function doneDay(alarm: Timing, nowMs: number): Day | undefined {
  let done = pendingDay(alarm);
  if (!done) return alarm.doneOn;
  const recently = addDays(localDay(nowMs), -LONGEST_STEP_DAYS.monthly);
  for (const day of daysFrom(alarm, laterDay(done, recently))) {
    if (momentOn(alarm, day) > nowMs) break;
    done = day;
  }
  return done;
}

/**
 * How far an alarm has got once it is saved with this timing. A new date starts afresh, and a new
 * time of day does not undo a repeating alarm's past. Saving never makes a repeating one overdue.
 */
export function progressOnSaving(
  timing: Timing,
  before: Timing | undefined,
  nowMs: number,
): Pick<Timing, 'doneOn' | 'snoozedUntil'> {
  if (
    before &&
    (['dueOn', 'dueTime', 'repeat'] as const).every((part) => before[part] === timing[part])
  ) {
    return { doneOn: before.doneOn, snoozedUntil: before.snoozedUntil };
  }
  const isDue = (alarm: Timing): boolean => momentOn(alarm, pendingDay(alarm) ?? LAST_DAY) <= nowMs;
  const repeats = timing.repeat !== 'none';
  const carried = repeats && timing.dueOn === before?.dueOn ? before : undefined;
  const saved = { ...timing, doneOn: carried?.doneOn };
  const skipsThePast = repeats && isDue(saved) && !(carried && isDue(carried));
  return { snoozedUntil: undefined, doneOn: skipsThePast ? doneDay(saved, nowMs) : saved.doneOn };
}

/** The first `most` moments after `afterMs` at which the alarm rings, the end of a snooze included. */
export function ringTimes(alarm: Timing, afterMs: number, most: number): number[] {
  const pending = pendingDay(alarm);
  if (!pending) return [];
  const { snoozedUntil = 0 } = alarm;
  const times = snoozedUntil > afterMs ? [snoozedUntil] : [];
  for (const day of daysFrom(alarm, laterDay(pending, localDay(afterMs)))) {
    if (times.length > most) break;
    const at = momentOn(alarm, day);
    if (at > afterMs && at !== snoozedUntil) times.push(at);
  }
  return times.sort((a, b) => a - b).slice(0, most);
}
