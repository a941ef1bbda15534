// Format 2.
export default `
  CREATE INDEX transactions_in_xero ON transactions (farm_id, xero_id) WHERE xero_id IS NOT NULL;

  ALTER TABLE xero_links ADD compared_write bigint NOT NULL DEFAULT 0,
    ADD check_due_at bigint NOT NULL DEFAULT 0, ADD checked_at bigint, ADD checking jsonb;
  ALTER TABLE xero_sends ADD mend text;
  CREATE TABLE xero_mismatches (
    farm_id uuid REFERENCES xero_links ON DELETE CASCADE,
    record_id uuid,
    title text NOT NULL,
    mend text,
    PRIMARY KEY (farm_id, record_id)
  );
  CREATE TABLE xero_left_out (
    farm_id uuid REFERENCES xero_links ON DELETE CASCADE,
    record_id uuid,
    PRIMARY KEY (farm_id, record_id)
  );
`;
