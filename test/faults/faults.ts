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

const lostSignal = (strikes) => ({
  fetch: (fetch) => async (url, init) => {
    if (strikes()) throw new Error('The request was lost');
    if (strikes()) return new Response('<h1>Sign in to this Wi-Fi</h1>');
    const reply = await fetch(url, init);
    if (strikes()) throw new Error('The reply was lost');
    return strikes() ? cutShort(reply, 0.9) : reply;
  },
});

/** Really cuts the socket to PostgreSQL: before a statement, or once a commit has gone through. */
function cutConnection(strikes) {
  const { query } = pg.Client.prototype;
  onTestFinished(() => void (pg.Client.prototype.query = query));
  pg.Client.prototype.query = function (statement, ...rest) {
    const socket = this.connection.stream;
    if (strikes()) socket.destroy();
    const result = query.call(this, statement, ...rest);
    if (statement !== 'commit' || !strikes()) return result;
    return result.then(() => socket.destroy() && query.call(this, 'SELECT 1'));
  };
  return {};
}

export const FAULTS = [
  ['SQLite', fullDisk],
  ['PostgreSQL', cutConnection],
  ['the network', lostSignal],
];
