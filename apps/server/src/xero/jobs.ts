import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { withDefaultUser } from '../db/database';
import { dueOrganisations, sendDue } from './send-due';
import type { XeroJobs, XeroParts } from './service';
import { idleUsers, tendUser } from './upkeep';

const SEND = 'xero-send';
const UPKEEP = 'xero-upkeep';

/** Each holds one database connection while it works. */
const SENDERS = 3;
const USUAL_POLL_SECONDS = 5;

interface Upkeep {
  xeroUserId: string;
  leftTenantId: string | null;
}

/**
 * A job names an organisation, and what is owed to it is in `xero_sends`. So a job that is lost,
 * repeated or cut short does no harm: the next sweep finds the same work due.
 */
export class XeroWorkers implements XeroJobs {
  private readonly boss: PgBoss;
  private readonly pollSeconds: number;
  private readonly workerIds: string[] = [];
  private readonly stopping = new AbortController();
  private sweeping?: Promise<void>;

  constructor(private readonly parts: XeroParts) {
    this.pollSeconds = parts.xero.pollSeconds ?? USUAL_POLL_SECONDS;
    this.boss = new PgBoss({
      connectionString: withDefaultUser(parts.xero.databaseUrl),
      max: 2,
      schedule: false,
      pollingIntervalSeconds: this.pollSeconds,
    });
    this.boss.on('error', (error) => this.report(error));
  }

  async start(): Promise<void> {
    const { boss, parts } = this;
    await boss.start();
    await boss.createQueue(SEND, { name: SEND, policy: 'short', retryLimit: 0 });
    const retries = { retryLimit: 12, retryDelay: 30, retryBackoff: true };
    await boss.createQueue(UPKEEP, { name: UPKEEP, ...retries });
    await this.work(UPKEEP, (job: PgBoss.Job<Upkeep>) =>
      tendUser(parts, job.data.xeroUserId, job.data.leftTenantId),
    );
    for (let sender = 0; sender < SENDERS; sender++) {
      await this.work(SEND, async ({ data }: PgBoss.Job<{ tenantId: string }>) => {
        const didWork = await sendDue(parts, data.tenantId, this.stopping.signal);
        if (didWork) await this.send(data.tenantId);
      });
    }
    this.sweeping = this.keepSweeping();
  }

  /** Lets each sender finish the record in hand. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await this.sweeping;
    await this.boss.stop();
  }

  async send(tenantId: string): Promise<void> {
    await this.enqueue(SEND, { tenantId }, { singletonKey: tenantId });
  }

  async release(xeroUserId: string, leftTenantId: string | null): Promise<void> {
    await this.enqueue(UPKEEP, { xeroUserId, leftTenantId });
  }

  private async enqueue(queue: string, data: object, options = {}): Promise<void> {
    if (!(await this.boss.send(queue, data, options)) || this.stopping.signal.aborted) return;
    for (const id of this.workerIds) this.boss.notifyWorker(id);
  }

  private async work<Data>(
    queue: string,
    handle: (job: PgBoss.Job<Data>) => Promise<void>,
  ): Promise<void> {
    const id = await this.boss.work<Data>(queue, (jobs) =>
      Promise.all(jobs.map(handle)).catch((error: unknown) => {
        this.report(error);
        throw error;
      }),
    );
    this.workerIds.push(id);
  }

  private async keepSweeping(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.sweep().catch((error: unknown) => this.report(error));
      await sleep(this.pollSeconds * 1000, undefined, { signal }).catch(() => undefined);
    }
  }

  private async sweep(): Promise<void> {
    for (const tenantId of await dueOrganisations(this.parts)) await this.send(tenantId);
    for (const { id, refreshed_at } of await idleUsers(this.parts)) {
      const once = { singletonKey: `${id} ${refreshed_at}`, singletonHours: 12 };
      await this.enqueue(UPKEEP, { xeroUserId: id, leftTenantId: null }, once);
    }
  }

  private report(error: unknown): void {
    this.parts.log.error({ error }, 'A Xero job failed');
  }
}
