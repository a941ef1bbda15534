// Format 2.
export default `
  -- The marker of a deleted farm outlasts its account.
  ALTER TABLE farms ALTER owner_id DROP NOT NULL,
    ADD CHECK (owner_id IS NOT NULL OR deleted_at IS NOT NULL);

  -- No foreign key, since the app stays signed in when the website's session runs out.
  ALTER TABLE stored_sessions ADD started_from uuid;
  CREATE OR REPLACE VIEW sessions AS SELECT * FROM stored_sessions WHERE require_format();
`;
