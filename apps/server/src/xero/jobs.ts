import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import { asPsqlReads } from '../db/database';
import { dueOrganisations, sendDue } from './send-due';
import type { XeroJobs, XeroParts } from './service';
import { idleUsers, refreshIdleUser } from './upkeep';

/** Each holds one database connection while it works. */
const MOST_WORKERS = 3;
const USUAL_POLL_SECONDS = 5;

interface Queues {
  'xero-send': { tenantId: string };
  'xero-upkeep': { xeroUserId: string; leftTenantId: string | null };
}

const QUEUES: (PgBoss.Queue & { name: keyof Queues })[] = [
  { name: 'xero-send', policy: 'short', retryLimit: 0 },
  { name: 'xero-upkeep', retryLimit: 12, retryDelay: 30, retryBackoff: true },
];

/**
 * A send job names an organisation, and what is owed to it is in `xero_sends`. So a job that is
 * lost, repeated or cut short does no harm: the next sweep finds the same work due.
 */
export class XeroWorkers implements XeroJobs {
  private readonly boss: PgBoss;
  private readonly workers = new Set<Promise<void>>();
  private readonly stopping = new AbortController();
  private sweeping?: Promise<void>;

  constructor(private readonly parts: XeroParts) {
    const connectionString = asPsqlReads(parts.xero.databaseUrl);
    this.boss = new PgBoss({ connectionString, max: 2, schedule: false });
    this.boss.on('error', this.report);
  }

  async start(): Promise<void> {
    await this.parts.db.transaction().execute(async (db) => {
      // Two processes that create a queue at the same moment would deadlock.
      await sql`SELECT pg_advisory_xact_lock(hashtextextended('xero queues', 0))`.execute(db);
      await this.boss.start();
      for (const queue of QUEUES) await this.boss.createQueue(queue.name, queue);
    });
    this.sweeping = this.scheduleSweeps();
  }

  /** Lets each worker finish the record in hand. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await this.sweeping;
    await Promise.all(this.workers);
    await this.boss.stop({ graceful: false });
  }

  send(tenantId: string): Promise<void> {
    return this.enqueue('xero-send', { tenantId }, { singletonKey: tenantId });
  }

  release(xeroUserId: string, leftTenantId: string | null): Promise<void> {
    return this.enqueue('xero-upkeep', { xeroUserId, leftTenantId });
  }

  private async enqueue<Queue extends keyof Queues>(
    queue: Queue,
    data: Queues[Queue],
    options: PgBoss.SendOptions = {},
  ): Promise<void> {
    await this.boss.send(queue, data, options);
    this.addWorker();
  }

  private addWorker(): void {
    if (this.workers.size >= MOST_WORKERS) return;
    const worker = this.workUntilIdle()
      .catch(this.report)
      .finally(() => this.workers.delete(worker));
    this.workers.add(worker);
  }

  private async workUntilIdle(): Promise<void> {
    const { parts, stopping } = this;
    for (let busy = true; busy && !stopping.signal.aborted;) {
      const tended = await this.runNext('xero-upkeep', ({ xeroUserId, leftTenantId }) =>
        refreshIdleUser(parts, xeroUserId, leftTenantId),
      );
      const sent = await this.runNext('xero-send', async ({ tenantId }) => {
        if (await sendDue(parts, tenantId, stopping.signal)) await this.send(tenantId);
      });
      busy = tended || sent;
    }
  }

  /** Not `boss.work`, which ends the process if the database is away when a job finishes. */
  private async runNext<Queue extends keyof Queues>(
    queue: Queue,
    handle: (data: Queues[Queue]) => Promise<void>,
  ): Promise<boolean> {
    const [job] = await this.boss.fetch<Queues[Queue]>(queue);
    if (!job) return false;
    try {
      await handle(job.data);
      await this.boss.complete(queue, job.id);
    } catch (error) {
      this.report(error);
      await this.boss.fail(queue, job.id);
    }
    return true;
  }

  private async scheduleSweeps(): Promise<void> {
    const { signal } = this.stopping;
    const { pollSeconds = USUAL_POLL_SECONDS } = this.parts.xero;
    while (!signal.aborted) {
      await this.sweep().catch(this.report);
      await sleep(pollSeconds * 1000, undefined, { signal }).catch(() => undefined);
    }
  }

  private async sweep(): Promise<void> {
    for (const tenantId of await dueOrganisations(this.parts)) await this.send(tenantId);
    for (const { id, refreshed_at } of await idleUsers(this.parts)) {
      const once = { singletonKey: `${id} ${refreshed_at}`, singletonHours: 12 };
      await this.enqueue('xero-upkeep', { xeroUserId: id, leftTenantId: null }, once);
    }
    this.addWorker();
  }

  private readonly report = (error: unknown): void => {
    this.parts.log.error({ error }, 'A Xero job failed');
  };
}
