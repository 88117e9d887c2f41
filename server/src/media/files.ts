import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, resolve, sep} from 'node:path';
import type {Settings} from '../settings';
import {makeThumbnail} from './photos/thumbnail';
import {recognise} from './recognise';

type Folder = Pick<Settings, 'MEDIA_DIR'>;

export function mediaPath({MEDIA_DIR}: Folder, key: string): string {
  const path = resolve(MEDIA_DIR, key);
  if (!path.startsWith(MEDIA_DIR + sep)) {
    throw new Error(`The key "${key}" names nothing inside the media folder`);
  }
  return path;
}

async function makeRoomFor(folder: Folder, key: string): Promise<string> {
  const path = mediaPath(folder, key);
  await mkdir(dirname(path), {recursive: true});
  return path;
}

/** Gives a finished file its key. It reaches the disk before any row names it. */
export async function placeFile(
  folder: Folder,
  from: string,
  key: string,
): Promise<void> {
  const file = await open(from, 'r+');
  await file.datasync().finally(() => file.close());
  await rename(from, await makeRoomFor(folder, key));
}

/** Stores a thumbnail of a picture from elsewhere. False if the picture is unreadable. */
export async function storeThumbnail(
  folder: Folder,
  key: string,
  picture: Buffer,
): Promise<boolean> {
  const thumbnail =
    recognise(picture) === 'photo' &&
    (await makeThumbnail(picture).catch(() => null));
  if (!thumbnail) {
    return false;
  }
  await writeFile(await makeRoomFor(folder, key), thumbnail);
  return true;
}

/** Removes files, or whole folders. What is already gone is no fault. */
export async function removeFiles(
  folder: Folder,
  keys: string[],
): Promise<void> {
  for (const key of keys) {
    await rm(mediaPath(folder, key), {recursive: true, force: true});
  }
}
