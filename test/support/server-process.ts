import { subscribe } from 'node:diagnostics_channel';
import { createServer } from '@stockbook/server/create-server';
import { openDatabase } from '@stockbook/server/db/database';
import { diskMediaStore } from '@stockbook/server/media/disk-media-store';
import { pino } from 'pino';
import { StandInMailer } from '../../dev/stand-ins/mailer';
import { sourceWorkers } from '../../dev/workers';
import { sharedClock } from './shared-clock';

const { port, databaseUrl, mediaFolder, xeroApp, clockFile, ...values } = JSON.parse(
  process.argv[2],
);

subscribe('undici:request:create', ({ request }) => {
  if (request.method === 'PUT') process.send({ created: String(request.headers) });
});
process.on('disconnect', () => process.exit());

const { app } = await createServer({
  ...values,
  db: openDatabase(databaseUrl, 6),
  workers: sourceWorkers(databaseUrl),
  mailer: new StandInMailer(),
  billing: 'none',
  media: diskMediaStore(mediaFolder),
  deletionLog: `${mediaFolder}/deletions.log`,
  xero: xeroApp && { app: xeroApp, databaseUrl, pollSeconds: 0.2 },
  clock: clockFile ? sharedClock(clockFile).now : Date.now,
  log: pino({ level: 'silent' }),
  appOrigins: [],
});
await app.listen({ host: '127.0.0.1', port });
process.send({ ready: true });
