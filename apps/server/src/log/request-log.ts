import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line a request. It names the route, since an address may hold search text or a code. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true, requestIdLogLabel: 'request_id' });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, routeOptions, admitted } = request;
    const route = routeOptions.url ?? 'unknown';
    request.log[error ? 'error' : 'info'](
      {
        http: { method, route, status_code: reply.statusCode },
        // Datadog counts durations in nanoseconds.
        duration: Math.round(reply.elapsedTime * 1e6),
        ...(admitted?.userId && { usr: { id: admitted.userId } }),
        ...(error && { error }),
      },
      `${method} ${route} ${reply.statusCode}`,
    );
  }

  override streamError(error: Error, request: FastifyRequest): void {
    request.log.warn({ error }, 'A reply ended early');
  }
}
