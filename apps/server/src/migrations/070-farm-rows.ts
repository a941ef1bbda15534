// Format 2: the columns and tables of farms' rows, and what is derived from them.
export default `
`;
