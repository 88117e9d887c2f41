import {eq, sum} from 'drizzle-orm';
import {ApiError, MEGABYTE} from '@ninefold/core';
import {theRow, type Queryable} from '../../db/database';
import {media} from '../../db/schema/media';
import type {Settings} from '../../settings';

/** For each copy of the server. */
export const uploadsAtOnce = {forUser: 32, inAll: 256};

const underWay: string[] = [];

/** Runs an upload, unless too many are under way. */
export async function withUploadPlace<Result>(
  userId: string,
  upload: () => Promise<Result>,
): Promise<Result> {
  const own = underWay.filter(id => id === userId);
  if (
    own.length >= uploadsAtOnce.forUser ||
    underWay.length >= uploadsAtOnce.inAll
  ) {
    throw new ApiError(
      429,
      'tooManyUploads',
      'Too many uploads are under way. Try again when one has finished',
    );
  }
  underWay.push(userId);
  try {
    return await upload();
  } finally {
    underWay.splice(underWay.indexOf(userId), 1);
  }
}

export async function requireStorage(
  db: Queryable,
  {WORKSPACE_STORAGE_GB}: Settings,
  workspaceId: string,
  neededBytes: number,
): Promise<void> {
  const {used} = theRow(
    await db
      .select({used: sum(media.sizeBytes)})
      .from(media)
      .where(eq(media.workspaceId, workspaceId)),
  );
  if (Number(used) + neededBytes > WORKSPACE_STORAGE_GB * 1024 * MEGABYTE) {
    throw new ApiError(
      413,
      'storageFull',
      `This workspace's ${WORKSPACE_STORAGE_GB} GB of storage is full. Delete unused photos and videos to make room`,
    );
  }
}
