import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

export interface SmtpSettings {
  host: string;
  port: number;
  /** With 'starttls', a server that will not encrypt is sent nothing. */
  security: 'tls' | 'starttls' | 'none';
  login?: { user: string; pass: string };
  from: string;
}

/** Shorter than a phone waits, so that it hears why no email came. */
const WAIT_MS = 10_000;

export function smtpMailer({ host, port, security, login, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: login,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
