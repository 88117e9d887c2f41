import type {DeviceFile} from './files';

export const JPEG_QUALITY = 0.92;
export const POSTER_SIDE = 1080;

/** The networks show 1,440 pixels at most, so the first leaves room to crop. */
const SHRUNK_SIDES = [4096, 2880, 1440];

export function jpegName(name: string): string {
  return `${name.replace(/\.[^.]*$/, '')}.jpg`;
}

/** The largest rendering that fits in `maxBytes`. */
export async function largestThatFits(
  maxBytes: number,
  render: (longestSide: number) => Promise<DeviceFile>,
  discard: (file: DeviceFile) => Promise<void>,
): Promise<DeviceFile> {
  for (const side of SHRUNK_SIDES) {
    const photo = await render(side);
    if (photo.sizeBytes <= maxBytes) {
      return photo;
    }
    await discard(photo);
  }
  throw new Error(`The photo does not fit in ${maxBytes} bytes.`);
}
