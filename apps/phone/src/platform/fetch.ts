import type { Fetch } from '@stockbook/protocol/client';

async function readWhole(response: Response, signal: RequestInit['signal']): Promise<ArrayBuffer> {
  const reader = response.body?.getReader();
  // A stream that is opened just as the request fails never ends.
  signal?.addEventListener('abort', () => void reader?.cancel().catch(() => undefined));
  const chunks: Uint8Array[] = [];
  for (let next; (next = (await reader?.read())?.value);) chunks.push(next);

  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  // One that is opened after the request has failed ends as if all were well.
  if (signal?.aborted || bytes.length < Number(response.headers.get('content-length'))) {
    throw new Error('The reply was cut short.');
  }
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes.buffer;
}

/**
 * When the signal drops, Expo's `arrayBuffer` on Android gives the bytes so far as the whole reply
 * (https://github.com/expo/expo/issues/50213). Text that is cut short fails when it is parsed.
 */
export const fetchWhole: Fetch = async (url, init) => {
  const response = await fetch(url, init);
  if (process.env.EXPO_OS === 'android') {
    response.arrayBuffer = () => readWhole(response, init.signal);
  }
  return response;
};
