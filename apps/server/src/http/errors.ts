import { Refusal } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusedAsTooOld } from '../db/format';
import { isNavigation, noticePage } from './notice-page';

/** As the system says it, and as PostgreSQL does. */
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];

/** Gives every failure the one shape, and keeps a fault's details for the log alone. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, problems, retryAfterSeconds } = asApiError(error, request);
  // A weak signal cuts many a download, which is no fault of the server's.
  const wasCut = (error as Partial<FastifyError>).code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (!wasCut && (code === 'serverFault' || code === 'unavailable')) {
    request.log.error({ error }, 'Request failed');
  }
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).removeHeader('content-disposition').header('cache-control', 'no-store');
  if (isNavigation(request)) {
    const actionsHtml = '<a href="/">Go to Stock Book</a>';
    const notice = { title: 'That could not be opened', text: message, actionsHtml };
    void reply.send(noticePage(reply, notice));
    return;
  }
  void reply
    .type('application/json; charset=utf-8')
    .send({ code, message, ...(problems.length > 0 && { problems }), retryAfterSeconds });
}

function asApiError(error: Error, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError('invalid', error.message, error);
  if (refusedAsTooOld(error)) {
    return new ApiError('unavailable', 'The server is being updated. Try again soon.');
  }

  const { statusCode = 500, code } = error as Partial<FastifyError>;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024);
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${Math.floor(kilobytes / 1024)} MB`;
    return new ApiError('tooLarge', `This is larger than the limit of ${limit}.`);
  }
  if (DISK_FULL.includes(code ?? '')) {
    return new ApiError('unavailable', 'The server’s disk is full. Try again later.');
  }
  if (statusCode === 415) {
    return new ApiError('unsupportedType', 'The server does not take this type of content.');
  }
  if (statusCode < 500) return new ApiError('invalid', 'The request could not be read.');
  return new ApiError('serverFault', 'Something went wrong on the server. Try again soon.');
}
