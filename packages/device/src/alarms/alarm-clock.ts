import { type Ring, soonestRings } from '@stockbook/domain/alarms/rings';
import { groupBy } from '@stockbook/domain/values/group-by';
import type { Device } from '../device';
import { readAllAlarms } from './alarms';
import { stillWithheldNotes } from './still-withheld';

export interface AlarmOutlets {
  /** Hands the system the rings to sound while the app is closed, in place of all that it had. */
  schedule: (rings: readonly Ring[]) => Promise<void>;
  /** An alarm has fallen due with the app open. */
  ring: (ring: Ring) => void;
}

/** Timers stop while a device sleeps, so none is trusted for longer. A failure is retried then too. */
const LONGEST_WAIT_MS = 60_000;

/**
 * Follows the alarms of every farm on the device. A save here, a restore and another device's
 * change all end in a commit, and each commit sets the clock again.
 */
export class AlarmClock {
  private readonly unsubscribe: () => void;
  private rungUpTo: number;
  private scheduled: string | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private work = Promise.resolve();
  private waiting = false;
  private stopped = false;

  constructor(
    private readonly device: Device,
    private readonly outlets: AlarmOutlets,
  ) {
    this.rungUpTo = device.now();
    this.unsubscribe = device.workingSet.subscribe(() => void this.check());
    void this.check();
  }

  /** Schedules afresh, for when the permission, the time zone or the system's own list may have changed. */
  topUp(): Promise<void> {
    this.scheduled = undefined;
    return this.check();
  }

  /** What is scheduled stays scheduled. */
  stop(): void {
    this.stopped = true;
    this.unsubscribe();
    clearTimeout(this.timer);
  }

  private check(): Promise<void> {
    if (this.waiting) return this.work;
    this.waiting = true;
    this.work = this.work.then(async () => {
      this.waiting = false;
      const nextAt = await this.ringAndSchedule().catch(() => {
        this.scheduled = undefined;
        return Infinity;
      });
      clearTimeout(this.timer);
      const waitMs = Math.min(nextAt - this.device.now(), LONGEST_WAIT_MS);
      if (!this.stopped) this.timer = setTimeout(() => void this.check(), waitMs);
    });
    return this.work;
  }

  private async withWarnings(rings: Ring[]): Promise<Ring[]> {
    for (const [farmId, ofFarm] of groupBy(rings, (ring) => ring.farmId)) {
      const notes = await stillWithheldNotes(
        this.device,
        farmId,
        ofFarm.map(({ alarmId }) => alarmId),
      );
      for (const ring of ofFarm)
        ring.detail = [notes.get(ring.alarmId), ring.detail].filter(Boolean).join(' · ');
    }
    return rings;
  }

  /** Gives the time of the next ring. */
  private async ringAndSchedule(): Promise<number> {
    const farms = await readAllAlarms(this.device);
    if (this.stopped) return Infinity;
    const now = this.device.now();
    let rings = await this.withWarnings(soonestRings(farms, Math.min(this.rungUpTo, now)));
    const due = new Map(rings.filter(({ at }) => at <= now).map((ring) => [ring.alarmId, ring]));
    this.rungUpTo = now;
    for (const ring of due.values()) this.outlets.ring(ring);

    if (due.size > 0) rings = await this.withWarnings(soonestRings(farms, now));
    const wanted = JSON.stringify(rings);
    if (wanted !== this.scheduled) {
      this.scheduled = wanted;
      await this.outlets.schedule(rings);
    }
    return rings[0]?.at ?? Infinity;
  }
}
