import {mkdir, readdir, stat} from 'node:fs/promises';
import {arrayContains, eq} from 'drizzle-orm';
import {HOUR_MS, type MediaItem} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {media} from '../db/schema/media';
import {posts} from '../db/schema/posts';
import {addJobs} from '../jobs/queue';
import type {Task} from '../jobs/task';
import type {Services} from '../services';
import {mediaPath, removeFiles} from './files';
import {storageKeyOf, thumbKeyOf} from './keys';

type Item = Pick<MediaItem, 'workspaceId' | 'id'>;

const INCOMING = 'incoming';
// Well past the longest that a request may last.
const ABANDONED_MS = 2 * HOUR_MS;

/** The folder of an upload under way. Its name lets the sweep find what a crash left. */
export function incomingKeyOf({workspaceId, id}: Item): string {
  return `${INCOMING}/${workspaceId}_${id}`;
}

/** Removes the files of an item that has no row, but for a thumbnail that a post still shows. */
async function removeUnneeded(
  {db, settings}: Services,
  {workspaceId, id}: Item,
): Promise<void> {
  if (await db.$count(media, eq(media.id, id))) {
    return;
  }
  const isShown = await db.$count(posts, arrayContains(posts.mediaIds, [id]));
  await removeFiles(settings, [
    storageKeyOf(workspaceId, id, 'photo'),
    storageKeyOf(workspaceId, id, 'video'),
    ...(isShown ? [] : [thumbKeyOf(workspaceId, id)]),
  ]);
}

/** Ends an upload, however it went. */
export async function clearUpload(
  services: Services,
  item: Item,
): Promise<void> {
  await removeUnneeded(services, item);
  await removeFiles(services.settings, [incomingKeyOf(item)]);
}

export const sweepUploads: Task<unknown> = {
  name: 'sweepUploads',
  cron: '41 * * * *',
  async run(services) {
    const folder = mediaPath(services.settings, INCOMING);
    await mkdir(folder, {recursive: true});
    for (const name of await readdir(folder)) {
      const [, workspaceId, id] = name.match(/^(.{36})_(.{36})$/) ?? [];
      // An upload may finish between the listing and this look.
      const found = await stat(`${folder}/${name}`).catch(() => null);
      const isAbandoned = found && Date.now() - found.mtimeMs > ABANDONED_MS;
      if (isAbandoned && workspaceId && id) {
        await clearUpload(services, {workspaceId, id});
      }
    }
  },
};

export const removeItemFiles: Task<Item> = {
  name: 'removeItemFiles',
  run: removeUnneeded,
};

export const removeKeys: Task<{keys: string[]}> = {
  name: 'removeKeys',
  run: ({settings}, {keys}) => removeFiles(settings, keys),
};

/** Once the transaction commits, removes what nothing needs of these deleted items. */
export function releaseItems(tx: Queryable, items: Item[]): Promise<void> {
  return addJobs(
    tx,
    removeItemFiles,
    items.map(payload => ({payload})),
  );
}

/** Once the transaction commits, removes these files or whole folders. */
export function discardFiles(tx: Queryable, keys: string[]): Promise<void> {
  return addJobs(tx, removeKeys, keys.length > 0 ? [{payload: {keys}}] : []);
}
