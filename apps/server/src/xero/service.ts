import type { ServerParts } from '../parts';
import type { XeroApp } from './api/identity';

export interface XeroService {
  app: XeroApp;
  /** pg-boss keeps a small pool of its own. */
  databaseUrl: string;
  /** How often each process looks for work that has come due. */
  pollSeconds?: number;
}

/** The parts of a server on which Xero is set up. */
export type XeroParts = ServerParts & { xero: XeroService };

export interface XeroJobs {
  /** Works through what is due for one organisation. */
  send(tenantId: string): Promise<void>;
  /** Gives back to Xero the access that no farm needs any longer. */
  release(xeroUserId: string, tenantId: string | null): Promise<void>;
}
