/** Not released yet, so a change to the tables is added here. */
export const FORMAT_2 = `
  -- Search reads each month's words again when it next needs them.
  DELETE FROM month_contents;

  CREATE INDEX treatment_records ON records (
    copy, date, day_order, stock_type_id, body ->> '$.locationId'
  ) WHERE kind = 'treatment' AND deleted_at IS NULL;
  CREATE INDEX treatments_of_record ON records (copy, body ->> '$.startedFromId')
    WHERE kind = 'treatment' AND deleted_at IS NULL;
`;
