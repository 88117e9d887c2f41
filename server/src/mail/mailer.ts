import {createTransport} from 'nodemailer';
import {SECOND_MS} from '@ninefold/core';
import type {Settings} from '../settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user wrote can become markup. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Left alone, a silent mail server would hold a worker for ten minutes.
const timeouts = {
  dnsTimeout: 10 * SECOND_MS,
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 15 * SECOND_MS,
  socketTimeout: 30 * SECOND_MS,
};

export function createMailer({SMTP_URL, MAIL_FROM}: Settings): Mailer {
  const transport = createTransport({url: SMTP_URL, ...timeouts});
  return {
    async send(mail) {
      await transport.sendMail({...mail, from: MAIL_FROM});
    },
  };
}
