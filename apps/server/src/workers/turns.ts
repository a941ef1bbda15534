import { ApiError } from '@stockbook/protocol/api-error';
import pLimit, { type LimitFunction } from 'p-limit';

const RETRY_AFTER_SECONDS = 5;

interface Place {
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  leave(): void;
}

/** Each account works at one thing at a time, so it is never more than one ahead of another. */
export class Turns {
  private readonly accounts = new Map<string, { places: number; alone: LimitFunction }>();
  private readonly together: LimitFunction;

  constructor(private readonly limits: { threads: number; places: number; whenFull: string }) {
    this.together = pLimit(limits.threads);
  }

  /** Refuses when the account already has all its places. */
  join(userId: string): Place {
    const account = this.accounts.get(userId) ?? { places: 0, alone: pLimit(1) };
    if (account.places >= this.limits.places) {
      throw new ApiError('busy', this.limits.whenFull, { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    account.places++;
    this.accounts.set(userId, account);
    return {
      inTurn: (work) => account.alone(() => this.together(work)),
      leave: () => {
        if (--account.places === 0) this.accounts.delete(userId);
      },
    };
  }
}
