import {createHash} from 'node:crypto';
import {and, eq, inArray} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {AccountRow} from '../../db/schema/accounts';
import {importedPosts} from '../../db/schema/feed';
import {storeThumbnail} from '../../media/files';
import {downloadPicture} from '../../networks/downloadPicture';
import type {ExistingPost} from '../../networks/instagram/existingPosts';
import type {Services} from '../../services';

const DOWNLOADS_AT_ONCE = 4;

/** The folder that holds an account's imported thumbnails. */
export function importFolderOf({
  workspaceId,
  id,
}: Pick<AccountRow, 'workspaceId' | 'id'>): string {
  return `${workspaceId}/feed/${id}`;
}

/** Gives each post's thumbnail key, copying what we lack. A failed copy waits for the next import. */
export async function copyThumbnails(
  {db, settings}: Services,
  account: AccountRow,
  items: ExistingPost[],
): Promise<(string | null)[]> {
  const known = await db
    .select({id: importedPosts.externalPostId, key: importedPosts.thumbKey})
    .from(importedPosts)
    .where(
      and(
        eq(importedPosts.accountId, account.id),
        inArray(
          importedPosts.externalPostId,
          items.map(item => item.externalPostId),
        ),
      ),
    );

  async function copy({
    externalPostId,
    imageUrl,
  }: ExistingPost): Promise<string | null> {
    // Hashed, so that no text from outside becomes a path.
    const name = createHash('sha256').update(externalPostId).digest('hex');
    const key = `${importFolderOf(account)}/${name.slice(0, 32)}.jpg`;
    const picture = imageUrl && (await downloadPicture(imageUrl));
    return picture && (await storeThumbnail(settings, key, picture))
      ? key
      : null;
  }

  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  return Promise.all(
    items.map(
      item =>
        known.find(({id}) => id === item.externalPostId)?.key ??
        inTurn(copy, item),
    ),
  );
}
