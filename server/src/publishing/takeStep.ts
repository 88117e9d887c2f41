import {withAccess} from '../accounts/withAccess';
import type {WorkerDatabase} from '../jobs/workerDatabase';
import {mediaPath} from '../media/files';
import type {AccountAccess, NetworkPublisher} from '../networks/publisher';
import {
  faulted,
  inDoubt,
  type Fault,
  type NetworkResult,
} from '../networks/result';
import type {Services} from '../services';
import {afterCheck} from './decide/afterCheck';
import {afterCommit, afterLink} from './decide/afterCommit';
import {afterPrepare, isLostPoll} from './decide/afterPrepare';
import type {Moment, Outcome} from './decide/outcome';
import {search} from './search';
import type {Timing} from './timing';
import type {Turn} from './turn';

const OWN_FAULT: Fault = {
  action: 'retry',
  code: 'server_error',
  message:
    'Something went wrong in Ninefold. Try again, or ask whoever runs it to read its log.',
};

const MEDIA_GONE: Fault = {
  action: 'fail',
  code: 'media_gone',
  message:
    'A photo or video of this post is no longer in the Library. Replace it.',
};

/** Makes one step's network calls, and decides what follows. Never rejects. */
export async function takeStep(
  services: Services,
  database: WorkerDatabase,
  timing: Timing,
  turn: Turn,
): Promise<Outcome> {
  const {step, post, account, media} = turn;
  const {links, log, networks, settings} = services;
  const network: NetworkPublisher = networks[account.network].publisher;
  const {caption, prepared} = post;
  const moment = (): Moment => ({now: Date.now(), timing});

  function ask<Value>(
    call: (access: AccountAccess) => Promise<NetworkResult<Value>>,
    tokenNeededForMs?: number,
  ): Promise<NetworkResult<Value>> {
    return withAccess(services, account, call, tokenNeededForMs).catch(err => {
      log.error({err, postId: post.id, step}, 'A publishing step threw');
      return faulted(step === 'commit' ? inDoubt(OWN_FAULT) : OWN_FAULT);
    });
  }

  switch (step) {
    case 'start':
    case 'prepare': {
      const slides = media.map(({type, storageKey}) => ({
        type,
        url: links.sign(storageKey),
        path: mediaPath(settings, storageKey),
      }));
      if (slides.length < post.mediaIds.length) {
        return afterPrepare(post, faulted(MEDIA_GONE), moment());
      }
      // A token that would end before the due time is refreshed now, and not then.
      const prepare = () =>
        ask(
          access => network.prepare(access, {caption, slides}, prepared),
          timing.prepareAheadMs + timing.orderWaitMs,
        );
      const first = await prepare();
      const result = isLostPoll(post, first) ? await prepare() : first;
      return afterPrepare(post, result, moment());
    }
    case 'commit': {
      const deadline = new Date(
        Date.parse(post.sentAt ?? '') + timing.commitTimeoutMs,
      );
      const result = await ask(access =>
        network.commit(access, caption, prepared ?? {}, deadline),
      );
      return afterCommit(post, result, moment());
    }
    case 'check': {
      const lookedAt = Date.now();
      const result = await ask(access =>
        search(database, network, access, turn),
      );
      return afterCheck(post, result, lookedAt, moment());
    }
    case 'link': {
      const result = await ask(access =>
        network.permalink(access, post.externalPostId ?? ''),
      );
      return afterLink(post, result, moment());
    }
  }
}
