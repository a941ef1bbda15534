import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A mail server on loopback for one test. `beforeAccepting` can hold a message up. */
export async function startSmtpServer(beforeAccepting = async () => {}) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      password === 'right' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { user, envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ user, recipients, message: await text(stream) });
      await beforeAccepting();
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { port: listener.address().port, received };
}
