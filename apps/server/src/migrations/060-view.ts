export default `
      -- The holdings as each month began. They are derived, so any of them can be deleted.
      CREATE TABLE ledger_checkpoints (
        farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
        month date NOT NULL,
        ledger_version integer NOT NULL,
        stocked text NOT NULL,
        emptied text NOT NULL,
        -- What came and went on each day of the month before.
        changes text NOT NULL,
        PRIMARY KEY (farm_id, month, ledger_version)
      );

      CREATE TABLE farm_backups (
        farm_id uuid PRIMARY KEY REFERENCES farms ON DELETE CASCADE,
        finished_at bigint NOT NULL
      );

      CREATE INDEX transactions_unreconciled ON transactions (farm_id, date) WHERE 
  kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL;
      CREATE INDEX transactions_by_quantity ON transactions (farm_id, quantity_milli)
        WHERE quantity_milli >= 0 AND deleted_at IS NULL;
      CREATE INDEX transactions_by_net ON transactions (farm_id, net_cents)
        WHERE net_cents IS NOT NULL AND deleted_at IS NULL;
      CREATE INDEX revisions_of_row ON revisions (farm_id, row_id) WHERE row_id IS NOT NULL;
    `;
