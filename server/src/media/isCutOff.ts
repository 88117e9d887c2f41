import {open} from 'node:fs/promises';

const SHORT_HEADER = 8;
const LONG_HEADER = 16;
// Past this, a file of tiny boxes would only waste time. Real ones have a few for each second.
const MAX_BOXES = 20_000;

/**
 * Whether an MP4, MOV, HEIC or AVIF ends inside its index or its media.
 * Their readers take that for a shorter clip, or paint the missing tiles green.
 */
export async function isCutOff(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const {size} = await file.stat();
    const header = Buffer.alloc(LONG_HEADER);
    for (
      let at = 0, box = 0;
      at + SHORT_HEADER <= size && box < MAX_BOXES;
      box++
    ) {
      await file.read(header, 0, LONG_HEADER, at);
      const stated = header.readUInt32BE();
      const length =
        stated === 1 ? Number(header.readBigUInt64BE(SHORT_HEADER)) : stated;
      // A length of 0 means the rest of the file.
      at = length < SHORT_HEADER ? size : at + length;
      if (at > size) {
        // Some phones add bytes of their own after the last box.
        return ['mdat', 'moov', 'moof'].includes(
          header.toString('latin1', 4, 8),
        );
      }
    }
    return false;
  } finally {
    await file.close();
  }
}
