import type { XeroOrganisation, XeroSendRequest, XeroSettings } from '@stockbook/protocol/xero';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import type { NewInvoice } from './api/shapes';

type Mend = NonNullable<XeroSendRequest['mend']>;
type OptionalJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

/** A create whose outcome is not known. It is stored before it is sent. */
export interface Attempt {
  key: string;
  invoice: NewInvoice;
  startedAt: number;
}

/** Times are milliseconds since 1970, by the server's clock. */
declare module '../db/tables' {
  interface Tables {
    xero_users: {
      id: string;
      /** Encrypted. Null once Xero has refused them. */
      tokens: string | null;
      refreshed_at: number;
    };
    xero_consents: {
      farm_id: string;
      user_id: string;
      state_hash: string;
      return_url: string;
      expires_at: number;
    };
    xero_links: {
      farm_id: string;
      xero_user_id: string;
      status: 'choosing' | 'connected' | 'expired';
      problem: string | null;
      offered: OptionalJson<XeroOrganisation[]>;
      tenant_id: string | null;
      organisation_name: string | null;
      settings: OptionalJson<XeroSettings>;
      connected_at: number;
      paused_until: Generated<number>;
      /** The write in which the farm's attachments were last looked through. */
      seen_write: Generated<number>;
      /** The write in which sent dockets were last compared with their copies. */
      compared_write: Generated<number>;
      check_due_at: Generated<number>;
      /** When the last finished check for changes in Xero began. */
      checked_at: number | null;
      /** How far an unfinished one has got. */
      checking: OptionalJson<{ startedAt: number; page: number }>;
    };
    /** Records with work left. One that is not `queued` waits for the next backup or "Send now". */
    xero_sends: {
      farm_id: string;
      record_id: string;
      queued: Generated<boolean>;
      due_at: number;
      tries: Generated<number>;
      /** The write in which the record was last turned down. */
      failed_write: number | null;
      keys_used: Generated<number>;
      attempt: OptionalJson<Attempt>;
      /** Only the user asks for one, and it is cleared once tried. */
      mend: Mend | null;
    };
    xero_mismatches: { farm_id: string; record_id: string; title: string; mend: Mend | null };
    /** Dockets that these books lack, with the user's leave. */
    xero_left_out: { farm_id: string; record_id: string };
    xero_contacts: { farm_id: string; contact_id: string; xero_contact_id: string };
  }
}

export type XeroConnection = Selectable<Tables['xero_links']>;
export type Send = Selectable<Tables['xero_sends']>;
