import pLimit from 'p-limit';
import type { Piscina } from 'piscina';
import { newTask, type Outcome, stopTask, type Task } from './job';

interface Attempt {
  task: Task;
  outcome: Promise<Outcome>;
  /** The request that took its thread. */
  request?: Promise<Outcome>;
}

/** Jobs that nobody waits for, one at a time. Each must keep what it has done when it is stopped. */
export class WorkAhead {
  private readonly oneAtATime = pLimit(1);
  private readonly waiting = new Set<string>();
  private running?: Attempt;
  private closed = false;

  constructor(
    private readonly pool: Piscina<Task, Outcome>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Asking again before it starts adds nothing. */
  add(index: number, call: object): void {
    const key = JSON.stringify([index, call]);
    if (this.waiting.has(key)) return;
    this.waiting.add(key);
    this.oneAtATime(() => {
      this.waiting.delete(key);
      return this.runToEnd(index, call);
    }).catch((error: unknown) => {
      if (!this.closed) this.onFailure(error);
    });
  }

  /** A request takes the only thread, since a second one costs a second to start, and its memory. */
  runRequest(task: Task): Promise<Outcome> {
    const { running, pool } = this;
    const run = (): Promise<Outcome> => pool.run(task);
    if (!running || running.request || pool.threads.length > 1) return run();
    stopTask(running.task);
    return (running.request = running.outcome.then(run, run));
  }

  close(): void {
    this.closed = true;
    if (this.running) stopTask(this.running.task);
  }

  private async runToEnd(index: number, call: object): Promise<void> {
    while (!this.closed) {
      const task = newTask(index, call);
      const attempt: Attempt = (this.running = { task, outcome: this.pool.run(task) });
      const outcome = await attempt.outcome.finally(() => (this.running = undefined));
      if (!('error' in outcome)) return;
      if (!attempt.request) throw outcome.error;
      await Promise.allSettled([attempt.request]);
    }
  }
}
