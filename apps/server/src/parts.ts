import type { Rates } from '@stockbook/protocol/limits';
import type { WebsiteSettings } from '@stockbook/protocol/website';
import type { FastifyBaseLogger } from 'fastify';
import type { BillingProvider } from './billing/provider';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/media-store';
import type { XeroService } from './xero/service';

/** What a server is made from. It keeps no state of its own. */
export interface ServerParts {
  db: Database;
  mailer: Mailer;
  /** With 'none', nothing is gated. */
  billing: BillingProvider | 'none';
  /** Without it, Xero is off. */
  xero?: XeroService;
  /** The folder holds the built website. Without this part, only the API is served. */
  website?: { folder: string; settings: WebsiteSettings };
  media: MediaStore;
  /** For each account's photos and files. The default is `MEDIA_QUOTA_BYTES`. */
  mediaQuotaBytes?: number;
  /** Milliseconds since 1970. */
  clock: () => number;
  log: FastifyBaseLogger;
  /** Signs sessions. Other keys are derived from it with `deriveKey`. */
  secret: string;
  /** Where users reach the server, with no closing slash. */
  publicUrl: string;
  /** Origins that serve the phone app to browsers, and so may call the API. */
  appOrigins: (string | RegExp)[];
  /** How many proxies stand in front, so that rate limits see the caller's own address. */
  trustedProxies?: number;
  /** In place of the stated rates. */
  rates?: Partial<Rates>;
}
