import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { sendCode } from '@stockbook/protocol/auth';
import { LIMITS } from '@stockbook/protocol/limits';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { PATIENCE } from '../../../../test/support/patience';
import { startTestServer } from '../../../../test/support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const withExtra = (json) => `{"email":"jo@example.com","extra":${json}}`;
const nested = (levels) => withExtra('['.repeat(levels - 1) + ']'.repeat(levels - 1));
const padded = (bytes) => withExtra(`"${'x'.repeat(bytes)}"`);
const GZIP = { 'content-encoding': 'gzip' };

test.each([
  ['too large', padded(LIMITS.bodyBytes), {}, 413, 'This is larger than the limit of 64 KB.'],
  [
    'too large once unzipped',
    gzipSync(padded(20e6)),
    GZIP,
    413,
    'This is larger than the limit of 64 KB.',
  ],
  ['not really zipped', padded(1), GZIP, 400, 'The request could not be read.'],
  ['one level too deep', nested(17), {}, 400, 'The request is nested more than 16 levels deep.'],
  [
    'nested 30,000 deep',
    nested(30_000),
    {},
    400,
    'The request is nested more than 16 levels deep.',
  ],
  ['cut short', '{"email":', {}, 400, 'The request could not be read.'],
  ['not an object', '7', {}, 400, 'The request must be an object.'],
  [
    'XML',
    '<a/>',
    { 'content-type': 'text/xml' },
    415,
    'The server does not take this type of content.',
  ],
])('a body that is %s is refused clearly', async (_, body, headers, status, message) => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  expect([response.status, (await response.json()).message]).toEqual([status, message]);
});

test('a caller with no token is refused before any of the body has come', async () => {
  const headers = { 'content-type': 'application/json', 'content-length': 1000 };
  const unfinished = request(`${server.url}/auth/password`, { method: 'POST', headers });
  unfinished.flushHeaders();
  const response = await new Promise((resolve) => unfinished.on('response', resolve));
  expect(response.statusCode).toBe(401);
  response.destroy();
});

test("only the app's origins may call from a browser, and never with the cookie", async () => {
  const preflight = async (origin) => {
    const headers = { origin, 'access-control-request-method': 'GET' };
    const reply = await server.app.inject({ method: 'OPTIONS', url: '/account', headers });
    return ['origin', 'credentials'].map((name) => reply.headers[`access-control-allow-${name}`]);
  };
  expect(await preflight('http://localhost:8081')).toEqual(['http://localhost:8081', undefined]);
  expect(await preflight('https://example.com')).toEqual([undefined, undefined]);
});

test('OpenAPI describes every route from the shared schemas', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.routes.length);
  const { schema } = paths['/auth/password'].post.requestBody.content['application/json'];
  expect(schema.properties.password).toMatchObject({ type: 'string', minLength: 10 });
});

test('closing waits for a request whose client has gone, so the database outlasts it', async () => {
  const happened = [];
  let deliver;
  const send = () =>
    new Promise((resolve) => (deliver = resolve)).then(() => happened.push('sent'));
  const own = await startTestServer({ mailer: { send } });
  const asked = own.anonymous.call(sendCode, { body: { email: 'jo@example.com' } });
  await vi.waitUntil(() => deliver, PATIENCE);

  own.app.server.closeAllConnections();
  await expect(asked).rejects.toMatchObject({ code: 'offline' });
  own.app.server.once('close', () => setTimeout(deliver, 100));
  await own.app.close();
  happened.push('closed');
  await own.close();

  expect(happened).toEqual(['sent', 'closed']);
});
