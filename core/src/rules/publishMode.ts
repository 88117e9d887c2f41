import type {SocialAccount} from '../accounts/models';
import type {PublishMode} from '../posts/models';
import {networkLimits} from './limits';

export type ModeFacts = Pick<SocialAccount, 'network' | 'kind' | 'tokenStatus'>;

/** R1, and a person's choice of "Post by hand". */
export function publishModeFor(
  {network, kind, tokenStatus}: ModeFacts,
  byHand: boolean,
): PublishMode {
  const canPublish =
    networkLimits[network].autoForPersonal ||
    (kind === 'business' && tokenStatus === 'connected');
  return canPublish && !byHand ? 'auto' : 'notify';
}
