// Each connection says which format it knows, and the database refuses one that is too old. A
// process of format 1 says nothing. This comes first in format 2, since its locks also keep such a
// process from writing while the rest run.

const FORMAT_1_TABLES = `
  stored_sessions users sign_in_codes rate_limits subscriptions farms farm_changes farm_devices
  stock_types locations contacts transactions attachments map_pins farm_images alarms revisions
  media xero_users xero_consents xero_links xero_sends xero_contacts ledger_checkpoints farm_backups`
  .trim()
  .split(/\s+/);

const guard = (table: string): string => `
  CREATE TRIGGER refuse_old_writer BEFORE INSERT OR UPDATE OR DELETE ON ${table}
    EXECUTE FUNCTION refuse_old_writer();`;

export default `
  CREATE TABLE format (number integer NOT NULL);
  INSERT INTO format VALUES (2);

  CREATE FUNCTION require_format() RETURNS boolean STABLE LANGUAGE plpgsql AS $$
  DECLARE
    stored integer := (SELECT number FROM format);
    known integer := coalesce(nullif(current_setting('stockbook.format', true), ''), '1');
  BEGIN
    IF known < stored THEN
      RAISE 'The database has format %, and this connection knows format %.', stored, known
        USING ERRCODE = 'SB001',
          HINT = format('Update the server. In psql, run: SET stockbook.format = %s', stored);
    END IF;
    RETURN true;
  END $$;

  CREATE FUNCTION refuse_old_writer() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    PERFORM require_format();
    RETURN NULL;
  END $$;

  -- An old process would serve rows without their new columns, and remove a farm's photos before
  -- it met a trigger. Every signed-in request begins by reading its session, so it stops there.
  ALTER TABLE sessions RENAME TO stored_sessions;
  CREATE VIEW sessions AS SELECT * FROM stored_sessions WHERE require_format();

  ${FORMAT_1_TABLES.map(guard).join('')}
`;
