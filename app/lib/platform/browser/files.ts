import {createStore, del, get, set} from 'idb-keyval';
import {v4 as uuid} from 'uuid';
import type {DeviceFile, Files} from '../files';

const keptBlobs = createStore('ninefold-uploads', 'files');
const looseBlobs = new Map<string, Blob>();
const previews = new Map<string, string>();

/** Holds a blob in memory until it is kept or discarded. */
export function holdBlob(blob: Blob, name: string): DeviceFile {
  const location = uuid();
  looseBlobs.set(location, blob);
  return {location, name, mimeType: blob.type, sizeBytes: blob.size};
}

export function holdFiles(list: FileList | null): DeviceFile[] {
  return Array.from(list ?? [], file => holdBlob(file, file.name));
}

export async function readBlob({location, name}: DeviceFile): Promise<Blob> {
  const blob =
    looseBlobs.get(location) ?? (await get<Blob>(location, keptBlobs));
  if (!blob) {
    throw new Error(`${name} is no longer in this browser's storage.`);
  }
  return blob;
}

export const files: Files = {
  async keep(file) {
    const original = await readBlob(file);
    // A picked File only points at the disk, where it may be moved or changed.
    const copy = new Blob([await original.arrayBuffer()], {
      type: original.type,
    });
    await set(file.location, copy, keptBlobs);
    looseBlobs.delete(file.location);
    return file;
  },

  async previewUri(file) {
    const blob = await readBlob(file);
    const uri = previews.get(file.location) ?? URL.createObjectURL(blob);
    previews.set(file.location, uri);
    return uri;
  },

  async attach(form, field, file) {
    form.append(field, await readBlob(file), file.name);
  },

  async discard({location}) {
    const preview = previews.get(location);
    if (preview) {
      URL.revokeObjectURL(preview);
    }
    previews.delete(location);
    looseBlobs.delete(location);
    await del(location, keptBlobs);
  },
};
