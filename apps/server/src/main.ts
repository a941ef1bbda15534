import { appendFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { ConfigError, readConfig } from './config/config';
import { realParts } from './config/real-parts';
import { createServer } from './create-server';
import { migrate, TooOldError } from './migrations/migrate';
import { watchForShutdown } from './shutdown';

try {
  const config = readConfig(process.env);
  const parts = await realParts(config);
  await appendFile(parts.deletionLog, '', { mode: 0o600 }).catch(() => {
    throw new ConfigError('DELETION_LOG must be a file that the server can write to.');
  });
  await migrate(parts.db);
  const folder = fileURLToPath(new URL('website', import.meta.url));
  const appFolder = fileURLToPath(new URL('app', import.meta.url));
  const website = { folder, appFolder, settings: config.website };
  const { app } = await createServer({ ...parts, website });
  await app.ready();
  const { host, port } = config.listen;
  await app.listen({ host, port }).catch(() => {
    throw new ConfigError(`Cannot listen on ${host}:${port}. Free it, or set HOST and PORT.`);
  });
  watchForShutdown(app, parts.db);
  // Node would print the error's message, which may quote what a user sent.
  process.on('uncaughtException', (error) => {
    parts.log.fatal({ error }, 'The server crashed');
    process.exit(1);
  });
} catch (error) {
  if (!(error instanceof ConfigError || error instanceof TooOldError)) throw error;
  console.error(`The server cannot start.\n${error.message}`);
  process.exit(1);
}
