import type { Mail, Mailer } from '@stockbook/server/mail/mailer';

/** Keeps mail in memory in place of sending it. */
export class StandInMailer implements Mailer {
  readonly sent: Mail[] = [];
  readonly #onMail: ((mail: Mail) => void) | undefined;

  constructor(onMail?: (mail: Mail) => void) {
    this.#onMail = onMail;
  }

  send(mail: Mail): Promise<void> {
    this.sent.push(mail);
    this.#onMail?.(mail);
    return Promise.resolve();
  }

  lastCode(email: string): string | undefined {
    return this.sent
      .filter((mail) => mail.to === email)
      .at(-1)
      ?.text.match(/\b\d{6}\b/)?.[0];
  }
}
