import { type Answer, DAY_MS, MINUTE_MS, type World } from './world';

/** One organisation's allowance of calls, over rolling windows. */
export class RateLimits {
  private callTimes: number[] = [];
  private inFlight = 0;

  constructor(private readonly world: World) {}

  async admit<Result extends Answer | undefined>(
    work: () => Promise<Result>,
  ): Promise<Answer | Result> {
    const { limits } = this.world;
    const now = this.world.now();
    const today = (this.callTimes = this.callTimes.filter((time) => time > now - DAY_MS));
    const thisMinute = today.filter((time) => time > now - MINUTE_MS);
    if (today.length >= limits.day) return tooMany('day', (today[0] ?? now) + DAY_MS - now);
    if (thisMinute.length >= limits.minute) {
      return tooMany('minute', (thisMinute[0] ?? now) + MINUTE_MS - now);
    }
    if (this.inFlight >= limits.concurrent) return tooMany('concurrent');

    const remaining = {
      'x-daylimit-remaining': limits.day - today.push(now),
      'x-minlimit-remaining': limits.minute - thisMinute.length - 1,
    };
    this.inFlight += 1;
    const answer = await work().finally(() => (this.inFlight -= 1));
    return answer && { ...answer, headers: { ...remaining, ...answer.headers } };
  }
}

export function tooMany(problem: 'day' | 'minute' | 'concurrent', waitMs?: number): Answer {
  const retry = waitMs === undefined ? undefined : { 'retry-after': Math.ceil(waitMs / 1000) };
  return { status: 429, body: '', headers: { 'x-rate-limit-problem': problem, ...retry } };
}
