import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** A place for the released server, inside its own folder, where the bundle finds its dependencies. */
export function productionFolder() {
  const folder = fileURLToPath(new URL(`../../apps/server/dist/${randomUUID()}`, import.meta.url));

  function start(env, command = 'main') {
    const child = spawn(process.execPath, [`${folder}/${command}.js`], { env });
    const running = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (running.output += text));
    return running;
  }

  const settings = (port, smtpPort, DATABASE_URL) => ({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    TRUSTED_PROXIES: 0,
    MEDIA_DIR: `${folder}/media`,
    BILLING: 'none',
    MAIL_FROM: 'codes@example.com',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: smtpPort,
    SMTP_USER: 'stockbook',
    SMTP_PASSWORD: 'right',
  });

  return { folder, start, settings };
}
