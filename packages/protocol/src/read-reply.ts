import { sumOf } from '@stockbook/domain/values/decimal';
import {
  ApiError,
  ERROR_STATUS,
  type ErrorCode,
  errorReplySchema,
  hasCode,
  isFarmMissing,
} from './api-error';
import { serverTooOld } from './format';
import type { Route } from './route';
import type { StallTimer } from './stall-timer';

/** A proxy or a Wi-Fi sign-in page may answer in the server's place, with any status. */
function notTheServer(): ApiError {
  return new ApiError(
    'unavailable',
    'The server is not answering properly. If this Wi-Fi has a sign-in page, open it first.',
  );
}

function hasType({ headers }: Response, types: readonly string[] = []): boolean {
  return types.some((type) => headers.get('content-type')?.startsWith(type));
}

/**
 * Adds the reply to `chunks` as it arrives. When the signal drops, Expo's `arrayBuffer` on Android
 * gives the bytes so far as the whole reply (https://github.com/expo/expo/issues/50213).
 */
async function readChunks(
  response: Response,
  { signal, reset }: StallTimer,
  chunks: Uint8Array[],
): Promise<void> {
  const reader = response.body?.getReader();
  // There, a stream that is opened just as the request fails never ends.
  signal.addEventListener('abort', () => void reader?.cancel().catch(() => undefined));
  let missing = Number(response.headers.get('content-length'));
  for (let chunk; (chunk = (await reader?.read())?.value as Uint8Array | undefined);) {
    reset();
    chunks.push(chunk);
    missing -= chunk.length;
  }
  // One that is opened after the request has failed ends as if all were well.
  if (signal.aborted || missing > 0) throw new Error('The reply was cut short.');
}

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumOf(chunks, ({ length }) => length));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

async function refusalOf(route: Route, response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => undefined);
  if (!errorReplySchema.allows(body)) return notTheServer();
  const code = body.code in ERROR_STATUS ? (body.code as ErrorCode) : 'serverFault';
  const refusal = new ApiError(code, body.message, body);
  const isUnknownCall = !isFarmMissing(refusal) && hasCode(refusal, 'notFound', 'unsupportedType');
  return route.needsFormat && isUnknownCall ? serverTooOld() : refusal;
}

/** Gives only what the route says that it gives. `chunks` has what an earlier try got of a file. */
export async function readReply(
  route: Route,
  response: Response,
  timer: StallTimer,
  chunks: Uint8Array[],
): Promise<unknown> {
  if (!response.ok) throw await refusalOf(route, response);
  if (!route.reply) {
    if (response.status !== 204) throw notTheServer();
    return undefined;
  }
  if (route.reply === 'bytes') {
    if (!hasType(response, route.replyTypes)) throw notTheServer();
    if (response.status !== 206) chunks.length = 0;
    await readChunks(response, timer, chunks);
    return joined(chunks);
  }
  const body: unknown = await response.json().catch((cutShort: unknown) => {
    throw hasType(response, ['application/json']) ? cutShort : notTheServer();
  });
  const checked = await route.reply['~standard'].validate(body);
  if (checked.issues) throw notTheServer();
  return checked.value;
}
