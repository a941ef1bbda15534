import { refuseAny, schemaProblems } from './refusal';
import type { type } from 'arktype';

/** Applies a route's own rules before sending, so that a slip is named at once, signal or not. */
export function checked<Schema extends type.Any>(schema: Schema, typed: unknown): Schema['infer'] {
  refuseAny(schemaProblems(schema, typed));
  return schema.assert(typed);
}
