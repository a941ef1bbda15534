import pg from 'pg';
import { expect, test } from 'vitest';
import { asPsqlReads } from './database';

test.each(['', '&sslmode=verify-full', '&sslmode=disable', '&sslmode=require&uselibpqcompat=true'])(
  'sslrootcert=system%s checks the certificate and its host against the usual roots',
  (more) => {
    const address = asPsqlReads(`postgres://jo@db.example.com/stock?sslrootcert=system${more}`);
    expect(new pg.Client(address).ssl).toStrictEqual({});
  },
);
