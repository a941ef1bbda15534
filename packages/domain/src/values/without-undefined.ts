export function withoutUndefined<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** Past this a number is an object of its own, as a text is. */
const MOST_UNBOXED = 2 ** 30;

function asGap(_: string, value: unknown): unknown {
  const isBoxed = typeof value === 'number' ? value > MOST_UNBOXED : typeof value === 'string';
  return isBoxed ? null : value;
}

function fillGaps<Value>(copy: Value, original: Value): Value {
  if (copy === null) return original;
  if (typeof copy !== 'object') return copy;
  const parts: Value = copy;
  for (const key in parts) parts[key] = fillGaps(parts[key], original[key]);
  return parts;
}

/** `withoutUndefined` for one of very many: it shares its texts and large numbers with the original. */
export function compacted<Value extends object>(value: Value): Value {
  return fillGaps(JSON.parse(JSON.stringify(value, asGap)) as Value, value);
}
