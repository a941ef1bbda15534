import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import type { Fetch } from '@stockbook/protocol/client';
import { seededRandom } from '../../dev/seeded-random';

/** It leaps to each moment that is waited for, so that ten minutes of a link take no time. */
function leapingClock() {
  let nowMs = Date.now();
  return {
    now: () => nowMs,
    async reach(ms: number) {
      nowMs = Math.max(nowMs, Math.ceil(ms));
    },
  };
}

export const REAL_CLOCK = {
  now: Date.now,
  reach: (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms - Date.now())),
};

/**
 * A proxy on loopback that is as slow as a weak signal, with 600 ms there and back. With `cuts`,
 * it drops every connection every 10 to 20 seconds. A phone behind it must tell time by its `now`.
 */
export async function openSlowLink(
  serverUrl: string,
  { kilobits = 64, cuts = false, clock = leapingClock() },
) {
  const random = seededRandom(1);
  const sockets = new Set<Socket>();
  const counts = { up: 0, down: 0, cuts: 0 };
  const freeAt = { up: 0, down: 0 };
  const cutAfter = (ms: number) => (cuts ? ms + random.between(10_000, 20_000) : Infinity);
  let cutAt = cutAfter(clock.now());
  const cutAll = () => sockets.forEach((socket) => socket.destroy());

  function carry(from: Socket, to: Socket, way: 'up' | 'down') {
    let delivered = Promise.resolve();
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined);
    from.on('close', () => delivered.then(() => sockets.delete(from) && to.end()));
    from.on('data', (chunk) => {
      const startAt = Math.max(clock.now(), freeAt[way]);
      const part = chunk.subarray(0, Math.max(0, ((cutAt - startAt) * kilobits) / 8));
      const isCut = part.length < chunk.length;
      counts[way] += part.length;
      freeAt[way] = startAt + (part.length * 8) / kilobits;
      const arrived = clock.reach(freeAt[way] + 300);
      if (isCut) {
        counts.cuts++;
        cutAt = cutAfter(freeAt[way]);
        from.pause();
      }
      delivered = Promise.all([delivered, arrived]).then(() => {
        to.write(part);
        if (isCut) cutAll();
      });
    });
  }

  const proxy = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    carry(phone, server, 'up');
    carry(server, phone, 'down');
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  const requests: string[] = [];
  const fetchThrough: Fetch = (address, init) => {
    requests.push(new URL(address).pathname);
    return fetch(address.replace(serverUrl, url), init);
  };
  const close = () => void (proxy.close(), cutAll());
  return { url, counts, requests, now: clock.now, fetch: fetchThrough, close };
}
