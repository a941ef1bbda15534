// Format 2.
export default `
`;
