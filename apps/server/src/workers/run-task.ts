import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import type { Database } from '../db/database';
import {
  type Download,
  type Job,
  type Made,
  makesFile,
  type Outcome,
  type Task,
  type Write,
} from './job';

/** The file has no name once it is open, so not even a crash leaves a farm's records behind. */
async function makeFile(
  work: (write: Write) => Promise<unknown>,
  stopIfGone: () => void,
): Promise<Made> {
  const path = join(tmpdir(), `stockbook-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    const download = await work(async (chunks) => {
      for await (const chunk of chunks) {
        stopIfGone();
        await file.writeFile(chunk);
      }
    });
    return { ...(download as Download), file };
  } catch (error) {
    await file.close();
    throw error;
  }
}

async function make(job: Job, pool: Database, { call, gone }: Task): Promise<Made> {
  // Piscina's own way to stop a task ends its thread, and the next one takes a second to start.
  function stopIfGone(): void {
    if (Atomics.load(gone, 0)) throw new ApiError('invalid', 'The request was given up.');
  }
  const db = pool.withPlugin({
    transformQuery: ({ node }) => (stopIfGone(), node),
    transformResult: ({ result }) => Promise.resolve(result),
  });
  stopIfGone();
  if (makesFile(job.route))
    return makeFile((write) => job.work({ ...call, db, write }), stopIfGone);
  return { json: new TextEncoder().encode(JSON.stringify(await job.work({ ...call, db }))) };
}

/** Runs on a worker thread, and hands its `Outcome` over without copying it. */
export async function runTask(jobs: readonly Job[], db: Database, task: Task): Promise<unknown> {
  try {
    const made = await make(jobs[task.index] as Job, db, task);
    const handed = 'json' in made ? made.json.buffer : made.file;
    return move({ [transferableSymbol]: [handed], [valueSymbol]: made });
  } catch (thrown) {
    const error =
      thrown instanceof Refusal
        ? new ApiError('invalid', thrown.message, thrown)
        : (thrown as Error);
    return { error, fields: Object.fromEntries(Object.entries(error)) } satisfies Outcome;
  }
}
