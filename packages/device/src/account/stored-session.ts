import type { Profile, Tokens } from '@stockbook/protocol/auth';
import { APP_SESSION_KEY as KEY } from '@stockbook/protocol/website';
import { Watched } from '../backup/watched';
import type { Secrets } from './secrets';

export interface SignedIn {
  /** Names the account's data on this phone. */
  accountId: string;
  /** As the server last gave it. Offline, this stands. */
  profile: Profile;
  /** Absent once the server has ended the sign-in. The account's records stay open. */
  tokens?: Tokens;
}

/** Who is signed in. A change is kept in the secure store before anything acts on it. */
export class StoredSession extends Watched<{ signedIn?: SignedIn }> {
  #lastChange: Promise<unknown> = Promise.resolve();
  readonly #secrets: Secrets;

  private constructor(secrets: Secrets, signedIn: SignedIn | undefined) {
    super({ signedIn });
    this.#secrets = secrets;
  }

  static async open(secrets: Secrets): Promise<StoredSession> {
    const text = await secrets.get(KEY);
    return new StoredSession(secrets, text ? (JSON.parse(text) as SignedIn) : undefined);
  }

  readonly current = (): SignedIn | undefined => this.get().signedIn;

  /** Changes take turns, so that a late reply cannot write over a sign-out. */
  change(next: (current: SignedIn | undefined) => SignedIn | undefined): Promise<void> {
    const changed = this.#lastChange.then(async () => {
      const value = next(this.current());
      if (JSON.stringify(value) === JSON.stringify(this.current())) return;
      await (value ? this.#secrets.set(KEY, JSON.stringify(value)) : this.#secrets.remove(KEY));
      this.show({ signedIn: value });
    });
    this.#lastChange = changed.catch(() => undefined);
    return changed;
  }
}
