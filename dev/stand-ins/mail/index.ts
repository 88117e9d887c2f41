import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {SavedState} from '../network/savedState';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

export interface MailInbox {
  env: Record<string, string>;
  /** Oldest first. */
  received(to?: string): ReceivedMail[];
  close(): Promise<void>;
}

/** An SMTP server that keeps what it is sent and passes nothing on. */
export async function startMailInbox(stateFile?: string): Promise<MailInbox> {
  const state = new SavedState(stateFile, {mails: [] as ReceivedMail[]});
  const {mails} = state.data;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of envelope.rcptTo) {
          mails.push({to: address, subject, text, receivedAt: Date.now()});
        }
        state.flush();
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      MAIL_FROM: 'Ninefold <hello@ninefold.test>',
    },
    received: to => mails.filter(mail => !to || mail.to === to),
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
