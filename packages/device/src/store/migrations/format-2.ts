/** Not released yet, so a change to the tables is added here. */
export const FORMAT_2 = `
  -- Search reads each month's words again when it next needs them.
  DELETE FROM month_contents;
`;
