import type {Platform} from '../../platform/platform';
import type {Upload} from '../../store/uploads';

// One key for each upload, so that neither a full cache nor a second tab can lose one.
const prefixOf = (userId: string): string => `upload:${userId}:`;
const keyOf = ({userId, id}: Upload): string => prefixOf(userId) + id;

/** Makes an upload survive a restart. A full device can still send it from where it is. */
export async function storeUpload(
  {files, storage}: Platform,
  upload: Upload,
): Promise<{upload: Upload; isStored: boolean}> {
  let {file} = upload;
  try {
    file = await files.keep(file);
    await storage.setItem(keyOf(upload), JSON.stringify({...upload, file}));
    return {upload: {...upload, file}, isStored: true};
  } catch {
    return {upload: {...upload, file}, isStored: false};
  }
}

export async function isStillStored(
  {storage}: Platform,
  upload: Upload,
): Promise<boolean> {
  return (await storage.getItem(keyOf(upload))) !== null;
}

export async function forgetUpload(
  {files, storage}: Platform,
  upload: Upload,
): Promise<void> {
  await storage.removeItem(keyOf(upload));
  await files.discard(upload.file);
}

export async function readUploads(
  {storage}: Platform,
  userId: string,
): Promise<Upload[]> {
  const uploads: Upload[] = [];
  for (const key of await storage.getAllKeys()) {
    const text =
      key.startsWith(prefixOf(userId)) && (await storage.getItem(key));
    if (text) {
      uploads.push(JSON.parse(text) as Upload);
    }
  }
  return uploads;
}
