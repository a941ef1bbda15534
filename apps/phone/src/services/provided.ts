import { type Context, use } from 'react';

/** A context's value, where the screen gate has made sure that there is one. */
export function useProvided<Value>(context: Context<Value | undefined>, what: string): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`This needs ${what}.`);
  return value;
}
