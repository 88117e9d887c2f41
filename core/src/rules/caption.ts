import type {Network} from '../accounts/models';
import {networkLimits} from './limits';
import type {RuleCode} from './messages';
import type {Problem} from './problem';

// Tags may touch (#a#b), but a link's fragment and an e-mail address are not tags.
const link = /https?:\/\/\S+/g;
const hashtag = /#[\p{L}\p{N}_]/gu;
const mention = /(?:^|[^\w.])@\w/g;

export interface CaptionCounts {
  length: number;
  hashtags: number;
  mentions: number;
}

export function countCaption(network: Network, caption: string): CaptionCounts {
  const words = caption.replace(link, ' ');
  return {
    length: networkLimits[network].measureCaption(caption),
    hashtags: words.match(hashtag)?.length ?? 0,
    mentions: words.match(mention)?.length ?? 0,
  };
}

function excess(
  code: RuleCode,
  network: Network,
  count: number,
  max = Infinity,
): Problem[] {
  const params = {network: networkLimits[network].name, max, over: count - max};
  return count > max ? [{code, field: 'caption', params}] : [];
}

export function checkCaption(network: Network, caption: string): Problem[] {
  const limits = networkLimits[network];
  const counts = countCaption(network, caption);
  return [
    ...excess('captionTooLong', network, counts.length, limits.captionLength),
    ...excess(
      'tooManyHashtags',
      network,
      counts.hashtags,
      limits.hashtags?.max,
    ),
    ...excess('tooManyMentions', network, counts.mentions, limits.mentions),
  ];
}

export function captionHints(network: Network, caption: string): Problem[] {
  const {hashtags} = countCaption(network, caption);
  const advised = networkLimits[network].hashtags?.advised;
  return excess('manyHashtags', network, hashtags, advised);
}
