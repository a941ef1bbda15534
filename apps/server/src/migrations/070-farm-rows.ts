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
`;
