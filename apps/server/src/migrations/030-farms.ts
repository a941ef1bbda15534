const EVERY_ROW = `
  updated_at bigint NOT NULL,
  updated_by text NOT NULL,
  seen jsonb,
  deleted_at bigint,
  -- The last write of this row, as farm_changes has it.
  write_id bigint NOT NULL,
  -- Fields that only a newer app knows.
  extra jsonb`;

// References between rows are not foreign keys: batches arrive in any order, and an id is only
// ever looked up within its own farm. Nor is the farm's: every write locks the farm's row, and
// checking each row again would take 40% of a backup's time. A trigger does the cascade.
//
// Every other index has a condition, even one that is always true, which only its own queries state.
// PostgreSQL takes a farm that it has no statistics on to be empty, and would otherwise read all of
// it through the smallest index to find one id.
export const farmTable = (name: string, columns: string): string => `
  CREATE TABLE ${name} (
    farm_id uuid NOT NULL,
    id uuid NOT NULL,
    ${columns},
    ${EVERY_ROW},
    PRIMARY KEY (farm_id, id)
  );
  CREATE INDEX ${name}_by_write ON ${name} (farm_id, write_id) WHERE write_id IS NOT NULL;
  CREATE TRIGGER delete_${name} AFTER DELETE ON farms
    FOR EACH ROW EXECUTE FUNCTION delete_farm_rows('${name}');`;

export default `
  CREATE TABLE farms (
    id uuid PRIMARY KEY,
    farm_id uuid NOT NULL GENERATED ALWAYS AS (id) STORED,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_change bigint NOT NULL DEFAULT 0,
    name text NOT NULL,
    currency text NOT NULL,
    weight_unit text NOT NULL,
    area_unit text,
    year_start_month bigint,
    ${EVERY_ROW},
    UNIQUE (farm_id, id)
  );
  CREATE INDEX farms_by_owner ON farms (owner_id);

  CREATE FUNCTION delete_farm_rows() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    EXECUTE format('DELETE FROM %I WHERE farm_id = %L', TG_ARGV[0], OLD.id);
    RETURN NULL;
  END $$;

  CREATE SEQUENCE write_ids;
  CREATE TABLE farm_changes (
    farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    change_number bigint NOT NULL,
    write_id bigint NOT NULL,
    -- A database put back from a dump uses the numbers again, but never the tokens.
    token uuid NOT NULL DEFAULT gen_random_uuid(),
    -- Characters of JSON, so that a fetch can size its page before reading it.
    size integer NOT NULL,
    made_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (farm_id, change_number)
  );

  -- The devices that created or restored each farm.
  CREATE TABLE farm_devices (
    farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    device_id uuid NOT NULL,
    PRIMARY KEY (farm_id, device_id)
  );

  ${farmTable(
    'stock_types',
    `name text NOT NULL, category text NOT NULL, unit text, archived boolean, custom_fields jsonb,
     xero_sales_account text, xero_purchases_account text`,
  )}
  ${farmTable(
    'locations',
    'name text NOT NULL, archived boolean, area_square_metres bigint, boundary jsonb',
  )}
  ${farmTable('contacts', 'name text NOT NULL, role text NOT NULL, phone text, notes text')}

  ${farmTable(
    'transactions',
    `day_order bigint NOT NULL, quantity_milli bigint NOT NULL, stock_type_id uuid NOT NULL,
     date date NOT NULL, kind text NOT NULL,
     location_id uuid, to_location_id uuid, to_stock_type_id uuid, age_months bigint,
     total_weight_milli bigint, average_weight_milli bigint, weight_basis text,
     price_mode text, total_cents bigint, price_per_head_e4 bigint, price_per_weight_e4 bigint,
     per_hundredweight boolean, fees jsonb,
     contact_id uuid, reference text, cause text, notes text, custom_values jsonb,
     reconciled_at bigint, import_id uuid,
     xero_status text, xero_id text, xero_error text, xero_net_cents bigint,
     net_cents bigint, words text NOT NULL`,
  )}
  CREATE INDEX transactions_by_date ON transactions (farm_id, date) WHERE deleted_at IS NULL;

  ${farmTable(
    'attachments',
    `parent_type text NOT NULL, parent_id uuid NOT NULL, kind text NOT NULL,
     created_at bigint NOT NULL, text text, media_id uuid, media_type text, media_bytes bigint,
     contact_id uuid, health jsonb`,
  )}
  CREATE INDEX attachments_by_parent ON attachments (farm_id, parent_id)
    WHERE parent_id IS NOT NULL;
  CREATE INDEX treatments_by_date ON attachments (farm_id, (health ->> 'date'))
    WHERE health IS NOT NULL AND deleted_at IS NULL;

  ${farmTable(
    'map_pins',
    `base_layer text NOT NULL, latitude double precision, longitude double precision,
     x double precision, y double precision, link_type text NOT NULL, link_id uuid NOT NULL`,
  )}
  ${farmTable(
    'farm_images',
    'media_id uuid NOT NULL, width bigint NOT NULL, height bigint NOT NULL',
  )}
  ${farmTable(
    'alarms',
    `title text NOT NULL, due_on date NOT NULL, due_time text NOT NULL, repeat text NOT NULL,
     linked_id uuid, done_on date, snoozed_until bigint`,
  )}
  ${farmTable(
    'revisions',
    `row_table text NOT NULL, row_id uuid NOT NULL, version jsonb NOT NULL, outcome text NOT NULL,
     settled_at bigint`,
  )}
`;
