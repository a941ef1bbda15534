import { farmTable } from './030-farms';

// Format 2: the columns and tables of farms' rows, and what is derived from them.
export default `
  ALTER TABLE transactions
    ADD mob text, ADD to_mob text, ADD group_id uuid, ADD even_mix boolean,
    ADD treated_ones text, ADD treated_head bigint,
    ADD everywhere boolean, ADD product text, ADD reason text, ADD dose text, ADD batch text,
    ADD expires_on date, ADD given_by text, ADD last_dose_on date,
    ADD meat_days bigint, ADD esi_days bigint, ADD milk_days bigint,
    ADD started_from_id uuid, ADD product_use_id uuid;
  CREATE INDEX treatments_of_record ON transactions (farm_id, started_from_id)
    WHERE started_from_id IS NOT NULL;

  ALTER TABLE transactions ADD currency text, ADD weight_unit text, ADD gross_cents bigint;
  CREATE INDEX deleted_transactions ON transactions (farm_id, date) WHERE deleted_at IS NOT NULL;
  ALTER TABLE stock_types ADD merged_into_id uuid;
  ALTER TABLE locations ADD merged_into_id uuid;
  ALTER TABLE contacts ADD merged_into_id uuid;
  ${farmTable(
    'notices',
    `topic text NOT NULL, row_id uuid NOT NULL, other_id uuid, detail text, accepted_milli bigint,
     settled boolean`,
  )}

  ALTER TABLE farms ADD tax_rate_e4 bigint, ADD tax_name text;
  ALTER TABLE transactions
    ADD carcass_weight_milli bigint, ADD average_carcass_weight_milli bigint,
    ADD grade text, ADD untaxed boolean, ADD split_from_id uuid,
    ADD docket_id uuid, ADD docket_part jsonb, ADD docket_share jsonb,
    ADD docket_name text, ADD docket_fees jsonb, ADD tax_rate_e4 bigint,
    ADD prices_include_tax boolean, ADD amount_paid_cents bigint, ADD unpaid boolean,
    ADD paid_on date;
  ALTER TABLE transactions ADD xero_copy jsonb, ADD xero_unpaid boolean, ADD xero_paid_on date;
  CREATE INDEX docket_lines ON transactions (farm_id, docket_id) WHERE docket_id IS NOT NULL;
  CREATE INDEX payments ON transactions (farm_id, coalesce(paid_on, xero_paid_on, 'infinity'))
    WHERE (unpaid OR xero_unpaid OR coalesce(paid_on, xero_paid_on) IS NOT NULL)
      AND deleted_at IS NULL;

  ALTER TABLE farms ADD scheme text;
  ALTER TABLE stock_types
    ADD species text, ADD stock_units_milli bigint, ADD born_as_id uuid, ADD grows_into_id uuid,
    ADD owner_id uuid;
  ALTER TABLE locations ADD off_farm boolean;

  ALTER TABLE farms ADD closed_years jsonb;
  ALTER TABLE transactions
    ADD mated_to text, ADD pregnant_head bigint, ADD foetuses bigint, ADD lost_head bigint,
    ADD in_young boolean, ADD season_of date, ADD value_e4 bigint;
  CREATE INDEX valuations ON transactions (farm_id, stock_type_id, date)
    WHERE kind = 'valuation' AND deleted_at IS NULL;
  CREATE INDEX breeding ON transactions (farm_id, date)
    WHERE (kind IN ('mating', 'scanning', 'birth', 'weaning') OR in_young) AND deleted_at IS NULL;
  ALTER TABLE transactions ADD fed_in_id uuid;
  CREATE INDEX rarer_kinds ON transactions (farm_id, kind) WHERE deleted_at IS NULL
    AND kind NOT IN ('birth', 'death', 'transfer', 'weighing', 'purchase', 'sale');

  ALTER TABLE farms ADD property_number text;
  ALTER TABLE contacts ADD property_number text;
  ALTER TABLE transactions ADD animals text, ADD declaration text, ADD reported_on date;
  ALTER TABLE ledger_checkpoints
    ADD passages text NOT NULL DEFAULT '[]', ADD findings text NOT NULL DEFAULT '[]';
  ALTER TABLE ledger_checkpoints RENAME changes TO summary;
  -- The usual compression is a quarter of the work of building checkpoints. Not every build has lz4.
  DO $$ BEGIN
    EXECUTE 'ALTER TABLE ledger_checkpoints ALTER stocked SET COMPRESSION lz4,
      ALTER emptied SET COMPRESSION lz4, ALTER summary SET COMPRESSION lz4';
  EXCEPTION WHEN feature_not_supported OR syntax_error THEN NULL;
  END $$;
  CREATE INDEX listings ON transactions (farm_id, date) WHERE animals IS NOT NULL;
  ${farmTable(
    'animals',
    `eid text, vid text, vid_colour text, former_eids jsonb, former_vids jsonb, sex text,
     breed text, born_on date, dam_id uuid, dam_name text, sire_id uuid, sire_name text,
     notes text, merged_into_id uuid`,
  )}
`;
