import { type } from 'arktype';
import { day, id, moment, requiredText } from './fields';
import { rowSchema } from './row';

/** The time of an alarm for which only the day is known. */
export const MORNING = '07:00';

export const alarmSchema = rowSchema.merge({
  title: requiredText(120, 'Enter a title.'),
  /** The first occurrence, by the wall clock, so that 06:00 stays 06:00 across daylight saving. */
  dueOn: day,
  dueTime: type(/^([01]\d|2[0-3]):[0-5]\d$/).configure({ message: 'Choose a time.' }),
  repeat: "'none' | 'daily' | 'weekly' | 'monthly'",
  'linkedId?': id,
  /** The day of the latest occurrence that was marked done. */
  'doneOn?': day,
  'snoozedUntil?': moment,
});

export type Alarm = typeof alarmSchema.infer;
