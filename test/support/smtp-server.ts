import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export async function loopbackCertificate() {
  const made = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { key: made.private, cert: made.cert };
}

/**
 * A mail server on loopback for one test. `beforeAccepting` can hold a message up. With a
 * certificate it offers STARTTLS.
 */
export async function startSmtpServer(beforeAccepting = async () => {}, certificate?) {
  const passwords = [];
  const received = [];
  const smtp = new SMTPServer({
    ...(certificate ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) => {
      passwords.push(password);
      if (password === 'right') done(null, { user: username });
      else done(new Error('Wrong password'));
    },
    async onData(stream, { user, envelope, secure }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ user, secure, recipients, message: await text(stream) });
      await beforeAccepting();
      done();
    },
  });
  // A client that does not trust the certificate hangs up in the middle of the handshake.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { port: listener.address().port, received, passwords };
}
