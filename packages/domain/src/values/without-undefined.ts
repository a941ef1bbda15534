export function withoutUndefined<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** The same, for one of very many: it shares its texts with the original, and keeps no copies of them. */
export function compacted<Value extends object>(value: Value): Value {
  const copy = withoutUndefined(value);
  for (const key in copy) if (typeof copy[key] === 'string') copy[key] = value[key];
  return copy;
}
