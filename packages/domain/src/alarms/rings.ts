import type { Alarm } from '../model/alarm';
import { ringTimes } from './occurrences';

/** iOS keeps 64 pending notifications, and drops the rest without a word. */
export const MOST_SCHEDULED = 60;

export interface FarmAlarms {
  farmId: string;
  farmName: string;
  alarms: readonly Alarm[];
}

/** What a tap on a notification has to find, with the app closed or on another farm. */
export interface AlarmAddress {
  farmId: string;
  alarmId: string;
}

/** One sounding of one alarm. */
export interface Ring extends AlarmAddress {
  /** The same each time that the schedule is worked out. */
  id: string;
  at: number;
  title: string;
  /** The farm's name, after any warning. */
  detail: string;
}

/** The next rings after `afterMs`, across every farm. */
export function soonestRings(farms: readonly FarmAlarms[], afterMs: number): Ring[] {
  let rings: Ring[] = [];
  for (const { farmId, farmName, alarms } of farms) {
    for (const alarm of alarms) {
      const { id: alarmId, title, deletedAt } = alarm;
      const [first] = deletedAt ? [] : ringTimes(alarm, afterMs, 1);
      if (first === undefined || first >= (rings[MOST_SCHEDULED - 1]?.at ?? Infinity)) continue;
      for (const at of ringTimes(alarm, afterMs, MOST_SCHEDULED)) {
        rings.push({ id: `${alarmId}@${at}`, at, title, farmId, detail: farmName, alarmId });
      }
      rings = rings.sort((a, b) => a.at - b.at).slice(0, MOST_SCHEDULED);
    }
  }
  return rings;
}
