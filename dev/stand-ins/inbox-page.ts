import { noticePage } from '@stockbook/server/http/notice-page';
import type { FastifyInstance } from 'fastify';
import type { StandInMailer } from './mailer';

export const INBOX_PATH = '/dev/mail';

/** Shows the latest email, for when the terminal is out of sight. `?to=` picks an address. */
export function serveInboxPage(app: FastifyInstance, mailer: StandInMailer): void {
  app.get<{ Querystring: { to?: string } }>(INBOX_PATH, ({ query }, reply) => {
    const mail = mailer.sent.filter(({ to }) => to === (query.to ?? to)).at(-1);
    return noticePage(reply, {
      title: mail?.subject ?? 'No email yet',
      text: mail ? `Sent to ${mail.to}.` : 'Ask for a sign-in code, then load this page again.',
    });
  });
}
