import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ApiError } from '@stockbook/protocol/api-error';
import { LIMITS } from '@stockbook/protocol/limits';
import type { Route } from '@stockbook/protocol/route';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Piscina } from 'piscina';
import type { Serve } from '../http/serve';
import { type Job, makesFile, newTask, type Outcome, stopTask, type Task } from './job';
import { Turns } from './turns';
import { WorkAhead } from './work-ahead';

export interface WorkerSettings {
  /** The address of worker.ts, or of what was built from it. */
  file: URL;
  execArgv?: string[];
  /** Each thread opens its own connection. */
  databaseUrl: string;
  /** Threads that start with the server and stay. The others come and go as they are needed. */
  keptReady: number;
}

const THREADS = 4;
/** Files can take minutes, so they leave threads free for the website's pages. */
const THREADS_FOR_FILES = 2;
const IDLE_THREAD_MS = 60_000;
/** A reply of which the client takes nothing for this long gives its place up. */
const STALLED_MS = 60_000;

function bodyOf(outcome: Outcome, reply: FastifyReply, ended: Promise<unknown>): Buffer | Readable {
  if ('error' in outcome) {
    const { error, fields } = outcome;
    throw fields.name === 'ApiError' && fields.code
      ? new ApiError(fields.code, error.message, fields)
      : Object.assign(error, fields);
  }
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
  if ('json' in outcome) return Buffer.from(outcome.json.buffer);

  const name = encodeURIComponent(outcome.name).replaceAll("'", '%27');
  reply.type(outcome.type).header('content-disposition', `attachment; filename*=UTF-8''${name}`);
  const stream = outcome.file.createReadStream({ start: 0 });
  void ended.then(() => stream.destroy());
  return stream;
}

/** Does a route's job for its effects, with nobody waiting. */
export type RunAhead = (route: Route, call: { farmId: string; query: object }) => void;

/** A reply is made whole before it is sent, so a slow download holds no thread and no connection. */
export function serveJobs(
  { app, serve, workers }: { app: FastifyInstance; serve: Serve; workers: WorkerSettings },
  jobs: readonly Job[],
): RunAhead {
  const pool = new Piscina<Task, Outcome>({
    filename: workers.file.href,
    execArgv: workers.execArgv,
    workerData: workers.databaseUrl,
    minThreads: workers.keptReady,
    maxThreads: THREADS,
    idleTimeout: IDLE_THREAD_MS,
    // By default an idle thread blocks, and would not hear of its connection being cut.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 16 },
  });
  pool.on('error', (error) => app.log.error({ error }, 'A worker thread failed'));
  app.addHook('onClose', () => pool.destroy());
  const ahead = new WorkAhead(pool, (error) =>
    app.log.warn({ error }, 'Work done ahead of a visit failed'),
  );
  app.addHook('preClose', (done) => {
    ahead.close();
    done();
  });

  const reads = new Turns({
    threads: THREADS,
    places: LIMITS.readsAtOnce,
    whenFull: 'The server is busy with your other reports. Try again in a moment.',
  });
  const files = new Turns({
    threads: THREADS_FOR_FILES,
    places: LIMITS.filesAtOnce,
    whenFull: 'The server is busy with your other files. Try again when they have arrived.',
  });

  jobs.forEach(({ route }, index) => {
    serve(
      route as Route & { access: 'user' },
      async ({ request, reply, userId, params, query, body }) => {
        const task = newTask(index, { ...request.admitted, params, query, body });
        const place = (makesFile(route) ? files : reads).join(userId);
        const ended = finished(reply.raw).catch(() => stopTask(task));
        const outcome = place.inTurn(() => ahead.runRequest(task));
        void Promise.allSettled([outcome, ended]).then(() => place.leave());
        return bodyOf(await outcome, reply, ended);
      },
    );
  });

  return (route, call) => {
    const index = jobs.findIndex((each) => each.route === route);
    ahead.add(index, call);
  };
}
