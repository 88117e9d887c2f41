import type {SocialAccount, TeamMember} from '@ninefold/core';
import type {ShownPost} from '../../../lib/store/shownPosts';

/** What every part of the Manual post screen is about. */
export interface Scene {
  post: ShownPost;
  account: SocialAccount;
  member: TeamMember;
}
