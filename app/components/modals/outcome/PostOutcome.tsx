import type {Post} from '@ninefold/core';

export function PostOutcome(_props: {post: Post}): null {
  return null;
}
