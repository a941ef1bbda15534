/** Never edited once it is released. */
export const FORMAT_2 = `
  -- Search reads each month's words again when it next needs them.
  DELETE FROM month_contents;

  DROP INDEX treatments;
  ALTER TABLE farm_rows DROP COLUMN treated_on;
  ALTER TABLE farm_rows DROP COLUMN day_order;
  CREATE INDEX treatment_records ON records (
    copy, date, day_order, stock_type_id, body ->> '$.locationId'
  ) WHERE kind = 'treatment' AND deleted_at IS NULL;
  CREATE INDEX treatments_of_record ON records (copy, body ->> '$.startedFromId')
    WHERE kind = 'treatment' AND deleted_at IS NULL;

  ALTER TABLE month_contents ADD amounts TEXT;
  CREATE INDEX deleted_records ON records (copy, date, day_order) WHERE deleted_at IS NOT NULL;

  CREATE INDEX open_notices ON farm_rows (copy, body ->> '$.topic')
    WHERE table_name = 'notices' AND body ->> '$.settled' IS NULL;
  -- What the ledger found amiss. Derived from the records, and never backed up.
  CREATE TABLE findings (
    copy INTEGER NOT NULL,
    topic TEXT NOT NULL,
    date TEXT NOT NULL,
    record_id TEXT NOT NULL,
    stock_type_id TEXT NOT NULL,
    quantity_milli INTEGER NOT NULL,
    PRIMARY KEY (copy, topic, date, record_id)
  ) WITHOUT ROWID;
  CREATE INDEX findings_by_date ON findings (copy, date);
  -- Records made here since a backup last caught up. What is fetched was made without them.
  CREATE TABLE unshared_records (
    copy INTEGER NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (copy, id)
  ) WITHOUT ROWID;
  INSERT INTO unshared_records SELECT outbox.copy, id FROM outbox
    JOIN records ON records.copy = outbox.copy AND id = row_id WHERE body ->> '$.seen' IS NULL;

  CREATE INDEX docket_lines ON records (copy, body ->> '$.docketId')
    WHERE kind IN ('purchase', 'sale') AND body ->> '$.docketId' IS NOT NULL;
  CREATE INDEX unreconciled_dockets ON records (copy)
    WHERE kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL
      AND coalesce(body ->> '$.docketPart.line', 1) = 1;
  CREATE INDEX payments ON records (copy, coalesce(body ->> '$.paidOn', body ->> '$.xeroPaidOn',
    iif(body ->> '$.unpaid' OR body ->> '$.xeroUnpaid', 'unpaid', NULL)))
    WHERE kind IN ('purchase', 'sale') AND deleted_at IS NULL;

  -- A half-filled form's carcass weight was in the fields that are now for the live weight.
  UPDATE settings SET body = json_set(body,
    '$.values.carcassWeight', body ->> '$.values.totalWeight', '$.values.totalWeight', '',
    '$.values.averageCarcassWeight', body ->> '$.values.averageWeight', '$.values.averageWeight', ''
  ) WHERE key LIKE '%/draft/%' AND body ->> '$.values.weightBasis' = 'carcass';

  CREATE INDEX openings ON records (copy, date, day_order)
    WHERE kind = 'opening' AND deleted_at IS NULL;
  CREATE INDEX valuations ON records (copy, stock_type_id, date)
    WHERE kind = 'valuation' AND deleted_at IS NULL;
  -- In an index, SQLite builds an IN list of more than two afresh for every row that is stored.
  CREATE INDEX breeding ON records (copy, date, kind)
    WHERE (kind = 'mating' OR kind = 'scanning' OR kind = 'birth' OR kind = 'weaning'
      OR kind IN ('purchase', 'sale') AND body ->> '$.inYoung') AND deleted_at IS NULL;
  CREATE INDEX rarer_kinds ON records (copy, kind) WHERE deleted_at IS NULL
    AND kind <> 'birth' AND kind <> 'death' AND kind <> 'transfer' AND kind <> 'weighing'
    AND kind <> 'purchase' AND kind <> 'sale';

  CREATE INDEX listings ON records (copy, date, kind, deleted_at)
    WHERE json_type(body, '$.animals') IS NOT NULL;
  CREATE INDEX deleted_animals ON farm_rows (copy, id)
    WHERE table_name = 'animals' AND deleted_at IS NOT NULL;
  -- What each record did to the tagged animals at a place. Derived, and never backed up.
  CREATE TABLE passages (
    copy INTEGER NOT NULL,
    date TEXT NOT NULL,
    stock_type_id TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX passages_by_date ON passages (copy, date, stock_type_id);

  -- What reports need from a replay of each recent month. Derived, and never backed up.
  CREATE TABLE summaries (
    copy INTEGER NOT NULL,
    month TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (copy, month)
  );
`;
