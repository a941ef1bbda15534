/**
 * Released, so never edited.
 *
 * A row is kept as its JSON, so fields that only a newer app knows survive, and backup sends it
 * without parsing it. Generated columns lift out what queries need.
 */
export const FORMAT_1 = `
  CREATE TABLE settings (key TEXT PRIMARY KEY, body TEXT NOT NULL) WITHOUT ROWID;

  -- Rows belong to a copy of a farm. A restore fills a second copy, then makes it the live one.
  CREATE TABLE farm_copies (
    copy INTEGER PRIMARY KEY AUTOINCREMENT,
    farm_id TEXT NOT NULL,
    live INTEGER NOT NULL,
    -- The first day of the latest month that has a checkpoint.
    ledger_month TEXT
  );
  CREATE UNIQUE INDEX live_farms ON farm_copies (farm_id) WHERE live;

  CREATE TABLE records (
    copy INTEGER NOT NULL,
    body TEXT NOT NULL,
    id TEXT NOT NULL AS (body ->> '$.id') STORED,
    date TEXT AS (body ->> '$.date') STORED,
    day_order INTEGER AS (body ->> '$.dayOrder') STORED,
    kind TEXT AS (body ->> '$.kind') STORED,
    stock_type_id TEXT AS (body ->> '$.stockTypeId') STORED,
    to_stock_type_id TEXT AS (body ->> '$.toStockTypeId') STORED,
    reconciled_at INTEGER AS (body ->> '$.reconciledAt') STORED,
    deleted_at INTEGER AS (body ->> '$.deletedAt') STORED
  );
  CREATE UNIQUE INDEX records_by_id ON records (copy, id);
  -- An index in stock type order would add a third to the time that a restore spends writing.
  CREATE INDEX records_by_date ON records (copy, date, day_order, stock_type_id, to_stock_type_id)
    WHERE deleted_at IS NULL;
  CREATE INDEX reclasses ON records (copy, date, stock_type_id, to_stock_type_id)
    WHERE to_stock_type_id IS NOT NULL AND deleted_at IS NULL;
  CREATE INDEX unreconciled ON records (copy, date, day_order)
    WHERE kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL;
  CREATE INDEX xero_backlog ON records (copy) WHERE body ->> '$.xeroStatus' <> 'sent';

  -- Every backed-up table but the records.
  CREATE TABLE farm_rows (
    copy INTEGER NOT NULL,
    table_name TEXT NOT NULL,
    body TEXT NOT NULL,
    id TEXT NOT NULL AS (body ->> '$.id') STORED,
    parent_id TEXT AS (coalesce(body ->> '$.parentId', body ->> '$.rowId')) STORED,
    media_id TEXT AS (body ->> '$.mediaId') STORED,
    treated_on TEXT AS (body ->> '$.health.date') STORED,
    day_order INTEGER AS (body ->> '$.health.dayOrder') STORED,
    deleted_at INTEGER AS (body ->> '$.deletedAt') STORED
  );
  CREATE UNIQUE INDEX rows_by_id ON farm_rows (copy, table_name, id);
  CREATE INDEX rows_by_parent ON farm_rows (copy, parent_id) WHERE parent_id IS NOT NULL;
  CREATE INDEX rows_by_media ON farm_rows (copy, media_id, deleted_at) WHERE media_id IS NOT NULL;
  CREATE INDEX open_conflicts ON farm_rows (copy) WHERE table_name = 'revisions'
    AND body ->> '$.outcome' = 'conflict' AND body ->> '$.settledAt' IS NULL;
  CREATE INDEX treatments ON farm_rows (copy, treated_on, day_order)
    WHERE treated_on IS NOT NULL AND deleted_at IS NULL;

  -- Writing a row again gives its entry a new number, so a late acknowledgement cannot clear it.
  CREATE TABLE outbox (
    entry INTEGER PRIMARY KEY AUTOINCREMENT,
    copy INTEGER NOT NULL,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    refusal TEXT,
    UNIQUE (copy, table_name, row_id)
  );
  CREATE INDEX refused ON outbox (copy) WHERE refusal IS NOT NULL;

  -- Where the bytes of each photo or file are. It belongs to no copy, so it survives a restore.
  CREATE TABLE media (
    farm_id TEXT NOT NULL,
    media_id TEXT NOT NULL,
    -- local or failed: only here. remote: only on the server. done: both.
    state TEXT NOT NULL,
    tries INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    PRIMARY KEY (farm_id, media_id)
  ) WITHOUT ROWID;
  CREATE INDEX media_by_state ON media (farm_id, state);

  -- Derived from the records, and never backed up.
  CREATE TABLE holdings (
    copy INTEGER NOT NULL,
    stock_type_id TEXT NOT NULL,
    location_id TEXT NOT NULL,
    quantity_milli INTEGER NOT NULL,
    balance TEXT NOT NULL,
    state TEXT NOT NULL,
    UNIQUE (copy, stock_type_id, location_id)
  );
  -- After years of rotation, most holdings are places that the stock has left.
  CREATE INDEX stocked ON holdings (copy, stock_type_id, location_id, quantity_milli)
    WHERE quantity_milli != 0;
  CREATE TABLE month_contents (
    copy INTEGER NOT NULL,
    month TEXT NOT NULL,
    tags TEXT NOT NULL,
    words TEXT NOT NULL,
    UNIQUE (copy, month)
  );
  CREATE TABLE checkpoints (
    copy INTEGER NOT NULL,
    month TEXT NOT NULL,
    stock_type_id TEXT NOT NULL,
    emptied TEXT NOT NULL,
    stocked TEXT NOT NULL,
    UNIQUE (copy, month, stock_type_id)
  );
`;
