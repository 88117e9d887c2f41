import {setTimeout} from 'node:timers/promises';
import type {MailInbox} from '../../dev/stand-ins/mail';

const PATIENCE_MS = 25_000;

/** Waits for an address's nth mail with a code in it, counting from 0. */
export async function mailedCode(
  {mail}: {mail: MailInbox},
  to: string,
  nth = 0,
) {
  for (const start = Date.now(); Date.now() - start < PATIENCE_MS;) {
    const code = mail
      .received(to)
      .flatMap(({text}) => text.match(/^[A-Z0-9]{8}$/m) ?? [])[nth];
    if (code) {
      return code;
    }
    await setTimeout(20);
  }
  throw new Error(`No code reached ${to}`);
}
