import type { Problem } from '@stockbook/domain/values/refusal';
import { type } from 'arktype';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  subscriptionRequired: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  farmDeleted: 410,
  tooLarge: 413,
  quotaFull: 413,
  unsupportedType: 415,
  appTooOld: 426,
  rateLimited: 429,
  busy: 429,
  serverFault: 500,
  notConfigured: 501,
  unavailable: 503,
  serverTooOld: 503,
  // These two never cross the wire: the client raises them when no reply comes.
  offline: 0,
  timeout: 0,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every refusal. */
export const errorReplySchema = type({
  code: 'string',
  message: 'string',
  'problems?': type({ field: 'string', message: 'string' }).array(),
  'retryAfterSeconds?': 'number',
});

interface ErrorDetails {
  problems?: readonly Problem[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** Thrown by a handler, and thrown again by the client. Its message is fit to show the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly problems: readonly Problem[];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.problems = details.problems ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** Whether this is an API error with one of these codes. */
export function hasCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A `notFound` may as well be of a route that this server lacks, or of something in the farm. */
export function isFarmMissing(error: unknown): boolean {
  return hasCode(error, 'notFound') && error.problems.some(({ field }) => field === 'farmId');
}

export function isLostSignal(error: unknown): boolean {
  return hasCode(error, 'offline', 'timeout');
}
