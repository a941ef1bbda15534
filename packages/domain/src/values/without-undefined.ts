export function withoutUndefined<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function shareTexts<Value>(copy: Value, original: Value): Value {
  if (typeof copy === 'string') return original;
  if (typeof copy !== 'object') return copy;
  const parts: Value = copy;
  for (const key in parts) parts[key] = shareTexts(parts[key], original[key]);
  return parts;
}

/** `withoutUndefined` for one of very many: it shares its texts with the original. */
export function compacted<Value extends object>(value: Value): Value {
  return shareTexts(withoutUndefined(value), value);
}
