// Format 2.
export default `
  -- The marker of a deleted farm outlasts its account.
  ALTER TABLE farms ALTER owner_id DROP NOT NULL,
    ADD CHECK (owner_id IS NOT NULL OR deleted_at IS NOT NULL);
`;
