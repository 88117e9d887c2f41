import type {Post} from '@ninefold/core';
import type {PostRow} from '../db/schema/posts';
import {thumbKeyOf} from '../media/keys';
import type {MediaLinks} from '../media/links';

export function toPost(links: MediaLinks, row: PostRow): Post {
  const [coverId] = row.mediaIds;
  return {
    ...row,
    thumbUrl: coverId ? links.sign(thumbKeyOf(row.workspaceId, coverId)) : null,
  };
}
