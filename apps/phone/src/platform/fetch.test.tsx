import { createClient } from '@stockbook/protocol/client';
import { getMedia } from '@stockbook/protocol/media';
import { Platform } from 'react-native';
import { fetchWhole } from './fetch';

/** Downloads three bytes, in two pieces, from a reply that behaves as Expo's does on each phone. */
function download({ end, headers, failed = true, timeoutMs }) {
  const pieces = [Uint8Array.of(1, 2), Uint8Array.of(3)];
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    ok: true,
    headers: new Headers(headers),
    body: new ReadableStream({
      pull: (stream) => (pieces.length > 0 ? stream.enqueue(pieces.shift()) : end(stream)),
    }),
    async arrayBuffer() {
      if (failed && Platform.OS === 'ios') throw new Error('The network connection was lost.');
      return Uint8Array.of(1, 2, 3).buffer;
    },
  });
  const client = createClient({ serverUrl: '', fetch: fetchWhole });
  return client.call(getMedia, { params: { farmId: 'farm', mediaId: 'photo' }, timeoutMs });
}

const close = (stream) => stream.close();

test.each([{}, { 'content-length': '3' }])(
  'a whole download arrives, given %j',
  async (headers) => {
    expect([...(await download({ end: close, headers, failed: false }))]).toEqual([1, 2, 3]);
  },
);

test.each([
  ['while it is read', { end: (stream) => stream.error(new Error('Reset')) }, 'offline'],
  ['before it is read', { end: close, headers: { 'content-length': '4' } }, 'offline'],
  ['with no word', { end: () => undefined, timeoutMs: 1 }, /timeout|offline/],
])('a download that is cut off %s fails', async (_, reply, code) => {
  await expect(download(reply)).rejects.toMatchObject({ code: expect.stringMatching(code) });
});
