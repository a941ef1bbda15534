import { ApiError } from '@stockbook/protocol/api-error';
import { expect, test } from 'vitest';
import { Transfer } from './transfer';

/** Sends parts of these sizes, which cannot be split, over a link that never reports a cut. */
async function send(parts, bytesPerSecond) {
  let nowMs = 0;
  const sizes = { unitsPerByte: 1, mostSize: 1e6, fullSize: 1e6, mostAtOnce: 1 };
  const failure = await new Transfer(() => nowMs, sizes)
    .run(async ({ size, timeoutMs }) => {
      if (parts.length === 0) return undefined;
      const count = Math.min(parts.length, Math.max(1, Math.floor(size / parts[0])));
      const bytes = count * parts[0];
      const takesMs = (1000 * bytes) / bytesPerSecond(nowMs);
      nowMs += Math.min(takesMs, timeoutMs);
      if (takesMs > timeoutMs) throw new ApiError('timeout', '');
      parts.splice(0, count);
      return bytes;
    })
    .then(() => undefined)
    .catch(({ code }) => code);
  return { failure, minutes: Math.round(nowMs / 60_000) };
}

test('a transfer goes on for as long as it takes, though the link falls a thousandfold', async () => {
  const leavingWifi = (nowMs) => (nowMs < 2000 ? 1e6 : 1000);
  expect(await send(Array(8000).fill(500), leavingWifi)).toEqual({ minutes: 28 });
});

test('a row that cannot be split is given longer', async () => {
  expect(await send([120_000], () => 2000)).toEqual({ minutes: 2 });
});

test('a link that carries nothing is given up', async () => {
  expect(await send([500], () => 0)).toEqual({ failure: 'timeout', minutes: 2 });
});
