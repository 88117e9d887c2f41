import {
  startInstagram,
  type InstagramOptions,
  type InstagramStandIn,
} from './instagram';
import {startMailInbox, type MailInbox} from './mail';
import type {StandInOptions} from './network/options';
import {startPushGateway, type PushGateway, type PushOptions} from './push';
import {startX, type XStandIn} from './x';

export interface StandInsOptions {
  instagram?: InstagramOptions;
  x?: StandInOptions;
  mail?: Pick<StandInOptions, 'stateFile'>;
  push?: PushOptions;
}

export interface StandIns {
  instagram: InstagramStandIn;
  x: XStandIn;
  mail: MailInbox;
  push: PushGateway;
  /** The server settings that point at them all. */
  env: Record<string, string>;
  close(): Promise<void>;
}

export async function startStandIns(
  options: StandInsOptions = {},
): Promise<StandIns> {
  const standIns = {
    instagram: await startInstagram(options.instagram),
    x: await startX(options.x),
    push: await startPushGateway(options.push),
    mail: await startMailInbox(options.mail?.stateFile),
  };
  const all = Object.values(standIns);
  return {
    ...standIns,
    env: Object.assign({}, ...all.map(({env}) => env)),
    async close() {
      await Promise.all(all.map(standIn => standIn.close()));
    },
  };
}
