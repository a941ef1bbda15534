import type { XeroOrganisation, XeroSettings } from '@stockbook/protocol/xero';
import { type ColumnType, type Generated, type Migration, type Selectable, sql } from 'kysely';
import type { NewInvoice } from './api/shapes';

type OptionalJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

/** A create whose outcome is not known. It is stored before it is sent. */
export interface Attempt {
  key: string;
  invoice: NewInvoice;
  netCents: number;
  startedAt: number;
}

/** Times are milliseconds since 1970, by the server's clock. */
export interface XeroTables {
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
  };
  xero_contacts: { farm_id: string; contact_id: string; xero_contact_id: string };
}

export type XeroConnection = Selectable<XeroTables['xero_links']>;
export type Send = Selectable<XeroTables['xero_sends']>;

export const xeroMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE xero_users (
        id text PRIMARY KEY,
        tokens text,
        refreshed_at bigint NOT NULL
      );
      CREATE TABLE xero_consents (
        farm_id uuid PRIMARY KEY REFERENCES farms ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        state_hash text NOT NULL UNIQUE,
        return_url text NOT NULL,
        expires_at bigint NOT NULL
      );
      CREATE TABLE xero_links (
        farm_id uuid PRIMARY KEY REFERENCES farms ON DELETE CASCADE,
        xero_user_id text NOT NULL REFERENCES xero_users,
        status text NOT NULL CHECK (status IN ('choosing', 'connected', 'expired')),
        problem text,
        offered jsonb,
        tenant_id text,
        organisation_name text,
        settings jsonb,
        connected_at bigint NOT NULL,
        paused_until bigint NOT NULL DEFAULT 0,
        seen_write bigint NOT NULL DEFAULT 0
      );
      CREATE INDEX ON xero_links (xero_user_id);
      CREATE INDEX ON xero_links (tenant_id);
      CREATE TABLE xero_sends (
        farm_id uuid REFERENCES xero_links ON DELETE CASCADE,
        record_id uuid,
        queued boolean NOT NULL DEFAULT true,
        due_at bigint NOT NULL,
        tries integer NOT NULL DEFAULT 0,
        failed_write bigint,
        keys_used integer NOT NULL DEFAULT 0,
        -- Not jsonb, which would reorder the keys of a body that must be sent again unchanged.
        attempt json,
        PRIMARY KEY (farm_id, record_id)
      );
      CREATE INDEX ON xero_sends (farm_id, due_at, record_id) WHERE queued;
      CREATE INDEX transactions_for_xero ON transactions (farm_id, xero_status, date)
        WHERE reconciled_at IS NOT NULL AND deleted_at IS NULL;
      CREATE TABLE xero_contacts (
        farm_id uuid REFERENCES xero_links ON DELETE CASCADE,
        contact_id uuid,
        xero_contact_id text NOT NULL,
        PRIMARY KEY (farm_id, contact_id)
      );
    `.execute(db);
  },
};
