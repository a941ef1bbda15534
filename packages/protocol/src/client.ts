import { ApiError, ERROR_STATUS, type ErrorCode, errorReplySchema, hasCode } from './api-error';
import type { Checked, Route, Sent } from './route';

const DEFAULT_TIMEOUT_MS = 30_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface TokenSource {
  token(): string | Promise<string>;
  /** Called once when the server refuses a token. Gives another, or throws. */
  renew?(refused: string): Promise<string>;
}

export interface ClientParts {
  /** Empty for the page's own origin. */
  serverUrl: string;
  fetch: Fetch;
  /** Left out by the website, whose cookie signs its requests. */
  tokens?: TokenSource;
}

type Given<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<Name, Value>;

export type Address<Of extends Route> = Given<'params', Sent<Of, 'params'>> &
  Given<'query', Sent<Of, 'query'>>;

export type CallInput<Of extends Route> = Address<Of> &
  // `jsonText` sends a body that is already JSON, without parsing and writing it again.
  (Given<'body', Sent<Of, 'body'>> | { jsonText: string }) & {
    headers?: Record<string, string>;
    signal?: AbortSignal;
    timeoutMs?: number;
  };

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  jsonText?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Calls the API. Every failure is an `ApiError`. */
export interface Client {
  call<Of extends Route>(route: Of, input: CallInput<Of>): Promise<Checked<Of, 'reply'>>;
  /** Like `call`, but leaves the reply as text. */
  text<Of extends Route>(route: Of, input: CallInput<Of>): Promise<string>;
  url<Of extends Route>(route: Of, address: Address<Of>): string;
}

export function createClient({ serverUrl, fetch, tokens }: ClientParts): Client {
  const urlOf = (route: Route, input: AnyInput): string =>
    serverUrl.replace(/\/$/, '') + pathOf(route, input);

  async function send<Result>(
    route: Route,
    input: AnyInput,
    read: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const attempt = (token?: string): Promise<Result> =>
      withinTime(input.timeoutMs ?? route.timeoutMs, input.signal, async (signal) => {
        const request = { ...requestOf(route, input, token), signal };
        const response = await fetch(urlOf(route, input), request);
        if (!response.ok) throw await refusalOf(response);
        return read(response);
      });

    if (!tokens || route.access === 'public') return attempt();
    const token = await tokens.token();
    try {
      return await attempt(token);
    } catch (error) {
      if (!tokens.renew || !hasCode(error, 'unauthorized')) throw error;
      return attempt(await tokens.renew(token));
    }
  }

  return {
    call: (route, input) =>
      send(route, input as AnyInput, (response) => readReply(route, response) as Promise<never>),
    text: (route, input) => send(route, input as AnyInput, (response) => response.text()),
    url: (route, address) => urlOf(route, address as AnyInput),
  };
}

function pathOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

function requestOf(route: Route, input: AnyInput, token: string | undefined): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  let body: BodyInit | undefined;
  if (route.body === 'bytes') {
    headers['content-type'] = 'application/octet-stream';
    body = input.body as BodyInit;
  } else if (route.body) {
    headers['content-type'] = 'application/json';
    body = input.jsonText ?? JSON.stringify(input.body);
  }
  return { method: route.method, headers: { ...headers, ...input.headers }, body };
}

async function readReply(route: Route, response: Response): Promise<unknown> {
  if (route.reply === 'bytes') return new Uint8Array(await response.arrayBuffer());
  return route.reply ? response.json() : undefined;
}

async function refusalOf(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => undefined);
  // A proxy or a Wi-Fi sign-in page may answer in the server's place, with any status.
  if (!errorReplySchema.allows(body)) {
    return new ApiError('unavailable', 'The server is not answering properly. Try again soon.');
  }
  const code = body.code in ERROR_STATUS ? (body.code as ErrorCode) : 'serverFault';
  return new ApiError(code, body.message, body);
}

/** The time covers reading the reply too, since signal can drop halfway through it. */
async function withinTime<Result>(
  timeoutMs: number | undefined,
  cancel: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs ?? DEFAULT_TIMEOUT_MS);
  if (cancel?.aborted) abort();
  cancel?.addEventListener('abort', abort);
  try {
    return await work(controller.signal);
  } catch (cause) {
    if (cause instanceof ApiError || cancel?.aborted) throw cause;
    throw controller.signal.aborted
      ? new ApiError('timeout', 'The server took too long to answer. Try again.', { cause })
      : new ApiError('offline', 'Cannot reach the server. Check your signal and try again.', {
          cause,
        });
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}
