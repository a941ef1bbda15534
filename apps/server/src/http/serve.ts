import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { requireFormat, ROWS_TYPE } from '@stockbook/protocol/format';
import { LIMITS } from '@stockbook/protocol/limits';
import type { Checked, Route } from '@stockbook/protocol/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { checkInput } from './check-input';

export interface Caller {
  userId: string;
  sessionId: string;
}

export type Admitted = Partial<Caller & { farmId: string }>;
type Admit = (route: Route, request: FastifyRequest) => Promise<Admitted>;

interface Who {
  public: unknown;
  user: Caller;
  farm: Caller & { farmId: string };
}

/** A request that has been admitted and checked. */
export type Call<Of extends Route> = Who[Of['access']] & {
  params: Checked<Of, 'params'>;
  query: Checked<Of, 'query'>;
  body: Of['body'] extends 'bytes'
    ? Of['streamsBody'] extends true
      ? Readable
      : Buffer
    : Checked<Of, 'body'>;
  request: FastifyRequest;
  /** For headers and redirects. The handler returns the body. */
  reply: FastifyReply;
};

/** Text, bytes and streams go out as they are: as JSON, unless the handler set another type. */
type Answer<Of extends Route> = Of['reply'] extends object | 'bytes'
  ? Checked<Of, 'reply'> | string | Uint8Array | Readable
  : unknown;

export type Serve = <Of extends Route>(
  route: Of,
  handle: (call: Call<Of>) => Answer<Of> | Promise<Answer<Of>>,
) => void;

declare module 'fastify' {
  interface FastifyRequest {
    admitted: Admitted | null;
  }
}

/** Makes the function through which every route is served, and which lists each in `routes`. */
export function routeServer(app: FastifyInstance, admit: Admit, routes: Route[]): Serve {
  app.decorateRequest('admitted', null);
  return (route, handle) => {
    if (route.path.includes(':farmId') && route.access !== 'farm') {
      throw new Error(`${route.path} names a farm, so its access must be 'farm'.`);
    }
    routes.push(route);
    void app.register((scope, _options, done) => {
      if (route.body === 'bytes') takeBodiesUnread(scope, route);
      else if (route.needsFormat) takeBodiesOfRows(scope);
      const beforeClosing = closingWaits(scope);
      scope.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.bodyLimitBytes ?? LIMITS.bodyBytes,
        // This runs before the body is read, so a stranger cannot make the server hold one.
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          if (route.needsFormat) requireFormat(request.headers['content-type']);
          request.admitted = await beforeClosing(admit(route, request));
        },
        async handler(request, reply) {
          const call = { ...request.admitted, ...checkedParts(route, request), request, reply };
          const answer = await beforeClosing(handle(call as Call<typeof route>));
          if (reply.sent) return reply;
          if (!route.reply) return reply.code(204).send();
          if (!reply.hasHeader('content-type')) reply.type('application/json; charset=utf-8');
          return answer;
        },
      });
      done();
    });
  };
}

/** Fastify waits only for connections, and a request goes on when its client has gone. */
function closingWaits(scope: FastifyInstance): <Result>(work: Result) => Promise<Awaited<Result>> {
  const underWay = new Set<unknown>();
  scope.addHook('onClose', async () => {
    while (underWay.size > 0) await Promise.allSettled(underWay).then(() => setImmediate());
  });
  return (work) => {
    underWay.add(work);
    return Promise.resolve(work).finally(() => underWay.delete(work));
  };
}

function checkedParts(route: Route, { params, query, body }: FastifyRequest): object {
  const noBytes = (): unknown => (route.streamsBody ? Readable.from([]) : Buffer.alloc(0));
  return {
    params: checkInput(route.params, params),
    query: checkInput(route.query, query),
    body: route.body === 'bytes' ? (body ?? noBytes()) : checkInput(route.body, body),
  };
}

function takeBodiesOfRows(scope: FastifyInstance): void {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser(ROWS_TYPE, { parseAs: 'string' }, parseJson);
}

function takeBodiesUnread(scope: FastifyInstance, { streamsBody }: Route): void {
  const asItIs = (_request: FastifyRequest, body: unknown): Promise<unknown> =>
    Promise.resolve(body);
  scope.removeAllContentTypeParsers();
  if (streamsBody) scope.addContentTypeParser('*', asItIs);
  else scope.addContentTypeParser('*', { parseAs: 'buffer' }, asItIs);
}
