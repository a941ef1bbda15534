import { migrate } from './migrations/migrate';
import type { Sqlite, SqlValue } from './sqlite';

/** A write that did not happen. Its message is for the user. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(
      /full|quota|no space|enough space/i.test(String(cause))
        ? 'Not saved: this device’s storage is full. Free some space, then try again.'
        : 'Not saved: this device could not write to its storage. Try again.',
      { cause },
    );
    this.name = 'StorageError';
  }
}

/** Only what SQLite itself reports is blamed on storage. */
function withStorageErrors(sql: Sqlite): Sqlite {
  const fail = (error: unknown): never => {
    throw new StorageError(error);
  };
  return {
    exec: (script) => sql.exec(script).catch(fail),
    run: (statement, params) => sql.run(statement, params).catch(fail),
    all: <Result>(query: string, params?: SqlValue[]) => sql.all<Result>(query, params).catch(fail),
    close: () => sql.close(),
  };
}

/**
 * The one way in to SQLite. Work takes turns, since there is one connection: a read let in
 * during a transaction would see rows that may yet be rolled back. So work must not wait on
 * the network, or on other work of the store.
 */
export class Store {
  /** How many have been asked for. */
  turns = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private halted?: Promise<void>;

  private constructor(private readonly sql: Sqlite) {}

  static async open(sql: Sqlite): Promise<Store> {
    // The cache of 16 MB holds a large farm's last few years. The usual 2 MB holds a few months.
    await sql.exec(
      'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000',
    );
    const store = new Store(sql);
    await migrate(sql, (work) => store.write(work));
    return store;
  }

  read<Result>(work: (sql: Sqlite) => Promise<Result>): Promise<Result> {
    this.turns++;
    const turn = this.lastTurn.then(() => work(this.sql));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /**
   * One transaction. It rejects with a StorageError or what `work` threw, and then nothing was written.
   * `committed` runs before any other work gets its turn.
   */
  write<Result>(
    work: (sql: Sqlite) => Promise<Result>,
    committed?: (result: Result) => void,
  ): Promise<Result> {
    // A commit must outlast a flat battery before the app says "Saved".
    return this.transact('FULL', work, committed);
  }

  /**
   * A `write` that does not wait for the disk, for work that would simply be done again. A flat
   * battery may undo it, whole, until the next `write` commits.
   */
  writeRepeatable<Result>(work: (sql: Sqlite) => Promise<Result>): Promise<Result> {
    return this.transact('NORMAL', work);
  }

  close(): Promise<void> {
    return this.read((sql) => sql.close());
  }

  /** Closes, and leaves later work waiting where `close` would fail it. */
  halt(): Promise<void> {
    this.halted ??= this.close();
    this.lastTurn = new Promise(() => undefined);
    return this.halted;
  }

  private transact<Result>(
    synchronous: 'FULL' | 'NORMAL',
    work: (sql: Sqlite) => Promise<Result>,
    committed?: (result: Result) => void,
  ): Promise<Result> {
    return this.read(async () => {
      const sql = withStorageErrors(this.sql);
      let result: Result;
      try {
        await sql.exec(`PRAGMA synchronous = ${synchronous}; BEGIN IMMEDIATE`);
        result = await work(sql);
        await sql.exec('COMMIT');
      } catch (error) {
        // After some failures SQLite has rolled back by itself, and objects to being asked.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
      committed?.(result);
      return result;
    });
  }
}
