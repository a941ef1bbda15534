import type { ServerParts } from '../parts';
import type { XeroService } from '../services/xero';

/** The parts of a server on which Xero is set up. */
export type XeroParts = ServerParts & { xero: XeroService };

export interface XeroJobs {
  /** Works through what is due for one organisation. */
  send(tenantId: string): Promise<void>;
  /** Gives back to Xero the access that no farm needs any longer. */
  release(xeroUserId: string, tenantId: string | null): Promise<void>;
}
