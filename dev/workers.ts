import type { WorkerSettings } from '@stockbook/server/workers/serve-jobs';

/** Worker threads that run the TypeScript source. `--import tsx` reaches only the main thread. */
export function sourceWorkers(databaseUrl: string): WorkerSettings {
  const register = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))}; register();`;
  return {
    file: new URL('../apps/server/src/worker.ts', import.meta.url),
    execArgv: ['--import', `data:text/javascript,${encodeURIComponent(register)}`],
    databaseUrl,
    keptReady: 0,
  };
}
