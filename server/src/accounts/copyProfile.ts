import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {accounts} from '../db/schema/accounts';
import type {Task} from '../jobs/task';
import {downloadPicture} from '../networks/downloadPicture';
import type {Profile} from '../networks/network';
import {announceAccounts} from './announceAccounts';

const AVATAR_PIXELS = 96;

async function smallCopyOf(url: string): Promise<string | undefined> {
  const picture = await downloadPicture(url);
  const jpeg =
    picture &&
    (await sharp(picture)
      .resize(AVATAR_PIXELS, AVATAR_PIXELS)
      .jpeg()
      .toBuffer()
      .catch(() => null));
  return jpeg ? `data:image/jpeg;base64,${jpeg.toString('base64')}` : undefined;
}

/** Follows a change of handle or picture. A picture that cannot be had leaves the old one. */
export const copyProfile: Task<Profile & {accountId: string}> = {
  name: 'copyProfile',
  async run({db}, {accountId, handle, avatarUrl}) {
    const [account] = await db
      .update(accounts)
      .set({handle, avatarUrl: avatarUrl && (await smallCopyOf(avatarUrl))})
      .where(eq(accounts.id, accountId))
      .returning({workspaceId: accounts.workspaceId});
    if (account) {
      await announceAccounts(db, account.workspaceId);
    }
  },
};
