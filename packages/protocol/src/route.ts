import type { StandardSchemaV1 as Schema } from '@standard-schema/spec';

/** One call of the API. The server serves it, the client calls it, and OpenAPI describes it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** `farm` admits only the owner of the farm that `farmId` names, in the path or the query. */
  access: 'public' | 'user' | 'farm';
  /** Also admits a farm id that nobody has yet, for the call that creates it. */
  farmMayBeNew?: boolean;
  needsSubscription?: boolean;
  params?: Schema;
  /** Values arrive as text, so a number needs a parsing schema. */
  query?: Schema;
  body?: Schema | 'bytes';
  /** The handler reads the bytes as they arrive, and holds them to the limit itself. */
  streamsBody?: boolean;
  /** Counted after decompression. The default is `LIMITS.bodyBytes`. */
  bodyLimitBytes?: number;
  /** Without one, the reply is empty. */
  reply?: Schema | 'bytes';
  timeoutMs?: number;
}

export function route<const Defined extends Route>(definition: Defined): Defined {
  return definition;
}

type Part = 'params' | 'query' | 'body' | 'reply';

/** A part of a call as its sender writes it. */
export type Sent<Of extends Route, Name extends Part> = Of[Name] extends Schema
  ? Schema.InferInput<Of[Name]>
  : Of[Name] extends 'bytes'
    ? Uint8Array
    : undefined;

/** A part of a call once its schema has checked it. */
export type Checked<Of extends Route, Name extends Part> = Of[Name] extends Schema
  ? Schema.InferOutput<Of[Name]>
  : Of[Name] extends 'bytes'
    ? Uint8Array
    : undefined;
