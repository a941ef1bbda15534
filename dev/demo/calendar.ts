import type { Diary } from './diary';

export interface Job {
  days: string[];
  work: (diary: Diary) => Promise<void>;
}

/** Work that is done every year on each of these days, given as MM-DD with spaces between. */
export function on(days: string, work: Job['work']): Job {
  return { days: days.split(' '), work };
}

/** These days of each of these months, as a job lists them. */
export function eachMonth(
  days: number[],
  months = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return months
    .flatMap((month) => days.map((day) => `${twoDigits(month)}-${twoDigits(day)}`))
    .join(' ');
}
