import pg from 'pg';
import { onTestFinished } from 'vitest';
import { faultySqlite } from '../support/faulty-sqlite';
import { cutShort } from '../support/in-process-fetch';

/*
 * Each kind of fault wraps the phone's `sqlite` or `fetch`, or reaches into the server. It asks
 * `strikes()` at every step that it could fail.
 */

export const fullDisk = (strikes) => ({
  sqlite: (sqlite) =>
    faultySqlite(sqlite, () => {
      if (strikes()) throw new Error('database or disk is full');
    }),
});

export const lostSignal = (strikes) => ({
  fetch: (fetch) => async (url, init) => {
    if (strikes()) throw new Error('The request was lost');
    if (strikes()) return new Response('<h1>Sign in to this Wi-Fi</h1>');
    const reply = await fetch(url, init);
    if (strikes()) throw new Error('The reply was lost');
    return strikes() ? cutShort(reply, 0.9) : reply;
  },
});

/** Really cuts the socket to PostgreSQL: before a statement, or once a commit has gone through. */
export function cutConnection(strikes) {
  const { query } = pg.Client.prototype;
  onTestFinished(() => void (pg.Client.prototype.query = query));
  pg.Client.prototype.query = async function (statement, ...rest) {
    const cut = () => {
      this.connection.stream.destroy();
      return query.call(this, 'SELECT 1');
    };
    if (strikes()) return cut();
    const result = await query.call(this, statement, ...rest);
    return statement === 'commit' && strikes() ? cut() : result;
  };
  return {};
}
