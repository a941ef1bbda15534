import type { Rates } from '@stockbook/protocol/limits';
import type { WebsiteSettings } from '@stockbook/protocol/website';
import type { Database } from './db/database';
import type { AppSettings } from './http/create-app';
import type { Mailer } from './mail/mailer';
import type { BillingProvider } from './services/billing';
import type { MediaStore } from './services/media-store';
import type { XeroService } from './services/xero';
import type { WorkerSettings } from './workers/serve-jobs';

/** What a server is made from. It keeps no state of its own. */
export interface ServerParts extends AppSettings {
  db: Database;
  workers: WorkerSettings;
  mailer: Mailer;
  /** With 'none', nothing is gated. */
  billing: BillingProvider | 'none';
  /** Without it, Xero is off. */
  xero?: XeroService;
  /** The built website, and the app's browser build. Without this part, only the API is served. */
  website?: { folder: string; appFolder?: string; settings: WebsiteSettings };
  media: MediaStore;
  /** The file in which deletions are noted, so that they outlast a database that is put back. */
  deletionLog: string;
  /** For each account's photos and files. The default is `MEDIA_QUOTA_BYTES`. */
  mediaQuotaBytes?: number;
  /** Milliseconds since 1970. */
  clock: () => number;
  /** Signs sessions. Other keys are derived from it with `deriveKey`. */
  secret: string;
  /** Where users reach the server, with no closing slash. */
  publicUrl: string;
  /** In place of the stated rates. */
  rates?: Partial<Rates>;
}
