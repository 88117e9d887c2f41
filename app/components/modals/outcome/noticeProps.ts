import type {Post, SocialAccount} from '@ninefold/core';

export interface NoticeProps {
  post: Post;
  account: SocialAccount;
}
