import {
  CLOCK_SKEW_MS,
  type AccountAccess,
  type Prepared,
  type Sighting,
} from '../publisher';
import {succeeded, type NetworkResult} from '../result';
import {containerStatus, readReadyNotes} from './containers';
import {existingPosts, type ExistingPost} from './existingPosts';
import type {Graph} from './graph';

function comparable(caption: string): string {
  return caption.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function lookAlikes(
  {promisesCaptions}: Graph,
  posts: ExistingPost[],
  sent: Pick<ExistingPost, 'caption' | 'mediaType'>,
  sentAt: Date,
): ExistingPost[] {
  // Under Instagram Login the list may come without captions; time and type then decide.
  const showsCaptions =
    promisesCaptions || posts.some(post => post.caption !== '');
  return posts.filter(
    post =>
      post.publishedAt.getTime() >= sentAt.getTime() - CLOCK_SKEW_MS &&
      post.mediaType === sent.mediaType &&
      (!showsCaptions || comparable(post.caption) === comparable(sent.caption)),
  );
}

/** Asks both the container and the list, as either can miss a post that is live. */
export async function check(
  graph: Graph,
  access: AccountAccess,
  caption: string,
  prepared: Prepared,
  sentAt: Date,
): Promise<NetworkResult<Sighting>> {
  const {containerId, mediaType} = readReadyNotes(prepared);
  const [status, list] = await Promise.all([
    containerStatus(graph, access, containerId),
    existingPosts(graph, access, {limit: 100}),
  ]);
  const knownLive = status.ok && status.value === 'PUBLISHED';
  const matches = lookAlikes(
    graph,
    list.ok ? list.value.items : [],
    {caption, mediaType},
    sentAt,
  ).map(({externalPostId, permalink}) => ({externalPostId, permalink}));
  if (!knownLive && matches.length === 0) {
    if (!list.ok) {
      return list;
    }
    if (!status.ok && !status.fault.prepareAgain) {
      return status;
    }
  }
  return succeeded({matches, knownLive});
}
