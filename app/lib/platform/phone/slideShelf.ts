import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  mkdir,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';
import type {Slide} from '../handOff';
import {createSlideCache} from '../slideCache';
import {removeIfThere} from './files';

const FOLDER = `${CachesDirectoryPath}/slides`;

const cache = createSlideCache({
  async list() {
    // The system may empty the cache folder at any time.
    await mkdir(FOLDER);
    return (await readDir(FOLDER)).map(({name, size, mtime}) => ({
      key: name,
      sizeBytes: size,
      fetchedAt: mtime?.getTime() ?? 0,
    }));
  },

  async download(fromUrl, key) {
    // Under another name until it is whole, so a cut-off file is never used.
    const toFile = `${FOLDER}/${key}.part`;
    try {
      const {statusCode, bytesWritten} = await downloadFile({fromUrl, toFile})
        .promise;
      if (statusCode !== 200) {
        throw new Error(`The media link answered ${statusCode}.`);
      }
      await moveFile(toFile, `${FOLDER}/${key}`);
      return {key, sizeBytes: bytesWritten, fetchedAt: Date.now()};
    } finally {
      await removeIfThere(toFile);
    }
  },

  remove: key => removeIfThere(`${FOLDER}/${key}`),
});

export const {fetchAhead, forgetFetched} = cache;

/** The path of a copy with a real name, by which other apps tell its type. */
export async function copySlide(
  slide: Slide,
  fileName: string,
): Promise<string> {
  const {key} = await cache.get(slide);
  const path = `${CachesDirectoryPath}/${fileName}`;
  await removeIfThere(path);
  await copyFile(`${FOLDER}/${key}`, path);
  return path;
}
