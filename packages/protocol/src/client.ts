import { sumOf } from '@stockbook/domain/values/decimal';
import { hasCode, isLostSignal } from './api-error';
import { ROWS_CONTENT_TYPE } from './format';
import { readReply } from './read-reply';
import type { Checked, Route, Sent } from './route';
import { unlessStalled } from './stall-timer';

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
  Given<'body', Sent<Of, 'body'>> &
  CallOptions;

interface CallOptions {
  headers?: Record<string, string>;
  credentials?: RequestCredentials;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Compresses a JSON body. */
  gzip?: (json: string) => Uint8Array;
}

interface AnyInput extends CallOptions {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Calls the API. Every failure is an `ApiError`. */
export interface Client {
  call<Of extends Route>(route: Of, input: CallInput<Of>): Promise<Checked<Of, 'reply'>>;
  url<Of extends Route>(route: Of, address: Address<Of>): string;
}

export function createClient({ serverUrl, fetch, tokens }: ClientParts): Client {
  const urlOf = (route: Route, input: AnyInput): string =>
    serverUrl.replace(/\/$/, '') + pathOf(route, input);

  async function send(route: Route, input: AnyInput): Promise<unknown> {
    const timeoutMs = input.timeoutMs ?? route.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    const chunks: Uint8Array[] = [];
    const arrived = (): number => sumOf(chunks, ({ length }) => length);

    async function attempt(token?: string): Promise<unknown> {
      const from = arrived();
      try {
        return await unlessStalled(timeoutMs, input.signal, async (timer) => {
          const request = { ...requestOf(route, input, token, from), signal: timer.signal };
          const response = await fetch(urlOf(route, input), request);
          timer.reset();
          return readReply(route, response, timer, chunks);
        });
      } catch (error) {
        if (route.resumes && arrived() > from && isLostSignal(error)) return attempt(token);
        throw error;
      }
    }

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
    call: (route, input) => send(route, input) as Promise<never>,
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

function requestOf(
  route: Route,
  input: AnyInput,
  token: string | undefined,
  fromByte: number,
): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (fromByte > 0) headers.range = `bytes=${fromByte}-`;
  let body: BodyInit | undefined;
  if (route.body === 'bytes') {
    headers['content-type'] = 'application/octet-stream';
    body = input.body as BodyInit;
  } else if (route.body) {
    headers['content-type'] = route.needsFormat ? ROWS_CONTENT_TYPE : 'application/json';
    body = JSON.stringify(input.body);
    if (input.gzip) {
      headers['content-encoding'] = 'gzip';
      body = input.gzip(body) as BodyInit;
    }
  }
  return {
    method: route.method,
    headers: { ...headers, ...input.headers },
    body,
    credentials: input.credentials,
  };
}
