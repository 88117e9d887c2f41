import {fileLimits, fileRefusal, fileTooLarge} from '@ninefold/core';
import type {DeviceFile, Imaging} from '../../platform/files';

export interface PreparedFile {
  file: DeviceFile;
  poster?: DeviceFile | null;
}

export function isVideo({mimeType, name}: DeviceFile): boolean {
  return mimeType.startsWith('video/') || /\.(mp4|m4v|mov)$/i.test(name);
}

export function isTooLarge({sizeBytes}: DeviceFile): boolean {
  return sizeBytes > fileLimits.videoBytes;
}

/** A video gets its poster, and a large photo is resized. */
export async function prepareFile(
  imaging: Imaging,
  original: DeviceFile,
): Promise<PreparedFile> {
  const needsShrinking =
    !isVideo(original) && original.sizeBytes > fileLimits.photoBytes;
  // What the device cannot decode, such as HEIC in most browsers, the server resizes.
  const file = needsShrinking
    ? await imaging
        .shrink(original, fileLimits.photoBytes)
        .catch(() => original)
    : original;
  if (isTooLarge(file)) {
    throw fileRefusal(file.name, fileTooLarge);
  }
  return {file, poster: isVideo(file) ? await imaging.poster(file) : null};
}
