import {randomUUID} from 'node:crypto';
import type {MediaItem, Network, PostFormat} from '@ninefold/core';
import {tokenColumns} from '../../server/src/accounts/tokens/tokenColumns';
import {accounts} from '../../server/src/db/schema/accounts';
import {posts} from '../../server/src/db/schema/posts';
import {inBatches} from '../../server/src/notifications/batches';
import {createClient} from '../client';
import {drawPhoto, nthArtwork} from '../pictures/artwork';
import {drawVideo} from '../pictures/video';
import type {Stack} from '../scratchStack';

export interface PlannedPost {
  accountId: string;
  format: PostFormat;
  dueAt: number;
}

/** Fills a workspace straight through the database: fast, and free of the 5-minute rule. */
export interface Seeder {
  addAccounts(network: Network, count: number): Promise<string[]>;
  /** Each post's caption is its id, by which it can be found on the network. */
  addPosts(planned: PlannedPost[]): Promise<void>;
}

const ROWS_AT_ONCE = 1000;

export async function seedInBulk({
  url,
  services,
  instagram,
  x,
}: Stack): Promise<Seeder> {
  const {db, settings} = services;
  const {token, user} = await createClient(url).call('signUp', {
    email: 'owner@ninefold.test',
    password: randomUUID(),
  });
  const owner = createClient(url, token);
  const {id: workspaceId} = await owner.call('createWorkspace', {
    name: 'Load',
    timezone: 'UTC',
  });
  const photos = await Promise.all(
    [0, 1, 2].map(async index =>
      owner.upload({
        workspaceId,
        file: await drawPhoto({...nthArtwork(index), width: 400, height: 500}),
      }),
    ),
  );
  const slides: Record<PostFormat, MediaItem[]> = {
    text: [],
    single: photos.slice(0, 1),
    carousel: photos,
    video: [await owner.upload({workspaceId, file: await drawVideo()})],
  };

  return {
    async addAccounts(network, count) {
      const rows = Array.from({length: count}, () => {
        const id = randomUUID();
        const handle = `load_${id.slice(-10)}`;
        const {externalId, accessToken} = (
          network === 'photo' ? instagram : x
        ).addAccount({handle});
        return {
          ...tokenColumns(settings, {
            accessToken,
            refreshToken: null,
            expiresAt: null,
          }),
          id,
          workspaceId,
          network,
          handle,
          externalId,
          kind: 'business' as const,
        };
      });
      for (const batch of inBatches(rows, ROWS_AT_ONCE)) {
        await db.insert(accounts).values(batch);
      }
      return rows.map(({id}) => id);
    },
    async addPosts(planned) {
      const rows = planned.map(({accountId, format, dueAt}) => {
        const id = randomUUID();
        return {
          id,
          workspaceId,
          accountId,
          authorId: user.id,
          format,
          mediaIds: slides[format].map(slide => slide.id),
          caption: id,
          scheduledAt: new Date(dueAt).toISOString(),
          publishMode: 'auto' as const,
          status: 'scheduled' as const,
        };
      });
      for (const batch of inBatches(rows, ROWS_AT_ONCE)) {
        await db.insert(posts).values(batch);
      }
    },
  };
}
