/** A fetch that the real server answers whole, with no socket between them. */
export function inProcessFetch({ app }) {
  return async (url, { method, headers, body }) => {
    const reply = await app.inject({ url, method, headers, payload: body && Buffer.from(body) });
    const { rawPayload, statusCode: status } = reply;
    return new Response(rawPayload.length > 0 ? rawPayload : null, {
      status,
      headers: reply.headers,
    });
  };
}

/** The reply as it looks when the signal drops partway and the connection closes cleanly. */
export async function cutShort(response, share) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length === 0) throw new Error('No signal');
  return new Response(bytes.subarray(0, Math.floor(bytes.length * share)), response);
}
