import { type } from 'arktype';
import { XeroBusy, XeroUnavailable } from './errors';

export interface XeroReply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
}

const TIMEOUT_MS = 30_000;
const RATE_LIMIT_WAIT_MS = 60_000;
const OFFLINE_WAIT_MS = 5 * 60_000;

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

async function exchange(url: string, request: RequestInit): Promise<XeroReply> {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { ...request, signal, redirect: 'error' });
    const { status, headers } = response;
    return { status, headers, body: parseBody(await response.text()) };
  } catch (cause) {
    throw new XeroUnavailable('Xero did not answer.', 0, { cause });
  }
}

/** Makes one call. Whatever is worth trying again later is thrown as XeroUnavailable. */
export async function callXero(url: string, request: RequestInit): Promise<XeroReply> {
  const reply = await exchange(url, request);
  const retryAfterMs = Number(reply.headers.get('retry-after')) * 1000;
  if (reply.status === 429) {
    throw new XeroBusy('Xero asked for a pause.', retryAfterMs || RATE_LIMIT_WAIT_MS);
  }
  if (reply.status >= 500) {
    const waitMs = retryAfterMs || (reply.status === 503 ? OFFLINE_WAIT_MS : 0);
    throw new XeroUnavailable(`Xero answered ${reply.status}.`, waitMs);
  }
  return reply;
}

export function unexpected(reply: XeroReply): XeroUnavailable {
  return new XeroUnavailable(`Xero gave an unexpected answer, with status ${reply.status}.`);
}

export function bodyOf<Body>(
  reply: XeroReply,
  schema: { allows: (value: unknown) => value is Body },
): Body {
  if (reply.status !== 200 || !schema.allows(reply.body)) throw unexpected(reply);
  return reply.body;
}

export const messagesSchema = type({ Message: 'string' }).array();

const errorSchema = type({
  'Message?': 'string',
  'Detail?': 'string',
  'Elements?': type({ 'ValidationErrors?': messagesSchema }).array(),
});

/** The most particular reason that an error reply holds. */
export function reasonOf({ body }: XeroReply): string {
  if (typeof body === 'string') return body.startsWith('<') ? '' : body;
  if (!errorSchema.allows(body)) return '';
  const particulars = (body.Elements ?? []).flatMap((element) => element.ValidationErrors ?? []);
  return joinMessages(particulars) || (body.Message ?? body.Detail ?? '');
}

export function joinMessages(messages: typeof messagesSchema.infer): string {
  const sentences = messages.map(({ Message }) => Message.trim().replace(/\.?$/, '.'));
  return [...new Set(sentences)].join(' ');
}
