import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Query } from './find-invoices';
import type { Organisation } from './organisation';
import { RateLimits } from './rate-limits';
import { type Answer, type Call, liveGrant, MINUTE_MS, type World } from './world';

export type ApiRequest = FastifyRequest<{
  Params: Query;
  Querystring: Query;
  Headers: { 'xero-tenant-id'?: string; 'idempotency-key'?: string };
}>;
export type Work = (organisation: Organisation, request: ApiRequest) => Answer;
type Handler = (request: ApiRequest, reply: FastifyReply) => Promise<unknown>;

const KEY_KEPT_MS = 6 * MINUTE_MS;
const MOST_KEY_LENGTH = 128;

export function problem(status: number, Detail: string): Answer {
  return { status, body: { Status: status, Detail } };
}

/** What every Accounting call passes through: token, scope, tenant, limits, idempotency, faults. */
export class Gate {
  private readonly limits = new Map<Organisation, RateLimits>();
  private readonly keys = new Map<string, { request: string; answer: Answer; atMs: number }>();

  constructor(private readonly world: World) {}

  guard(scopes: string[], work: Work): Handler {
    return async (request, reply) => {
      const { method, url, headers } = request;
      const { 'xero-tenant-id': tenantId, 'idempotency-key': idempotencyKey } = headers;
      const call: Call = { method, url, tenantId, idempotencyKey, atMs: this.world.now() };
      this.world.calls.push(call);
      const answer = await this.answer(scopes, work, request, call);
      if (!answer) return void reply.hijack().raw.destroy();
      call.status = answer.status;
      return reply
        .code(answer.status)
        .headers(answer.headers ?? {})
        .send(answer.body);
    };
  }

  private async answer(
    scopes: string[],
    work: Work,
    request: ApiRequest,
    call: Call,
  ): Promise<Answer | undefined> {
    const { world } = this;
    const grant = liveGrant(world, world.accessTokens, request.headers.authorization);
    if (!grant) return problem(401, 'TokenExpired');
    if (!scopes.every((scope) => grant.scopes.includes(`accounting.${scope}`))) {
      // As Xero's documents spell it.
      const headers = { 'www-authenticate': 'insufficent_scope' };
      return { ...problem(401, 'AuthorizationUnsuccessful'), headers };
    }
    const organisation = world.connections
      .map((connection) => connection.organisation)
      .find(({ tenantId }) => tenantId === call.tenantId);
    if (!organisation) return problem(403, 'AuthenticationUnsuccessful');
    if (request.headers.accept !== 'application/json') return { status: 200, body: '<Response />' };

    const limits = this.limits.get(organisation) ?? new RateLimits(world);
    this.limits.set(organisation, limits);
    return limits.admit(async () => {
      const fault = await world.fault?.(call);
      if (typeof fault === 'object' && 'instead' in fault) return fault.instead;
      const answer = this.once(call, request.body, () => {
        const done = work(organisation, request);
        return typeof fault === 'object' ? fault.after : done;
      });
      return fault === 'drop' ? undefined : answer;
    });
  }

  private once(call: Call, body: unknown, work: () => Answer): Answer {
    const { idempotencyKey: key, atMs } = call;
    if (key === undefined || call.method === 'GET') return work();
    if (key.length > MOST_KEY_LENGTH) return problem(400, 'The Idempotency Key is too long.');
    const request = JSON.stringify([call.method, call.url, call.tenantId, body]);
    const kept = this.keys.get(key);
    if (kept && kept.atMs > atMs - KEY_KEPT_MS) {
      if (kept.request === request) return kept.answer;
      return problem(400, `Idempotency Key: ${key} is used with a different request.`);
    }
    const answer = structuredClone(work());
    this.keys.set(key, { request, answer, atMs });
    return answer;
  }
}
