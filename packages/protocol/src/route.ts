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
  /** It deals in a farm's stored rows, so both ends must be of one format. */
  needsFormat?: boolean;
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
  /** The content types that a reply of bytes may have. */
  replyTypes?: readonly string[];
  /** Its bytes never change, so a download that is cut goes on from where it stopped. */
  resumes?: boolean;
  /** How long to wait with nothing arriving. */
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
