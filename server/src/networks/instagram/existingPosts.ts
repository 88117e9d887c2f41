import * as z from 'zod';
import type {AccountAccess} from '../publisher';
import {mapResult, type NetworkResult} from '../result';
import type {Graph} from './graph';
import {nextCursor, pagingSchema} from './paging';

export interface ExistingPost {
  externalPostId: string;
  mediaType: 'IMAGE' | 'VIDEO' | 'CAROUSEL_ALBUM';
  caption: string;
  /** A still picture on Instagram's CDN. It dies within days, so copy it. */
  imageUrl: string | null;
  permalink: string | null;
  publishedAt: Date;
}

export interface ExistingPostsPage {
  /** Newest first. */
  items: ExistingPost[];
  nextCursor: string | null;
}

export interface PageRequest {
  cursor?: string | null;
  limit?: number;
}

const itemSchema = z.object({
  id: z.string(),
  caption: z.string().nullish(),
  media_type: z.enum(['IMAGE', 'VIDEO', 'CAROUSEL_ALBUM']),
  media_url: z.string().nullish(),
  thumbnail_url: z.string().nullish(),
  permalink: z.string().nullish(),
  timestamp: z.coerce.date(),
});

const pageSchema = z.object({
  data: z.array(itemSchema),
  paging: pagingSchema,
});

export async function existingPosts(
  graph: Graph,
  access: AccountAccess,
  {cursor, limit = 50}: PageRequest = {},
): Promise<NetworkResult<ExistingPostsPage>> {
  const query = {
    fields: Object.keys(itemSchema.shape).join(','),
    limit: String(limit),
    ...(cursor && {after: cursor}),
  };
  const page = await graph.get(
    access,
    `${access.externalId}/media`,
    query,
    pageSchema,
  );
  return mapResult(page, ({data, paging}) => ({
    items: data.map(item => ({
      externalPostId: item.id,
      mediaType: item.media_type,
      caption: item.caption ?? '',
      imageUrl:
        item.thumbnail_url ??
        (item.media_type === 'VIDEO' ? null : (item.media_url ?? null)),
      permalink: item.permalink ?? null,
      publishedAt: item.timestamp,
    })),
    nextCursor: nextCursor(paging),
  }));
}
