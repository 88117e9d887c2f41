import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import type {DeviceFile, Files} from '../files';
import {toFileUri, toPath} from './paths';

/** Kept locations are relative, as iOS moves the app's folder at each update. */
const KEPT = 'uploads/';

function isKept(file: DeviceFile): boolean {
  return file.location.startsWith(KEPT);
}

export function pathOf(file: DeviceFile): string {
  return isKept(file)
    ? `${DocumentDirectoryPath}/${file.location}`
    : file.location;
}

export function uriOf(file: DeviceFile): string {
  return toFileUri(pathOf(file));
}

/** The picker copies `content://` files, but passes `file://` ones as they are. */
function isOriginal(file: DeviceFile): boolean {
  return (
    Platform.OS === 'android' &&
    !isKept(file) &&
    !file.location.startsWith(CachesDirectoryPath)
  );
}

export async function describeFile(
  pathOrUri: string,
  name: string,
  mimeType: string,
): Promise<DeviceFile> {
  const location = toPath(pathOrUri);
  return {location, name, mimeType, sizeBytes: (await stat(location)).size};
}

export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: Files = {
  async keep(file) {
    if (isKept(file)) {
      return file;
    }
    await mkdir(`${DocumentDirectoryPath}/${KEPT}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    // iOS tells a video's format by its ending.
    const ending = /\.\w+$/.exec(file.location)?.[0] ?? '';
    const kept = {...file, location: KEPT + uuid() + ending};
    await (isOriginal(file) ? copyFile : moveFile)(pathOf(file), pathOf(kept));
    return kept;
  },

  previewUri: async file => uriOf(file),

  async attach(form, field, file) {
    // Sending a missing file would look like a lost connection.
    if (!(await exists(pathOf(file)))) {
      throw new Error(`${file.name} is no longer on this phone.`);
    }
    // Android refuses a part without a type.
    const type = file.mimeType || 'application/octet-stream';
    form.append(field, {uri: uriOf(file), name: file.name, type});
  },

  async discard(file) {
    if (!isOriginal(file)) {
      await removeIfThere(pathOf(file));
    }
  },
};
