let last = { key: '', animals: '' };

/** Thousands of animals are too many for a form's address, which holds this key in their place. */
export function handOver(animals = ''): string {
  last = { key: String(Date.now()), animals };
  return last.key;
}

/** None after the app has been closed. */
export function handedOver(key: string | undefined): string {
  return key === last.key ? last.animals : '';
}
