import {and, eq, gt, isNotNull, isNull, lt, notExists, sql} from 'drizzle-orm';
import {MINUTE_MS} from '@ninefold/core';
import type {Queryable} from '../../db/database';
import {importedPosts} from '../../db/schema/feed';
import {posts} from '../../db/schema/posts';
import {discardFiles} from '../../media/cleanUp';
import type {ExistingPostsPage} from '../../networks/instagram/existingPosts';
import {isNotOurs, mayBeLiveUnnamed} from '../ownPosts';
import {pairLookAlikes} from './lookAlikes';

interface ReadPage extends ExistingPostsPage {
  accountId: string;
  /** When the import that this page is part of began. */
  startedAt: string;
  thumbKeys: (string | null)[];
}

const formats = {
  IMAGE: 'single',
  VIDEO: 'video',
  CAROUSEL_ALBUM: 'carousel',
} as const;

// Instagram's list lags, and its times differ a little from ours.
const MARGIN_MS = 10 * MINUTE_MS;

const shifted = (instant: string, ms: number): string =>
  new Date(Date.parse(instant) + ms).toISOString();

async function keepListed(
  tx: Queryable,
  {accountId, startedAt, items, thumbKeys}: ReadPage,
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  await tx
    .insert(importedPosts)
    .values(
      items.map((item, index) => ({
        ...item,
        accountId,
        format: formats[item.mediaType],
        thumbKey: thumbKeys[index],
        publishedAt: item.publishedAt.toISOString(),
        seenAt: startedAt,
      })),
    )
    .onConflictDoUpdate({
      target: [importedPosts.accountId, importedPosts.externalPostId],
      set: {
        caption: sql`excluded.caption`,
        permalink: sql`excluded.permalink`,
        thumbKey: sql`coalesce(excluded.thumb_key, ${importedPosts.thumbKey})`,
        seenAt: sql`greatest(excluded.seen_at, ${importedPosts.seenAt})`,
        isGone: false,
      },
    });
}

/** Whatever is newer than the end of this page, and has not been met, was deleted on Instagram. */
async function dropUnlisted(
  tx: Queryable,
  {accountId, startedAt, items, nextCursor}: ReadPage,
): Promise<void> {
  const readTo = nextCursor
    ? (items.at(-1)?.publishedAt.toISOString() ?? startedAt)
    : new Date(0).toISOString();
  const ofAccount = eq(importedPosts.accountId, accountId);
  await tx
    .update(importedPosts)
    .set({isGone: true})
    .where(
      and(
        ofAccount,
        lt(importedPosts.seenAt, startedAt),
        gt(importedPosts.publishedAt, readTo),
      ),
    );
  const shouldBeListed = and(
    eq(posts.accountId, accountId),
    isNotNull(posts.externalPostId),
    gt(posts.publishedAt, shifted(readTo, MARGIN_MS)),
    lt(posts.publishedAt, shifted(startedAt, -MARGIN_MS)),
  );
  // One of ours may have come and gone between two imports.
  await tx.execute(sql`
    insert into ${importedPosts} (account_id, external_post_id, format, caption, published_at, seen_at, is_gone)
    select account_id, external_post_id, format, caption, published_at, published_at, true
    from ${posts} where ${shouldBeListed}
    on conflict do nothing`);
  const dropped = await tx
    .delete(importedPosts)
    .where(and(ofAccount, importedPosts.isGone, isNotOurs(tx)))
    .returning({thumbKey: importedPosts.thumbKey});
  await discardFiles(
    tx,
    dropped.flatMap(({thumbKey}) => thumbKey ?? []),
  );
}

async function recogniseOurs(tx: Queryable, accountId: string): Promise<void> {
  const ours = await tx
    .select()
    .from(posts)
    .where(
      and(
        eq(posts.accountId, accountId),
        mayBeLiveUnnamed,
        notExists(
          tx
            .select()
            .from(importedPosts)
            .where(eq(importedPosts.lookAlikeId, posts.id)),
        ),
      ),
    );
  if (ours.length === 0) {
    return;
  }
  const theirs = await tx
    .select()
    .from(importedPosts)
    .where(
      and(
        eq(importedPosts.accountId, accountId),
        isNull(importedPosts.lookAlikeId),
        isNotOurs(tx),
      ),
    );
  for (const {postId, importedId} of pairLookAlikes(ours, theirs, Date.now())) {
    await tx
      .update(importedPosts)
      .set({lookAlikeId: postId})
      .where(eq(importedPosts.id, importedId));
  }
}

export async function savePage(tx: Queryable, page: ReadPage): Promise<void> {
  await keepListed(tx, page);
  await dropUnlisted(tx, page);
  await recogniseOurs(tx, page.accountId);
}
