import type {Post, PostStatus} from './models';

export interface PostFilter {
  accountId?: string;
  status?: PostStatus[];
  /** Inclusive. With either bound, undated drafts are left out. */
  from?: string;
  /** Exclusive. */
  to?: string;
}

export function matchesFilter(
  post: Post,
  {accountId, status, from, to}: PostFilter,
): boolean {
  const at = post.scheduledAt;
  return (
    (!accountId || post.accountId === accountId) &&
    (!status || status.includes(post.status)) &&
    (!from || (at !== null && at >= from)) &&
    (!to || (at !== null && at < to))
  );
}
