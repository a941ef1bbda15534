import { expect, test } from 'vitest';
import { loopbackCertificate, startSmtpServer } from '../../../../test/support/smtp-server';
import { smtpMailer } from './smtp-mailer';

const MAIL = { to: "o'neill@example.com", subject: 'Hello\r\nBcc: b@example.com', text: '123456' };
const SETTINGS = {
  host: '127.0.0.1',
  security: 'none',
  from: 'Stock Book <codes@example.com>',
  login: { user: 'stockbook', pass: 'right' },
};

test('mail goes over SMTP to its one recipient', async () => {
  const { port, received } = await startSmtpServer();
  await smtpMailer({ ...SETTINGS, port }).send(MAIL);
  expect(received).toMatchObject([{ user: 'stockbook', recipients: [MAIL.to] }]);
  expect(received[0].message).toMatch(/^From: Stock Book <codes@example.com>$[^]*^123456/m);
  expect(received[0].message).not.toMatch(/^Bcc/m);
});

test.each([
  ['the password is wrong', { login: { user: 'stockbook', pass: 'wrong' } }, 'EAUTH'],
  ['the server will not encrypt', { security: 'starttls' }, 'ETLS'],
])('nothing is sent when %s', async (_, settings, code) => {
  const { port, received } = await startSmtpServer();
  await expect(smtpMailer({ ...SETTINGS, port, ...settings }).send(MAIL)).rejects.toMatchObject({
    code,
  });
  expect(received).toEqual([]);
});

test('a server whose certificate is not trusted is sent no password', async () => {
  const { port, passwords } = await startSmtpServer(undefined, await loopbackCertificate());
  const mailer = smtpMailer({ ...SETTINGS, port, security: 'starttls' });
  await expect(mailer.send(MAIL)).rejects.toThrow(/self.signed certificate/);
  expect(passwords).toEqual([]);
});
