import type { FileHandle } from 'node:fs/promises';
import type { ApiError } from '@stockbook/protocol/api-error';
import type { Checked, Route } from '@stockbook/protocol/route';
import type { Database } from '../db/database';
import type { Call } from '../http/serve';

type Chunks = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

/** What a job that has written a file says of it. */
export interface Download {
  name: string;
  type: string;
}

export type Write = (chunks: Chunks) => Promise<void>;

export type JobCall<Of extends Route> = Omit<Call<Of>, 'request' | 'reply'> & {
  db: Database;
} & (Of['reply'] extends 'bytes' ? { write: Write } : unknown);

type Answer<Of extends Route> = Of['reply'] extends 'bytes' ? Download : Checked<Of, 'reply'>;

/** A route whose work grows with the farm, and so is done on a worker thread. */
export interface Job {
  route: Route;
  work(call: { db: Database; write?: Write }): Promise<unknown>;
}

/** `work` needs no signal: once its client has gone, its next query or chunk throws. */
export function job<Of extends Route>(
  route: Of,
  work: (call: JobCall<Of>) => Promise<Answer<Of>>,
): Job {
  return { route, work };
}

export const makesFile = ({ reply }: Route): boolean => reply === 'bytes';

/** What crosses to a worker thread. */
export interface Task {
  /** The job's place in the list that both threads have. */
  index: number;
  call: object;
  /** Shared memory, set to 1 when the client has gone. */
  gone: Int32Array;
}

export function newTask(index: number, call: object): Task {
  return { index, call, gone: new Int32Array(new SharedArrayBuffer(4)) };
}

export function stopTask({ gone }: Task): void {
  Atomics.store(gone, 0, 1);
}

export type Made = { json: Uint8Array<ArrayBuffer> } | ({ file: FileHandle } & Download);

/** What comes back. An error loses its own fields on the way, so they travel beside it. */
export type Outcome = Made | { error: Error; fields: Partial<ApiError> };
