import { hasCode, isLostSignal } from '@stockbook/protocol/api-error';

/** What is in flight should arrive in this time, since a signal that drops takes it all along. */
const AIM_MS = 4000;
/** Two seconds on one bar of signal. */
const FIRST_BYTES = 16_000;
const LEAST_BYTES = 1000;
const FIRST_TIMEOUT_MS = 20_000;
/** Tries in a row that get nothing through. */
const MOST_TRIES = 3;

/** Rows' JSON is about this many times as long as it is on the wire. */
export const CHARACTERS_PER_BYTE = 7;

/** Sizes are in the unit that the requests count in: bytes, or characters of JSON. */
interface Requests {
  unitsPerByte: number;
  mostSize: number;
  /** Only requests of this size go side by side, since smaller ones compress worse. */
  fullSize: number;
  mostAtOnce: number;
}

export interface Allowance {
  size: number;
  timeoutMs: number;
}

/** Makes one request. Gives the size that got through, or undefined if there was none to make. */
type Step = (allowance: Allowance) => Promise<number | undefined>;

/** Moves data in requests that fit the link, and gives up only when none gets through. */
export class Transfer {
  private timeoutMs = FIRST_TIMEOUT_MS;
  private readonly done = { requests: 0, bytes: 0 };

  constructor(
    private readonly now: () => number,
    private readonly requests: Requests,
    private bytesInFlight = FIRST_BYTES,
  ) {}

  /**
   * Repeats `step` to the end, and gives the bytes that the link was found to take at once.
   * `rewind` readies it to make again the requests that were cut.
   */
  async run(step: Step, rewind?: () => void): Promise<number> {
    for (let tries = 0; ; rewind?.()) {
      const before = this.done.requests;
      try {
        await this.runUntilFailure(step);
        return this.bytesInFlight;
      } catch (error) {
        tries = this.done.requests > before ? 0 : tries + 1;
        if (!isLostSignal(error) || tries === MOST_TRIES) throw error;
        const fewer =
          tries === 0 ? this.bytesInFlight / 2 : Math.min(this.bytesInFlight / 4, FIRST_BYTES);
        this.setBytesInFlight(fewer);
        // One large row cannot be made smaller.
        if (hasCode(error, 'timeout') && tries > 0) this.timeoutMs = FIRST_TIMEOUT_MS * 2 ** tries;
      }
    }
  }

  /** After a failure it waits for the rest, so that none is still writing when the caller moves on. */
  private async runUntilFailure(step: Step): Promise<void> {
    const running = new Set<Promise<unknown>>();
    const failures: unknown[] = [];
    // A request that gets through may leave more to do, even after a step has found none.
    let foundNoneAfter = -1;
    for (;;) {
      while (
        failures.length === 0 &&
        foundNoneAfter < this.done.requests &&
        running.size < this.atOnce()
      ) {
        const { requests } = this.done;
        const request = this.timed(step)
          .then((made) => made || (foundNoneAfter = Math.max(foundNoneAfter, requests)))
          .catch((error: unknown) => failures.push(error))
          .finally(() => running.delete(request));
        running.add(request);
      }
      if (running.size === 0) break;
      await Promise.race(running);
    }
    if (failures.length > 0) throw failures.find((each) => !isLostSignal(each)) ?? failures[0];
  }

  /** The first request goes alone: it is usually the only one, and it shows how good the link is. */
  private atOnce(): number {
    const { unitsPerByte, fullSize, mostAtOnce } = this.requests;
    const full = Math.floor((this.bytesInFlight * unitsPerByte) / fullSize);
    return this.done.requests === 0 ? 1 : Math.max(1, Math.min(full, mostAtOnce));
  }

  private async timed(step: Step): Promise<boolean> {
    const { unitsPerByte, mostSize } = this.requests;
    const start = { ms: this.now(), bytes: this.done.bytes };
    const share = Math.round((this.bytesInFlight * unitsPerByte) / this.atOnce());
    const size = await step({ size: Math.min(share, mostSize), timeoutMs: this.timeoutMs });
    if (size === undefined) return false;

    const bytes = size / unitsPerByte;
    this.done.requests++;
    this.done.bytes += bytes;
    const tookMs = Math.max(1, this.now() - start.ms);
    const fits = ((this.done.bytes - start.bytes) * AIM_MS) / tookMs;
    // A quick, small request shows neither that the link is slow nor how fast it is.
    const grown = Math.max(this.bytesInFlight, Math.min(fits, this.bytesInFlight + 3 * bytes));
    this.setBytesInFlight(tookMs > AIM_MS ? fits : grown);
    return true;
  }

  private setBytesInFlight(bytes: number): void {
    const { unitsPerByte, mostSize, mostAtOnce } = this.requests;
    const most = (mostSize * mostAtOnce) / unitsPerByte;
    this.bytesInFlight = Math.max(LEAST_BYTES, Math.min(bytes, Math.ceil(most)));
  }
}

/** For a small request that is safe to repeat, so that one cut does not end a whole run. */
export async function retryIfCut<Result>(request: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await request();
    } catch (error) {
      if (!hasCode(error, 'offline') || tries === MOST_TRIES) throw error;
    }
  }
}
