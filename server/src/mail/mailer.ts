import {createTransport} from 'nodemailer';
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

export function createMailer({SMTP_URL, MAIL_FROM}: Settings): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    async send(mail) {
      await transport.sendMail({...mail, from: MAIL_FROM});
    },
  };
}
