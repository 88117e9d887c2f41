import type {WallTime} from '@ninefold/core';

/** What the Post editor holds. A new post for several accounts becomes one post each. */
export interface PostForm {
  accountIds: string[];
  mediaIds: string[];
  caption: string;
  when: WallTime | null;
  byHand: boolean;
  note: string;
}

/** Only the fields that the person has touched. */
export type PostEdits = Partial<PostForm>;
