export default `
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
    `;
