import type { CookieSerializeOptions } from '@fastify/cookie';
import { ApiError } from '@stockbook/protocol/api-error';
import { LIMITS } from '@stockbook/protocol/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';

function cookieFor(publicUrl: string): { name: string; options: CookieSerializeOptions } {
  const secure = publicUrl.startsWith('https:');
  return {
    // The prefix stops a neighbouring subdomain from planting a session of its own.
    name: secure ? '__Host-session' : 'stockbook-session',
    options: { httpOnly: true, sameSite: 'strict', secure, path: '/' },
  };
}

export function setSessionCookie(reply: FastifyReply, publicUrl: string, value: string): void {
  const { name, options } = cookieFor(publicUrl);
  reply.setCookie(name, value, { ...options, maxAge: LIMITS.websiteSessionDays * 86_400 });
}

export function readSessionCookie(request: FastifyRequest, publicUrl: string): string | undefined {
  return request.cookies[cookieFor(publicUrl).name];
}

/** Also drops the photos that the browser cached. Never its storage, where the app's records are. */
export function clearSessionCookie(reply: FastifyReply, publicUrl: string): void {
  const { name, options } = cookieFor(publicUrl);
  if (!reply.request.headers.authorization) reply.clearCookie(name, options);
  reply.header('clear-site-data', '"cache"');
}

/** SameSite lets other ports and subdomains through, so the browser's own word is checked too. */
export function requireSameOrigin({ headers }: FastifyRequest, publicUrl: string): void {
  const site = headers['sec-fetch-site'];
  const sameOrigin = site
    ? site === 'same-origin' || site === 'none'
    : !headers.origin || headers.origin === new URL(publicUrl).origin;
  if (!sameOrigin) throw new ApiError('forbidden', 'This request came from another site.');
}
