/**
 * `{ ...first, ...second }` for one of very many. Where a literal starts with a spread and adds
 * fields, V8 makes new hidden classes each time: kilobytes that outlast the quick collections.
 */
export function merged<First extends object | undefined, Second extends object>(
  first: First,
  second: Second,
): First & Second {
  return Object.assign({}, first, second);
}
