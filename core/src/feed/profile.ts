import type {SocialAccount} from '../accounts/models';
import {ApiError} from '../api/errors';
import type {Post} from '../posts/models';
import type {ProfilePost} from './models';

/** Instagram lists the posts of business accounts only. */
export function importsPosts({
  network,
  kind,
}: Pick<SocialAccount, 'network' | 'kind'>): boolean {
  return network === 'photo' && kind === 'business';
}

export function assertImportsPosts(
  account: Pick<SocialAccount, 'network' | 'kind'>,
): void {
  if (!importsPosts(account)) {
    throw new ApiError(
      409,
      'notImported',
      'Only the posts of an Instagram business account can be brought in',
    );
  }
}

export function toProfilePost(post: Post): ProfilePost {
  const {id, workspaceId, accountId, format, caption, thumbUrl, permalink} =
    post;
  return {
    id,
    workspaceId,
    accountId,
    format,
    caption,
    thumbUrl,
    permalink,
    publishedAt: post.publishedAt ?? post.updatedAt,
    source: post.publishMode,
    isGone: false,
  };
}

export function latestFirst(a: ProfilePost, b: ProfilePost): number {
  return a.publishedAt + a.id < b.publishedAt + b.id ? 1 : -1;
}
