import { afterEach, expect, test, vi } from 'vitest';
import { createClient } from './client';
import { getMedia } from './media';
import { deleteBackup, listBackups } from './sync/routes';

afterEach(() => void vi.useRealTimers());

const params = { farmId: 'farm', mediaId: 'photo' };
const call = (route, fetch, input = {}) =>
  createClient({ serverUrl: '', fetch }).call(route, { params, ...input });

/** A reply of one byte at a time. */
function photo(bytes, { end = (stream) => stream.close(), beforeEach, headers, status } = {}) {
  const pull = async (stream) => {
    await beforeEach?.();
    return bytes.length > 0 ? stream.enqueue(Uint8Array.of(bytes.shift())) : end(stream);
  };
  return new Response(new ReadableStream({ pull }, { highWaterMark: 0 }), {
    status,
    headers: { 'content-type': 'image/jpeg', ...headers },
  });
}

const reset = (stream) => stream.error(new Error('Reset'));

test.each([
  ['a sign-in page', () => new Response('<h1>Wi-Fi', { headers: { 'content-type': 'text/html' } })],
  ['plain text', () => new Response('OK')],
  ['nothing', () => new Response()],
  ['other JSON', () => Response.json({ status: 'captive' })],
])('a 200 with %s is no success, whatever the route gives', async (_, reply) => {
  for (const route of [deleteBackup, listBackups, getMedia]) {
    await expect(call(route, async () => reply())).rejects.toMatchObject({ code: 'unavailable' });
  }
});

test.each([
  ['while it is read', { end: reset }, 'offline'],
  ['and ends as if whole', { headers: { 'content-length': '4' } }, 'offline'],
  ['with no word', { end: () => new Promise(() => undefined) }, 'timeout'],
])('a download that is always cut off %s fails', async (_, reply, code) => {
  vi.useFakeTimers();
  const failure = call(getMedia, async () => photo([1, 2, 3], reply)).catch((error) => error);
  await vi.runAllTimersAsync();
  expect(await failure).toMatchObject({ code });
});

test('a download that takes long is not given up while bytes arrive', async () => {
  vi.useFakeTimers();
  const beforeEach = () => new Promise((resolve) => setTimeout(resolve, 25_000));
  const bytes = call(getMedia, async () => photo([1, 2, 3], { beforeEach }));
  await vi.runAllTimersAsync();
  expect([...(await bytes)]).toEqual([1, 2, 3]);
});

test.each([
  [206, [3]],
  [200, [1, 2, 3]],
])('a download that is cut asks for the rest, and takes a %i', async (status, rest) => {
  const fetch = async (_, { headers }) =>
    headers.range === 'bytes=2-' ? photo(rest, { status }) : photo([1, 2], { end: reset });
  expect([...(await call(getMedia, fetch))]).toEqual([1, 2, 3]);
});
